import type {CuePlayer} from '../../audio';
import {createRestartableTimer} from '../../network';
import type {BackgroundStatus, Unsubscribe} from '../../services';
import {getNextChangeMs} from '../../timer';
import type {CoreContext} from '../context';
import {selectTimerView} from '../selectors';
import {observeStore} from '../store';
import type {RootState} from '../store';
import {combineSubscriptions, runWhileSelected} from './subscriptions';

const IDLE_TIMEOUT_MS = 30 * 60_000;

function selectStatus(state: RootState): BackgroundStatus {
  const view = selectTimerView(state);
  return {
    title: [view?.phaseLabel, view?.detailLabel].filter(Boolean).join(' · '),
    text: view?.progressLabel ?? '',
  };
}

function selectActivity({timer, system}: RootState) {
  const {session, clients, displays} = timer;
  const isLinked =
    [...clients, ...displays].some(({status}) => status !== 'lost') ||
    system.isWatchInUse;
  const isCounting = session !== null && getNextChangeMs(session) !== null;
  return {isBusy: isLinked || isCounting, seq: session?.seq};
}

/** Holds the audio output and background execution until `IDLE_TIMEOUT_MS` of disuse. */
function holdResources(context: CoreContext, player: CuePlayer): Unsubscribe {
  const {services, store} = context;
  const {background, appState} = services;
  const idleTimer = createRestartableTimer(services.clock);
  let hasBackground = false;

  function acquireResources() {
    player.open().catch(() =>
      context.notify({
        tone: 'error',
        title: 'The sound could not start',
        message:
          'End any call, and check that no other app is using the sound.',
      }),
    );
    if (!hasBackground) {
      hasBackground = true;
      // Android refuses this in the background. Foregrounding tries again.
      background.start(selectStatus(store.getState())).catch(() => {
        hasBackground = false;
      });
    }
    if (selectActivity(store.getState()).isBusy) {
      idleTimer.cancel();
    } else {
      idleTimer.start(IDLE_TIMEOUT_MS, releaseResources);
    }
  }

  function releaseResources() {
    hasBackground = false;
    idleTimer.cancel();
    void Promise.allSettled([player.close(), background.stop()]);
  }

  return combineSubscriptions(
    observeStore(store, selectActivity, acquireResources),
    appState.subscribe(isForeground => isForeground && acquireResources()),
    observeStore(store, selectStatus, status => {
      if (status.title !== '') {
        background.update(status);
      }
    }),
    releaseResources,
  );
}

/** Keeps sound and links alive on a locked screen while a timer is open. */
export function startBackgroundEffect(
  context: CoreContext,
  player: CuePlayer,
): Unsubscribe {
  return runWhileSelected(
    context.store,
    ({timer}) => timer.role !== null,
    () => holdResources(context, player),
  );
}
