import type {SampleBuffer, SampleContext} from '../services';
import type {Signal} from '../timer';

/** A short tone replaces its signal when the next signal follows closely. */
export type Tone = Signal | 'short_walk_up' | 'short_shoot';

interface Pattern {
  burstCount: number;
  burstMs: number;
  /** Silence between two bursts. */
  gapMs: number;
  pitchHz: number;
  /** The pitch at the end of each burst, if it differs. */
  endPitchHz?: number;
}

// A phone speaker is loudest from 1 to 4 kHz. Each signal has its own pitch, so
// that the bursts of two signals are not counted together.
const PATTERNS: Record<Tone, Pattern> = {
  walk_up: {burstCount: 2, burstMs: 400, gapMs: 200, pitchHz: 1320},
  shoot: {burstCount: 1, burstMs: 800, gapMs: 0, pitchHz: 1760},
  collect: {burstCount: 3, burstMs: 400, gapMs: 200, pitchHz: 1050},
  emergency: {burstCount: 5, burstMs: 300, gapMs: 120, pitchHz: 2200},
  halt: {burstCount: 1, burstMs: 700, gapMs: 0, pitchHz: 1500, endPitchHz: 500},
  hold: {burstCount: 1, burstMs: 350, gapMs: 0, pitchHz: 1570},
  rest: {burstCount: 1, burstMs: 350, gapMs: 0, pitchHz: 660},
  count_in: {burstCount: 1, burstMs: 100, gapMs: 0, pitchHz: 880},
  short_walk_up: {burstCount: 2, burstMs: 130, gapMs: 100, pitchHz: 1320},
  short_shoot: {burstCount: 1, burstMs: 250, gapMs: 0, pitchHz: 1760},
};

const SHORT_TONES: Partial<Record<Signal, Tone>> = {
  walk_up: 'short_walk_up',
  shoot: 'short_shoot',
};

/** The signals that archers tell apart by counting bursts. */
const COUNTED_SIGNALS: readonly Signal[] = ['walk_up', 'shoot', 'collect'];
/** Well above `gapMs`, so that two bursts and then one do not count as three. */
const SEPARATION_MS = 500;

/** Fades each burst in and out, which prevents clicks. */
const RAMP_MS = 5;
/** Scales the waveform's peak of 0.943 to just under full scale. */
const GAIN = 1.04;

export function getToneDurationMs(tone: Tone): number {
  const {burstCount, burstMs, gapMs} = PATTERNS[tone];
  return burstCount * (burstMs + gapMs) - gapMs;
}

/**
 * The tone for `signal` if another begins `intervalMs` after its onset, or
 * undefined if none fits. A part of a tone would be a wrong count: one burst of
 * the walk-up signal means "shoot".
 */
export function selectTone(
  signal: Signal,
  intervalMs: number,
): Tone | undefined {
  const availableMs =
    intervalMs - (COUNTED_SIGNALS.includes(signal) ? SEPARATION_MS : 0);
  return [signal, SHORT_TONES[signal]].find(
    tone => tone && getToneDurationMs(tone) <= availableMs,
  );
}

function synthesizeBurst(pattern: Pattern, sampleRate: number): Float32Array {
  const {burstMs, pitchHz, endPitchHz = pitchHz} = pattern;
  const samples = new Float32Array(Math.round((burstMs * sampleRate) / 1000));
  const rampSampleCount = (RAMP_MS * sampleRate) / 1000;
  const pitchStepHz = (endPitchHz - pitchHz) / samples.length;
  let phase = 0;
  for (let index = 0; index < samples.length; index++) {
    const edgeDistance = Math.min(index, samples.length - 1 - index);
    const envelope = Math.min(1, edgeDistance / rampSampleCount);
    // The third harmonic makes the tone louder at the same peak level.
    const waveform = Math.sin(phase) + Math.sin(3 * phase) / 3;
    samples[index] = GAIN * envelope * waveform;
    phase += (2 * Math.PI * (pitchHz + pitchStepHz * index)) / sampleRate;
  }
  return samples;
}

function createBuffer(context: SampleContext, pattern: Pattern): SampleBuffer {
  const {sampleRate} = context;
  const burst = synthesizeBurst(pattern, sampleRate);
  const stride = burst.length + Math.round((pattern.gapMs * sampleRate) / 1000);
  const sampleCount = stride * (pattern.burstCount - 1) + burst.length;
  const buffer = context.createBuffer(1, sampleCount, sampleRate);
  const samples = buffer.getChannelData(0);
  for (let burstIndex = 0; burstIndex < pattern.burstCount; burstIndex++) {
    samples.set(burst, burstIndex * stride);
  }
  return buffer;
}

/** Mono buffers whose onset is at sample 0. */
export function createToneBuffers(context: SampleContext) {
  return Object.fromEntries(
    Object.entries(PATTERNS).map(([tone, pattern]) => [
      tone,
      createBuffer(context, pattern),
    ]),
  ) as Record<Tone, SampleBuffer>;
}
