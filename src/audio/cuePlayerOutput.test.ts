import {
  createPlayerFixture,
  openPlayerFixture,
} from '../../test/audio/playerFixture';

const START = {type: 'start'} as const;
const EMERGENCY = {type: 'emergency'} as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('opening and closing', () => {
  test('a failure to open is reported, and a retry succeeds', async () => {
    const {audio, player, sendCommand} = createPlayerFixture();
    audio.beginInterruption();
    await expect(player.open()).rejects.toThrow('could not be activated');

    audio.endInterruption();
    await player.open();
    sendCommand(START);

    expect(audio.getSignals()).toEqual([2]);
  });

  test.each([
    [START, [1]],
    [EMERGENCY, [5]],
  ])(
    'after a failure to open, %j sounds %j once it can',
    async (command, expectedSignals) => {
      const {audio, player, sendCommand} = createPlayerFixture();
      audio.beginInterruption();
      await player.open().catch(() => {});
      sendCommand(command);
      await jest.advanceTimersByTimeAsync(5000);

      audio.endInterruption();
      await jest.advanceTimersByTimeAsync(10_000);

      expect(audio.getSignals()).toEqual(expectedSignals);
    },
  );

  test('an emergency waits for the output to open', async () => {
    const {audio, player, sendCommand} = createPlayerFixture();
    sendCommand(EMERGENCY);
    jest.advanceTimersByTime(5000);

    await player.open();

    expect(audio.getSignals()).toEqual([5]);
  });

  test('close ends all sound and every timer', async () => {
    const {audio, player, process, sendCommand} = await openPlayerFixture();
    sendCommand(START);
    jest.advanceTimersByTime(2000);

    await player.close();

    expect(audio.isOpen()).toBe(false);
    expect(process.getTimerCount()).toBe(0);
  });

  test('close during open schedules nothing', async () => {
    const {audio, player, state, sendCommand} = createPlayerFixture();
    sendCommand(START);

    await Promise.all([player.open(), player.close()]);

    expect(audio.isOpen()).toBe(false);
    expect(state.sourceCount).toBe(0);
  });
});

describe.each(['running', 'suspended'] as const)(
  'an interruption while the app is %s',
  processState => {
    async function createInterruptedFixture(atMs: number, lengthMs: number) {
      const fixture = await openPlayerFixture();
      fixture.sendCommand(START);
      jest.advanceTimersByTime(atMs);
      fixture.audio.beginInterruption();
      fixture.process.setState(processState);
      jest.advanceTimersByTime(lengthMs);
      fixture.process.setState('running');
      fixture.audio.endInterruption();
      jest.advanceTimersByTime(300_000);
      return fixture;
    }

    test('drops the signal that it covered, and delays no other', async () => {
      const {getOnsetsMs} = await createInterruptedFixture(9900, 20_000);

      expect(getOnsetsMs()).toEqual([0, 130_000, 140_000, 260_000]);
    });

    test('does not finish a signal that it cut', async () => {
      const {audio} = await createInterruptedFixture(260_300, 20_000);

      expect(audio.getSounds().at(-1)).toMatchObject({durationMs: 300});
    });

    test('does not create sources for as long as it lasts', async () => {
      const {state} = await createInterruptedFixture(3000, 100_000);

      expect(state.sourceCount).toBeLessThanOrEqual(12);
    });
  },
);

test('an emergency raised in an interruption sounds after it', async () => {
  const {audio, sendCommand} = await openPlayerFixture();
  jest.advanceTimersByTime(1000);
  audio.beginInterruption();
  sendCommand(EMERGENCY);
  jest.advanceTimersByTime(20_000);

  audio.endInterruption();
  jest.advanceTimersByTime(5000);

  expect(audio.getSounds()).toMatchObject([{burstCount: 5, isCutShort: false}]);
});

describe('timing', () => {
  test('a 20-end round has no drift', async () => {
    const {sendCommand, getOnsetsMs} = await openPlayerFixture();

    for (let endIndex = 0; endIndex < 20; endIndex++) {
      sendCommand(START);
      jest.advanceTimersByTime(300_000);
    }

    expect(getOnsetsMs()).toHaveLength(100);
    expect(getOnsetsMs().at(-1)).toBe(5_960_000);
  });

  test.each([20, 400])(
    'a clock correction of %i ms moves the signals',
    async offsetMs => {
      const fixture = await openPlayerFixture();
      fixture.sendCommand(START);
      jest.advanceTimersByTime(5000);

      fixture.state.clockOffsetMs = offsetMs;
      fixture.player.update(fixture.getSession());
      jest.advanceTimersByTime(10_000);

      expect(fixture.getOnsetsMs()).toEqual([0, 10_000 - offsetMs]);
    },
  );

  test('an unreported 80 ms dropout is corrected', async () => {
    const {audio, sendCommand, getOnsetsMs} = await openPlayerFixture();
    sendCommand(START);
    jest.advanceTimersByTime(5000);

    audio.beginInterruption();
    jest.advanceTimersByTime(80);
    audio.endInterruption();
    jest.advanceTimersByTime(10_000);

    expect(getOnsetsMs()).toEqual([0, 10_000]);
  });

  test('a quantized audio clock moves each source at most once', async () => {
    const {audio, state, sendCommand} = await openPlayerFixture({
      readAudioClock: exactSec => Math.floor(exactSec / 0.093) * 0.093,
    });

    sendCommand(START);
    jest.advanceTimersByTime(300_000);

    expect(audio.getSignals()).toEqual([2, 1, 2, 1, 3]);
    expect(state.sourceCount).toBeLessThanOrEqual(9);
  });
});

describe('the sound test', () => {
  test('opens the output, sounds, speaks and closes it', async () => {
    const {audio, player, speech} = createPlayerFixture({soundMode: 'voice'});

    const tests = Promise.all([player.playTest(), player.playTest()]);
    await jest.advanceTimersByTimeAsync(5000);
    await tests;

    expect(audio.getSounds()).toMatchObject([
      {burstCount: 2, isCutShort: false},
    ]);
    expect(speech.getPhrases()).toEqual(['walk up']);
    expect(audio.isOpen()).toBe(false);
  });

  test('rejects if the output cannot be opened', async () => {
    const {audio, player} = createPlayerFixture();
    audio.beginInterruption();

    await expect(player.playTest()).rejects.toThrow('could not be activated');
  });

  test('leaves a running session alone', async () => {
    const {audio, player, sendCommand} = await openPlayerFixture();
    sendCommand(START);
    jest.advanceTimersByTime(5000);

    await player.playTest();
    jest.advanceTimersByTime(10_000);

    expect(audio.getSignals()).toEqual([2, 1]);
  });

  test('gives way to an emergency', async () => {
    const fixture = await openPlayerFixture({soundMode: 'voice'});
    void fixture.player.playTest();
    await jest.advanceTimersByTimeAsync(300);

    fixture.sendCommand(EMERGENCY);
    await jest.advanceTimersByTimeAsync(5000);

    expect(fixture.audio.getSignals()).toEqual([1, 5]);
    expect(fixture.speech.getPhrases()).toEqual(['stop']);
    expect(fixture.audio.isOpen()).toBe(true);
  });
});
