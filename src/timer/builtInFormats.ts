import {UNUSED_FIELD_VALUES} from './format';
import type {Format, FormatKind} from './format';

function defineFormat(
  kind: FormatKind,
  name: string,
  fields: Partial<Format>,
): Format {
  return {
    ...UNUSED_FIELD_VALUES,
    id: kind,
    kind,
    name,
    builtIn: true,
    walkUpSec: 10,
    ...fields,
  };
}

const TEAM = {shootSec: 120, warnSec: 30, arrowsPerEnd: 6, ends: 4};
const MIXED_TEAM = {shootSec: 80, warnSec: 30, arrowsPerEnd: 4, ends: 4};
const MATCH = {perArrowSec: 20, arrowsPerEnd: 3, ends: 5};

/** Keyed by format id. Stored settings refer to these ids. */
export const BUILT_IN_FORMATS = {
  individual_indoor: defineFormat('individual_indoor', 'Individual indoor', {
    shootSec: 120,
    warnSec: 30,
    arrowsPerEnd: 3,
    ends: 20,
    rotation: 'ab_cd',
  }),
  individual_outdoor: defineFormat('individual_outdoor', 'Individual outdoor', {
    shootSec: 240,
    warnSec: 30,
    arrowsPerEnd: 6,
    ends: 12,
    rotation: 'ab_cd',
  }),
  team: defineFormat('team', 'Team', TEAM),
  mixed_team: defineFormat('mixed_team', 'Mixed team', MIXED_TEAM),
  match: defineFormat('match', 'Match', MATCH),
  arena: defineFormat('arena', 'Arena', MATCH),
  team_alternating: defineFormat('team', 'Team, alternating', {
    ...TEAM,
    id: 'team_alternating',
    isAlternating: true,
  }),
  mixed_team_alternating: defineFormat(
    'mixed_team',
    'Mixed team, alternating',
    {...MIXED_TEAM, id: 'mixed_team_alternating', isAlternating: true},
  ),
  hold: defineFormat('hold', 'Hold drill', {
    holdSec: 10,
    restSec: 20,
    reps: 10,
  }),
  pyramid: defineFormat('pyramid', 'Pyramid drill', {
    pyramidStart: 5,
    pyramidStep: 5,
    pyramidPeak: 15,
    restSec: 10,
  }),
};

export function findFormat(
  formatId: string | null,
  customFormats: readonly Format[],
): Format | undefined {
  return [...Object.values(BUILT_IN_FORMATS), ...customFormats].find(
    format => format.id === formatId,
  );
}
