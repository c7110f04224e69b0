import {fitDigits} from '../../components/timer/clockFont';
import {getDisplayLayout, type FaceKind, type Insets} from './displayLayout';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const PORTRAIT_NOTCH = {top: 47, right: 0, bottom: 34, left: 0};
const LANDSCAPE_NOTCH = {top: 0, right: 47, bottom: 21, left: 47};

function createLayout(
  [width, height]: readonly [number, number],
  insets: Insets,
  kind: FaceKind,
  hasControls: boolean,
) {
  const windowSize = {width, height};
  return getDisplayLayout({windowSize, insets, kind, hasControls});
}

describe.each([false, true])('with hasControls %s', hasControls => {
  test.each([
    ['7', NO_INSETS],
    ['208', NO_INSETS],
    ['208', LANDSCAPE_NOTCH],
  ])('"%s" is at least 78%% of the height at 844×390', (text, insets) => {
    const {digits} = createLayout([844, 390], insets, 'clock', hasControls);

    expect(fitDigits(text, digits).height).toBeGreaterThanOrEqual(304.2);
  });

  describe.each([
    [320, 568, NO_INSETS, NO_INSETS],
    [390, 844, NO_INSETS, NO_INSETS],
    [390, 844, PORTRAIT_NOTCH, LANDSCAPE_NOTCH],
    [820, 1180, NO_INSETS, NO_INSETS],
    [768, 1024, NO_INSETS, NO_INSETS],
  ])('at %i×%i', (short, long, portraitInsets, landscapeInsets) => {
    describe.each(['clock', 'sides'] as const)('as %s', kind => {
      const layouts = {
        portrait: createLayout(
          [short, long],
          portraitInsets,
          kind,
          hasControls,
        ),
        landscape: createLayout(
          [long, short],
          landscapeInsets,
          kind,
          hasControls,
        ),
      };

      test.each(['7', '28', '208', '14:48'])(
        '"%s" is taller in landscape',
        text => {
          expect(
            fitDigits(text, layouts.landscape.digits).height,
          ).toBeGreaterThan(fitDigits(text, layouts.portrait.digits).height);
        },
      );

      test.each(['portrait', 'landscape'] as const)(
        'three digits stay in the safe area in %s',
        orientation => {
          const {digits, main, headerHeight} = layouts[orientation];

          const {width, height} = fitDigits('208', digits);

          expect(width).toBeLessThan(main.content.width);
          expect(height).toBeLessThan(main.content.height - headerHeight);
        },
      );
    });
  });
});

test('the digits keep their size from 10 to 9', () => {
  const {digits} = createLayout([390, 844], NO_INSETS, 'clock', false);

  expect(fitDigits('9', digits).fontSize).toBe(
    fitDigits('10', digits).fontSize,
  );
});

test('both sides of a match get the same width beside a notch', () => {
  const {main, opponent} = createLayout(
    [844, 390],
    LANDSCAPE_NOTCH,
    'sides',
    false,
  );

  expect(main.content).toEqual({width: 314, height: 369});
  expect(opponent.content).toEqual({width: 314, height: 369});
});
