import {applyCommand, REFUSAL_MESSAGES, replaceSession} from '../../timer';
import type {Command, Format, Refusal, Session} from '../../timer';
import type {CommandError} from '../protocol';
import {createRestartableTimer} from '../restartableTimer';
import type {SessionClock} from '../sessionClock';
import type {DisplayLink} from './displayLink';

/** A command expires after 1 s, and its answer needs time to return. */
const CONFIRMATION_TIMEOUT_MS = 1500;
const MAX_RESEND_COUNT = 3;

export type CommandFailure =
  Refusal | 'unconfirmed' | 'no page' | 'not shown' | 'holding';

export const COMMAND_FAILURE_MESSAGES: Record<CommandFailure, string> = {
  ...REFUSAL_MESSAGES,
  unconfirmed: 'No display confirmed that press. Check the connection.',
  holding: 'The display has lost the director’s remote, and waits for it.',
  'no page':
    'No computer or TV is connected. Open this phone’s address there first.',
  'not shown':
    'No computer or TV is connected, so only this phone has that. Tell the line yourself.',
};

/** A format goes out as a `sync`, and is confirmed or expires like a command. */
type Request = Command | {type: 'sync'; session: Session; baseSeq: number};

/** These leave the line stopped, so a page that returns later is safe to take them. */
const HALTING_TYPES: ReadonlyArray<Request['type']> = [
  'pause',
  'stop',
  'emergency',
  'clearEmergency',
  'sync',
];

interface PendingCommand {
  command: Request;
  seq: number;
  resendCount: number;
  /** The links that have not refused it. */
  links: Set<DisplayLink>;
}

interface CommandSenderOptions {
  clock: SessionClock;
  /** What the displays have confirmed. */
  getSession(): Session | null;
  getLinks(): DisplayLink[];
  /** True if the only link is to this device's own server, whose pages have gone. */
  hasLostAllPages?(): boolean;
  onFailure(failure: CommandFailure): void;
}

function parseFailure(message: string): Refusal {
  const refusals = Object.keys(REFUSAL_MESSAGES) as Refusal[];
  return refusals.find(refusal => refusal === message) ?? 'not applicable';
}

/** Sends each command at once or never, and reports one that no display took. */
export function createCommandSender(options: CommandSenderOptions) {
  const {clock, getSession, onFailure} = options;
  const confirmationTimer = createRestartableTimer(clock);
  let pending: PendingCommand | null = null;

  function send(command: Request, resendCount = 0) {
    const links = options
      .getLinks()
      .filter(link => link.getState().status === 'connected');
    if (links.length === 0) {
      onFailure('unconfirmed');
      return;
    }
    const {type, ...fields} = command;
    if (options.hasLostAllPages?.()) {
      if (!HALTING_TYPES.includes(type)) {
        onFailure('no page');
        return;
      }
      onFailure('not shown');
    }
    const seq = (getSession()?.seq ?? 0) + 1;
    const issuedAtMs = clock.getTimestampMs();
    pending = {command, seq, resendCount, links: new Set(links)};
    confirmationTimer.start(CONFIRMATION_TIMEOUT_MS, () => {
      pending = null;
      if ((getSession()?.seq ?? 0) < seq) {
        onFailure('unconfirmed');
      }
    });
    links.forEach(link => link.emit(type, {...fields, seq, issuedAtMs}));
  }

  function isWorthResending({command, resendCount}: PendingCommand): boolean {
    const session = getSession();
    return (
      (command.type === 'pause' || command.type === 'stop') &&
      resendCount < MAX_RESEND_COUNT &&
      session !== null &&
      applyCommand(session, command, clock.getNowMs()).refusal === null
    );
  }

  function handleError(link: DisplayLink, {message, seq}: CommandError) {
    if (pending?.seq !== seq || !pending.links.delete(link)) {
      return;
    }
    if (message === 'stale' && isWorthResending(pending)) {
      send(pending.command, pending.resendCount + 1);
    } else if (pending.links.size === 0) {
      confirmationTimer.cancel();
      pending = null;
      // A display that is holding answers `stale`, although nobody pressed first.
      const isHolding = message === 'stale' && getSession()?.isIsolated;
      onFailure(isHolding ? 'holding' : parseFailure(message));
    }
  }

  return {
    send: (command: Command) => send(command),
    sendFormat(format: Format) {
      const current = getSession();
      if (!current) {
        onFailure('unconfirmed');
        return;
      }
      const nowMs = clock.getTimestampMs();
      const session = replaceSession(current, format, nowMs);
      send({type: 'sync', session, baseSeq: current.seq});
    },
    handleError,
    close: confirmationTimer.cancel,
  };
}
