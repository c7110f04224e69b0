/** Metrics of BarlowCondensed-Bold.ttf, as fractions of the font size. */
export const CLOCK_FONT = {ascent: 1, descent: 0.2, capHeight: 0.7};

const TABULAR_DIGIT_ADVANCE = 0.498;

/** Only the glyphs that are much narrower or wider than a capital letter. */
const ADVANCES: Record<string, number> = {
  ' ': 0.2,
  '-': 0.331,
  '/': 0.415,
  ':': 0.275,
  E: 0.438,
  F: 0.421,
  I: 0.23,
  L: 0.426,
  M: 0.548,
  N: 0.514,
  S: 0.444,
  W: 0.689,
};

const CAPITAL_ADVANCE = 0.478;

export interface Size {
  width: number;
  height: number;
}

/** The bounds of one line. `height` is that of its digits and capitals. */
export interface TextBox extends Size {
  /** How far the glyphs may be condensed before they get shorter. Default 1. */
  minScaleX?: number;
}

interface TextFit extends Size {
  fontSize: number;
  scaleX: number;
}

function getAdvance(text: string): number {
  return [...text]
    .map(glyph =>
      /\d/.test(glyph)
        ? TABULAR_DIGIT_ADVANCE
        : (ADVANCES[glyph] ?? CAPITAL_ADVANCE),
    )
    .reduce((sum, advance) => sum + advance, 0);
}

/** The largest setting of `text` that fits `box`, and the size of its ink. */
export function fitText(text: string, box: TextBox): TextFit {
  const {width, height, minScaleX = 1} = box;
  const advance = getAdvance(text);
  const maxFontSize = Math.min(
    height / CLOCK_FONT.capHeight,
    width / (advance * minScaleX),
  );
  const fontSize = Math.max(1, Math.floor(maxFontSize));
  const scaleX = Math.max(minScaleX, Math.min(1, width / (advance * fontSize)));
  return {
    fontSize,
    scaleX,
    width: advance * fontSize * scaleX,
    height: fontSize * CLOCK_FONT.capHeight,
  };
}

/** As `fitText`, but a single digit keeps the height that two digits had. */
export function fitDigits(digits: string, box: TextBox): TextFit {
  const {height} = fitText(digits.padStart(2, '0'), box);
  // The half point keeps a rounding error from lowering the font size.
  return fitText(digits, {...box, height: height + 0.5});
}

const MAX_CAPTION_LINE_LENGTH = 12;

/** Moves the last word of a long caption to a second line. */
export function wrapCaption(caption: string): string[] {
  return caption.length > MAX_CAPTION_LINE_LENGTH
    ? caption.split(/ (?=\S+$)/)
    : [caption];
}
