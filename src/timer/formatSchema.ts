import {
  boolean,
  lazy,
  mixed,
  number,
  object,
  string,
  ValidationError,
} from 'yup';
import type {ISchema} from 'yup';
import {FIELDS_BY_KIND, FORMAT_KINDS, UNUSED_FIELD_VALUES} from './format';
import type {Format, FormatField, FormatKind, NumberField} from './format';
import {
  explainInvalidNumber,
  getNameKey,
  getNameLength,
  MAX_NAME_LENGTH,
  normalizeName,
  parseWholeNumber,
} from './typedInput';

export const SECONDS_RANGE = {min: 1, max: 600};

export const FIELD_RANGES: Record<NumberField, {min: number; max: number}> = {
  walkUpSec: SECONDS_RANGE,
  shootSec: SECONDS_RANGE,
  warnSec: SECONDS_RANGE,
  arrowsPerEnd: {min: 1, max: 12},
  ends: {min: 1, max: 50},
  perArrowSec: SECONDS_RANGE,
  holdSec: SECONDS_RANGE,
  restSec: SECONDS_RANGE,
  reps: {min: 1, max: 100},
  pyramidStart: SECONDS_RANGE,
  pyramidStep: SECONDS_RANGE,
  pyramidPeak: SECONDS_RANGE,
};

/** The name of a format or a device. */
export const nameSchema = string()
  .transform(value =>
    typeof value === 'string' ? normalizeName(value) : value,
  )
  .required('Enter a name')
  .test(
    'length',
    `Use ${MAX_NAME_LENGTH} characters at most`,
    name => getNameLength(name ?? '') <= MAX_NAME_LENGTH,
  );

/** Accepts a number, or text as people type one. */
function createNumberSchema({min, max}: {min: number; max: number}) {
  const rangeMessage = `Enter a number from ${min} to ${max}`;
  return number()
    .transform((_, input) =>
      typeof input === 'string' ? parseWholeNumber(input) : input,
    )
    .typeError(({originalValue}) => explainInvalidNumber(`${originalValue}`))
    .required(explainInvalidNumber(''))
    .min(min, rangeMessage)
    .max(max, rangeMessage)
    .integer('Enter a whole number');
}

function createFieldSchema(field: FormatField): ISchema<unknown> {
  switch (field) {
    case 'rotation':
      return string()
        .required()
        .oneOf(['none', 'ab_cd'])
        .test(
          'not-alternating',
          'Alternating teams shoot without AB/CD',
          (rotation, {parent}) => rotation === 'none' || !parent.isAlternating,
        );
    case 'isAlternating':
      return boolean().default(false);
    // The negated comparisons pass while the other field is not a number.
    case 'warnSec':
      return createNumberSchema(FIELD_RANGES[field]).test(
        'below-shooting-time',
        'The warning must be shorter than the shooting time',
        (warnSec, {parent}) => !(warnSec >= parent.shootSec),
      );
    case 'pyramidPeak':
      return createNumberSchema(FIELD_RANGES[field]).test(
        'at-least-start',
        'The peak must be at least the start hold',
        (peakSec, {parent}) => !(peakSec < parent.pyramidStart),
      );
    default:
      return createNumberSchema(FIELD_RANGES[field]);
  }
}

const identitySchema = object({
  id: string().strict().required().max(64),
  name: nameSchema.test(
    'unique',
    'You already have a format with this name',
    (name, {options}) => !options.context?.usedNameKeys?.has(getNameKey(name)),
  ),
  kind: string().required().oneOf(FORMAT_KINDS),
  builtIn: boolean().required(),
}).required();

function createKindSchema(kind: FormatKind) {
  const fields = Object.entries(UNUSED_FIELD_VALUES).map(([name, value]) => {
    const field = FIELDS_BY_KIND[kind].find(usedField => usedField === name);
    const schema = field
      ? createFieldSchema(field)
      : mixed()
          .nullable()
          .default(value)
          .transform(() => value);
    return [name, schema];
  });
  return identitySchema.shape(Object.fromEntries(fields));
}

const schemasByKind = new Map<unknown, ISchema<unknown>>(
  FORMAT_KINDS.map(kind => [kind, createKindSchema(kind)]),
);

/**
 * Validates a format from the editor, storage or the network. Fields that its
 * kind does not use are reset. Yup cannot infer the type of a computed shape.
 */
export const formatSchema = lazy(
  value =>
    (schemasByKind.get(value?.kind) ?? identitySchema) as ISchema<Format>,
);

/** A format as an editor holds it, with numbers as typed text. */
export type FormatDraft = Omit<Format, NumberField> &
  Record<NumberField, string>;

export type FormatErrors = Partial<Record<keyof Format, string>>;

/** `format` is null if there are errors. */
export function validateFormatDraft(
  draft: FormatDraft | Format,
  customFormats: readonly Format[],
): {format: Format | null; errors: FormatErrors} {
  const usedNameKeys = new Set(
    customFormats
      .filter(format => format.id !== draft.id)
      .map(format => getNameKey(format.name)),
  );
  try {
    const format = formatSchema.validateSync(draft, {
      abortEarly: false,
      stripUnknown: true,
      context: {usedNameKeys},
    });
    return {format, errors: {}};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    // Reversed, so that the first error of each field is the one that stays.
    const entries = error.inner.map(({path, message}) => [path, message]);
    return {format: null, errors: Object.fromEntries(entries.reverse())};
  }
}
