import {selectDeviceName, selectPairing} from '../../../core';
import {useActions, useAppSelector} from '../../../hooks';
import type {TimerView} from '../../../timer';
import {PairingPanel} from './PairingPanel';

interface PairingContainerProps {
  hint: string;
  view: TimerView;
  onEmergency(): void;
  onShowDevices?(): void;
}

/** This device's QR code, code and address, on the whole screen. */
export function PairingContainer(props: PairingContainerProps) {
  const {showPairing, hidePairing} = useActions();
  return (
    <PairingPanel
      {...props}
      pairing={useAppSelector(selectPairing)}
      title={useAppSelector(selectDeviceName)}
      onRetry={showPairing}
      onClose={hidePairing}
    />
  );
}
