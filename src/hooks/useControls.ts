import {useEffect, useReducer} from 'react';
import {getControls, getNextControlsChangeMs} from '../timer';
import type {Controls, Session} from '../timer';
import {useRuntime} from './useRuntime';

/** Renders its component again when a guard ends or the last second begins. */
export function useControls(session: Session): Controls {
  const {clock} = useRuntime();
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const nowMs = clock.getNowMs();
  const changeMs = getNextControlsChangeMs(session, nowMs);

  // No dependency list: a timer that fires early has to be started again.
  useEffect(() => {
    if (changeMs === null) {
      return undefined;
    }
    return clock.startTimer(Math.ceil(changeMs - clock.getNowMs()), rerender);
  });

  return getControls(session, nowMs);
}
