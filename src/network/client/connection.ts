import type {Clock} from '../../services';
import {parseSession, parseWithSchema} from '../../timer';
import type {Session} from '../../timer';
import {
  errorSchema,
  parseOk,
  peersSchema,
  PROTOCOL_VERSION,
  REFUSED_MESSAGES,
  refusedSchema,
  SILENCE_TIMEOUT_MS,
} from '../protocol';
import type {CommandError, Hello, Peer, RefusedReason} from '../protocol';
import {createRestartableTimer} from '../restartableTimer';
import type {Channel} from '../transport/channel';
import {startHeartbeat} from './heartbeat';
import type {PingFields} from './heartbeat';

/** Long enough for the handshake under heavy delay. */
const HANDSHAKE_TIMEOUT_MS = 8000;

export type ConnectChannel = (url: string, onOpen: () => void) => Channel;

/** A display that has accepted the client, and whose clock is measured. */
export interface Handshake {
  deviceId: string;
  name: string;
  session: Session;
  /** The display's session clock at `hello`, minus the client's device clock. */
  offsetMs: number;
  /** True if the display has moved `session` onto the client's session clock. */
  hasSwitchedClock: boolean;
}

export interface DisplayListener {
  /** Called on `ok`, before the client has sent anything but `hello`. */
  onAccept?(deviceId: string): void;
  getPingFields?(offsetMs: number | null): PingFields;
  /** If true, the handshake waits until the display has switched its clock. */
  isOtherClock?(offsetMs: number): boolean;
  /** This and the following are called only after `onReady`. */
  onState(session: Session): void;
  onError(error: CommandError): void;
  onOffset?(offsetMs: number): void;
}

interface ConnectionOptions {
  url: string;
  hello: Hello;
  deviceClock: Clock;
  connectChannel: ConnectChannel;
  listener: DisplayListener;
  onReady(handshake: Handshake): void;
  onPeers(peers: Peer[]): void;
  /** Not called after `close`. */
  onEnd(refusedReason: RefusedReason | null, wasAccepted: boolean): void;
}

export interface Connection {
  /** False until the transport has connected. */
  isOpen(): boolean;
  emit(event: string, payload: unknown): void;
  sendPing(): void;
  close(): void;
}

function parseRefusedReason(payload: unknown): RefusedReason {
  const reason = parseWithSchema(refusedSchema, payload)?.reason;
  const knownReasons = Object.keys(REFUSED_MESSAGES) as RefusedReason[];
  return knownReasons.find(known => known === reason) ?? 'protocol version';
}

/** One attempt to link: `hello`, the clock offset, and then validated events. */
export function openConnection(options: ConnectionOptions): Connection {
  const {deviceClock, listener} = options;
  const silenceTimer = createRestartableTimer(deviceClock);
  let display: ReturnType<typeof parseOk> = null;
  let heartbeat: ReturnType<typeof startHeartbeat> | null = null;
  let phase: 'connecting' | 'open' | 'ready' | 'closed' = 'connecting';

  const channel = options.connectChannel(options.url, () => {
    phase = 'open';
    channel.emit('hello', {
      ...options.hello,
      protocolVersion: PROTOCOL_VERSION,
    });
  });
  const cancelHandshakeTimeout = deviceClock.startTimer(
    HANDSHAKE_TIMEOUT_MS,
    () => endConnection(null),
  );

  function close() {
    phase = 'closed';
    cancelHandshakeTimeout();
    silenceTimer.cancel();
    heartbeat?.stop();
    channel.close();
  }

  function endConnection(refusedReason: RefusedReason | null) {
    if (phase !== 'closed') {
      close();
      options.onEnd(refusedReason, display !== null);
    }
  }

  function handleOffset(offsetMs: number, isApplied: boolean) {
    if (phase === 'ready') {
      listener.onOffset?.(offsetMs);
    } else if (!isApplied && listener.isOtherClock?.(offsetMs)) {
      heartbeat?.sendPing();
    } else if (display) {
      phase = 'ready';
      cancelHandshakeTimeout();
      options.onReady({...display, offsetMs, hasSwitchedClock: isApplied});
    }
  }

  function handleOk(payload: unknown) {
    display = parseOk(payload);
    if (!display) {
      endConnection('protocol version');
      return;
    }
    listener.onAccept?.(display.deviceId);
    if (phase === 'closed') {
      return;
    }
    heartbeat = startHeartbeat({
      channel,
      deviceClock,
      getPingFields: offsetMs => listener.getPingFields?.(offsetMs) ?? {},
      onOffset: handleOffset,
    });
  }

  function handleState(session: Session | null) {
    if (!session) {
      // Running on from an older state could give a wrong signal.
      endConnection(null);
    } else if (phase === 'ready') {
      listener.onState(session);
    } else if (display) {
      display = {...display, session};
    }
  }

  function handleEvent(event: string, payload: unknown) {
    if (event === 'refused') {
      endConnection(parseRefusedReason(payload));
    } else if (!display) {
      if (event === 'ok') {
        handleOk(payload);
      }
    } else if (event === 'pong') {
      heartbeat?.handlePong(payload);
    } else if (event === 'state') {
      handleState(parseSession(payload));
    } else if (event === 'peers') {
      const peers = parseWithSchema(peersSchema, payload);
      if (peers) {
        options.onPeers(peers);
      }
    } else if (event === 'error' && phase === 'ready') {
      const error = parseWithSchema(errorSchema, payload);
      if (error) {
        listener.onError(error);
      }
    }
  }

  channel.onEvent(handleEvent);
  channel.onActivity(() =>
    silenceTimer.start(SILENCE_TIMEOUT_MS, () => endConnection(null)),
  );
  channel.onClose(() => endConnection(null));

  return {
    isOpen: () => phase === 'open' || phase === 'ready',
    emit: (event, payload) => channel.emit(event, payload),
    sendPing: () => heartbeat?.sendPing(),
    close,
  };
}
