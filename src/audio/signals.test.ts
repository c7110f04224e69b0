import {classifySamples} from '../../test/fakes/classifySamples';
import {createFakeSampleContext} from '../../test/fakes/fakeSampleContext';
import {createToneBuffers, selectTone} from './signals';

const SAMPLE_RATE = 48_000;
const {context} = createFakeSampleContext();
const buffers = createToneBuffers({...context, sampleRate: SAMPLE_RATE});

function getPeakLevel(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

test.each([
  ['walk_up', 'signal', 2],
  ['shoot', 'signal', 1],
  ['collect', 'signal', 3],
  ['emergency', 'signal', 5],
  ['halt', 'halt', 1],
  ['hold', 'signal', 1],
  ['rest', 'signal', 1],
  ['count_in', 'signal', 1],
  ['short_walk_up', 'signal', 2],
  ['short_shoot', 'signal', 1],
] as const)('%s is a %s of %i bursts', (signal, kind, burstCount) => {
  const samples = buffers[signal].getChannelData(0);

  expect(classifySamples(samples, SAMPLE_RATE)).toMatchObject({
    kind,
    burstCount,
  });
});

describe.each(Object.entries(buffers))('%s', (_signal, buffer) => {
  const samples = buffer.getChannelData(0);

  test('is at full level without clipping', () => {
    expect(getPeakLevel(samples)).toBeGreaterThan(0.95);
    expect(getPeakLevel(samples)).toBeLessThan(1);
  });

  test('is audible within its first millisecond', () => {
    expect(getPeakLevel(samples.subarray(0, 48))).toBeGreaterThan(0.1);
  });

  test('fades in and out', () => {
    expect(getPeakLevel(samples.subarray(0, 10))).toBeLessThan(0.05);
    expect(getPeakLevel(samples.subarray(-10))).toBeLessThan(0.05);
  });
});

test.each([
  ['walk_up', 1500, 'walk_up'],
  ['walk_up', 1000, 'short_walk_up'],
  ['walk_up', 800, undefined],
  ['shoot', 1000, 'short_shoot'],
  ['collect', Infinity, 'collect'],
  ['hold', 1000, 'hold'],
] as const)('%s, %d ms before another, has the tone %s', (...values) => {
  const [signal, intervalMs, expectedTone] = values;

  expect(selectTone(signal, intervalMs)).toBe(expectedTone);
});
