import {AppState} from 'react-native';
import {AudioContext, AudioManager} from 'react-native-audio-api';
import type {AudioOutput, SampleContext} from '../sound';
import {createTaskQueue} from './taskQueue';

/** The library raises no event when its output fails or cannot restart. */
const STATE_CHECK_INTERVAL_MS = 1000;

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

/** Delegates to the current context, so that a failed one can be replaced. */
function createReplaceableContext() {
  let context = new AudioContext();
  const {sampleRate} = context;

  const sampleContext: SampleContext = {
    sampleRate,
    get currentTime() {
      return context.currentTime;
    },
    get destination() {
      return context.destination;
    },
    createBuffer: (...dimensions) => context.createBuffer(...dimensions),
    createBufferSource: () => context.createBufferSource(),
  };

  return {
    sampleContext,
    isRunning: () => context.state === 'running',
    close: () => context.close(),
    async resume() {
      try {
        await context.resume();
      } catch {
        // On Android the library reopens a lost stream once, and only after a
        // disconnection. Otherwise that context can never resume.
        await context.close();
        context = new AudioContext({sampleRate});
        await context.resume();
      }
    },
  };
}

export function createAudioOutput(): AudioOutput {
  const enqueueTask = createTaskQueue();
  const restartListeners = new Set<() => void>();
  let context: ReturnType<typeof createReplaceableContext> | null = null;
  let isInterrupted = false;
  let checkTimerId: ReturnType<typeof setInterval> | undefined;

  function notifyListeners() {
    restartListeners.forEach(listener => listener());
  }

  async function resumeContext() {
    if (!context) {
      return;
    }
    if (isInterrupted || !context.isRunning()) {
      // Sources that were due during the interruption are still scheduled.
      // Listeners cancel them here, before any sample is rendered.
      notifyListeners();
      await activateSession();
      await context.resume();
      isInterrupted = false;
    }
    notifyListeners();
  }

  function requestResume() {
    // iOS refuses activation until a phone call has released the session.
    // `checkContext` tries again.
    enqueueTask(resumeContext).catch(() => {});
  }

  function checkContext() {
    // A timer that is on screen must not stay silent behind a split-view app.
    const isResumable = !isInterrupted || AppState.currentState === 'active';
    if (isResumable && !context?.isRunning()) {
      requestResume();
    }
  }

  async function closeContext() {
    const closingContext = context;
    context = null;
    isInterrupted = false;
    clearInterval(checkTimerId);
    await closingContext?.close();
    AudioManager.observeAudioInterruptions(false);
    // iOS refuses deactivation while speech is ending. The session is then
    // idle, and the system releases it when it suspends the app.
    await AudioManager.setAudioSessionActivity(false).catch(() => {});
  }

  async function openContext(): Promise<SampleContext> {
    if (context) {
      return context.sampleContext;
    }
    try {
      await activateSession();
      context = createReplaceableContext();
      await context.resume();
      checkTimerId = setInterval(checkContext, STATE_CHECK_INTERVAL_MS);
      return context.sampleContext;
    } catch (error) {
      await closeContext();
      throw error;
    }
  }

  // `shouldResume` is advice for music players. Signals always resume.
  AudioManager.addSystemEventListener('interruption', ({type}) => {
    isInterrupted = type === 'began' && context !== null;
    if (type === 'ended') {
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
