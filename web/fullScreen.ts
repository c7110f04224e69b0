import {getElement} from './dom';

export function enterFullScreen(): void {
  // An iPhone has no full-screen API, and others refuse without a recent click.
  if (document.fullscreenEnabled) {
    document.documentElement.requestFullscreen().catch(() => {});
  }
}

export function bindFullScreenButton(): void {
  const button = getElement('full-screen');
  button.hidden = !document.fullscreenEnabled;
  button.onclick = () =>
    document.fullscreenElement ? document.exitFullscreen() : enterFullScreen();
}
