import {screen} from '@testing-library/react-native';
import {
  chooseDisplay,
  isControllerOpen,
  openDisplayAndPairScreen,
  openPairScreen,
  pressAndWaitForLink,
} from '../app/pairingScreens';
import {advanceTime, type RenderedDevice} from '../app/renderDevice';
import {getText, openDisplay, openRemote, pressAll} from '../app/timerScreens';
import {createFakeLan} from '../fakes/fakeLan';

/** The side that is shooting, and its seconds. */
function getTurn(display: RenderedDevice): string[] {
  return [getText(display, 'detail-label'), getText(display, 'countdown')];
}

test('acceptance check 10: Done on B is "not your turn", and Done on A starts B at 20 s', async () => {
  const lan = createFakeLan();
  const display = await openDisplay(lan, 'Hall', 'Arena');
  const remoteA = await openRemote(lan, display, 'Archer A');
  const remoteB = await openRemote(lan, display, 'Archer B');
  await display.press('Start');
  await advanceTime(15_000);

  await remoteB.press('Done');
  expect(screen.getByText(/not your turn/)).toBeOnTheScreen();
  expect(getTurn(display)).toEqual(['A', '15']);

  await remoteA.press('Done');
  expect(getTurn(display)).toEqual(['B', '20']);
  expect(getText(remoteB, 'countdown')).toBe('20');
  expect(display.device.audio.getSignals()).toEqual([2, 1, 1]);
});

test('archers on different displays of one controller pass the turn on both', async () => {
  const lan = createFakeLan();
  const left = await openDisplay(lan, 'Left', 'Arena');
  const right = await openDisplay(lan, 'Right', 'Arena');
  const director = await openRemote(lan, left);
  await pressAndWaitForLink(director, 'Add a display');
  await chooseDisplay(director, 'Right');
  const remoteA = await openRemote(lan, left, 'Archer A');
  const remoteB = await openRemote(lan, right, 'Archer B');
  await director.press('Start');
  await advanceTime(15_000);

  await remoteA.press('Done');
  expect([left, right].map(getTurn)).toEqual([
    ['B', '20'],
    ['B', '20'],
  ]);

  await remoteB.press('Done');
  expect([left, right].map(getTurn)).toEqual([
    ['A', '20'],
    ['A', '20'],
  ]);
});

test('an archer whose side is taken can join as the other side', async () => {
  const lan = createFakeLan();
  const display = await openDisplay(lan, 'Hall', 'Arena');
  await openRemote(lan, display, 'Archer A');
  const remote = await openRemote(lan, display, 'Archer A');
  expect(remote.getByText('That side is taken')).toBeVisible();

  await pressAndWaitForLink(remote, 'Join as archer B');

  expect(remote.getByRole('heading', {name: 'Archer B'})).toBeVisible();
  expect(display.getByLabelText('Remote B connected')).toBeVisible();
});

test('an archer at a display without an arena can join as the director', async () => {
  const {remote} = await openDisplayAndPairScreen('Match');
  await remote.press('Archer B', 'radio');
  await chooseDisplay(remote);
  expect(remote.getByText(/not running an Arena format/)).toBeVisible();

  await pressAndWaitForLink(remote, 'Join as director');

  expect(isControllerOpen(remote)).toBe(true);
});

test('the chosen side carries over to the manual entry', async () => {
  const {remote, url} = await openDisplayAndPairScreen('Arena');
  await remote.press('Archer B', 'radio');
  await pressAll(remote, 'Scan QR', 'Enter code + address');

  await remote.typeText('Code', url);
  await pressAndWaitForLink(remote, 'Connect');

  expect(remote.getByRole('heading', {name: 'Archer B'})).toBeVisible();
});

test('an archer is not offered a computer or TV', async () => {
  const remote = await openPairScreen(createFakeLan());

  await remote.press('Archer A', 'radio');

  expect(remote.queryByText('Use a computer or TV')).toBeNull();
});
