import fc from 'fast-check';
import {
  advanceSession,
  applyCommand,
  createSession,
  getNextChangeMs,
  SIDES,
} from '../../src/timer';
import type {Command, Format, IssuedCommand, Session} from '../../src/timer';
import {commandArbitrary, formatArbitrary} from './arbitraries';
import {START_MS} from './testTimer';

/** An accepted command or, if `command` is null, a timed change. */
export interface TraceEvent {
  before: Session;
  after: Session;
  nowMs: number;
  command: IssuedCommand | null;
}

const inputArbitrary = fc.record({
  command: commandArbitrary,
  delayMs: fc.oneof(
    fc.constantFrom(0, 0.25, 1999, 2000, 2500),
    fc.nat(6000),
    fc.nat(300_000),
  ),
  /** If set, the command arrives this long after the running phase's deadline. */
  deadlineOffsetMs: fc.option(
    fc.constantFrom(-1001, -1000, -400, -1, 0, 1, 400),
    {freq: 2},
  ),
  seqIncrement: fc.option(fc.constantFrom(1, 1, 1, 1, 0, 3), {freq: 2}),
  latencyMs: fc.option(fc.constantFrom(0, 80, 600, 1000, 1001, -5000), {
    freq: 2,
  }),
  remoteSide: fc.option(fc.constantFrom(...SIDES), {freq: 2}),
});

type Input =
  typeof inputArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Scenario {
  format: Format;
  inputs: Input[];
}

function createLocalInput(delayMs: number, command: Command): Input {
  return {
    command,
    delayMs,
    deadlineOffsetMs: null,
    seqIncrement: null,
    latencyMs: null,
    remoteSide: null,
  };
}

/** Openings for the states that random commands seldom reach. */
const OPENINGS: Input[][] = [
  [],
  [],
  [
    createLocalInput(0, {type: 'start'}),
    createLocalInput(0, {type: 'holdCollect'}),
    createLocalInput(3_000_000, {type: 'makeUp', arrowCount: 1}),
  ],
  [
    createLocalInput(0, {type: 'skipToEnd'}),
    createLocalInput(0, {type: 'finish'}),
    createLocalInput(3000, {type: 'shootOff'}),
  ],
];

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  format: formatArbitrary,
  inputs: fc
    .tuple(
      fc.constantFrom(...OPENINGS),
      fc.array(inputArbitrary, {maxLength: 120, size: 'max'}),
    )
    .map(parts => parts.flat()),
});

function issueCommand(
  {command, seqIncrement, latencyMs, remoteSide}: Input,
  session: Session,
  nowMs: number,
): IssuedCommand {
  return {
    ...command,
    ...(seqIncrement !== null && {seq: session.seq + seqIncrement}),
    ...(latencyMs !== null && {issuedAtMs: nowMs - latencyMs}),
    ...(remoteSide !== null && command.type === 'done' && {remoteSide}),
  };
}

/** Every timed change of `session` up to `untilMs`, one at a time. */
export function traceTimedChanges(
  session: Session,
  untilMs: number,
): TraceEvent[] {
  const events: TraceEvent[] = [];
  let before = session;
  let nowMs = getNextChangeMs(before);
  while (nowMs !== null && nowMs <= untilMs) {
    const after = advanceSession(before, nowMs);
    events.push({before, after, nowMs, command: null});
    before = after;
    nowMs = getNextChangeMs(before);
  }
  return events;
}

/**
 * A delayed command can be followed by timed changes before it arrives. To list
 * those too, it is traced from the time at which it takes effect.
 */
function traceCommand(
  before: Session,
  command: IssuedCommand,
  arrivalMs: number,
): TraceEvent[] {
  if (applyCommand(before, command, arrivalMs).refusal !== null) {
    return [];
  }
  const {issuedAtMs = arrivalMs} = command;
  const isDelayed = issuedAtMs < arrivalMs && arrivalMs - issuedAtMs <= 1000;
  const nowMs = isDelayed
    ? Math.max(issuedAtMs, before.phaseStartedAt)
    : arrivalMs;
  const after = applyCommand(before, command, nowMs).session;
  return [
    {before, after, nowMs, command},
    ...traceTimedChanges(after, arrivalMs),
  ];
}

export function traceScenario({format, inputs}: Scenario): TraceEvent[] {
  const events: TraceEvent[] = [];
  let nowMs = START_MS;
  const initial = createSession(format, nowMs);
  const getSession = () => events.at(-1)?.after ?? initial;
  for (const input of inputs) {
    const {phaseEndsAt} = getSession();
    nowMs =
      phaseEndsAt === null || input.deadlineOffsetMs === null
        ? nowMs + input.delayMs
        : Math.max(nowMs, phaseEndsAt + input.deadlineOffsetMs);
    events.push(...traceTimedChanges(getSession(), nowMs));
    const before = getSession();
    const command = issueCommand(input, before, nowMs);
    events.push(...traceCommand(before, command, nowMs));
  }
  return events;
}
