import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';
import {
  advanceSeconds,
  launchDevice,
  launchDisplay,
  launchPair,
  launchSimpleMode,
  pairDevices,
  relaunch,
} from './launchDevice';
import type {LaunchedDevice} from './launchDevice';

async function relaunchAndResume(phone: LaunchedDevice, downtimeSec = 0) {
  const relaunched = await relaunch(phone, downtimeSec);
  relaunched.resumeSavedTimer();
  await advanceSeconds(1);
  return relaunched;
}

async function launchShooting() {
  const phone = await launchSimpleMode();
  await phone.send({type: 'start'});
  await advanceSeconds(30);
  return phone;
}

function getDeadline(phone: LaunchedDevice) {
  return phone.getState().timer.session?.phaseEndsAt;
}

describe('Simple mode', () => {
  test('resumes paused while its deadline is ahead', async () => {
    const phone = await relaunchAndResume(await launchShooting(), 20);

    expect(phone.getView()).toMatchObject({
      phaseLabel: 'PAUSED',
      countdown: {initialMs: 79_950},
    });
  });

  test('resumes waiting at the same detail after its deadline', async () => {
    const phone = await relaunchAndResume(await launchShooting(), 3600);

    expect(phone.getView()).toMatchObject({
      phaseLabel: 'WAIT',
      detailLabel: 'AB',
    });
  });

  test('resumes without a sound', async () => {
    const phone = await relaunchAndResume(await launchShooting());

    expect(phone.device.audio.getSignals()).toEqual([2, 1]);
  });

  test('keeps an emergency, and does not sound it again', async () => {
    const before = await launchSimpleMode();
    await before.send({type: 'emergency'});
    await advanceSeconds(10);

    const phone = await relaunchAndResume(before);

    expect(phone.getView()?.phaseLabel).toBe('STOP');
    expect(phone.device.audio.getSignals()).toHaveLength(1);
  });

  test('offers nothing to resume after the timer was left', async () => {
    const before = await launchShooting();
    before.closeTimer();
    await advanceSeconds();

    const phone = await relaunch(before);

    expect(phone.getState().resume.saved).toBeNull();
  });

  test('can be resumed after the system has closed the app', async () => {
    const before = await launchShooting();
    before.stop();
    await advanceSeconds();

    const phone = await relaunchAndResume(before);

    expect(phone.getView()?.phaseLabel).toBe('PAUSED');
  });

  test('continues a break', async () => {
    const before = await launchSimpleMode();
    await before.send({type: 'startBreak', minutes: 10});

    const phone = await relaunchAndResume(before, 60);

    expect(phone.getView()?.phaseLabel).toBe('BREAK');
  });

  test('keeps a request to hold the collect signal', async () => {
    const before = await launchShooting();
    await before.send({type: 'holdCollect'});
    const phone = await relaunchAndResume(before);

    await phone.send({type: 'start'});
    await advanceSeconds(300);

    expect(phone.getView()?.caption).toBe('MAKE-UP ARROWS');
  });
});

test('a display comes back in its role, on its pairing screen', async () => {
  const display = await relaunch(await launchDisplay(createFakeLan()));

  expect(display.getState().timer).toMatchObject({
    role: 'display',
    isPairingVisible: true,
  });
});

test('a display that restarts mid-end rejoins its group at the right time', async () => {
  const {lan, display, controller} = await launchPair();
  const second = await launchDisplay(lan);
  await pairDevices(controller, second);
  await controller.send({type: 'start'});
  await advanceSeconds(30);

  const restarted = await relaunch(second, 10);
  await advanceSeconds(3);

  expect(restarted.getView()?.phaseLabel).toBe('SHOOT');
  expect(getDeadline(restarted)).toBe(getDeadline(display));
});

test('a controller that restarts mid-end rejoins at the right time', async () => {
  const {display, controller} = await launchPair();
  await controller.send({type: 'start'});
  await advanceSeconds(30);

  const restarted = await relaunchAndResume(controller, 10);

  expect(restarted.getView()?.phaseLabel).toBe('SHOOT');
  expect(getDeadline(restarted)).toBe(getDeadline(display));
});

test('a controller that served pages serves them again', async () => {
  const before = await launchDevice(createFakeDevice(createFakeLan()));
  before.servePages();
  await advanceSeconds();

  const controller = await relaunchAndResume(before);

  expect(controller.getState().timer.server.status).toBe('listening');
});
