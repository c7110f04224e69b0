import type {WatchLink, WatchStatus} from '../watchLink';
import NativeLinelightAndroid from './specs/NativeLinelightAndroid';
import {createStatusSubscriber} from './watchStatus';

async function getStatus(): Promise<WatchStatus> {
  const status = await NativeLinelightAndroid?.getWatchStatus();
  return status === 'connected' || status === 'unreachable' ? status : 'absent';
}

/** The Wear OS link. On iOS, Metro resolves watch.ios.ts instead. */
export const watch: WatchLink = {
  send: message => NativeLinelightAndroid?.sendWatchMessage(message),
  subscribeToMessages(listener) {
    const subscription = NativeLinelightAndroid?.onWatchMessage(listener);
    return () => subscription?.remove();
  },
  subscribeToStatus: createStatusSubscriber(getStatus, listener => {
    const subscription = NativeLinelightAndroid?.onWatchStatusChange(listener);
    return () => subscription?.remove();
  }),
};
