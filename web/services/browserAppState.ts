import type {AppState} from '../../src/services/device';

export const browserAppState: AppState = {
  isForeground: () => !document.hidden,
  subscribe(listener) {
    const notifyListener = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', notifyListener);
    return () =>
      document.removeEventListener('visibilitychange', notifyListener);
  },
};
