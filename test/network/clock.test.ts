import {createOffsetEstimator} from '../../src/network/client/clockOffset';
import {TestDisplay} from './support/testDisplay';
import {createLine, START} from './support/testLine';
import {linkMirror} from './support/testMirror';
import {advanceTime, installVirtualTime} from './support/virtualTime';

const HOUR_MS = 3_600_000;

installVirtualTime();

describe('the offset estimate', () => {
  type RoundTrip = [outMs: number, backMs: number, offsetMs?: number];

  /** The estimate after each round trip, by default to a clock 1000 ms ahead. */
  function getEstimates(roundTrips: RoundTrip[], intervalMs = 3000) {
    const estimator = createOffsetEstimator();
    return roundTrips.map(([outMs, backMs, offsetMs = 1000], index) => {
      const sentAtMs = index * intervalMs;
      return estimator.addSample({
        sentAtMs,
        receivedAtMs: sentAtMs + outMs + offsetMs,
        returnedAtMs: sentAtMs + outMs + backMs,
      });
    });
  }

  const FIRST_THREE: RoundTrip[] = [
    [20, 20],
    [32, 20],
    [26, 20],
  ];

  test('begins as the mean of three round trips', () => {
    expect(getEstimates(FIRST_THREE)).toEqual([null, null, 1003]);
  });

  test('is not thrown by a round trip that an outage delayed', () => {
    expect(
      getEstimates([
        [10, 10],
        [2000, 10],
        [10, 10],
      ])[2],
    ).toBe(1010);
  });

  test('continues as the midpoint of the tightest bounds', () => {
    expect(getEstimates([...FIRST_THREE, [4, 80], [80, 6]])[4]).toBe(999);
  });

  test('forgets round trips older than a minute', () => {
    const roundTrips: RoundTrip[] = [
      [0, 0],
      [40, 20],
      [40, 20],
      [40, 20],
    ];

    expect(getEstimates(roundTrips, 25_000)[3]).toBe(1010);
  });

  test('follows a clock that has moved', () => {
    expect(getEstimates([...FIRST_THREE, [5, 5, 1300]])[3]).toBe(1300);
  });
});

test('a controller adopts the clock of its first display', async () => {
  const {controller, first} = await createLine(2);

  expect(controller.clock.getOffsetMs()).toBe(7321);
  expect(first.clock.getOffsetMs()).toBe(0);
});

test.each([-HOUR_MS, -300, 300, HOUR_MS])(
  'a further display whose clock differs by %i ms takes the shared one',
  async differenceMs => {
    const {network, controller} = await createLine(1);
    const added = new TestDisplay(network, {
      clockOffsetMs: 7321 + differenceMs,
    });

    await controller.pair(added);

    expect(added.clock.getNowMs()).toBe(controller.clock.getNowMs());
  },
);

test('pings are 100 ms apart for 2 s, and then 1 s apart', async () => {
  const {network} = await createLine(1);
  await advanceTime(5000);

  const times = network.messages
    .filter(({event}) => event === 'ping')
    .map(({atMs}) => atMs);
  const intervals = times
    .slice(1)
    .map((atMs, index) => atMs - (times[index] ?? 0));

  expect(intervals.filter(intervalMs => intervalMs > 10)).toEqual([
    ...Array(20).fill(100),
    ...Array(3).fill(1000),
  ]);
});

test.each([1, 2, 3])(
  'eight displays behind 5 to 80 ms of delay agree within about 5 ms (seed %i)',
  async seed => {
    const {displays} = await createLine(8, {delayMs: [5, 80], seed});
    await advanceTime(15_000);
    const spreadsMs = [];

    while (spreadsMs.length < 60) {
      await advanceTime(1000);
      const times = displays.map(({clock}) => clock.getNowMs());
      spreadsMs.push(Math.max(...times) - Math.min(...times));
    }

    spreadsMs.sort((left, right) => left - right);
    expect(spreadsMs[30]).toBeLessThanOrEqual(6);
    expect(spreadsMs[59]).toBeLessThanOrEqual(15);
  },
);

test('every display computes the same deadline, whatever its delay', async () => {
  const {controller, displays, run} = await createLine(8, {delayMs: [5, 80]});
  const expectedMs = Math.floor(controller.clock.getNowMs()) + 10_000;

  await run(START, 1);

  expect(displays.map(({session}) => session.phaseEndsAt)).toEqual(
    Array(8).fill(expectedMs),
  );
});

test("a page is not misled when its display switches to the group's clock", async () => {
  const line = await createLine(1);
  const added = new TestDisplay(line.network, {clockOffsetMs: HOUR_MS});
  const page = await linkMirror(line.network, added);
  added.send(START);
  await advanceTime(20_000);

  await line.controller.pair(added);
  await advanceTime(1000);

  expect(page.history.map(({state}) => state)).not.toContain('end_over');
  expect(page.clock.getNowMs()).toBe(line.controller.clock.getNowMs());
});
