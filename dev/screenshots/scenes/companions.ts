/** The served page and the watch stand-in. */
import {
  becomeDisplay,
  pressButtons,
} from '../../../test/browser/support/phoneSteps';
import type {SessionName} from '../sessions';
import type {Scenes} from '../stage';
import {skipReconnectTimeout, tapTimer, waitForText} from '../steps';

const SESSIONS: SessionName[] = [
  'ready',
  'walk-up',
  'three-digits',
  'warning',
  'collect',
  'make-up',
  'break',
  'team-alternating',
  'arena-turn-a',
  'hold',
  'emergency',
];

export const COMPANION_SCENES: Scenes = {
  async 'served-page-phases'(stage) {
    const host = await stage.startHost('ready');
    const page = await stage.openPage(true);
    await page.goto(`${host.url}#${host.code}`);
    await waitForText(page, 'Connected');
    await stage.capture(page, 'sound-prompt');
    await page.addStyleTag({content: '#sound-prompt {display: none}'});
    for (const name of SESSIONS) {
      await stage.capture(page, name, () => host.setSession(name));
    }
  },

  async 'served-page'(stage) {
    const host = await stage.startHost('three-digits');
    const page = await stage.openPage(true);
    async function submitCode(code: string) {
      await page.getByRole('textbox').fill(code);
      await pressButtons(page, 'Connect');
    }
    // A window in full screen cannot be resized.
    await page.addInitScript(
      'Element.prototype.requestFullscreen = async () => {}',
    );
    await page.goto(host.url);
    await stage.capture(page, 'join');
    await submitCode('9999');
    await waitForText(page, 'Wrong code');
    await stage.capture(page, 'wrong-code');
    await submitCode(host.code);
    await waitForText(page, 'Connected');
    await stage.capture(page, 'toolbar', () => tapTimer(page));
    await pressButtons(page, 'Take control');
    await stage.capture(page, 'in-control', () => tapTimer(page));
    await pressButtons(page, 'More');
    await stage.capture(page, 'more');
    await pressButtons(page, 'Cancel');
    await host.stopListening();
    await waitForText(page, 'Reconnecting');
    await stage.capture(page, 'reconnecting');
    await skipReconnectTimeout(page);
    await stage.capture(page, 'lost');
  },

  async watch(stage) {
    const {page, setConditions} = await stage.openDevice('Phone', {
      isWatchShown: true,
      viewport: {width: 1180, height: 820},
    });
    await page.addStyleTag({
      content: '.device .watch {background-color: #fff}',
    });
    const watch = page.getByTestId('watch');
    await waitForText(page, 'No timer open');
    await stage.captureElement(watch, 'no-timer');
    const remote = await stage.linkRemote(await becomeDisplay(page, 'Team'));
    for (const name of SESSIONS) {
      remote.setSession(name);
      await stage.captureElement(watch, name);
    }
    await setConditions({watch: 'unreachable'});
    await waitForText(page, 'Connecting');
    await stage.captureElement(watch, 'connecting');
    await waitForText(page, 'Phone unreachable');
    await stage.captureElement(watch, 'unreachable');
  },
};
