import type {Unsubscribe} from '../../src/services';

export function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value: Value) {
      [...listeners].forEach(listener => listener(value));
    },
  };
}

export type Emitter<Value = void> = ReturnType<typeof createEmitter<Value>>;
