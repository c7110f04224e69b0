import {COMMAND_EXPIRY_MS, isolateSession} from '../../timer';
import type {Side} from '../../timer';
import {mergeSessions} from '../mergeSessions';
import {MAX_CLOCK_CORRECTION_MS} from '../protocol';
import type {Ping, Sync} from '../protocol';
import type {SessionRunner} from '../sessionRunner';

/** What a display knows of its controller's group, and how it follows it. */
export function createGroupMembership(runner: SessionRunner) {
  const {clock} = runner;
  let baseOffsetMs = clock.getOffsetMs();
  let displayCount = 1;
  let arenaSides: Side[] = [];
  let isAwaitingSync = false;

  function getPriority({baseSeq, issuedAtMs = Infinity}: Sync) {
    // TCP can deliver a `sync` long after an outage, when it no longer holds.
    if (clock.getNowMs() - issuedAtMs > COMMAND_EXPIRY_MS) {
      return 'own';
    }
    const hasUnseenCommand = runner.getSession().seq > (baseSeq ?? -1);
    return hasUnseenCommand ? 'incoming on tie' : 'incoming';
  }

  return {
    getArenaSides: () => arenaSides,

    /** True while the session may differ from the group's, after an outage. */
    isAwaitingSync: () => isAwaitingSync,

    handleControllerHello(isSameController: boolean) {
      baseOffsetMs = clock.getOffsetMs();
      if (!isSameController) {
        displayCount = 1;
        isAwaitingSync = false;
      }
    },

    handleControllerLoss() {
      arenaSides = [];
      if (displayCount > 1) {
        isAwaitingSync = true;
        const nowMs = Math.floor(clock.getNowMs());
        runner.setSession(isolateSession(runner.getSession(), nowMs));
      }
    },

    /** Returns true if the display has switched to another clock. */
    handlePing(ping: Ping): boolean {
      displayCount = ping.displayCount ?? displayCount;
      arenaSides = ping.arenaSides ?? arenaSides;
      if (ping.clockOffsetMs === undefined) {
        return false;
      }
      const offsetMs = baseOffsetMs + ping.clockOffsetMs;
      const isOtherClock =
        Math.abs(offsetMs - clock.getOffsetMs()) > MAX_CLOCK_CORRECTION_MS;
      if (isOtherClock) {
        runner.switchClock(offsetMs);
      } else {
        clock.setOffsetMs(offsetMs);
      }
      return isOtherClock;
    },

    /** Returns false if `sync` has expired; only its emergencies count then. */
    handleSync(sync: Sync): boolean {
      const priority = getPriority(sync);
      isAwaitingSync &&= priority === 'own';
      runner.setSession(
        mergeSessions({
          own: runner.getSession(),
          incoming: sync.session,
          priority,
          isGroup: false,
          nowMs: Math.floor(clock.getNowMs()),
        }),
      );
      return priority !== 'own';
    },
  };
}
