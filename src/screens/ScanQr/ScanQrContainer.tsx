import {Screen} from '../../components';
import type {ScreenProps} from '../routes';

export function ScanQrContainer({navigation}: ScreenProps<'ScanQr'>) {
  return (
    <Screen title="Scan QR" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
