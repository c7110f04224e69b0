import type {Clock} from '../../services';
import {addEmergencyIds, createEmergencyId, isolateSession} from '../../timer';
import type {Command, Session} from '../../timer';
import type {PairingTarget} from '../pairing';
import type {Hello} from '../protocol';
import type {SessionClock} from '../sessionClock';
import {createSessionRunner} from '../sessionRunner';
import type {SessionRunner} from '../sessionRunner';
import {createCommandSender} from './commandSender';
import type {CommandFailure} from './commandSender';
import type {ConnectChannel, Handshake} from './connection';
import {openDisplayLink} from './displayLink';
import type {DisplayLink, LinkState} from './displayLink';

export interface SessionMirrorOptions {
  target: PairingTarget;
  identity: Omit<Hello, 'code'>;
  deviceClock: Clock;
  /** The mirror keeps this on the display's time. */
  clock: SessionClock;
  connectChannel: ConnectChannel;
  /** First called on linking, and then on every change, timed ones too. */
  onSession(session: Session): void;
  onLinkChange(link: LinkState, display: DisplayIdentity | null): void;
  onCommandFailure(failure: CommandFailure): void;
}

export type DisplayIdentity = Pick<Handshake, 'deviceId' | 'name'>;

export interface SessionMirror extends Pick<
  DisplayLink,
  'retryNow' | 'reconnect' | 'close'
> {
  send(command: Command): void;
}

/**
 * Follows one display, for a served page or an arena remote. While it is not
 * connected it cannot know what the line is doing, so its session is isolated.
 */
export function openSessionMirror(
  options: SessionMirrorOptions,
): SessionMirror {
  const {clock} = options;
  let runner: SessionRunner | null = null;
  let display: DisplayIdentity | null = null;
  /** Raised here, and not yet seen in a session from the display. */
  let undeliveredId: number | null = null;

  const sender = createCommandSender({
    clock,
    getSession: () => runner?.getSession() ?? null,
    getLinks: () => [link],
    onFailure: options.onCommandFailure,
  });

  function showSession(session: Session) {
    const emergencyIds = undeliveredId === null ? [] : [undeliveredId];
    const added = {emergencyIds, clearedEmergencyIds: []};
    const shown = addEmergencyIds(session, added, clock.getTimestampMs());
    if (runner) {
      runner.setSession(shown);
      return;
    }
    runner = createSessionRunner(clock, shown);
    runner.subscribe(options.onSession);
    options.onSession(runner.getSession());
  }

  function handleState(session: Session) {
    const knownIds = [...session.emergencyIds, ...session.clearedEmergencyIds];
    if (undeliveredId !== null && knownIds.includes(undeliveredId)) {
      undeliveredId = null;
    }
    showSession(session);
  }

  function handleReady({deviceId, name, session, offsetMs}: Handshake) {
    display = {deviceId, name};
    clock.setOffsetMs(offsetMs);
    handleState(session);
    if (undeliveredId !== null) {
      sender.send({type: 'emergency', emergencyId: undeliveredId});
    }
  }

  function handleLinkChange(state: LinkState) {
    if (runner && state.status !== 'connected') {
      runner.setSession(
        isolateSession(runner.getSession(), clock.getTimestampMs()),
      );
    }
    options.onLinkChange(state, display);
  }

  const link: DisplayLink = openDisplayLink({
    ...options,
    isKnown: false,
    listener: {
      onState: handleState,
      onError: error => sender.handleError(link, error),
      onOffset: clock.setOffsetMs,
    },
    onReady: handleReady,
    onChange: handleLinkChange,
  });

  return {
    send(command) {
      if (command.type !== 'emergency' || !runner) {
        sender.send(command);
        return;
      }
      undeliveredId ??= createEmergencyId(
        runner.getSession(),
        clock.getTimestampMs(),
      );
      sender.send({type: 'emergency', emergencyId: undeliveredId});
      showSession(runner.getSession());
    },
    retryNow: link.retryNow,
    reconnect: link.reconnect,
    close() {
      link.close();
      sender.close();
      runner?.close();
    },
  };
}
