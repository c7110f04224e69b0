import {within} from '@testing-library/react-native';
import {
  advanceTime,
  type RenderedDevice,
} from '../../../../test/app/renderDevice';
import {
  getText,
  openSimpleMode,
  pressAll,
} from '../../../../test/app/timerScreens';

/** Starts an end, and keeps the controls on screen. */
async function startEnd(durationMs: number, formatName?: string) {
  const phone = await openSimpleMode(formatName);
  await phone.press('Start');
  await advanceTime(6000);
  await phone.press('Show controls');
  await advanceTime(durationMs - 6000);
  return phone;
}

async function getMoreOptions(phone: RenderedDevice): Promise<string[]> {
  await phone.press('More');
  return within(phone.getByLabelText('More'))
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel)
    .filter(name => name !== 'Close' && name !== 'Emergency stop');
}

describe('More offers only what applies', () => {
  test('before the first end', async () => {
    expect(await getMoreOptions(await openSimpleMode())).toEqual([
      'Practice ends',
      'Break',
      'Skip to end',
      'Change format',
    ]);
  });

  test('during an end', async () => {
    expect(await getMoreOptions(await startEnd(20_000))).toEqual([
      'Hold for make-up arrows',
      'Skip to end',
      'Change format',
    ]);
  });

  test('in an emergency', async () => {
    const phone = await startEnd(20_000);

    await phone.press('Emergency stop');

    expect(await getMoreOptions(phone)).toEqual(['Change format']);
  });
});

test('practice ends come before end 1', async () => {
  const phone = await openSimpleMode();

  await pressAll(phone, 'More', 'Practice ends', 'Set 2 practice ends');

  expect(phone.getByText('PRACTICE')).toBeOnTheScreen();
});

test('a break counts in minutes and seconds', async () => {
  const phone = await openSimpleMode();

  await pressAll(phone, 'More', 'Break', 'Decrease Length', 'Start the break');
  await advanceTime(1000);

  expect(getText(phone, 'countdown')).toBe('13:59');
});

test('ending a break starts no shooting', async () => {
  const phone = await openSimpleMode();
  await pressAll(phone, 'More', 'Break', 'Start the break');

  await pressAll(phone, 'More', 'End the break');

  expect(getText(phone, 'phase-label')).toBe('READY');
});

describe('while the line awaits make-up arrows, the main button', () => {
  async function awaitMakeUp() {
    const phone = await startEnd(20_000, 'Team');
    await pressAll(phone, 'More', 'Hold for make-up arrows');
    await advanceTime(113_000);
    await phone.press('Make-up arrows');
    return phone;
  }

  test('gives them', async () => {
    const phone = await awaitMakeUp();

    await pressAll(phone, 'Increase Arrows', 'Give 2 arrows');
    await advanceTime(10_000);

    expect(getText(phone, 'countdown')).toBe('40');
  });

  test('cancels them', async () => {
    const phone = await awaitMakeUp();

    await phone.press('No make-up: collect');

    expect(getText(phone, 'phase-label')).toBe('COLLECT');
  });
});

test.each([
  ['Frozen time', [], 'SHOOT', '110'],
  ['Unshot arrows', ['Increase Arrows'], 'SHOOT', '80'],
  ['Whole detail again', [], 'WALK UP', '10'],
  ['Adjusted time', ['Decrease Time'], 'SHOOT', '105'],
])(
  'a restart with "%s"',
  async (choice, steps, expectedPhase, expectedTime) => {
    const phone = await startEnd(20_000);
    await pressAll(phone, 'Pause', 'More', 'Restart');

    await phone.press(choice, 'radio');
    await pressAll(phone, ...steps, 'Restart now');

    expect(getText(phone, 'phase-label')).toBe(expectedPhase);
    expect(getText(phone, 'countdown')).toBe(expectedTime);
  },
);

test('side B can be chosen to shoot first', async () => {
  const phone = await openSimpleMode('Match');

  await phone.press('More');
  await phone.press('B shoots first', 'radio');

  expect(getText(phone, 'detail-label')).toBe('B');
});

test('a match that is finished early can go to a shoot-off', async () => {
  const phone = await startEnd(133_000, 'Match');

  await pressAll(phone, 'More', 'Finish the match early', 'Finish');
  await pressAll(phone, 'More', 'Shoot-off');

  expect(phone.getByText('SHOOT-OFF')).toBeOnTheScreen();
});

test.each(['Pause', 'Stop'])(
  'a drill starts over at hold 1 after %s',
  async buttonName => {
    const phone = await startEnd(45_000, 'Hold drill');
    await phone.press(buttonName);

    await pressAll(phone, 'More', 'Start over');

    expect(getText(phone, 'phase-label')).toBe('WAIT');
    expect(getText(phone, 'end-number')).toBe('1');
  },
);

describe('Skip to end', () => {
  test('goes to an end and a detail, and waits', async () => {
    const phone = await startEnd(20_000);
    await pressAll(phone, 'More', 'Skip to end', 'Increase End');

    await phone.press('AB', 'radio');
    await phone.press('Go to end 2');

    const ids = ['phase-label', 'end-number', 'detail-label'];
    expect(ids.map(id => getText(phone, id))).toEqual(['WAIT', '2', 'AB']);
  });

  test('names who has still to shoot before it finishes the end', async () => {
    const phone = await startEnd(20_000);

    await pressAll(phone, 'More', 'Skip to end', 'Finish this end');
    expect(phone.getByText(/^AB and CD have still to shoot/)).toBeOnTheScreen();
    await phone.press('Finish and collect');

    expect(getText(phone, 'phase-label')).toBe('COLLECT');
  });

  test('withdraws its confirmation when the end finishes by itself', async () => {
    const phone = await startEnd(125_000, 'Team');
    await pressAll(phone, 'More', 'Skip to end', 'Finish this end');

    await advanceTime(5000);

    expect(phone.queryByText('Finish this end?')).toBeNull();
  });
});

test.each([
  [['More']],
  [['More', 'Skip to end']],
  [['More', 'Skip to end', 'Finish this end']],
  [['Exit']],
])('Emergency stop is one tap away after %j', async steps => {
  const phone = await startEnd(20_000);
  await pressAll(phone, ...steps);

  await phone.press('Emergency stop');

  expect(getText(phone, 'phase-label')).toBe('STOP');
});

test('a cleared emergency leaves the clock paused', async () => {
  const phone = await startEnd(20_000);

  await pressAll(phone, 'Emergency stop', 'Clear emergency', 'Clear emergency');

  expect(getText(phone, 'phase-label')).toBe('PAUSED');
  expect(getText(phone, 'countdown')).toBe('110');
});
