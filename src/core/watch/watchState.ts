import {
  getControls,
  getCountdownMs,
  getCountdownSec,
  getPositionName,
  isEndOver,
  PHASE_COLORS,
} from '../../timer';
import type {Session, TimerView} from '../../timer';
import {selectIsSessionLive, selectTimerView} from '../selectors';
import type {RootState} from '../store';
import type {WatchState} from './messages';

type WatchView = Omit<WatchState, 'notice' | 'sentAtMs'>;

const NO_SESSION_VIEW: WatchView = {
  hasSession: false,
  phaseKey: '',
  phaseLabel: '',
  detailLabel: '',
  progressLabel: '',
  backgroundColor: PHASE_COLORS.navy.background,
  textColor: PHASE_COLORS.navy.text,
  clockStyle: 'none',
  remainingMs: 0,
  isCounting: false,
  mainLabel: 'Start',
  mainCommand: 'start',
  isMainEnabled: false,
  isPauseEnabled: false,
  isStopEnabled: false,
  seq: 0,
};

/** The watch has one line for what a display shows around its clock. */
function getProgressLabel(session: Session, view: TimerView): string {
  const positionName = getPositionName(session);
  const waitingSide = view.sides?.find(side => !side.isActive);
  if (waitingSide && session.format.isAlternating) {
    const seconds = getCountdownSec(waitingSide.countdown, 0);
    return `${positionName} · ${waitingSide.side} has ${seconds} s`;
  }
  if (session.isCollectHeld) {
    return `${positionName} · then make-up`;
  }
  const isMakeUp = session.isAwaitingMakeUp || session.makeUpArrowCount > 0;
  return isMakeUp && !isEndOver(session)
    ? `${positionName} · make-up`
    : view.progressLabel;
}

/** `nowMs` is on the session clock. */
export function getWatchView(state: RootState, nowMs: number): WatchView {
  const {role, session} = state.timer;
  const view = selectTimerView(state);
  if (!role || !session || !view) {
    return NO_SESSION_VIEW;
  }
  const {seq} = session;
  if (!selectIsSessionLive(state) && !session.isEmergency) {
    return {
      ...NO_SESSION_VIEW,
      hasSession: true,
      phaseKey: 'no link',
      phaseLabel: 'NO LINK',
      progressLabel: 'No display connected',
      seq,
    };
  }
  const {countdown} = view;
  const controls = getControls(session, nowMs);
  const isDirector = role !== 'arena_remote';
  return {
    hasSession: true,
    phaseKey: `${view.phaseLabel}:${view.color}:${session.phaseStartedAt}`,
    phaseLabel: view.phaseLabel,
    detailLabel: view.detailLabel,
    progressLabel: getProgressLabel(session, view),
    backgroundColor: PHASE_COLORS[view.color].background,
    textColor: PHASE_COLORS[view.color].text,
    clockStyle: countdown?.style ?? 'none',
    remainingMs: countdown ? Math.round(getCountdownMs(countdown, nowMs)) : 0,
    isCounting: countdown !== null && countdown.endsAt !== null,
    mainLabel: controls.mainLabel,
    mainCommand: controls.mainCommand,
    isMainEnabled: isDirector && controls.isMainEnabled,
    isPauseEnabled: isDirector && controls.isPauseEnabled,
    isStopEnabled: isDirector && controls.isStopEnabled,
    seq,
  };
}
