// The store adapter, over our StoreKit module and the keychain library.

import type { EntitlementService } from '../../../src/services/entitlements/types';
import { boot, createAdapter } from './platform';

const LIFETIME = 'app.doorcue.lifetime';
const MONTHLY = 'app.doorcue.monthly';

function openStore() {
  let item: object | false = false;
  const keychain = {
    getGenericPasswordForOptions: jest.fn(async () => item),
    setGenericPasswordForOptions: jest.fn(
      async (_options: object, username: string, password: string) =>
        (item = { username, password })
    ),
  };
  const native = {
    onTransaction: jest.fn(),
    loadProducts: jest.fn(),
    buyProduct: jest.fn().mockResolvedValue('purchased'),
    syncPurchases: jest.fn(),
    ownedProductIds: jest.fn().mockResolvedValue([]),
  };
  boot('ios', { DoorcueStore: native, RNKeychainManager: keychain });
  const store = createAdapter<EntitlementService>(
    'entitlements/phoneEntitlements'
  );
  return { store, native, keychain };
}

it("offers lifetime first, at the store's own prices", async () => {
  const { store, native } = openStore();
  native.loadProducts.mockResolvedValue([
    { productId: MONTHLY, displayPrice: '1,99 €' },
    { productId: LIFETIME, displayPrice: '19,99 €' },
  ]);

  expect(await store.getOffers()).toEqual([
    { id: 'lifetime', price: '19,99 €' },
    { id: 'monthly', price: '1,99 €' },
  ]);
  expect(native.loadProducts).toHaveBeenCalledWith([LIFETIME, MONTHLY]);
});

it.each([
  [[], false, 'none'],
  [['app.doorcue.other'], false, 'none'],
  [[MONTHLY], true, 'monthly'],
  [[MONTHLY, LIFETIME], true, 'lifetime'],
])('reads owning %j, without a sign-in', async (owned, isPro, proSource) => {
  const { store, native } = openStore();
  native.ownedProductIds.mockResolvedValue(owned);

  expect(await store.current()).toEqual({ isPro, proSource });
  expect(native.syncPurchases).not.toHaveBeenCalled();
});

it('restores what a sync brings, and rejects when the store is unreachable', async () => {
  const { store, native } = openStore();
  native.syncPurchases
    .mockImplementationOnce(
      async () => void native.ownedProductIds.mockResolvedValue([LIFETIME])
    )
    .mockRejectedValueOnce(new Error('Offline'));

  expect(await store.restore()).toEqual({ isPro: true, proSource: 'lifetime' });
  await expect(store.restore()).rejects.toThrow('Offline');
});

it('reports each way that a purchase can end', async () => {
  const { store, native } = openStore();
  for (const outcome of ['purchased', 'cancelled', 'pending']) {
    native.buyProduct.mockResolvedValue(outcome);
    expect(await store.purchase('monthly')).toBe(outcome);
  }

  native.buyProduct.mockRejectedValue(new Error('Declined'));
  expect(await store.purchase('monthly')).toBe('failed');
});

it('shows the store the same anonymous id each time', async () => {
  const { store, native } = openStore();
  await store.purchase('monthly');
  await store.purchase('lifetime');
  const anonId = native.buyProduct.mock.calls[0][1];

  expect(anonId).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  expect(native.buyProduct.mock.calls).toEqual([
    [MONTHLY, anonId],
    [LIFETIME, anonId],
  ]);
});

it('never replaces an id that it could not read', async () => {
  const { store, keychain } = openStore();
  keychain.getGenericPasswordForOptions.mockRejectedValue(new Error('Locked'));

  expect(await store.purchase('lifetime')).toBe('failed');
  expect(keychain.setGenericPasswordForOptions).not.toHaveBeenCalled();
});

it('tells of a transaction made outside a purchase', () => {
  const { store, native } = openStore();
  const changed = jest.fn();
  store.onChange(changed);
  native.onTransaction.mock.lastCall[0](MONTHLY);

  expect(changed).toHaveBeenCalledTimes(1);
});
