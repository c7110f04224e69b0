import {useEffect, useEffectEvent, useState} from 'react';
import {createPortal} from 'react-dom';
import type {QrScanner, QrScannerProps} from '../../src/services/device';
import type {Device} from './device';
import {observeScreens} from './screenQrCode';

const SCAN_INTERVAL_MS = 250;
const SCREEN_POLL_INTERVAL_MS = 1000;
const FOREIGN_QR_TEXT = 'WIFI:T:WPA;S:Clubhouse;;';

/** Maps each device that shows a QR code to the code's text. */
function useScreenQrCodes(): [string, string][] {
  const [texts, setTexts] = useState<Record<string, string | null>>({});
  useEffect(
    () =>
      observeScreens(SCREEN_POLL_INTERVAL_MS, ({deviceName, text}) =>
        setTexts(previous => ({...previous, [deviceName]: text})),
      ),
    [],
  );
  return Object.entries(texts).filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
}

export function createQrScanner({camera, conditions}: Device): QrScanner {
  return function SimulatedScanner({onScan, onError}: QrScannerProps) {
    const targets = [
      ...useScreenQrCodes(),
      ['another QR code', FOREIGN_QR_TEXT],
    ];

    const scanFrame = useEffectEvent(() => {
      const {qrText} = camera.getState();
      if (conditions.getState().isCameraFailing) {
        onError();
      } else if (qrText !== null) {
        onScan(qrText);
      }
    });
    useEffect(() => {
      const timerId = setInterval(() => scanFrame(), SCAN_INTERVAL_MS);
      return () => {
        clearInterval(timerId);
        camera.update({qrText: null});
      };
    }, []);

    // The portal keeps the buttons above the app's viewfinder overlay.
    return (
      <div className="camera">
        {createPortal(
          <div className="camera-targets">
            {targets.map(([name, qrText]) => (
              <button key={name} onClick={() => camera.update({qrText})}>
                Point at {name}
              </button>
            ))}
          </div>,
          document.body,
        )}
      </div>
    );
  };
}
