import {startSocketServer} from '../../src/network/transport/socketServer';
import {createConnectTcp} from '../fakes/fakeConnect';
import {createFakeLan} from '../fakes/fakeLan';
import {createFakeProcess} from '../fakes/fakeProcess';
import {nodeRandom} from '../fakes/nodeServices';
import type {ServerChannel} from '../../src/network/transport/channel';
import {createRawClient, UPGRADE_REQUEST, type RawClient} from './rawClient';

const PORT = 8420;
const DELIVERY_MS = 10;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export async function waitForDelivery(): Promise<void> {
  await jest.advanceTimersByTimeAsync(DELIVERY_MS);
}

/** Resolves with whether the server still echoes the events of `client`. */
export async function checkEcho(client: RawClient): Promise<boolean> {
  client.messages.length = 0;
  client.send('42["echo","🏹"]');
  await waitForDelivery();
  return client.messages.includes('42["echo","🏹"]');
}

/** The in-app server on a fake LAN and fake timers. It echoes every event. */
export async function startEchoServer() {
  const lan = createFakeLan();
  const host = lan.addHost();
  const process = createFakeProcess(0);
  const channels: ServerChannel[] = [];
  const server = await startSocketServer({
    tcp: lan.createServices(host, process).tcp,
    clock: process.clock,
    random: nodeRandom,
    port: PORT,
    pageHtml: 'page',
    onChannel(channel) {
      channels.push(channel);
      channel.onEvent(channel.emit);
    },
  });

  async function connectTcp() {
    const source = {host: lan.addHost(), process: createFakeProcess(0)};
    const connect = createConnectTcp(source, new Map([[host.address, host]]));
    const result = new Promise<RawClient>((resolve, reject) =>
      connect(host.address, PORT, connection =>
        connection
          ? resolve(createRawClient(connection))
          : reject(new Error(`Port ${PORT} refused the connection`)),
      ),
    );
    await waitForDelivery();
    return Object.assign(await result, {wifi: source.host.controls});
  }

  return {
    server,
    channels,
    process,
    wifi: host.controls,
    connectTcp,
    /** Connects and joins the default namespace, in 20 ms. */
    async connectChannel() {
      const client = await connectTcp();
      client.write(UPGRADE_REQUEST);
      client.send('40');
      await waitForDelivery();
      return client;
    },
  };
}
