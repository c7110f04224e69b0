import type {Unsubscribe} from '../../services';
import type {CoreContext} from '../context';
import {observeStore} from '../store';
import type {RootState} from '../store';

function selectIsOwnTurn({timer: {session, ownSide}}: RootState): boolean {
  const isShooting =
    session?.state === 'shooting' || session?.state === 'warning';
  return isShooting && ownSide !== null && session.arenaTurn === ownSide;
}

/** Vibrates an arena remote when its archer's turn arrives. */
export function startTurnHapticsEffect({
  services,
  store,
}: CoreContext): Unsubscribe {
  return observeStore(store, selectIsOwnTurn, isOwnTurn => {
    if (isOwnTurn) {
      services.haptics.play('alert');
    }
  });
}
