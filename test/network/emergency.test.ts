import {CLEAR, createLine, EMERGENCY, NEXT, START} from './support/testLine';
import {installVirtualTime} from './support/virtualTime';

installVirtualTime();

async function createShootingLine() {
  const line = await createLine(2, {hasSound: true, delayMs: [5, 80]});
  await line.run(START, 30);
  const getEmergencies = () =>
    line.displays.map(({session}) => session.isEmergency);
  return {...line, getEmergencies};
}

test('sounds once on every display', async () => {
  const {getSignals, run} = await createShootingLine();

  await run(EMERGENCY, 10);

  expect(getSignals()).toEqual([
    [2, 1, 5],
    [2, 1, 5],
  ]);
});

test.each([
  [0, 2],
  [0, 20],
  [10, 10],
  [70, 10],
])(
  'pressed %i s into an outage that lasts %i s more sounds once on every display',
  async (beforeSec, afterSec) => {
    const {network, controller, getSignals, run, endOutage} =
      await createShootingLine();
    network.drop(controller.address);

    await run(beforeSec, EMERGENCY, afterSec);
    await endOutage(controller);

    expect(getSignals()).toEqual([
      [2, 1, 5],
      [2, 1, 5],
    ]);
  },
);

test('pressed during an outage survives a restart of the controller', async () => {
  const {network, controller, getEmergencies, run, endOutage} =
    await createShootingLine();
  network.drop(controller.address);
  await run(5, EMERGENCY, 1);

  controller.restart();
  await endOutage(controller);

  expect(getEmergencies()).toEqual([true, true]);
});

test('the controller names each display that has not confirmed it', async () => {
  const {network, controller, second, run, endOutage} =
    await createShootingLine();
  const getUnconfirmed = () =>
    controller.displays.map(info => info.isEmergencyUnconfirmed);
  network.drop(second.address);

  await run(EMERGENCY, 5);
  expect(getUnconfirmed()).toEqual([false, true]);
  await endOutage(second);
  expect(getUnconfirmed()).toEqual([false, false]);
});

test('an earlier emergency does not count as confirming a later one', async () => {
  const {network, controller, second, run} = await createShootingLine();
  await run(EMERGENCY, 1);
  network.drop(second.address);

  await run(CLEAR, 5, EMERGENCY, 1);

  expect(controller.displays[1]?.isEmergencyUnconfirmed).toBe(true);
});

test('pressed on a held display stops the group without rewinding it', async () => {
  const {network, first, second, run, endOutage} = await createShootingLine();
  network.drop(second.address);
  await run(NEXT, 20);

  second.send(EMERGENCY);
  await endOutage(second);

  expect(first.session).toMatchObject({
    isEmergency: true,
    state: 'paused',
    currentDetail: 'CD',
  });
});

test.each([0, 0.02, 0.06])(
  'wins against a Next that follows it by %d s',
  async seconds => {
    const {second, getEmergencies, getStates, run} = await createShootingLine();

    second.send(EMERGENCY);
    await run(seconds, NEXT, 1);

    expect(getEmergencies()).toEqual([true, true]);
    expect(getStates()).toEqual(['paused', 'paused']);
  },
);

test('wins against a later command on a disconnected display', async () => {
  const {network, second, getEmergencies, run, endOutage} =
    await createShootingLine();
  network.drop(second.address);
  await run(EMERGENCY, 5);

  second.send(NEXT);
  await endOutage(second);

  expect(getEmergencies()).toEqual([true, true]);
});

test('is not removed by a clear whose sender had not seen it', async () => {
  const {controller, second, getEmergencies, run} = await createShootingLine();
  await run(EMERGENCY, 1);
  const {emergencyIds} = controller.session;

  second.send(EMERGENCY);
  await run({type: 'clearEmergency', emergencyIds}, 1);

  expect(getEmergencies()).toEqual([true, true]);
});

test('once cleared, does not come back with a display that missed the clear', async () => {
  const {network, first, second, getStates, run, endOutage} =
    await createShootingLine();
  await run(EMERGENCY, 5);
  network.drop(second.address);

  await run(CLEAR, 1, START, 10);
  await endOutage(second);

  expect(getStates()).toEqual(['shooting', 'shooting']);
  expect(first.audio.getSignals()).toEqual([2, 1, 5, 1]);
});
