import type {ReactNode} from 'react';
import {getEndNoun, getSessionNoun} from '../../../timer';
import {BreakSheet, MakeUpSheet, PracticeSheet} from './CountSheets';
import {MoreSheet} from './MoreSheet';
import {RestartSheet} from './RestartSheet';
import {FinishEndDialog, SkipSheet} from './SkipSheet';
import {TimerDialog} from './TimerDialog';
import type {PanelProps} from './TimerSheet';

interface TimerOverlaysProps extends PanelProps {
  /** The screen's own rows of the More sheet. */
  moreRows: ReactNode;
  /** Opens the Format Picker, which asks before it replaces a started session. */
  onChangeFormat(): void;
}

/** The open overlay, if it is one that the Display and the Controller share. */
export function TimerOverlays({
  panel,
  moreRows,
  onChangeFormat,
}: TimerOverlaysProps) {
  const {session, overlay, sendCommand} = panel;

  function changeFormat() {
    panel.closeOverlay();
    onChangeFormat();
  }

  switch (overlay?.name) {
    case 'more':
      return (
        <MoreSheet panel={panel} onChangeFormat={changeFormat}>
          {moreRows}
        </MoreSheet>
      );
    case 'skip':
      return <SkipSheet panel={panel} />;
    case 'finishEnd':
      return <FinishEndDialog panel={panel} />;
    case 'makeUp':
      return <MakeUpSheet panel={panel} />;
    case 'restart':
      return <RestartSheet panel={panel} />;
    case 'practice':
      return <PracticeSheet panel={panel} />;
    case 'break':
      return <BreakSheet panel={panel} />;
    case 'finishEarly':
      return (
        <TimerDialog
          panel={panel}
          title={`Finish the ${getSessionNoun(session.format)}?`}
          message={`The remaining ${getEndNoun(session.format)}s will not be shot. A shoot-off can still follow.`}
          confirmLabel="Finish"
          onConfirm={() => sendCommand({type: 'finish'})}
        />
      );
    case 'clearEmergency': {
      // An emergency that is raised while the dialog is open stays raised.
      const {emergencyIds} = overlay.openedSession;
      return (
        <TimerDialog
          panel={panel}
          title="Clear the emergency?"
          message="Check that the range is safe. The clock stays stopped until you press Start."
          confirmLabel="Clear emergency"
          onConfirm={() => sendCommand({type: 'clearEmergency', emergencyIds})}
        />
      );
    }
    default:
      return null;
  }
}
