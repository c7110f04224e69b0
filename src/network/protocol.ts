/** The events of the LAN protocol, apart from the commands in the timer. */
import {array, object, string} from 'yup';
import type {InferType} from 'yup';
import {
  countSchema,
  nameSchema,
  parseSession,
  parseWithSchema,
  SIDES,
  timeSchema,
} from '../timer';
import type {Session} from '../timer';

export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 8420;
export const MAX_DISPLAY_COUNT = 8;
export const MAX_PAGE_COUNT = 8;

/** Either side shows "reconnecting" after this long without a packet. */
export const SILENCE_TIMEOUT_MS = 2500;

/** How long a client retries, and how long a display holds its slot. */
export const RECONNECT_TIMEOUT_MS = 60_000;

/** A display whose clock differs by more is on another clock than the group. */
export const MAX_CLOCK_CORRECTION_MS = 500;

/** The keys are the `reason` of the `refused` event. */
export const REFUSED_MESSAGES = {
  'Wrong code': 'Wrong code. Check the four digits on the display.',
  'already controlled':
    'This display is already controlled by another device. Remove that device on the display first.',
  'side taken': 'Another remote already has this side.',
  'not an arena': 'This display is not running an Arena format.',
  'too many attempts': 'Too many wrong codes. Wait a minute and try again.',
  'too many pages': `This display already serves ${MAX_PAGE_COUNT} computers or TVs.`,
  removed:
    'This device was removed on the display. It can link again after a minute. To be quicker, close the pairing screen there, then tap Pairing.',
  'protocol version':
    'The display runs another version of Linelight. Update both devices.',
  'invalid hello': 'The display did not understand this device.',
} as const;

export type RefusedReason = keyof typeof REFUSED_MESSAGES;

const CLIENT_ROLES = ['controller', 'arena_remote', 'display'] as const;
const PEER_STATUSES = ['connected', 'reconnecting', 'lost'] as const;

/** `display` is a browser that mirrors the timer. */
export type ClientRole = (typeof CLIENT_ROLES)[number];
export type PeerStatus = (typeof PEER_STATUSES)[number];

export const deviceIdSchema = string().strict().required().max(64);
const roleSchema = string().required().oneOf(CLIENT_ROLES);
const sideSchema = string().oneOf(SIDES);

export const helloSchema = object({
  deviceId: deviceIdSchema,
  name: nameSchema,
  role: roleSchema,
  code: string().defined(),
  arenaSide: sideSchema
    .nullable()
    .default(null)
    .test(
      'required-for-remote',
      'arenaSide is required for the role arena_remote',
      (side, {parent}) => parent.role !== 'arena_remote' || side !== null,
    ),
}).required();

export type Hello = InferType<typeof helloSchema>;

export const pingSchema = object({
  sentAtMs: timeSchema,
  /** To add to the display's clock as it was when this connection began. */
  clockOffsetMs: timeSchema,
  displayCount: countSchema,
  /** The arena sides that are linked to the controller's other displays. */
  arenaSides: array(sideSchema.required()).max(SIDES.length),
}).required();

export type Ping = InferType<typeof pingSchema>;

export const pongSchema = object({
  sentAtMs: timeSchema.required(),
  receivedAtMs: timeSchema.required(),
}).required();

export const refusedSchema = object({reason: string().required()}).required();

export const errorSchema = object({
  message: string().required(),
  seq: countSchema.required(),
}).required();

export type CommandError = InferType<typeof errorSchema>;

const peerSchema = object({
  name: nameSchema,
  role: roleSchema,
  arenaSide: sideSchema.nullable().defined(),
  status: string().required().oneOf(PEER_STATUSES),
});

export type Peer = InferType<typeof peerSchema>;

export const peersSchema = array(peerSchema)
  .required()
  .max(MAX_PAGE_COUNT + SIDES.length + 1);

/** Validates a payload that has a `session` beside the fields of `schema`. */
function parseWithSession<Fields extends object>(
  schema: Parameters<typeof parseWithSchema<Fields>>[0],
  payload: unknown,
): (Fields & {session: Session}) | null {
  if (typeof payload !== 'object' || !payload || !('session' in payload)) {
    return null;
  }
  const fields = parseWithSchema(schema, payload);
  const session = parseSession(payload.session);
  return fields && session && {...fields, session};
}

const okSchema = object({deviceId: deviceIdSchema, name: nameSchema});

export function parseOk(payload: unknown) {
  return parseWithSession(okSchema, payload);
}

const syncSchema = object({
  /** The display's `seq` as the controller last saw it. */
  baseSeq: countSchema,
  issuedAtMs: timeSchema,
});

export function parseSync(payload: unknown) {
  return parseWithSession(syncSchema, payload);
}

export type Sync = NonNullable<ReturnType<typeof parseSync>>;
