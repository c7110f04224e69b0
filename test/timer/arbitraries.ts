import fc from 'fast-check';
import {
  BUILT_IN_FORMATS,
  DETAILS,
  FIELDS_BY_KIND,
  FORMAT_KINDS,
  SIDES,
  UNUSED_FIELD_VALUES,
} from '../../src/timer';
import type {Command, Format} from '../../src/timer';

/** Mostly short, so that a few steps cross many phases. */
const secondsArbitrary = fc.oneof(
  {weight: 4, arbitrary: fc.integer({min: 1, max: 12})},
  {weight: 1, arbitrary: fc.integer({min: 1, max: 600})},
);

function createCountArbitrary(max: number): fc.Arbitrary<number> {
  return fc.oneof(
    {weight: 3, arbitrary: fc.integer({min: 1, max: 3})},
    {weight: 1, arbitrary: fc.integer({min: 1, max})},
  );
}

const customFormatArbitrary: fc.Arbitrary<Format> = fc
  .record({
    kind: fc.constantFrom(...FORMAT_KINDS),
    walkUpSec: secondsArbitrary,
    shootSec: secondsArbitrary.map(seconds => Math.max(2, seconds)),
    warnSec: secondsArbitrary,
    arrowsPerEnd: createCountArbitrary(12),
    ends: createCountArbitrary(50),
    rotation: fc.constantFrom('none', 'ab_cd'),
    isAlternating: fc.boolean(),
    perArrowSec: secondsArbitrary,
    holdSec: secondsArbitrary,
    restSec: secondsArbitrary,
    reps: createCountArbitrary(100),
    pyramidStart: secondsArbitrary,
    pyramidStep: secondsArbitrary,
    pyramidPeak: fc.integer({min: 1, max: 30}),
  })
  .map(({kind, ...fields}) => {
    const values = {
      ...fields,
      warnSec: Math.min(fields.warnSec, fields.shootSec - 1),
      pyramidPeak: Math.max(fields.pyramidPeak, fields.pyramidStart),
    };
    const format: Format = {
      ...UNUSED_FIELD_VALUES,
      ...Object.fromEntries(
        FIELDS_BY_KIND[kind].map(field => [field, values[field]]),
      ),
      id: 'generated',
      name: 'Generated',
      kind,
      builtIn: false,
    };
    return format.isAlternating ? {...format, rotation: 'none'} : format;
  });

/** Built-in and valid custom formats of every kind. */
export const formatArbitrary: fc.Arbitrary<Format> = fc.oneof(
  fc.constantFrom(...Object.values(BUILT_IN_FORMATS)),
  customFormatArbitrary,
);

const arrowCount = createCountArbitrary(12);
const emergencyId = fc.integer({min: 1, max: 4});

const occasionalCommandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  fc.constant({type: 'stop'}),
  fc.constant({type: 'skipToEnd'}),
  fc.record(
    {
      type: fc.constant('skipToEnd'),
      endIndex: createCountArbitrary(50).map(endNumber => endNumber - 1),
      detail: fc.constantFrom(...DETAILS),
    },
    {requiredKeys: ['type', 'endIndex']},
  ),
  fc.record(
    {type: fc.constant('emergency'), emergencyId},
    {requiredKeys: ['type']},
  ),
  fc.record({
    type: fc.constant('clearEmergency'),
    emergencyIds: fc.array(emergencyId, {maxLength: 2}),
  }),
  fc.record({
    type: fc.constant('chooseFirstSide'),
    side: fc.constantFrom(...SIDES),
  }),
  fc.constant({type: 'finish'}),
  fc.record({type: fc.constant('practice'), endCount: fc.nat(3)}),
  fc.constant({type: 'holdCollect'}),
  fc.record({type: fc.constant('makeUp'), arrowCount}),
  fc.constant({type: 'cancelMakeUp'}),
  fc.record({type: fc.constant('restartWithArrows'), arrowCount}),
  fc.record({
    type: fc.constant('restartWithTime'),
    remainingSec: secondsArbitrary,
  }),
  fc.constant({type: 'restartDetail'}),
  fc.constant({type: 'shootOff'}),
  fc.record({
    type: fc.constant('startBreak'),
    minutes: createCountArbitrary(60),
  }),
);

/** Every command, weighted so that a sequence gets through whole ends. */
export const commandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  fc.constantFrom<Command[]>(
    {type: 'next'},
    {type: 'next'},
    {type: 'start'},
    {type: 'done'},
    {type: 'pause'},
    {type: 'clearEmergency'},
  ),
  occasionalCommandArbitrary,
);
