import type {Clock} from '../../services';
import type {PairingTarget} from '../pairing';
import {RECONNECT_TIMEOUT_MS, REFUSED_MESSAGES} from '../protocol';
import type {Hello, Peer, PeerStatus, RefusedReason} from '../protocol';
import {createRestartableTimer} from '../restartableTimer';
import {openConnection} from './connection';
import type {
  ConnectChannel,
  Connection,
  DisplayListener,
  Handshake,
} from './connection';

const RETRY_INTERVAL_MS = 2000;

/** A display that accepted the last attempt is tried again this soon. */
const RELINK_INTERVAL_MS = 250;

/** Before the first link, a host gets this many attempts. */
const PAIRING_ATTEMPTS_PER_HOST = 2;

export type LinkFailure = RefusedReason | 'unreachable';

export const LINK_FAILURE_MESSAGES: Record<LinkFailure, string> = {
  ...REFUSED_MESSAGES,
  unreachable:
    'The display did not answer. Check the address, and that both devices are on the same Wi-Fi or hotspot.',
};

export interface LinkState {
  /** `connecting` only before the first link. `lost` makes no more attempts. */
  status: 'connecting' | PeerStatus;
  /** Why the status is `lost`; otherwise null. */
  failure: LinkFailure | null;
  /** Its first host is the one that answered last. */
  target: PairingTarget;
  /** The display's clients, this one included. Empty unless connected. */
  peers: Peer[];
}

export interface DisplayLinkOptions {
  target: PairingTarget;
  identity: Omit<Hello, 'code'>;
  deviceClock: Clock;
  connectChannel: ConnectChannel;
  /** True for a link from before a restart, which gets the full retry period. */
  isKnown: boolean;
  listener: DisplayListener;
  /** Called before the `onChange` that reports `connected`. */
  onReady(handshake: Handshake): void;
  onChange(state: LinkState): void;
}

export interface DisplayLink {
  getState(): LinkState;
  /** Dropped, never queued, unless connected. */
  emit(event: string, payload: unknown): void;
  sendPing(): void;
  /** For when the network or the app comes back. A refusal is not retried. */
  retryNow(): void;
  /** Starts a new retry period, optionally at a new address or code. */
  reconnect(target?: PairingTarget): void;
  /** Frees the slot on the display. No callback follows. */
  close(): void;
}

/** Keeps a client linked to one display, through outages. */
export function openDisplayLink(options: DisplayLinkOptions): DisplayLink {
  const {deviceClock} = options;
  const retryTimer = createRestartableTimer(deviceClock);
  let hasLinked = options.isKnown;
  let state: LinkState = {
    status: hasLinked ? 'reconnecting' : 'connecting',
    failure: null,
    target: options.target,
    peers: [],
  };
  let connection: Connection | null = null;
  let attemptCount = 0;
  let lastAttemptAtMs = 0;
  let retryUntilMs = 0;

  function setState(changes: Partial<LinkState>) {
    state = {...state, ...changes};
    options.onChange(state);
  }

  function closeConnection() {
    retryTimer.cancel();
    connection?.close();
    connection = null;
  }

  function markLost(failure: LinkFailure) {
    closeConnection();
    setState({status: 'lost', failure, peers: []});
  }

  function resetRetryPeriod() {
    attemptCount = 0;
    retryUntilMs = deviceClock.getNowMs() + RECONNECT_TIMEOUT_MS;
  }

  function handleReady(host: string, handshake: Handshake) {
    const readyConnection = connection;
    const hosts = [...new Set([host, ...state.target.hosts])];
    retryTimer.cancel();
    hasLinked = true;
    state = {...state, status: 'connected', target: {...state.target, hosts}};
    options.onReady(handshake);
    if (connection === readyConnection) {
      options.onChange(state);
    }
  }

  function handleEnd(
    refusedReason: RefusedReason | null,
    wasAccepted: boolean,
  ) {
    connection = null;
    if (refusedReason) {
      markLost(refusedReason);
      return;
    }
    const intervalMs = wasAccepted ? RELINK_INTERVAL_MS : RETRY_INTERVAL_MS;
    const nextAttemptAtMs = hasLinked ? lastAttemptAtMs + intervalMs : 0;
    retryTimer.start(nextAttemptAtMs - deviceClock.getNowMs(), retryConnection);
    if (state.status === 'connected') {
      resetRetryPeriod();
      setState({status: 'reconnecting', peers: []});
    }
  }

  function startAttempt() {
    const {hosts, port, code} = state.target;
    const host = hosts[attemptCount % hosts.length] ?? '';
    closeConnection();
    attemptCount += 1;
    lastAttemptAtMs = deviceClock.getNowMs();
    retryTimer.start(RETRY_INTERVAL_MS, retryConnection);
    connection = openConnection({
      url: `http://${host}:${port}`,
      hello: {...options.identity, code},
      deviceClock,
      connectChannel: options.connectChannel,
      listener: options.listener,
      onReady: handshake => handleReady(host, handshake),
      onPeers: peers => setState({peers}),
      onEnd: handleEnd,
    });
  }

  function retryConnection() {
    // A handshake in progress ends, or times out, by itself.
    if (connection?.isOpen()) {
      return;
    }
    const isExhausted = hasLinked
      ? deviceClock.getNowMs() >= retryUntilMs
      : attemptCount >= state.target.hosts.length * PAIRING_ATTEMPTS_PER_HOST;
    if (isExhausted) {
      markLost('unreachable');
    } else {
      startAttempt();
    }
  }

  function reconnect(target = state.target) {
    const status = hasLinked ? 'reconnecting' : 'connecting';
    state = {status, failure: null, target, peers: []};
    resetRetryPeriod();
    startAttempt();
    options.onChange(state);
  }

  resetRetryPeriod();
  startAttempt();

  return {
    getState: () => state,
    emit(event, payload) {
      if (state.status === 'connected') {
        connection?.emit(event, payload);
      }
    },
    sendPing() {
      if (state.status === 'connected') {
        connection?.sendPing();
      }
    },
    retryNow() {
      // A handshake in progress may be on a network that has gone.
      if (state.status === 'reconnecting') {
        attemptCount = 0;
        startAttempt();
      } else if (hasLinked && state.failure === 'unreachable') {
        reconnect();
      }
    },
    reconnect,
    close() {
      connection?.emit('leave', {});
      closeConnection();
      state = {...state, status: 'lost', failure: null, peers: []};
    },
  };
}
