import {useContext} from 'react';
import {CoveredTimerContext} from '../timer/CoveredTimerContext';
import {Dialog, type DialogProps} from './Dialog';

export function ConfirmDialog({
  isVisible,
  ...dialogProps
}: DialogProps & {isVisible: boolean}) {
  const coveredTimer = useContext(CoveredTimerContext);
  return (
    isVisible && (
      <Dialog {...dialogProps} onEmergency={coveredTimer?.raiseEmergency} />
    )
  );
}
