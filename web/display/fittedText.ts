import {createElement} from '../dom';

/** The height of Barlow Condensed's round digits, as a part of the font size. */
const GLYPH_HEIGHT_EM = 0.72;
const MEASURING_FONT_SIZE_PX = 100;

export interface FittedText {
  /** Sized by the style sheet, never by its content. */
  box: HTMLElement;
  label: HTMLElement;
}

export function createFittedText(
  className: string,
  text: string,
  testId?: string,
): FittedText {
  const label = createElement('fitted-label', [text]);
  if (testId) {
    label.dataset.testid = testId;
  }
  return {box: createElement(`fitted ${className}`, [label]), label};
}

/** Gives each label under `root` the largest font size that its box holds. */
export function fitAllText(root: Element): void {
  const labels = Array.from(
    root.querySelectorAll<HTMLElement>('.fitted-label'),
  );
  for (const label of labels) {
    label.style.fontSize = `${MEASURING_FONT_SIZE_PX}px`;
  }
  // All reads precede all writes, so that the browser computes one layout.
  const sizesPx = labels.map(label => {
    const {clientWidth, clientHeight} = label.parentElement as HTMLElement;
    return Math.min(
      (MEASURING_FONT_SIZE_PX * clientWidth) / Math.max(1, label.offsetWidth),
      clientHeight / GLYPH_HEIGHT_EM,
    );
  });
  labels.forEach((label, index) => {
    label.style.fontSize = `${sizesPx[index]}px`;
  });
}
