import {createCustomFormat, openPicker} from '../../../test/app/customFormats';

const MANY_FORMATS = Array.from({length: 500}, (_, index) =>
  createCustomFormat(`Format ${index + 1}`),
);

async function openPickerAfterCrash() {
  const phone = await openPicker();
  await phone.press('Individual indoor');
  await phone.press('Start');
  await phone.restart();
  await phone.press('Simple mode');
  return phone;
}

test('a fresh install has no custom formats', async () => {
  const phone = await openPicker();

  expect(phone.getByText('No custom formats yet')).toBeOnTheScreen();
});

test.each([
  'Individual outdoor',
  'Team, alternating',
  'Mixed team, alternating',
  'Pyramid drill',
  'Juniors',
])('choosing %s opens the display', async name => {
  const phone = await openPicker([createCustomFormat('Juniors')]);

  await phone.press(name);

  expect(phone.getByTestId('display-screen')).toBeOnTheScreen();
});

test('only the 10 newest of 500 formats are rendered at first', async () => {
  const phone = await openPicker(MANY_FORMATS);

  const names = phone.getAllByText(/^Format \d+$/);

  expect(names).toHaveLength(10);
  expect(names[0]).toHaveTextContent('Format 500');
});

test('the search finds one of 500 formats, ignoring case', async () => {
  const phone = await openPicker(MANY_FORMATS);

  await phone.typeText('Search my formats', ' FORMAT 123');

  expect(phone.getByText(/^Format \d+$/)).toHaveTextContent('Format 123');
});

test('a search without a result says so', async () => {
  const phone = await openPicker(MANY_FORMATS);

  await phone.typeText('Search my formats', 'Clout');

  expect(phone.getByText(/^No format has this name/)).toBeOnTheScreen();
});

test('cancelling a change of format keeps the unfinished round', async () => {
  const phone = await openPickerAfterCrash();

  await phone.press('Team');
  await phone.press('Cancel');
  await phone.press('Back');

  expect(phone.getByText('Unfinished round')).toBeOnTheScreen();
});

test('confirming a change of format replaces the unfinished round', async () => {
  const phone = await openPickerAfterCrash();

  await phone.press('Team');
  await phone.press('Change format');

  expect(phone.getByTestId('phase-label')).toHaveTextContent('READY');
});
