import {StyleSheet} from 'react-native';
import {
  advanceTime,
  renderDevice,
  setWindowSize,
  type RenderedDevice,
} from '../app/renderDevice';
import {getText, openSimpleMode, pressAll} from '../app/timerScreens';

const RED = '#B3101B';
const GREEN = '#1FD65F';
const AMBER = '#FFB400';

/** The colour behind the digits. */
function getPhaseColor(phone: RenderedDevice) {
  let element = phone.getByTestId('countdown').parent;
  while (element && !StyleSheet.flatten(element.props.style)?.backgroundColor) {
    element = element.parent;
  }
  return StyleSheet.flatten(element?.props.style).backgroundColor;
}

function getFace(phone: RenderedDevice) {
  return [
    getText(phone, 'phase-label'),
    getText(phone, 'detail-label'),
    getText(phone, 'countdown'),
    getPhaseColor(phone),
  ];
}

function getDigitFontSize(phone: RenderedDevice): number {
  return StyleSheet.flatten(phone.getByTestId('countdown').props.style)
    .fontSize;
}

test('acceptance check 1: a fresh install in airplane mode runs an indoor end', async () => {
  const phone = await renderDevice();
  phone.device.wifi.turnOff();
  await pressAll(phone, 'Simple mode', 'Individual indoor', 'Start');
  const faces = [getFace(phone)];

  for (const durationMs of [9000, 1000, 89_000, 1000, 29_000, 1000]) {
    await advanceTime(durationMs);
    faces.push(getFace(phone));
  }
  await advanceTime(135_000);

  expect(faces).toEqual([
    ['WALK UP', 'AB', '10', RED],
    ['WALK UP', 'AB', '1', RED],
    ['SHOOT', 'AB', '120', GREEN],
    ['SHOOT', 'AB', '31', GREEN],
    ['SHOOT', 'AB', '30', AMBER],
    ['SHOOT', 'AB', '1', AMBER],
    ['WALK UP', 'CD', '10', RED],
  ]);
  expect(getText(phone, 'phase-label')).toBe('COLLECT');
  expect(phone.device.audio.getSignals()).toEqual([2, 1, 2, 1, 3]);
});

test('acceptance check 2: end 1 runs AB then CD, and end 2 begins with CD', async () => {
  const phone = await openSimpleMode();
  const getPosition = () =>
    ['phase-label', 'end-number', 'detail-label'].map(id => getText(phone, id));

  await phone.press('Start');
  const positions = [getPosition()];
  await advanceTime(130_000);
  positions.push(getPosition());
  await advanceTime(190_000);
  positions.push(getPosition());
  await phone.press('Start');
  positions.push(getPosition());

  expect(positions).toEqual([
    ['WALK UP', '1', 'AB'],
    ['WALK UP', '1', 'CD'],
    ['COLLECT', '2', 'CD'],
    ['WALK UP', '2', 'CD'],
  ]);
});

test('acceptance check 4: the screen stays on for 5 untouched minutes, and sleeps after the session', async () => {
  const phone = await openSimpleMode('Individual outdoor');
  await pressAll(phone, 'More', 'Skip to end');
  await pressAll(phone, ...Array(11).fill('Increase End'), 'Go to end 12');
  await phone.press('Start');
  const awakeSamples = new Set<boolean>();

  for (let second = 0; second < 300; second += 1) {
    await advanceTime(1000);
    awakeSamples.add(phone.device.isKeptAwake());
  }
  await advanceTime(200_000);

  expect([...awakeSamples]).toEqual([true]);
  expect(phone.getByText('ROUND OVER')).toBeOnTheScreen();
  expect(phone.device.isKeptAwake()).toBe(false);
});

test('acceptance check 5: rotating to landscape enlarges the digits and does not reset the timer', async () => {
  const phone = await openSimpleMode();
  await phone.press('Start');
  await advanceTime(25_000);
  const portraitFontSize = getDigitFontSize(phone);

  await setWindowSize({width: 844, height: 390});
  await advanceTime(1000);

  expect(getDigitFontSize(phone)).toBeGreaterThan(portraitFontSize);
  expect(getFace(phone)).toEqual(['SHOOT', 'AB', '104', GREEN]);
});
