import {
  advanceSession,
  applyCommand,
  BUILT_IN_FORMATS,
  createSession,
  getControls,
  getCues,
  getRemainingMs,
  getTimerView,
} from '../../src/timer';
import type {
  Command,
  CommandType,
  Cue,
  Format,
  IssuedCommand,
  Refusal,
  Session,
} from '../../src/timer';

export const START_MS = 1_800_000_000_000;

export const {
  individual_indoor: INDOOR,
  team: TEAM,
  match: MATCH,
  arena: ARENA,
  team_alternating: ALTERNATING_TEAM,
  hold: HOLD,
  pyramid: PYRAMID,
} = BUILT_IN_FORMATS;

type FieldlessType = {
  [Type in CommandType]: {type: Type} extends Command ? Type : never;
}[CommandType];

export type CommandInput = IssuedCommand | FieldlessType;

/** A command to apply, or a number of seconds to wait. */
type Step = CommandInput | number;

/** The cues up to `nowMs` that a command added by changing `before` to `after`. */
export function getAddedCues(
  before: Session,
  after: Session,
  nowMs: number,
): Cue[] {
  const knownCues = getCues(before, nowMs).map(cue => JSON.stringify(cue));
  return getCues(after, nowMs).filter(
    cue => !knownCues.includes(JSON.stringify(cue)),
  );
}

/** A session on a fake clock, with a log of the cues that have come due. */
export class TestTimer {
  nowMs = START_MS;
  session: Session;
  private cues: Cue[] = [];

  constructor(format: Format) {
    this.session = createSession(format, START_MS);
  }

  send(input: CommandInput): Refusal | null {
    const command = typeof input === 'string' ? {type: input} : input;
    const {session, refusal} = applyCommand(this.session, command, this.nowMs);
    this.cues.push(...getAddedCues(this.session, session, this.nowMs));
    this.session = session;
    return refusal;
  }

  /** Throws if a command is refused. */
  run(...steps: Step[]): this {
    for (const step of steps) {
      const refusal =
        typeof step === 'number' ? this.advanceClock(step) : this.send(step);
      if (refusal) {
        throw new Error(`${JSON.stringify(step)} was refused: ${refusal}`);
      }
    }
    return this;
  }

  clearCues(): this {
    this.cues = [];
    return this;
  }

  get view() {
    return getTimerView(this.session);
  }

  get controls() {
    return getControls(this.session, this.nowMs);
  }

  get remainingSec() {
    return getRemainingMs(this.session, this.nowMs) / 1000;
  }

  get signals() {
    return this.cues.flatMap(cue => cue.signal ?? []);
  }

  /** Each cue as seconds since START_MS, its signal, then its phrases. */
  get cueRows() {
    return this.cues.map(({atMs, signal, phrases}) => [
      (atMs - START_MS) / 1000,
      signal,
      ...phrases,
    ]);
  }

  private advanceClock(seconds: number): null {
    const untilMs = this.nowMs + Math.round(seconds * 1000);
    const cues = getCues(this.session, untilMs);
    this.cues.push(...cues.filter(cue => cue.atMs > this.nowMs));
    this.session = advanceSession(this.session, untilMs);
    this.nowMs = untilMs;
    return null;
  }
}

export function runTimer(format: Format, ...steps: Step[]): TestTimer {
  return new TestTimer(format).run(...steps);
}

/** Steps that take Individual indoor to each state, past any guard. */
const STEPS_BY_STATE = {
  idle: [],
  walkup: ['start', 3],
  shooting: ['start', 30],
  warning: ['start', 110],
  paused: ['start', 30, 'pause', 5],
  end_over: ['start', 265],
  finished: [{type: 'skipToEnd', endIndex: 19}, 'start', 265],
} satisfies Record<Session['state'], Step[]>;

export function runIndoorUntil(state: Session['state']): TestTimer {
  return runTimer(INDOOR, ...STEPS_BY_STATE[state]).clearCues();
}
