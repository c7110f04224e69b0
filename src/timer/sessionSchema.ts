import {array, boolean, number, object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import {MAX_EMERGENCY_IDS} from './emergency';
import {isLastEnd} from './ends';
import {isDrill, isHeadToHead} from './format';
import {FIELD_RANGES, formatSchema} from './formatSchema';
import {parseWithSchema} from './parseWithSchema';
import {getSegments, selectSegment} from './segments';
import {
  DETAILS,
  END_KINDS,
  isEndOver,
  isRunning,
  SESSION_STATES,
  SIDES,
  TRANSITIONS,
} from './session';
import type {Session} from './session';

/** Well above the longest phase, which is a break of one hour. */
const MAX_DURATION_MS = 7_200_000;

/** Small enough that adding a duration or an increment stays exact. */
const MAX_MAGNITUDE = 2 ** 50;

export const timeSchema = number()
  .strict()
  .min(-MAX_MAGNITUDE)
  .max(MAX_MAGNITUDE);

export const countSchema = timeSchema.integer().min(0);

export const emergencyIdsSchema = array(countSchema.required()).max(
  MAX_EMERGENCY_IDS,
);

const durationSchema = timeSchema.min(0).max(MAX_DURATION_MS);
const flagSchema = boolean().strict().required();
const sideSchema = string().oneOf(SIDES);

const fieldsSchema: ObjectSchema<Session> = object({
  id: string().strict().required().max(64),
  formatId: string().strict().required().max(64),
  format: formatSchema,
  state: string().required().oneOf(SESSION_STATES),
  hasStarted: flagSchema,
  seq: countSchema.required(),
  changedAtMs: timeSchema.required(),
  endKind: string().required().oneOf(END_KINDS),
  endIndex: countSchema.required(),
  extraEndIndex: countSchema.required(),
  practiceEndCount: countSchema.required(),
  segmentIndex: countSchema.required(),
  isWalkUp: flagSchema,
  detailOrder: array(string().required().oneOf(DETAILS)).required().max(2),
  currentDetail: string()
    .required()
    .oneOf([...DETAILS, 'none'] as const),
  arenaTurn: sideSchema.nullable().defined(),
  openingSide: sideSchema.required(),
  firstSide: sideSchema.required(),
  teamClockMs: object({
    A: durationSchema.required(),
    B: durationSchema.required(),
  })
    .nullable()
    .defined(),
  transition: string().required().oneOf(TRANSITIONS),
  phaseStartedAt: timeSchema.required(),
  phaseEndsAt: timeSchema.nullable().defined(),
  remainingMsAtPause: durationSchema.nullable().defined(),
  guardEndsAt: timeSchema.required(),
  breakEndsAt: timeSchema.nullable().defined(),
  isCollectHeld: flagSchema,
  isAwaitingMakeUp: flagSchema,
  makeUpArrowCount: countSchema.required().max(FIELD_RANGES.arrowsPerEnd.max),
  isEmergency: flagSchema,
  emergencyIds: emergencyIdsSchema.required(),
  clearedEmergencyIds: emergencyIdsSchema.required(),
  isIsolated: flagSchema,
}).required();

function isConsistent(session: Session): boolean {
  const {state, format} = session;
  const isRunningState = ['walkup', 'shooting', 'warning'].includes(state);
  const hasMakeUp = session.makeUpArrowCount > 0 || session.isAwaitingMakeUp;
  return [
    session.endIndex < format.ends,
    session.segmentIndex < getSegments(session).length,
    isRunning(session) === isRunningState,
    (session.remainingMsAtPause !== null) === (state === 'paused'),
    (session.teamClockMs !== null) === format.isAlternating,
    session.isEmergency === session.emergencyIds.length > 0,
    !(session.isEmergency && isRunningState),
    !(state === 'end_over' && isLastEnd(session)),
    !(hasMakeUp && (isDrill(format) || isHeadToHead(format))),
    state === 'idle' || session.breakEndsAt === null,
    state === 'idle' || !session.isAwaitingMakeUp,
  ].every(Boolean);
}

/** True if the colour, the signal and the shooter all describe one phase. */
function isPhaseConsistent(session: Session): boolean {
  const {state, transition, phaseStartedAt} = session;
  const endsAt = session.phaseEndsAt ?? session.breakEndsAt ?? phaseStartedAt;
  const isShooting = state === 'shooting' || state === 'warning';
  const {currentDetail, arenaTurn} = selectSegment(
    session,
    session.segmentIndex,
  );
  return [
    endsAt >= phaseStartedAt && endsAt - phaseStartedAt <= MAX_DURATION_MS,
    transition !== 'collect' || isEndOver(session),
    (transition !== 'shoot' && transition !== 'hold') || isShooting,
    !(session.isWalkUp && isShooting),
    isEndOver(session) || session.currentDetail === currentDetail,
    isEndOver(session) || session.arenaTurn === arenaTurn,
  ].every(Boolean);
}

/** A session from storage or the network; null unless it is safe to run. */
export function parseSession(input: unknown): Session | null {
  const session = parseWithSchema(fieldsSchema, input);
  return session && isConsistent(session) && isPhaseConsistent(session)
    ? session
    : null;
}
