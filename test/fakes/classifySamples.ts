export interface SampleAnalysis {
  /** `halt` is one burst that falls in pitch. */
  kind: 'signal' | 'halt';
  /** The number of bursts that silence separates. */
  burstCount: number;
  /** The pitch at the start of the first burst. */
  pitchHz: number;
}

const SILENCE_LEVEL = 0.01;
const MIN_GAP_SEC = 0.02;
const MAX_HALT_PITCH_RATIO = 0.9;

function splitIntoBursts(samples: Float32Array, sampleRate: number) {
  const ranges: Array<{start: number; end: number}> = [];
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < SILENCE_LEVEL) {
      return;
    }
    const range = ranges[ranges.length - 1];
    if (range && index - range.end < MIN_GAP_SEC * sampleRate) {
      range.end = index;
    } else {
      ranges.push({start: index, end: index});
    }
  });
  return ranges.map(({start, end}) => samples.subarray(start, end + 1));
}

function measurePitchHz(samples: Float32Array, sampleRate: number): number {
  const risingCrossings = samples.filter(
    (sample, index) => sample >= 0 && (samples[index - 1] ?? 0) < 0,
  );
  return (risingCrossings.length * sampleRate) / samples.length;
}

/** Describes `samples` as an archer hears them. Returns null for silence. */
export function classifySamples(
  samples: Float32Array,
  sampleRate: number,
): SampleAnalysis | null {
  const bursts = splitIntoBursts(samples, sampleRate);
  const [firstBurst] = bursts;
  if (!firstBurst) {
    return null;
  }
  const thirdLength = Math.ceil(firstBurst.length / 3);
  const pitchHz = measurePitchHz(
    firstBurst.subarray(0, thirdLength),
    sampleRate,
  );
  const endPitchHz = measurePitchHz(
    firstBurst.subarray(-thirdLength),
    sampleRate,
  );
  return {
    kind: endPitchHz < pitchHz * MAX_HALT_PITCH_RATIO ? 'halt' : 'signal',
    burstCount: bursts.length,
    pitchHz,
  };
}
