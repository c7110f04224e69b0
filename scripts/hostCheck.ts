// Bundled source may escape slashes, and the served page is a string within it.
const SLASHES = String.raw`(?:\\*/){2}`;
const QUOTE = String.raw`["'\x60]`;
const LABEL = String.raw`[a-z\d-]+`;
const DOTTED_NAME = String.raw`(?:${LABEL}\.)+`;
const IPV4_ADDRESS = String.raw`(?:\d{1,3}\.){3}\d{1,3}`;
const TOP_LEVEL_DOMAIN = '(?:com|net|org|io|dev|app|co|ai|cloud)';

const HOST_PATTERNS = [
  // A URL: https://user@example.com
  String.raw`\b(?:https?|wss?|ftp):${SLASHES}(?:[\w.:%-]+@)?((?:${LABEL}\.)*${LABEL}|\[[\da-f:]+\])`,
  // A URL without a scheme: "//example.com" or url(//example.com)
  String.raw`(?:${QUOTE}|url\()${SLASHES}(${DOTTED_NAME}${LABEL})`,
  // A string that starts with a host: "example.com/path" or "203.0.113.7:80"
  String.raw`${QUOTE}(${DOTTED_NAME}${TOP_LEVEL_DOMAIN}|${IPV4_ADDRESS})(?=${QUOTE}|[:/\\])`,
].map(source => new RegExp(source, 'gi'));

/** Loopback, unspecified, private and link-local addresses. */
const LOCAL_HOST_PATTERN =
  /^(?:localhost|(?:0|10|127|169\.254|172\.(?:1[6-9]|2\d|3[01])|192\.168)(?:\.\d+)+)$/;

/**
 * Returns the hosts outside the local network that `source` names and
 * `allowedHosts` does not. A host that is assembled at run time is not found.
 */
export function findUnlistedHosts(
  source: string,
  allowedHosts: Record<string, string>,
): string[] {
  const hosts = HOST_PATTERNS.flatMap(pattern =>
    [...source.matchAll(pattern)].map(([, host = '']) => host.toLowerCase()),
  );
  return [...new Set(hosts)]
    .filter(host => !LOCAL_HOST_PATTERN.test(host))
    .filter(host => !Object.hasOwn(allowedHosts, host))
    .sort();
}
