import {openPlayerFixture} from '../../test/audio/playerFixture';
import {applyCommand, BUILT_IN_FORMATS, shiftSession} from '../timer';

const {individual_indoor: INDOOR, arena, hold, pyramid} = BUILT_IN_FORMATS;
const START = {type: 'start'} as const;
const PAUSE = {type: 'pause'} as const;
const EMERGENCY = {type: 'emergency'} as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('an end', () => {
  test('sounds 2, 1, 2, 1, 3 on time, even if JS timers stop', async () => {
    const {audio, process, sendCommand, getOnsetsMs} =
      await openPlayerFixture();

    sendCommand(START);
    process.setState('timersStopped');
    jest.advanceTimersByTime(300_000);

    expect(audio.getSignals()).toEqual([2, 1, 2, 1, 3]);
    expect(getOnsetsMs()).toEqual([0, 10_000, 130_000, 140_000, 260_000]);
  });

  test('is not changed by repeated updates', async () => {
    const fixture = await openPlayerFixture();
    fixture.sendCommand(START);

    for (let elapsedMs = 0; elapsedMs < 12_000; elapsedMs += 100) {
      fixture.setSession({...fixture.getSession()});
      jest.advanceTimersByTime(100);
    }

    expect(fixture.audio.getSounds()).toMatchObject([
      {burstCount: 2, isCutShort: false},
      {burstCount: 1, isCutShort: false},
    ]);
    expect(fixture.state.sourceCount).toBe(5);
  });

  test('sounds nothing after the halt tone of a pause', async () => {
    const {audio, process, sendCommand} = await openPlayerFixture();
    sendCommand(START);
    jest.advanceTimersByTime(5000);

    sendCommand(PAUSE);
    jest.advanceTimersByTime(300_000);

    expect(audio.getSignals()).toEqual([2, 'halt']);
    expect(process.getTimerCount()).toBe(0);
  });

  test.each([100, 500, 900])(
    'keeps both bursts of the walk-up signal at a pause after %i ms',
    async delayMs => {
      const {audio, sendCommand, getOnsetsMs} = await openPlayerFixture();
      sendCommand(START);
      jest.advanceTimersByTime(delayMs);

      sendCommand(PAUSE);
      jest.advanceTimersByTime(5000);

      expect(audio.getSignals()).toEqual([2, 'halt']);
      expect(getOnsetsMs()).toEqual([0, 1000]);
    },
  );

  test('sounds no further signal once the session is gone', async () => {
    const {audio, player, sendCommand} = await openPlayerFixture();
    sendCommand(START);

    player.update(null);
    jest.advanceTimersByTime(300_000);

    expect(audio.getSignals()).toEqual([2]);
  });

  test('follows a change to silent mode and back', async () => {
    const {player, sendCommand, getOnsetsMs} = await openPlayerFixture();
    sendCommand(START);

    player.setSoundMode('silent');
    jest.advanceTimersByTime(200_000);
    player.setSoundMode('beep');
    jest.advanceTimersByTime(100_000);

    expect(getOnsetsMs()).toEqual([0, 260_000]);
  });
});

describe('a late cue', () => {
  test.each([
    [500, [{burstCount: 2, isCutShort: false}]],
    [501, []],
  ])('%i ms late sounds %j', async (latenessMs, expectedSounds) => {
    const {audio, sendCommand} = await openPlayerFixture();
    jest.advanceTimersByTime(1000);

    sendCommand(START, latenessMs);
    jest.advanceTimersByTime(2000);

    expect(audio.getSounds()).toMatchObject(expectedSounds);
  });

  test('is dropped if its phase is over', async () => {
    const {audio, getNowMs, getSession, setSession} = await openPlayerFixture();
    const started = applyCommand(getSession(), START, getNowMs()).session;
    jest.advanceTimersByTime(300);

    setSession({...started, phaseEndsAt: getNowMs() - 100});

    expect(audio.getSignals()).toEqual([1]);
  });
});

