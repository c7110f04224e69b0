import type {Detail, Session, Side} from './session';

export const BREAK_MINUTES_RANGE = {min: 1, max: 60};
export const PRACTICE_ENDS_RANGE = {min: 0, max: 20};
export const RESTART_STEP_SEC = 5;

export type Command =
  | {type: 'start'}
  | {type: 'next'}
  | {type: 'pause'}
  | {type: 'stop'}
  | {type: 'done'}
  /** Without `endIndex`, finishes the current end with three signals. */
  | {type: 'skipToEnd'; endIndex?: number; detail?: Detail}
  /** Resending the same `emergencyId` raises the emergency only once. */
  | {type: 'emergency'; emergencyId?: number}
  /** Clears the ids that the sender saw; all of them if it names none. */
  | {type: 'clearEmergency'; emergencyIds?: number[]}
  | {type: 'chooseFirstSide'; side: Side}
  /** Ends the round or match early, between ends. */
  | {type: 'finish'}
  /** Sets how many practice ends are still to shoot. 0 goes to scoring. */
  | {type: 'practice'; endCount: number}
  | {type: 'holdCollect'}
  | {type: 'makeUp'; arrowCount: number}
  /** Withdraws `holdCollect`; if the line is waiting, sounds three signals. */
  | {type: 'cancelMakeUp'}
  /** The three restarts of a paused phase. `start` uses the frozen time. */
  | {type: 'restartWithArrows'; arrowCount: number}
  | {type: 'restartWithTime'; remainingSec: number}
  | {type: 'restartDetail'}
  | {type: 'shootOff'}
  /** `stop` ends a break early. */
  | {type: 'startBreak'; minutes: number};

export type CommandType = Command['type'];

export type CommandOfType<Type extends CommandType> = Extract<
  Command,
  {type: Type}
>;

/** What a remote device adds to a command. A local tap has none of it. */
export interface CommandOrigin {
  seq?: number;
  issuedAtMs?: number;
  /** The side of the arena remote that sent it. Set by the receiver. */
  remoteSide?: Side;
}

export type IssuedCommand = Command & CommandOrigin;

/** The keys are the `message` of the protocol's `error` event. */
export const REFUSAL_MESSAGES = {
  stale: 'Someone else pressed first. Check the timer and try again.',
  expired: 'That press arrived too late, so it was ignored.',
  emergency: 'Clear the emergency stop first.',
  'too soon': 'That phase has only just begun. Press again in a moment.',
  'last second': 'The end is in its last second.',
  'not your turn': 'It is not your turn.',
  'walk-up': 'The walk-up is still running.',
  'awaiting make-up': 'Give or cancel the make-up arrows first.',
  'out of range': 'That number does not fit this format.',
  'not applicable': 'That does not apply right now.',
} as const;

export type Refusal = keyof typeof REFUSAL_MESSAGES;

/** The changed session, or why nothing changed. */
export type Outcome = Session | Refusal;
