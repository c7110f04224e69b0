import type {Clock, TcpConnection, Unsubscribe} from '../../services';
import {MAX_UNSENT_BYTES} from './limits';

/** A TCP connection with a bounded write queue and an orderly close. */
export interface BoundedConnection {
  /** Destroys the connection if `bytes` would overflow the write queue. */
  write(bytes: Uint8Array): void;
  /** Destroys the connection once every write is flushed. */
  end(): void;
  destroy(): void;
  /** Destroys the connection after `timeoutMs`. Replaces an earlier deadline. */
  setDeadline(timeoutMs: number): void;
  clearDeadline(): void;
  /** Replaces the previous listener, as an HTTP upgrade requires. */
  setDataListener(listener: (bytes: Uint8Array) => void): void;
  /** Called once, also after `destroy()`. */
  onClose(listener: () => void): void;
}

export function createBoundedConnection(
  tcpConnection: TcpConnection,
  clock: Clock,
): BoundedConnection {
  const closeListeners: Array<() => void> = [];
  let dataListener: ((bytes: Uint8Array) => void) | undefined;
  let cancelDeadline: Unsubscribe | undefined;
  let state: 'open' | 'ending' | 'closed' = 'open';
  let unsentByteCount = 0;

  function destroy() {
    if (state === 'closed') {
      return;
    }
    state = 'closed';
    cancelDeadline?.();
    tcpConnection.destroy();
    closeListeners.forEach(listener => listener());
  }

  function destroyIfFlushed() {
    if (state === 'ending' && unsentByteCount === 0) {
      destroy();
    }
  }

  tcpConnection.onClose(destroy);
  tcpConnection.onData(bytes => {
    if (state === 'open') {
      dataListener?.(bytes);
    }
  });

  return {
    write(bytes) {
      if (state !== 'open') {
        return;
      }
      unsentByteCount += bytes.length;
      if (unsentByteCount > MAX_UNSENT_BYTES) {
        destroy();
        return;
      }
      tcpConnection.write(bytes, () => {
        unsentByteCount -= bytes.length;
        destroyIfFlushed();
      });
    },
    end() {
      if (state === 'open') {
        state = 'ending';
        destroyIfFlushed();
      }
    },
    destroy,
    setDeadline(timeoutMs) {
      cancelDeadline?.();
      if (state !== 'closed') {
        cancelDeadline = clock.startTimer(timeoutMs, destroy);
      }
    },
    clearDeadline: () => cancelDeadline?.(),
    setDataListener(listener) {
      dataListener = listener;
    },
    onClose: listener => closeListeners.push(listener),
  };
}
