import {
  createTicker,
  formatCountdown,
  getCountdownFraction,
  type Countdown,
  type TickerClock,
} from '../../src/timer';
import {createElement} from '../dom';
import {createFittedText, fitAllText} from './fittedText';

/** The digits and the progress bar of one clock, across its countdowns. */
export function createClockFace(clock: TickerClock) {
  const ticker = createTicker(clock);
  const {box, label} = createFittedText('digits', '');
  const progressBar = createElement('progress');
  let shownCountdown: Countdown | null = null;
  let stopTicker = () => {};

  function showSeconds(countdown: Countdown, seconds: number): void {
    const text = formatCountdown(countdown, seconds);
    const previousText = label.textContent;
    if (text !== previousText) {
      label.textContent = text;
    }
    // The digits are tabular, so only a change of length changes the width.
    if (text.length !== previousText?.length) {
      fitAllText(box);
    }
    const fraction = getCountdownFraction(countdown, seconds);
    progressBar.style.transform = `scaleX(${fraction})`;
  }

  function restartTicker(): void {
    const countdown = shownCountdown;
    stopTicker();
    if (countdown) {
      showSeconds(countdown, ticker.getSeconds(countdown));
      stopTicker = ticker.start(countdown, seconds =>
        showSeconds(countdown, seconds),
      );
    }
  }

  return {
    /** Returns the elements to show. */
    start(countdown: Countdown, testId: string): HTMLElement[] {
      shownCountdown = countdown;
      label.dataset.testid = testId;
      restartTicker();
      return [box, progressBar];
    },
    stop(): void {
      shownCountdown = null;
      stopTicker();
    },
    restartTicker,
  };
}

export type ClockFace = ReturnType<typeof createClockFace>;
