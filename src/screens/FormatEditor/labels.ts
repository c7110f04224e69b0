import {isMatch} from '../../timer';
import type {FormatDraft, FormatKind, NumberField} from '../../timer';

export const TYPE_OPTIONS: {
  value: FormatKind;
  label: string;
  description: string;
}[] = [
  {
    value: 'custom',
    label: 'Individual',
    description: 'The whole line, with or without AB/CD',
  },
  {value: 'team', label: 'Team', description: 'Three archers on one clock'},
  {
    value: 'mixed_team',
    label: 'Mixed team',
    description: 'Two archers on one clock',
  },
  {value: 'match', label: 'Match', description: 'Alternating arrows'},
  {value: 'arena', label: 'Arena', description: 'One remote for each archer'},
  {value: 'hold', label: 'Hold drill', description: 'Hold, rest and repeat'},
  {
    value: 'pyramid',
    label: 'Pyramid drill',
    description: 'Holds rise to a peak and fall again',
  },
];

export function getTypeLabel(kind: FormatKind): string {
  return TYPE_OPTIONS.find(option => option.value === kind)?.label ?? kind;
}

interface FieldPresentation {
  label: string;
  step: number;
  isSeconds: boolean;
}

const SECONDS = {step: 1, isSeconds: true};
const COARSE_SECONDS = {step: 5, isSeconds: true};
const COUNT = {step: 1, isSeconds: false};

const FIELD_PRESENTATIONS: Record<NumberField, FieldPresentation> = {
  walkUpSec: {...SECONDS, label: 'Walk-up'},
  shootSec: {...COARSE_SECONDS, label: 'Shooting'},
  warnSec: {...COARSE_SECONDS, label: 'Warning'},
  arrowsPerEnd: {...COUNT, label: 'Arrows per end'},
  ends: {...COUNT, label: 'Ends'},
  perArrowSec: {...COARSE_SECONDS, label: 'Time per arrow'},
  holdSec: {...SECONDS, label: 'Hold'},
  restSec: {...SECONDS, label: 'Rest'},
  reps: {...COUNT, label: 'Repetitions'},
  pyramidStart: {...SECONDS, label: 'Start hold'},
  pyramidStep: {...SECONDS, label: 'Step'},
  pyramidPeak: {...SECONDS, label: 'Peak'},
};

const HEAD_TO_HEAD_PRESENTATIONS: typeof FIELD_PRESENTATIONS = {
  ...FIELD_PRESENTATIONS,
  arrowsPerEnd: {...COUNT, label: 'Arrows per set'},
  ends: {...COUNT, label: 'Sets'},
};

export function getFieldPresentation(
  field: NumberField,
  draft: FormatDraft,
): FieldPresentation {
  return isMatch(draft) || draft.isAlternating
    ? HEAD_TO_HEAD_PRESENTATIONS[field]
    : FIELD_PRESENTATIONS[field];
}
