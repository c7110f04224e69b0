import {readFileSync} from 'node:fs';
import path from 'node:path';
import {CLOCK_FONT, fitText} from './clockFont';

const font = readFileSync(
  path.join(__dirname, '../../../assets/fonts/BarlowCondensed-Bold.ttf'),
);

/** Reads a 16-bit field of a TrueType table. */
function readField(tableTag: string, fieldOffset: number): number {
  const tableOffset = font.readUInt32BE(font.indexOf(tableTag) + 8);
  return font.readInt16BE(tableOffset + fieldOffset);
}

test('the vertical metrics are those of the font file', () => {
  const unitsPerEm = readField('head', 18);

  expect(CLOCK_FONT).toEqual({
    ascent: readField('hhea', 4) / unitsPerEm,
    descent: -readField('hhea', 6) / unitsPerEm,
    capHeight: readField('OS/2', 88) / unitsPerEm,
  });
});

test('text that is too wide gets a smaller font', () => {
  const fit = fitText('88', {width: 100, height: 700});

  expect(fit).toMatchObject({fontSize: 100, scaleX: 1});
});

test('text that may be condensed keeps its height', () => {
  const fit = fitText('88', {width: 90, height: 70.5, minScaleX: 0.8});

  expect(fit.fontSize).toBe(100);
  expect(fit.width).toBeCloseTo(90);
});
