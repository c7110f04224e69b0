import {createFakeProcess} from '../../fakes/fakeProcess';
import {createFakeNetwork} from './fakeNetwork';
import type {FakeNetwork} from './fakeNetwork';
import {TestDisplay} from './testDisplay';
import type {DisplayOptions} from './testDisplay';
import {advanceTime} from './virtualTime';

const ROUND_TRIP_MS = 20;

/** The fields of `hello` for each role but the controller. */
export const PAGE = {role: 'display'};
export const REMOTE_A = {role: 'arena_remote', arenaSide: 'A'};
export const REMOTE_B = {role: 'arena_remote', arenaSide: 'B'};

/** A client with no logic of its own. It answers only Socket.IO's heartbeat. */
export async function connectRawClient(
  network: FakeNetwork,
  display: Pick<TestDisplay, 'target'>,
  address = network.createAddress(),
) {
  const process = createFakeProcess(0);
  const connectChannel = network.addHost({address, process, accept: null});
  const channel = connectChannel(`http://${display.target.hosts[0]}`, () => {});
  const received: Array<[event: string, payload: unknown]> = [];
  let isClosed = false;
  channel.onEvent((event, payload) => received.push([event, payload]));
  channel.onClose(() => (isClosed = true));
  await advanceTime(ROUND_TRIP_MS);

  /** Resolves with the events that arrive within a round trip. */
  async function send(event: string, payload?: unknown) {
    const startIndex = received.length;
    channel.emit(event, payload);
    await advanceTime(ROUND_TRIP_MS);
    return Object.fromEntries(received.slice(startIndex));
  }

  return {
    address,
    deviceId: `raw-${address}`,
    received,
    send,
    close: channel.close,
    isClosed: () => isClosed,
    sendHello: (fields: object = {}) =>
      send('hello', {
        deviceId: `raw-${address}`,
        name: 'Raw',
        role: 'controller',
        code: display.target.code,
        ...fields,
      }),
  };
}

/** One display, and ways to reach it with raw clients. */
export function createHostFixture(options: DisplayOptions = {}) {
  const network = createFakeNetwork();
  const display = new TestDisplay(network, options);
  const connect = (address?: string) =>
    connectRawClient(network, display, address);
  return {
    network,
    display,
    connect,
    async link(helloFields: object = {}) {
      const client = await connect();
      await client.sendHello(helloFields);
      return client;
    },
    /** Resolves with `ok` or the reason of the refusal. */
    async tryHello(helloFields: object = {}, address?: string) {
      const {refused} = await (await connect(address)).sendHello(helloFields);
      return refused ? (refused as {reason: string}).reason : 'ok';
    },
  };
}
