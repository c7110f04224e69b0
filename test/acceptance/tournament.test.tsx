import {advanceTime} from '../app/renderDevice';
import type {RenderedDevice} from '../app/renderDevice';
import {
  getText,
  openDisplay,
  openRemote,
  pressAll,
  scanDisplay,
} from '../app/timerScreens';
import {createFakeLan} from '../fakes/fakeLan';

const TOURNAMENT_TIMEOUT_MS = 300_000;

/** Each row is one end or set. The numbers count blasts. */
// prettier-ignore
const EXPECTED_SIGNALS = [
  // Practice 1 and 2
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  // Ends 1 and 2
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  // End 3: the line waits, and then shoots two make-up arrows
  2, 1, 2, 1, 2, 2, 1, 3,
  // End 4: an emergency during the first detail, and the restart
  2, 1, 5, 1, 2, 1, 3,
  // Ends 5 to 10
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  // The break is silent. Ends 11 to 20
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  2, 1, 2, 1, 3,
  // Sets 1 to 5
  2, 1, 1, 1, 1, 1, 1, 3,
  2, 1, 1, 1, 1, 1, 1, 3,
  2, 1, 1, 1, 1, 1, 1, 3,
  2, 1, 1, 1, 1, 1, 1, 3,
  2, 1, 1, 1, 1, 1, 1, 3,
  // The shoot-off
  2, 1, 1, 3,
];

const advanceSeconds = (seconds: number) => advanceTime(seconds * 1000);

async function linkThreeDisplays() {
  const lan = createFakeLan();
  const first = await openDisplay(lan, 'Left');
  const controller = await openRemote(lan, first);
  const displays = [first];
  for (const name of ['Middle', 'Right']) {
    const display = await openDisplay(lan, name);
    await controller.press('Add a display');
    await scanDisplay(controller, display);
    displays.push(display);
  }
  return {controller, displays};
}

/** The director presses Next once each shooter has finished. */
async function pressNextRepeatedly(controller: RenderedDevice, count: number) {
  for (let index = 0; index < count; index++) {
    await advanceSeconds(3);
    await controller.press('Next');
  }
  await advanceSeconds(3);
}

async function runEnds(
  controller: RenderedDevice,
  endCount: number,
  phaseCount = 4,
) {
  for (let index = 0; index < endCount; index++) {
    await controller.press('Start');
    await pressNextRepeatedly(controller, phaseCount);
  }
}

async function runEndWithMakeUp(controller: RenderedDevice) {
  await pressAll(controller, 'Start', 'More', 'Hold for make-up arrows');
  await advanceSeconds(265);
  await pressAll(controller, 'Make-up arrows', 'Increase Arrows');
  await controller.press('Give 2 arrows');
  await advanceSeconds(95);
}

async function runEndWithEmergency(controller: RenderedDevice) {
  await controller.press('Start');
  await advanceSeconds(40);
  await controller.press('Emergency stop');
  await advanceSeconds(10);
  await pressAll(controller, 'Clear emergency', 'Clear emergency');
  await pressAll(controller, 'More', 'Restart');
  await controller.press('Unshot arrows', 'radio');
  await controller.press('Restart now');
  await advanceSeconds(175);
}

async function runBreak(controller: RenderedDevice) {
  await pressAll(controller, 'More', 'Break');
  await controller.press('5 min', 'radio');
  await controller.press('Start the break');
  await advanceSeconds(305);
}

test(
  'three displays sound a whole indoor tournament as the rules give it',
  async () => {
    const {controller, displays} = await linkThreeDisplays();

    await pressAll(controller, 'More', 'Practice ends', 'Set 2 practice ends');
    await runEnds(controller, 2 + 2);
    await runEndWithMakeUp(controller);
    await runEndWithEmergency(controller);
    await runEnds(controller, 6);
    await runBreak(controller);
    await runEnds(controller, 10);
    await pressAll(controller, 'More', 'Change format', 'Match');
    await runEnds(controller, 5, 7);
    await pressAll(controller, 'More', 'Shoot-off');
    await runEnds(controller, 1, 3);

    for (const display of displays) {
      expect(display.device.audio.getSignals()).toEqual(EXPECTED_SIGNALS);
      expect(getText(display, 'phase-label')).toBe('COLLECT');
      expect(display.getByText('MATCH OVER')).toBeTruthy();
    }
  },
  TOURNAMENT_TIMEOUT_MS,
);
