import {openSessionMirror} from '../../network';
import type {AddFailure, PairingTarget, SessionMirror} from '../../network';
import type {Side} from '../../timer';
import type {CoreContext} from '../context';
import {displaysChanged, sessionChanged} from '../slices/timer.slice';
import {createSocketConnector} from './activeRole';
import type {ActiveRole} from './activeRole';

/** One archer's remote, which follows a single display. */
export function openArenaRole(context: CoreContext, side: Side): ActiveRole {
  const {services, store, clock} = context;
  const {deviceId, name} = store.getState().identity;
  let mirror: SessionMirror | null = null;
  let resolvePairing: (failure: AddFailure | null) => void = () => {};

  function openMirror(target: PairingTarget) {
    return openSessionMirror({
      target,
      identity: {deviceId, name, role: 'arena_remote', arenaSide: side},
      deviceClock: services.clock,
      clock,
      connectChannel: createSocketConnector(services.network),
      onSession: session => store.dispatch(sessionChanged(session)),
      onCommandFailure: context.reportCommandFailure,
      onLinkChange(link, display) {
        if (display) {
          const info = {
            ...link,
            ...display,
            isHeadless: false,
            isShowing: link.status === 'connected',
            isSynchronized: link.status === 'connected',
            isEmergencyUnconfirmed: false,
          };
          store.dispatch(displaysChanged([info]));
        }
        if (link.status === 'connected' || link.failure) {
          resolvePairing(link.failure);
        }
      },
    });
  }

  return {
    send: command => mirror?.send(command),
    addDisplay(target) {
      return new Promise(resolve => {
        resolvePairing = resolve;
        mirror = openMirror(target);
      });
    },
    reconnect: (_, target) => mirror?.reconnect(target),
    retryNow: () => mirror?.retryNow(),
    close() {
      mirror?.close();
      resolvePairing('cancelled');
    },
  };
}
