import {useEffect} from 'react';
import type {QrScanner, QrScannerProps} from '../../src/services';

/** `isPermitted` reports whether the app holds the camera permission. */
export function createFakeCamera(isPermitted: () => boolean) {
  let mountedScanner: QrScannerProps | null = null;

  const FakeQrScanner: QrScanner = props => {
    if (!isPermitted()) {
      throw new Error('QrScanner was mounted without the camera permission');
    }
    useEffect(() => {
      mountedScanner = props;
      return () => {
        mountedScanner = null;
      };
    }, [props]);
    return null;
  };

  function getMountedScanner(): QrScannerProps {
    if (!mountedScanner) {
      throw new Error('QrScanner is not mounted');
    }
    return mountedScanner;
  }

  return {
    QrScanner: FakeQrScanner,
    controls: {
      isActive: () => mountedScanner !== null,
      /** Reports `text` twice, since a camera does so on every frame. */
      scan(text: string) {
        const scanner = getMountedScanner();
        scanner.onScan(text);
        scanner.onScan(text);
      },
      fail: () => getMountedScanner().onError(),
    },
  };
}
