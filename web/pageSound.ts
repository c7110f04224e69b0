import {createCuePlayer, type CuePlayer, type SoundMode} from '../src/audio';
import type {Clock} from '../src/services';
import {getElement} from './dom';
import {enterFullScreen} from './fullScreen';
import {createBrowserAudio} from './services/browserAudio';
import {createBrowserSpeech} from './services/browserSpeech';
import {showToast} from './toast';

const NEXT_MODES: Record<SoundMode, SoundMode> = {
  beep: 'voice',
  voice: 'silent',
  silent: 'beep',
};

function bindSoundSwitch(player: CuePlayer): void {
  const button = getElement('sound');
  let mode: SoundMode = 'beep';
  button.onclick = () => {
    mode = NEXT_MODES[mode];
    player.setSoundMode(mode);
    button.textContent = `Sound: ${mode}`;
    if (mode === 'silent') {
      showToast('An emergency stop still sounds.');
    }
  };
}

/** A browser plays nothing until a click or a key, so a prompt asks for one. */
export function startPageSound(deviceClock: Clock, sessionClock: Clock) {
  const prompt = getElement('sound-prompt');
  const player = createCuePlayer({
    audio: createBrowserAudio(),
    speech: createBrowserSpeech(),
    clock: deviceClock,
    getSessionNowMs: sessionClock.getNowMs,
  });
  player.setLanguage(navigator.language);
  bindSoundSwitch(player);

  player.open().then(
    () => {
      prompt.hidden = true;
      if (!getElement('live').hidden) {
        enterFullScreen();
      }
    },
    () => {
      prompt.textContent = 'This browser cannot play sound';
    },
  );
  return player;
}
