import type {Channel} from './channel';

type ChannelSubscriptions = Pick<Channel, 'onEvent' | 'onActivity' | 'onClose'>;

/** Holds a channel's listeners, and gives both sides the same delivery rules. */
export function createChannelEvents() {
  const eventListeners: Array<(event: string, payload: unknown) => void> = [];
  const activityListeners: Array<() => void> = [];
  const closeListeners: Array<() => void> = [];
  let isClosed = false;

  const subscriptions: ChannelSubscriptions = {
    onEvent: listener => eventListeners.push(listener),
    onActivity: listener => activityListeners.push(listener),
    onClose: listener => closeListeners.push(listener),
  };

  return {
    subscriptions,
    /** Socket.IO also permits numeric event names, which the protocol lacks. */
    reportEvent(event: unknown, payload: unknown) {
      if (!isClosed && typeof event === 'string') {
        eventListeners.forEach(listener => listener(event, payload));
      }
    },
    reportActivity() {
      if (!isClosed) {
        activityListeners.forEach(listener => listener());
      }
    },
    reportClose() {
      if (isClosed) {
        return;
      }
      isClosed = true;
      // Deferred, since an emit in the middle of a broadcast can cause a close.
      void Promise.resolve().then(() =>
        closeListeners.forEach(listener => listener()),
      );
    },
  };
}
