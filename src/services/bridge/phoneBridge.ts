// Hands each plan to our native module.

import NativePlan from '../../specs/NativePlan';
import { wellFormed } from '../wellFormed';
import type { BridgeService } from './types';

function mendText(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? wellFormed(value) : value;
}

export function createPhoneBridge(): BridgeService {
  return {
    apply: plan => NativePlan.applyPlan(JSON.stringify(plan, mendText)),
  };
}
