import {
  chooseDisplay,
  isControllerOpen,
  openDisplayAndPairScreen,
  openPairScreen,
  PAIRING_TIMEOUT_MS,
  pressAndWaitForLink,
  readPairing,
} from '../app/pairingScreens';
import {
  advanceTime,
  renderDevice,
  runAndSettle,
  type RenderedDevice,
} from '../app/renderDevice';
import {getText, openDisplay, pressAll} from '../app/timerScreens';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';

function returnFromSettings({device}: RenderedDevice) {
  return runAndSettle(() => {
    device.lockScreen();
    device.unlockScreen();
  });
}

describe('Pair', () => {
  test('searches, reports none found, and still lists a later display', async () => {
    const lan = createFakeLan();
    const remote = await openPairScreen(lan);
    expect(remote.getByText('Looking for displays')).toBeVisible();
    await advanceTime(6000);
    expect(remote.getByText('No displays found')).toBeVisible();

    const display = await openDisplay(lan, 'Hall');

    expect(remote.getByRole('button', {name: /^Hall/})).toHaveTextContent(
      new RegExp(`^${readPairing(display).code}.*Hall`),
    );
  });

  test('starts over on Search again', async () => {
    const remote = await openPairScreen(createFakeLan());
    await advanceTime(6000);

    await remote.press('Search again');

    expect(remote.getByText('Looking for displays')).toBeVisible();
  });

  test('explains a denied local network, and searches after the grant', async () => {
    const remote = await renderDevice();
    remote.device.system.localNetworkPermission = 'denied';
    await remote.press('Remote control');
    expect(remote.getByText('Local network access is off')).toBeVisible();

    await remote.press('Open Settings');
    remote.device.system.localNetworkPermission = 'granted';
    await returnFromSettings(remote);

    expect(remote.device.getSettingsOpenCount()).toBe(1);
    expect(remote.getByText('Looking for displays')).toBeVisible();
  });

  test('asks for the code of a display that does not announce it', async () => {
    const {display, remote, code} = await openDisplayAndPairScreen();
    await display.press('Close pairing');

    await chooseDisplay(remote);
    await remote.typeText('Code', code);
    await pressAndWaitForLink(remote, 'Connect');

    expect(isControllerOpen(remote)).toBe(true);
  });

  test('reports an unreachable display, and links on Try again', async () => {
    const {display, remote} = await openDisplayAndPairScreen();
    display.device.wifi.setRefusing(true);
    await chooseDisplay(remote);
    await advanceTime(PAIRING_TIMEOUT_MS);
    expect(remote.getByText('Could not reach the display')).toBeVisible();

    display.device.wifi.setRefusing(false);
    await pressAndWaitForLink(remote, 'Try again');

    expect(isControllerOpen(remote)).toBe(true);
  });

  test.each(['Cancel', 'Back'])('%s ends a slow attempt', async buttonName => {
    const {display, remote} = await openDisplayAndPairScreen();
    display.device.wifi.setDelay(150);
    await chooseDisplay(remote);
    expect(remote.getByText('Connecting')).toBeVisible();

    await remote.press(buttonName);
    await advanceTime(PAIRING_TIMEOUT_MS);

    expect(isControllerOpen(remote)).toBe(false);
    expect(remote.queryByText('Connecting')).toBeNull();
    expect(remote.device.wifi.getConnectionCount()).toBe(0);
  });

  test('shows an address for a browser on "Use a computer or TV"', async () => {
    const remote = await openPairScreen(createFakeLan());

    await remote.press('Use a computer or TV');

    expect(getText(remote, 'pair-address')).toBe('192.168.1.11:8420');
  });
});

