export const FORMAT_KINDS = [
  'individual_indoor',
  'individual_outdoor',
  'team',
  'mixed_team',
  'match',
  'arena',
  'hold',
  'pyramid',
  'custom',
] as const;

export type FormatKind = (typeof FORMAT_KINDS)[number];

export type Rotation = 'none' | 'ab_cd';

export interface Format {
  id: string;
  name: string;
  kind: FormatKind;
  builtIn: boolean;
  walkUpSec: number;
  shootSec: number;
  warnSec: number;
  arrowsPerEnd: number;
  ends: number;
  rotation: Rotation;
  /** Two teams take turns, each on its own clock of `shootSec`. */
  isAlternating: boolean;
  perArrowSec: number | null;
  holdSec: number | null;
  restSec: number | null;
  reps: number | null;
  pyramidStart: number | null;
  pyramidStep: number | null;
  pyramidPeak: number | null;
}

/** The value of each field in a format of a kind that does not use it. */
export const UNUSED_FIELD_VALUES = {
  walkUpSec: 0,
  shootSec: 0,
  warnSec: 0,
  arrowsPerEnd: 0,
  ends: 1,
  rotation: 'none',
  isAlternating: false,
  perArrowSec: null,
  holdSec: null,
  restSec: null,
  reps: null,
  pyramidStart: null,
  pyramidStep: null,
  pyramidPeak: null,
} as const satisfies Partial<Format>;

export type FormatField = keyof typeof UNUSED_FIELD_VALUES;

export type NumberField = Exclude<FormatField, 'rotation' | 'isAlternating'>;

const LINE_FIELDS = [
  'walkUpSec',
  'shootSec',
  'warnSec',
  'arrowsPerEnd',
  'ends',
  'rotation',
] as const;

const TEAM_FIELDS = [...LINE_FIELDS, 'isAlternating'] as const;

const MATCH_FIELDS = [
  'walkUpSec',
  'perArrowSec',
  'arrowsPerEnd',
  'ends',
] as const;

/** The fields that each kind uses, in the order in which editors show them. */
export const FIELDS_BY_KIND: Record<FormatKind, readonly FormatField[]> = {
  individual_indoor: LINE_FIELDS,
  individual_outdoor: LINE_FIELDS,
  custom: LINE_FIELDS,
  team: TEAM_FIELDS,
  mixed_team: TEAM_FIELDS,
  match: MATCH_FIELDS,
  arena: MATCH_FIELDS,
  hold: ['holdSec', 'restSec', 'reps', 'walkUpSec'],
  pyramid: [
    'pyramidStart',
    'pyramidStep',
    'pyramidPeak',
    'restSec',
    'walkUpSec',
  ],
};

export function isDrill({kind}: Pick<Format, 'kind'>): boolean {
  return kind === 'hold' || kind === 'pyramid';
}

export function isMatch({kind}: Pick<Format, 'kind'>): boolean {
  return kind === 'match' || kind === 'arena';
}

export function isTeam({kind}: Pick<Format, 'kind'>): boolean {
  return kind === 'team' || kind === 'mixed_team';
}

/** True if sides A and B take turns. */
export function isHeadToHead(format: Format): boolean {
  return isMatch(format) || format.isAlternating;
}

export function getArrowSec(format: Format): number {
  return format.perArrowSec ?? Math.ceil(format.shootSec / format.arrowsPerEnd);
}
