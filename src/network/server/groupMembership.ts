import {addEmergencyIds, COMMAND_EXPIRY_MS, isolateSession} from '../../timer';
import type {Side} from '../../timer';
import {mergeSessions} from '../mergeSessions';
import {MAX_CLOCK_CORRECTION_MS} from '../protocol';
import type {Ping, Sync} from '../protocol';
import type {SessionRunner} from '../sessionRunner';

/**
 * What a display knows of its controller's group, and how it follows it.
 * `onBeforeClockSwitch` runs before any session time moves to another clock.
 */
export function createGroupMembership(
  runner: SessionRunner,
  onBeforeClockSwitch: () => void,
) {
  const {clock} = runner;
  let baseOffsetMs = clock.getOffsetMs();
  let isFirstOffset = true;
  let displayCount = 1;
  let arenaSides: Side[] = [];

  function applyOffset(clockOffsetMs: number) {
    // Any later offset corrects a measurement, so deadlines must not move with it.
    if (isFirstOffset && Math.abs(clockOffsetMs) > MAX_CLOCK_CORRECTION_MS) {
      onBeforeClockSwitch();
      runner.switchClock(baseOffsetMs + clockOffsetMs);
    } else {
      clock.setOffsetMs(baseOffsetMs + clockOffsetMs);
    }
    isFirstOffset = false;
  }

  return {
    getArenaSides: () => arenaSides,

    /** True if command `seq` was chosen for a session that has not arrived. */
    isBehind(seq = 0): boolean {
      const session = runner.getSession();
      return displayCount > 1 && (session.isIsolated || seq > session.seq + 1);
    },

    handleControllerHello(isSameController: boolean) {
      baseOffsetMs = clock.getOffsetMs();
      isFirstOffset = true;
      displayCount = isSameController ? displayCount : 1;
    },

    handleControllerLoss() {
      arenaSides = [];
      if (displayCount > 1) {
        runner.setSession(
          isolateSession(runner.getSession(), clock.getTimestampMs()),
        );
      }
    },

    handlePing(ping: Ping) {
      displayCount = ping.displayCount ?? displayCount;
      arenaSides = ping.arenaSides ?? arenaSides;
      if (ping.clockOffsetMs !== undefined) {
        applyOffset(ping.clockOffsetMs);
      }
    },

    /** Returns false if `sync` has expired; only its emergencies count then. */
    handleSync(sync: Sync): boolean {
      const {session, baseSeq = Infinity, issuedAtMs = Infinity} = sync;
      const own = runner.getSession();
      const nowMs = clock.getTimestampMs();
      // TCP can deliver a `sync` long after an outage, when it no longer holds.
      if (nowMs - issuedAtMs > COMMAND_EXPIRY_MS) {
        runner.setSession(addEmergencyIds(own, session, nowMs));
        return false;
      }
      const hasUnseenCommand = own.seq > baseSeq;
      runner.setSession(
        mergeSessions({
          own,
          incoming: session,
          priority: hasUnseenCommand ? 'incoming on tie' : 'incoming',
          isGroup: false,
          nowMs,
        }),
      );
      return true;
    },
  };
}
