import {sha1} from '@noble/hashes/legacy';
import {Buffer} from 'buffer';
import type {HttpRequest} from './httpRequest';

export interface HttpResponse {
  bytes: Uint8Array;
  /** If true, the connection continues as a WebSocket. */
  isUpgrade: boolean;
}

const SOCKET_PATH = '/socket.io/';
// RFC 6455, section 4.2.2.
const WEBSOCKET_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const WEBSOCKET_KEY_PATTERN = /^[A-Za-z0-9+/]{22}==$/;
const HOST_PATTERN = /^[A-Za-z0-9.-]+(:\d{1,5})?$/;

function encodeHead(status: string, headerLines: string[]): Buffer {
  return Buffer.from(
    [`HTTP/1.1 ${status}`, ...headerLines, '\r\n'].join('\r\n'),
  );
}

function createErrorResponse(status: string): HttpResponse {
  return {
    bytes: encodeHead(status, ['Content-Length: 0', 'Connection: close']),
    isUpgrade: false,
  };
}

function getContentSecurityPolicy(host: string): string {
  // Safari before 15.4 and older TVs do not match ws: against 'self'.
  const socketSource = HOST_PATTERN.test(host) ? `ws://${host}` : "'self'";
  return [
    "default-src 'none'",
    "script-src 'unsafe-inline'",
    "style-src 'unsafe-inline'",
    'font-src data:',
    'img-src data:',
    `connect-src ${socketSource}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

function createPageResponse(host: string, page: Uint8Array): HttpResponse {
  const head = encodeHead('200 OK', [
    'Content-Type: text/html; charset=utf-8',
    `Content-Length: ${page.length}`,
    `Content-Security-Policy: ${getContentSecurityPolicy(host)}`,
    'X-Content-Type-Options: nosniff',
    'Referrer-Policy: no-referrer',
    // The same address can belong to another version of the app tomorrow.
    'Cache-Control: no-store',
    'Connection: close',
  ]);
  return {bytes: Buffer.concat([head, page]), isUpgrade: false};
}

function createUpgradeResponse(request: HttpRequest): HttpResponse {
  const {headers, queryPairs} = request;
  const key = headers.get('sec-websocket-key') ?? '';
  const isValid =
    request.isUpgrade &&
    headers.get('upgrade')?.toLowerCase() === 'websocket' &&
    headers.get('sec-websocket-version') === '13' &&
    WEBSOCKET_KEY_PATTERN.test(key) &&
    queryPairs.includes('EIO=4') &&
    queryPairs.includes('transport=websocket') &&
    // A session id asks to upgrade a polling session, and none can exist.
    !queryPairs.some(pair => pair.startsWith('sid='));
  if (!isValid) {
    return createErrorResponse('400 Bad Request');
  }
  const digest = Buffer.from(sha1(Buffer.from(key + WEBSOCKET_GUID)));
  return {
    bytes: encodeHead('101 Switching Protocols', [
      'Upgrade: websocket',
      'Connection: Upgrade',
      `Sec-WebSocket-Accept: ${digest.toString('base64')}`,
    ]),
    isUpgrade: true,
  };
}

/** The server has two resources: `page` and the Socket.IO endpoint. */
export function createHttpResponse(
  request: HttpRequest,
  page: Uint8Array,
): HttpResponse {
  if (request.method === 'GET' && request.path === '/') {
    return createPageResponse(request.headers.get('host') ?? '', page);
  }
  if (request.method === 'GET' && request.path === SOCKET_PATH) {
    return createUpgradeResponse(request);
  }
  return createErrorResponse('404 Not Found');
}
