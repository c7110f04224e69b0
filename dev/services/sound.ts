import type {AudioOutput, Speech, Volume} from '../../src/services/sound';
import {createBrowserAudio} from '../../web/services/browserAudio';
import {createBrowserSpeech} from '../../web/services/browserSpeech';
import type {Device} from './device';
import type {SoundRecorder} from './soundRecorder';

function getVolumeLevel({conditions}: Device): number {
  return conditions.getState().isMuted ? 0 : 1;
}

export function createVolume(device: Device): Volume {
  return {getLevel: async () => getVolumeLevel(device)};
}

export function createAudio(
  device: Device,
  recorder: SoundRecorder,
): AudioOutput {
  const audio = createBrowserAudio();
  let volumeNode: GainNode | undefined;

  device.conditions.subscribe(() =>
    volumeNode?.gain.setValueAtTime(getVolumeLevel(device), 0),
  );
  return {
    ...audio,
    async open() {
      const context = await audio.open();
      if (volumeNode?.context !== context) {
        volumeNode = new GainNode(context, {gain: getVolumeLevel(device)});
        volumeNode.connect(context.destination);
      }
      return recorder.wrapContext(context, volumeNode);
    },
  };
}

export function createSpeech(device: Device): Speech {
  const speech = createBrowserSpeech();
  return {
    ...speech,
    speak(text) {
      const {phrases} = device.activity.getState();
      device.activity.update({phrases: [...phrases, text]});
      if (getVolumeLevel(device) > 0) {
        speech.speak(text);
      }
    },
  };
}
