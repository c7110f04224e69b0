import {useState} from 'react';
import {useActions, useServices} from '../../hooks';
import {isRunning, type Command, type Session} from '../../timer';

type OverlayName =
  | 'more'
  | 'skip'
  | 'finishEnd'
  | 'finishEarly'
  | 'makeUp'
  | 'restart'
  | 'practice'
  | 'break'
  | 'clearEmergency'
  | 'devices'
  | 'removeDisplay'
  | 'leave';

/** These close only when a clock starts, or an emergency begins or ends. */
const PHASE_INDEPENDENT_OVERLAYS: readonly OverlayName[] = [
  'clearEmergency',
  'devices',
  'removeDisplay',
  'leave',
];

interface Overlay {
  name: OverlayName;
  /** The session as the user saw it when the overlay opened. */
  openedSession: Session;
}

/** What a screen's buttons, sheets and dialogs share. */
export interface TimerPanel {
  session: Session;
  overlay: Overlay | null;
  /** Replaces the open overlay, if any. */
  openOverlay(name: OverlayName): void;
  closeOverlay(): void;
  /** Also closes the open overlay. */
  sendCommand(command: Command): void;
  raiseEmergency(): void;
}

/**
 * Identifies what an overlay acts on. A running end stays the same subject
 * through its phases, so that a sheet does not close at each turn of a match.
 */
function getSubjectKey(name: OverlayName, session: Session): string {
  if (PHASE_INDEPENDENT_OVERLAYS.includes(name)) {
    return `${session.isEmergency}`;
  }
  return [
    session.id,
    session.endKind,
    session.endIndex,
    session.extraEndIndex,
    session.makeUpArrowCount,
    isRunning(session) ? 'running' : `${session.state} ${session.seq}`,
  ].join();
}

function isOutdated({name, openedSession}: Overlay, session: Session): boolean {
  const hasClockStarted = isRunning(session) && !isRunning(openedSession);
  return (
    hasClockStarted ||
    getSubjectKey(name, openedSession) !== getSubjectKey(name, session)
  );
}

/** An overlay closes as soon as its subject changes, so it cannot act on another. */
export function useTimerPanel(session: Session): TimerPanel {
  const actions = useActions();
  const {haptics} = useServices();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  if (overlay && isOutdated(overlay, session)) {
    setOverlay(null);
  }

  function sendCommand(command: Command) {
    actions.sendCommand(command);
    haptics.play('press');
    setOverlay(null);
  }

  return {
    session,
    overlay,
    openOverlay(name) {
      haptics.play('press');
      setOverlay({name, openedSession: session});
    },
    closeOverlay: () => setOverlay(null),
    sendCommand,
    raiseEmergency: () => sendCommand({type: 'emergency'}),
  };
}