describe('a remembered device', () => {
  async function openPairScreenAgain() {
    const devices = await openDisplayAndPairScreen();
    await chooseDisplay(devices.remote);
    await pressAll(devices.remote, 'Back', 'Leave');
    devices.lan.discovery.setEnabled(false);
    await devices.remote.restart();
    await devices.remote.press('Remote control');
    return devices;
  }

  test('links with one tap where discovery finds nothing', async () => {
    const {remote} = await openPairScreenAgain();
    expect(remote.getByText('Remembered devices')).toBeVisible();

    await chooseDisplay(remote);

    expect(isControllerOpen(remote)).toBe(true);
  });

  test('asks for its new code after it has restarted', async () => {
    const {display, remote} = await openPairScreenAgain();
    await display.restart();
    await advanceTime(100);

    await chooseDisplay(remote);
    await remote.typeText('Code', readPairing(display).code);
    await pressAndWaitForLink(remote, 'Connect');

    expect(isControllerOpen(remote)).toBe(true);
  });

  test('names the missing network instead of blaming the display', async () => {
    const {remote} = await openPairScreenAgain();
    await runAndSettle(() => remote.device.wifi.turnOff());

    await chooseDisplay(remote);
    await advanceTime(PAIRING_TIMEOUT_MS);

    expect(remote.getByText('Join the same Wi-Fi or a hotspot')).toBeVisible();
    expect(remote.getByRole('button', {name: 'Try again'})).toBeVisible();
  });

  test('is listed once while it is also nearby', async () => {
    const {lan, remote} = await openPairScreenAgain();

    await runAndSettle(() => lan.discovery.setEnabled(true));

    expect(remote.getByText('Displays nearby')).toBeVisible();
    expect(remote.getAllByRole('button', {name: /^Hall/})).toHaveLength(1);
  });
});

describe('Scan QR', () => {
  async function openScanner(permission: 'granted' | 'denied' | 'unavailable') {
    const remote = await renderDevice(createFakeDevice(createFakeLan()));
    remote.device.system.cameraPermission = permission;
    await pressAll(remote, 'Remote control', 'Scan QR');
    return remote;
  }

  test('runs the camera only while it is the top screen', async () => {
    const remote = await openScanner('granted');
    const states = [remote.device.camera.isActive()];

    for (const name of ['Enter code + address', 'Back', 'Back']) {
      await remote.press(name);
      states.push(remote.device.camera.isActive());
    }

    expect(states).toEqual([true, false, true, false]);
  });

  test('connects once although the camera repeats the code', async () => {
    const {lan, remote, url} = await openDisplayAndPairScreen();
    await remote.press('Scan QR');

    await runAndSettle(() => remote.device.camera.scan(url));

    expect(lan.connectionAttempts).toHaveLength(1);
  });

  test('warns briefly of a QR code that is not ours, and scans on', async () => {
    const remote = await openScanner('granted');

    await runAndSettle(() => remote.device.camera.scan('WIFI:S:Clubhouse;;'));

    expect(remote.getByText('That is not a Linelight code')).toBeVisible();
    await advanceTime(3000);
    expect(remote.queryByText('That is not a Linelight code')).toBeNull();
    expect(remote.device.camera.isActive()).toBe(true);
  });

  test('offers another scan after an outdated QR code', async () => {
    const {remote, address, wrongCode} = await openDisplayAndPairScreen();
    const {camera} = remote.device;
    await remote.press('Scan QR');

    await runAndSettle(() => camera.scan(`http://${address}/#${wrongCode}`));

    expect(remote.getByText(/^Wrong code/)).toBeVisible();
    await remote.press('Scan again');
    expect(camera.isActive()).toBe(true);
  });

  test('starts the camera once it has been allowed in Settings', async () => {
    const remote = await openScanner('denied');

    await remote.press('Open Settings');
    remote.device.system.cameraPermission = 'granted';
    await returnFromSettings(remote);

    expect(remote.device.camera.isActive()).toBe(true);
  });

  test('shows the manual entry on a device without a camera', async () => {
    const remote = await openScanner('unavailable');

    expect(remote.getByText('No camera is available')).toBeVisible();
    expect(remote.getByLabelText('Code')).toBeVisible();
  });

  test('shows the manual entry after a camera error, and can retry', async () => {
    const remote = await openScanner('granted');

    await runAndSettle(() => remote.device.camera.fail());

    expect(remote.getByLabelText('Code')).toBeVisible();
    await remote.press('Try the camera again');
    expect(remote.device.camera.isActive()).toBe(true);
  });
});
