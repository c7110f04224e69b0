const SILENCE_AMPLITUDE = 0.01;
const MIN_GAP_SEC = 0.02;
const FALLING_PITCH_RATIO = 0.85;

/** What a listener hears in a buffer, derived from its samples alone. */
export interface SoundClass {
  /** The number of tones that are separated by silence. */
  burstCount: number;
  /** True if the pitch of the first tone falls, as the halt tone's does. */
  isFalling: boolean;
  durationMs: number;
}

function splitBursts(samples: Float32Array, sampleRate: number) {
  const ranges: {startIndex: number; endIndex: number}[] = [];
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < SILENCE_AMPLITUDE) {
      return;
    }
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && index - lastRange.endIndex < MIN_GAP_SEC * sampleRate) {
      lastRange.endIndex = index + 1;
    } else {
      ranges.push({startIndex: index, endIndex: index + 1});
    }
  });
  return ranges.map(range =>
    samples.subarray(range.startIndex, range.endIndex),
  );
}

function countZeroCrossings(samples: Float32Array): number {
  return samples.filter(
    (sample, index) => sample >= 0 && (samples[index - 1] ?? 0) < 0,
  ).length;
}

function isPitchFalling(burst: Float32Array): boolean {
  const windowLength = Math.floor(burst.length / 3);
  return (
    countZeroCrossings(burst.subarray(-windowLength)) <
    countZeroCrossings(burst.subarray(0, windowLength)) * FALLING_PITCH_RATIO
  );
}

export function classifySound(
  samples: Float32Array,
  sampleRate: number,
): SoundClass {
  const bursts = splitBursts(samples, sampleRate);
  return {
    burstCount: bursts.length,
    isFalling: bursts[0] !== undefined && isPitchFalling(bursts[0]),
    durationMs: Math.round((samples.length / sampleRate) * 1000),
  };
}
