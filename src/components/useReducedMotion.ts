import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';

// Cached, so that a component which mounts later has the value at once.
let isMotionReduced = false;

function subscribeToReducedMotion(onChange: () => void) {
  const updateValue = (isEnabled: boolean) => {
    isMotionReduced = isEnabled;
    onChange();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(updateValue);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    updateValue,
  );
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToReducedMotion, () => isMotionReduced);
}
