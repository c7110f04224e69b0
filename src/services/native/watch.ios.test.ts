import {sendMessage} from 'react-native-watch-connectivity';
import {watch} from './watch.ios';

const mockListeners = new Map<string, (...values: unknown[]) => void>();
let mockSession = {isPaired: true, isInstalled: true, isReachable: false};
jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: async () => mockSession.isPaired,
  getIsWatchAppInstalled: async () => mockSession.isInstalled,
  getReachability: async () => mockSession.isReachable,
  sendMessage: jest.fn(),
  watchEvents: {
    addListener(name: string, listener: () => void) {
      mockListeners.set(name, listener);
      return () => mockListeners.delete(name);
    },
  },
}));

beforeEach(() => jest.useFakeTimers());

test('a message is sent as `payload`, with an error handler', () => {
  watch.send('{"seq":1}');

  expect(sendMessage).toHaveBeenCalledWith(
    {payload: '{"seq":1}'},
    undefined,
    expect.any(Function),
  );
});

test('a received message is unwrapped and acknowledged', () => {
  const listener = jest.fn();
  const sendReply = jest.fn();
  watch.subscribeToMessages(listener);

  mockListeners.get('message')?.({id: 'a', payload: '{}'}, sendReply);

  expect(listener).toHaveBeenCalledWith('{}');
  expect(sendReply).toHaveBeenCalledWith({});
});

test('a message without a string payload is ignored', () => {
  const listener = jest.fn();
  watch.subscribeToMessages(listener);

  mockListeners.get('message')?.({payload: 5}, null);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['absent', {isPaired: false, isInstalled: false, isReachable: false}],
  ['absent', {isPaired: true, isInstalled: false, isReachable: false}],
  ['unreachable', {isPaired: true, isInstalled: true, isReachable: false}],
  ['connected', {isPaired: true, isInstalled: true, isReachable: true}],
])('the status becomes "%s" with %j', async (expectedStatus, session) => {
  const listener = jest.fn();
  watch.subscribeToStatus(listener);
  await jest.advanceTimersByTimeAsync(0);

  mockSession = session;
  mockListeners.get('reachability')?.(session.isReachable);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(expectedStatus);
});

test('a message shows a watch that no event announced', async () => {
  const listener = jest.fn();
  mockSession = {isPaired: false, isInstalled: false, isReachable: false};
  watch.subscribeToStatus(listener);
  await jest.advanceTimersByTimeAsync(0);

  mockSession = {isPaired: true, isInstalled: true, isReachable: true};
  mockListeners.get('message')?.({payload: '{}'}, null);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith('connected');
});
