import {advanceTime, renderDevice, runAndSettle} from '../app/renderDevice';
import {pressAll} from '../app/timerScreens';
import {createFakeDevice} from '../fakes/fakeDevice';
import type {FakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';

/** Locks the screen 20 s into a Team end, and lets the end run out. */
async function runLockedEnd(device: FakeDevice) {
  const phone = await renderDevice(device);
  await phone.press('Settings');
  await phone.press('Voice', 'radio');
  await pressAll(phone, 'Back', 'Simple mode', 'Team', 'Start');
  await advanceTime(20_000);

  await runAndSettle(device.lockScreen);
  await advanceTime(115_000);
}

test.each(['android', 'ios'] as const)(
  'acceptance check 3: the spoken countdown continues on a locked screen (%s)',
  async platform => {
    const device = createFakeDevice(createFakeLan(), {platform});

    await runLockedEnd(device);

    expect(device.speech.getPhrases().join(', ')).toBe(
      'walk up, 30, 10, 5, 4, 3, 2, 1, stop',
    );
    expect(device.audio.getSignals()).toEqual([2, 1, 3]);
  },
);

test('without its background task, a locked Android phone has only the signals', async () => {
  const device = createFakeDevice(createFakeLan(), {platform: 'android'});
  jest
    .spyOn(device.services.background, 'start')
    .mockRejectedValue(new Error('The foreground service was refused.'));

  await runLockedEnd(device);

  expect(device.speech.getPhrases()).toEqual(['walk up']);
  expect(device.audio.getSignals()).toEqual([2, 1, 3]);
});
