/** Judges what displays show, from the presses and the link statuses alone. */
import {isDrill, isHeadToHead, isRunning} from '../../../src/timer';
import type {Command, CommandType, Session} from '../../../src/timer';
import {getTestTimeMs} from '../../fakes/fakeProcess';
import type {TestDevice} from './testDevice';
import type {TestDisplay} from './testDisplay';

const STARTING_COMMANDS: readonly CommandType[] = [
  'start',
  'next',
  'makeUp',
  'restartWithArrows',
  'restartWithTime',
  'restartDetail',
];

/** A command's expiry, plus the error of a clock offset just after linking. */
const COMMAND_LIFETIME_MS = 1400;
/** The silence that reveals an outage, plus the expiry of a `sync`. */
const CATCH_UP_WINDOW_MS = 3600;

const isGreen = ({state}: Session) =>
  state === 'shooting' || state === 'warning';

function getEndKey({id, endKind, endIndex, extraEndIndex}: Session): string {
  return `${id} ${endKind} ${endIndex} ${extraEndIndex}`;
}

function listShooters({format, endKind}: Session): string[] {
  if (isHeadToHead(format)) {
    return ['A', 'B'];
  }
  const hasDetails =
    format.rotation === 'ab_cd' && endKind !== 'shoot_off' && !isDrill(format);
  return hasDetails ? ['AB', 'CD'] : ['none'];
}

export function createSafetyMonitor() {
  const violations: string[] = [];
  const groupedDisplays = new Set<TestDisplay>();
  const overriddenDisplays = new Set<TestDisplay>();
  const runningDisplays = new Set<TestDisplay>();
  const shownTurns = new Set<string>();
  const skippedEndIndexes = new Set<number>();
  const recoveredAtMs = new Map<TestDisplay, number>();
  let lastStartAtMs = -Infinity;
  let lastRunningAtMs = -Infinity;
  let lastSkipAtMs = -Infinity;

  function report(device: TestDevice, violation: string) {
    violations.push(`${device.name} ${violation} at ${getTestTimeMs()} ms`);
  }

  function checkStart(display: TestDisplay) {
    const nowMs = getTestTimeMs();
    const isLineRunning =
      runningDisplays.size > 0 || nowMs - lastRunningAtMs <= CATCH_UP_WINDOW_MS;
    const isCatchingUp =
      isLineRunning &&
      nowMs - (recoveredAtMs.get(display) ?? -Infinity) <= CATCH_UP_WINDOW_MS;
    if (!isCatchingUp && nowMs - lastStartAtMs > COMMAND_LIFETIME_MS) {
      report(display, 'started without a command');
    }
  }

  function checkCollect(display: TestDisplay, session: Session) {
    const isSkipped =
      getTestTimeMs() - lastSkipAtMs <= COMMAND_LIFETIME_MS ||
      skippedEndIndexes.has(session.endIndex);
    const pendingShooters = listShooters(session).filter(
      shooter => !shownTurns.has(`${getEndKey(session)} ${shooter}`),
    );
    if (!isSkipped && pendingShooters.length > 0) {
      report(display, `sounded three signals before ${pendingShooters} shot`);
    }
  }

  function checkChange(display: TestDisplay, before: Session, after: Session) {
    const hasTurnedGreen =
      isGreen(after) &&
      (!isGreen(before) || before.segmentIndex !== after.segmentIndex);
    const hasCollected =
      after.transition === 'collect' &&
      before.transition !== 'collect' &&
      display.clock.getNowMs() - after.phaseStartedAt <= 500;
    const isHoldExpected =
      groupedDisplays.has(display) &&
      !overriddenDisplays.has(display) &&
      display.controllerStatus !== 'connected';

    if (isHoldExpected && (hasTurnedGreen || hasCollected)) {
      report(display, `went to ${after.state} while disconnected`);
    }
    if (isRunning(after) && !isRunning(before)) {
      checkStart(display);
    }
    if (hasCollected) {
      checkCollect(display, after);
    }
    if (
      after.emergencyIds.some(id => before.clearedEmergencyIds.includes(id))
    ) {
      report(display, 'raised a cleared emergency');
    }
    const isEmergencyLost = before.emergencyIds.some(
      id => ![...after.emergencyIds, ...after.clearedEmergencyIds].includes(id),
    );
    if (isEmergencyLost) {
      report(display, 'lost an emergency');
    }
  }

  function recordSession(display: TestDisplay, session: Session) {
    if (runningDisplays.delete(display)) {
      lastRunningAtMs = getTestTimeMs();
    }
    if (isRunning(session)) {
      runningDisplays.add(display);
    }
    if (isGreen(session)) {
      const shooter = session.arenaTurn ?? session.currentDetail;
      shownTurns.add(`${getEndKey(session)} ${shooter}`);
    }
  }

  function recordRecovery(display: TestDisplay) {
    recoveredAtMs.set(display, getTestTimeMs());
  }

  return {
    violations,
    /** For a while afterwards, `display` may join a line that is running. */
    recordRecovery,
    /** The displays that have to hold while they are disconnected. */
    groupedDisplays,

    watchDisplay(display: TestDisplay) {
      display.onSession = session => {
        checkChange(display, display.history.at(-2) ?? session, session);
        recordSession(display, session);
      };
      display.onStatusChange = () => {
        if (display.controllerStatus === 'connected') {
          overriddenDisplays.delete(display);
          recordRecovery(display);
        }
      };
    },

    /** Call before the press. `display` is null for a press on the controller. */
    recordPress(command: Command, display: TestDisplay | null) {
      if (display && command.type !== 'emergency') {
        overriddenDisplays.add(display);
      }
      if (STARTING_COMMANDS.includes(command.type)) {
        lastStartAtMs = getTestTimeMs();
      }
      if (command.type === 'skipToEnd' && command.endIndex === undefined) {
        lastSkipAtMs = getTestTimeMs();
      } else if (command.type === 'skipToEnd' && command.detail) {
        skippedEndIndexes.add(command.endIndex ?? 0);
      }
    },
  };
}
