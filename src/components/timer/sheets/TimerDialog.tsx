import {Dialog, type DialogProps} from '../../overlay/Dialog';
import {DoubleTapShield} from '../DoubleTapShield';
import type {PanelProps} from './TimerSheet';

/**
 * A confirmation with Emergency stop fixed beneath it. It is centred, so that
 * a double tap on its button does not land on the main button behind it.
 */
export function TimerDialog({
  panel,
  ...dialogProps
}: PanelProps & Omit<DialogProps, 'onCancel'>) {
  return (
    <Dialog
      {...dialogProps}
      onCancel={panel.closeOverlay}
      onEmergency={panel.raiseEmergency}
      shield={<DoubleTapShield />}
    />
  );
}
