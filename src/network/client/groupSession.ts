import {
  addEmergencyIds,
  isolateSession,
  isRunning,
  restoreSession,
} from '../../timer';
import type {Session} from '../../timer';
import {haltSession, isSameSession, mergeSessions} from '../mergeSessions';
import type {MergeOptions} from '../mergeSessions';
import {MAX_CLOCK_CORRECTION_MS, SILENCE_TIMEOUT_MS} from '../protocol';
import type {SessionClock} from '../sessionClock';
import {createSessionRunner} from '../sessionRunner';
import type {SessionRunner} from '../sessionRunner';
import type {Handshake} from './connection';
import {hasLostAllPages, isConnected, isShowing} from './groupMember';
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
  /** The copy as it was when a display last reported. */
  let confirmedSession: Session | null = null;
  let hadShowingMember = false;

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

  /** True if a display other than `member` is showing the controller's copy. */
  function hasOtherLiveDisplay(member: GroupMember): boolean {
    return getMembers().some(
      other =>
        other !== member &&
        isShowing(other) &&
        !other.expectedSession?.isIsolated,
    );
  }

  function mergeReport(
    member: GroupMember,
    incoming: Session,
    priority: MergeOptions['priority'],
  ) {
    const merged = mergeSessions({
      own: getSession() ?? incoming,
      incoming,
      priority,
      isGroup: getMembers().length > 1,
      nowMs: clock.getTimestampMs(),
    });
    confirmedSession = merged;
    member.reportedSession = incoming;
    member.expectedSession = incoming;
    setSession(isShowing(member) ? {...merged, isIsolated: false} : merged);
  }

  /**
   * Since the last report the copy has run on unseen, perhaps past a detail that
   * never shot. It goes back to what was confirmed, as after a crash.
   */
  function revertToConfirmed(own: Session) {
    if (confirmedSession && isRunning(confirmedSession)) {
      const nowMs = clock.getTimestampMs();
      const restored = restoreSession(confirmedSession, nowMs);
      setSession(haltSession(addEmergencyIds(restored, own, nowMs), nowMs));
    }
  }

  /**
   * The controller's own server confirms a command before it can know that its
   * pages are gone. A page that missed it must not return to a running clock.
   */
  function holdCopy(own: Session): Session {
    const nowMs = clock.getTimestampMs();
    const held = isolateSession(own, nowMs);
    const isUndelivered =
      hasLostAllPages(getMembers()) &&
      nowMs - own.changedAtMs <= SILENCE_TIMEOUT_MS;
    return isUndelivered && isRunning(held) ? haltSession(held, nowMs) : held;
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
    const isOwnPreferred = hasOtherLiveDisplay(member) || member.isHeadless;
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

    /** Without a session the controller has no clock yet, and adopts any. */
    isOtherClock: (offsetMs: number) =>
      runner !== null &&
      Math.abs(offsetMs - clock.getOffsetMs()) > MAX_CLOCK_CORRECTION_MS,

    /** `isKnown` is true if this display has been in the group before. */
    handleHandshake(
      member: GroupMember,
      {session: incoming, offsetMs, hasSwitchedClock}: Handshake,
      isKnown: boolean,
    ) {
      const own = getSession();
      if (!own) {
        clock.setOffsetMs(offsetMs);
      }
      // Times that were shifted from another clock cannot order two sessions.
      const isReturning = isKnown && !hasSwitchedClock;
      const priority = getHandshakePriority(member, incoming, isReturning);
      const isSuperseded =
        priority === 'own' ||
        (priority !== 'incoming' &&
          incoming.changedAtMs < (own?.changedAtMs ?? 0));
      if (own && isSuperseded && !hasOtherLiveDisplay(member)) {
        revertToConfirmed(own);
      }
      member.isJoining = priority === 'own';
      mergeReport(member, incoming, priority);
    },

    handleState(member: GroupMember, incoming: Session) {
      member.isJoining &&= incoming.id !== getSession()?.id;
      const isHoldDecisive =
        incoming.isIsolated && !hasOtherLiveDisplay(member);
      const tiePriority = isHoldDecisive ? 'incoming on tie' : 'own on tie';
      mergeReport(member, incoming, member.isJoining ? 'own' : tiePriority);
    },

    /** Holds the copy as the displays hold theirs while none is connected. */
    updateIsolation() {
      const members = getMembers();
      members.filter(isShowing).forEach(member => (member.hasShown = true));
      const hasShowingMember = members.some(isShowing);
      const own = getSession();
      if (!own || hasShowingMember === hadShowingMember) {
        return;
      }
      hadShowingMember = hasShowingMember;
      // A sole display runs on by itself, and so does the copy.
      const isHeld =
        !hasShowingMember &&
        (members.length > 1 || members.some(member => member.isHeadless));
      setSession(isHeld ? holdCopy(own) : {...own, isIsolated: false});
    },

    /** Sends `sync` to every connected display that differs. */
    synchronize() {
      const session = getSession();
      const issuedAtMs = clock.getTimestampMs();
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
