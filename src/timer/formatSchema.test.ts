import {
  ALTERNATING_TEAM,
  HOLD,
  INDOOR,
  MATCH,
  PYRAMID,
} from '../../test/timer/testTimer';
import {BUILT_IN_FORMATS, validateFormatDraft} from '.';
import type {Format} from '.';

function validateFields(
  base: Format,
  fields: object,
  customFormats: Format[] = [],
) {
  return validateFormatDraft({...base, ...fields}, customFormats);
}

test.each(Object.values(BUILT_IN_FORMATS))('$name is valid', format => {
  expect(validateFormatDraft(format, []).format).toEqual(format);
});

describe('a number', () => {
  test.each(['120', ' 120 ', '0120', '１２０'])('"%s" is 120', shootSec => {
    expect(validateFields(INDOOR, {shootSec}).format?.shootSec).toBe(120);
  });

  test.each([
    ['', 'Enter a number'],
    ['  ', 'Enter a number'],
    ['12.5', 'Enter a whole number, without decimals'],
    ['12,5', 'Enter a whole number, without decimals'],
    ['-5', 'Enter a positive number'],
    ['1e2', 'Use digits only'],
    ['0x20', 'Use digits only'],
    ['2:00', 'Enter one number, not minutes and seconds: 120 for 2:00'],
    ['9'.repeat(400), 'Enter a number from 1 to 600'],
  ])('"%s" is refused: %s', (shootSec, message) => {
    expect(validateFields(INDOOR, {shootSec})).toEqual({
      format: null,
      errors: {shootSec: message},
    });
  });
});

describe.each([
  ['walkUpSec', 600, INDOOR],
  ['arrowsPerEnd', 12, INDOOR],
  ['ends', 50, INDOOR],
  ['perArrowSec', 600, MATCH],
  ['holdSec', 600, HOLD],
  ['restSec', 600, HOLD],
  ['reps', 100, HOLD],
  ['pyramidStart', 600, {...PYRAMID, pyramidPeak: 600}],
  ['pyramidStep', 600, PYRAMID],
  ['pyramidPeak', 600, {...PYRAMID, pyramidStart: 1}],
] as const)('%s from 1 to %i', (field, max, base) => {
  test.each([1, max])('accepts %i', value => {
    expect(validateFields(base, {[field]: `${value}`}).errors).toEqual({});
  });

  test.each([0, max + 1])('refuses %i', value => {
    expect(validateFields(base, {[field]: `${value}`}).errors[field]).toBe(
      `Enter a number from 1 to ${max}`,
    );
  });
});

const WARNING_ERROR = {
  warnSec: 'The warning must be shorter than the shooting time',
};

test.each([
  ['2', '1', {}],
  ['600', '599', {}],
  ['601', '30', {shootSec: 'Enter a number from 1 to 600'}],
  ['120', '0', {warnSec: 'Enter a number from 1 to 600'}],
  ['120', '120', WARNING_ERROR],
  ['120', '150', WARNING_ERROR],
])('shooting %s with warning %s gives %j', (shootSec, warnSec, expected) => {
  expect(validateFields(INDOOR, {shootSec, warnSec}).errors).toEqual(expected);
});

test.each([
  ['10', {}],
  ['9', {pyramidPeak: 'The peak must be at least the start hold'}],
])('start 10 with peak %s gives %j', (pyramidPeak, expected) => {
  expect(
    validateFields(PYRAMID, {pyramidStart: '10', pyramidPeak}).errors,
  ).toEqual(expected);
});

test('alternating teams cannot rotate details', () => {
  expect(validateFields(ALTERNATING_TEAM, {rotation: 'ab_cd'}).errors).toEqual({
    rotation: 'Alternating teams shoot without AB/CD',
  });
});

test('fields that the kind does not use are reset', () => {
  expect(
    validateFields(MATCH, {
      warnSec: 'x',
      holdSec: '5',
      reps: '',
      rotation: 'ab_cd',
      isAlternating: true,
    }).format,
  ).toEqual(MATCH);
});

describe('a name', () => {
  test.each([
    'a',
    '양궁 연습',
    'رماية',
    '<b>Club</b>',
    'x'.repeat(40),
    '🏹'.repeat(40),
  ])('"%s" is accepted and trimmed', name => {
    expect(validateFields(INDOOR, {name: ` ${name} `}).format?.name).toBe(name);
  });

  test.each([
    ['', 'Enter a name'],
    ['   ', 'Enter a name'],
    ['x'.repeat(41), 'Use 40 characters at most'],
  ])('"%s" is refused: %s', (name, message) => {
    expect(validateFields(INDOOR, {name}).errors).toEqual({name: message});
  });

  const saved = {...INDOOR, id: 'saved', name: 'Café Straße'};

  test.each(['CAFÉ STRASSE', 'Cafe\u0301 Straße', ' café  straße '])(
    '"%s" is a duplicate',
    name => {
      expect(validateFields(INDOOR, {name}, [saved]).errors).toEqual({
        name: 'You already have a format with this name',
      });
    },
  );

  test('an edited format can keep its own', () => {
    expect(validateFormatDraft(saved, [saved]).errors).toEqual({});
  });
});
