import {PHASE_COLORS} from '../timer/phaseColors';
import {colors, toneColors} from './colors';

/** As WCAG 2 defines it, for "#RRGGBB". */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ...Object.values(toneColors),
  ...Object.values(PHASE_COLORS),
  {text: colors.textSecondary, background: colors.card},
  {text: colors.textSecondary, background: colors.background},
  {text: colors.textOnDark, background: colors.primary},
  {text: colors.textOnDarkSecondary, background: colors.gradientEnd},
  {text: colors.accent, background: colors.gradientEnd},
  {text: colors.danger, background: colors.card},
])('$text on $background has a contrast of 4.5', ({text, background}) => {
  expect(getContrast(text, background)).toBeGreaterThanOrEqual(4.5);
});

test('red and green differ in brightness, for colour-blind archers', () => {
  const {red, green} = PHASE_COLORS;

  expect(getContrast(red.background, green.background)).toBeGreaterThan(3);
});
