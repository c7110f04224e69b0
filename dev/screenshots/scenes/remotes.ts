/** The Controller and the Arena Remote. */
import {
  becomeDisplay,
  pairByTyping,
  pressButtons,
} from '../../../test/browser/support/phoneSteps';
import {SESSION_NAMES, type SessionName} from '../sessions';
import type {Scenes, Stage} from '../stage';
import {skipReconnectTimeout, submitPairing, waitForText} from '../steps';

const CONTROLLER_SESSIONS: SessionName[] = [
  'ready',
  'walk-up',
  'shooting',
  'three-digits',
  'collect',
  'paused',
  'finished',
  'make-up-hold',
  'make-up-wait',
  'make-up',
  'break',
  'team-alternating',
  'match',
  'shoot-off',
  'hold',
  'emergency',
];

const ARENA_SESSIONS = SESSION_NAMES.filter(name => name.startsWith('arena'));

async function openRemote(stage: Stage, session: SessionName, role?: string) {
  const host = await stage.startHost(session);
  const device = await stage.openDevice('Remote', {hasFakeClock: true});
  await pairByTyping(device.page, host, role);
  await waitForText(device.page, 'Connected');
  return {...device, host};
}

export const REMOTE_SCENES: Scenes = {
  async 'controller-phases'(stage) {
    const {page, host} = await openRemote(stage, 'paused');
    for (const name of CONTROLLER_SESSIONS) {
      await stage.capture(page, name, () => host.setSession(name));
    }
  },

  async 'controller-one-display'(stage) {
    const {page, setConditions} = await openRemote(stage, 'three-digits');
    const removeButton = `Remove ${stage.adaptName('Left tablet')}`;
    await pressButtons(page, 'More');
    await stage.capture(page, 'more');
    await pressButtons(page, 'Close', 'Back');
    await stage.capture(page, 'confirm-leave');
    await pressButtons(page, 'Cancel', 'Add a display');
    await stage.capture(page, 'add-display');
    await pressButtons(page, 'Back');
    await setConditions({wifi: 'off'});
    await waitForText(page, 'Reconnecting');
    await stage.capture(page, 'reconnecting');
    await skipReconnectTimeout(page);
    await waitForText(page, 'Lost');
    await stage.capture(page, 'lost');
    await pressButtons(page, removeButton);
    await stage.capture(page, 'confirm-remove');
    await pressButtons(page, 'Remove');
    await stage.capture(page, 'no-display');
    await setConditions({wifi: 'on'});
    await pressButtons(page, 'Use a computer or TV');
    await stage.capture(page, 'computer-pairing');
    await pressButtons(page, 'Close pairing');
    await stage.capture(page, 'computer');
  },

  async 'controller-eight-displays'(stage) {
    const {page, host} = await openRemote(stage, 'paused');
    async function addDisplay(name: string) {
      const display = await stage.openDevice(name);
      const pairing = await becomeDisplay(display.page, 'Team');
      await pressButtons(page, 'Add a display', 'Enter code + address');
      await submitPairing(page, pairing);
      return display;
    }
    await addDisplay('Centre tablet');
    const rightDisplay = await addDisplay('Right tablet');
    await stage.capture(page, 'three', () => host.setSession('shooting'));
    host.setSession('paused');
    for (const number of [4, 5, 6, 7, 8]) {
      await addDisplay(`Lane ${number}`);
    }
    await stage.capture(page, 'eight', () =>
      page.getByText('8 of 8').scrollIntoViewIfNeeded(),
    );
    await addDisplay('Lane 9');
    await stage.capture(page, 'ninth-refused');
    await pressButtons(page, 'Back to the controller');
    await rightDisplay.setConditions({wifi: 'off'});
    await waitForText(page, 'Reconnecting');
    await stage.capture(page, 'outage');
    await pressButtons(page, 'Emergency stop');
    await waitForText(page, 'Not stopped yet');
    await stage.capture(page, 'emergency-unconfirmed');
  },

  async 'arena-remote'(stage) {
    const {page, host, setConditions} = await openRemote(
      stage,
      'arena-ready',
      'Archer A',
    );
    for (const name of ARENA_SESSIONS) {
      await stage.capture(page, name, () => host.setSession(name));
    }
    host.setSession('arena-turn-b');
    await stage.capture(page, 'not-your-turn', () =>
      pressButtons(page, 'Done'),
    );
    await page.getByRole('alert').click();
    await pressButtons(page, 'Back');
    await stage.capture(page, 'confirm-leave');
    await pressButtons(page, 'Cancel');
    await setConditions({wifi: 'off'});
    await waitForText(page, 'Reconnecting');
    await stage.capture(page, 'reconnecting');
    await skipReconnectTimeout(page);
    await waitForText(page, 'Connection lost');
    await stage.capture(page, 'lost');
    await pressButtons(page, 'Emergency stop');
    await stage.capture(page, 'emergency-unconfirmed');
  },
};
