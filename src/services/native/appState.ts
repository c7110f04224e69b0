import {AppState as NativeAppState} from 'react-native';
import type {AppState} from '../device';

// iOS reports "inactive" under Control Centre and permission prompts, where
// the app is still visible and running.
function isForegroundStatus(status: string | null | undefined): boolean {
  return status !== 'background';
}

export const appState: AppState = {
  isForeground: () => isForegroundStatus(NativeAppState.currentState),
  subscribe(listener) {
    let isForeground = appState.isForeground();
    const subscription = NativeAppState.addEventListener('change', status => {
      if (isForegroundStatus(status) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
