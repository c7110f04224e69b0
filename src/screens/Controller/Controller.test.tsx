import {within} from '@testing-library/react-native';
import {advanceTime, runAndSettle} from '../../../test/app/renderDevice';
import {
  getText,
  openDisplay,
  openRemote,
  pressAll,
  scanDisplay,
} from '../../../test/app/timerScreens';
import {createFakeLan} from '../../../test/fakes/fakeLan';

async function linkController(formatName?: string) {
  const lan = createFakeLan();
  const display = await openDisplay(lan, 'Left tablet', formatName);
  const controller = await openRemote(lan, display);
  const getList = () => within(controller.getByTestId('display-list'));
  return {lan, display, controller, getList};
}

test('Start runs the display, the mirror and the list', async () => {
  const {display, controller, getList} = await linkController();

  await controller.press('Start');

  expect(getText(display, 'countdown')).toBe('10');
  expect(getText(controller, 'countdown')).toBe('10');
  expect(getList().getByText('WALK UP · AB')).toBeOnTheScreen();
});

test('a press gives a haptic', async () => {
  const {controller} = await linkController();
  const previousCount = controller.device.haptics.length;

  await controller.press('Start');

  expect(controller.device.haptics.slice(previousCount)).toEqual(['press']);
});

test('a match is mirrored with both clocks', async () => {
  const {controller} = await linkController('Match');

  await controller.press('Start');
  await advanceTime(16_000);

  expect(getText(controller, 'countdown')).toBe('14');
  expect(getText(controller, 'waiting-countdown')).toBe('20');
});

test('a display that has not confirmed an emergency is named', async () => {
  const {lan, controller} = await linkController();
  const secondDisplay = await openDisplay(lan, 'Right tablet');
  await controller.press('Add a display');
  await scanDisplay(controller, secondDisplay);
  secondDisplay.device.wifi.setDroppingPackets(true);

  await controller.press('Emergency stop');

  expect(
    controller.getByText(/^Not stopped yet: Right tablet \w+$/),
  ).toBeOnTheScreen();
});

test('clearing leaves an emergency that was raised after the dialog opened', async () => {
  const {display, controller} = await linkController();
  await pressAll(controller, 'Emergency stop', 'Clear emergency');
  await pressAll(display, 'Show controls', 'Emergency stop');

  await controller.press('Clear emergency');

  expect(getText(display, 'phase-label')).toBe('STOP');
});

test('the Restart sheet closes when someone else resumes', async () => {
  const {display, controller} = await linkController();
  await controller.press('Start');
  await advanceTime(15_000);
  await pressAll(controller, 'Pause', 'More', 'Restart');

  await pressAll(display, 'Show controls', 'Start');

  expect(controller.queryByRole('button', {name: 'Restart now'})).toBeNull();
});

test('a lost display can be reconnected', async () => {
  const {display, controller, getList} = await linkController();
  display.device.wifi.setRefusing(true);
  await runAndSettle(() => controller.device.wifi.turnOff());
  await runAndSettle(() => controller.device.wifi.turnOn());
  // Discovery still finds the display, which earns it a second retry period.
  await advanceTime(130_000);
  expect(getList().getByText('Lost')).toBeOnTheScreen();
  display.device.wifi.setRefusing(false);

  await controller.press(/^Reconnect Left tablet/);
  await advanceTime(500);

  expect(getList().getByText('Connected')).toBeOnTheScreen();
});

test('a display that restarts in an emergency is listed with the way to link it', async () => {
  const {display, controller, getList} = await linkController();
  await controller.press('Emergency stop');
  await advanceTime(1000);

  await display.restart();
  await advanceTime(6000);

  expect(
    getList().getByText('It has a new code. Tap Pairing on that display.'),
  ).toBeOnTheScreen();
});

describe('a hold for make-up arrows', () => {
  async function requestHold() {
    const {controller} = await linkController();
    await pressAll(controller, 'Start', 'More', 'Hold for make-up arrows');
    return controller;
  }

  test('is confirmed during the first detail', async () => {
    const controller = await requestHold();

    expect(
      controller.getByText('Holding for make-up arrows'),
    ).toBeOnTheScreen();
  });

  test('is no longer shown once it is cancelled', async () => {
    const controller = await requestHold();

    await pressAll(controller, 'More', 'Cancel make-up arrows');

    expect(controller.queryByText('Holding for make-up arrows')).toBeNull();
  });
});

test('without a display, Start is disabled and a display can be added', async () => {
  const {controller} = await linkController();

  await pressAll(controller, /^Remove Left tablet/, 'Remove');

  expect(controller.getByText('No display is linked')).toBeOnTheScreen();
  expect(controller.getByRole('button', {name: 'Start'})).toBeDisabled();
  expect(controller.getByRole('button', {name: 'Add a display'})).toBeEnabled();
});

test('an arena remote is listed beneath its display', async () => {
  const {lan, display, getList} = await linkController('Arena');

  await openRemote(lan, display, 'Archer B');

  expect(getList().getByText(/^Archer B phone/)).toBeOnTheScreen();
});

test('"Use a computer or TV" shows the address of this phone', async () => {
  const {controller} = await linkController();

  await controller.press('Use a computer or TV');

  expect(getText(controller, 'pair-address')).toBe(
    `${controller.device.address}:8420`,
  );
});

test('the sound switch makes the controller sound the signals', async () => {
  const {controller} = await linkController();
  await controller.press('More');

  await controller.press('Sound on this phone', 'switch');
  await pressAll(controller, 'Close', 'Start');
  await advanceTime(3000);

  expect(controller.device.audio.getSignals()).toEqual([2]);
});

test('a change of format asks first once the round has started', async () => {
  const {display, controller} = await linkController();
  await controller.press('Start');

  await pressAll(controller, 'More', 'Change format', 'Team', 'Change format');

  expect(getText(display, 'phase-label')).toBe('READY');
  expect(controller.getByRole('heading', {name: 'Team'})).toBeOnTheScreen();
});

test('leaving asks first, and the display runs on', async () => {
  const {display, controller} = await linkController();
  await controller.press('Start');

  await pressAll(controller, 'Back', 'Leave');

  expect(
    controller.getByRole('button', {name: 'Simple mode'}),
  ).toBeOnTheScreen();
  expect(getText(display, 'phase-label')).toBe('WALK UP');
});
