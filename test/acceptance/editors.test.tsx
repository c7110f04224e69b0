import {within} from '@testing-library/react-native';
import {openNewFormat, readStoredFormats} from '../app/customFormats';

test('acceptance check 9: warning 150 with shooting 120 shows a field error and saves nothing', async () => {
  const phone = await openNewFormat('Individual');
  await phone.typeText('Shooting', '120');
  await phone.typeText('Warning', '150');

  await phone.press('Save');

  expect(
    phone.getByText('The warning must be shorter than the shooting time'),
  ).toBeOnTheScreen();
  expect(readStoredFormats(phone)).toEqual([]);
});

test('acceptance check 11: start 5, step 5, peak 15 previews holds 5, 10, 15, 10, 5', async () => {
  const phone = await openNewFormat('Pyramid drill');
  await phone.typeText('Peak', '40');

  await phone.typeText('Start hold', '5');
  await phone.typeText('Step', '5');
  await phone.typeText('Peak', '15');

  const chart = phone.getByRole('img', {name: 'Holds: 5, 10, 15, 10, 5 s'});
  const barLabels = within(chart).getAllByText(/\d/);
  expect(barLabels.map(label => label.props.children)).toEqual([
    5, 10, 15, 10, 5,
  ]);
});
