import type {TcpConnection} from '../../src/services';
import {createEmitter} from './emitter';
import {getTestTimeMs} from './fakeProcess';

/** The route of one direction of a connection. */
export interface Route {
  sourceAddress: string;
  getDelayMs(): number;
  /** While this is false, bytes are held. */
  isPassing(): boolean;
}

interface Segment {
  bytes: Uint8Array;
  dueAtMs: number;
}

const SEND_BUFFER_BYTES = 64 * 1024;

/** One direction of a connection: ordered, lossless, with a send buffer. */
function createStream(route: Route, onEnd: () => void) {
  const arrivals = createEmitter<Uint8Array>();
  const unflushedWrites: Array<{bytes: Uint8Array; onWritten(): void}> = [];
  const segments: Segment[] = [];
  let bufferedByteCount = 0;
  let endDueAtMs: number | null = null;
  let hasEnded = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleDelivery() {
    const dueAtMs = segments[0]?.dueAtMs ?? endDueAtMs;
    if (timer === undefined && dueAtMs !== null && !hasEnded) {
      const delayMs = Math.max(0, Math.ceil(dueAtMs - getTestTimeMs()));
      timer = setTimeout(deliver, delayMs);
    }
  }

  function flushWrites() {
    while (unflushedWrites[0] && bufferedByteCount < SEND_BUFFER_BYTES) {
      const {bytes, onWritten} = unflushedWrites[0];
      unflushedWrites.shift();
      bufferedByteCount += bytes.length;
      segments.push({bytes, dueAtMs: getTestTimeMs() + route.getDelayMs()});
      onWritten();
    }
    scheduleDelivery();
  }

  function deliver() {
    timer = undefined;
    if (!route.isPassing()) {
      return;
    }
    if (segments.length === 0) {
      hasEnded = true;
      onEnd();
      return;
    }
    const dueChunks: Uint8Array[] = [];
    while (segments[0] && segments[0].dueAtMs <= getTestTimeMs()) {
      dueChunks.push(segments[0].bytes);
      segments.shift();
    }
    const bytes = new Uint8Array(Buffer.concat(dueChunks));
    bufferedByteCount -= bytes.length;
    flushWrites();
    arrivals.emit(bytes);
  }

  function end() {
    unflushedWrites.length = 0;
    endDueAtMs ??= getTestTimeMs() + route.getDelayMs();
    scheduleDelivery();
  }

  return {
    onData: arrivals.subscribe,
    resume: scheduleDelivery,
    write(bytes: Uint8Array, onWritten: () => void) {
      if (endDueAtMs === null) {
        unflushedWrites.push({bytes, onWritten});
        void Promise.resolve().then(flushWrites);
      }
    },
    end,
  };
}

type Stream = ReturnType<typeof createStream>;

export interface FakeTcpEndpoint extends TcpConnection {
  /** Delivers the incoming bytes that were held while the route was blocked. */
  resume(): void;
}

function createEndpoint(
  remoteAddress: string,
  input: Stream,
  output: Stream,
): FakeTcpEndpoint {
  const closes = createEmitter();
  let isOpen = true;
  return {
    remoteAddress,
    resume: input.resume,
    write: output.write,
    destroy() {
      if (isOpen) {
        isOpen = false;
        output.end();
        setTimeout(closes.emit, 0);
      }
    },
    onData: listener => input.onData(bytes => isOpen && listener(bytes)),
    onClose: closes.subscribe,
  };
}

export function createTcpPair(toServer: Route, toClient: Route) {
  const serverInput = createStream(toServer, () => server.destroy());
  const clientInput = createStream(toClient, () => client.destroy());
  const server = createEndpoint(
    toServer.sourceAddress,
    serverInput,
    clientInput,
  );
  const client = createEndpoint(
    toClient.sourceAddress,
    clientInput,
    serverInput,
  );
  return {client, server};
}
