import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type NativeLanAddress = {address: string; prefixLength: number};

export interface Spec extends TurboModule {
  /** Monotonic time since boot, including device sleep. */
  getElapsedMs(): number;
  /** IPv4 only, without loopback, cellular and VPN interfaces. */
  getLanAddresses(): Promise<NativeLanAddress[]>;
  /** The media volume, from 0 to 1. */
  getOutputVolume(): Promise<number>;
  /** `kind` is "press" or "alert". */
  playHaptic(kind: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LinelightDevice');
