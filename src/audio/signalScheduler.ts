import type {Clock, SampleContext, SampleSource} from '../services';
import type {Signal} from '../timer';
import {isRepeat, MAX_LATENESS_MS, splitAtTime} from './cuePlan';
import type {PlannedSignal} from './cuePlan';
import {createToneBuffers, getToneDurationMs, selectTone} from './signals';
import type {Tone} from './signals';

// `currentTime` advances in steps of one hardware buffer, up to about 100 ms on
// Bluetooth. A smaller error than this is therefore not evidence of drift.
const DRIFT_TOLERANCE_MS = 150;
/** Within this time of its onset, a source is aligned exactly, at most once. */
const ALIGNMENT_WINDOW_MS = 1000;
const ALIGNMENT_TOLERANCE_MS = 1;
/** An audio clock that stands still for this long has been interrupted. */
const STALL_TIMEOUT_MS = 200;

interface Timing extends PlannedSignal {
  tone: Tone;
  /** The onset on the audio clock. */
  startSec: number;
  durationMs: number;
}

interface Playback extends Timing {
  source: SampleSource;
  /** The expected onset on the device clock. */
  startMs: number;
  isAligned: boolean;
}

function isLaterEvent(event: PlannedSignal, earlier: PlannedSignal): boolean {
  return event.key !== earlier.key && event.atMs > earlier.atMs;
}

/** Keeps the sources of `context` in step with a list of planned signals. */
export function createSignalScheduler(context: SampleContext, clock: Clock) {
  const buffers = createToneBuffers(context);
  let pending: Playback[] = [];
  let sounding: Playback | null = null;
  let lastStarted: PlannedSignal | null = null;
  let audioSec = context.currentTime;
  let audioAdvancedAtMs = clock.getNowMs();

  function getDelayMs(timing: Timing): number {
    return (timing.startSec - audioSec) * 1000;
  }

  function getEndSec(timing: Timing): number {
    return timing.startSec + timing.durationMs / 1000;
  }

  function isStalled(): boolean {
    return clock.getNowMs() - audioAdvancedAtMs >= STALL_TIMEOUT_MS;
  }

  function startPlayback(timing: Timing): Playback {
    const source = context.createBufferSource();
    source.buffer = buffers[timing.tone];
    source.connect(context.destination);
    source.start(timing.startSec);
    const delayMs = getDelayMs(timing);
    const startMs = clock.getNowMs() + delayMs;
    const isAligned = delayMs <= ALIGNMENT_WINDOW_MS;
    return {...timing, source, startMs, isAligned};
  }

  // Sources are stopped and never disconnected: the phone library frees only a
  // source that has finished, which a disconnected one never does.
  function stopPlayback(playback: Playback) {
    playback.source.stop(0);
  }

  function collectStartedPlaybacks() {
    for (const playback of pending) {
      if (playback.startSec <= audioSec) {
        sounding = playback;
        lastStarted = playback;
      }
    }
    pending = pending.filter(({startSec}) => startSec > audioSec);
    if (sounding && getEndSec(sounding) <= audioSec) {
      sounding = null;
    }
  }

  function isOnTime(playback: Playback, timing: Timing): boolean {
    const isAlignmentDue =
      !playback.isAligned && getDelayMs(timing) <= ALIGNMENT_WINDOW_MS;
    return (
      playback.key === timing.key &&
      playback.atMs === timing.atMs &&
      playback.tone === timing.tone &&
      Math.abs(playback.startSec - timing.startSec) * 1000 <=
        (isAlignmentDue ? ALIGNMENT_TOLERANCE_MS : DRIFT_TOLERANCE_MS)
    );
  }

  /**
   * Cut after one burst, the walk-up signal would mean "shoot". Nobody shoots
   * during a walk-up, so a halt can wait for it. An emergency cannot.
   */
  function getEarliestStartSec({signal}: PlannedSignal): number {
    return signal === 'halt' && sounding?.signal === 'walk_up'
      ? getEndSec(sounding)
      : audioSec;
  }

  function getTimings(signals: PlannedSignal[], nowMs: number): Timing[] {
    return signals.flatMap((planned, index) => {
      const onsetMs = Math.max(planned.atMs, nowMs);
      const intervalMs = (signals[index + 1]?.atMs ?? Infinity) - onsetMs;
      const tone = selectTone(planned.signal, intervalMs);
      const startSec = Math.max(
        audioSec + (onsetMs - nowMs) / 1000,
        getEarliestStartSec(planned),
      );
      return tone
        ? [{...planned, tone, startSec, durationMs: getToneDurationMs(tone)}]
        : [];
    });
  }

  function selectTimings(signals: PlannedSignal[], nowMs: number): Timing[] {
    const {due, upcoming} = splitAtTime(signals, nowMs);
    const isPlayable =
      due &&
      (nowMs - due.atMs <= MAX_LATENESS_MS ||
        getEarliestStartSec(due) > audioSec);
    const timings = getTimings(
      isPlayable ? [due, ...upcoming] : upcoming,
      nowMs,
    );
    // A signal repeats the previous one only if no other lay between them, even
    // one that was too late to play.
    if (due && lastStarted && isLaterEvent(due, lastStarted)) {
      lastStarted = null;
    }
    return timings.filter(
      timing => !(lastStarted && isRepeat(timing, lastStarted)),
    );
  }

  function replacePending(timings: Timing[]) {
    const outdated = pending;
    pending = timings.map(
      timing =>
        outdated.find(playback => isOnTime(playback, timing)) ??
        startPlayback(timing),
    );
    outdated
      .filter(playback => !pending.includes(playback))
      .forEach(stopPlayback);
    const [next] = pending;
    if (sounding && next && next.startSec < getEndSec(sounding)) {
      sounding.source.stop(next.startSec);
      sounding.durationMs = (next.startSec - sounding.startSec) * 1000;
    }
    collectStartedPlaybacks();
  }

  return {
    isStalled,
    getSoundingSignal: () => sounding?.signal ?? null,

    /**
     * Call this before the other methods. If an interruption has held up a
     * signal, stops it so that its remainder cannot play late, and returns it.
     */
    readAudioClock(): Signal | null {
      const {currentTime} = context;
      if (currentTime !== audioSec) {
        audioSec = currentTime;
        audioAdvancedAtMs = clock.getNowMs();
      }
      collectStartedPlaybacks();
      if (!sounding) {
        return null;
      }
      const {signal, startMs} = sounding;
      const lagMs = clock.getNowMs() + getDelayMs(sounding) - startMs;
      if (lagMs <= MAX_LATENESS_MS) {
        return null;
      }
      stopPlayback(sounding);
      sounding = null;
      return signal;
    },

    /** Replaces all pending signals. `nowMs` is on the session clock. */
    scheduleSignals(signals: PlannedSignal[], nowMs: number) {
      replacePending(isStalled() ? [] : selectTimings(signals, nowMs));
    },

    /** Plays `signal` at once, in place of every other. */
    playSignal(signal: Signal, nowMs: number) {
      const planned = {key: 'unplanned', atMs: nowMs, signal};
      replacePending(getTimings([planned], nowMs));
    },
  };
}

export type SignalScheduler = ReturnType<typeof createSignalScheduler>;
