import {openChannel} from '../../src/network/transport/openChannel';

const HANDSHAKE =
  '0{"sid":"a","upgrades":[],"pingInterval":1000,"pingTimeout":5000}';

const advanceTime = jest.advanceTimersByTimeAsync;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Opens a channel on a WebSocket whose server side the test plays. */
function openScriptedChannel() {
  const webSocket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen: () => undefined,
    onmessage: (_event: {data: string}) => undefined,
    onerror: () => undefined,
  };
  const openWebSocket = jest.fn(() => webSocket);
  const onOpen = jest.fn();
  const onClose = jest.fn();
  const channel = openChannel({
    url: 'http://192.168.1.11:8420',
    network: {openWebSocket},
    onOpen,
  });
  channel.onClose(onClose);

  async function receiveMessages(...messages: string[]) {
    webSocket.onopen();
    messages.forEach(data => webSocket.onmessage({data}));
    await advanceTime(0);
  }

  return {channel, webSocket, openWebSocket, onOpen, onClose, receiveMessages};
}

test('a failed connection is reported once and never retried', async () => {
  const {webSocket, openWebSocket, onClose} = openScriptedChannel();

  webSocket.onerror();
  await advanceTime(60_000);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(openWebSocket.mock.calls).toEqual([
    ['ws://192.168.1.11:8420/socket.io/?EIO=4&transport=websocket'],
  ]);
});

test('an unanswered connection is closed after 5 s', async () => {
  const {webSocket, onClose} = openScriptedChannel();

  await advanceTime(5000);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(webSocket.close).toHaveBeenCalled();
});

test('a channel that is closed while it connects never opens', async () => {
  const {channel, webSocket, onOpen, onClose, receiveMessages} =
    openScriptedChannel();

  channel.close();
  expect(webSocket.close).toHaveBeenCalled();
  await receiveMessages(HANDSHAKE, '40{"sid":"b"}');

  expect(onOpen).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['a handshake that is no JSON', ['0{']],
  ['a handshake without fields', ['0{}']],
  ['an unknown packet', [HANDSHAKE, 'x']],
  ['a malformed event', [HANDSHAKE, '42{']],
  ['a refused namespace', [HANDSHAKE, '44{"message":"no"}']],
])('%s closes the channel', async (_input, messages) => {
  const {webSocket, onClose, receiveMessages} = openScriptedChannel();

  await receiveMessages(...messages);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(webSocket.close).toHaveBeenCalled();
});

test('a change of the system time loses no event', async () => {
  const {channel, webSocket, onClose, receiveMessages} = openScriptedChannel();
  await receiveMessages(HANDSHAKE, '40{"sid":"b"}');

  jest.setSystemTime(jest.now() + 3_600_000);
  channel.emit('emergency', {seq: 1});
  await advanceTime(0);

  expect(webSocket.send).toHaveBeenLastCalledWith('42["emergency",{"seq":1}]');
  expect(onClose).not.toHaveBeenCalled();
});
