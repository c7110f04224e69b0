import fc from 'fast-check';
import {commandArbitrary, formatArbitrary} from '../timer/arbitraries';
import {TestDisplay} from './support/testDisplay';
import {createLine, START} from './support/testLine';
import {installVirtualTime} from './support/virtualTime';

/** Nearer to a deadline, the delay decides which phase a command meets. */
const DEADLINE_MARGIN_MS = 1200;
/** A drill counts in each second, so a command can always race one of these. */
const COUNT_IN_PITCH_RANGE_HZ = {min: 800, max: 960};

const stepsArbitrary = fc.array(
  fc.record({
    command: fc.oneof(fc.constant(START), commandArbitrary),
    waitSec: fc.integer({min: 3, max: 14}),
  }),
  {minLength: 8, maxLength: 12},
);

installVirtualTime();

function getSounds(display: TestDisplay) {
  const {min, max} = COUNT_IN_PITCH_RANGE_HZ;
  return display.audio
    .getSounds()
    .filter(({pitchHz}) => pitchHz < min || pitchHz > max);
}

test("every display sounds each remote command's signals exactly once", () =>
  fc.assert(
    fc.asyncProperty(
      formatArbitrary,
      stepsArbitrary,
      fc.nat(),
      async (format, steps, seed) => {
        jest.useFakeTimers();
        const options = {format, hasSound: true};
        const {network, controller, displays, run} = await createLine(3, {
          ...options,
          seed,
          delayMs: [5, 80],
        });
        // Tapped directly, with no network between the press and the signal.
        const reference = new TestDisplay(network, options);
        await run(3);

        for (const {command, waitSec} of steps) {
          const {phaseEndsAt, guardEndsAt} = reference.session;
          const isNearDeadline = [
            phaseEndsAt ?? 0,
            guardEndsAt,
            reference.session.phaseStartedAt,
          ].some(
            atMs =>
              Math.abs(atMs - reference.clock.getNowMs()) < DEADLINE_MARGIN_MS,
          );
          if (!isNearDeadline) {
            controller.send(command);
            reference.send(command);
          }
          await run(waitSec + 0.37);
        }
        controller.send({type: 'emergency'});
        reference.send({type: 'emergency'});
        await run(3);

        const expectedSounds = getSounds(reference).map(({kind, atMs}) => ({
          kind,
          // Within 500 ms.
          atMs: expect.closeTo(atMs, -3),
        }));
        displays.forEach(display =>
          expect(getSounds(display)).toMatchObject(expectedSounds),
        );
      },
    ),
    {seed: 1, numRuns: 6},
  ));
