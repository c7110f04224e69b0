import {
  createDisplayHost,
  DEFAULT_PORT,
  PAGE_HTML,
  startSocketServer,
} from '../../network';
import type {DisplayHost, SessionRunner, SocketServer} from '../../network';
import type {CoreContext} from '../context';
import {hostStatusChanged, serverChanged} from '../slices/timer.slice';
import type {ServerState} from '../slices/timer.slice';

export interface Hosting extends DisplayHost {
  /** Opens the port if it is not open. Until then the device accepts nothing. */
  listen(): Promise<void>;
}

/** Offers the session of `runner` to other devices. */
export function createHosting(
  {services, store, pairCode}: CoreContext,
  runner: SessionRunner,
): Hosting {
  const {deviceId, name} = store.getState().identity;
  const host = createDisplayHost({
    runner,
    deviceClock: services.clock,
    deviceId,
    name,
    code: pairCode,
    onStatusChange: status => store.dispatch(hostStatusChanged(status)),
  });
  let server: SocketServer | null = null;
  let isOpening = false;
  let isClosed = false;

  function reportState(state: ServerState) {
    if (!isClosed) {
      store.dispatch(serverChanged(state));
    }
  }

  async function openPort() {
    if (isOpening) {
      return;
    }
    isOpening = true;
    try {
      await server?.relisten();
      server ??= await startSocketServer({
        ...services,
        port: DEFAULT_PORT,
        pageHtml: PAGE_HTML,
        onChannel: host.accept,
      });
      reportState({status: 'listening', port: server.port, code: pairCode});
    } catch {
      reportState({status: 'failed'});
    }
    isOpening = false;
    if (isClosed) {
      await server?.close();
    }
  }

  const unsubscribe = services.appState.subscribe(isForeground => {
    if (isForeground && server) {
      void openPort();
    }
  });

  return {
    ...host,
    async listen() {
      if (store.getState().timer.server.status !== 'listening') {
        reportState({status: 'starting'});
        await openPort();
      }
    },
    close() {
      reportState({status: 'off'});
      isClosed = true;
      unsubscribe();
      host.close();
      store.dispatch(hostStatusChanged({clients: [], arenaSides: []}));
      if (!isOpening) {
        void server?.close();
      }
    },
  };
}
