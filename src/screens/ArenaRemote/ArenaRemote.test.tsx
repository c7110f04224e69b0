import {screen} from '@testing-library/react-native';
import {advanceTime, runAndSettle} from '../../../test/app/renderDevice';
import {
  getText,
  openDisplay,
  openRemote,
  pressAll,
  scanDisplay,
} from '../../../test/app/timerScreens';
import {createFakeLan} from '../../../test/fakes/fakeLan';

async function linkRemoteB() {
  const lan = createFakeLan();
  const display = await openDisplay(lan, 'Arena tablet', 'Arena');
  const remote = await openRemote(lan, display, 'Archer B');
  await display.press('Close pairing');
  return {lan, display, remote};
}

async function startSet(durationMs: number) {
  const devices = await linkRemoteB();
  await devices.display.press('Start');
  await advanceTime(durationMs);
  return devices;
}

test('before the start it says who shoots first', async () => {
  const {remote} = await linkRemoteB();

  expect(remote.getByText('Archer A shoots first.')).toBeOnTheScreen();
});

test('the display shows which remotes are present', async () => {
  const {display} = await linkRemoteB();

  expect(display.getByLabelText('Remote A not connected')).toBeOnTheScreen();
  expect(display.getByLabelText('Remote B connected')).toBeOnTheScreen();
});

test("its own clock waits during the opponent's turn", async () => {
  const {remote} = await startSet(16_000);

  expect(getText(remote, 'phase-label')).toBe('WAIT');
  expect(getText(remote, 'countdown')).toBe('20');
});

test('Done out of turn is answered', async () => {
  const {remote} = await startSet(16_000);

  await remote.press('Done');

  expect(screen.getByText(/not your turn/)).toBeOnTheScreen();
});

test('Done in turn passes the turn', async () => {
  const {display, remote} = await startSet(36_000);
  expect(remote.getByText('Your turn')).toBeOnTheScreen();

  await remote.press('Done');

  expect(getText(display, 'detail-label')).toBe('A');
});

test('it says when the set is over, and then the match', async () => {
  const {display, remote} = await startSet(133_000);
  expect(remote.getByText('Set over')).toBeOnTheScreen();

  await pressAll(display, 'More', 'Finish the match early', 'Finish');

  expect(remote.getByText('Match over')).toBeOnTheScreen();
});

test('Emergency stop stops the display', async () => {
  const {display, remote} = await startSet(16_000);

  await remote.press('Emergency stop');

  expect(getText(display, 'phase-label')).toBe('STOP');
});

describe('without a link', () => {
  async function dropLink(durationMs: number) {
    const devices = await linkRemoteB();
    await runAndSettle(() => devices.remote.device.wifi.turnOff());
    await advanceTime(durationMs);
    return devices;
  }

  test('it says that it is reconnecting', async () => {
    const {remote} = await dropLink(3000);

    expect(remote.getByText('Reconnecting to the display')).toBeOnTheScreen();
  });

  test('an emergency stop says that the display may not have it', async () => {
    const {remote} = await dropLink(3000);

    await remote.press('Emergency stop');

    expect(remote.getByText(/Call out to stop the line/)).toBeOnTheScreen();
  });

  test('after a minute the connection is lost', async () => {
    const {remote} = await dropLink(65_000);

    expect(remote.getByText('Connection lost')).toBeOnTheScreen();
  });

  test('it says so if another remote has taken its side', async () => {
    const {lan, display, remote} = await dropLink(65_000);
    await display.press('Show pairing');
    await openRemote(lan, display, 'Archer B');
    await runAndSettle(() => remote.device.wifi.turnOn());

    await remote.press('Reconnect');
    await advanceTime(500);

    expect(remote.getByText('Side B is taken')).toBeOnTheScreen();
  });
});

test('after the display restarts in an emergency, it says how to link again', async () => {
  const {display, remote} = await startSet(1000);
  await remote.press('Emergency stop');
  await advanceTime(1000);

  await display.restart();
  await advanceTime(6000);

  expect(remote.getByText(/tap Pairing on it/)).toBeOnTheScreen();
});

test('it warns when its display is cut off from the other displays', async () => {
  const {lan, display, remote} = await linkRemoteB();
  await display.press('Show pairing');
  const director = await openRemote(lan, display);
  const secondDisplay = await openDisplay(lan, 'Second tablet');
  await director.press('Add a display');
  await scanDisplay(director, secondDisplay);

  await runAndSettle(director.device.kill);
  await advanceTime(3000);

  expect(
    remote.getByText('The display has lost the director'),
  ).toBeOnTheScreen();
});
