import type {SampleContext} from '../../src/services';
import {createFakeDevice, type FakeDeviceOptions} from './fakeDevice';
import {createFakeLan} from './fakeLan';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const STATUS = {title: 'SHOOT', text: 'End 1'};

function createDevice(options?: FakeDeviceOptions) {
  return createFakeDevice(createFakeLan(), options);
}

function getTwoBursts(timeSec: number): number {
  return timeSec % 0.5 < 0.3 ? Math.sin(2 * Math.PI * 880 * timeSec) : 0;
}

function getFallingTone(timeSec: number): number {
  return Math.sin(2 * Math.PI * (900 - 200 * timeSec) * timeSec);
}

function scheduleSound(
  context: SampleContext,
  whenSec: number,
  getSample: (timeSec: number) => number,
) {
  const {sampleRate} = context;
  const source = context.createBufferSource();
  source.buffer = context.createBuffer(1, sampleRate, sampleRate);
  const samples = source.buffer.getChannelData(0);
  samples.set(samples.map((_sample, index) => getSample(index / sampleRate)));
  source.connect(context.destination);
  source.start(whenSec);
  return source;
}

describe('the clock', () => {
  test('ignores a change of the system time', () => {
    const {clock} = createDevice().services;
    const startMs = clock.getNowMs();

    jest.setSystemTime(0);
    jest.advanceTimersByTime(1500);

    expect(clock.getNowMs() - startMs).toBe(1500);
  });

  test.each(['android', 'ios'] as const)(
    'holds timers until a locked %s screen is unlocked',
    platform => {
      const device = createDevice({platform});
      const callback = jest.fn();
      device.services.clock.startTimer(1000, callback);

      device.lockScreen();
      jest.advanceTimersByTime(5000);
      expect(callback).not.toHaveBeenCalled();
      device.unlockScreen();
      jest.advanceTimersByTime(1);

      expect(callback).toHaveBeenCalledTimes(1);
    },
  );

  test.each(['android', 'ios'] as const)(
    'runs timers on a locked %s screen with audio and the background service',
    async platform => {
      const device = createDevice({platform});
      const callback = jest.fn();
      await device.services.background.start(STATUS);
      await device.services.audio.open();
      device.services.clock.startTimer(1000, callback);

      device.lockScreen();
      jest.advanceTimersByTime(1000);

      expect(callback).toHaveBeenCalledTimes(1);
    },
  );
});

test('Android refuses the background service on a locked screen', async () => {
  const device = createDevice();

  device.lockScreen();

  await expect(device.services.background.start(STATUS)).rejects.toThrow();
});

test('a restart keeps the storage and ignores the old launch', async () => {
  const device = createDevice();
  const {clock, storage} = device.services;
  const callback = jest.fn();
  clock.startTimer(1000, callback);
  await storage.setItem('key', 'before');

  device.restart();
  await storage.setItem('key', 'after');
  jest.advanceTimersByTime(1000);

  expect(callback).not.toHaveBeenCalled();
  expect(await device.services.storage.getItem('key')).toBe('before');
});

describe('the audio recording', () => {
  async function openAudio() {
    const device = createDevice();
    return {device, context: await device.services.audio.open()};
  }

  test('tells bursts from a falling tone, and omits future sounds', async () => {
    const {device, context} = await openAudio();
    scheduleSound(context, 1, getTwoBursts);
    scheduleSound(context, 3, getFallingTone);
    scheduleSound(context, 6, getTwoBursts);

    jest.advanceTimersByTime(5000);

    expect(device.audio.getSignals()).toEqual([2, 'halt']);
  });

  test('omits a source that was stopped before its start', async () => {
    const {device, context} = await openAudio();
    scheduleSound(context, 1, getTwoBursts).stop(0);

    jest.advanceTimersByTime(5000);

    expect(device.audio.getSounds()).toEqual([]);
  });

  test('holds only the bursts that sounded before a stop', async () => {
    const {device, context} = await openAudio();
    const source = scheduleSound(context, 0, getTwoBursts);

    jest.advanceTimersByTime(400);
    source.stop(0);

    expect(device.audio.getSounds()).toMatchObject([
      {burstCount: 1, isCutShort: true},
    ]);
  });

  test('delays a sound by the length of an interruption', async () => {
    const {device, context} = await openAudio();
    scheduleSound(context, 1, getTwoBursts);

    device.audio.beginInterruption();
    jest.advanceTimersByTime(4000);
    device.audio.endInterruption();
    jest.advanceTimersByTime(2000);

    expect(device.audio.getSounds()).toMatchObject([{atMs: 5000}]);
  });
});
