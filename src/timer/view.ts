import type {Countdown} from './countdown';
import {selectUpcomingEnd} from './ends';
import {isDrill, isMatch} from './format';
import {
  describePosition,
  formatCount,
  getPosition,
  getPositionName,
  getSessionNoun,
} from './labels';
import type {Position} from './labels';
import type {PhaseColor} from './phaseColors';
import {getCurrentSegment, getSegments} from './segments';
import {isEndOver, SIDES} from './session';
import type {Session, Side} from './session';

export interface SideView {
  side: Side;
  isActive: boolean;
  color: PhaseColor;
  /** The active side has the phase's word, and the other has "WAIT". */
  phaseLabel: string;
  countdown: Countdown;
}

/** What the Display, the Controller, the served page and the watch show. */
export interface TimerView {
  color: PhaseColor;
  /** The phase in a word. Without a `countdown` it takes the clock's room. */
  phaseLabel: string;
  /** A second line: "END 3 OVER", "DO NOT SHOOT", "MAKE-UP ARROWS" or empty. */
  caption: string;
  isEmergency: boolean;
  countdown: Countdown | null;
  /** True if the fields below describe the next end, not one in progress. */
  isUpcoming: boolean;
  /** "AB" or "CD"; "A" or "B" head to head; otherwise empty. */
  detailLabel: string;
  /** "THEN CD", a drill's "NEXT 10 s", or empty. */
  nextLabel: string;
  position: Position;
  /** "End 3 of 20", "Practice 1", "Set 2 of 5 · arrow 3". */
  progressLabel: string;
  /** Both clocks, while a head-to-head turn runs or is paused. */
  sides: SideView[] | null;
  /** The arrow of a match or the turn of a team, whenever `sides` is set. */
  step: {word: 'Arrow' | 'Turn'; number: number} | null;
}

type Phase = Pick<TimerView, 'color' | 'phaseLabel'>;

function getIdlePhase(session: Session): Phase {
  if (session.breakEndsAt !== null) {
    return {color: 'navy', phaseLabel: 'BREAK'};
  }
  return session.hasStarted
    ? {color: 'red', phaseLabel: 'WAIT'}
    : {color: 'navy', phaseLabel: 'READY'};
}

function getPhase(session: Session): Phase {
  const isDrillFormat = isDrill(session.format);
  if (session.isEmergency) {
    return {color: 'red', phaseLabel: 'STOP'};
  }
  switch (session.state) {
    case 'idle':
      return getIdlePhase(session);
    case 'walkup':
      return {color: 'red', phaseLabel: session.isWalkUp ? 'WALK UP' : 'REST'};
    case 'shooting':
      return {color: 'green', phaseLabel: isDrillFormat ? 'HOLD' : 'SHOOT'};
    case 'warning':
      return {color: 'amber', phaseLabel: 'SHOOT'};
    case 'paused':
      return {color: 'red', phaseLabel: 'PAUSED'};
    case 'end_over':
    case 'finished':
      return {color: 'red', phaseLabel: isDrillFormat ? 'DONE' : 'COLLECT'};
  }
}

function getCaption(session: Session): string {
  if (session.isEmergency) {
    return 'DO NOT SHOOT';
  }
  if (session.state === 'finished') {
    return `${getSessionNoun(session.format)} over`.toUpperCase();
  }
  if (session.state === 'end_over') {
    return `${getPositionName(session)} over`.toUpperCase();
  }
  if (session.isAwaitingMakeUp) {
    return 'MAKE-UP ARROWS';
  }
  return session.makeUpArrowCount > 0
    ? formatCount(session.makeUpArrowCount, 'make-up arrow').toUpperCase()
    : '';
}

function getCountdown(session: Session): Countdown | null {
  const {phaseStartedAt, phaseEndsAt, breakEndsAt, format} = session;
  if (session.isEmergency) {
    return null;
  }
  if (breakEndsAt !== null) {
    const totalMs = Math.round(breakEndsAt - phaseStartedAt);
    return {style: 'minutes', endsAt: breakEndsAt, initialMs: totalMs, totalMs};
  }
  const remainingMs =
    phaseEndsAt === null
      ? session.remainingMsAtPause
      : phaseEndsAt - phaseStartedAt;
  if (remainingMs === null) {
    return null;
  }
  // Rounded, so that a floating-point error cannot add a second.
  const initialMs = Math.round(remainingMs);
  const fullMs = session.isWalkUp
    ? format.walkUpSec * 1000
    : getCurrentSegment(session).durationMs;
  const totalMs = Math.max(fullMs, initialMs);
  return {style: 'seconds', endsAt: phaseEndsAt, initialMs, totalMs};
}

function getSides(session: Session, countdown: Countdown): SideView[] {
  return SIDES.map(side => {
    if (side === session.arenaTurn) {
      return {side, isActive: true, ...getPhase(session), countdown};
    }
    const initialMs =
      session.teamClockMs?.[side] ?? getCurrentSegment(session).durationMs;
    return {
      side,
      isActive: false,
      color: 'red',
      phaseLabel: 'WAIT',
      countdown: {...countdown, endsAt: null, initialMs},
    };
  });
}

function getNextLabel(session: Session): string {
  const {segmentIndex, state} = session;
  const segments = getSegments(session);
  if (isDrill(session.format)) {
    const isBeforeSegment = session.isWalkUp || state === 'idle';
    const nextHold = segments
      .slice(isBeforeSegment ? segmentIndex : segmentIndex + 1)
      .find(segment => segment.kind === 'hold');
    return nextHold ? `NEXT ${nextHold.durationMs / 1000} s` : '';
  }
  const nextDetail = segments[segmentIndex + 1]?.detail;
  if (nextDetail) {
    return `THEN ${nextDetail}`;
  }
  return session.isCollectHeld ? 'THEN MAKE-UP' : '';
}

function getStep(session: Session): NonNullable<TimerView['step']> {
  const isSingleArrow =
    isMatch(session.format) || session.endKind === 'shoot_off';
  const number = getCurrentSegment(session).stepNumber;
  return {word: isSingleArrow ? 'Arrow' : 'Turn', number};
}

export function getTimerView(session: Session): TimerView {
  const shown = selectUpcomingEnd(session);
  const {detail, side} = getCurrentSegment(shown);
  const hasShooter = session.state !== 'finished' && !session.isAwaitingMakeUp;
  const countdown = getCountdown(session);
  const isAtRest = session.state === 'idle' || isEndOver(session);
  const hasSides = side && countdown && !isAtRest && !session.isWalkUp;
  const step = hasSides ? getStep(session) : null;
  const stepSuffix = step ? ` · ${step.word.toLowerCase()} ${step.number}` : '';
  return {
    ...getPhase(session),
    caption: getCaption(session),
    isEmergency: session.isEmergency,
    countdown,
    isUpcoming: isAtRest && hasShooter,
    detailLabel: hasShooter ? (detail ?? side ?? '') : '',
    nextLabel: hasShooter ? getNextLabel(shown) : '',
    position: getPosition(shown),
    progressLabel: describePosition(shown) + stepSuffix,
    sides: hasSides ? getSides(session, countdown) : null,
    step,
  };
}
