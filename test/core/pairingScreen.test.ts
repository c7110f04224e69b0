import {BUILT_IN_FORMATS} from '../../src/timer';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';
import {
  advanceSeconds,
  launchDevice,
  launchDisplay,
  launchPair,
  pairDevices,
  relaunch,
} from './launchDevice';
import type {LaunchedDevice} from './launchDevice';

const isPairingVisible = (display: LaunchedDevice) =>
  display.getState().timer.isPairingVisible;

test('the pairing screen closes when a controller links', async () => {
  const {display} = await launchPair();

  expect(isPairingVisible(display)).toBe(false);
});

test('discovery carries the code while the pairing screen shows', async () => {
  const lan = createFakeLan();

  await launchDisplay(lan);

  expect(lan.discovery.getPublishedDisplays()).toMatchObject([
    {code: expect.stringMatching(/^\d{4}$/)},
  ]);
});

test('discovery carries no code once the pairing screen has closed', async () => {
  const {lan} = await launchPair();

  expect(lan.discovery.getPublishedDisplays()).toMatchObject([{code: null}]);
});

test('the pairing screen returns when the controller is lost', async () => {
  const {display, controller} = await launchPair();

  controller.device.kill();
  await advanceSeconds(65);

  expect(isPairingVisible(display)).toBe(true);
});

test('the pairing screen returns when the controller leaves', async () => {
  const {display, controller} = await launchPair();

  controller.closeTimer();
  await advanceSeconds();

  expect(isPairingVisible(display)).toBe(true);
});

test('the pairing screen does not cover a running clock', async () => {
  const {display, controller} = await launchPair();
  await controller.send({type: 'start'});

  controller.device.kill();
  await advanceSeconds(100);

  expect(isPairingVisible(display)).toBe(false);
});

test('a display that never had a controller does not return to pairing', async () => {
  const display = await launchDisplay(createFakeLan());

  await display.send({type: 'start'});
  await advanceSeconds(265);

  expect(isPairingVisible(display)).toBe(false);
});

describe('a display that restarts during an emergency', () => {
  async function restartInEmergency() {
    const {display, controller} = await launchPair();
    await controller.send({type: 'start'});
    await controller.send({type: 'emergency'});
    const restarted = await relaunch(display, 5);
    await advanceSeconds(5);
    return {display: restarted, controller};
  }

  test('shows STOP, not the pairing screen', async () => {
    const {display} = await restartInEmergency();

    expect(display.getView()?.phaseLabel).toBe('STOP');
    expect(isPairingVisible(display)).toBe(false);
  });

  test('is cleared by its controller after "Show pairing"', async () => {
    const {display, controller} = await restartInEmergency();

    display.showPairing();
    await advanceSeconds(5);
    await controller.send({type: 'clearEmergency'});

    expect(display.getView()?.phaseLabel).toBe('PAUSED');
  });

  test('is found by its controller once it is cleared on the display', async () => {
    const {display, controller} = await restartInEmergency();

    await display.send({type: 'clearEmergency'});
    await advanceSeconds(5);

    expect(controller.getState().timer.displays).toMatchObject([
      {status: 'connected'},
    ]);
    expect(controller.getView()?.phaseLabel).toBe('PAUSED');
    expect(isPairingVisible(display)).toBe(false);
  });
});

test('an arena shows the pairing screen until both sides have joined', async () => {
  const {lan, display} = await launchPair(BUILT_IN_FORMATS.arena);
  const visibility = [];

  for (const side of ['A', 'B'] as const) {
    await pairDevices(await launchDevice(createFakeDevice(lan)), display, side);
    visibility.push(isPairingVisible(display));
  }

  expect(visibility).toEqual([true, false]);
});

test('a display listens again after iOS has suspended it', async () => {
  const lan = createFakeLan();
  const display = await launchDevice(createFakeDevice(lan, {platform: 'ios'}));
  display.openTimer('display', BUILT_IN_FORMATS.team);
  display.device.lockScreen();
  await advanceSeconds(3600);
  display.device.unlockScreen();

  const controller = await launchDevice(createFakeDevice(lan));

  expect(await pairDevices(controller, display)).toBeNull();
});
