import type {Format} from './format';

function getPyramidHolds(start: number, step: number, peak: number): number[] {
  const ascent = Array.from(
    {length: Math.ceil((peak - start) / step)},
    (_, index) => start + index * step,
  );
  return [...ascent, peak, ...[...ascent].reverse()];
}

/** The length of each hold in seconds; empty if `format` is not a drill. */
export function getDrillHolds(format: Format): number[] {
  const {holdSec, reps, pyramidStart, pyramidStep, pyramidPeak} = format;
  if (holdSec !== null && reps !== null) {
    return Array.from({length: reps}, () => holdSec);
  }
  if (pyramidStart !== null && pyramidStep !== null && pyramidPeak !== null) {
    return getPyramidHolds(pyramidStart, pyramidStep, pyramidPeak);
  }
  return [];
}

/** The walk-up, and each hold with its rest. */
export function getDrillTotalSec(format: Format): number {
  return getDrillHolds(format).reduce(
    (totalSec, holdSec) => totalSec + holdSec + (format.restSec ?? 0),
    format.walkUpSec,
  );
}
