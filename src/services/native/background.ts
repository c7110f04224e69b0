import {PermissionsAndroid, Platform} from 'react-native';
import {PlaybackNotificationManager} from 'react-native-audio-api';
import type {BackgroundExecution, BackgroundStatus} from '../device';
import {appState} from './appState';
import NativeLinelightAndroid from './specs/NativeLinelightAndroid';
import {createTaskQueue} from './taskQueue';

const ANDROID_13_API_LEVEL = 33;

// The library enables these on iOS, and none on Android. The app listens to no
// control, so a headset that sends "play" on connecting cannot start an end.
const IOS_DEFAULT_CONTROLS = [
  'play',
  'pause',
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
] as const;

/** On Android the first call also starts the foreground service. */
function showNotification({title, text}: BackgroundStatus) {
  return PlaybackNotificationManager.show({
    title,
    artist: text,
    state: 'playing',
  });
}

export function createBackgroundExecution(): BackgroundExecution {
  const enqueueTask = createTaskQueue();
  let isStarted = false;
  let hasRequestedPermission = false;

  function requestNotificationPermission() {
    if (
      Platform.OS === 'android' &&
      Platform.Version >= ANDROID_13_API_LEVEL &&
      !hasRequestedPermission
    ) {
      hasRequestedPermission = true;
      // The service runs whatever the answer is, so nothing waits for it.
      PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
      ).catch(() => {});
    }
  }

  async function startExecution(status: BackgroundStatus) {
    // The library only logs Android's refusal, and would not try again.
    if (Platform.OS === 'android' && !appState.isForeground()) {
      throw new Error('Cannot start a foreground service in the background.');
    }
    await showNotification(status);
    isStarted = true;
    NativeLinelightAndroid?.startBackgroundTask();
    requestNotificationPermission();
    if (Platform.OS === 'ios') {
      for (const control of IOS_DEFAULT_CONTROLS) {
        await PlaybackNotificationManager.enableControl(control, false);
      }
    }
  }

  return {
    start: status =>
      enqueueTask(() =>
        isStarted ? showNotification(status) : startExecution(status),
      ),
    update(status) {
      // The next phase change replaces a notification that failed to update.
      enqueueTask(async () => isStarted && showNotification(status)).catch(
        () => {},
      );
    },
    stop: () =>
      enqueueTask(async () => {
        if (isStarted) {
          isStarted = false;
          NativeLinelightAndroid?.stopBackgroundTask();
          await PlaybackNotificationManager.hide();
        }
      }),
  };
}
