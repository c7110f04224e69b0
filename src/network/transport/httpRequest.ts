import {Buffer} from 'buffer';
import {HTTPParser} from 'http-parser-js';
import type {BoundedConnection} from './boundedConnection';
import {MAX_HTTP_HEAD_BYTES} from './limits';

export interface HttpRequest {
  method: string;
  path: string;
  /** The undecoded `name=value` pairs of the query string. */
  queryPairs: string[];
  /** Keyed by lower-case name. */
  headers: Map<string, string>;
  isUpgrade: boolean;
}

const HEAD_TERMINATOR = '\r\n\r\n';
const FOLDED_LINE_PATTERN = /\n[ \t]/;
// As the result of kOnHeadersComplete, this stops the parser before any body.
const STOP_PARSING = 2;

function parseHead(head: Buffer): HttpRequest | null {
  // Line folding is obsolete, and the parser takes quadratic time on it.
  if (FOLDED_LINE_PATTERN.test(head.toString('ascii'))) {
    return null;
  }
  let request: HttpRequest | null = null;
  const parser = new HTTPParser(HTTPParser.REQUEST);
  parser[HTTPParser.kOnHeadersComplete] = info => {
    const [path = '', query = ''] = info.url.split('?');
    const headers = new Map<string, string>();
    info.headers.forEach((name, index) => {
      if (index % 2 === 0) {
        headers.set(name.toLowerCase(), info.headers[index + 1] ?? '');
      }
    });
    request = {
      method: HTTPParser.methods[info.method] ?? '',
      path,
      queryPairs: query.split('&'),
      headers,
      isUpgrade: info.upgrade,
    };
    return STOP_PARSING;
  };
  parser.execute(head);
  return request;
}

/**
 * Reads one request head, and destroys `connection` if it is malformed or too
 * long. `onRequest` must end the connection or replace its data listener.
 */
export function readHttpRequest(
  connection: BoundedConnection,
  onRequest: (request: HttpRequest, bytesAfterHead: Uint8Array) => void,
): void {
  let head = Buffer.alloc(0);

  connection.setDataListener(bytes => {
    const previousLength = head.length;
    const allowedBytes = bytes.subarray(0, MAX_HTTP_HEAD_BYTES - head.length);
    head = Buffer.concat([head, allowedBytes]);
    const terminatorIndex = head.indexOf(
      HEAD_TERMINATOR,
      Math.max(0, previousLength - HEAD_TERMINATOR.length),
    );
    if (terminatorIndex === -1) {
      if (head.length === MAX_HTTP_HEAD_BYTES) {
        connection.destroy();
      }
      return;
    }
    const headLength = terminatorIndex + HEAD_TERMINATOR.length;
    const request = parseHead(Buffer.from(head.subarray(0, headLength)));
    if (request) {
      onRequest(request, bytes.subarray(headLength - previousLength));
    } else {
      connection.destroy();
    }
  });
}
