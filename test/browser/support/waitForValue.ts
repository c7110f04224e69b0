import {setTimeout as delay} from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

/** Polls until `getValue` equals `expected`; on timeout, fails with the diff. */
export async function waitForValue(
  getValue: () => unknown,
  expected: unknown,
): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      expect(await getValue()).toEqual(expected);
      return;
    } catch (error) {
      if (performance.now() > deadlineMs) {
        throw error;
      }
    }
    await delay(POLL_INTERVAL_MS);
  }
}
