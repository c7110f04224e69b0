import {
  createTicker,
  formatCountdown,
  getCountdownFraction,
  getCountdownSec,
} from '.';
import type {Countdown} from '.';

const COUNTDOWN: Countdown = {
  style: 'seconds',
  endsAt: 4000,
  initialMs: 4000,
  totalMs: 4000,
};

/** Starts a ticker whose timers the test fires, on time or not. */
function startTicker(countdown: Countdown) {
  const clock = {nowMs: 0, dueMs: null as number | null, callback: () => {}};
  const ticks: number[] = [];
  const ticker = createTicker({
    getNowMs: () => clock.nowMs,
    startTimer(delayMs, callback) {
      Object.assign(clock, {dueMs: clock.nowMs + delayMs, callback});
      return () => (clock.dueMs = null);
    },
  });
  const cancel = ticker.start(countdown, seconds => ticks.push(seconds));
  function fireTimer(nowMs: number) {
    Object.assign(clock, {nowMs, dueMs: null}).callback();
  }
  return {clock, ticks, ticker, cancel, fireTimer};
}

test.each([
  [-50, 4],
  [999, 4],
  [1000, 3],
  [3999, 1],
  [4200, 1],
])('at %i ms a countdown of 4 s shows %i', (nowMs, expected) => {
  expect(getCountdownSec(COUNTDOWN, nowMs)).toBe(expected);
});

test.each([
  ['seconds', 120, '120'],
  ['seconds', 7, '7'],
  ['minutes', 605, '10:05'],
] as const)('in %s, %i reads %s', (style, seconds, expected) => {
  expect(formatCountdown({...COUNTDOWN, style}, seconds)).toBe(expected);
});

test('the progress is the shown time over the total', () => {
  expect(getCountdownFraction(COUNTDOWN, 1)).toBe(0.25);
});

test('ticks once for each digit and stops at 1', () => {
  const {clock, ticks, fireTimer} = startTicker(COUNTDOWN);

  [1000, 2000, 3000].forEach(fireTimer);

  expect([ticks, clock.dueMs]).toEqual([[3, 2, 1], null]);
});

test.each([
  ['an early', 998, [], 1000],
  ['a late', 2300, [2], 3000],
])(
  '%s timer keeps later ticks on time',
  (_, nowMs, expectedTicks, expectedDueMs) => {
    const {clock, ticks, fireTimer} = startTicker(COUNTDOWN);

    fireTimer(nowMs);

    expect([ticks, clock.dueMs]).toEqual([expectedTicks, expectedDueMs]);
  },
);

test('a frozen clock sets no timer', () => {
  expect(startTicker({...COUNTDOWN, endsAt: null}).clock.dueMs).toBeNull();
});

test('cancelling clears the latest timer', () => {
  const {clock, cancel, fireTimer} = startTicker(COUNTDOWN);
  fireTimer(1000);

  cancel();

  expect(clock.dueMs).toBeNull();
});

test.each([
  ['a correction never raises', 4030, 3],
  ['a new phase raises', 5000, 4],
])('%s the digits', (_, endsAt, expected) => {
  const {ticker, fireTimer} = startTicker(COUNTDOWN);
  fireTimer(1000);

  expect(ticker.getSeconds({...COUNTDOWN, endsAt})).toBe(expected);
});
