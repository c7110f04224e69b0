import {advanceTime} from '../../test/app/renderDevice';
import {
  getText,
  openDisplay,
  openRemote,
  openSimpleMode,
  pressAll,
  tapDisplay,
} from '../../test/app/timerScreens';
import {createFakeLan} from '../../test/fakes/fakeLan';

async function openLinkedPair() {
  const lan = createFakeLan();
  const display = await openDisplay(lan, 'Hall');
  const remote = await openRemote(lan, display);
  await tapDisplay();
  return {display, remote};
}

describe('Emergency stop above an open timer', () => {
  test.each([
    ['the picker', []],
    ['a sheet of the picker', ['Duplicate']],
    ['a dialog of the picker', ['Team']],
    ['an editor with unsaved changes', ['Add custom', 'Increase Ends']],
  ])('is one tap away in %s', async (_, buttons) => {
    const phone = await openSimpleMode();
    await pressAll(phone, 'Start', 'More', 'Change format', ...buttons);

    await phone.press('Emergency stop');

    expect(phone.getByTestId('display-screen')).toBeOnTheScreen();
    expect(getText(phone, 'phase-label')).toBe('STOP');
  });

  test('reaches the display from the picker of a remote', async () => {
    const {display, remote} = await openLinkedPair();

    await pressAll(remote, 'More', 'Change format', 'Emergency stop');

    expect(getText(display, 'phase-label')).toBe('STOP');
    expect(remote.getByTestId('controller-screen')).toBeOnTheScreen();
  });

  test('is absent while no timer is open', async () => {
    const phone = await openSimpleMode();

    await pressAll(phone, 'Exit', 'Exit', 'Simple mode');

    expect(phone.queryByRole('button', {name: 'Emergency stop'})).toBeNull();
  });
});

describe('a display that has another screen open', () => {
  test.each([
    ['Start', 'WALK UP'],
    ['Emergency stop', 'STOP'],
  ])('shows its timer when the remote presses %s', async (button, phase) => {
    const {display, remote} = await openLinkedPair();
    await pressAll(display, 'More', 'Change format', 'Duplicate');

    await remote.press(button);

    expect(display.getByTestId('display-screen')).toBeOnTheScreen();
    expect(getText(display, 'phase-label')).toBe(phase);
  });

  test('closes its list of devices when the remote starts the line', async () => {
    const {display, remote} = await openLinkedPair();
    await pressAll(display, 'More', 'Linked devices');

    await remote.press('Start');

    expect(getText(display, 'phase-label')).toBe('WALK UP');
  });

  test('keeps the unsaved changes of an editor that it had to close', async () => {
    const {display, remote} = await openLinkedPair();
    await pressAll(display, 'More', 'Change format', 'Add custom');
    await display.typeText('Name', 'Club night');

    await remote.press('Start');
    await pressAll(display, 'More', 'Change format', 'Add custom');

    expect(display.getByLabelText('Name')).toHaveDisplayValue('Club night');
  });

  test('shows the phase in a picker that was opened mid-end', async () => {
    const phone = await openSimpleMode();
    await pressAll(phone, 'Start', 'More', 'Change format');

    await advanceTime(10_000);

    expect(phone.getByText('Choose a format')).toBeOnTheScreen();
    expect(getText(phone, 'phase-label')).toBe('SHOOT');
  });
});
