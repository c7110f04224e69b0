import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';
import {
  advanceSeconds,
  launchDevice,
  launchPair,
  launchSimpleMode,
  pairDevices,
} from './launchDevice';

const IDLE_TIMEOUT_SEC = 30 * 60;

describe.each(['android', 'ios'] as const)('locked on %s', platform => {
  test('a display and a controller stay linked', async () => {
    const lan = createFakeLan();
    const display = await launchSimpleMode(createFakeDevice(lan, {platform}));
    display.showPairing();
    const controller = await launchDevice(createFakeDevice(lan, {platform}));
    await pairDevices(controller, display);

    display.device.lockScreen();
    controller.device.lockScreen();
    await advanceSeconds(120);

    expect(controller.getState().timer.displays).toMatchObject([
      {status: 'connected'},
    ]);
    expect(lan.connectionAttempts).toHaveLength(1);
  });

  test('Start from the watch sounds a whole end', async () => {
    const {device} = await launchSimpleMode(
      createFakeDevice(createFakeLan(), {platform}),
    );
    device.watch.setStatus('connected');
    device.lockScreen();
    await advanceSeconds(600);

    device.watch.sendRequest('start');
    await advanceSeconds(265);

    expect(device.audio.getSignals()).toEqual([2, 1, 2, 1, 3]);
  });
});

test('the notification shows the phase', async () => {
  const phone = await launchSimpleMode();

  await phone.send({type: 'start'});
  await advanceSeconds(15);

  expect(phone.device.getBackgroundStatus()).toEqual({
    title: 'SHOOT · AB',
    text: 'End 1 of 20',
  });
});

test('a signal that fell within a phone call is not played after it', async () => {
  const phone = await launchSimpleMode();
  await phone.send({type: 'start'});
  await advanceSeconds(5);

  phone.device.audio.beginInterruption();
  await advanceSeconds(20);
  phone.device.audio.endInterruption();
  await advanceSeconds(240);

  expect(phone.device.audio.getSignals()).toEqual([2, 2, 1, 3]);
});

test('a timer opened during a phone call sounds once the call is over', async () => {
  const device = createFakeDevice(createFakeLan());
  device.audio.beginInterruption();
  const phone = await launchSimpleMode(device);
  device.audio.endInterruption();

  await phone.send({type: 'start'});
  await advanceSeconds(5);

  expect(device.audio.getSignals()).toEqual([2]);
});

test('a failure to start the sound is reported', async () => {
  const device = createFakeDevice(createFakeLan());
  device.audio.beginInterruption();

  const phone = await launchSimpleMode(device);

  expect(phone.notices).toEqual([expect.stringContaining('could not start')]);
});

test('leaving the timer releases the audio and the background service', async () => {
  const phone = await launchSimpleMode();

  phone.closeTimer();
  await advanceSeconds();

  expect(phone.device.audio.isOpen()).toBe(false);
  expect(phone.device.getBackgroundStatus()).toBeNull();
});

test('30 minutes without a clock or a link release them too', async () => {
  const {device} = await launchSimpleMode();

  await advanceSeconds(IDLE_TIMEOUT_SEC);

  expect(device.audio.isOpen()).toBe(false);
  expect(device.getBackgroundStatus()).toBeNull();
});

test('a watch that is only nearby does not prevent that release', async () => {
  const {device} = await launchSimpleMode();
  device.watch.setStatus('connected');

  await advanceSeconds(IDLE_TIMEOUT_SEC);

  expect(device.getBackgroundStatus()).toBeNull();
});

test('Start after that release sounds its signal', async () => {
  const phone = await launchSimpleMode();
  await advanceSeconds(IDLE_TIMEOUT_SEC + 60);

  await phone.send({type: 'start'});
  await advanceSeconds(5);

  expect(phone.device.audio.getSignals()).toEqual([2]);
});

test('a linked display holds its audio beyond 30 minutes', async () => {
  const {display} = await launchPair();

  await advanceSeconds(IDLE_TIMEOUT_SEC + 1);

  expect(display.device.audio.isOpen()).toBe(true);
});

test('no timer remains after leaving a linked session', async () => {
  const {display, controller} = await launchPair();
  await controller.send({type: 'start'});

  controller.closeTimer();
  display.closeTimer();
  await advanceSeconds(10);

  expect(display.device.getTimerCount()).toBe(0);
  expect(controller.device.getTimerCount()).toBe(0);
});
