/** Converts formats to the values of the editor's form. */
import {
  BUILT_IN_FORMATS,
  FIELD_RANGES,
  FIELDS_BY_KIND,
  getNameKey,
  isTeam,
  MAX_NAME_LENGTH,
  truncateName,
  UNUSED_FIELD_VALUES,
  validateFormatDraft,
} from '../../timer';
import type {
  Format,
  FormatDraft,
  FormatField,
  FormatKind,
  NumberField,
} from '../../timer';

export type TypedField = 'name' | NumberField;

const ALL_FIELDS = Object.keys(UNUSED_FIELD_VALUES) as FormatField[];
const NUMBER_FIELDS = Object.keys(FIELD_RANGES) as NumberField[];

/** A number that the format's kind does not use becomes empty text. */
export function createDraft(format: Format): FormatDraft {
  const texts = Object.fromEntries(
    NUMBER_FIELDS.map(field => [field, String(format[field] || '')]),
  ) as Record<NumberField, string>;
  const kind = format.kind.startsWith('individual') ? 'custom' : format.kind;
  return {...format, ...texts, kind, builtIn: false};
}

function getDefaultDraft(kind: FormatKind): FormatDraft {
  return createDraft(
    BUILT_IN_FORMATS[kind === 'custom' ? 'individual_indoor' : kind],
  );
}

export function createNewDraft(id: string): FormatDraft {
  return {...getDefaultDraft('custom'), id, name: ''};
}

/** A copy with the first free name of "NAME copy", "NAME copy 2" and so on. */
export function duplicateDraft(
  draft: FormatDraft,
  id: string,
  customFormats: readonly Format[],
): FormatDraft {
  const usedNameKeys = new Set(customFormats.map(({name}) => getNameKey(name)));
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const name =
      truncateName(draft.name, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNameKeys.has(getNameKey(name))) {
      return {...draft, id, name};
    }
  }
}

/** Keeps the values that the user changed. The rest take the defaults of `kind`. */
export function changeDraftKind(
  draft: FormatDraft,
  kind: FormatKind,
): FormatDraft {
  const previousDefaults = getDefaultDraft(draft.kind);
  const changedEntries = ALL_FIELDS.filter(
    field => draft[field] !== '' && draft[field] !== previousDefaults[field],
  ).map(field => [field, draft[field]]);
  return {
    ...getDefaultDraft(kind),
    ...Object.fromEntries(changedEntries),
    id: draft.id,
    name: draft.name,
    isAlternating: draft.isAlternating && isTeam({kind}),
  };
}

export function getNumberFields({kind}: FormatDraft): NumberField[] {
  return FIELDS_BY_KIND[kind].filter(
    field => field !== 'rotation' && field !== 'isAlternating',
  );
}

/** Null while a number is invalid. The name has no effect on the steps. */
export function getPreviewFormat(draft: FormatDraft): Format | null {
  return validateFormatDraft({...draft, name: 'Preview'}, []).format;
}
