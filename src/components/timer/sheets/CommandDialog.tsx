import type {Confirmation} from '../../../timer';
import {TimerDialog} from './TimerDialog';
import type {TimerPanelProps} from './TimerSheet';

/** Asks before it sends a command. */
export function CommandDialog({
  panel,
  confirmation: {command, ...text},
}: TimerPanelProps & {confirmation: Confirmation}) {
  return (
    <TimerDialog
      {...text}
      panel={panel}
      onConfirm={() => panel.sendCommand(command)}
    />
  );
}
