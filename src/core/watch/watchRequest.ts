import {object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import {countSchema, parseWithSchema, timeSchema} from '../../timer';
import type {Refusal} from '../../timer';
import type {WatchRequest} from './messages';

/** The watch's estimate of `issuedAtMs` is early by the link's one-way delay. */
const REQUEST_EXPIRY_MS = 1500;

/** A late Pause or Stop is still useful, but not in a phase long after. */
const HALT_EXPIRY_MS = 5000;

const requestSchema: ObjectSchema<WatchRequest> = object({
  type: string()
    .required()
    .oneOf(['refresh', 'start', 'next', 'pause', 'stop', 'emergency'] as const),
  seq: countSchema.required(),
  issuedAtMs: timeSchema.required(),
})
  .json()
  .required();

export function parseWatchRequest(message: string): WatchRequest | null {
  return parseWithSchema(requestSchema, message);
}

/** `nowMs` is on the device clock. Null if the request may take effect. */
export function checkWatchRequest(
  {type, seq, issuedAtMs}: WatchRequest,
  sessionSeq: number,
  nowMs: number,
): Refusal | null {
  const delayMs = nowMs - issuedAtMs;
  if (type === 'emergency') {
    return null;
  }
  if (type === 'pause' || type === 'stop') {
    return delayMs > HALT_EXPIRY_MS ? 'expired' : null;
  }
  if (seq !== sessionSeq) {
    return 'stale';
  }
  return delayMs > REQUEST_EXPIRY_MS ? 'expired' : null;
}
