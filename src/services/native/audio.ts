import {AppState} from 'react-native';
import {AudioContext, AudioManager} from 'react-native-audio-api';
import type {AudioOutput} from '../sound';
import {createTaskQueue} from './taskQueue';

const RESUME_RETRY_DELAY_MS = 1000;

async function activateSession() {
  // "playback" sounds on a locked screen and with the silent switch on.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
  });
  await AudioManager.setAudioSessionActivity(true);
  // On Android this also requests audio focus.
  AudioManager.observeAudioInterruptions(true);
}

export function createAudioOutput(): AudioOutput {
  const enqueueTask = createTaskQueue();
  const restartListeners = new Set<() => void>();
  let context: AudioContext | null = null;
  let isInterrupted = false;
  let retryTimerId: ReturnType<typeof setTimeout> | undefined;

  function notifyListeners() {
    restartListeners.forEach(listener => listener());
  }

  async function resumeContext() {
    clearTimeout(retryTimerId);
    if (!context) {
      return;
    }
    try {
      if (isInterrupted || context.state !== 'running') {
        // Sources that were due during the interruption are still scheduled.
        // Listeners cancel them here, before any sample is rendered.
        notifyListeners();
        await activateSession();
        await context.resume();
        isInterrupted = false;
      }
      notifyListeners();
    } catch {
      // iOS refuses activation until a phone call has released the session.
      retryTimerId = setTimeout(requestResume, RESUME_RETRY_DELAY_MS);
    }
  }

  function requestResume() {
    void enqueueTask(resumeContext);
  }

  // A timer that is on screen must not stay silent behind a split-view app.
  function resumeIfVisible() {
    if (AppState.currentState === 'active' && context?.state === 'suspended') {
      requestResume();
    }
  }

  async function closeContext() {
    const closingContext = context;
    context = null;
    isInterrupted = false;
    clearTimeout(retryTimerId);
    await closingContext?.close();
    AudioManager.observeAudioInterruptions(false);
    // iOS refuses deactivation while speech is ending. The session is then
    // idle, and the system releases it when it suspends the app.
    await AudioManager.setAudioSessionActivity(false).catch(() => {});
  }

  async function openContext() {
    if (context) {
      return context;
    }
    try {
      await activateSession();
      context = new AudioContext();
      await context.resume();
      return context;
    } catch (error) {
      await closeContext();
      throw error;
    }
  }

  // `shouldResume` is advice for music players. Signals always resume.
  AudioManager.addSystemEventListener('interruption', ({type}) => {
    if (type === 'began') {
      isInterrupted = context !== null;
      clearTimeout(retryTimerId);
      retryTimerId = setTimeout(resumeIfVisible, RESUME_RETRY_DELAY_MS);
    } else {
      requestResume();
    }
  });
  AudioManager.addSystemEventListener('routeChange', () => {
    if (!isInterrupted) {
      requestResume();
    }
  });
  // Neither platform ends an interruption that a music app began.
  AppState.addEventListener('change', status => {
    if (status === 'active') {
      requestResume();
    }
  });

  return {
    open: () => enqueueTask(openContext),
    close: () => enqueueTask(closeContext),
    subscribeToRestart(listener) {
      restartListeners.add(listener);
      return () => restartListeners.delete(listener);
    },
  };
}
