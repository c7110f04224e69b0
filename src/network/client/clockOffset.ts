const INITIAL_SAMPLE_COUNT = 3;

const WINDOW_MS = 60_000;

/** One round trip. `receivedAtMs` is on the peer's clock, the rest on ours. */
export interface ClockSample {
  sentAtMs: number;
  receivedAtMs: number;
  returnedAtMs: number;
}

function getBounds(samples: readonly ClockSample[]) {
  return {
    lowerMs: Math.max(...samples.map(s => s.receivedAtMs - s.returnedAtMs)),
    upperMs: Math.min(...samples.map(s => s.receivedAtMs - s.sentAtMs)),
  };
}

function getMidpointMs(samples: readonly ClockSample[]): number {
  const {lowerMs, upperMs} = getBounds(samples);
  return (lowerMs + upperMs) / 2;
}

function isContradictory(samples: readonly ClockSample[]): boolean {
  const {lowerMs, upperMs} = getBounds(samples);
  return lowerMs > upperMs;
}

/** Estimates the peer's clock minus ours, for the life of one connection. */
export function createOffsetEstimator() {
  let samples: ClockSample[] = [];
  let totalCount = 0;

  return {
    /**
     * Null until the third sample, and then the mean of the three, kept within
     * their bounds in case an outage has delayed one. After that it is the
     * midpoint of the tightest bounds of the last minute, which an uneven delay
     * does not bias as it does a mean.
     */
    addSample(sample: ClockSample): number | null {
      totalCount += 1;
      samples = [...samples, sample].filter(
        ({returnedAtMs}) => sample.returnedAtMs - returnedAtMs <= WINDOW_MS,
      );
      if (totalCount < INITIAL_SAMPLE_COUNT) {
        return null;
      }
      if (totalCount === INITIAL_SAMPLE_COUNT) {
        const sumMs = samples.reduce((sum, s) => sum + getMidpointMs([s]), 0);
        const {lowerMs, upperMs} = getBounds(samples);
        return Math.min(upperMs, Math.max(lowerMs, sumMs / samples.length));
      }
      // One of the clocks has moved since the older samples were taken.
      while (samples.length > 1 && isContradictory(samples)) {
        samples = samples.slice(1);
      }
      return getMidpointMs(samples);
    },
  };
}
