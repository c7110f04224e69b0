/** Steps that the tests of the three timer screens share. */
import {BackHandler, Platform} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {createFakeDevice} from '../fakes/fakeDevice';
import type {FakeLan} from '../fakes/fakeLan';
import {
  advanceTime,
  renderDevice,
  runAndSettle,
  type RenderedDevice,
} from './renderDevice';

export async function openSimpleMode(formatName = 'Individual indoor') {
  const phone = await renderDevice();
  await phone.press('Simple mode');
  await phone.press(formatName);
  return phone;
}

export async function openDisplay(
  lan: FakeLan,
  name: string,
  formatName = 'Individual indoor',
) {
  const display = await renderDevice(createFakeDevice(lan, {name}));
  await display.press('Be a display');
  await display.press(formatName);
  return display;
}

export function getText(phone: RenderedDevice, testID: string): string {
  return phone.getByTestId(testID).props.children;
}

/** From the Pair screen, scans the QR code that `display` is showing. */
export async function scanDisplay(
  remote: RenderedDevice,
  display: RenderedDevice,
) {
  const url = `http://${getText(display, 'pair-address')}/#${getText(display, 'pair-code')}`;
  await remote.press('Scan QR');
  await runAndSettle(() => remote.device.camera.scan(url));
  await advanceTime(250);
}

/** Without `roleName`, the remote is the director's. */
export async function openRemote(
  lan: FakeLan,
  display: RenderedDevice,
  roleName?: 'Archer A' | 'Archer B',
) {
  const name = `${roleName ?? 'Director'} phone`;
  const remote = await renderDevice(createFakeDevice(lan, {name}));
  await remote.press('Remote control');
  if (roleName) {
    await remote.press(roleName, 'radio');
  }
  await scanDisplay(remote, display);
  return remote;
}

/** Taps the timer of the Display that was rendered last. */
export function tapDisplay(): Promise<void> {
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('reveal-controls')),
  );
}

/** Presses each button in turn. */
export async function pressAll(
  phone: RenderedDevice,
  ...names: (string | RegExp)[]
) {
  for (const name of names) {
    await phone.press(name);
  }
}

/** Makes the app run as on Android, and returns a press of its back button. */
export function mockBackButton(): () => Promise<void> {
  const listeners = new Set<Parameters<BackHandler['addEventListener']>[1]>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  const event = {type: 'hardwareBackPress', timeStamp: 0};
  return () =>
    runAndSettle(() =>
      [...listeners].reverse().some(listener => listener(event)),
    );
}
