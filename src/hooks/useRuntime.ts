import {createContext, useContext} from 'react';
import {useSelector} from 'react-redux';
import type {RootState, Runtime} from '../core';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext ancestor.');
  }
  return runtime;
}

/** Everything that a screen can do. The functions are stable. */
export function useActions() {
  return useRuntime().actions;
}

export function useServices() {
  return useRuntime().services;
}

export const useAppSelector = useSelector.withTypes<RootState>();
