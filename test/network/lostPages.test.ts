import {INDOOR} from '../timer/testTimer';
import {createFakeNetwork} from './support/fakeNetwork';
import {TestController} from './support/testController';
import {CLEAR, EMERGENCY, PAUSE, START, STOP} from './support/testLine';
import {linkMirror} from './support/testMirror';
import {advanceTime, installVirtualTime} from './support/virtualTime';

installVirtualTime();

/** A controller whose only page is 10 s into a shooting time. */
async function startShooting() {
  const network = createFakeNetwork();
  const controller = new TestController(network, {
    format: INDOOR,
  });
  const page = await linkMirror(network, controller.servePages());
  controller.send(START);
  await advanceTime(20_000);
  return {network, controller, page};
}

async function losePageWhileShooting() {
  const line = await startShooting();
  line.network.drop(line.page.address);
  await advanceTime(3000);
  return line;
}

describe('a controller that has lost its last page', () => {
  test.each([
    ['pause', PAUSE, 'paused'],
    ['stop', STOP, 'idle'],
  ])(
    'applies %s, and says that no page shows it',
    async (_, command, state) => {
      const {network, controller, page} = await losePageWhileShooting();

      controller.send(command);
      await advanceTime(2000);
      expect(controller.session.state).toBe(state);
      expect(controller.failures).toEqual(['not shown']);

      network.restore(page.address);
      await advanceTime(3000);
      expect(page.session.state).toBe(state);
    },
  );

  test('can clear an emergency', async () => {
    const {controller} = await losePageWhileShooting();
    controller.send(EMERGENCY);
    await advanceTime(100);

    controller.send(CLEAR);
    await advanceTime(100);

    expect(controller.session.isEmergency).toBe(false);
  });

  test('refuses Start, even after a pause', async () => {
    const {controller} = await losePageWhileShooting();
    controller.send(PAUSE);
    await advanceTime(3000);

    controller.send(START);
    await advanceTime(100);

    expect(controller.session.state).toBe('paused');
    expect(controller.failures).toEqual(['not shown', 'no page']);
  });

  test('starts again once the page is back', async () => {
    const {network, controller, page} = await losePageWhileShooting();
    controller.send(PAUSE);
    network.restore(page.address);
    await advanceTime(3000);

    controller.send(START);
    await advanceTime(100);

    expect(page.session.state).toBe('shooting');
  });

  test('halts a clock that was resumed before the loss was noticed', async () => {
    const {network, controller, page} = await startShooting();
    controller.send(PAUSE);
    await advanceTime(3000);

    network.drop(page.address);
    controller.send(START);
    await advanceTime(15_000);
    network.restore(page.address);
    await advanceTime(3000);

    expect([controller.session.state, page.session.state]).toEqual([
      'paused',
      'paused',
    ]);
  });
});
