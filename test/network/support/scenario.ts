/** Generated runs of a line: presses, network faults and restarts. */
import fc from 'fast-check';
import type {Command} from '../../../src/timer';
import {commandArbitrary, formatArbitrary} from '../../timer/arbitraries';

const HOUR_MS = 3_600_000;

/** Keeps the line running, which is when a fault can do harm. */
const ADVANCING_COMMANDS: Command[] = [
  {type: 'clearEmergency'},
  {type: 'start'},
  {type: 'next'},
];

/** Mostly with phases of a few seconds, so that faults coincide with deadlines. */
const lineFormatArbitrary = fc.oneof(
  formatArbitrary,
  formatArbitrary.filter(
    ({walkUpSec, shootSec, perArrowSec}) =>
      Math.max(walkUpSec, shootSec, perArrowSec ?? 0) <= 12,
  ),
);

const clockOffsetArbitrary = fc.oneof(
  fc.integer({min: -700, max: 700}),
  fc.integer({min: -10_000, max: 10_000}),
  fc.integer({min: -12 * HOUR_MS, max: 12 * HOUR_MS}),
);

/** 0 is the controller. Any other value selects a display, modulo their count. */
const deviceIndex = fc.constantFrom(0, 0, 0, 1, 2, 3, 4);

const directionArbitrary = fc.constantFrom('both', 'incoming', 'outgoing');

/** The first one that the device would accept is pressed. */
const commandsArbitrary = fc.array(commandArbitrary, {
  minLength: 1,
  maxLength: 4,
});

function createAction<Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: {[Key in keyof Fields]: fc.Arbitrary<Fields[Key]>},
) {
  const arbitrary = fc.record<Fields>(fields).map(value => ({type, ...value}));
  return {weight, arbitrary};
}

const actionArbitrary = fc.oneof(
  createAction(30, 'press', {
    deviceIndex,
    commands: commandsArbitrary,
  }),
  createAction(16, 'press', {
    deviceIndex,
    commands: fc.constant(ADVANCING_COMMANDS),
  }),
  createAction(1, 'pressPageEmergency', {}),
  createAction(2, 'loadFormat', {deviceIndex, format: lineFormatArbitrary}),
  createAction(5, 'drop', {
    deviceIndex,
    direction: directionArbitrary,
  }),
  // Short enough that the connection often survives, and delivers the press late.
  createAction(14, 'pressDuringDrop', {
    deviceIndex,
    commands: fc.oneof(fc.constant(ADVANCING_COMMANDS), commandsArbitrary),
    droppedIndex: deviceIndex,
    direction: directionArbitrary,
    durationMs: fc.integer({min: 500, max: 3500}),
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
  format: lineFormatArbitrary,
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
