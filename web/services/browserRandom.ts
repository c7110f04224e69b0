import type {RandomSource} from '../../src/services/device';

export const browserRandom: RandomSource = {
  getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
};
