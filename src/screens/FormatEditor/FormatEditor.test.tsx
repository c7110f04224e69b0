import {BackHandler} from 'react-native';
import {
  chooseType,
  createCustomFormat,
  openNewFormat,
  openPicker,
  readStoredFormats,
} from '../../../test/app/customFormats';
import {
  runAndSettle,
  type RenderedDevice,
} from '../../../test/app/renderDevice';

const LINE_LABELS = [
  'Walk-up',
  'Shooting',
  'Warning',
  'Arrows per end',
  'Ends',
];
const MATCH_LABELS = ['Walk-up', 'Time per arrow', 'Arrows per set', 'Sets'];

function getNumberLabels(phone: RenderedDevice): string[] {
  return phone
    .getAllByDisplayValue(/^\d+$/)
    .map(input => input.props['aria-label']);
}

async function openStoredFormat() {
  const phone = await openPicker([createCustomFormat('Juniors')]);
  await phone.press('Edit Juniors');
  return phone;
}

describe('fields', () => {
  test.each([
    ['Individual', 'custom', LINE_LABELS],
    ['Team', 'team', LINE_LABELS],
    ['Mixed team', 'mixed_team', LINE_LABELS],
    ['Match', 'match', MATCH_LABELS],
    ['Arena', 'arena', MATCH_LABELS],
    ['Hold drill', 'hold', ['Hold', 'Rest', 'Repetitions', 'Walk-up']],
    [
      'Pyramid drill',
      'pyramid',
      ['Start hold', 'Step', 'Peak', 'Rest', 'Walk-up'],
    ],
  ])(
    '%s shows its own fields and is stored as %s',
    async (type, kind, expectedLabels) => {
      const phone = await openNewFormat(type);
      const labels = getNumberLabels(phone);

      await phone.press('Save');

      expect(labels).toEqual(expectedLabels);
      expect(readStoredFormats(phone)).toMatchObject([{kind, builtIn: false}]);
    },
  );

  test('a change of type keeps typed values and replaces defaults', async () => {
    const phone = await openNewFormat('Individual');
    await phone.typeText('Walk-up', '20');

    await chooseType(phone, 'Mixed team');

    expect(phone.getByLabelText('Walk-up')).toHaveDisplayValue('20');
    expect(phone.getByLabelText('Shooting')).toHaveDisplayValue('80');
  });

  test('an alternating team is stored without a rotation', async () => {
    const phone = await openNewFormat('Team');
    await phone.press('AB/CD', 'radio');

    await phone.press('Alternating', 'switch');
    await phone.press('Save');

    expect(readStoredFormats(phone)).toMatchObject([
      {isAlternating: true, rotation: 'none'},
    ]);
  });

  test.each([
    ['120', 'Increase', '125'],
    ['123', 'Increase', '125'],
    ['123', 'Decrease', '120'],
    ['5', 'Decrease', '1'],
    ['1', 'Increase', '5'],
    ['600', 'Increase', '600'],
    ['9999', 'Decrease', '600'],
    ['', 'Increase', '1'],
  ])(
    'shooting time "%s" and %s give %s',
    async (text, direction, expectedText) => {
      const phone = await openNewFormat();
      await phone.typeText('Shooting', text);

      await phone.press(`${direction} Shooting`);

      expect(phone.getByLabelText('Shooting')).toHaveDisplayValue(expectedText);
    },
  );
});

