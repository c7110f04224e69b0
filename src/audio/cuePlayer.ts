import type {AudioOutput, Clock, Speech, Unsubscribe} from '../services';
import {advanceSession, EMERGENCY_SOUND, type Session} from '../timer';
import {createAnnouncer} from './announcer';
import {MAX_LATENESS_MS, planCues} from './cuePlan';
import {getToneDurationMs} from './signals';
import {createSignalScheduler, type SignalScheduler} from './signalScheduler';

export type SoundMode = 'voice' | 'beep' | 'silent';

export interface CuePlayer {
  /**
   * Starts the audio output. If that fails it rejects, and the player tries
   * again for as long as it has cues to sound.
   */
  open(): Promise<void>;
  /** Ends all sound and releases the output. */
  close(): Promise<void>;
  /** The default is `beep`. An emergency sounds in every mode. */
  setSoundMode(mode: SoundMode): void;
  /** `tag` is a BCP 47 tag. One that has no phrases selects English. */
  setLanguage(tag: string): void;
  /**
   * Call this when the session or its clock changes, and on foregrounding. It is
   * idempotent. With `isRestored`, an emergency in `session` makes no sound.
   */
  update(session: Session | null, options?: {isRestored?: boolean}): void;
  /**
   * Plays the walk-up signal, in any mode, and resolves after it. Plays nothing
   * while a session has cues to sound. Rejects if the output cannot be opened.
   */
  playTest(): Promise<void>;
}

interface Dependencies {
  audio: AudioOutput;
  speech?: Speech;
  clock: Clock;
  /** The time on the clock that the session's times refer to. */
  getSessionNowMs(): number;
}

/** How often the audio clock is checked for drift and interruptions. */
const CHECK_INTERVAL_MS = 250;
const STALLED_CHECK_INTERVAL_MS = 50;
const OPEN_RETRY_DELAY_MS = 1000;
/** Lets the test's phrase, or a Bluetooth buffer, end before the output closes. */
const TEST_TAIL_MS = 2000;

/**
 * Sounds a session's cues. Signals are scheduled ahead on the audio clock, so
 * they are exact and sound even if JS timers stop. Phrases use timers.
 */
