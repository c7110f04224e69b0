import type {ConnectChannel} from '../client';
import type {Channel, ServerChannel} from '../transport/channel';
import {createChannelEvents} from '../transport/channelEvents';

export const LOCAL_ADDRESS = 'local';

type ChannelEvents = ReturnType<typeof createChannelEvents>;

function deferTask(task: () => void) {
  void Promise.resolve().then(task);
}

function createEndpoint(own: ChannelEvents, other: ChannelEvents): Channel {
  return {
    ...own.subscriptions,
    emit(event, payload) {
      deferTask(() => {
        other.reportActivity();
        other.reportEvent(event, payload);
      });
    },
    close() {
      own.reportClose();
      deferTask(other.reportClose);
    },
  };
}

/** Links a controller to the server on the same device, without a socket. */
export function createLocalConnector(
  accept: (channel: ServerChannel) => void,
): ConnectChannel {
  return (_url, onOpen) => {
    const clientEvents = createChannelEvents();
    const serverEvents = createChannelEvents();
    accept({
      ...createEndpoint(serverEvents, clientEvents),
      remoteAddress: LOCAL_ADDRESS,
    });
    deferTask(onOpen);
    return createEndpoint(clientEvents, serverEvents);
  };
}
