import {INDOOR} from '../timer/testTimer';
import {createFakeNetwork} from './support/fakeNetwork';
import {connectRawClient} from './support/rawClient';
import {TestController} from './support/testController';
import {TestDisplay} from './support/testDisplay';
import {createLine, EMERGENCY, START} from './support/testLine';
import {linkMirror} from './support/testMirror';
import {advanceTime, installVirtualTime} from './support/virtualTime';

const PAGE_OPTIONS = {hasSound: true, clockOffsetMs: -3_600_000};

installVirtualTime();

describe('a served page', () => {
  async function linkPage() {
    const {network, controller, first, run} = await createLine(1);
    const page = await linkMirror(network, first, PAGE_OPTIONS);
    return {network, controller, first, run, page};
  }

  test('sounds a whole end', async () => {
    const {page, run} = await linkPage();

    await run(START, 265);

    expect(page.audio.getSignals()).toEqual([2, 1, 2, 1, 3]);
  });

  test('is listed on the controller', async () => {
    const {controller} = await linkPage();

    expect(controller.displays[0]?.peers).toMatchObject([
      {role: 'controller'},
      {role: 'display', status: 'connected'},
    ]);
  });

  test.each([
    ['a walk-up', 2, [2, 'halt']],
    ['the last shooting time', 160, [2, 1, 2, 1, 'halt']],
  ])(
    'holds when it is disconnected in %s',
    async (_, seconds, expectedSignals) => {
      const {network, page, run} = await linkPage();
      await run(START, seconds);

      network.drop(page.address);
      await run(265);

      expect(page.audio.getSignals()).toEqual(expectedSignals);
    },
  );

  test('catches up on return', async () => {
    const {network, first, page, run} = await linkPage();
    network.drop(page.address);
    await run(START, 20);

    network.restore(page.address);
    page.mirror.retryNow();
    await run(1);

    expect(page.session).toEqual(first.session);
    expect(page.remainingSec).toBe(109);
  });

  test('shows an emergency at once, and delivers it after an outage', async () => {
    const {network, controller, page, run} = await linkPage();
    network.drop(page.address);
    await run(10);

    page.send(EMERGENCY);
    expect(page.session.isEmergency).toBe(true);
    network.restore(page.address);
    await run(3);

    expect(controller.session.isEmergency).toBe(true);
    expect(page.audio.getSignals()).toEqual([5]);
  });

  test('takes control of a display that has no controller', async () => {
    const network = createFakeNetwork();
    const display = new TestDisplay(network);
    const page = await linkMirror(network, display, {role: 'controller'});

    page.send(START);
    await advanceTime(100);

    expect(display.session.state).toBe('walkup');
  });

  test('takes control of a display whose group has gone', async () => {
    const {network, controller, first, run} = await createLine(2);
    controller.group.close();
    const page = await linkMirror(network, first, {role: 'controller'});

    page.send(START);
    await run(11);

    expect(first.session.state).toBe('shooting');
  });
});

describe('a controller that serves pages itself', () => {
  async function serveOnePage() {
    const network = createFakeNetwork();
    const controller = new TestController(network, {format: INDOOR});
    const server = controller.servePages();
    const page = await linkMirror(network, server, PAGE_OPTIONS);
    return {network, controller, server, page};
  }

  test('drives the page through a whole end', async () => {
    const {controller, page} = await serveOnePage();

    controller.send(START);
    await advanceTime(265_000);

    expect(page.audio.getSignals()).toEqual([2, 1, 2, 1, 3]);
  });

  test('opens no connection of its own', async () => {
    const {network} = await serveOnePage();

    expect(network.connectionAttempts).toHaveLength(1);
  });

  test('runs the timer before any page has joined', async () => {
    const controller = new TestController(createFakeNetwork(), {
      format: INDOOR,
    });
    controller.servePages();
    await advanceTime(100);

    controller.send(START);
    await advanceTime(11_000);

    expect(controller.session.state).toBe('shooting');
  });

  test('cannot be displaced by a client that sends its deviceId', async () => {
    const {network, controller, server} = await serveOnePage();
    const client = await connectRawClient(network, server);

    const answers = await client.sendHello({deviceId: controller.deviceId});

    expect(answers).toEqual({refused: {reason: 'invalid hello'}});
  });

  test('holds as its only page does', async () => {
    const {network, controller, page} = await serveOnePage();
    controller.send(START);
    await advanceTime(1000);

    network.drop(page.address);
    await advanceTime(15_000);

    expect([controller.session.state, page.session.state]).toEqual([
      'idle',
      'idle',
    ]);
  });

  test.each([0, 5])(
    'Start pressed %i s into an outage of its only page never starts it later',
    async seconds => {
      const {network, controller, page} = await serveOnePage();
      network.drop(page.address);
      await advanceTime(seconds * 1000);

      controller.send(START);
      await advanceTime(15_000);
      network.restore(page.address);
      await advanceTime(3000);

      expect(page.link?.status).toBe('connected');
      expect(page.session.state).toBe('idle');
    },
  );

  test('adds eight displays besides', async () => {
    const {controller, createDisplay} = await createLine(7);
    controller.servePages();

    expect(await controller.pair(createDisplay())).toBeNull();
    expect(controller.statuses).toEqual(Array(9).fill('connected'));
  });

  test('begins to serve mid-end without disturbing its display', async () => {
    const {network, controller, first, run} = await createLine(1);
    await run(START, 30);

    const page = await linkMirror(network, controller.servePages());

    expect([first.remainingSec, page.remainingSec]).toEqual([99, 99]);
  });
});
