import type {ReactNode} from 'react';
import {
  getClearEmergencyConfirmation,
  getFinishEarlyConfirmation,
  getFinishEndConfirmation,
} from '../../../timer';
import {CommandDialog} from './CommandDialog';
import {BreakSheet, MakeUpSheet, PracticeSheet} from './CountSheets';
import {MoreSheet} from './MoreSheet';
import {RestartSheet} from './RestartSheet';
import {SkipSheet} from './SkipSheet';
import type {TimerPanelProps} from './TimerSheet';

interface TimerOverlaysProps extends TimerPanelProps {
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
  const {session, overlay} = panel;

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
    case 'makeUp':
      return <MakeUpSheet panel={panel} />;
    case 'restart':
      return <RestartSheet panel={panel} />;
    case 'practice':
      return <PracticeSheet panel={panel} />;
    case 'break':
      return <BreakSheet panel={panel} />;
    case 'finishEnd':
      return (
        <CommandDialog
          panel={panel}
          confirmation={getFinishEndConfirmation(session)}
        />
      );
    case 'finishEarly':
      return (
        <CommandDialog
          panel={panel}
          confirmation={getFinishEarlyConfirmation(session)}
        />
      );
    case 'clearEmergency':
      // An emergency that is raised while the dialog is open stays raised.
      return (
        <CommandDialog
          panel={panel}
          confirmation={getClearEmergencyConfirmation(overlay.openedSession)}
        />
      );
    default:
      return null;
  }
}
