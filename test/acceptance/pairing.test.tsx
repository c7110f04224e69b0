import {
  chooseDisplay,
  isControllerOpen,
  openDisplayAndPairScreen,
  openPairScreen,
  PAIRING_TIMEOUT_MS,
  pressAndWaitForLink,
  submitCode,
} from '../app/pairingScreens';
import {advanceTime, runAndSettle} from '../app/renderDevice';
import {getText, openDisplay, pressAll, scanDisplay} from '../app/timerScreens';
import {createFakeLan} from '../fakes/fakeLan';
import type {FakeDevice} from '../fakes/fakeDevice';

test('acceptance check 6: a scanned QR code opens the Controller, and Start reaches the display within 300 ms', async () => {
  const {lan, display, remote} = await openDisplayAndPairScreen();
  lan.discovery.setEnabled(false);
  remote.device.wifi.setDelay(20);

  await scanDisplay(remote, display);
  await advanceTime(500);
  expect(isControllerOpen(remote)).toBe(true);
  await remote.press('Start');
  await advanceTime(250);

  expect(getText(display, 'phase-label')).toBe('WALK UP');
  expect(getText(display, 'countdown')).toBe('10');
  expect(display.device.audio.getSignals()).toEqual([2]);
});

test('acceptance check 7: a wrong code is refused with "Wrong code", and is not retried', async () => {
  const {lan, remote, address, wrongCode} = await openDisplayAndPairScreen();
  await remote.press('Enter code + address');

  await submitCode(remote, wrongCode, address);
  await advanceTime(10_000);

  expect(remote.getByRole('alert')).toHaveTextContent(/^Wrong code/);
  expect(isControllerOpen(remote)).toBe(false);
  expect(lan.connectionAttempts).toHaveLength(1);
});

type Wifi = FakeDevice['wifi'];

test.each([
  {
    outage: 'a closed socket',
    begin: (wifi: Wifi) => wifi.turnOff(),
    end: (wifi: Wifi) => wifi.turnOn(),
  },
  {
    outage: 'packets dropped without a close',
    begin: (wifi: Wifi) => wifi.setDroppingPackets(true),
    end(wifi: Wifi) {
      wifi.setDroppingPackets(false);
      wifi.raiseChangeEvent();
    },
  },
])(
  'acceptance check 8: with $outage, the display counts on and resyncs within 1 s',
  async ({begin, end}) => {
    const {display, remote} = await openDisplayAndPairScreen();
    const getBadge = () => display.getByTestId('connection-badge');
    await chooseDisplay(remote);
    await remote.press('Start');
    await advanceTime(30_250);
    expect(getText(display, 'countdown')).toBe('100');

    await runAndSettle(() => begin(remote.device.wifi));
    await advanceTime(19_950);
    expect(getText(display, 'countdown')).toBe('80');
    expect(getBadge()).toHaveTextContent('Reconnecting');
    expect(remote.getByText('Reconnecting')).toBeOnTheScreen();

    await runAndSettle(() => end(remote.device.wifi));
    await advanceTime(950);
    expect(getBadge()).toHaveTextContent('Connected');
    expect(remote.getByText('Connected')).toBeOnTheScreen();
    expect(getText(display, 'countdown')).toBe('79');
    expect(getText(remote, 'countdown')).toBe('79');
    await remote.press('Pause');
    expect(getText(display, 'phase-label')).toBe('PAUSED');
  },
);

test('acceptance check 12: with the camera denied, Scan QR explains and shows the manual entry', async () => {
  const {remote, code, address} = await openDisplayAndPairScreen();
  remote.device.system.cameraPermission = 'denied';

  await remote.press('Scan QR');

  expect(remote.getByText('Camera access is off')).toBeOnTheScreen();
  expect(remote.device.camera.isActive()).toBe(false);
  await submitCode(remote, code, address);
  expect(isControllerOpen(remote)).toBe(true);
});

test('a phone pairs once it hosts a hotspot, which raises no network event', async () => {
  const lan = createFakeLan();
  const remote = await openPairScreen(lan);
  await runAndSettle(() => remote.device.wifi.turnOff());
  expect(remote.getByText('Join the same Wi-Fi or a hotspot')).toBeVisible();

  remote.device.wifi.turnOn({isAnnounced: false});
  await openDisplay(lan, 'Hall');
  await advanceTime(2000);
  await chooseDisplay(remote);

  expect(isControllerOpen(remote)).toBe(true);
});

