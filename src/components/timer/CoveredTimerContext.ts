import {createContext} from 'react';
import type {TimerView} from '../../timer';

interface CoveredTimer {
  view: TimerView;
  raiseEmergency(): void;
}

/**
 * Set within a screen that is above an open timer. Its footer, sheets and
 * dialogs then include Emergency stop.
 */
export const CoveredTimerContext = createContext<CoveredTimer | null>(null);
