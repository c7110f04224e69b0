import type {Clock} from '../../src/services/clock';
import type {
  SampleBuffer,
  SampleContext,
  SampleSource,
} from '../../src/services/sound';
import {
  classifySamples,
  type SampleAnalysis,
} from '../../test/fakes/classifySamples';

export interface PlayedSound extends SampleAnalysis {
  startMs: number;
}

interface ScheduledSound {
  buffer: SampleBuffer;
  sampleRate: number;
  startMs: number;
}

/** Records which buffers a Web Audio context plays, and when on `clock`. */
export function createSoundRecorder(clock: Clock) {
  const scheduledSounds = new Set<ScheduledSound>();

  function createSource(context: SampleContext): SampleSource {
    const source = context.createBufferSource();
    let sound: ScheduledSound | undefined;

    function getClockTimeMs(whenSec: number): number {
      const delaySec = Math.max(0, whenSec - context.currentTime);
      return clock.getNowMs() + delaySec * 1000;
    }

    return {
      buffer: null,
      connect: destination => source.connect(destination),
      start(whenSec) {
        source.buffer = this.buffer;
        source.start(whenSec);
        if (this.buffer) {
          sound = {
            buffer: this.buffer,
            sampleRate: context.sampleRate,
            startMs: getClockTimeMs(whenSec),
          };
          scheduledSounds.add(sound);
        }
      },
      stop(whenSec) {
        if (sound && getClockTimeMs(whenSec) < sound.startMs) {
          scheduledSounds.delete(sound);
        }
        source.stop(whenSec);
      },
    };
  }

  return {
    /** Returns a context that plays through `destination` and is recorded. */
    wrapContext: (
      context: SampleContext,
      destination: object,
    ): SampleContext => ({
      get currentTime() {
        return context.currentTime;
      },
      sampleRate: context.sampleRate,
      destination,
      createBuffer: (...parameters) => context.createBuffer(...parameters),
      createBufferSource: () => createSource(context),
    }),
    getSounds: (): PlayedSound[] =>
      [...scheduledSounds]
        .filter(({startMs}) => startMs <= clock.getNowMs())
        .sort((first, second) => first.startMs - second.startMs)
        .flatMap(({buffer, sampleRate, startMs}) => {
          const analysis = classifySamples(
            buffer.getChannelData(0),
            sampleRate,
          );
          return analysis ? [{...analysis, startMs}] : [];
        }),
  };
}

export type SoundRecorder = ReturnType<typeof createSoundRecorder>;
