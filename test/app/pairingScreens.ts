/** Steps that the tests of the pairing screens share. */
import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan, type FakeLan} from '../fakes/fakeLan';
import {advanceTime, renderDevice, type RenderedDevice} from './renderDevice';
import {getText, openDisplay} from './timerScreens';

/** Two attempts of 2 s at a host that does not answer. */
export const PAIRING_TIMEOUT_MS = 4500;

export async function openPairScreen(lan: FakeLan, name = 'Remote') {
  const remote = await renderDevice(createFakeDevice(lan, {name}));
  await remote.press('Remote control');
  await advanceTime(100);
  return remote;
}

/** A display named "Hall" that shows its code, and a remote on Pair. */
export async function openDisplayAndPairScreen(formatName?: string) {
  const lan = createFakeLan();
  const display = await openDisplay(lan, 'Hall', formatName);
  const remote = await openPairScreen(lan);
  return {lan, display, remote, ...readPairing(display)};
}

/** Reads the pairing screen that `display` is showing. */
export function readPairing(display: RenderedDevice) {
  const address = getText(display, 'pair-address');
  const code = getText(display, 'pair-code');
  return {
    address,
    code,
    wrongCode: code === '0042' ? '0043' : '0042',
    url: `http://${address}/#${code}`,
  };
}

/** The row of a display in one of Pair's lists. Its name may have a suffix. */
export function chooseDisplay(remote: RenderedDevice, name = 'Hall') {
  return pressAndWaitForLink(remote, new RegExp(`^${name}`));
}

export async function pressAndWaitForLink(
  remote: RenderedDevice,
  name: string | RegExp,
) {
  await remote.press(name);
  await advanceTime(100);
}

/** Fills in the manual entry that `remote` is showing, and presses Connect. */
export async function submitCode(
  remote: RenderedDevice,
  code: string,
  address: string,
) {
  await remote.typeText('Code', code);
  await remote.typeText('Address', address);
  await pressAndWaitForLink(remote, 'Connect');
}

export function isControllerOpen(remote: RenderedDevice): boolean {
  return remote.queryByTestId('controller-screen') !== null;
}
