import {getElement} from './dom';

const TOAST_DURATION_MS = 5000;

let timerId: number | undefined;

export function showToast(message: string): void {
  const toast = getElement('toast');
  toast.textContent = message;
  clearTimeout(timerId);
  timerId = window.setTimeout(
    () => (toast.textContent = ''),
    TOAST_DURATION_MS,
  );
}
