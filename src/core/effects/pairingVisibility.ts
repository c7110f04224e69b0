import type {Unsubscribe} from '../../services';
import {isRunning, SIDES} from '../../timer';
import type {CoreContext} from '../context';
import {pairingVisibilityChanged} from '../slices/timer.slice';
import {observeStore} from '../store';
import type {RootState} from '../store';
import {combineSubscriptions} from './subscriptions';

function selectIsUrgent({timer: {session}}: RootState): boolean {
  return session !== null && (isRunning(session) || session.isEmergency);
}

/** True once the devices that the pairing screen is there for have joined. */
function selectIsComplete({timer}: RootState): boolean {
  const {role, session, clients, arenaSides} = timer;
  if (session?.format.kind === 'arena' && !session.hasStarted) {
    return arenaSides.length === SIDES.length;
  }
  const awaitedRole = role === 'controller' ? 'display' : 'controller';
  return clients.some(
    client => client.role === awaitedRole && client.status === 'connected',
  );
}

function selectHasController({timer}: RootState): boolean {
  return timer.clients.some(
    client => client.role === 'controller' && client.status !== 'lost',
  );
}

function selectIsArenaUnfilled(state: RootState): boolean {
  const {role, session} = state.timer;
  return (
    role === 'display' &&
    session?.format.kind === 'arena' &&
    !session.hasStarted &&
    !selectIsUrgent(state) &&
    !selectIsComplete(state)
  );
}

/** Each rule acts when its condition begins, so the operator can override it. */
export function startPairingVisibilityEffect({
  store,
}: CoreContext): Unsubscribe {
  const addRule = (select: (state: RootState) => boolean, isVisible: boolean) =>
    observeStore(store, select, hasBegun => {
      if (hasBegun) {
        store.dispatch(pairingVisibilityChanged(isVisible));
      }
    });

  let hadController = false;

  /** True once the controller is lost, removed or has left, and no clock runs. */
  function selectIsControllerMissing(state: RootState): boolean {
    const hasController = selectHasController(state);
    hadController =
      state.timer.role === 'display' && (hadController || hasController);
    return hadController && !hasController && !selectIsUrgent(state);
  }

  let hasRestartedInEmergency = false;

  /** STOP replaces the pairing screen of a restart, which follows once it is cleared. */
  function selectIsDeferredPairingDue(state: RootState): boolean {
    const {role, session, isRestored} = state.timer;
    const isEmergency = session?.isEmergency === true;
    const isAwaitingController =
      role === 'display' && !selectHasController(state);
    const isDue =
      hasRestartedInEmergency && isAwaitingController && !isEmergency;
    hasRestartedInEmergency =
      isAwaitingController &&
      isEmergency &&
      (hasRestartedInEmergency || isRestored);
    return isDue;
  }

  return combineSubscriptions(
    addRule(selectIsUrgent, false),
    addRule(({timer}) => timer.session?.isEmergency === true, false),
    addRule(selectIsComplete, false),
    addRule(selectIsControllerMissing, true),
    addRule(selectIsDeferredPairingDue, true),
    addRule(selectIsArenaUnfilled, true),
  );
}
