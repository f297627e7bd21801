// The lock screen, watch, widgets, alarms, geofences and wakes.

import type { Plan } from '../../domain/plan/types';

export interface BridgeService {
  /** Stores the plan and brings the OS into line. Repeating it is harmless. */
  apply(plan: Plan): Promise<void>;
}
