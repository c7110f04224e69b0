import type {
  SampleBuffer,
  SampleContext,
  SampleSource,
} from '../../src/services';
import {classifySamples, type SampleAnalysis} from './classifySamples';
import {getTestTimeMs} from './fakeProcess';

/** A sound in progress is described as it will be if nothing stops it. */
export interface Sound extends SampleAnalysis {
  /** The onset, on the scale of `getTestTimeMs`. */
  atMs: number;
  durationMs: number;
  isCutShort: boolean;
}

interface Playback {
  samples: Float32Array;
  sampleRate: number;
  startSec: number;
  stopSec: number;
  /** The last result of the analysis, which is too slow to repeat. */
  analysis?: {sampleCount: number; result: SampleAnalysis | null};
}

const SAMPLE_RATE = 24_000;
// Absorbs rounding when a source is stopped at the instant of its start.
const TIME_TOLERANCE_SEC = 1e-6;

/** A Web Audio context that records what reaches the speaker. */
export function createFakeSampleContext() {
  const destination = {};
  const playbacks: Playback[] = [];
  const sampleRatesByBuffer = new WeakMap<SampleBuffer, number>();
  // The start of each period in which the audio clock ran.
  let currentRun = {contextSec: 0, testTimeMs: getTestTimeMs()};
  const runs = [currentRun];
  let pausedAtSec: number | null = null;

  function getCurrentSec(): number {
    const elapsedMs = getTestTimeMs() - currentRun.testTimeMs;
    return pausedAtSec ?? currentRun.contextSec + elapsedMs / 1000;
  }

  function createBufferSource(): SampleSource {
    let playback: Playback | undefined;
    let isConnected = false;

    function stopPlayback(whenSec: number) {
      if (playback) {
        const stopSec = Math.max(whenSec, getCurrentSec());
        playback.stopSec = Math.min(playback.stopSec, stopSec);
      }
    }

    const source: SampleSource = {
      buffer: null,
      connect(target) {
        isConnected = target === destination;
      },
      start(whenSec) {
        if (playback || !(whenSec >= 0)) {
          throw new Error(`start(${whenSec}) is repeated or out of range`);
        }
        const {buffer} = source;
        playback = {
          samples: buffer?.getChannelData(0) ?? new Float32Array(),
          sampleRate:
            (buffer && sampleRatesByBuffer.get(buffer)) ?? SAMPLE_RATE,
          startSec: Math.max(whenSec, getCurrentSec()),
          stopSec: isConnected ? Infinity : 0,
        };
        playbacks.push(playback);
      },
      stop(whenSec) {
        if (!playback) {
          throw new Error('stop() was called before start()');
        }
        stopPlayback(whenSec);
      },
    };
    return source;
  }

  function describePlayback(playback: Playback): Sound[] {
    const {samples, sampleRate, startSec, stopSec} = playback;
    const toleranceSec = (pausedAtSec === null ? 1 : -1) * TIME_TOLERANCE_SEC;
    const sampleCount = Math.min(
      samples.length,
      Math.round((stopSec - startSec) * sampleRate),
    );
    if (startSec > getCurrentSec() + toleranceSec || sampleCount <= 0) {
      return [];
    }
    if (playback.analysis?.sampleCount !== sampleCount) {
      const audibleSamples = samples.subarray(0, sampleCount);
      const result = classifySamples(audibleSamples, sampleRate);
      playback.analysis = {sampleCount, result};
    }
    const {result} = playback.analysis;
    const run = runs.findLast(({contextSec}) => contextSec <= startSec);
    if (!result || !run) {
      return [];
    }
    return [
      {
        ...result,
        atMs: Math.round(run.testTimeMs + (startSec - run.contextSec) * 1000),
        durationMs: Math.round((sampleCount / sampleRate) * 1000),
        isCutShort: sampleCount < samples.length,
      },
    ];
  }

  const context: SampleContext = {
    get currentTime() {
      return getCurrentSec();
    },
    sampleRate: SAMPLE_RATE,
    destination,
    createBuffer(_channelCount, sampleCount, sampleRate) {
      const samples = new Float32Array(sampleCount);
      const buffer = {getChannelData: () => samples};
      sampleRatesByBuffer.set(buffer, sampleRate);
      return buffer;
    },
    createBufferSource,
  };

  function pause() {
    pausedAtSec = getCurrentSec();
  }

  return {
    context,
    getSounds: () => playbacks.flatMap(describePlayback),
    pause,
    resume() {
      currentRun = {contextSec: getCurrentSec(), testTimeMs: getTestTimeMs()};
      runs.push(currentRun);
      pausedAtSec = null;
    },
    close() {
      pause();
      playbacks.forEach(playback => {
        playback.stopSec = Math.min(playback.stopSec, getCurrentSec());
      });
    },
  };
}

export type FakeSampleContext = ReturnType<typeof createFakeSampleContext>;
