// The app store. Calls reject when it cannot be reached.

import type {
  Entitlement,
  Offer,
  OfferId,
  PurchaseOutcome,
} from '../../domain/tier';

export interface EntitlementService {
  /** False where nothing can be sold. */
  isAvailable(): boolean;
  getOffers(): Promise<Offer[]>;
  purchase(id: OfferId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  current(): Promise<Entitlement>;
  /** A pending purchase was approved, or one was renewed or refunded. */
  onChange(listener: () => void): void;
}
