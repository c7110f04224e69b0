import type {CuePlayer} from '../../audio';
import type {Unsubscribe} from '../../services';
import type {Session} from '../../timer';
import type {CoreContext} from '../context';
import {selectIsSessionLive} from '../selectors';
import {systemChanged} from '../slices/system.slice';
import {observeStore} from '../store';
import type {RootState} from '../store';
import {
  combineSubscriptions,
  runWhileSelected,
  startPolling,
} from './subscriptions';

const VOLUME_POLL_INTERVAL_MS = 2000;

function selectIsSoundingRole({timer, settings}: RootState): boolean {
  return timer.role === 'controller'
    ? settings.isControllerSoundOn
    : timer.role === 'simple' || timer.role === 'display';
}

/** A controller without a display would only be guessing at the signals. */
function selectAudibleSession(state: RootState): Session | null {
  const {session} = state.timer;
  const isCertain = selectIsSessionLive(state) || session?.isEmergency;
  return selectIsSoundingRole(state) && isCertain ? session : null;
}

/** In silent mode too, since an emergency sounds there. */
function startVolumeEffect({services, store}: CoreContext): Unsubscribe {
  function setMuted(isMuted: boolean) {
    if (isMuted !== store.getState().system.isMuted) {
      store.dispatch(systemChanged({isMuted}));
    }
  }

  async function checkVolume() {
    const level = await services.volume.getLevel();
    setMuted(level === 0 && selectIsSoundingRole(store.getState()));
  }

  return runWhileSelected(store, selectIsSoundingRole, () =>
    combineSubscriptions(
      startPolling(services.clock, VOLUME_POLL_INTERVAL_MS, checkVolume),
      () => setMuted(false),
    ),
  );
}

export function startSoundEffects(
  context: CoreContext,
  player: CuePlayer,
): Unsubscribe {
  const {store, clock} = context;

  function updatePlayer() {
    const state = store.getState();
    const {isRestored} = state.timer;
    player.update(selectAudibleSession(state), {isRestored});
  }

  return combineSubscriptions(
    observeStore(
      store,
      ({settings: {soundMode, voiceLang}}) => ({soundMode, voiceLang}),
      ({soundMode, voiceLang}) => {
        player.setLanguage(voiceLang);
        player.setSoundMode(soundMode);
      },
    ),
    observeStore(store, selectAudibleSession, updatePlayer),
    clock.subscribeToOffset(updatePlayer),
    startVolumeEffect(context),
  );
}
