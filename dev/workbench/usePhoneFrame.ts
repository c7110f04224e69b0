import {useEffect, useRef, useState} from 'react';
import type {DeviceActivity, DeviceHandle} from '../device/handle';
import {
  DEFAULT_CONDITIONS,
  getDevicePath,
  type DeviceConditions,
} from '../device/options';

const POLL_INTERVAL_MS = 250;

/** Controls the device in an iframe. Its conditions survive a restart. */
export function usePhoneFrame(name: string) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [conditions, setConditions] = useState(DEFAULT_CONDITIONS);
  const [launch, setLaunch] = useState({count: 0, conditions});
  const [activity, setActivity] = useState<DeviceActivity>();

  // Polling also reaches a device that is still loading or has hot-reloaded.
  useEffect(() => {
    function synchronizeDevice(): void {
      const handle: DeviceHandle | undefined =
        frameRef.current?.contentWindow?.linelight;
      handle?.setConditions(conditions);
      setActivity(handle?.getActivity());
    }
    synchronizeDevice();
    const timerId = setInterval(synchronizeDevice, POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [conditions]);

  return {
    frameRef,
    frameKey: launch.count,
    framePath: getDevicePath(name, {...launch.conditions, insets: 'notch'}),
    activity,
    conditions,
    updateConditions: (changes: Partial<DeviceConditions>) =>
      setConditions({...conditions, ...changes}),
    restartDevice: () => setLaunch({count: launch.count + 1, conditions}),
  };
}
