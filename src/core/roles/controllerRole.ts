import {
  createDisplayGroup,
  createLocalConnector,
  createSessionClock,
  createSessionRunner,
  DEFAULT_PORT,
} from '../../network';
import type {SessionRunner} from '../../network';
import {restoreSession} from '../../timer';
import type {Session} from '../../timer';
import type {CoreContext} from '../context';
import type {KnownDisplay} from '../slices/devices.slice';
import {displaysChanged, sessionChanged} from '../slices/timer.slice';
import {createSocketConnector} from './activeRole';
import type {ActiveRole} from './activeRole';
import {createHosting} from './hosting';
import type {Hosting} from './hosting';

/** Without a `session`, the first display that links supplies one. */
export function openControllerRole(
  context: CoreContext,
  session: Session | null,
  knownDisplays: readonly KnownDisplay[],
): ActiveRole {
  const {services, store, clock} = context;
  const {deviceId, name} = store.getState().identity;
  const group = createDisplayGroup({
    deviceId,
    name,
    deviceClock: services.clock,
    clock,
    connectChannel: createSocketConnector(services.network),
    session,
    onSession: changed => store.dispatch(sessionChanged(changed)),
    onDisplaysChange: displays => store.dispatch(displaysChanged(displays)),
    onCommandFailure: context.reportCommandFailure,
  });
  knownDisplays.forEach(known => group.addDisplay(known.target, {known}));
  let pageServer: {hosting: Hosting; runner: SessionRunner} | null = null;

  /** Runs a display for browsers on this device, and links it like any other. */
  function startPageServer() {
    const groupSession = store.getState().timer.session;
    if (!groupSession) {
      throw new Error('A controller needs a session before it serves pages.');
    }
    const serverClock = createSessionClock(services.clock);
    serverClock.setOffsetMs(clock.getOffsetMs());
    const runner = createSessionRunner(
      serverClock,
      restoreSession(groupSession, clock.getTimestampMs()),
    );
    const hosting = createHosting(context, runner);
    void group.addDisplay(
      {hosts: ['127.0.0.1'], port: DEFAULT_PORT, code: context.pairCode},
      {connectHeadless: createLocalConnector(hosting.accept)},
    );
    return {hosting, runner};
  }

  function stopPageServer() {
    pageServer?.hosting.close();
    pageServer?.runner.close();
    pageServer = null;
  }

  return {
    send: group.send,
    changeFormat: group.loadFormat,
    addDisplay: target => group.addDisplay(target),
    cancelPairing: group.cancelPairing,
    reconnect: group.reconnect,
    retryNow() {
      pageServer?.runner.clock.restartTimers();
      group.retryNow();
    },
    removeDisplay(displayId) {
      group.removeDisplay(displayId);
      if (displayId === deviceId) {
        stopPageServer();
      }
    },
    openHosting() {
      pageServer ??= startPageServer();
      void pageServer.hosting.listen();
      return pageServer.hosting;
    },
    close() {
      group.close();
      stopPageServer();
    },
  };
}
