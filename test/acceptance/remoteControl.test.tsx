import {
  chooseDisplay,
  isControllerOpen,
  openDisplayAndPairScreen,
  openPairScreen,
  pressAndWaitForLink,
} from '../app/pairingScreens';
import {advanceTime, renderDevice} from '../app/renderDevice';
import {getText, openDisplay, pressAll, scanDisplay} from '../app/timerScreens';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';

/** A Simple-mode phone with 100 s left, and a remote that has paired with it. */
async function pairWithSimpleMode() {
  const lan = createFakeLan();
  const phone = await renderDevice(createFakeDevice(lan, {name: 'Floor'}));
  const remote = await openPairScreen(lan);
  await pressAll(phone, 'Simple mode', 'Individual indoor', 'Start');
  await advanceTime(30_000);
  await pressAll(phone, 'Show controls', 'Show pairing');
  await scanDisplay(remote, phone);
  return {phone, remote};
}

describe('the reverse drive', () => {
  test('a Simple-mode phone is driven mid-end, with no reset', async () => {
    const {phone, remote} = await pairWithSimpleMode();
    expect(getText(phone, 'countdown')).toBe('100');
    expect(getText(remote, 'countdown')).toBe('100');

    await remote.press('Next');

    expect(getText(phone, 'phase-label')).toBe('WALK UP');
    expect(getText(phone, 'detail-label')).toBe('CD');
    expect(phone.device.audio.getSignals()).toEqual([2, 1, 2]);
  });

  test('the two phones then swap roles without a restart', async () => {
    const {phone, remote} = await pairWithSimpleMode();
    await pressAll(remote, 'Stop', 'Back', 'Leave', 'Be a display', 'Team');
    await pressAll(phone, 'Exit', 'Exit', 'Remote control');

    await scanDisplay(phone, remote);
    await phone.press('Start');

    expect(isControllerOpen(phone)).toBe(true);
    expect(remote.getByTestId('display-screen')).toBeVisible();
    expect(getText(remote, 'phase-label')).toBe('WALK UP');
  });
});

test('a custom format from the controller runs on a display that has never seen it', async () => {
  const {display, remote} = await openDisplayAndPairScreen();
  await chooseDisplay(remote);
  await pressAll(remote, 'More', 'Change format', 'Add custom');
  await remote.typeText('Name', 'Club night');
  await remote.typeText(/^Shooting/, '75');
  await pressAll(remote, 'Save', 'Club night', 'Start');

  await advanceTime(10_000);

  expect(getText(display, 'phase-label')).toBe('SHOOT');
  expect(getText(display, 'countdown')).toBe('75');
});

describe('adding a display', () => {
  async function openAddScreen() {
    const devices = await openDisplayAndPairScreen();
    await chooseDisplay(devices.remote);
    const second = await openDisplay(devices.lan, 'Annex');
    await pressAll(devices.remote, 'Start', 'Add a display');
    return {...devices, second};
  }

  test('offers no choice of role, and marks the display that is linked', async () => {
    const {remote} = await openAddScreen();

    expect(remote.queryByRole('radio')).toBeNull();
    expect(remote.getByText('Already linked')).toBeVisible();
    expect(remote.queryByRole('button', {name: /^Hall/})).toBeNull();
  });

  test('returns to the Controller, and the new display joins the running end', async () => {
    const {remote, second} = await openAddScreen();

    await scanDisplay(remote, second);

    expect(isControllerOpen(remote)).toBe(true);
    expect(remote.getAllByText('Connected')).toHaveLength(2);
    expect(getText(second, 'phase-label')).toBe('WALK UP');
  });

  test('keeps Emergency stop one tap away', async () => {
    const {remote, display} = await openAddScreen();
    await remote.press('Scan QR');

    await remote.press('Emergency stop');

    expect(getText(display, 'phase-label')).toBe('STOP');
    expect(isControllerOpen(remote)).toBe(true);
  });

  test('leaves the other links intact when it is cancelled', async () => {
    const {remote, display, second} = await openAddScreen();
    second.device.wifi.setDroppingPackets(true);
    await chooseDisplay(remote, 'Annex');

    await pressAll(remote, 'Back', 'Pause');

    expect(getText(display, 'phase-label')).toBe('PAUSED');
    expect(remote.queryByText(/^Annex/)).toBeNull();
  });

  test('refuses a ninth with a clear message', async () => {
    const lan = createFakeLan();
    const names = [...'123456789'].map(digit => `Display ${digit}`);
    for (const name of names) {
      await openDisplay(lan, name);
    }
    const remote = await openPairScreen(lan);
    for (const name of names.slice(0, 8)) {
      await chooseDisplay(remote, name);
      await pressAndWaitForLink(remote, 'Add a display');
    }

    await chooseDisplay(remote, 'Display 9');

    expect(remote.getByText(/drives up to 8 displays/)).toBeVisible();
    await remote.press('Back to the controller');
    expect(remote.getAllByText('Connected')).toHaveLength(8);
  }, 180_000);
});
