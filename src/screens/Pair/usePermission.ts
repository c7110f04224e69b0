import {useCallback, useEffect, useRef, useState} from 'react';
import {useServices} from '../../hooks';
import type {PermissionStatus} from '../../services';

/** Requests a permission on mount. `status` is null until the first answer. */
export function usePermission(method: 'requestCamera' | 'requestLocalNetwork') {
  const {permissions, appState} = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const hasOpenedSettings = useRef(false);

  const requestPermission = useCallback(() => {
    permissions[method]().then(setStatus, () => setStatus('unavailable'));
  }, [permissions, method]);

  useEffect(() => {
    requestPermission();
    // Android backgrounds the app for each request, so a request on every
    // return to the foreground would loop.
    return appState.subscribe(isForeground => {
      if (isForeground && hasOpenedSettings.current) {
        hasOpenedSettings.current = false;
        requestPermission();
      }
    });
  }, [appState, requestPermission]);

  function openSettings() {
    hasOpenedSettings.current = true;
    void permissions.openSettings();
  }

  return {status, requestPermission, openSettings};
}
