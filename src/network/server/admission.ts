import type {Clock} from '../../services';
import {parseWithSchema} from '../../timer';
import type {Side} from '../../timer';
import {
  helloSchema,
  MAX_PAGE_COUNT,
  PROTOCOL_VERSION,
  RECONNECT_TIMEOUT_MS,
} from '../protocol';
import type {Hello, RefusedReason} from '../protocol';
import {createAttemptLimiter} from './attemptLimiter';
import {isSameSlot} from './clientRegistry';
import type {HostClient} from './clientRegistry';
import {LOCAL_ADDRESS} from './localChannel';

interface DisplayStatus {
  clients: readonly HostClient[];
  isArena: boolean;
  /** Sides that are linked to other displays of the group. */
  groupArenaSides: readonly Side[];
}

function checkSlot(hello: Hello, status: DisplayStatus): RefusedReason | null {
  const {role, arenaSide, deviceId} = hello;
  const others = status.clients.filter(
    client => client.deviceId !== deviceId && client.status !== 'lost',
  );
  if (role === 'display') {
    const pages = others.filter(client => client.role === 'display');
    return pages.length >= MAX_PAGE_COUNT ? 'too many pages' : null;
  }
  if (role === 'controller') {
    const isTaken = others.some(client => client.role === 'controller');
    return isTaken ? 'already controlled' : null;
  }
  if (!status.isArena) {
    return 'not an arena';
  }
  const isTaken =
    others.some(client => isSameSlot(client, hello)) ||
    status.groupArenaSides.some(side => side === arenaSide);
  return isTaken ? 'side taken' : null;
}

/** Decides which `hello` a display accepts. */
export function createAdmission(clock: Clock, displayId: string, code: string) {
  const limiter = createAttemptLimiter(clock);
  const removedUntilMs = new Map<string, number>();

  return {
    checkHello(
      payload: unknown,
      address: string,
      status: DisplayStatus,
    ): Hello | RefusedReason {
      const {protocolVersion = PROTOCOL_VERSION} = Object(payload);
      if (protocolVersion !== PROTOCOL_VERSION) {
        return 'protocol version';
      }
      const hello = parseWithSchema(helloSchema, payload);
      // `ok` discloses `displayId`, which is also a local controller's id.
      if (
        !hello ||
        (hello.deviceId === displayId && address !== LOCAL_ADDRESS)
      ) {
        return 'invalid hello';
      }
      const isLinked = status.clients.some(
        client => client.deviceId === hello.deviceId,
      );
      if (!isLinked && limiter.isBlocked(address)) {
        return 'too many attempts';
      }
      if (hello.code !== code) {
        limiter.recordFailure(address);
        return 'Wrong code';
      }
      if (clock.getNowMs() < (removedUntilMs.get(hello.deviceId) ?? 0)) {
        return 'removed';
      }
      return checkSlot(hello, status) ?? hello;
    },

    /** Refuses `deviceId` for as long as it might still be retrying. */
    block(deviceId: string) {
      removedUntilMs.set(deviceId, clock.getNowMs() + RECONNECT_TIMEOUT_MS);
    },

    unblockAll() {
      removedUntilMs.clear();
    },
  };
}
