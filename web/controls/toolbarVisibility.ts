import type {Clock} from '../../src/services';
import {createRestartableTimer} from '../../src/network/restartableTimer';
import {getElement} from '../dom';

const HIDE_DELAY_MS = 4000;

/** Shows the toolbar after pointer or Tab activity, and while `isPinned`. */
export function createToolbarVisibility(clock: Clock, isPinned: () => boolean) {
  const screen = getElement('live');
  const hideTimer = createRestartableTimer(clock);

  function hideUnlessPinned(): void {
    if (isPinned()) {
      showToolbar();
    } else {
      screen.classList.remove('has-toolbar');
    }
  }

  function showToolbar(): void {
    screen.classList.add('has-toolbar');
    hideTimer.start(HIDE_DELAY_MS, hideUnlessPinned);
  }

  screen.addEventListener('click', event => event.isTrusted && showToolbar());
  screen.addEventListener(
    'pointermove',
    event => event.pointerType === 'mouse' && showToolbar(),
  );
  window.addEventListener('keydown', ({key}) => {
    // Enter is the OK button of a TV's remote.
    if (key === 'Tab' || key === 'Enter') {
      showToolbar();
    }
  });
  return {showToolbar};
}
