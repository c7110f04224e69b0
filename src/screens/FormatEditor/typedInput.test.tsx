import {
  createCustomFormat,
  openNewFormat,
  openPicker,
  readStoredFormats,
} from '../../../test/app/customFormats';

describe('numbers', () => {
  test.each(['120', ' 120 ', '0120', '１２０'])(
    '"%s" is stored as 120',
    async text => {
      const phone = await openNewFormat();

      await phone.typeText('Walk-up', text);
      await phone.press('Save');

      expect(readStoredFormats(phone)).toMatchObject([{walkUpSec: 120}]);
    },
  );

  test.each([
    ['', 'Enter a number'],
    ['12.5', 'Enter a whole number, without decimals'],
    ['12,5', 'Enter a whole number, without decimals'],
    ['-5', 'Enter a positive number'],
    ['1e2', 'Use digits only'],
    ['2:00', 'Enter one number, not minutes and seconds: 120 for 2:00'],
  ])('"%s" is refused with "%s"', async (text, expectedMessage) => {
    const phone = await openNewFormat();

    await phone.typeText('Walk-up', text);
    await phone.press('Save');

    expect(phone.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readStoredFormats(phone)).toEqual([]);
  });

  test.each([
    ['Individual', 'Walk-up', 600],
    ['Individual', 'Arrows per end', 12],
    ['Individual', 'Ends', 50],
    ['Match', 'Time per arrow', 600],
    ['Hold drill', 'Hold', 600],
    ['Hold drill', 'Rest', 600],
    ['Hold drill', 'Repetitions', 100],
    ['Pyramid drill', 'Step', 600],
  ])('%s: %s accepts only 1 to %d', async (type, label, max) => {
    const phone = await openNewFormat(type);
    await phone.typeText(label, '0');
    await phone.press('Save');

    const refusedValues = [];
    for (const value of [0, 1, max, max + 1]) {
      await phone.typeText(label, String(value));
      if (phone.queryByText(`Enter a number from 1 to ${max}`)) {
        refusedValues.push(value);
      }
    }

    expect(refusedValues).toEqual([0, max + 1]);
  });

  test.each([
    ['Individual', 'Shooting', '600', 1],
    ['Individual', 'Shooting', '601', 0],
    ['Individual', 'Warning', '0', 0],
    ['Individual', 'Warning', '1', 1],
    ['Individual', 'Warning', '119', 1],
    ['Individual', 'Warning', '120', 0],
    ['Pyramid drill', 'Start hold', '0', 0],
    ['Pyramid drill', 'Peak', '4', 0],
    ['Pyramid drill', 'Peak', '5', 1],
    ['Pyramid drill', 'Peak', '601', 0],
  ])(
    '%s with %s %s stores %d formats',
    async (type, label, text, expectedCount) => {
      const phone = await openNewFormat(type);

      await phone.typeText(label, text);
      await phone.press('Save');

      expect(readStoredFormats(phone)).toHaveLength(expectedCount);
    },
  );
});

describe('names', () => {
  test.each([
    ['  양궁 🏹 ', '양궁 🏹'],
    ['A', 'A'],
    ['🏹'.repeat(40), '🏹'.repeat(40)],
  ])('"%s" is stored as "%s"', async (text, expectedName) => {
    const phone = await openNewFormat();

    await phone.typeText('Name', text);
    await phone.press('Save');

    expect(readStoredFormats(phone)).toMatchObject([{name: expectedName}]);
  });

  test.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(41), 'Use 40 characters at most'],
    ['CAFÉ', 'You already have a format with this name'],
    ['Cafe\u0301', 'You already have a format with this name'],
  ])('"%s" is refused with "%s"', async (text, expectedMessage) => {
    const phone = await openPicker([createCustomFormat('Café')]);
    await phone.press('Add custom');

    await phone.typeText('Name', text);
    await phone.press('Save');

    expect(phone.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readStoredFormats(phone)).toHaveLength(1);
  });
});
