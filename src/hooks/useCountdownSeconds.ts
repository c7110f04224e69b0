import {useCallback, useState, useSyncExternalStore} from 'react';
import {createTicker} from '../timer';
import type {Countdown} from '../timer';
import {useRuntime} from './useRuntime';

/** Renders its component once a second, at the moment the digits change. */
export function useCountdownSeconds(countdown: Countdown): number {
  const {clock} = useRuntime();
  const [ticker] = useState(() => createTicker(clock));

  const subscribe = useCallback(
    (onChange: () => void) => {
      let stopTicking = ticker.start(countdown, onChange);
      const unsubscribe = clock.subscribeToOffset(() => {
        stopTicking();
        stopTicking = ticker.start(countdown, onChange);
        onChange();
      });
      return () => {
        unsubscribe();
        stopTicking();
      };
    },
    [clock, ticker, countdown],
  );

  return useSyncExternalStore(subscribe, () => ticker.getSeconds(countdown));
}
