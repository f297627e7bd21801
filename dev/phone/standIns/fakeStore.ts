// An app store whose purchases succeed, fail, are cancelled or wait, on demand.

import type {
  Entitlement,
  Offer,
  OfferId,
  PurchaseOutcome,
} from '../../../src/domain/tier';
import type { EntitlementService } from '../../../src/services/entitlements/types';
import { Listeners } from '../listeners';

const OFFERS: Offer[] = [
  { id: 'lifetime', price: '£24.99' },
  { id: 'monthly', price: '£1.99' },
];

export class FakeStore implements EntitlementService {
  available = true;
  /** How purchases end. While it is unreachable, every call rejects. */
  outcome: PurchaseOutcome | 'unreachable' = 'purchased';
  owned: OfferId | null = null;
  awaitingApproval: OfferId | null = null;
  readonly #changes = new Listeners();

  isAvailable(): boolean {
    return this.available;
  }

  async getOffers(): Promise<Offer[]> {
    this.#reach();
    return OFFERS;
  }

  async purchase(id: OfferId): Promise<PurchaseOutcome> {
    if (!this.available) throw new Error('Nothing is sold on this phone.');
    const outcome = this.#reach();
    if (outcome === 'purchased') this.owned = id;
    if (outcome === 'pending') this.awaitingApproval = id;
    return outcome;
  }

  restore(): Promise<Entitlement> {
    return this.current();
  }

  async current(): Promise<Entitlement> {
    this.#reach();
    return { isPro: this.owned !== null, proSource: this.owned ?? 'none' };
  }

  onChange(listener: () => void): void {
    this.#changes.add(listener);
  }

  /** A change made outside the app: an approval or, with null, a refund. */
  setOwned(id: OfferId | null): void {
    this.owned = id;
    this.awaitingApproval = null;
    this.available ||= id !== null;
    this.#changes.call();
  }

  forgetApp(): void {
    this.#changes.clear();
  }

  #reach(): PurchaseOutcome {
    if (this.outcome === 'unreachable') {
      throw new Error('The store cannot be reached.');
    }
    return this.outcome;
  }
}
