import isEqual from 'fast-deep-equal';
import type {Clock} from '../../services';
import {
  countSchema,
  isCommandType,
  parseCommand,
  parseWithSchema,
} from '../../timer';
import type {CommandType, Side} from '../../timer';
import {parseSync, pingSchema} from '../protocol';
import type {ClientRole, Hello, Peer, RefusedReason} from '../protocol';
import type {SessionRunner} from '../sessionRunner';
import type {Channel, ServerChannel} from '../transport/channel';
import {createAdmission} from './admission';
import {createClientRegistry} from './clientRegistry';
import type {HostClient} from './clientRegistry';
import {createGroupMembership} from './groupMembership';

const HELLO_TIMEOUT_MS = 5000;

export interface HostStatus {
  clients: HostClient[];
  /** The arena remotes that are connected to this display or its group. */
  arenaSides: Side[];
}

export interface DisplayHostOptions {
  runner: SessionRunner;
  /** The device's own clock, which no controller adjusts. */
  deviceClock: Clock;
  deviceId: string;
  name: string;
  code: string;
  onStatusChange(status: HostStatus): void;
}

export interface DisplayHost {
  accept(channel: ServerChannel): void;
  removeClient(deviceId: string): void;
  /** Lets removed devices pair again. */
  unblockClients(): void;
  close(): void;
}

function isPermitted(role: ClientRole, type: CommandType): boolean {
  return (
    role === 'controller' ||
    type === 'emergency' ||
    (role === 'arena_remote' && type === 'done')
  );
}

function refuseChannel(channel: Channel, reason: RefusedReason) {
  channel.emit('refused', {reason});
  channel.close();
}

function emitError(channel: Channel, message: string, payload: unknown) {
  const seq = parseWithSchema(countSchema, Object(payload).seq) ?? undefined;
  channel.emit('error', {message, seq});
}

/** The display's side of the protocol, over channels from any transport. */
export function createDisplayHost(options: DisplayHostOptions): DisplayHost {
  const {runner, deviceClock, deviceId, name, code} = options;
  const admission = createAdmission(deviceClock, deviceId, code);
  const registry = createClientRegistry(deviceClock, handleClientsChange);
  const membership = createGroupMembership(runner, registry.disconnectMirrors);
  let lastController: HostClient | undefined;
  let status: HostStatus = {clients: [], arenaSides: []};

  function reportStatus() {
    const clients = registry.getClients();
    const ownSides = clients.flatMap(client =>
      client.status === 'connected' ? (client.arenaSide ?? []) : [],
    );
    const arenaSides = [
      ...new Set([...ownSides, ...membership.getArenaSides()]),
    ];
    if (!isEqual(status, {clients, arenaSides})) {
      status = {clients, arenaSides};
      options.onStatusChange(status);
    }
  }

  function handleClientsChange() {
    const clients = registry.getClients();
    const controller = clients.find(client => client.role === 'controller');
    const hasLostController =
      lastController?.status === 'connected' &&
      controller?.status !== 'connected';
    lastController = controller;
    if (hasLostController) {
      membership.handleControllerLoss();
    }
    const peers = clients.map((client): Peer => ({
      name: client.name,
      role: client.role,
      arenaSide: client.arenaSide,
      status: client.status,
    }));
    registry.broadcast('peers', peers);
    reportStatus();
  }

  function handlePing(hello: Hello, channel: Channel, payload: unknown) {
    const ping = parseWithSchema(pingSchema, payload ?? {});
    if (!ping) {
      emitError(channel, 'invalid payload', payload);
      return;
    }
    if (hello.role === 'controller') {
      membership.handlePing(ping);
      reportStatus();
    }
    const receivedAtMs = runner.clock.getNowMs();
    channel.emit('pong', {sentAtMs: ping.sentAtMs, receivedAtMs});
  }

  function handleSync(hello: Hello, channel: Channel, payload: unknown) {
    const sync = hello.role === 'controller' && parseSync(payload);
    if (!sync) {
      const message = sync === false ? 'not permitted' : 'invalid payload';
      emitError(channel, message, payload);
    } else if (!membership.handleSync(sync)) {
      channel.emit('state', runner.getSession());
    }
  }

  /** Returns the `message` of the error, or null if the command was applied. */
  function runCommand(hello: Hello, type: CommandType, payload: unknown) {
    if (!isPermitted(hello.role, type)) {
      return 'not permitted';
    }
    const command = parseCommand(type, payload);
    if (!command) {
      return 'invalid payload';
    }
    if (type !== 'emergency' && membership.isBehind(command.seq)) {
      return 'stale';
    }
    const remoteSide = hello.role === 'arena_remote' ? hello.arenaSide : null;
    // A `seq` at its limit would leave none for the controller's next command.
    const maxSeq =
      hello.role === 'controller' ? Infinity : runner.getSession().seq + 1;
    return runner.applyCommand({
      ...command,
      seq: Math.min(command.seq ?? 0, maxSeq),
      remoteSide: remoteSide ?? undefined,
    });
  }

  function handleEvent(
    hello: Hello,
    channel: Channel,
    event: string,
    payload: unknown,
  ) {
    if (event === 'ping') {
      handlePing(hello, channel, payload);
    } else if (event === 'sync') {
      handleSync(hello, channel, payload);
    } else if (event === 'leave') {
      registry.remove(hello.deviceId);
    } else if (isCommandType(event)) {
      const message = runCommand(hello, event, payload);
      if (message) {
        emitError(channel, message, payload);
      }
    }
  }

  function handleHello(channel: ServerChannel, payload: unknown): Hello | null {
    const session = runner.getSession();
    const hello = admission.checkHello(payload, channel.remoteAddress, {
      clients: registry.getClients(),
      isArena: session.format.kind === 'arena',
      groupArenaSides: membership.getArenaSides(),
    });
    if (typeof hello === 'string') {
      refuseChannel(channel, hello);
      return null;
    }
    if (hello.role === 'controller') {
      membership.handleControllerHello(
        hello.deviceId === lastController?.deviceId,
      );
    }
    channel.emit('ok', {session, deviceId, name});
    registry.add(hello, channel);
    return hello;
  }

  const unsubscribe = runner.subscribe(session =>
    registry.broadcast('state', session),
  );

  return {
    accept(channel) {
      let hello: Hello | null = null;
      const cancelTimeout = deviceClock.startTimer(HELLO_TIMEOUT_MS, () =>
        channel.close(),
      );
      channel.onClose(cancelTimeout);
      channel.onEvent((event, payload) => {
        if (hello) {
          handleEvent(hello, channel, event, payload);
        } else if (event === 'hello') {
          cancelTimeout();
          hello = handleHello(channel, payload);
        }
      });
    },
    removeClient(clientId) {
      const channel = registry.getChannel(clientId);
      if (channel) {
        admission.block(clientId);
        refuseChannel(channel, 'removed');
        registry.remove(clientId);
      }
    },
    unblockClients: admission.unblockAll,
    close() {
      unsubscribe();
      registry.close();
    },
  };
}
