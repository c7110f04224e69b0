/** Socket.IO channels as events on virtual time, with TCP's order and faults. */
import type {ConnectChannel} from '../../../src/network';
import type {
  Channel,
  ServerChannel,
} from '../../../src/network/transport/channel';
import {createChannelEvents} from '../../../src/network/transport/channelEvents';
import {getTestTimeMs} from '../../fakes/fakeProcess';
import type {FakeProcess} from '../../fakes/fakeProcess';

const ENGINE_PING_INTERVAL_MS = 1000;
const MAX_UNANSWERED_PING_COUNT = 5;

export interface Message {
  from: string;
  to: string;
  event: string;
  payload: unknown;
  atMs: number;
}

export interface NetworkHost {
  address: string;
  process: FakeProcess;
  /** Null refuses every connection. */
  accept: ((channel: ServerChannel) => void) | null;
}

type Direction = 'incoming' | 'outgoing' | 'both';

export interface NetworkOptions {
  /** The range of the one-way delay. */
  delayMs?: readonly [min: number, max: number];
  seed?: number;
}

export function createFakeNetwork(options: NetworkOptions = {}) {
  const {delayMs: [minDelayMs, maxDelayMs] = [5, 5]} = options;
  const hosts = new Map<string, NetworkHost>();
  const drops = new Map<string, Direction>();
  const streamResumers = new Set<() => void>();
  const openEndpoints = new Map<Channel, NetworkHost>();
  const messages: Message[] = [];
  const connectionAttempts: Array<{to: string; atMs: number}> = [];
  let randomState = (Math.abs(options.seed ?? 0) % 2147483646) + 1;

  function drawDelayMs(): number {
    randomState = (randomState * 48271) % 2147483647;
    return minDelayMs + (randomState % (maxDelayMs - minDelayMs + 1));
  }

  /** One direction of a connection. A dropped packet is delivered late, in order. */
  function createStream(from: string, to: string) {
    const queue: Array<{dueAtMs: number; deliver(): void}> = [];
    const isDropping = () =>
      (drops.get(from) ?? 'incoming') !== 'incoming' ||
      (drops.get(to) ?? 'outgoing') !== 'outgoing';

    function deliverDuePackets() {
      if (isDropping()) {
        streamResumers.add(deliverDuePackets);
        return;
      }
      while (queue[0] && queue[0].dueAtMs <= getTestTimeMs()) {
        queue.shift()?.deliver();
      }
    }

    return (deliver: () => void) => {
      const delayMs = drawDelayMs();
      queue.push({dueAtMs: getTestTimeMs() + delayMs, deliver});
      setTimeout(deliverDuePackets, delayMs);
    };
  }

  function createEndpoint(host: NetworkHost, peerAddress: string) {
    const events = createChannelEvents();
    const sendPacket = createStream(host.address, peerAddress);
    const endpoint = {
      events,
      sendPacket,
      peer: null as {events: typeof events; channel: Channel} | null,
      isOpen: () => openEndpoints.has(endpoint.channel),
      channel: {
        ...events.subscriptions,
        onClose(listener) {
          events.subscriptions.onClose(
            () => host.process.isAlive() && listener(),
          );
        },
        emit(event, payload) {
          const {peer} = endpoint;
          if (!peer || !endpoint.isOpen()) {
            return;
          }
          const copy: unknown = JSON.parse(JSON.stringify(payload ?? null));
          const route = {from: host.address, to: peerAddress};
          messages.push({
            ...route,
            event,
            payload: copy,
            atMs: getTestTimeMs(),
          });
          sendPacket(() => {
            peer.events.reportActivity();
            peer.events.reportEvent(event, copy);
          });
        },
        close() {
          if (openEndpoints.delete(endpoint.channel)) {
            events.reportClose();
            sendPacket(() => endpoint.peer?.channel.close());
          }
        },
      } as Channel,
    };
    openEndpoints.set(endpoint.channel, host);
    return endpoint;
  }

  type Endpoint = ReturnType<typeof createEndpoint>;

  function startEngineHeartbeat(server: Endpoint, client: Endpoint) {
    let unansweredCount = 0;
    const timer = setInterval(() => {
      if (!server.isOpen() || unansweredCount === MAX_UNANSWERED_PING_COUNT) {
        clearInterval(timer);
        server.channel.close();
        return;
      }
      unansweredCount += 1;
      server.sendPacket(() => {
        client.events.reportActivity();
        if (client.isOpen()) {
          client.sendPacket(() => {
            unansweredCount = 0;
            server.events.reportActivity();
          });
        }
      });
    }, ENGINE_PING_INTERVAL_MS);
  }

  function createConnector(clientHost: NetworkHost): ConnectChannel {
    return (url, onOpen) => {
      const to = new URL(url).hostname;
      const client = createEndpoint(clientHost, to);
      connectionAttempts.push({to, atMs: getTestTimeMs()});
      client.sendPacket(() => {
        const serverHost = hosts.get(to);
        if (!serverHost?.accept || !client.isOpen()) {
          createStream(to, clientHost.address)(client.channel.close);
          return;
        }
        const server = createEndpoint(serverHost, clientHost.address);
        server.peer = client;
        server.sendPacket(() => {
          client.peer = server;
          if (client.isOpen()) {
            client.events.reportActivity();
            onOpen();
          }
        });
        startEngineHeartbeat(server, client);
        serverHost.accept({
          ...server.channel,
          remoteAddress: clientHost.address,
        });
      });
      return client.channel;
    };
  }

  function closeConnections(address: string) {
    [...openEndpoints]
      .filter(([, host]) => host.address === address)
      .forEach(([channel]) => channel.close());
  }

  return {
    /** Every event emitted, whether or not it arrived. */
    messages,
    connectionAttempts,
    createAddress: () => `192.168.1.${hosts.size + 10}`,
    /** Replaces an earlier launch at the same address. */
    addHost(host: NetworkHost): ConnectChannel {
      hosts.set(host.address, host);
      host.process.subscribeToState(state => {
        if (state === 'killed') {
          host.accept = null;
          closeConnections(host.address);
        }
      });
      return createConnector(host);
    },
    closeConnections,
    /** Drops packets without a close, as when Wi-Fi fades. */
    drop(address: string, direction: Direction = 'both') {
      drops.set(address, direction);
    },
    restore(address: string) {
      drops.delete(address);
      streamResumers.forEach(resume => setTimeout(resume, drawDelayMs()));
      streamResumers.clear();
    },
  };
}

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;
