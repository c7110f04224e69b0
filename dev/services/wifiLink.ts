import type {DeviceConditions} from '../device/options';
import type {Observable} from '../observable';

const INITIAL_RETRANSMISSION_MS = 200;
const MAX_RETRANSMISSION_MS = 60_000;

/** One direction of a TCP connection. Calls `deliver` when a packet arrives. */
export type PacketStream = (deliver: () => void) => void;

export function isLinkUp(conditions: DeviceConditions): boolean {
  return conditions.wifi === 'on' && !conditions.isLocalNetworkDenied;
}

/**
 * Delivers packets in order, each after a random delay. While the link is down
 * a packet is lost without an error and, as in TCP, is retransmitted with
 * exponential backoff, so it can arrive long after it was sent.
 */
export function createPacketStream(
  conditions: Observable<DeviceConditions>,
): PacketStream {
  const queue: {arrivalMs: number; deliver: () => void}[] = [];
  let retransmissionMs = INITIAL_RETRANSMISSION_MS;
  let isWaiting = false;

  function flushAfter(delayMs: number): void {
    isWaiting = true;
    setTimeout(() => {
      isWaiting = false;
      flushQueue();
    }, Math.ceil(delayMs));
  }

  function flushQueue(): void {
    while (queue[0] && !isWaiting) {
      const remainingMs = queue[0].arrivalMs - performance.now();
      if (remainingMs > 0) {
        flushAfter(remainingMs);
      } else if (isLinkUp(conditions.getState())) {
        retransmissionMs = INITIAL_RETRANSMISSION_MS;
        queue.shift()?.deliver();
      } else {
        flushAfter(retransmissionMs);
        retransmissionMs = Math.min(
          retransmissionMs * 2,
          MAX_RETRANSMISSION_MS,
        );
      }
    }
  }

  return deliver => {
    const {minDelayMs, maxDelayMs} = conditions.getState();
    const jitterMs = Math.random() * Math.max(0, maxDelayMs - minDelayMs);
    queue.push({arrivalMs: performance.now() + minDelayMs + jitterMs, deliver});
    flushQueue();
  };
}
