import {AccessibilityInfo} from 'react-native';
import {
  advanceTime,
  renderDevice,
  runAndSettle,
  setWindowSize,
} from '../../../test/app/renderDevice';
import {
  getText,
  mockBackButton,
  openDisplay,
  openRemote,
  openSimpleMode,
  pressAll,
  tapDisplay,
} from '../../../test/app/timerScreens';
import {createFakeLan} from '../../../test/fakes/fakeLan';

afterEach(() => jest.restoreAllMocks());

async function startSimpleMode(durationMs: number, formatName?: string) {
  const phone = await openSimpleMode(formatName);
  await phone.press('Start');
  await advanceTime(durationMs);
  return phone;
}

describe('the controls', () => {
  const EMERGENCY = {name: 'Emergency stop'};

  test('stay while no clock is running', async () => {
    const phone = await openSimpleMode();

    await advanceTime(20_000);

    expect(phone.getByRole('button', {name: 'Start'})).toBeEnabled();
  });

  test('fade while the clock runs', async () => {
    const phone = await startSimpleMode(6000);

    expect(phone.queryByRole('button', EMERGENCY)).toBeNull();
  });

  test('come back on a tap, beside the time', async () => {
    const phone = await startSimpleMode(6000);

    await tapDisplay();

    expect(phone.getByRole('button', EMERGENCY)).toBeOnTheScreen();
    expect(getText(phone, 'countdown')).toBe('4');
  });

  test('are shielded from a double tap only just after they appear', async () => {
    const phone = await startSimpleMode(6000);

    await tapDisplay();
    expect(phone.queryAllByTestId('double-tap-shield')).not.toEqual([]);
    await advanceTime(300);

    expect(phone.queryAllByTestId('double-tap-shield')).toEqual([]);
  });

  test('do not fade once a screen reader has asked for them', async () => {
    const phone = await startSimpleMode(6000);

    await phone.press('Show controls');
    await advanceTime(20_000);

    expect(phone.getByRole('button', {name: 'Pause'})).toBeEnabled();
  });

  test('are hidden while a controller is linked', async () => {
    const lan = createFakeLan();
    const display = await openDisplay(lan, 'Left tablet');

    await openRemote(lan, display);

    expect(getText(display, 'phase-label')).toBe('READY');
    expect(display.queryByRole('button', EMERGENCY)).toBeNull();
  });

  test('disable Next for the first 2 s of a phase', async () => {
    const phone = await startSimpleMode(1000);
    expect(phone.getByRole('button', {name: 'Next'})).toBeDisabled();

    await advanceTime(1000);

    expect(phone.getByRole('button', {name: 'Next'})).toBeEnabled();
  });
});

test('a match shows both clocks, and the stable ids name the active side', async () => {
  const phone = await startSimpleMode(36_000, 'Match');
  await setWindowSize({width: 844, height: 390});

  const ids = ['detail-label', 'phase-label', 'countdown', 'waiting-countdown'];
  expect(ids.map(id => getText(phone, id))).toEqual(['B', 'SHOOT', '14', '20']);
  expect(phone.getByText('WAIT')).toBeOnTheScreen();
});

test('a drill shows its position and the next hold', async () => {
  const phone = await startSimpleMode(16_000, 'Pyramid drill');

  expect(getText(phone, 'phase-label')).toBe('REST');
  expect(phone.getByText('/5')).toBeOnTheScreen();
  expect(phone.getByText('NEXT 10 s')).toBeOnTheScreen();
});

test('a screen reader hears each phase once, and no seconds', async () => {
  const phone = await openSimpleMode();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  await phone.press('Start');
  await advanceTime(110_000);

  expect(announce.mock.calls.flat()).toEqual([
    'walk up. AB, End 1 of 20',
    'shoot. AB, End 1 of 20',
    'Time is running out. AB, End 1 of 20',
  ]);
});

test('a warning shows before an end while the volume is at zero', async () => {
  const phone = await renderDevice();
  phone.device.system.volumeLevel = 0;

  await pressAll(phone, 'Simple mode', 'Individual indoor');

  expect(phone.getByText(/^The volume is at zero/)).toBeOnTheScreen();
});

describe('pairing', () => {
  test('keeps a running clock in view', async () => {
    const phone = await startSimpleMode(1000);

    await phone.press('Show pairing');
    await advanceTime(20_000);

    expect(getText(phone, 'pair-code')).toMatch(/^\d{4}$/);
    expect(getText(phone, 'countdown')).toBe('109');
  });

  test('gives way to an emergency stop', async () => {
    const display = await openDisplay(createFakeLan(), 'Left tablet');

    await display.press('Emergency stop');

    expect(display.getByText('DO NOT SHOOT')).toBeOnTheScreen();
  });

  test('asks for Wi-Fi when there is no network', async () => {
    const phone = await openSimpleMode();
    await runAndSettle(() => phone.device.wifi.turnOff());

    await phone.press('Show pairing');

    expect(
      phone.getByText('Join the same Wi-Fi or a hotspot'),
    ).toBeOnTheScreen();
  });

  test('can be tried again after the port failed to open', async () => {
    const phone = await openSimpleMode();
    const listen = jest.spyOn(phone.device.services.tcp, 'listen');
    listen.mockRejectedValue(new Error('listen failed'));
    await phone.press('Show pairing');
    listen.mockRestore();

    await phone.press('Try again');

    expect(getText(phone, 'pair-address')).toMatch(/:8420$/);
  });
});

describe('removing the controller', () => {
  async function requestRemoval() {
    const lan = createFakeLan();
    const display = await openDisplay(lan, 'Left tablet');
    await openRemote(lan, display);
    await pressAll(display, 'Show controls', 'More', 'Linked devices');
    await display.press(/^Remove Director phone/);
    return display;
  }

  test('unlinks it after a confirmation', async () => {
    const display = await requestRemoval();

    await display.press('Remove');

    expect(display.getByText('No linked devices')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const display = await requestRemoval();

    await display.press('Cancel');

    expect(
      display.getByRole('button', {name: /^Remove Director phone/}),
    ).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('returns to Home after a confirmation', async () => {
    const phone = await startSimpleMode(1000);

    await pressAll(phone, 'Exit', 'Exit');

    expect(phone.getByRole('button', {name: 'Simple mode'})).toBeOnTheScreen();
  });

  test("by Android's back button asks first, and the clock runs on", async () => {
    const pressBack = mockBackButton();
    const phone = await startSimpleMode(1000);

    await pressBack();
    expect(phone.getByText('Exit the timer?')).toBeOnTheScreen();
    await phone.press('Cancel');

    expect(getText(phone, 'countdown')).toBe('9');
  });
});
