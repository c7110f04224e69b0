import {array, boolean, number, object, string} from 'yup';
import {VOICE_LANGUAGES} from '../../audio';
import {deviceIdSchema, isValidPort, MAX_DISPLAY_COUNT} from '../../network';
import {
  formatSchema,
  nameSchema,
  parseSession,
  parseWithSchema,
  timeSchema,
} from '../../timer';
import type {SavedTimer} from '../slices/resume.slice';

/** `state` holds what could be read. `isWhole` is false if anything could not. */
export interface ParsedRecord<State> {
  state: State | null;
  isWhole: boolean;
}

/** The fields of a stored record, as JSON values. */
export type StoredFields = Record<string, unknown>;

const settingsSchema = object({
  soundMode: string()
    .required()
    .oneOf(['voice', 'beep', 'silent'] as const),
  voiceLang: string()
    .required()
    .oneOf(VOICE_LANGUAGES.map(language => language.tag)),
  keepAwake: boolean().required(),
  isAwakeBetweenRounds: boolean().required(),
  isControllerSoundOn: boolean().required(),
  lastFormatId: string().nullable().defined(),
});

const identitySchema = object({deviceId: deviceIdSchema, name: nameSchema});

const knownDisplaySchema = identitySchema.shape({
  target: object({
    hosts: array(string().required()).required().min(1),
    port: number().required().test('port', 'port is invalid', isValidPort),
    code: string().required().length(4),
  }).required(),
});

const rememberedDeviceSchema = knownDisplaySchema.shape({
  lastSeen: timeSchema.required(),
});

const savedTimerSchema = object({
  role: string()
    .required()
    .oneOf(['simple', 'display', 'controller'] as const),
  clockOffsetMs: timeSchema.required(),
  displays: array(knownDisplaySchema).required().max(MAX_DISPLAY_COUNT),
  isServingPages: boolean().required(),
});

function toRecord<State>(state: State | null): ParsedRecord<State> {
  return {state, isWhole: state !== null};
}

/** Keeps the valid items, so that one damaged item does not cost the rest. */
function parseItems<Item>(
  schema: Parameters<typeof parseWithSchema<Item>>[0],
  input: unknown,
) {
  const inputs: unknown[] = Array.isArray(input) ? input : [];
  const items = inputs.flatMap(item => parseWithSchema(schema, item) ?? []);
  return {items, isWhole: inputs === input && items.length === inputs.length};
}

export function parseSettingsRecord(fields: StoredFields) {
  return toRecord(parseWithSchema(settingsSchema, fields));
}

export function parseIdentityRecord(fields: StoredFields) {
  const isUnassigned = fields.deviceId === '';
  return isUnassigned
    ? {state: null, isWhole: true}
    : toRecord(parseWithSchema(identitySchema, fields));
}

export function parseFormatsRecord(fields: StoredFields) {
  const {items, isWhole} = parseItems(formatSchema, fields.customFormats);
  return {state: {customFormats: items}, isWhole};
}

export function parseDevicesRecord(fields: StoredFields) {
  const {items, isWhole} = parseItems(
    rememberedDeviceSchema,
    fields.remembered,
  );
  return {state: {remembered: items}, isWhole};
}

export function parseResumeRecord({
  saved,
}: StoredFields): ParsedRecord<{saved: SavedTimer | null}> {
  if (saved === null) {
    return toRecord({saved});
  }
  const fields = parseWithSchema(savedTimerSchema, saved);
  const session = parseSession(Object(saved).session);
  return toRecord(fields && session && {saved: {...fields, session}});
}
