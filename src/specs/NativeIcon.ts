// Switches the launcher icon among the 64 that are bundled.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Android switches when the app next leaves the screen, as it can close it. */
  chooseIcon(variant: number, palette: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorcueIcon');
