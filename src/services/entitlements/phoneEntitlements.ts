// The paid tier's two products, bought through our StoreKit module.

import * as z from 'zod';
import type { Entitlement, OfferId } from '../../domain/tier';
import NativeStore from '../../specs/NativeStore';
import { readAnonId } from './anonId';
import type { EntitlementService } from './types';

const PRODUCT_IDS: Record<OfferId, string> = {
  lifetime: 'app.doorcue.lifetime',
  monthly: 'app.doorcue.monthly',
};

/** Lifetime comes first, so it is the source for a user who owns both. */
const OFFER_IDS: OfferId[] = ['lifetime', 'monthly'];

const outcomeSchema = z.enum(['purchased', 'cancelled', 'pending']);

async function current(): Promise<Entitlement> {
  const owned = await NativeStore.ownedProductIds();
  const source = OFFER_IDS.find(id => owned.includes(PRODUCT_IDS[id]));
  return { isPro: source !== undefined, proSource: source ?? 'none' };
}

export function createPhoneEntitlements(): EntitlementService {
  return {
    isAvailable: () => NativeStore.isStoreAvailable(),
    async getOffers() {
      const products = await NativeStore.loadProducts(
        Object.values(PRODUCT_IDS)
      );
      return OFFER_IDS.flatMap(id =>
        products
          .filter(({ productId }) => productId === PRODUCT_IDS[id])
          .map(({ displayPrice }) => ({ id, price: displayPrice }))
      );
    },
    async purchase(id) {
      try {
        const anonId = await readAnonId();
        return outcomeSchema.parse(
          await NativeStore.buyProduct(PRODUCT_IDS[id], anonId)
        );
      } catch {
        return 'failed';
      }
    },
    async restore() {
      await NativeStore.syncPurchases();
      return current();
    },
    current,
    onChange(listener) {
      NativeStore.onTransaction(() => listener());
    },
  };
}
