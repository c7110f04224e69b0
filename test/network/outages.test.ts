import {TestController} from './support/testController';
import {createLine, NEXT, PAUSE, START, STOP} from './support/testLine';
import {installVirtualTime} from './support/virtualTime';

installVirtualTime();

describe.each([1, 2])('with %i display(s)', displayCount => {
  test.each([
    [0, 1.2],
    [0, 4],
    [0, 20],
    [5, 0],
  ])(
    'Start pressed %d s into an outage that lasts %d s more never starts the line',
    async (beforeSec, afterSec) => {
      const {network, controller, displays, run, endOutage} =
        await createLine(displayCount);
      network.drop(controller.address);

      await run(beforeSec, START, afterSec);
      await endOutage(controller);

      const sessions = displays.flatMap(({history}) => history);
      expect(sessions.filter(session => session.hasStarted)).toEqual([]);
    },
  );

  test('shooting continues at the right time after 20 s without Wi-Fi', async () => {
    const {network, controller, displays, run, endOutage} =
      await createLine(displayCount);
    await run(START, 30);
    network.drop(controller.address);

    await run(20);
    await endOutage(controller);

    for (const device of [controller, ...displays]) {
      expect(device.session).toMatchObject({
        state: 'shooting',
        isIsolated: false,
      });
      expect(device.remainingSec).toBe(79);
    }
  });

  test('the controller can command again after a local tap in an outage', async () => {
    const {network, controller, first, getStates, run, endOutage} =
      await createLine(displayCount);
    await run(START, 30);
    network.drop(first.address);
    await run(5);
    first.send(PAUSE);
    await endOutage(first);

    await run(START, 0.1);

    expect(getStates()).toEqual(Array(displayCount).fill('shooting'));
    expect(controller.failures).toEqual([]);
  });
});

describe('a sole display that is disconnected', () => {
  test('runs on to three signals', async () => {
    const {controller, getSignals, run} = await createLine(1, {hasSound: true});
    await run(START, 1);

    controller.kill();
    await run(265);

    expect(getSignals()).toEqual([[2, 1, 2, 1, 3]]);
  });

  test('keeps a Start that was tapped on it', async () => {
    const {network, controller, first, run, endOutage} = await createLine(1);
    network.drop(controller.address);
    first.send(START);

    await run(20);
    await endOutage(controller);

    expect(controller.session.state).toBe('shooting');
  });

  test('runs on once the other display has been removed', async () => {
    const {controller, first, second, run} = await createLine(2);
    controller.group.removeDisplay(second.deviceId);
    await run(START, 1);

    controller.kill();
    await run(15);

    expect(first.session.state).toBe('shooting');
  });
});

describe('a display in a group that shows "reconnecting"', () => {
  async function disconnectSecondAfter(seconds: number) {
    const line = await createLine(2, {hasSound: true});
    await line.run(START, seconds);
    line.network.drop(line.second.address);
    await line.run(3);
    return line;
  }

  test.each([
    ['a walk-up', 2, [2, 'halt']],
    ["AB's shooting time", 30, [2, 1, 'halt']],
    ["CD's shooting time", 160, [2, 1, 2, 1, 'halt']],
  ])(
    'halts after %s, with no green or three signals',
    async (_, seconds, expectedSignals) => {
      const {getSignals, run} = await disconnectSecondAfter(seconds);

      await run(265);

      expect(getSignals()).toEqual([[2, 1, 2, 1, 3], expectedSignals]);
    },
  );

  test('holds if it was added a moment ago', async () => {
    const {network, controller, createDisplay, run} = await createLine(1);
    await run(START, 1);
    const added = createDisplay();
    added.send(START);

    void controller.group
      .addDisplay(added.target)
      .then(() => network.drop(added.address));
    await run(15);

    expect(controller.displays).toHaveLength(2);
    expect(added.session.state).toBe('idle');
  });

  test('holds if another was added a moment ago', async () => {
    const {network, controller, first, createDisplay, run} =
      await createLine(1);
    await run(START, 1);

    void controller.group
      .addDisplay(createDisplay().target)
      .then(() => network.drop(first.address));
    await run(15);

    expect(first.session.state).toBe('idle');
  });

  test.each([15, 25, 35, 45, 55, 65, 75])(
    'holds if its replacement controller drops out %i ms into pairing',
    async delayMs => {
      const {network, controller, displays, getStates, run} =
        await createLine(2);
      await run(START, 160);
      controller.kill();
      const spare = new TestController(network);
      for (const {host, target} of displays) {
        host.removeClient(controller.deviceId);
        void spare.group.addDisplay(target);
      }

      await run(delayMs / 1000);
      network.drop(spare.address);
      await run(105);

      expect(getStates()).toEqual(['idle', 'idle']);
    },
  );

  test('loses to the group on return', async () => {
    const {first, second, run, endOutage} = await disconnectSecondAfter(2);

    await run(20);
    await endOutage(second);

    expect(second.session).toEqual(first.session);
    expect(second.remainingSec).toBe(104);
  });

  test('refuses a command that was meant for the running group', async () => {
    const {network, second, run} = await disconnectSecondAfter(2);
    const startIndex = second.history.length;

    await run(NEXT, 0.1);
    network.restore(second.address);
    await run(3);

    expect(
      second.history.slice(startIndex).map(({state}) => state),
    ).not.toContain('walkup');
  });

  test('obeys a command on the display itself', async () => {
    const {second, run} = await disconnectSecondAfter(2);

    second.send(START);
    await run(11);

    expect(second.session.state).toBe('shooting');
  });

  test('pauses the group on return, rather than turn it green', async () => {
    const line = await createLine(2, {hasSound: true});
    line.network.drop(line.second.address);
    await line.run(3);
    line.second.send(START);

    await line.run(15);
    await line.endOutage(line.second);

    expect(line.getStates()).toEqual(['paused', 'paused']);
    expect(line.getSignals()).toEqual([['halt'], [2, 1, 'halt']]);
  });

  test('stops the group audibly on return, if it was stopped locally', async () => {
    const {first, second, run, endOutage} = await disconnectSecondAfter(30);
    second.send(STOP);

    await run(10);
    await endOutage(second);

    expect(first.session.state).toBe('idle');
    expect(first.audio.getSignals()).toEqual([2, 1, 'halt']);
  });
});

test('a walk-up that every display has halted stays halted on return', async () => {
  const {network, controller, getStates, run, endOutage} = await createLine(2);
  await run(START, 1);
  network.drop(controller.address);

  await run(20);
  await endOutage(controller);

  expect(getStates()).toEqual(['idle', 'idle']);
});
