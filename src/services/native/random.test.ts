import {random} from './random';

jest.mock('react-native-get-random-values', () => {
  Object.defineProperty(globalThis, 'crypto', {
    value: {getRandomValues: (bytes: Uint8Array) => bytes.fill(7)},
  });
});

test('bytes come from the secure generator that the library installs', () => {
  expect([...random.getBytes(3)]).toEqual([7, 7, 7]);
});
