import {COMMAND_FAILURE_MESSAGES, createRestartableTimer} from '../../network';
import type {CommandFailure} from '../../network';
import {getNextControlsChangeMs} from '../../timer';
import type {Command} from '../../timer';
import type {CoreContext} from '../context';
import {combineSubscriptions} from '../effects/subscriptions';
import {selectIsSessionLive} from '../selectors';
import {systemChanged} from '../slices/system.slice';
import {observeStore} from '../store';
import type {WatchState} from './messages';
import {checkWatchRequest, parseWatchRequest} from './watchRequest';
import {getWatchView} from './watchState';

/** A failure this soon after a watch's command is taken to be its answer. */
const ANSWER_WINDOW_MS = 2000;

/** The watch app asks for the state only while it is on screen. */
const WATCH_IDLE_TIMEOUT_MS = 30 * 60_000;

/** Sends the watch its view, and gives its commands the same path as a tap. */
export function startWatchBridge(
  {services, store, clock}: CoreContext,
  sendCommand: (command: Command) => void,
) {
  const {watch} = services;
  const controlsTimer = createRestartableTimer(clock);
  const idleTimer = createRestartableTimer(services.clock);
  let lastCommandAtMs = -Infinity;

  function markWatchInUse() {
    idleTimer.start(WATCH_IDLE_TIMEOUT_MS, () =>
      store.dispatch(systemChanged({isWatchInUse: false})),
    );
    if (!store.getState().system.isWatchInUse) {
      store.dispatch(systemChanged({isWatchInUse: true}));
    }
  }

  function sendState(notice = '') {
    const state = store.getState();
    const nowMs = clock.getNowMs();
    const watchState: WatchState = {
      ...getWatchView(state, nowMs),
      notice,
      sentAtMs: Math.round(services.clock.getNowMs()),
    };
    watch.send(JSON.stringify(watchState));

    const {session} = state.timer;
    const changeMs = session && getNextControlsChangeMs(session, nowMs);
    if (changeMs === null) {
      controlsTimer.cancel();
    } else {
      controlsTimer.start(changeMs - nowMs, () => sendState());
    }
  }

  function handleMessage(message: string) {
    const request = parseWatchRequest(message);
    const {role, session} = store.getState().timer;
    if (!request) {
      return;
    }
    markWatchInUse();
    if (request.type === 'refresh' || !role || !session) {
      sendState();
      return;
    }
    const nowMs = services.clock.getNowMs();
    const refusal = checkWatchRequest(request, session.seq, nowMs);
    if (refusal) {
      sendState(COMMAND_FAILURE_MESSAGES[refusal]);
      return;
    }
    lastCommandAtMs = nowMs;
    sendCommand({type: request.type});
  }

  const stop = combineSubscriptions(
    watch.subscribeToStatus(watchStatus =>
      store.dispatch(systemChanged({watchStatus})),
    ),
    watch.subscribeToMessages(handleMessage),
    observeStore(
      store,
      state =>
        (state.system.watchStatus === 'connected' ||
          state.system.isWatchInUse) && [
          state.timer.role,
          state.timer.session,
          selectIsSessionLive(state),
        ],
      isConnected => isConnected && sendState(),
    ),
    controlsTimer.cancel,
    idleTimer.cancel,
  );

  return {
    stop,
    reportFailure(failure: CommandFailure) {
      if (services.clock.getNowMs() - lastCommandAtMs < ANSWER_WINDOW_MS) {
        sendState(COMMAND_FAILURE_MESSAGES[failure]);
      }
    },
  };
}
