import type {ServerChannel} from '../../src/network/transport/channel';
import {openChannel} from '../../src/network/transport/openChannel';
import {startSocketServer} from '../../src/network/transport/socketServer';
import {createFakeDevice, type FakeDeviceOptions} from './fakeDevice';
import {createFakeLan} from './fakeLan';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = jest.advanceTimersByTimeAsync;

async function createLink(displayOptions?: FakeDeviceOptions) {
  const lan = createFakeLan();
  const display = createFakeDevice(lan, displayOptions);
  const controller = createFakeDevice(lan);
  const serverChannels: ServerChannel[] = [];
  const receivedPayloads: unknown[] = [];
  const server = await startSocketServer({
    ...display.services,
    port: 8420,
    pageHtml: '',
    onChannel(channel) {
      serverChannels.push(channel);
      channel.onEvent((_event, payload) => receivedPayloads.push(payload));
    },
  });

  async function connect() {
    const onOpen = jest.fn();
    const onClose = jest.fn();
    const channel = openChannel({
      url: `http://${display.address}:8420`,
      network: controller.services.network,
      onOpen,
    });
    channel.onClose(onClose);
    await advanceTime(20);
    return {channel, onOpen, onClose};
  }

  const parts = {lan, display, controller, server, serverChannels};
  return {...parts, receivedPayloads, connect, ...(await connect())};
}

test('the real client reaches the real server from its own address', async () => {
  const {serverChannels, onOpen} = await createLink();

  expect(onOpen).toHaveBeenCalledTimes(1);
  expect(serverChannels).toMatchObject([{remoteAddress: '192.168.1.12'}]);
});

test('ports and connection attempts are recorded', async () => {
  const {lan} = await createLink();

  expect(lan.openedPorts).toEqual([{address: '192.168.1.11', port: 8420}]);
  expect(lan.connectionAttempts).toEqual([
    {from: '192.168.1.12', host: '192.168.1.11', port: 8420},
  ]);
});

test('a message never overtakes one with a longer delay', async () => {
  const {controller, channel, receivedPayloads} = await createLink();
  controller.wifi.setDelay(80);
  channel.emit('next', 1);
  await advanceTime(10);
  controller.wifi.setDelay(5);
  channel.emit('next', 2);

  await advanceTime(69);
  expect(receivedPayloads).toEqual([]);
  await advanceTime(1);
  expect(receivedPayloads).toEqual([1, 2]);
});

test('dropped packets arrive late, without a close', async () => {
  const {controller, channel, receivedPayloads, onClose} = await createLink();
  controller.wifi.setDroppingPackets(true);
  channel.emit('next', 1);
  await advanceTime(3000);
  expect(receivedPayloads).toEqual([]);

  controller.wifi.setDroppingPackets(false);
  await advanceTime(10);

  expect(receivedPayloads).toEqual([1]);
  expect(onClose).not.toHaveBeenCalled();
});

test('turning Wi-Fi off closes both ends', async () => {
  const {controller, display, onClose} = await createLink();

  controller.wifi.turnOff();
  await advanceTime(10);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(display.wifi.getConnectionCount()).toBe(0);
});

test('a refusing device fails new connections', async () => {
  const {display, connect} = await createLink();
  display.wifi.setRefusing(true);

  const {onOpen, onClose} = await connect();

  expect(onOpen).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a restart closes the connections and the port', async () => {
  const {display, onClose} = await createLink();

  display.restart();
  await advanceTime(10);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(display.wifi.getOpenPorts()).toEqual([]);
});

test('a suspended iOS app accepts nothing until it listens again', async () => {
  const {display, server, connect} = await createLink({platform: 'ios'});
  display.lockScreen();
  display.unlockScreen();
  expect((await connect()).onOpen).not.toHaveBeenCalled();

  await server.relisten();

  expect((await connect()).onOpen).toHaveBeenCalledTimes(1);
});

test('discovery lists a published display until it is disabled', async () => {
  const {lan, display, controller} = await createLink();
  const record = {deviceId: 'a', name: 'Lane 1', port: 8420, code: '0042'};
  const listener = jest.fn();
  display.services.discovery.publish(record);
  controller.services.discovery.browse(listener);
  await advanceTime(100);

  lan.discovery.setEnabled(false);
  await advanceTime(100);

  expect(listener.mock.calls).toEqual([
    [[{...record, hosts: ['192.168.1.11']}]],
    [[]],
  ]);
});
