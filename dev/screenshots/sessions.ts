/** One session for each look that a timer can have. */
import {
  advanceSession,
  applyCommand,
  BUILT_IN_FORMATS,
  createSession,
  shiftSession,
  type Command,
  type Session,
} from '../../src/timer';

/** A command, or a number of seconds to wait. */
type HistoryEvent = Command | number;
type History = [keyof typeof BUILT_IN_FORMATS, ...HistoryEvent[]];

const START: Command = {type: 'start'};
const PAUSE: Command = {type: 'pause'};
const END_3: Command = {type: 'skipToEnd', endIndex: 2};
const END_12: Command = {type: 'skipToEnd', endIndex: 11};
const SHOOTING: History = ['individual_indoor', END_3, START, 43];
const AWAITING_MAKE_UP: History = [...SHOOTING, {type: 'holdCollect'}, 230];
const MATCH_OVER: History = ['match', START, 140, {type: 'finish'}, 3];

const HISTORIES = {
  ready: ['individual_indoor'],
  'walk-up': ['individual_indoor', END_3, START, 3],
  shooting: SHOOTING,
  'three-digits': ['individual_outdoor', END_12, START, 42],
  warning: ['individual_indoor', END_3, START, 232],
  collect: ['individual_indoor', END_3, START, 270],
  paused: [...SHOOTING, PAUSE],
  stopped: [...SHOOTING, {type: 'stop'}, 3],
  finished: ['individual_outdoor', END_12, START, 510],
  practice: ['individual_indoor', {type: 'practice', endCount: 2}, START, 43],
  'make-up-hold': [...SHOOTING, {type: 'holdCollect'}],
  'make-up-wait': AWAITING_MAKE_UP,
  'make-up': [...AWAITING_MAKE_UP, {type: 'makeUp', arrowCount: 2}, 20],
  break: [...SHOOTING, 230, {type: 'startBreak', minutes: 15}, 28],
  team: ['team', START, 43],
  'team-alternating': ['team_alternating', START, 30, {type: 'next'}, 6],
  'match-ready': ['match'],
  match: ['match', END_3, START, 56],
  'match-paused': ['match', START, 36, PAUSE],
  'match-over': MATCH_OVER,
  'shoot-off': [...MATCH_OVER, {type: 'shootOff'}, 3, START, 13],
  'drill-ready': ['pyramid'],
  hold: ['pyramid', START, 26],
  rest: ['pyramid', START, 17],
  'drill-paused': ['pyramid', START, 26, PAUSE],
  'drill-done': ['pyramid', START, 120],
  'arena-ready': ['arena'],
  'arena-walk-up': ['arena', START, 3],
  'arena-turn-a': ['arena', START, 16],
  'arena-turn-b': ['arena', START, 36],
  'arena-set-over': ['arena', START, 140],
  'arena-over': ['arena', START, 140, {type: 'finish'}, 3],
  // Last, since a device keeps an emergency whatever session it receives next.
  emergency: [...SHOOTING, {type: 'emergency'}],
} satisfies Record<string, History>;

export type SessionName = keyof typeof HISTORIES;

export const SESSION_NAMES = Object.keys(HISTORIES) as SessionName[];

/** Replays the history of `name` so that it ends at `nowMs`. */
export function createSampleSession(
  name: SessionName,
  nowMs: number,
  adaptName: (formatName: string) => string,
): Session {
  const [formatId, ...events]: History = HISTORIES[name];
  const format = BUILT_IN_FORMATS[formatId];
  let session = createSession({...format, name: adaptName(format.name)}, 0);
  let elapsedMs = 0;
  for (const event of events) {
    if (typeof event === 'number') {
      elapsedMs += event * 1000;
      session = advanceSession(session, elapsedMs);
      continue;
    }
    const result = applyCommand(session, event, elapsedMs);
    if (result.refusal) {
      throw new Error(
        `Session "${name}" refused "${event.type}": ${result.refusal}`,
      );
    }
    session = result.session;
  }
  const changedAtMs = Math.floor(nowMs);
  return {...shiftSession(session, changedAtMs - elapsedMs), changedAtMs};
}