export function createCuePlayer(dependencies: Dependencies): CuePlayer {
  const {audio, speech, clock, getSessionNowMs} = dependencies;
  const announcer = createAnnouncer(speech);
  const knownEmergencyIds = new Set<number>();
  let soundMode: SoundMode = 'beep';
  let session: Session | null = null;
  let plan = planCues(null);
  let isEmergencyDue = false;
  let isOpen = false;
  let scheduler: SignalScheduler | null = null;
  let openingOutput: Promise<void> | null = null;
  let runningTest: Promise<void> | null = null;
  let unsubscribeFromRestart: Unsubscribe | undefined;
  let cancelCheck: Unsubscribe | undefined;

  function setSession(nextSession: Session | null, nowMs: number) {
    const current = nextSession && advanceSession(nextSession, nowMs);
    if (current !== session) {
      session = current;
      plan = planCues(current);
    }
  }

  function hasCuesToSound(nowMs: number): boolean {
    const isAhead = ({atMs}: {atMs: number}) => nowMs - atMs <= MAX_LATENESS_MS;
    return isOpen && (isEmergencyDue || plan.signals.some(isAhead));
  }

  function soundCues(output: SignalScheduler, nowMs: number) {
    const abortedSignal = output.readAudioClock();
    isEmergencyDue =
      (isEmergencyDue || abortedSignal === 'emergency') &&
      session?.isEmergency === true;
    const isAudible = isOpen && !output.isStalled();
    if (isAudible && isEmergencyDue) {
      isEmergencyDue = false;
      output.playSignal('emergency', nowMs);
      EMERGENCY_SOUND.phrases.forEach(announcer.speakPhrase);
    }
    const hasSignals = isOpen && soundMode !== 'silent';
    output.scheduleSignals(hasSignals ? plan.signals : [], nowMs);
    announcer.speakDuePhrase(isAudible ? plan.phrases : [], nowMs);
  }

  function synchronizeOutput() {
    cancelCheck?.();
    const nowMs = getSessionNowMs();
    setSession(session, nowMs);
    announcer.setEnabled(scheduler !== null && soundMode === 'voice');
    if (!scheduler) {
      if (hasCuesToSound(nowMs)) {
        cancelCheck = clock.startTimer(OPEN_RETRY_DELAY_MS, retryOpening);
      }
      return;
    }
    soundCues(scheduler, nowMs);
    if (hasCuesToSound(nowMs) || scheduler.getSoundingSignal()) {
      const nextPhrase = plan.phrases.find(({atMs}) => atMs > nowMs);
      const delayMs = Math.min(
        scheduler.isStalled() ? STALLED_CHECK_INTERVAL_MS : CHECK_INTERVAL_MS,
        Math.ceil((nextPhrase?.atMs ?? Infinity) - nowMs),
      );
      cancelCheck = clock.startTimer(delayMs, synchronizeOutput);
    }
  }

  function openOutput(): Promise<void> {
    // The comparisons detect a `close` that came while the output was opening.
    const opening: Promise<void> = audio.open().then(
      context => {
        if (openingOutput === opening) {
          scheduler = createSignalScheduler(context, clock);
          unsubscribeFromRestart = audio.subscribeToRestart(synchronizeOutput);
        }
      },
      error => {
        if (openingOutput === opening) {
          openingOutput = null;
          throw error;
        }
      },
    );
    return opening;
  }

  async function acquireOutput() {
    openingOutput ??= openOutput();
    try {
      await openingOutput;
    } finally {
      synchronizeOutput();
    }
  }

  function retryOpening() {
    // `open` has already reported the failure.
    acquireOutput().catch(() => {});
  }

  async function releaseOutput() {
    const isReleasable = !isOpen && !runningTest && openingOutput !== null;
    if (isReleasable) {
      unsubscribeFromRestart?.();
      openingOutput = null;
      scheduler = null;
    }
    synchronizeOutput();
    if (isReleasable) {
      await audio.close();
    }
  }

  function waitFor(delayMs: number) {
    return new Promise<void>(resolve => clock.startTimer(delayMs, resolve));
  }

  function isSessionAudible(): boolean {
    const isEmergency = isOpen && session?.isEmergency === true;
    return isEmergency || hasCuesToSound(getSessionNowMs());
  }

  // Of the counted signals, only this one tells nobody to shoot or to collect.
  async function soundTest() {
    await acquireOutput();
    if (isSessionAudible() || scheduler?.getSoundingSignal()) {
      return;
    }
    const sessionAtStart = session;
    scheduler?.playSignal('walk_up', getSessionNowMs());
    await waitFor(getToneDurationMs('walk_up'));
    if (session === sessionAtStart) {
      announcer.speakPhrase('walk_up');
    }
    await waitFor(TEST_TAIL_MS);
  }

  return {
    open() {
      isOpen = true;
      return acquireOutput();
    },
    close() {
      isOpen = false;
      return releaseOutput();
    },
    setSoundMode(mode) {
      soundMode = mode;
      synchronizeOutput();
    },
    setLanguage: announcer.setLanguage,
    update(nextSession, {isRestored = false} = {}) {
      for (const id of nextSession?.emergencyIds ?? []) {
        isEmergencyDue ||= !isRestored && !knownEmergencyIds.has(id);
        knownEmergencyIds.add(id);
      }
      setSession(nextSession, getSessionNowMs());
      synchronizeOutput();
    },
    playTest() {
      runningTest ??= soundTest().finally(() => {
        runningTest = null;
        return releaseOutput();
      });
      return runningTest;
    },
  };
}