describe('two signals in close succession', () => {
  test.each([-300, 100, 900])(
    'sound once if a merge moves the same one by %i ms',
    async shiftMs => {
      const fixture = await openPlayerFixture();
      fixture.sendCommand(START);
      jest.advanceTimersByTime(10_150);

      fixture.setSession(shiftSession(fixture.getSession(), shiftMs));
      jest.advanceTimersByTime(5000);

      expect(fixture.audio.getSounds()).toMatchObject([
        {burstCount: 2},
        {burstCount: 1, isCutShort: false},
      ]);
    },
  );

  test('all sound for shoot, halt, shoot', async () => {
    const {audio, sendCommand} = await openPlayerFixture();
    sendCommand(START);
    jest.advanceTimersByTime(10_200);

    sendCommand(PAUSE);
    jest.advanceTimersByTime(400);
    sendCommand(START);

    expect(audio.getSignals()).toEqual([2, 1, 'halt', 1]);
  });

  test('both sound for shoot, a dropped halt, shoot', async () => {
    const {audio, sendCommand} = await openPlayerFixture();
    sendCommand(START);
    jest.advanceTimersByTime(10_800);

    sendCommand(PAUSE, 700);
    sendCommand(START);

    expect(audio.getSignals()).toEqual([2, 1, 1]);
  });

  test('both sound when an arena turn is passed at once', async () => {
    const fixture = await openPlayerFixture({format: arena});
    fixture.sendCommand(START);
    jest.advanceTimersByTime(10_900);
    const done = {type: 'done', remoteSide: 'A'} as const;

    fixture.sendCommand(done);

    expect(fixture.getOnsetsMs()).toEqual([0, 10_000, 10_900]);
  });

  test('are two and then one, well apart, after a 1 s walk-up', async () => {
    const format = {...INDOOR, walkUpSec: 1};
    const {audio, sendCommand} = await openPlayerFixture({format});

    sendCommand(START);
    jest.advanceTimersByTime(3000);

    expect(audio.getSounds()).toMatchObject([
      {burstCount: 2, durationMs: 360},
      {burstCount: 1, durationMs: 800},
    ]);
  });

  test.each([
    [8800, [2, 'halt', 2, 1]],
    [9300, [2, 'halt', 1]],
  ])('a walk-up resumed at %i ms sounds %j', async (atMs, expectedSignals) => {
    const {audio, sendCommand} = await openPlayerFixture();
    sendCommand(START);
    jest.advanceTimersByTime(atMs);
    sendCommand(PAUSE);
    jest.advanceTimersByTime(5000);

    sendCommand(START);
    jest.advanceTimersByTime(5000);

    expect(audio.getSignals()).toEqual(expectedSignals);
  });
});

describe('an emergency', () => {
  test('silences three signals at once', async () => {
    const {audio, sendCommand} = await openPlayerFixture();
    sendCommand(START);
    jest.advanceTimersByTime(260_300);

    sendCommand(EMERGENCY);

    expect(audio.getSounds().slice(-2)).toMatchObject([
      {burstCount: 1, durationMs: 300},
      {burstCount: 5},
    ]);
  });

  test('sounds once for each id, in silent mode too', async () => {
    const fixture = await openPlayerFixture({soundMode: 'silent'});

    fixture.sendCommand(EMERGENCY);
    jest.advanceTimersByTime(5000);
    fixture.setSession({...fixture.getSession()});
    jest.advanceTimersByTime(5000);
    fixture.sendCommand(EMERGENCY);

    expect(fixture.getOnsetsMs()).toEqual([0, 10_000]);
    expect(fixture.audio.getSignals()).toEqual([5, 5]);
  });

  test('sounds when first learned, however late', async () => {
    const {audio, getNowMs, getSession, setSession} = await openPlayerFixture();
    const {session} = applyCommand(getSession(), EMERGENCY, getNowMs());
    jest.advanceTimersByTime(60_000);

    setSession(session);

    expect(audio.getSignals()).toEqual([5]);
  });

  test('makes no sound when restored', async () => {
    const {audio, player, getNowMs, getSession} = await openPlayerFixture();
    const {session} = applyCommand(getSession(), EMERGENCY, getNowMs());

    player.update(session, {isRestored: true});
    player.update(session);

    expect(audio.getSignals()).toEqual([]);
  });
});

describe('a drill', () => {
  test('counts in to each hold', async () => {
    const {sendCommand, getOnsetsMs} = await openPlayerFixture({format: hold});

    sendCommand(START);
    jest.advanceTimersByTime(25_000);

    expect(getOnsetsMs()).toEqual([0, 7000, 8000, 9000, 10_000, 20_000]);
  });

  test('of 1,199 holds is scheduled a part at a time', async () => {
    const format = {
      ...pyramid,
      ...{pyramidStart: 1, pyramidStep: 1, pyramidPeak: 600, restSec: 1},
    };
    const {state, sendCommand, getOnsetsMs} = await openPlayerFixture({format});

    sendCommand(START);
    expect(state.sourceCount).toBe(32);
    jest.advanceTimersByTime(505_000);

    expect(getOnsetsMs().at(-1)).toBe(505_000);
  });
});
