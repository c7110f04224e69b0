import type {Clock, Unsubscribe} from '../../src/services';
import {createEmitter, type Emitter} from './emitter';

/**
 * `timersStopped`: a locked Android app, which still receives events.
 * `suspended`: a locked iOS app, which runs no code.
 */
type ProcessState = 'running' | 'timersStopped' | 'suspended' | 'killed';

const FIRST_EPOCH_MS = Date.UTC(2026, 0, 10, 9);

/** Time on Jest's fake timers, which `jest.setSystemTime` does not affect. */
export function getTestTimeMs(): number {
  return performance.now();
}

/** One launch of the app, as its operating system schedules it. */
export function createFakeProcess(clockOffsetMs: number) {
  const stateChanges = createEmitter<ProcessState>();
  const timerCancellers = new Set<Unsubscribe>();
  let state: ProcessState = 'running';

  function startTimer(delayMs: number, callback: () => void): Unsubscribe {
    let timer = setTimeout(runWhenPermitted, delayMs);
    let unsubscribeFromState: Unsubscribe | undefined;

    function runWhenPermitted() {
      unsubscribeFromState?.();
      if (state === 'running') {
        cancel();
        callback();
      } else {
        unsubscribeFromState = stateChanges.subscribe(() => {
          clearTimeout(timer);
          timer = setTimeout(runWhenPermitted, 0);
        });
      }
    }

    function cancel() {
      clearTimeout(timer);
      unsubscribeFromState?.();
      timerCancellers.delete(cancel);
    }

    timerCancellers.add(cancel);
    if (state === 'killed') {
      cancel();
    }
    return cancel;
  }

  const clock: Clock = {
    getNowMs: () => FIRST_EPOCH_MS + clockOffsetMs + getTestTimeMs(),
    startTimer,
  };

  return {
    clock,
    getState: () => state,
    isAlive: () => state !== 'killed',
    getTimerCount: () => timerCancellers.size,
    subscribeToState: stateChanges.subscribe,
    setState(nextState: ProcessState) {
      if (state === 'killed' || state === nextState) {
        return;
      }
      state = nextState;
      if (state === 'killed') {
        timerCancellers.forEach(cancel => cancel());
      }
      stateChanges.emit(state);
    },
    /** Delivers a device event to this launch, and holds it while suspended. */
    listen<Value>(
      emitter: Emitter<Value>,
      listener: (value: Value) => void,
    ): Unsubscribe {
      let isSubscribed = true;
      const unsubscribe = emitter.subscribe(value => {
        if (state === 'killed') {
          unsubscribe();
        } else if (state === 'suspended') {
          startTimer(0, () => isSubscribed && listener(value));
        } else {
          listener(value);
        }
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}

export type FakeProcess = ReturnType<typeof createFakeProcess>;
