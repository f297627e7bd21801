// The permissions that no library reads: alarms, lockScreen and backgroundRefresh.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** granted, askable, blocked or unavailable. */
  accessStatus(permission: string): Promise<string>;
  /** Prompts on iOS. Android has no prompt, so it opens the system's page. */
  requestAlarms(): Promise<void>;
  openAccessSettings(permission: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorcueAccess');
