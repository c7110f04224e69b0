import {persistStore} from 'redux-persist';
import type {Persistor} from 'redux-persist';
import {createCuePlayer} from '../audio';
import {
  COMMAND_FAILURE_MESSAGES,
  createPairCode,
  createSessionClock,
} from '../network';
import type {Services} from '../services';
import type {CoreContext} from './context';
import {createDataActions} from './dataActions';
import {startBackgroundEffect} from './effects/background';
import {startDiscoveryEffects} from './effects/discovery';
import {startKeepAwakeEffect} from './effects/keepAwake';
import {startLinkEffects} from './effects/links';
import {startPairingVisibilityEffect} from './effects/pairingVisibility';
import {startSavedTimerEffect} from './effects/savedTimer';
import {startSoundEffects} from './effects/sound';
import {combineSubscriptions} from './effects/subscriptions';
import {startTurnHapticsEffect} from './effects/turnHaptics';
import {ensureIdentity, restoreSavedTimer} from './launch';
import {createNotices} from './notices';
import {createRecordStorage} from './persistence/recordStorage';
import {
  createReadFailureNotice,
  createWriteFailureNotice,
} from './persistence/storageNotices';
import {createStore} from './store';
import type {AppStore} from './store';
import {createTimerActions} from './timerActions';
import {startWatchBridge} from './watch/watchBridge';

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;

function loadStore(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Loads the store and starts its effects. None of it depends on a screen. */
export async function startRuntime(services: Services) {
  const notices = createNotices();
  const records = createRecordStorage(services, key =>
    notices.publish(createWriteFailureNotice(key)),
  );
  const store = createStore(records);
  const persistor = await loadStore(store);
  const clock = createSessionClock(services.clock);
  const context: CoreContext = {
    services,
    store,
    clock,
    pairCode: createPairCode(services.random),
    notify: notices.publish,
    reportCommandFailure(failure) {
      const title = COMMAND_FAILURE_MESSAGES[failure];
      notices.publish({tone: 'warning', title});
      watchBridge.reportFailure(failure);
    },
  };
  await ensureIdentity(context);
  restoreSavedTimer(context);
  const unreadableKeys = records.getUnreadableKeys();
  if (unreadableKeys.length > 0) {
    notices.publish(
      createReadFailureNotice(unreadableKeys, records.hasProtectedRecord()),
    );
  }

  const player = createCuePlayer({
    ...services,
    getSessionNowMs: clock.getNowMs,
  });
  const {actions, retryLinks, releaseRole} = createTimerActions(context);
  const watchBridge = startWatchBridge(context, actions.sendCommand);
  const stopEffects = combineSubscriptions(
    services.appState.subscribe(clock.restartTimers),
    startSoundEffects(context, player),
    startBackgroundEffect(context, player),
    startKeepAwakeEffect(context),
    startSavedTimerEffect(context),
    startPairingVisibilityEffect(context),
    startDiscoveryEffects(context),
    startLinkEffects(context, {...actions, retryLinks}),
    startTurnHapticsEffect(context),
    watchBridge.stop,
    records.cancelRetry,
  );
  if (store.getState().resume.saved?.role === 'display') {
    actions.resumeSavedTimer();
  }

  return {
    services,
    store,
    /** The clock that the session's times refer to. */
    clock,
    actions: {
      ...actions,
      ...createDataActions(context, persistor, records),
      /** Rejects if the sound cannot start. */
      playSoundTest: player.playTest,
    },
    subscribeToNotices: notices.subscribe,
    stop() {
      releaseRole();
      stopEffects();
    },
  };
}
