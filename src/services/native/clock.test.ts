import {createClock} from './clock';

let mockElapsedMs = 0;
jest.mock('./specs/NativeLinelightDevice', () => ({
  getElapsedMs: () => mockElapsedMs,
}));

beforeEach(() => {
  jest.useFakeTimers({now: 1_000_000});
  mockElapsedMs = 5000;
});

test('time is the launch time plus elapsed time, sleep included', () => {
  const clock = createClock();

  mockElapsedMs += 60_000;

  expect(clock.getNowMs()).toBe(1_060_000);
});

test('a change of the system time changes nothing', () => {
  const clock = createClock();

  jest.setSystemTime(9_000_000);

  expect(clock.getNowMs()).toBe(1_000_000);
});

test('only a timer that was not cancelled fires', () => {
  const clock = createClock();
  const callback = jest.fn();
  clock.startTimer(100, () => callback('kept'));
  const cancelTimer = clock.startTimer(100, () => callback('cancelled'));

  cancelTimer();
  jest.advanceTimersByTime(100);

  expect(callback.mock.calls).toEqual([['kept']]);
});
