import {object, string} from 'yup';
import type {ObjectShape} from 'yup';
import {BREAK_MINUTES_RANGE, PRACTICE_ENDS_RANGE} from './commands';
import type {CommandType, IssuedCommand} from './commands';
import {FIELD_RANGES, SECONDS_RANGE} from './formatSchema';
import {parseWithSchema} from './parseWithSchema';
import {DETAILS, SIDES} from './session';
import {countSchema, emergencyIdsSchema, timeSchema} from './sessionSchema';

function createRangeSchema({min, max}: {min: number; max: number}) {
  return countSchema.required().min(min).max(max);
}

/** Far below a session's limit, so that counting on from it stays valid there. */
const counterSchema = countSchema.max(2 ** 48);

const arrowCount = createRangeSchema(FIELD_RANGES.arrowsPerEnd);

const FIELDS_BY_COMMAND: Record<CommandType, ObjectShape> = {
  start: {},
  next: {},
  pause: {},
  stop: {},
  done: {},
  skipToEnd: {endIndex: countSchema, detail: string().oneOf(DETAILS)},
  // An emergency is never stale, so it needs no `seq`.
  emergency: {seq: counterSchema, emergencyId: counterSchema},
  clearEmergency: {
    emergencyIds: emergencyIdsSchema.of(counterSchema.required()),
  },
  chooseFirstSide: {side: string().required().oneOf(SIDES)},
  finish: {},
  practice: {endCount: createRangeSchema(PRACTICE_ENDS_RANGE)},
  holdCollect: {},
  makeUp: {arrowCount},
  cancelMakeUp: {},
  restartWithArrows: {arrowCount},
  restartWithTime: {remainingSec: createRangeSchema(SECONDS_RANGE)},
  restartDetail: {},
  shootOff: {},
  startBreak: {minutes: createRangeSchema(BREAK_MINUTES_RANGE)},
};

const schemasByType = new Map(
  Object.entries(FIELDS_BY_COMMAND).map(([type, fields]) => [
    type,
    object({seq: counterSchema.required(), issuedAtMs: timeSchema, ...fields}),
  ]),
);

export function isCommandType(event: string): event is CommandType {
  return schemasByType.has(event);
}

/** The command in a network event; null if its payload is invalid. */
export function parseCommand(
  type: CommandType,
  payload: unknown,
): IssuedCommand | null {
  const schema = schemasByType.get(type);
  // JSON turns an undefined payload into null, and an emergency needs none.
  const fields = schema && parseWithSchema(schema, payload ?? {});
  // FIELDS_BY_COMMAND pairs each type with its fields, which TypeScript cannot see.
  return fields ? ({...fields, type} as IssuedCommand) : null;
}
