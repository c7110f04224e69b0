import type {Clock} from '../../services';
import {RECONNECT_TIMEOUT_MS, SILENCE_TIMEOUT_MS} from '../protocol';
import type {Hello, Peer} from '../protocol';
import {createRestartableTimer} from '../restartableTimer';
import type {RestartableTimer} from '../restartableTimer';
import type {Channel} from '../transport/channel';

/** A client of this display. Its `deviceId` never leaves the display. */
export interface HostClient extends Peer {
  deviceId: string;
}

interface Entry {
  client: HostClient;
  channel: Channel;
  statusTimer: RestartableTimer;
}

/** True if only one of the two can be linked at a time. */
export function isSameSlot(
  left: Pick<Peer, 'role' | 'arenaSide'>,
  right: Pick<Peer, 'role' | 'arenaSide'>,
): boolean {
  return (
    left.role === right.role &&
    left.role !== 'display' &&
    left.arenaSide === right.arenaSide
  );
}

/** The accepted clients, and the status of each. */
export function createClientRegistry(clock: Clock, onChange: () => void) {
  const entries = new Set<Entry>();

  function findEntry(deviceId: string) {
    return [...entries].find(entry => entry.client.deviceId === deviceId);
  }

  function setStatus(entry: Entry, status: Peer['status']) {
    if (entry.client.status !== status) {
      entry.client = {...entry.client, status};
      onChange();
    }
  }

  function deleteEntry(entry: Entry) {
    entries.delete(entry);
    entry.statusTimer.cancel();
    entry.channel.close();
  }

  function markReconnecting(entry: Entry) {
    entry.statusTimer.start(RECONNECT_TIMEOUT_MS, () => {
      entry.channel.close();
      if (entry.client.role === 'display') {
        remove(entry.client.deviceId);
      } else {
        setStatus(entry, 'lost');
      }
    });
    setStatus(entry, 'reconnecting');
  }

  function markActive(entry: Entry) {
    entry.statusTimer.start(SILENCE_TIMEOUT_MS, () => markReconnecting(entry));
    setStatus(entry, 'connected');
  }

  function handleClose(entry: Entry) {
    if (!entries.has(entry)) {
      return;
    }
    // A page has no slot to hold, and gets a new `deviceId` when it reloads.
    if (entry.client.role === 'display') {
      remove(entry.client.deviceId);
    } else if (entry.client.status === 'connected') {
      markReconnecting(entry);
    }
  }

  function remove(deviceId: string) {
    const entry = findEntry(deviceId);
    if (entry) {
      deleteEntry(entry);
      onChange();
    }
  }

  return {
    getClients: () => [...entries].map(entry => entry.client),

    getChannel: (deviceId: string) => findEntry(deviceId)?.channel,

    /** Replaces the device's earlier connection, and a lost holder of its slot. */
    add({deviceId, name, role, arenaSide}: Hello, channel: Channel) {
      const client: HostClient = {
        deviceId,
        name,
        role,
        arenaSide: role === 'arena_remote' ? arenaSide : null,
        status: 'connected',
      };
      [...entries]
        .filter(
          other =>
            other.client.deviceId === deviceId ||
            isSameSlot(other.client, client),
        )
        .forEach(deleteEntry);
      const entry = {
        client,
        channel,
        statusTimer: createRestartableTimer(clock),
      };
      entries.add(entry);
      channel.onActivity(() => markActive(entry));
      channel.onClose(() => handleClose(entry));
      markActive(entry);
      onChange();
    },

    remove,

    /** They keep their slots, and reconnect by themselves. */
    disconnectMirrors() {
      [...entries]
        .filter(entry => entry.client.role !== 'controller')
        .forEach(entry => entry.channel.close());
    },

    broadcast(event: string, payload: unknown) {
      entries.forEach(entry => entry.channel.emit(event, payload));
    },

    close() {
      [...entries].forEach(deleteEntry);
    },
  };
}
