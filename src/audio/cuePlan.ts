import {advanceSession, getCues} from '../timer';
import type {Cue, Phrase, Session, Signal} from '../timer';
import {getToneDurationMs} from './signals';

/** A cue that is later than this is dropped. */
export const MAX_LATENESS_MS = 500;

/** Two devices can give the same event times that differ by less than this. */
const REPEAT_WINDOW_MS = 1000;

/** Covers the longest end, a 24-arrow set. A drill is planned as it proceeds. */
const MAX_SIGNAL_COUNT = 32;

interface PlannedEvent {
  /** Equal for two versions of the same event, whatever their times. */
  key: string;
  /** On the session clock. */
  atMs: number;
}

export interface PlannedSignal extends PlannedEvent {
  signal: Signal;
}

export interface PlannedPhrase extends PlannedEvent {
  phrase: Phrase;
}

/** Both lists are in order of time. */
interface CuePlan {
  signals: PlannedSignal[];
  phrases: PlannedPhrase[];
}

export function isRepeat(event: PlannedEvent, earlier: PlannedEvent): boolean {
  return (
    event.key === earlier.key &&
    Math.abs(event.atMs - earlier.atMs) < REPEAT_WINDOW_MS
  );
}

/** The latest event that is due, however late, and the events still to come. */
export function splitAtTime<Event extends PlannedEvent>(
  events: readonly Event[],
  nowMs: number,
): {due: Event | undefined; upcoming: Event[]} {
  const upcoming = events.filter(event => event.atMs > nowMs);
  return {due: events[events.length - upcoming.length - 1], upcoming};
}

function planSignal({atMs, signal, phrases}: Cue, phase: Session) {
  // A count-in repeats each second, and an arena turn can be shorter than one.
  const variant = signal === 'count_in' ? phrases[0] : phase.arenaTurn;
  return signal ? [{key: `${signal} ${variant}`, atMs, signal}] : [];
}

function planPhrases({atMs, signal, phrases}: Cue): PlannedPhrase[] {
  return phrases.map(phrase => {
    // A signal would mask a phrase, so only urgent ones are spoken over it.
    const isUrgent = phrase === 'stop' || typeof phrase === 'number';
    const delayMs = signal && !isUrgent ? getToneDurationMs(signal) : 0;
    return {key: String(phrase), atMs: atMs + delayMs, phrase};
  });
}

/** From the start of the current phase of `session` up to the next command. */
export function planCues(session: Session | null): CuePlan {
  const plan: CuePlan = {signals: [], phrases: []};
  let phase = session;
  while (phase && plan.signals.length < MAX_SIGNAL_COUNT) {
    const phaseEndMs = phase.phaseEndsAt ?? Infinity;
    for (const cue of getCues(phase, phaseEndMs - 1)) {
      plan.signals.push(...planSignal(cue, phase));
      plan.phrases.push(
        ...planPhrases(cue).filter(({atMs}) => atMs < phaseEndMs),
      );
    }
    phase = phaseEndMs === Infinity ? null : advanceSession(phase, phaseEndMs);
  }
  return plan;
}
