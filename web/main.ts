import {createSessionClock, parseTypedCode} from '../src/network/client';
import {getTimerView} from '../src/timer';
import {createToolbar} from './controls/toolbar';
import {showLinkStatus} from './display/linkStatus';
import {createTimerDisplay} from './display/timerDisplay';
import {getElement} from './dom';
import {bindFullScreenButton, enterFullScreen} from './fullScreen';
import {createJoinScreen} from './joinScreen';
import {openPageLink, type PageLink, type PageState} from './pageLink';
import {startPageSound} from './pageSound';
import {browserAppState} from './services/browserAppState';
import {createBrowserClock} from './services/browserClock';
import {createBrowserKeepAwake} from './services/browserKeepAwake';
import {showToast} from './toast';

let pageLink: PageLink | null = null;
let pageState: PageState | null = null;

const deviceClock = createBrowserClock();
const clock = createSessionClock(deviceClock);
const player = startPageSound(deviceClock, clock);
const keepAwake = createBrowserKeepAwake(getElement('keep-awake'));
const liveScreen = getElement('live');
const display = createTimerDisplay(clock);
const joinScreen = createJoinScreen(connect);
const toolbar = createToolbar(clock, {
  send: command => pageLink?.send(command),
  switchRole: role => pageLink?.switchRole(role),
});

function renderPage(state: PageState | null): void {
  const session = state?.session ?? null;
  const hasJustLinked = session !== null && liveScreen.hidden;
  pageState = state;
  player.update(session);
  liveScreen.hidden = session === null;
  keepAwake.setEnabled(session !== null);
  if (!state || !session) {
    display.clear();
    toolbar.clear();
    joinScreen.show(state?.link ?? null);
    return;
  }
  joinScreen.hide();
  showLinkStatus(state.link);
  toolbar.show(state, session);
  display.show(getTimerView(session));
  if (hasJustLinked) {
    // With the code in the URL, a reload links again without typing.
    history.replaceState(null, '', `#${state.link.target.code}`);
    enterFullScreen();
  }
}

function disconnect(): void {
  pageLink?.close();
  pageLink = null;
  renderPage(null);
}

function connect(code: string): void {
  pageLink?.close();
  pageLink = openPageLink({
    code,
    deviceClock,
    clock,
    onChange: renderPage,
    onFailure: showToast,
  });
}

/** The fragment is the code, which further hosts can follow after commas. */
function connectFromUrl(): void {
  const code = parseTypedCode(location.hash.slice(1).replace(/,.*/, ''));
  if (code) {
    connect(code);
  } else {
    disconnect();
  }
}

clock.subscribeToOffset(() => {
  if (pageState?.session) {
    player.update(pageState.session);
    display.restartTickers();
  }
});
browserAppState.subscribe(isForeground => isForeground && pageLink?.retryNow());
window.addEventListener('online', () => pageLink?.retryNow());
window.addEventListener('hashchange', connectFromUrl);
// Leaving frees the controller's slot, which the phone would hold for 60 s.
window.addEventListener('pagehide', disconnect);
window.addEventListener('pageshow', connectFromUrl);
getElement('reconnect').onclick = () => pageLink?.reconnect();
getElement('change-code').onclick = disconnect;
bindFullScreenButton();