test('where discovery finds nothing, Pair says so and a typed code still pairs', async () => {
  const {lan, remote, code, address} = await openDisplayAndPairScreen();
  lan.discovery.setEnabled(false);
  await advanceTime(6000);
  expect(remote.getByText('No displays found')).toBeVisible();

  await remote.press('Enter code + address');
  await submitCode(remote, code, address);

  expect(isControllerOpen(remote)).toBe(true);
});

describe('an address outside the local network causes no connection attempt', () => {
  test('in a QR code', async () => {
    const lan = createFakeLan();
    const remote = await openPairScreen(lan);
    await remote.press('Scan QR');

    await runAndSettle(() =>
      remote.device.camera.scan('http://203.0.113.7:8420/#0042'),
    );

    expect(remote.getByText(/outside the local network/)).toBeVisible();
    expect(lan.connectionAttempts).toEqual([]);
  });

  test('among the further hosts of a QR code', async () => {
    const lan = createFakeLan();
    const remote = await openPairScreen(lan);
    await remote.press('Scan QR');

    await runAndSettle(() =>
      remote.device.camera.scan('http://192.168.1.99:8420/#0042,203.0.113.7'),
    );
    await advanceTime(PAIRING_TIMEOUT_MS);

    const hosts = new Set(lan.connectionAttempts.map(({host}) => host));
    expect([...hosts]).toEqual(['192.168.1.99']);
  });

  test('in a discovery record', async () => {
    const lan = createFakeLan();
    const record = {port: 8420, code: '0042', hosts: ['203.0.113.7']};
    lan.discovery.publish({...record, deviceId: 'outside', name: 'Outside'});

    const remote = await openPairScreen(lan);
    await advanceTime(PAIRING_TIMEOUT_MS);

    expect(remote.queryByText('Outside')).toBeNull();
    expect(lan.connectionAttempts).toEqual([]);
  });

  test('when typed', async () => {
    const lan = createFakeLan();
    const remote = await openPairScreen(lan);
    await remote.press('Enter code + address');

    await submitCode(remote, '0042', '203.0.113.7');

    expect(remote.getByRole('alert')).toHaveTextContent(
      /outside the local network/,
    );
    expect(lan.connectionAttempts).toEqual([]);
  });
});

describe('a refusal names its cause and offers a way forward', () => {
  test('a second controller can try again once the first has left', async () => {
    const {lan, remote, code, address} = await openDisplayAndPairScreen();
    await chooseDisplay(remote);
    const spare = await openPairScreen(lan, 'Spare');
    await spare.press('Enter code + address');

    await submitCode(spare, code, address);
    expect(spare.getByText(/already controlled/)).toBeVisible();
    await pressAll(remote, 'Back', 'Leave');
    await pressAndWaitForLink(spare, 'Try again');

    expect(isControllerOpen(spare)).toBe(true);
  });

  test('after five wrong codes, the right one works a minute later', async () => {
    const {remote, code, wrongCode, address} = await openDisplayAndPairScreen();
    await remote.press('Enter code + address');
    for (let count = 0; count < 5; count += 1) {
      await submitCode(remote, wrongCode, address);
    }

    await submitCode(remote, code, address);
    expect(remote.getByText(/Too many wrong codes/)).toBeVisible();
    await advanceTime(60_000);
    await pressAndWaitForLink(remote, 'Try again');

    expect(isControllerOpen(remote)).toBe(true);
  });

  async function retryAfterRemoval() {
    const {display, remote} = await openDisplayAndPairScreen();
    await chooseDisplay(remote);
    await pressAll(display, 'Show controls', 'More', 'Linked devices');
    await pressAll(display, /^Remove Remote/, 'Remove', 'Close');
    await pressAll(remote, 'Back', 'Leave', 'Remote control');
    await chooseDisplay(remote);
    return {display, remote};
  }

  test('a removed remote gets back in after a minute', async () => {
    const {remote} = await retryAfterRemoval();

    expect(remote.getByText(/link again after a minute/)).toBeVisible();
    await advanceTime(60_000);
    await pressAndWaitForLink(remote, 'Try again');

    expect(isControllerOpen(remote)).toBe(true);
  });

  test('a removed remote gets back in at once after Show pairing', async () => {
    const {display, remote} = await retryAfterRemoval();

    expect(
      remote.getByText(/close the pairing screen there, then tap Pairing/),
    ).toBeVisible();
    await pressAll(display, 'Close pairing', 'Show pairing');
    await pressAndWaitForLink(remote, 'Try again');

    expect(isControllerOpen(remote)).toBe(true);
  });
});
