import {getElement} from '../dom';
import type {Dialog} from './dialog';

/**
 * A presenter's clicker sends PageDown or an arrow for forward, PageUp or an
 * arrow for back, and B or a period to blank the screen.
 */
const BUTTON_IDS_BY_KEY: Record<string, string | undefined> = {
  pagedown: 'main',
  arrowright: 'main',
  arrowdown: 'main',
  ' ': 'main',
  pageup: 'pause',
  arrowleft: 'pause',
  arrowup: 'pause',
  s: 'stop',
  b: 'emergency',
  '.': 'emergency',
};

/** A key presses a toolbar button, so it does nothing while that is disabled. */
export function bindKeyboard(dialog: Dialog, hasControl: () => boolean): void {
  window.addEventListener('keydown', event => {
    if (!hasControl() || event.ctrlKey || event.metaKey || event.altKey) {
      return;
    }
    const key = event.key.toLowerCase();
    const isButtonFocused = event.target instanceof HTMLButtonElement;
    if (key === 'enter' && event.repeat) {
      event.preventDefault();
    } else if (key === 'escape') {
      dialog.close();
    }

    const buttonId = BUTTON_IDS_BY_KEY[key];
    if (!buttonId || (key === ' ' && isButtonFocused)) {
      return;
    }
    event.preventDefault();
    if (event.repeat) {
      return;
    }
    if (!dialog.isOpen() || buttonId === 'emergency') {
      getElement(buttonId).click();
    } else if (buttonId === 'pause') {
      dialog.close();
      getElement(buttonId).click();
    }
  });

  // After a mouse click, Space must mean Start or Next, not that button again.
  getElement('toolbar').addEventListener('mousedown', event =>
    event.preventDefault(),
  );
}
