// The phone's time zone as the OS has it now. Hermes keeps the one it began with.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  zoneName(): string;
  /** Minutes east of UTC at an instant in epoch milliseconds. */
  offsetMinutesAt(instant: number): number;
  uses24HourClock(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorcueClock');