describe('drill preview', () => {
  test('shows the hold count and the total time', async () => {
    const phone = await openNewFormat('Pyramid drill');

    expect(phone.getByText('5 holds')).toBeOnTheScreen();
    expect(phone.getByText('1 min 45 s in all')).toBeOnTheScreen();
  });

  test('summarizes the largest pyramid in 41 bars', async () => {
    const phone = await openNewFormat('Pyramid drill');

    await phone.typeText('Start hold', '1');
    await phone.typeText('Step', '1');
    await phone.typeText('Peak', '600');

    expect(phone.getByText('1199 holds')).toBeOnTheScreen();
    expect(phone.getByText('1, 2, 3 … 600 … 3, 2, 1 s')).toBeOnTheScreen();
    expect(phone.getAllByTestId('hold-bar')).toHaveLength(41);
  });

  test('draws no steps while the step is 0', async () => {
    const phone = await openNewFormat('Pyramid drill');

    await phone.typeText('Step', '0');

    expect(phone.queryAllByTestId('hold-bar')).toEqual([]);
    expect(phone.getByText(/Check the numbers/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a new format is listed in the picker, also after a restart', async () => {
    const phone = await openNewFormat();

    await phone.press('Save');
    expect(phone.getByRole('button', {name: 'Club night'})).toBeOnTheScreen();
    await phone.restart();
    await phone.press('Simple mode');

    expect(phone.getByRole('button', {name: 'Club night'})).toBeOnTheScreen();
  });

  test('an edit replaces the stored format', async () => {
    const phone = await openStoredFormat();

    await phone.typeText('Shooting', '90');
    await phone.press('Save');

    expect(readStoredFormats(phone)).toMatchObject([
      {name: 'Juniors', shootSec: 90},
    ]);
  });

  test('a failed write is shown and keeps the typed values', async () => {
    const phone = await openNewFormat();
    phone.device.storage.startFailing('write');

    await phone.press('Save');

    expect(phone.getByText(/^Not saved\./)).toBeOnTheScreen();
    expect(phone.getByLabelText('Name')).toHaveDisplayValue('Club night');
  });

  test('Save succeeds after the storage has recovered', async () => {
    const phone = await openNewFormat();
    phone.device.storage.startFailing('write');
    await phone.press('Save');
    phone.device.storage.stopFailing();

    await phone.press('Save');

    expect(readStoredFormats(phone)).toMatchObject([{name: 'Club night'}]);
  });
});

describe('duplicating', () => {
  test('a built-in becomes a custom format', async () => {
    const phone = await openPicker();
    await phone.press('Duplicate');
    await phone.press('Individual indoor');

    await phone.typeText('Shooting', '90');
    await phone.press('Save');

    expect(readStoredFormats(phone)).toMatchObject([
      {
        name: 'Individual indoor copy',
        kind: 'custom',
        builtIn: false,
        shootSec: 90,
      },
    ]);
  });

  test('a copy gets a free name of at most 40 characters', async () => {
    const longName = 'x'.repeat(40);
    const phone = await openPicker(
      [longName, `${'x'.repeat(35)} copy`].map(createCustomFormat),
    );
    await phone.press(`Edit ${longName}`);

    await phone.press('Duplicate');
    await phone.press('Save');

    expect(readStoredFormats(phone).map(({name}) => name)).toEqual([
      longName,
      `${'x'.repeat(35)} copy`,
      `${'x'.repeat(33)} copy 2`,
    ]);
  });
});

describe('deleting', () => {
  test('a confirmed deletion empties the list', async () => {
    const phone = await openStoredFormat();

    await phone.press('Delete');
    await phone.press('Delete');

    expect(phone.getByText('No custom formats yet')).toBeOnTheScreen();
    expect(readStoredFormats(phone)).toEqual([]);
  });

  test('a cancelled deletion keeps the format', async () => {
    const phone = await openStoredFormat();

    await phone.press('Delete');
    await phone.press('Cancel');

    expect(readStoredFormats(phone)).toHaveLength(1);
  });

  test('a failed deletion is shown', async () => {
    const phone = await openStoredFormat();
    phone.device.storage.startFailing('write');

    await phone.press('Delete');
    await phone.press('Delete');

    expect(phone.getByText(/^Not deleted\./)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a question', async () => {
    const phone = await openStoredFormat();

    await phone.press('Back');

    expect(phone.getByText('Choose a format')).toBeOnTheScreen();
  });

  test('the Android back button asks before discarding changes', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const phone = await openNewFormat();
    const backListeners = addListener.mock.calls.map(call => call[1]).reverse();
    addListener.mockRestore();

    await runAndSettle(() =>
      backListeners.some(listener =>
        listener({type: 'hardwareBackPress', timeStamp: 0}),
      ),
    );

    expect(phone.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the typed values', async () => {
    const phone = await openNewFormat();

    await phone.press('Back');
    await phone.press('Keep editing');

    expect(phone.getByLabelText('Name')).toHaveDisplayValue('Club night');
  });

  test('"Discard" returns to the picker without saving', async () => {
    const phone = await openNewFormat();

    await phone.press('Back');
    await phone.press('Discard');

    expect(phone.getByText('No custom formats yet')).toBeOnTheScreen();
  });
});
