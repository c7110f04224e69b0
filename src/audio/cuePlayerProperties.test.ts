import fc from 'fast-check';
import {openPlayerFixture} from '../../test/audio/playerFixture';
import {BUILT_IN_FORMATS} from '../timer';

const {individual_indoor: INDOOR, match, hold} = BUILT_IN_FORMATS;

const formats = fc.constantFrom(
  {...INDOOR, walkUpSec: 1, shootSec: 1, warnSec: 0},
  {...INDOOR, walkUpSec: 3, shootSec: 5, warnSec: 2},
  {...match, walkUpSec: 2, perArrowSec: 3},
  {...hold, walkUpSec: 5, holdSec: 1, restSec: 1},
);

const steps = fc.array(
  fc.record({
    type: fc.constantFrom(
      ...(['start', 'next', 'pause', 'stop', 'skipToEnd'] as const),
      ...(['emergency', 'clearEmergency'] as const),
    ),
    latenessMs: fc.integer({min: 0, max: 900}),
    delayMs: fc.integer({min: 1, max: 3000}),
  }),
  {minLength: 10, maxLength: 20},
);

beforeEach(() => jest.useFakeTimers());

test('two signals never overlap, whatever commands arrive', async () => {
  const property = fc.asyncProperty(formats, steps, async (format, list) => {
    const {audio, player, sendCommand} = await openPlayerFixture({format});

    for (const {type, latenessMs, delayMs} of list) {
      sendCommand({type}, latenessMs);
      jest.advanceTimersByTime(delayMs);
    }
    await player.close();

    const sounds = audio.getSounds();
    const overlappingSounds = sounds.filter(
      ({atMs, durationMs}, index) =>
        atMs + durationMs > (sounds[index + 1]?.atMs ?? Infinity),
    );
    expect(overlappingSounds).toEqual([]);
  });

  await fc.assert(property, {seed: 8420, numRuns: 30});
});
