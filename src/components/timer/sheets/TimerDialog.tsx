import {Dialog, type DialogProps} from '../../overlay/Dialog';
import {DoubleTapShield} from '../DoubleTapShield';
import type {TimerPanelProps} from './TimerSheet';

/**
 * A confirmation with Emergency stop fixed beneath it. It is centred, so that
 * a double tap on its button does not land on the main button behind it.
 */
export function TimerDialog({
  panel,
  onCancel = panel.closeOverlay,
  ...dialogProps
}: TimerPanelProps & Omit<DialogProps, 'onCancel'> & {onCancel?(): void}) {
  return (
    <Dialog
      {...dialogProps}
      onCancel={onCancel}
      onEmergency={panel.raiseEmergency}
      shield={<DoubleTapShield />}
    />
  );
}
