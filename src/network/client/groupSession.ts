import {isolateSession, shiftSession} from '../../timer';
import type {Session} from '../../timer';
import {isSameSession, mergeSessions, pauseUnannounced} from '../mergeSessions';
import type {MergeOptions} from '../mergeSessions';
import {MAX_CLOCK_CORRECTION_MS} from '../protocol';
import type {SessionClock} from '../sessionClock';
import {createSessionRunner} from '../sessionRunner';
import type {SessionRunner} from '../sessionRunner';
import type {Handshake} from './connection';
import {isConnected, isShowing} from './groupMember';
import type {GroupMember} from './groupMember';

interface GroupSessionOptions {
  clock: SessionClock;
  getMembers(): GroupMember[];
  onSession(session: Session): void;
}

/** The controller's copy of the session, and the rules that keep displays on it. */
export function createGroupSession(options: GroupSessionOptions) {
  const {clock, getMembers} = options;
  let runner: SessionRunner | null = null;

  const getNowMs = () => Math.floor(clock.getNowMs());
  const getSession = () => runner?.getSession() ?? null;

  function setSession(session: Session) {
    if (runner) {
      runner.setSession(session);
      return;
    }
    runner = createSessionRunner(clock, session);
    runner.subscribe(options.onSession);
    options.onSession(runner.getSession());
  }

  /** True if another display vouches for the controller's copy. */
  function hasWitness(member: GroupMember): boolean {
    return getMembers().some(
      other =>
        other !== member &&
        isShowing(other) &&
        !other.expectedSession?.isIsolated,
    );
  }

  function merge(
    member: GroupMember,
    incoming: Session,
    priority: MergeOptions['priority'],
  ) {
    const merged = mergeSessions({
      own: getSession() ?? incoming,
      incoming,
      priority,
      isGroup: getMembers().length > 1,
      nowMs: getNowMs(),
    });
    member.reportedSession = incoming;
    member.expectedSession = incoming;
    setSession(isShowing(member) ? {...merged, isIsolated: false} : merged);
  }

  /** Returns how far the display's clock is from the group's afterwards. */
  function alignClock(member: GroupMember, offsetMs: number): number {
    const differenceMs = offsetMs - clock.getOffsetMs();
    const isOtherClock = Math.abs(differenceMs) > MAX_CLOCK_CORRECTION_MS;
    if (getMembers().some(other => other !== member && isConnected(other))) {
      return isOtherClock ? Math.round(differenceMs) : 0;
    }
    if (runner && isOtherClock) {
      runner.switchClock(offsetMs);
    } else if (!runner) {
      clock.setOffsetMs(offsetMs);
    }
    return 0;
  }

  function getHandshakePriority(
    member: GroupMember,
    incoming: Session,
    isReturning: boolean,
  ): MergeOptions['priority'] {
    const own = getSession();
    if (!own) {
      return 'incoming';
    }
    const isOwnPreferred = hasWitness(member) || member.isHeadless;
    // A display that has begun another session since then counts as a new one.
    const hasSameHistory =
      isReturning &&
      (incoming.id === own.id || incoming.changedAtMs <= own.changedAtMs);
    if (hasSameHistory) {
      return isOwnPreferred ? 'own on tie' : 'incoming on tie';
    }
    return !isOwnPreferred && incoming.hasStarted ? 'incoming' : 'own';
  }

  return {
    getSession,
    setSession,

    /** `isKnown` is true if this display has been in the group before. */
    handleHandshake(
      member: GroupMember,
      {session, offsetMs}: Handshake,
      isKnown: boolean,
    ) {
      const isSameClock =
        Math.abs(offsetMs - clock.getOffsetMs()) <= MAX_CLOCK_CORRECTION_MS;
      const incoming = shiftSession(session, -alignClock(member, offsetMs));
      const priority = getHandshakePriority(
        member,
        incoming,
        isKnown && isSameClock,
      );
      const own = getSession();
      // A spare display takes over a clock that no display has been showing.
      if (own && priority === 'own' && !hasWitness(member)) {
        setSession(pauseUnannounced(own, getNowMs()));
      }
      member.isJoining = priority === 'own';
      merge(member, incoming, priority);
    },

    handleState(member: GroupMember, incoming: Session) {
      const own = getSession();
      member.isJoining &&=
        incoming.id !== own?.id || incoming.isIsolated !== own.isIsolated;
      const isHoldDecisive = incoming.isIsolated && !hasWitness(member);
      const tiePriority = isHoldDecisive ? 'incoming on tie' : 'own on tie';
      merge(member, incoming, member.isJoining ? 'own' : tiePriority);
    },

    /** Holds the copy as the displays hold theirs while none is connected. */
    setIsolated(isIsolated: boolean) {
      const own = getSession();
      if (own) {
        setSession(
          isIsolated ? isolateSession(own, getNowMs()) : {...own, isIsolated},
        );
      }
    },

    /** Sends `sync` to every connected display that differs. */
    synchronize() {
      const session = getSession();
      const issuedAtMs = getNowMs();
      for (const member of getMembers().filter(isConnected)) {
        const {expectedSession, reportedSession} = member;
        if (
          session &&
          expectedSession &&
          !isSameSession(expectedSession, session, issuedAtMs)
        ) {
          member.expectedSession = session;
          const baseSeq = reportedSession?.seq;
          member.link.emit('sync', {session, baseSeq, issuedAtMs});
        }
      }
    },

    close: () => runner?.close(),
  };
}
