/** Generated runs of a line: presses, network faults and restarts. */
import fc from 'fast-check';
import {commandArbitrary, formatArbitrary} from '../../timer/arbitraries';

const HOUR_MS = 3_600_000;

const clockOffsetArbitrary = fc.oneof(
  fc.integer({min: -700, max: 700}),
  fc.integer({min: -10_000, max: 10_000}),
  fc.integer({min: -12 * HOUR_MS, max: 12 * HOUR_MS}),
);

/** 0 is the controller. Any other value selects a display, modulo their count. */
const deviceIndex = fc.constantFrom(0, 0, 0, 1, 2, 3, 4);

function createAction<Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: {[Key in keyof Fields]: fc.Arbitrary<Fields[Key]>},
) {
  const arbitrary = fc.record<Fields>(fields).map(value => ({type, ...value}));
  return {weight, arbitrary};
}

const actionArbitrary = fc.oneof(
  createAction(36, 'press', {deviceIndex, command: commandArbitrary}),
  createAction(6, 'press', {
    deviceIndex,
    command: fc.constant({type: 'start'} as const),
  }),
  createAction(1, 'pressPageEmergency', {}),
  createAction(2, 'loadFormat', {deviceIndex, format: formatArbitrary}),
  createAction(7, 'drop', {
    deviceIndex,
    direction: fc.constantFrom('both', 'incoming', 'outgoing'),
  }),
  createAction(6, 'restore', {deviceIndex}),
  createAction(3, 'recover', {}),
  createAction(3, 'close', {deviceIndex}),
  createAction(3, 'restart', {
    deviceIndex,
    systemTimeChangeMs: fc.oneof(fc.constant(0), clockOffsetArbitrary),
  }),
  createAction(1, 'addDisplay', {clockOffsetMs: clockOffsetArbitrary}),
  createAction(1, 'replaceController', {clockOffsetMs: clockOffsetArbitrary}),
);

const waitArbitrary = fc.oneof(
  {weight: 8, arbitrary: fc.nat(150)},
  {weight: 12, arbitrary: fc.nat(3500)},
  {weight: 8, arbitrary: fc.nat(13_000)},
  {weight: 1, arbitrary: fc.nat(70_000)},
);

export const scenarioArbitrary = fc.record({
  format: formatArbitrary,
  clockOffsetsMs: fc.array(clockOffsetArbitrary, {minLength: 1, maxLength: 4}),
  maxDelayMs: fc.constantFrom(5, 30, 80),
  delaySeed: fc.noShrink(fc.nat()),
  steps: fc.array(fc.record({action: actionArbitrary, waitMs: waitArbitrary}), {
    maxLength: 30,
    size: 'max',
  }),
});

export type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type Action = Scenario['steps'][number]['action'];
