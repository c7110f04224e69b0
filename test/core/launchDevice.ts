import {selectPairing, selectTimerView, startRuntime} from '../../src/core';
import type {PairRole} from '../../src/core';
import {parsePairingUrl} from '../../src/network';
import {BUILT_IN_FORMATS} from '../../src/timer';
import type {Command, Format} from '../../src/timer';
import {createFakeDevice} from '../fakes/fakeDevice';
import type {FakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';
import type {FakeLan} from '../fakes/fakeLan';

// Runs the app without its screens. Importing this module enables fake timers.

const INDOOR = BUILT_IN_FORMATS.individual_indoor;

const SETTLE_SEC = 0.05;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export async function advanceSeconds(seconds = SETTLE_SEC): Promise<void> {
  await jest.advanceTimersByTimeAsync(seconds * 1000);
}

export async function launchDevice(
  device: FakeDevice = createFakeDevice(createFakeLan()),
) {
  const runtime = await startRuntime(device.services);
  const notices: string[] = [];
  runtime.subscribeToNotices(({title, message}) =>
    notices.push([title, message].filter(Boolean).join(': ')),
  );
  await advanceSeconds();

  return {
    ...runtime.actions,
    device,
    notices,
    stop: runtime.stop,
    getState: runtime.store.getState,
    getView: () => selectTimerView(runtime.store.getState()),
    /** Takes 50 ms. */
    async send(command: Command) {
      runtime.actions.sendCommand(command);
      await advanceSeconds();
    },
  };
}

export type LaunchedDevice = Awaited<ReturnType<typeof launchDevice>>;

/** Kills the app, waits `downtimeSec`, and launches it again. */
export async function relaunch({device}: LaunchedDevice, downtimeSec = 0) {
  device.kill();
  await advanceSeconds(downtimeSec);
  device.restart();
  return launchDevice(device);
}

export async function launchSimpleMode(
  device?: FakeDevice,
  format: Format = INDOOR,
) {
  const phone = await launchDevice(device);
  phone.openTimer('simple', format);
  await advanceSeconds();
  return phone;
}

export async function launchDisplay(lan: FakeLan, format: Format = INDOOR) {
  const display = await launchDevice(createFakeDevice(lan));
  display.openTimer('display', format);
  await advanceSeconds();
  return display;
}

export async function pairDevices(
  remote: LaunchedDevice,
  display: LaunchedDevice,
  pairRole: PairRole = 'director',
) {
  const pairing = selectPairing(display.getState());
  const target = pairing.status === 'ready' && parsePairingUrl(pairing.url);
  if (!target) {
    throw new Error(`The display's pairing status is "${pairing.status}".`);
  }
  const result = remote.pair(target, pairRole);
  await advanceSeconds();
  return result;
}

export async function launchPair(format: Format = INDOOR) {
  const lan = createFakeLan();
  const display = await launchDisplay(lan, format);
  const controller = await launchDevice(createFakeDevice(lan));
  await pairDevices(controller, display);
  return {lan, display, controller};
}
