// Paid access, and how long it outlasts an unreachable store.

import * as z from 'zod';
import { DAY } from './time';

export const PAID_TIER_NAME = 'Doorcue Pro';

const CACHE_LIFETIME = 7 * DAY;

export const cachedEntitlementSchema = z.object({
  isPro: z.boolean(),
  proSource: z.enum(['none', 'lifetime', 'monthly']),
  checkedAt: z.number(),
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;
export type Entitlement = Omit<CachedEntitlement, 'checkedAt'>;

export type OfferId = 'lifetime' | 'monthly';

export interface Offer {
  id: OfferId;
  /** As the store shows it, currency included. */
  price: string;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';

export function isProAt(entitlement: CachedEntitlement, now: number): boolean {
  return entitlement.isPro && now - entitlement.checkedAt <= CACHE_LIFETIME;
}
