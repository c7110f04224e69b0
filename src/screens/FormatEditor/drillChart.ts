/** Reduces a drill of up to 1,199 holds to what a phone can show. */

/** Odd, so that the middle bar of a sampled pyramid is its peak. */
const MAX_BAR_COUNT = 41;
const MAX_LABELLED_BAR_COUNT = 12;
const MAX_LABEL_DIGIT_COUNT = 24;
const MAX_LISTED_HOLD_COUNT = 21;

/** Evenly spaced holds, including the first, the middle and the last. */
export function sampleHolds(holds: readonly number[]): number[] {
  const barCount = Math.min(holds.length, MAX_BAR_COUNT);
  const stride = (holds.length - 1) / Math.max(barCount - 1, 1);
  return Array.from(
    {length: barCount},
    (_, barIndex) => holds[Math.round(barIndex * stride)] ?? 0,
  );
}

/** True if each bar is wide enough for its number on the narrowest phone. */
export function canLabelBars(holds: readonly number[]): boolean {
  const digitCount = String(Math.max(...holds)).length * holds.length;
  return (
    holds.length <= MAX_LABELLED_BAR_COUNT &&
    digitCount <= MAX_LABEL_DIGIT_COUNT
  );
}

/** "5, 10, 15, 10, 5 s", "1, 2, 3 … 600 … 3, 2, 1 s" or "30 × 10 s". */
export function describeHolds(holds: readonly number[]): string {
  const peakSec = Math.max(...holds);
  if (holds[0] === peakSec) {
    return `${holds.length} × ${peakSec} s`;
  }
  const groups =
    holds.length <= MAX_LISTED_HOLD_COUNT
      ? [holds]
      : [holds.slice(0, 3), [peakSec], holds.slice(-3)];
  return `${groups.map(group => group.join(', ')).join(' … ')} s`;
}
