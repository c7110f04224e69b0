import type {WatchRequest, WatchState} from '../../src/core/watch/messages';
import type {WatchLink, WatchStatus} from '../../src/services';
import {createEmitter} from './emitter';
import {getTestTimeMs, type FakeProcess} from './fakeProcess';

/** A watch link, and the watch at its other end. The watch starts absent. */
export function createFakeWatch() {
  const messages = createEmitter<string>();
  const statusChanges = createEmitter<WatchStatus>();
  const states: WatchState[] = [];
  let status: WatchStatus = 'absent';
  let lastStateAtMs = 0;

  function createService(process: FakeProcess): WatchLink {
    return {
      send(message) {
        if (status === 'connected' && process.isAlive()) {
          states.push(JSON.parse(message));
          lastStateAtMs = getTestTimeMs();
        }
      },
      subscribeToMessages: listener => process.listen(messages, listener),
      subscribeToStatus(listener) {
        listener(status);
        return process.listen(statusChanges, listener);
      },
    };
  }

  /** Delivers any text to the phone after `delayMs`, if it is reachable now. */
  function sendMessage(message: string, delayMs = 0) {
    if (status === 'connected') {
      setTimeout(messages.emit, delayMs, message);
    }
  }

  return {
    createService,
    controls: {
      /** Every state that has reached the watch, in order. */
      states,
      getLastState: () => states.at(-1),
      setStatus(nextStatus: WatchStatus) {
        status = nextStatus;
        statusChanges.emit(status);
      },
      sendMessage,
      /** Sends what the watch app sends for a tap, based on its last state. */
      sendRequest(type: WatchRequest['type'], delayMs = 0) {
        const state = states.at(-1);
        const elapsedMs = getTestTimeMs() - lastStateAtMs;
        const request: WatchRequest = {
          type,
          seq: state?.seq ?? 0,
          issuedAtMs: state ? state.sentAtMs + elapsedMs : 0,
        };
        sendMessage(JSON.stringify(request), delayMs);
      },
    },
  };
}
