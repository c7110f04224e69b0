import type {AudioOutput} from '../../src/services/sound';

export interface BrowserAudio extends AudioOutput {
  open(): Promise<AudioContext>;
}

const ACTIVATION_EVENTS = ['click', 'keydown'];

/** `open` stays pending until the browser's autoplay policy allows sound. */
export function createBrowserAudio(): BrowserAudio {
  const restartListeners = new Set<() => void>();
  let openContext: AudioContext | null = null;

  for (const eventName of ACTIVATION_EVENTS) {
    window.addEventListener(eventName, () => openContext?.resume(), true);
  }

  return {
    async open() {
      const context = openContext ?? new AudioContext();
      openContext = context;
      await context.resume();
      let previousState = context.state;
      context.onstatechange = () => {
        if (context.state === 'running' && previousState !== 'running') {
          restartListeners.forEach(listener => listener());
        }
        previousState = context.state;
      };
      return context;
    },
    async close() {
      const context = openContext;
      openContext = null;
      await context?.close();
    },
    subscribeToRestart(listener) {
      restartListeners.add(listener);
      return () => restartListeners.delete(listener);
    },
  };
}
