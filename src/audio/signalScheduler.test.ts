import type {SampleContext, SampleSource} from '../services';
import {createSignalScheduler} from './signalScheduler';

test('signals follow an audio clock that restarts from 0', () => {
  const onsetsSec = new Map<SampleSource, number>();
  const context = {
    currentTime: 100,
    sampleRate: 8000,
    destination: {},
    createBuffer: (_channelCount, sampleCount) => ({
      getChannelData: () => new Float32Array(sampleCount),
    }),
    createBufferSource() {
      const source: SampleSource = {
        buffer: null,
        connect() {},
        start: whenSec => onsetsSec.set(source, whenSec),
        stop: () => onsetsSec.delete(source),
      };
      return source;
    },
  } satisfies SampleContext;
  const clock = {getNowMs: () => 0, startTimer: jest.fn()};
  const scheduler = createSignalScheduler(context, clock);
  const signals = [{key: 'shoot', atMs: 10_000, signal: 'shoot'} as const];
  scheduler.scheduleSignals(signals, 0);

  context.currentTime = 0;
  scheduler.readAudioClock();
  scheduler.scheduleSignals(signals, 2000);

  expect([...onsetsSec.values()]).toEqual([8]);
});
