import type {WatchLink} from '../../src/services/watchLink';
import {openWatchChannel} from '../watch/watchChannel';
import type {Device} from './device';

export function createWatchLink({name, conditions}: Device): WatchLink {
  const channel = openWatchChannel(name);
  const isReachable = () => conditions.getState().watch === 'connected';

  return {
    send(message) {
      if (isReachable()) {
        channel.postMessage(message);
      }
    },
    subscribeToMessages(listener) {
      const handleMessage = ({data}: MessageEvent<string>) => {
        if (isReachable()) {
          listener(data);
        }
      };
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
    subscribeToStatus(listener) {
      listener(conditions.getState().watch);
      return conditions.subscribe(({watch}, previous) => {
        if (watch !== previous.watch) {
          listener(watch);
        }
      });
    },
  };
}
