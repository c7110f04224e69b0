import {connect} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Channel, ServerChannel} from '../../src/network/transport/channel';
import {openChannel} from '../../src/network/transport/openChannel';
import type {SocketServerOptions} from '../../src/network/transport/socketServer';
import {
  adaptSocket,
  LOOPBACK_ADDRESS,
  nodeClock,
  nodeNetwork,
  nodeRandom,
  nodeTcp,
} from '../fakes/nodeServices';
import {createRawClient} from './rawClient';

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 5;

const cleanups: Array<() => unknown> = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) {
    await runCleanup();
  }
});

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil<Value>(getValue: () => Value) {
  const deadlineMs = nodeClock.getNowMs() + WAIT_TIMEOUT_MS;
  while (nodeClock.getNowMs() < deadlineMs) {
    const value = getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Still falsy after ${WAIT_TIMEOUT_MS} ms: ${getValue}`);
}

function recordChannel<Kind extends Channel>(channel: Kind) {
  const record = {
    channel,
    events: [] as Array<[string, unknown]>,
    activityCount: 0,
    closeCount: 0,
  };
  channel.onEvent((event, payload) => record.events.push([event, payload]));
  channel.onActivity(() => (record.activityCount += 1));
  channel.onClose(() => (record.closeCount += 1));
  return record;
}

/** Starts a server on a loopback port, and closes it after the test. */
export async function startLoopbackServer<
  Server extends {port: number; close(): Promise<void>},
>(
  startServer: (options: SocketServerOptions) => Promise<Server>,
  options: Partial<SocketServerOptions> = {},
) {
  const serverEnds: Array<ReturnType<typeof recordChannel<ServerChannel>>> = [];
  const server = await startServer({
    tcp: nodeTcp,
    clock: nodeClock,
    random: nodeRandom,
    port: 0,
    pageHtml: '',
    onChannel: channel => serverEnds.push(recordChannel(channel)),
    ...options,
  });
  cleanups.push(server.close);
  const url = `http://${LOOPBACK_ADDRESS}:${server.port}`;

  function openClient() {
    const onOpen = jest.fn();
    const channel = openChannel({url, network: nodeNetwork, onOpen});
    cleanups.push(channel.close);
    return Object.assign(recordChannel(channel), {onOpen});
  }

  return {
    server,
    url,
    serverEnds,
    openClient,
    /** Resolves once both ends of a new channel are open. */
    async openLink() {
      const index = serverEnds.length;
      const clientEnd = openClient();
      await waitUntil(() => clientEnd.onOpen.mock.calls.length);
      return {clientEnd, serverEnd: await waitUntil(() => serverEnds[index])};
    },
    openRawClient() {
      const socket = connect(server.port, LOOPBACK_ADDRESS);
      const client = createRawClient(adaptSocket(socket));
      cleanups.push(client.destroy);
      return client;
    },
  };
}
