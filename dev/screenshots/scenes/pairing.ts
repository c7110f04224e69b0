/** Pair, Scan QR and Enter code. */
import {
  becomeDisplay,
  pairByTyping,
  pressButtons,
} from '../../../test/browser/support/phoneSteps';
import type {OpenDeviceOptions} from '../../../test/browser/support/preview';
import type {Scenes, Stage} from '../stage';
import {chooseOption, submitPairing, waitForText} from '../steps';

async function openPair(stage: Stage, options?: OpenDeviceOptions) {
  const device = await stage.openDevice('Remote', options);
  await pressButtons(device.page, 'Remote control');
  return device;
}

export const PAIRING_SCENES: Scenes = {
  async pair(stage) {
    const {page, setConditions} = await openPair(stage);
    await stage.capture(page, 'searching');
    await waitForText(page, 'No displays found');
    await stage.capture(page, 'none-found');
    await setConditions({wifi: 'off'});
    await stage.capture(page, 'no-network');

    await setConditions({wifi: 'on', isDiscoveryBlocked: false});
    for (const name of ['Left tablet', 'Right tablet']) {
      const display = await stage.openDevice(name, {isDiscoveryBlocked: false});
      await becomeDisplay(display.page, 'Team');
      await waitForText(page, name);
    }
    await stage.capture(page, 'nearby');

    const denied = await openPair(stage, {isLocalNetworkDenied: true});
    await stage.capture(denied.page, 'permission-denied');
  },

  async 'scan-qr'(stage) {
    const {page, showToCamera, setConditions} = await openPair(stage);
    await page.addStyleTag({content: '.camera-targets {display: none}'});
    await pressButtons(page, 'Scan QR');
    await stage.capture(page, 'scanning');
    await showToCamera('WIFI:T:WPA;S:Clubhouse;;');
    await stage.capture(page, 'foreign-code');
    await setConditions({isCameraFailing: true});
    await waitForText(page, 'The camera did not start');
    await stage.capture(page, 'camera-failed');
    await setConditions({isCameraDenied: true});
    await pressButtons(page, 'Back', 'Scan QR');
    await stage.capture(page, 'permission-denied');
  },

  async 'enter-code'(stage) {
    const host = await stage.startHost('ready');
    const {page, setConditions} = await openPair(stage);
    await pressButtons(page, 'Enter code + address');
    await stage.capture(page, 'empty');
    await submitPairing(page, {code: '12', address: 'tablet'});
    await stage.capture(page, 'invalid');
    await submitPairing(page, {...host, code: '9999'});
    await waitForText(page, 'Wrong code');
    await stage.capture(page, 'wrong-code');
    await setConditions({wifi: 'dropping'});
    await submitPairing(page, host);
    await stage.capture(page, 'connecting');
    await waitForText(page, 'Could not reach the display');
    await stage.capture(page, 'unreachable');
  },

  async 'pair-refused'(stage) {
    const host = await stage.startHost('ready');
    await stage.linkRemote(host);
    const {page} = await stage.openDevice('Remote');
    await pairByTyping(page, host);
    await stage.capture(page, 'already-controlled');

    async function pairAsArcherA() {
      await pressButtons(page, 'Back');
      await chooseOption(page, 'Archer A');
      await pressButtons(page, 'Enter code + address');
      await submitPairing(page, host);
    }
    await pairAsArcherA();
    await stage.capture(page, 'not-an-arena');
    host.setSession('arena-ready');
    await stage.linkRemote(host, 'A');
    await pairAsArcherA();
    await stage.capture(page, 'side-taken');
  },
};
