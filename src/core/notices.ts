import type {Unsubscribe} from '../services';

/** A message for the user, which the app shows as a toast. */
export interface Notice {
  tone: 'error' | 'warning';
  title: string;
  message?: string;
}

export function createNotices() {
  const listeners = new Set<(notice: Notice) => void>();
  /** Raised during launch, before any screen could show them. */
  const undelivered: Notice[] = [];

  return {
    publish(notice: Notice) {
      if (listeners.size === 0) {
        undelivered.push(notice);
      }
      listeners.forEach(listener => listener(notice));
    },
    subscribe(listener: (notice: Notice) => void): Unsubscribe {
      listeners.add(listener);
      undelivered.splice(0).forEach(notice => listener(notice));
      return () => listeners.delete(listener);
    },
  };
}
