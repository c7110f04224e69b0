import type {AudioOutput} from '../../src/services';
import {createEmitter} from './emitter';
import type {FakeProcess} from './fakeProcess';
import {
  createFakeSampleContext,
  type FakeSampleContext,
  type Sound,
} from './fakeSampleContext';

/** A device's speaker. `onChange` is called when `isRunning()` may differ. */
export function createFakeAudio(onChange: () => void) {
  const restarts = createEmitter();
  const contexts: FakeSampleContext[] = [];
  let openContext: FakeSampleContext | null = null;
  let isInterrupted = false;

  function closeContext() {
    openContext?.close();
    openContext = null;
    onChange();
  }

  function createService(process: FakeProcess): AudioOutput {
    process.subscribeToState(state => state === 'killed' && closeContext());
    return {
      async open() {
        if (isInterrupted || !process.isAlive()) {
          throw new Error('The audio session could not be activated');
        }
        if (!openContext) {
          openContext = createFakeSampleContext();
          contexts.push(openContext);
        }
        onChange();
        return openContext.context;
      },
      async close() {
        if (process.isAlive()) {
          closeContext();
        }
      },
      subscribeToRestart: listener => process.listen(restarts, listener),
    };
  }

  function getSounds(): Sound[] {
    return contexts
      .flatMap(context => context.getSounds())
      .sort((first, second) => first.atMs - second.atMs);
  }

  return {
    createService,
    isRunning: () => openContext !== null && !isInterrupted,
    controls: {
      /** Everything that has sounded, in order, across restarts. */
      getSounds,
      /** The same in short: `[2, 1, 'halt']`. */
      getSignals: () =>
        getSounds().map(({kind, burstCount}) =>
          kind === 'halt' ? kind : burstCount,
        ),
      isOpen: () => openContext !== null,
      /** Stops the audio clock and makes `open` reject, as a phone call does. */
      beginInterruption() {
        isInterrupted = true;
        openContext?.pause();
        onChange();
      },
      endInterruption() {
        isInterrupted = false;
        openContext?.resume();
        onChange();
        if (openContext) {
          restarts.emit();
        }
      },
    },
  };
}
