import type {Tone} from '../../theme';
import {getOpponent} from '../../timer';
import type {Session, Side, TimerView} from '../../timer';

interface ArenaStatus {
  tone: Tone;
  title: string;
  message: string;
}

/** What the archer of `side` needs to know about the match. */
export function getArenaStatus(
  session: Session,
  side: Side,
  isConnected: boolean,
): ArenaStatus {
  const createStatus = (title: string, message: string, tone: Tone = 'info') =>
    ({title, message, tone}) satisfies ArenaStatus;
  const order =
    session.firstSide === side
      ? 'You shoot first.'
      : `Archer ${session.firstSide} shoots first.`;
  if (session.isEmergency) {
    return createStatus(
      'Emergency stop',
      isConnected
        ? 'Do not shoot. Wait for the director.'
        : 'The display may not have it yet. Call out to stop the line.',
      'error',
    );
  }
  if (!isConnected) {
    return createStatus(
      'Reconnecting to the display',
      'Follow the display and the signals.',
      'warning',
    );
  }
  if (session.isIsolated) {
    return createStatus(
      'The display has lost the director',
      'Done and Emergency stop cannot reach the other displays. In danger, call out.',
      'warning',
    );
  }
  if (session.arenaTurn === null) {
    return createStatus('Waiting for a match', 'Another format is running.');
  }
  switch (session.state) {
    case 'idle':
      return createStatus('Waiting for the start', order);
    case 'walkup':
      return createStatus('Walk up to the line', order);
    case 'paused':
      return createStatus('Paused', 'Wait for the director.');
    case 'end_over':
      return createStatus('Set over', 'Score and collect your arrows.');
    case 'finished':
      return createStatus('Match over', 'Score and collect your arrows.');
    case 'shooting':
    case 'warning':
      return session.arenaTurn === side
        ? createStatus('Your turn', 'Press Done after your shot.', 'success')
        : createStatus(
            `Archer ${getOpponent(side)} is shooting`,
            'This phone vibrates when it is your turn.',
          );
  }
}

/** The match as a single clock: that of `side`. */
export function getOwnView(view: TimerView, side: Side): TimerView {
  const ownSide = view.sides?.find(candidate => candidate.side === side);
  if (!ownSide) {
    return view;
  }
  const {color, phaseLabel, countdown} = ownSide;
  return {
    ...view,
    color,
    phaseLabel,
    countdown,
    detailLabel: side,
    sides: null,
  };
}
