// Hands the plan to native code, which keeps it and acts on it without JS.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** A Plan as JSON. Rejects one that cannot be decoded, and keeps the last. */
  applyPlan(planJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorcuePlan');
