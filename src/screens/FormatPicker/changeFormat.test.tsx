import {
  getText,
  openDisplay,
  openRemote,
  openSimpleMode,
  pressAll,
} from '../../../test/app/timerScreens';
import {createFakeLan} from '../../../test/fakes/fakeLan';

test('a timer that has not started takes the new format without a question', async () => {
  const phone = await openSimpleMode();

  await pressAll(phone, 'More', 'Change format', 'Match');

  expect(phone.getByTestId('display-screen')).toBeOnTheScreen();
  expect(getText(phone, 'detail-label')).toBe('A');
});

test('cancelling the change keeps the round running', async () => {
  const phone = await openSimpleMode();
  await pressAll(phone, 'Start', 'More', 'Change format', 'Match');

  await pressAll(phone, 'Cancel', 'Back');

  expect(getText(phone, 'phase-label')).toBe('WALK UP');
  expect(getText(phone, 'detail-label')).toBe('AB');
});

test('confirming the change replaces the running round', async () => {
  const phone = await openSimpleMode();
  await pressAll(phone, 'Start', 'More', 'Change format', 'Match');

  await phone.press('Change format');

  expect(getText(phone, 'phase-label')).toBe('READY');
  expect(getText(phone, 'detail-label')).toBe('A');
});

test('an emergency outlasts the change', async () => {
  const phone = await openSimpleMode();

  await pressAll(phone, 'Emergency stop', 'More', 'Change format', 'Match');

  expect(phone.getByTestId('display-screen')).toBeOnTheScreen();
  expect(getText(phone, 'phase-label')).toBe('STOP');
});

test('a change on the remote reaches its display', async () => {
  const lan = createFakeLan();
  const display = await openDisplay(lan, 'Hall');
  const remote = await openRemote(lan, display);

  await pressAll(remote, 'More', 'Change format', 'Match');

  expect(remote.getByTestId('controller-screen')).toBeOnTheScreen();
  expect(getText(display, 'detail-label')).toBe('A');
});
