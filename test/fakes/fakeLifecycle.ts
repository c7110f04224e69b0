import type {BackgroundStatus, Services} from '../../src/services';
import {createEmitter} from './emitter';
import type {FakeProcess} from './fakeProcess';

export type Platform = 'android' | 'ios';

type LifecycleServices = Pick<
  Services,
  'appState' | 'background' | 'keepAwake'
>;

/** Decides, as `platform` does, what an app may run behind a locked screen. */
export function createFakeLifecycle(
  platform: Platform,
  isAudioRunning: () => boolean,
) {
  const foregroundChanges = createEmitter<boolean>();
  let isForeground = true;
  let launch: {
    process?: FakeProcess;
    backgroundStatus: BackgroundStatus | null;
    isKeptAwake: boolean;
  } = {backgroundStatus: null, isKeptAwake: false};

  function updateProcessState() {
    if (platform === 'android') {
      const isRunning = isForeground || launch.backgroundStatus !== null;
      launch.process?.setState(isRunning ? 'running' : 'timersStopped');
    } else {
      const isRunning = isForeground || isAudioRunning();
      launch.process?.setState(isRunning ? 'running' : 'suspended');
    }
  }

  function createServices(process: FakeProcess): LifecycleServices {
    const ownLaunch: typeof launch = {
      process,
      backgroundStatus: null,
      isKeptAwake: false,
    };
    launch = ownLaunch;
    isForeground = true;
    return {
      appState: {
        isForeground: () => isForeground,
        subscribe: listener => process.listen(foregroundChanges, listener),
      },
      background: {
        async start(status) {
          if (platform === 'android' && !isForeground) {
            throw new Error('ForegroundServiceStartNotAllowedException');
          }
          ownLaunch.backgroundStatus = status;
        },
        update(status) {
          ownLaunch.backgroundStatus &&= status;
        },
        async stop() {
          ownLaunch.backgroundStatus = null;
          updateProcessState();
        },
      },
      keepAwake: {
        setEnabled(isEnabled) {
          ownLaunch.isKeptAwake = isEnabled;
        },
      },
    };
  }

  return {
    createServices,
    updateProcessState,
    controls: {
      /**
       * Android stops the clock's timers unless `background.start` is in
       * effect. iOS suspends the app unless its audio is running.
       */
      lockScreen() {
        isForeground = false;
        foregroundChanges.emit(false);
        updateProcessState();
      },
      unlockScreen() {
        isForeground = true;
        updateProcessState();
        foregroundChanges.emit(true);
      },
      isKeptAwake: () => launch.isKeptAwake,
      /** The lock-screen notification, or null while the service is stopped. */
      getBackgroundStatus: () => launch.backgroundStatus,
    },
  };
}
