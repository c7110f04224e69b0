import {watch} from './watch.ts';

const mockListeners = new Map<string, (value: string) => void>();
const mockGetStatus = jest.fn();
const mockSendMessage = jest.fn();
jest.mock('./specs/NativeLinelightAndroid', () => {
  const createEmitter = (name: string) => (listener: () => void) => {
    mockListeners.set(name, listener);
    return {remove: () => mockListeners.delete(name)};
  };
  return {
    getWatchStatus: () => mockGetStatus(),
    sendWatchMessage: (message: string) => mockSendMessage(message),
    onWatchMessage: createEmitter('message'),
    onWatchStatusChange: createEmitter('status'),
  };
});

async function changeStatus(status: string) {
  mockGetStatus.mockResolvedValue(status);
  mockListeners.get('status')?.(status);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());

test('messages pass unchanged in both directions', () => {
  const listener = jest.fn();
  watch.subscribeToMessages(listener);

  mockListeners.get('message')?.('{"type":"start"}');
  watch.send('{"seq":1}');

  expect(listener).toHaveBeenCalledWith('{"type":"start"}');
  expect(mockSendMessage).toHaveBeenCalledWith('{"seq":1}');
});

test('the status is reported at first and on each change', async () => {
  const listener = jest.fn();
  mockGetStatus.mockResolvedValue('unreachable');
  watch.subscribeToStatus(listener);
  await jest.advanceTimersByTimeAsync(0);

  await changeStatus('connected');
  await changeStatus('connected');

  expect(listener.mock.calls).toEqual([['unreachable'], ['connected']]);
});

test('a phone without Wear OS support has no watch', async () => {
  const listener = jest.fn();
  mockGetStatus.mockRejectedValue(new Error('API_UNAVAILABLE'));

  watch.subscribeToStatus(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([['absent']]);
});

test('no status is reported after unsubscribing', async () => {
  const listener = jest.fn();
  mockGetStatus.mockResolvedValue('connected');

  watch.subscribeToStatus(listener)();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).not.toHaveBeenCalled();
});
