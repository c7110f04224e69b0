import {BUILT_IN_FORMATS} from '../../src/timer';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';
import {
  advanceSeconds,
  launchDevice,
  launchDisplay,
  launchPair,
  launchSimpleMode,
  pairDevices,
} from './launchDevice';

test('a change of the system time changes no signal', async () => {
  const phone = await launchSimpleMode();
  await phone.send({type: 'start'});

  jest.setSystemTime(Date.now() + 3_600_000);
  await advanceSeconds(265);

  const times = phone.device.audio.getSounds().map(sound => sound.atMs);
  const [firstMs = 0] = times;
  expect(times.map(atMs => Math.round(atMs - firstMs))).toEqual([
    0, 10_000, 130_000, 140_000, 260_000,
  ]);
});

test('a controller is silent by default', async () => {
  const {controller} = await launchPair();

  await controller.send({type: 'start'});
  await advanceSeconds(15);

  expect(controller.device.audio.getSignals()).toEqual([]);
});

test('a controller with its sound on plays the signals', async () => {
  const {controller} = await launchPair();
  controller.updateSettings({isControllerSoundOn: true});

  await controller.send({type: 'start'});
  await advanceSeconds(15);

  expect(controller.device.audio.getSignals()).toEqual([2, 1]);
});

test('a controller without its display does not guess at signals', async () => {
  const {controller} = await launchPair();
  controller.updateSettings({isControllerSoundOn: true});
  await controller.send({type: 'start'});
  await advanceSeconds(15);

  controller.device.wifi.turnOff();
  await advanceSeconds(300);

  expect(controller.device.audio.getSignals()).toEqual([2, 1]);
});

test('a volume of zero is noticed before the end starts', async () => {
  const phone = await launchSimpleMode();

  phone.device.system.volumeLevel = 0;
  await advanceSeconds(2);

  expect(phone.getState().system.isMuted).toBe(true);
});

test('a volume of zero is noticed in silent mode, where an emergency sounds', async () => {
  const phone = await launchSimpleMode();
  phone.updateSettings({soundMode: 'silent'});

  phone.device.system.volumeLevel = 0;
  await advanceSeconds(2);

  expect(phone.getState().system.isMuted).toBe(true);
});

test('an arena remote vibrates when its own turn arrives', async () => {
  const lan = createFakeLan();
  const display = await launchDisplay(lan, BUILT_IN_FORMATS.arena);
  const remote = await launchDevice(createFakeDevice(lan));
  await pairDevices(remote, display, 'B');
  await display.send({type: 'start'});

  await advanceSeconds(29);
  const hapticsDuringTurnOfA = [...remote.device.haptics];
  await advanceSeconds(2);

  expect([hapticsDuringTurnOfA, remote.device.haptics]).toEqual([
    [],
    ['alert'],
  ]);
});
