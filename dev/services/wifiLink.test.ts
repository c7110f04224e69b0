import {DEFAULT_CONDITIONS, type DeviceConditions} from '../device/options';
import {createObservable} from '../observable';
import {createPacketStream} from './wifiLink';

function createLink(changes: Partial<DeviceConditions>) {
  const conditions = createObservable({...DEFAULT_CONDITIONS, ...changes});
  const sendPacket = createPacketStream(conditions);
  const delivered: number[] = [];
  const sendNumber = (value: number) => sendPacket(() => delivered.push(value));
  return {conditions, delivered, sendNumber};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a packet with no delay is delivered synchronously', () => {
  const {delivered, sendNumber} = createLink({});

  sendNumber(1);

  expect(delivered).toEqual([1]);
});

test('randomly delayed packets arrive in order, within the delay range', () => {
  const {delivered, sendNumber} = createLink({minDelayMs: 5, maxDelayMs: 80});

  [1, 2, 3, 4, 5, 6].forEach(sendNumber);
  jest.advanceTimersByTime(4);
  expect(delivered).toEqual([]);

  jest.advanceTimersByTime(76);
  expect(delivered).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a lost packet arrives at its next retransmission, not when the link returns', () => {
  const {conditions, delivered, sendNumber} = createLink({wifi: 'dropping'});

  sendNumber(1);
  jest.advanceTimersByTime(1000);
  conditions.update({wifi: 'on'});
  jest.advanceTimersByTime(399);
  expect(delivered).toEqual([]);

  jest.advanceTimersByTime(1);
  expect(delivered).toEqual([1]);
});
