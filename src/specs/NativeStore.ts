// StoreKit 2. Android is not available: it owns nothing and rejects a sale.

import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StoreProduct = {
  productId: string;
  displayPrice: string;
};

export interface Spec extends TurboModule {
  /** Sends the product id of a transaction made or changed outside a purchase. */
  readonly onTransaction: CodegenTypes.EventEmitter<string>;
  isStoreAvailable(): boolean;
  loadProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** purchased, cancelled or pending. `anonId` is a UUID. */
  buyProduct(productId: string, anonId: string): Promise<string>;
  /** Asks the store for past purchases, which can prompt for a sign-in. */
  syncPurchases(): Promise<void>;
  ownedProductIds(): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorcueStore');
