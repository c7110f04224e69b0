import {shallowEqual} from 'react-redux';
import type {Unsubscribe} from '../src/services/subscription';

export interface Observable<State> {
  getState(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: (state: State, previous: State) => void): Unsubscribe;
}

export function createObservable<State extends object>(
  initialState: State,
): Observable<State> {
  const listeners = new Set<(state: State, previous: State) => void>();
  let state = initialState;
  return {
    getState: () => state,
    update(changes) {
      const previous = state;
      state = {...state, ...changes};
      if (!shallowEqual(state, previous)) {
        [...listeners].forEach(listener => listener(state, previous));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
