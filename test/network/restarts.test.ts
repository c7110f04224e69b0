import {createLine, START} from './support/testLine';
import {installVirtualTime} from './support/virtualTime';

installVirtualTime();

describe('a restart mid-end', () => {
  test.each([0, 3_600_000, -3_600_000])(
    'of one display rejoins at the right time (system time changed by %i ms)',
    async systemTimeChangeMs => {
      const {controller, second, getSignals, run} = await createLine(2, {
        hasSound: true,
      });
      await run(START, 30);

      second.restart(systemTimeChangeMs);
      await run(9);
      controller.group.reconnect(second.deviceId, second.target);
      await run(1);

      expect(second.remainingSec).toBe(90);
      await run(225);
      expect(getSignals()).toEqual(Array(2).fill([2, 1, 2, 1, 3]));
    },
  );

  test('of a sole display pauses the line', async () => {
    const {controller, first, run} = await createLine(1);
    await run(START, 30);

    first.restart();
    await run(9);
    controller.group.reconnect(first.deviceId, first.target);
    await run(1);

    expect(controller.session.state).toBe('paused');
    expect(controller.remainingSec).toBe(100);
  });

  test("of a sole display that does not resume gets the controller's session", async () => {
    const {controller, first, run} = await createLine(1);
    await run({type: 'skipToEnd', endIndex: 13}, 1, START, 30);

    first.restartWithNewSession();
    controller.group.reconnect(first.deviceId, first.target);
    await run(1);

    expect(first.session).toMatchObject({state: 'paused', endIndex: 13});
  });

  test.each([
    [1, 0],
    [3, 0],
    [1, 3_600_000],
    [3, -3_600_000],
  ])(
    'of the controller of %i display(s) rejoins at the right time (system time changed by %i ms)',
    async (displayCount, systemTimeChangeMs) => {
      const {controller, getSignals, run} = await createLine(displayCount, {
        hasSound: true,
      });
      await run(START, 30);

      controller.kill();
      await run(9);
      controller.restart(systemTimeChangeMs);
      await run(1);

      expect(controller.remainingSec).toBe(90);
      await run(225);
      expect(getSignals()).toEqual(Array(displayCount).fill([2, 1, 2, 1, 3]));
    },
  );
});
