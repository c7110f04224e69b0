import {TEAM} from '../timer/testTimer';
import {createLine, NEXT, PAUSE, START, STOP} from './support/testLine';
import {installVirtualTime} from './support/virtualTime';

installVirtualTime();

test('the controller shows a command only once a display confirms it', async () => {
  const {controller, run} = await createLine(1);

  await run(START);
  expect(controller.session.state).toBe('idle');
  await run(0.01);
  expect(controller.session.state).toBe('walkup');
});

test('a confirmed command reports no failure, though one display missed it', async () => {
  const {network, controller, second, run} = await createLine(2);
  network.drop(second.address);

  await run(START, 5);

  expect(controller.failures).toEqual([]);
});

test('a refusal by every display is reported once', async () => {
  const {controller, run} = await createLine(3);

  await run(START, 1, NEXT, 5);

  expect(controller.failures).toEqual(['too soon']);
});

test.each([
  ['before the outage shows', 0],
  ['while reconnecting', 5],
])('a command %s is reported as unconfirmed', async (_, seconds) => {
  const {network, controller, run} = await createLine(1);
  network.drop(controller.address);

  await run(seconds, START, 2);

  expect(controller.failures).toEqual(['unconfirmed']);
});

test.each([1, 3])(
  'two people who press Next together advance %i display(s) once',
  async displayCount => {
    const {first, displays, run} = await createLine(displayCount);
    await run(START, 20);

    first.send(NEXT);
    await run(NEXT, 1);

    expect(displays.map(({session}) => session)).toMatchObject(
      Array(displayCount).fill({state: 'walkup', currentDetail: 'CD'}),
    );
  },
);

test.each([
  [PAUSE, 'paused'],
  [STOP, 'idle'],
])('a stale %j is resent', async (command, expectedState) => {
  const {controller, first, run} = await createLine(1);

  first.send(START);
  await run(command, 2);

  expect(first.session.state).toBe(expectedState);
  expect(controller.failures).toEqual([]);
});

test.each([
  [PAUSE, 0, 'paused'],
  [PAUSE, 0.02, 'paused'],
  [STOP, 0.02, 'idle'],
])(
  '%j on a display wins against a Next %d s later',
  async (command, seconds, expectedState) => {
    const {second, getStates, run} = await createLine(2, {delayMs: [40, 40]});
    await run(START, 5);

    second.send(command);
    await run(seconds, NEXT, 1);

    expect(getStates()).toEqual([expectedState, expectedState]);
  },
);

test('Start straight after a Pause resumes', async () => {
  const {getStates, run} = await createLine(2, {delayMs: [5, 80]});

  await run(START, 20, PAUSE, 0.2, START, 1);

  expect(getStates()).toEqual(['shooting', 'shooting']);
});

test('a stale Next is reported, and not resent', async () => {
  const {network, controller, first, run} = await createLine(1);

  first.send(START);
  await run(NEXT, 3);

  expect(controller.failures).toEqual(['stale']);
  expect(network.messages.filter(({event}) => event === 'next')).toHaveLength(
    1,
  );
});

describe('a format', () => {
  const custom = {...TEAM, id: 'club', name: 'Club', builtIn: false};

  test('runs on displays that have never seen it', async () => {
    const {controller, displays, run} = await createLine(2);

    controller.loadFormat(custom);
    await run(2);

    expect(displays.map(({session}) => session.format)).toEqual([
      custom,
      custom,
    ]);
    expect(controller.session.format).toEqual(custom);
    expect(controller.failures).toEqual([]);
  });

  test('chosen on a display reaches the rest', async () => {
    const {first, second, run} = await createLine(2);

    second.loadFormat(custom);
    await run(0.1);

    expect(first.session.format).toEqual(custom);
  });

  test.each([1.5, 20])(
    'chosen during an outage of %d s does not reset the line later',
    async seconds => {
      const {network, controller, first, run, endOutage} = await createLine(1);
      await run(START, 15);
      network.drop(controller.address);

      controller.loadFormat(custom);
      await run(seconds);
      await endOutage(controller);

      expect(first.session.state).toBe('shooting');
      expect(controller.failures).toEqual(['unconfirmed']);
    },
  );
});
