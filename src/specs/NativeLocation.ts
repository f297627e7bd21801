// Background fixes, kept natively until the engine has taken them.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type StoredFix = {
  /** Grows with each fix, also across restarts. */
  serial: number;
  at: number;
  lat: number;
  lon: number;
  accuracyM: number;
  /** Negative when unknown. */
  speedMps: number;
};

export interface Spec extends TurboModule {
  storedFixes(): Promise<StoredFix[]>;
  forgetFixes(throughSerial: number): Promise<void>;
  /** A fix under 2 minutes old, or null after 5 seconds. Works off screen. */
  currentFix(): Promise<StoredFix | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorcueLocation');
