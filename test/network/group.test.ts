import {TestController} from './support/testController';
import {createLine, PAUSE, START} from './support/testLine';
import {installVirtualTime} from './support/virtualTime';

installVirtualTime();

test('a tap on any display reaches the rest', async () => {
  const {controller, second, getStates, run} = await createLine(3);

  second.send(START);
  await run(0.1);

  expect(getStates()).toEqual(['walkup', 'walkup', 'walkup']);
  expect(controller.displays.map(info => info.isSynchronized)).toEqual([
    true,
    true,
    true,
  ]);
});

test('between state changes only the heartbeat is sent', async () => {
  const {network, run} = await createLine(8, {delayMs: [5, 80]});
  await run(START, 11);
  network.messages.length = 0;

  await run(88);

  expect(new Set(network.messages.map(({event}) => event))).toEqual(
    new Set(['ping', 'pong']),
  );
});

test('timed transitions cause no sync', async () => {
  const {network, run} = await createLine(3, {delayMs: [5, 80]});
  await run(START, 1);
  network.messages.length = 0;

  await run(265);

  expect(network.messages.filter(({event}) => event === 'sync')).toEqual([]);
});

describe('the first display', () => {
  test('keeps running when a controller pairs mid-end', async () => {
    const line = await createLine(0, {hasSound: true});
    const display = line.createDisplay();
    display.send(START);
    await line.run(30);
    const {session} = display;

    await line.controller.pair(display);

    expect(display.session).toBe(session);
    expect(line.controller.session).toEqual(session);
  });

  test('keeps its session when it replaces one that the controller had', async () => {
    const {controller, first, createDisplay, run} = await createLine(1);
    controller.group.removeDisplay(first.deviceId);
    const running = createDisplay();
    running.send(START);
    await run(30);

    await controller.pair(running);

    expect([running.remainingSec, controller.remainingSec]).toEqual([100, 100]);
    expect(running.session.state).toBe('shooting');
  });
});

describe('a display that is added mid-end', () => {
  test("takes the group's time, and sounds only what follows", async () => {
    const line = await createLine(1, {hasSound: true});
    await line.run(START, 30);

    await line.controller.pair(line.createDisplay());
    expect(line.second.remainingSec).toBe(100);
    await line.run(235);

    expect(line.getSignals()).toEqual([
      [2, 1, 2, 1, 3],
      [2, 1, 3],
    ]);
  });

  test('gives up a session of its own, even a later one', async () => {
    const {controller, first, createDisplay, run} = await createLine(1);
    await run(START, 30);
    const added = createDisplay();
    added.send({type: 'skipToEnd', endIndex: 5});

    await controller.pair(added);

    expect(first.remainingSec).toBe(100);
    expect(added.session).toEqual(first.session);
  });
});

describe('a ninth display', () => {
  test('is refused, and left as it was', async () => {
    const {controller, createDisplay} = await createLine(8);
    const ninth = createDisplay();
    ninth.send(START);
    const {session} = ninth;

    expect(await controller.pair(ninth)).toBe('too many displays');
    expect(controller.displays).toHaveLength(8);
    expect(ninth.session).toBe(session);
    expect(ninth.status.clients).toEqual([]);
  });

  test('is refused when it pairs at the same time as the eighth', async () => {
    const {controller, createDisplay, run} = await createLine(7);

    const results = [createDisplay(), createDisplay()].map(({target}) =>
      controller.group.addDisplay(target),
    );
    await run(1);

    expect(await Promise.all(results)).toEqual([null, 'too many displays']);
  });

  test('links once another has been removed', async () => {
    const {controller, first, createDisplay} = await createLine(8);

    controller.group.removeDisplay(first.deviceId);

    expect(await controller.pair(createDisplay())).toBeNull();
  });
});

test('a display that is removed mid-walk-up does not turn green alone', async () => {
  const {controller, second, getStates, run} = await createLine(2);
  await run(START, 3);

  controller.group.removeDisplay(second.deviceId);
  await run(10);

  expect(getStates()).toEqual(['shooting', 'idle']);
});

describe('a spare tablet', () => {
  async function replaceDisplay(delaySec: number) {
    const line = await createLine(1, {hasSound: true});
    await line.run({type: 'skipToEnd', endIndex: 13}, 1, START, 30);
    line.first.kill();
    await line.run(delaySec);
    await line.controller.pair(line.createDisplay());
    return line.second;
  }

  test('takes over at end 14, paused', async () => {
    const spare = await replaceDisplay(20);

    expect(spare.session).toMatchObject({state: 'paused', endIndex: 13});
    expect(spare.remainingSec).toBe(80);
  });

  test.each([150, 229.8, 600])(
    'waits at the detail that was last shown, %d s later',
    async delaySec => {
      const spare = await replaceDisplay(delaySec);

      expect(spare.session).toMatchObject({
        state: 'idle',
        endIndex: 13,
        currentDetail: 'CD',
      });
      expect(spare.audio.getSignals()).toEqual(['halt']);
    },
  );

  test('takes over between ends', async () => {
    const {controller, first, createDisplay, run} = await createLine(1);
    await run({type: 'skipToEnd', endIndex: 13}, 1);
    first.kill();
    const spare = createDisplay();

    await controller.pair(spare);

    expect(spare.session).toMatchObject({state: 'idle', endIndex: 13});
  });
});

test('a spare phone takes over a group mid-end', async () => {
  const {network, controller, displays, getStates, run} = await createLine(2);
  await run(START, 30);
  controller.kill();
  const spare = new TestController(network, {clockOffsetMs: -3_600_000});

  for (const display of displays) {
    display.host.removeClient(controller.deviceId);
    await spare.pair(display);
  }
  spare.send(PAUSE);
  await run(1);

  expect(getStates()).toEqual(['paused', 'paused']);
  expect(displays.map(display => display.remainingSec)).toEqual([99, 99]);
});
