/** Enough for the longest chain of promises, a handshake on the local channel. */
const MICROTASK_FLUSH_COUNT = 20;

export function installVirtualTime() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());
}

async function flushMicrotasks() {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index++) {
    await null;
  }
}

/** Jest's asynchronous advance waits for a real timer after each fake one. */
export async function advanceTime(durationMs: number) {
  let isElapsed = false;
  setTimeout(() => (isElapsed = true), durationMs);
  await flushMicrotasks();
  while (!isElapsed) {
    jest.advanceTimersToNextTimer();
    await flushMicrotasks();
  }
}
