import type {Unsubscribe} from '../../services';
import type {CoreContext} from '../context';
import type {RootState} from '../store';
import {runWhileSelected} from './subscriptions';

/** A sleeping display cannot be started from elsewhere. */
function isAwaitingRemote({timer, system}: RootState): boolean {
  const isDisplay = timer.role === 'simple' || timer.role === 'display';
  return (
    timer.isPairingVisible ||
    (isDisplay &&
      (timer.clients.some(client => client.status !== 'lost') ||
        system.isWatchInUse))
  );
}

function selectIsAwake(state: RootState): boolean {
  const {settings, timer} = state;
  const {session} = timer;
  if (!settings.keepAwake || !timer.role || !session) {
    return false;
  }
  if (session.isEmergency) {
    return true;
  }
  switch (session.state) {
    case 'finished':
      return settings.isAwakeBetweenRounds;
    case 'idle':
      return (
        session.breakEndsAt !== null ||
        session.isAwaitingMakeUp ||
        isAwaitingRemote(state)
      );
    default:
      return true;
  }
}

export function startKeepAwakeEffect({
  services,
  store,
}: CoreContext): Unsubscribe {
  return runWhileSelected(store, selectIsAwake, () => {
    services.keepAwake.setEnabled(true);
    return () => services.keepAwake.setEnabled(false);
  });
}
