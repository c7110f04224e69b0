import type {WebSocketRoute} from 'playwright-core';
import {
  becomeDisplay,
  pressButtons,
} from '../../../test/browser/support/phoneSteps';
import {TCP_RELAY_PATH} from '../../relayProtocol';
import {SESSION_NAMES, type SessionName} from '../sessions';
import type {Scenes, Stage} from '../stage';
import {
  chooseOption,
  skipReconnectTimeout,
  tapTimer,
  waitForText,
} from '../steps';

const SESSIONS_WITH_CONTROLS: SessionName[] = [
  'ready',
  'three-digits',
  'collect',
  'make-up-wait',
  'break',
  'team-alternating',
  'arena-turn-a',
  'hold',
  'emergency',
];

async function openLinkedDisplay(stage: Stage) {
  const {page} = await stage.openDevice('Left tablet');
  const remote = await stage.linkRemote(await becomeDisplay(page, 'Team'));
  return {page, remote};
}

/** Captures what each list of buttons opens, starting from the Display. */
async function captureOverlays(
  stage: Stage,
  overlays: Record<string, [SessionName, ...string[]]>,
) {
  const {page, remote} = await openLinkedDisplay(stage);
  for (const [stateName, [session, ...buttons]] of Object.entries(overlays)) {
    remote.setSession(session);
    await tapTimer(page);
    await pressButtons(page, ...buttons);
    await stage.capture(page, stateName);
    await page.getByRole('button', {name: /^(Close|Cancel)$/}).click();
  }
}

export const DISPLAY_SCENES: Scenes = {
  async 'display-phases'(stage) {
    const {page, remote} = await openLinkedDisplay(stage);
    for (const name of SESSION_NAMES) {
      await stage.capture(page, name, () => remote.setSession(name));
    }
  },

  async 'display-controls'(stage) {
    const {page, remote} = await openLinkedDisplay(stage);
    for (const name of SESSIONS_WITH_CONTROLS) {
      await stage.capture(page, name, () => {
        remote.setSession(name);
        return tapTimer(page);
      });
    }
  },

  'display-sheets': stage =>
    captureOverlays(stage, {
      'more-ready': ['ready', 'More'],
      'more-paused': ['paused', 'More'],
      'more-match': ['match-ready', 'More'],
      'more-drill': ['drill-paused', 'More'],
      practice: ['ready', 'More', 'Practice ends'],
      break: ['collect', 'More', 'Break'],
      skip: ['paused', 'More', 'Skip to end'],
      'make-up': ['make-up-wait', 'Make-up arrows'],
      devices: ['ready', 'More', 'Linked devices'],
    }),

  'display-dialogs': stage =>
    captureOverlays(stage, {
      'finish-end': ['paused', 'More', 'Skip to end', 'Finish this end'],
      'finish-early': ['collect', 'More', 'Finish the round early'],
      'change-format': ['collect', 'More', 'Change format', 'Team'],
    }),

  async 'display-simple'(stage) {
    const {page} = await stage.openDevice('Phone', {isMuted: true});
    await pressButtons(page, 'Simple mode', 'Individual indoor');
    await stage.capture(page, 'muted');
    await pressButtons(page, 'Start', 'Next', 'Pause', 'More', 'Restart');
    await chooseOption(page, 'Adjusted time');
    await stage.capture(page, 'restart');
    await pressButtons(page, 'Close', 'Exit');
    await stage.capture(page, 'confirm-exit');
    await pressButtons(page, 'Cancel', 'More', 'Change format');
    await stage.capture(page, 'change-format');
    await pressButtons(page, 'Add custom');
    await stage.capture(page, 'editor-over-timer');
    await pressButtons(page, 'Emergency stop', 'Clear emergency');
    await stage.capture(page, 'confirm-clear');
  },

  async 'display-pairing'(stage) {
    const {page, setConditions} = await stage.openDevice('Left tablet', {
      hasFakeClock: true,
    });
    const pairing = await becomeDisplay(page, 'Arena');
    await stage.capture(page, 'waiting');
    await stage.linkRemote(pairing, 'A');
    const remote = await stage.linkRemote(pairing);
    remote.setSession('arena-turn-a');
    await stage.capture(page, 'one-archer');
    remote.setSession('three-digits');
    await tapTimer(page);
    await pressButtons(page, 'Show pairing');
    await stage.capture(page, 'mid-end');
    await setConditions({wifi: 'off'});
    await waitForText(page, 'Join the same Wi-Fi');
    await stage.capture(page, 'no-network');
    await pressButtons(page, 'Close pairing');
    await waitForText(page, 'Reconnecting');
    await stage.capture(page, 'reconnecting');
    await skipReconnectTimeout(page);
    await waitForText(page, 'Lost');
    await stage.capture(page, 'lost');
  },

  async 'display-port-failure'(stage) {
    const {page, restart} = await stage.openDevice('Left tablet');
    const pendingRelays: WebSocketRoute[] = [];
    let isFailing = false;
    await page.routeWebSocket(new RegExp(TCP_RELAY_PATH), relay =>
      isFailing ? relay.close() : pendingRelays.push(relay),
    );
    await restart();
    await pressButtons(page, 'Be a display', 'Individual indoor');
    await stage.capture(page, 'starting');
    isFailing = true;
    await Promise.all(pendingRelays.map(relay => relay.close()));
    await waitForText(page, 'Pairing could not start');
    await stage.capture(page, 'failed');
  },
};
