import {advanceSession} from './advance';
import {isDrill} from './format';
import {findNextSegmentIndex} from './segments';
import type {Session, Transition} from './session';

/** `walk_up` is two blasts, `shoot` one, `collect` three, `emergency` five. */
export type Signal =
  | 'walk_up'
  | 'shoot'
  | 'collect'
  | 'emergency'
  | 'halt'
  | 'hold'
  | 'rest'
  | 'count_in';

const COUNTDOWN_SECONDS = [30, 10, 5, 4, 3, 2, 1] as const;
const COUNT_IN_SECONDS = [3, 2, 1] as const;

/** A count-in stays clear of the signal that opens its phase. */
const COUNT_IN_CLEARANCE_MS = 2000;

export type Phrase =
  'walk_up' | 'stop' | 'hold' | 'rest' | (typeof COUNTDOWN_SECONDS)[number];

export interface Cue {
  /** On the session clock. */
  atMs: number;
  signal: Signal | null;
  /** Spoken in this order, in voice mode. */
  phrases: readonly Phrase[];
}

type Sound = Omit<Cue, 'atMs'>;

/** Due once for each id in `emergencyIds`, when a device first learns it. */
export const EMERGENCY_SOUND: Sound = {signal: 'emergency', phrases: ['stop']};

const TRANSITION_SOUNDS: Record<Transition, Sound | null> = {
  walk_up: {signal: 'walk_up', phrases: ['walk_up']},
  detail_change: {signal: 'walk_up', phrases: ['stop', 'walk_up']},
  shoot: {signal: 'shoot', phrases: []},
  hold: {signal: 'hold', phrases: ['hold']},
  rest: {signal: 'rest', phrases: ['rest']},
  collect: {signal: 'collect', phrases: ['stop']},
  make_up_wait: {signal: 'walk_up', phrases: ['stop']},
  halt: {signal: 'halt', phrases: ['stop']},
  silent: null,
};

function getCountCues(session: Session): Cue[] {
  const {state, phaseStartedAt, phaseEndsAt} = session;
  if (phaseEndsAt === null) {
    return [];
  }
  const createCue = (signal: Signal | null, seconds: Phrase & number): Cue => ({
    atMs: phaseEndsAt - seconds * 1000,
    signal,
    phrases: [seconds],
  });
  if (state !== 'walkup') {
    return COUNTDOWN_SECONDS.map(seconds => createCue(null, seconds)).filter(
      cue => cue.atMs > phaseStartedAt,
    );
  }
  const isBeforeHold =
    isDrill(session.format) &&
    (session.isWalkUp || findNextSegmentIndex(session) !== null);
  return isBeforeHold
    ? COUNT_IN_SECONDS.map(seconds => createCue('count_in', seconds)).filter(
        cue => cue.atMs >= phaseStartedAt + COUNT_IN_CLEARANCE_MS,
      )
    : [];
}

function getPhaseCues(session: Session): Cue[] {
  const sound = TRANSITION_SOUNDS[session.transition];
  const openingCues = sound ? [{...sound, atMs: session.phaseStartedAt}] : [];
  return [...openingCues, ...getCountCues(session)];
}

/**
 * In order of time, every cue from the start of the current phase (so the first
 * ones may be past) to `untilMs`, supposing that no command arrives. During an
 * emergency there is none.
 */
export function getCues(session: Session, untilMs: number): Cue[] {
  if (session.isEmergency) {
    return [];
  }
  let phase = session;
  const cues = getPhaseCues(phase);
  while (phase.phaseEndsAt !== null && phase.phaseEndsAt <= untilMs) {
    phase = advanceSession(phase, phase.phaseEndsAt);
    cues.push(...getPhaseCues(phase));
  }
  return cues.filter(cue => cue.atMs <= untilMs);
}
