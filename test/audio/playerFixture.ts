import {createFakeAudio} from '../fakes/fakeAudio';
import {createFakeProcess, getTestTimeMs} from '../fakes/fakeProcess';
import {createFakeSpeech} from '../fakes/fakeSpeech';
import {createCuePlayer, type SoundMode} from '../../src/audio';
import type {SampleContext} from '../../src/services';
import {applyCommand, BUILT_IN_FORMATS, createSession} from '../../src/timer';
import type {Command, Format, Session} from '../../src/timer';

interface Options {
  format?: Format;
  soundMode?: SoundMode;
  /** Maps the exact time of the audio clock to its `currentTime`. */
  readAudioClock?: (exactSec: number) => number;
}

/** A closed player on Jest's fake timers. Reported times count from this call. */
export function createPlayerFixture(options: Options = {}) {
  const {
    format = BUILT_IN_FORMATS.individual_indoor,
    soundMode = 'beep',
    readAudioClock = exactSec => exactSec,
  } = options;
  const originMs = getTestTimeMs();
  const process = createFakeProcess(0);
  const audio = createFakeAudio(() => {});
  const speech = createFakeSpeech();
  const output = audio.createService(process);
  const state = {clockOffsetMs: 0, sourceCount: 0};
  const getNowMs = () => process.clock.getNowMs() + state.clockOffsetMs;
  let session = createSession(format, getNowMs());

  const wrapContext = (context: SampleContext): SampleContext => ({
    ...context,
    get currentTime() {
      return readAudioClock(context.currentTime);
    },
    createBufferSource() {
      state.sourceCount += 1;
      return context.createBufferSource();
    },
  });
  const player = createCuePlayer({
    audio: {...output, open: () => output.open().then(wrapContext)},
    speech: speech.createService(process),
    clock: process.clock,
    getSessionNowMs: getNowMs,
  });
  player.setSoundMode(soundMode);

  function setSession(nextSession: Session) {
    session = nextSession;
    player.update(session);
  }

  return {
    player,
    process,
    state,
    audio: audio.controls,
    speech: speech.controls,
    getNowMs,
    getSession: () => session,
    setSession,
    /** Applies `command` as if it had been issued `latenessMs` ago. */
    sendCommand(command: Command, latenessMs = 0) {
      const issued = {...command, issuedAtMs: getNowMs() - latenessMs};
      setSession(applyCommand(session, issued, getNowMs()).session);
    },
    getOnsetsMs: () =>
      audio.controls.getSounds().map(({atMs}) => atMs - originMs),
    getSpokenPhrases: () =>
      speech.controls
        .getUtterances()
        .map(({atMs, text}) => [atMs - originMs, text]),
  };
}

/** The same, with the player open. */
export async function openPlayerFixture(options: Options = {}) {
  const fixture = createPlayerFixture(options);
  await fixture.player.open();
  return fixture;
}
