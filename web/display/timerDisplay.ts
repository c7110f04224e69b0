import type {TickerClock, TimerView} from '../../src/timer';
import {getElement, replaceChildren} from '../dom';
import {createClockFace} from './clockFace';
import {fitAllText} from './fittedText';
import {
  applyPhaseColor,
  createEmergencyLayout,
  createMatchLayout,
  createSingleLayout,
} from './layouts';

/** `clock` is the session's clock. */
export function createTimerDisplay(clock: TickerClock) {
  const display = getElement('display');
  const container = getElement('timer');
  const announcement = getElement('announcement');
  const mainFace = createClockFace(clock);
  const sideFaces = {A: createClockFace(clock), B: createClockFace(clock)};
  const faces = [mainFace, sideFaces.A, sideFaces.B];
  let shownViewJson = '';

  const refitText = () => fitAllText(container);
  new ResizeObserver(refitText).observe(container);
  // Even an inline font loads asynchronously.
  void document.fonts.load('1em Clock').then(refitText);

  function stopClocks(): void {
    faces.forEach(face => face.stop());
  }

  function createLayout(view: TimerView): HTMLElement {
    if (view.isEmergency) {
      return createEmergencyLayout(view);
    }
    return view.sides
      ? createMatchLayout(view, view.sides, sideFaces)
      : createSingleLayout(view, mainFace);
  }

  return {
    show(view: TimerView): void {
      const viewJson = JSON.stringify(view);
      if (viewJson === shownViewJson) {
        return;
      }
      shownViewJson = viewJson;
      announcement.textContent = [
        view.phaseLabel,
        view.caption,
        view.detailLabel,
        view.progressLabel,
      ]
        .filter(Boolean)
        .join(', ');
      stopClocks();
      applyPhaseColor(display, view.color);
      display.classList.toggle('is-match', view.sides !== null);
      replaceChildren(container, [createLayout(view)]);
      refitText();
    },
    /** For when the clock's offset changes. */
    restartTickers: () => faces.forEach(face => face.restartTicker()),
    clear(): void {
      shownViewJson = '';
      stopClocks();
      replaceChildren(container, []);
    },
  };
}
