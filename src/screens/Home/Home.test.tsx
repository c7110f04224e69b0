import {advanceTime, renderDevice} from '../../../test/app/renderDevice';
import {pressAll} from '../../../test/app/timerScreens';

async function openTimer(formatName: string) {
  const phone = await renderDevice();
  await phone.press('Simple mode');
  await phone.press(formatName);
  return phone;
}

async function crashWhileShooting() {
  const phone = await openTimer('Individual indoor');
  await phone.press('Start');
  await advanceTime(15000);
  await phone.restart();
  return phone;
}

test('the first run offers a quick start', async () => {
  const phone = await renderDevice();

  await phone.press('Open the timer');

  expect(phone.getByTestId('phase-label')).toHaveTextContent('READY');
});

test.each([
  ['Individual outdoor', 'Walk-up 10 s, 240 s to shoot, last 30 s'],
  ['Match', 'Walk-up 10 s, 20 s an arrow'],
  ['Pyramid drill', 'Walk-up 10 s, 5–15 s hold, 10 s rest'],
])(
  '%s is shown as last used, with its phases',
  async (name, expectedPhases) => {
    const phone = await openTimer(name);

    await phone.restart();

    expect(phone.getByText(name)).toBeOnTheScreen();
    expect(phone.getByRole('img', {name: expectedPhases})).toBeOnTheScreen();
  },
);

test('"Shoot again" opens the last-used format', async () => {
  const phone = await openTimer('Pyramid drill');
  await phone.restart();

  await phone.press('Shoot again');
  await phone.press('Start');
  await advanceTime(10000);

  expect(phone.getByTestId('phase-label')).toHaveTextContent('HOLD');
});

test('a crash leaves the round and its position on Home', async () => {
  const phone = await crashWhileShooting();

  expect(phone.getByText('End 1 of 20 · AB')).toBeOnTheScreen();
});

test('Resume opens the round paused', async () => {
  const phone = await crashWhileShooting();

  await phone.press('Resume');

  expect(phone.getByTestId('phase-label')).toHaveTextContent('PAUSED');
});

test('a discarded round does not return after a restart', async () => {
  const phone = await crashWhileShooting();

  await phone.press('Discard');
  await phone.press('Discard');
  await phone.restart();

  expect(phone.queryByRole('button', {name: 'Resume'})).toBeNull();
});

test('a finished drill is offered again instead of resumed', async () => {
  const phone = await openTimer('Pyramid drill');
  await phone.press('Start');
  await advanceTime(106000);

  await phone.restart();

  expect(phone.getByRole('button', {name: 'Shoot again'})).toBeOnTheScreen();
});

async function finishMatch() {
  const phone = await openTimer('Match');
  await phone.press('Start');
  await advanceTime(135_000);
  await pressAll(phone, 'More', 'Finish the match early', 'Finish');
  return phone;
}

test('a finished match is resumed for its shoot-off', async () => {
  const phone = await finishMatch();

  await phone.restart();
  await pressAll(phone, 'Resume', 'More', 'Shoot-off');

  expect(phone.getByText('SHOOT-OFF')).toBeOnTheScreen();
});

test('an emergency on a finished match outlasts a restart', async () => {
  const phone = await finishMatch();
  await phone.press('Emergency stop');

  await phone.restart();
  await phone.press('Resume');

  expect(phone.getByTestId('phase-label')).toHaveTextContent('STOP');
});

test('a new format asks before it replaces a saved emergency', async () => {
  const phone = await openTimer('Match');
  await phone.press('Emergency stop');
  await phone.restart();

  await pressAll(phone, 'Simple mode', 'Team');

  expect(phone.getByText(/also clears its emergency stop/)).toBeOnTheScreen();
});
