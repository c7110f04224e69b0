import type {KeepAwake} from '../../src/services/device';
import {browserAppState} from './browserAppState';

const FRAME_INTERVAL_MS = 1000;

function createWakeLock(): KeepAwake {
  let request: Promise<WakeLockSentinel | null> | null = null;
  // The browser can refuse, for example in battery-saver mode.
  const requestLock = () => navigator.wakeLock.request().catch(() => null);

  // The browser releases the lock whenever the page is hidden.
  browserAppState.subscribe(isForeground => {
    if (isForeground && request) {
      request = requestLock();
    }
  });
  return {
    setEnabled(isEnabled) {
      if (isEnabled) {
        request ??= requestLock();
      } else {
        void request?.then(sentinel => sentinel?.release());
        request = null;
      }
    },
  };
}

/** A browser keeps the screen on while a video that fills the window plays. */
function createVideoLock(video: HTMLVideoElement): KeepAwake {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  let intervalId: number | undefined;

  function playFrame(): void {
    context?.fillRect(0, 0, canvas.width, canvas.height);
    // The browser can refuse or pause playback; the next frame tries again.
    video.play().catch(() => {});
  }

  return {
    setEnabled(isEnabled) {
      if (!isEnabled) {
        clearInterval(intervalId);
        intervalId = undefined;
        video.pause();
      } else if (intervalId === undefined) {
        intervalId = window.setInterval(playFrame, FRAME_INTERVAL_MS);
        video.srcObject ??= canvas.captureStream?.() ?? null;
        playFrame();
      }
    },
  };
}

/** The Wake Lock API needs HTTPS or loopback, and a phone serves plain HTTP. */
export function createBrowserKeepAwake(video: HTMLVideoElement): KeepAwake {
  return 'wakeLock' in navigator ? createWakeLock() : createVideoLock(video);
}
