import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Screen} from '../../components';
import {useServices} from '../../hooks';
import {parsePairingUrl} from '../../network';
import {sizes} from '../../theme';
import {ManualEntry} from '../EnterCode/ManualEntry';
import {AttemptCard} from '../Pair/AttemptCard';
import {usePairing} from '../Pair/usePairing';
import {usePermission} from '../Pair/usePermission';
import {Routes, type ScreenProps} from '../routes';
import {CameraProblemNotice} from './CameraProblemNotice';
import {ScanQrView} from './ScanQrView';

/** How long the warning stays after a foreign QR code has left the view. */
const WARNING_DURATION_MS = 3000;

export function ScanQrContainer({navigation, route}: ScreenProps<'ScanQr'>) {
  const {pairRole} = route.params;
  const {QrScanner, clock} = useServices();
  const {status, openSettings} = usePermission('requestCamera');
  const {attempt, connect, dismiss} = usePairing();
  const isFocused = useIsFocused();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [foreignScanCount, setForeignScanCount] = useState(0);

  useEffect(
    () =>
      foreignScanCount > 0
        ? clock.startTimer(WARNING_DURATION_MS, () => setForeignScanCount(0))
        : undefined,
    [clock, foreignScanCount],
  );

  function handleScan(text: string) {
    const target = parsePairingUrl(text);
    setForeignScanCount(count => (target ? 0 : count + 1));
    if (target) {
      void connect({target, pairRole});
    }
  }

  // Each state has its own key, so that it starts scrolled to the top.
  const screenProps = {
    title: 'Scan QR',
    onBack: navigation.goBack,
    maxWidth: sizes.wideContentMaxWidth,
  };
  if (attempt) {
    return (
      <Screen key="attempt" {...screenProps}>
        <AttemptCard
          attempt={attempt}
          dismissLabel="Scan again"
          onConnect={connect}
          onDismiss={dismiss}
        />
      </Screen>
    );
  }

  const cameraStatus = hasCameraFailed ? 'failed' : status;
  if (cameraStatus !== null && cameraStatus !== 'granted') {
    const explanation = (
      <CameraProblemNotice
        problem={cameraStatus}
        onOpenSettings={openSettings}
        onRetry={() => setHasCameraFailed(false)}
      />
    );
    return (
      <Screen key="form" {...screenProps}>
        <ManualEntry pairRole={pairRole} explanation={explanation} />
      </Screen>
    );
  }

  const camera = status === 'granted' && isFocused && (
    <QrScanner onScan={handleScan} onError={() => setHasCameraFailed(true)} />
  );
  return (
    <Screen key="camera" {...screenProps}>
      <ScanQrView
        camera={camera}
        hasForeignCode={foreignScanCount > 0}
        onEnterCode={() => navigation.navigate(Routes.ENTER_CODE, {pairRole})}
      />
    </Screen>
  );
}
