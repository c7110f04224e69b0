import 'react-native-get-random-values';
import type {RandomSource} from '../device';

// The import above installs this global, and ships no types for it.
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

export const random: RandomSource = {
  getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
};
