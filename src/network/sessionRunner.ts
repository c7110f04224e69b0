import isEqual from 'fast-deep-equal';
import type {Unsubscribe} from '../services';
import {
  advanceSession,
  applyCommand,
  getNextChangeMs,
  shiftSession,
} from '../timer';
import type {IssuedCommand, Refusal, Session} from '../timer';
import {createRestartableTimer} from './restartableTimer';
import type {SessionClock} from './sessionClock';

/** Holds one session and advances it at each of its deadlines. */
export interface SessionRunner {
  readonly clock: SessionClock;
  /** The session at this moment, even if a timer is late. */
  getSession(): Session;
  setSession(session: Session): void;
  applyCommand(command: IssuedCommand): Refusal | null;
  /** Changes the clock's offset without changing the time that remains. */
  switchClock(offsetMs: number): void;
  subscribe(listener: (session: Session) => void): Unsubscribe;
  close(): void;
}

export function createSessionRunner(
  clock: SessionClock,
  initialSession: Session,
): SessionRunner {
  const listeners = new Set<(session: Session) => void>();
  const deadlineTimer = createRestartableTimer(clock);
  let current = initialSession;

  function setSession(session: Session) {
    const nowMs = clock.getNowMs();
    const next = advanceSession(session, nowMs);
    const hasChanged = !isEqual(next, current);
    current = hasChanged ? next : current;

    const changeMs = getNextChangeMs(current);
    if (changeMs === null) {
      deadlineTimer.cancel();
    } else {
      deadlineTimer.start(changeMs - nowMs, advanceToNow);
    }
    if (hasChanged) {
      [...listeners].forEach(listener => listener(current));
    }
  }

  function advanceToNow() {
    setSession(current);
  }

  const unsubscribeFromOffset = clock.subscribeToOffset(advanceToNow);
  advanceToNow();

  return {
    clock,
    getSession: () => advanceSession(current, clock.getNowMs()),
    setSession,
    applyCommand(command) {
      const nowMs = clock.getTimestampMs();
      const {session, refusal} = applyCommand(current, command, nowMs);
      setSession(session);
      return refusal;
    },
    switchClock(offsetMs) {
      const shiftMs = Math.round(offsetMs - clock.getOffsetMs());
      clock.setOffsetMs(offsetMs, () =>
        setSession(shiftSession(current, shiftMs)),
      );
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      listeners.clear();
      deadlineTimer.cancel();
      unsubscribeFromOffset();
    },
  };
}
