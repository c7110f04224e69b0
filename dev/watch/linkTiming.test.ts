import {getStateLifetimeMs} from './linkTiming';

test('a state expires after 3 s', () => {
  expect(getStateLifetimeMs({isCounting: true, remainingMs: 90_000})).toBe(
    3000,
  );
});

test('a state expires 0.5 s after its clock runs out', () => {
  expect(getStateLifetimeMs({isCounting: true, remainingMs: 1000})).toBe(1500);
});

test('a paused clock does not shorten the lifetime', () => {
  expect(getStateLifetimeMs({isCounting: false, remainingMs: 1000})).toBe(3000);
});
