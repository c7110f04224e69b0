import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  watchEvents,
} from 'react-native-watch-connectivity';
import type {WatchLink, WatchStatus} from '../watchLink';
import {createStatusSubscriber} from './watchStatus';

async function getStatus(): Promise<WatchStatus> {
  if (await getReachability()) {
    return 'connected';
  }
  const hasWatchApp = (await getIsPaired()) && (await getIsWatchAppInstalled());
  return hasWatchApp ? 'unreachable' : 'absent';
}

/**
 * The Apple Watch link. A message is a property list, which has no null and
 * whose key `id` the library uses, so the JSON travels as `payload`.
 */
export const watch: WatchLink = {
  // WatchConnectivity fails at once, and queues nothing, when unreachable.
  send: message => sendMessage({payload: message}, undefined, () => {}),
  subscribeToMessages: listener =>
    watchEvents.addListener('message', (message, sendReply) => {
      // A sender that expects a reply reports a timeout without one.
      sendReply?.({});
      if (typeof message.payload === 'string') {
        listener(message.payload);
      }
    }),
  subscribeToStatus: createStatusSubscriber(getStatus, listener => {
    const unsubscribes = [
      watchEvents.addListener('reachability', listener),
      watchEvents.addListener('paired', listener),
      watchEvents.addListener('installed', listener),
      // The library raises no event when its session finishes activating, and
      // a query before that finds no watch.
      watchEvents.addListener('message', listener),
    ];
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  }),
};
