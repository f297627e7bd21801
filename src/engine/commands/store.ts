// Buying and restoring the paid tier.

import type { PurchaseOutcome } from '../../domain/tier';
import type { Core } from '../core';
import { recordEntitlement } from '../lanes/access';
import type { StoreCommands } from '../types';
import { orRefuse } from './guards';

const UNREACHABLE = 'The store could not be reached. Try again in a moment.';

export function storeCommands(core: Core): StoreCommands {
  const { entitlements } = core.services;
  return {
    async loadOffers() {
      return entitlements.isAvailable()
        ? orRefuse(entitlements.getOffers(), UNREACHABLE)
        : null;
    },

    async purchase(id) {
      const outcome = await entitlements
        .purchase(id)
        .catch((): PurchaseOutcome => 'failed');
      if (outcome === 'purchased') {
        await recordEntitlement(core, { isPro: true, proSource: id });
      }
      return outcome;
    },

    async restorePurchases() {
      const entitlement = await orRefuse(entitlements.restore(), UNREACHABLE);
      await recordEntitlement(core, entitlement);
      return entitlement.isPro;
    },
  };
}
