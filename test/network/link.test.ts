import {createSession} from '../../src/timer';
import type {ServerChannel} from '../../src/network/transport/channel';
import {createFakeProcess, getTestTimeMs} from '../fakes/fakeProcess';
import {INDOOR} from '../timer/testTimer';
import {createFakeNetwork} from './support/fakeNetwork';
import {TestController} from './support/testController';
import {createLine, START} from './support/testLine';
import {advanceTime, installVirtualTime} from './support/virtualTime';

installVirtualTime();

describe('pairing', () => {
  test('a wrong code is reported, and not retried', async () => {
    const {network, controller, createDisplay} = await createLine(0);
    const target = {...createDisplay().target, code: '9999'};

    expect(await controller.pair({target})).toBe('Wrong code');
    await advanceTime(10_000);
    expect(network.connectionAttempts).toHaveLength(1);
  });

  test('a display that does not answer is unreachable', async () => {
    const {network, controller, createDisplay} = await createLine(0);
    const display = createDisplay();
    network.drop(display.address);

    expect(await controller.pair(display)).toBe('unreachable');
    expect(controller.displays).toEqual([]);
  });

  test('tries each host, and puts the one that answered first', async () => {
    const {controller, createDisplay} = await createLine(0);
    const {target, address} = createDisplay();

    await controller.pair({target: {...target, hosts: ['10.0.0.9', address]}});

    expect(controller.displays[0]?.target.hosts).toEqual([address, '10.0.0.9']);
  });

  test('can be cancelled', async () => {
    const {controller, createDisplay} = await createLine(0);
    const pairing = controller.group.addDisplay(createDisplay().target);

    controller.group.cancelPairing();

    expect(await pairing).toBe('cancelled');
  });

  test('the same display again replaces its link, without an interruption', async () => {
    const {controller, first, getStates, run} = await createLine(2, {
      delayMs: [40, 40],
    });
    await run(START, 1);

    expect(await controller.pair(first)).toBeNull();

    expect(controller.statuses).toEqual(['connected', 'connected']);
    expect(getStates()).toEqual(['walkup', 'walkup']);
    expect(first.history.filter(({isIsolated}) => isIsolated)).toEqual([]);
  });
});

describe("validation of a display's events", () => {
  const session = createSession(INDOOR, 0);

  /** A server that answers `hello` with `answer`, and every `ping`. */
  async function pairWithScriptedServer(...answer: [string, unknown]) {
    const network = createFakeNetwork();
    const channels: ServerChannel[] = [];
    const address = network.createAddress();
    const process = createFakeProcess(0);
    network.addHost({
      address,
      process,
      accept(channel) {
        channels.push(channel);
        channel.onEvent((event, payload) => {
          const receivedAtMs = process.clock.getNowMs();
          if (event === 'hello') {
            channel.emit(...answer);
          } else if (event === 'ping') {
            channel.emit('pong', {...Object(payload), receivedAtMs});
          }
        });
      },
    });
    const controller = new TestController(network);
    const target = {hosts: [address], port: 8420, code: '1001'};
    return {controller, channels, failure: await controller.pair({target})};
  }

  const linkScriptedServer = () =>
    pairWithScriptedServer('ok', {session, deviceId: 'tablet', name: 'Tablet'});

  test.each([
    ['ok', undefined],
    ['ok', {session: {}, deviceId: 'tablet', name: 'Tablet'}],
    ['ok', {session, name: 'Tablet'}],
    ['refused', {reason: 'a future reason'}],
  ])(
    'an unknown form of %s counts as another version',
    async (event, payload) => {
      const {failure} = await pairWithScriptedServer(event, payload);

      expect(failure).toBe('protocol version');
    },
  );

  test('an invalid state is not shown, and the client links again', async () => {
    const {controller, channels} = await linkScriptedServer();

    channels[0]?.emit('state', {...session, state: 'shooting', changedAtMs: 9});
    await advanceTime(1000);

    expect(controller.history).toEqual([session]);
    expect(channels).toHaveLength(2);
  });

  test.each(['peers', 'error', 'pong', 'ok', 'unknown'])(
    'an invalid %s is ignored',
    async event => {
      const {controller, channels} = await linkScriptedServer();
      const {displays} = controller;

      channels[0]?.emit(event, [{name: 7}]);
      await advanceTime(1000);

      expect(controller.displays).toBe(displays);
      expect(controller.failures).toEqual([]);
    },
  );
});

describe('an outage', () => {
  test('shows on both sides 2.5 s after the last packet', async () => {
    const {network, controller, first} = await createLine(1);
    // Pings are 100 ms apart at this time.
    network.drop(controller.address);

    await advanceTime(2390);
    expect([...controller.statuses, first.controllerStatus]).toEqual([
      'connected',
      'connected',
    ]);
    await advanceTime(110);
    expect([...controller.statuses, first.controllerStatus]).toEqual([
      'reconnecting',
      'reconnecting',
    ]);
  });

  test('is retried every 2 s for 60 s, and the display is then lost', async () => {
    const {network, controller, first} = await createLine(1);
    const startMs = getTestTimeMs() + 5;

    first.kill();
    await advanceTime(59_900);
    expect(controller.statuses).toEqual(['reconnecting']);
    await advanceTime(60_000);

    expect(controller.displays).toMatchObject([
      {status: 'lost', failure: 'unreachable'},
    ]);
    expect(
      network.connectionAttempts.slice(1).map(({atMs}) => atMs - startMs),
    ).toEqual(Array.from({length: 30}, (_, index) => index * 2000));
  });

  test('of 60 s makes the controller lost on the display', async () => {
    const {controller, first} = await createLine(1);

    controller.kill();
    await advanceTime(60_100);

    expect(first.controllerStatus).toBe('lost');
  });

  test('ends within one retry interval without a network event', async () => {
    const {network, controller} = await createLine(1);
    network.drop(controller.address);
    await advanceTime(20_000);

    network.restore(controller.address);
    await advanceTime(2200);

    expect(controller.statuses).toEqual(['connected']);
  });

  test.each([20, 90])(
    'of %i s ends at once on a network event',
    async seconds => {
      const {network, controller, first} = await createLine(1);
      network.drop(controller.address);
      await advanceTime(seconds * 1000);

      network.restore(controller.address);
      controller.group.retryNow();
      await advanceTime(100);

      expect(controller.statuses).toEqual(['connected']);
      expect(first.controllerStatus).toBe('connected');
    },
  );

  test('a restarted display is relinked with its new code', async () => {
    const {controller, first} = await createLine(1);
    first.restart();
    await advanceTime(5000);
    expect(controller.displays).toMatchObject([{failure: 'Wrong code'}]);

    controller.group.reconnect(first.deviceId, first.target);
    await advanceTime(100);

    expect(controller.statuses).toEqual(['connected']);
  });

  test('a refusal is not retried, even on a network event', async () => {
    const {network, controller, first} = await createLine(1);

    first.host.removeClient(controller.deviceId);
    await advanceTime(5000);
    controller.group.retryNow();

    expect(controller.displays).toMatchObject([
      {status: 'lost', failure: 'removed'},
    ]);
    expect(network.connectionAttempts).toHaveLength(1);
  });
});

test('a controller that closes frees its slot and sends nothing more', async () => {
  const {network, controller, first} = await createLine(1);

  controller.group.close();
  await advanceTime(10_000);

  expect(first.status.clients).toEqual([]);
  expect(network.messages.at(-1)?.event).toBe('leave');
});
