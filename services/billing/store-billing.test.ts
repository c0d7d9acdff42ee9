import nativeBilling from '@/modules/ovenbell-billing';

import { createStoreBilling } from './store-billing';

jest.mock('@/modules/ovenbell-billing', () => ({
  getDisplayPrice: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
  getOwnership: jest.fn(),
  finishPurchase: jest.fn(),
  addListener: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

const billing = createStoreBilling();
const storeError = new Error('The store is unreachable');

it('returns the store’s own price text', async () => {
  nativeBilling.getDisplayPrice.mockResolvedValue('8,99 €');
  expect(await billing.getProduct()).toEqual({ status: 'available', product: { displayPrice: '8,99 €' } });
});

it('reports the product as unavailable when the store fails', async () => {
  nativeBilling.getDisplayPrice.mockRejectedValue(storeError);
  expect(await billing.getProduct()).toEqual({ status: 'unavailable' });
});

describe.each([
  ['purchase', nativeBilling.purchase],
  ['restore', nativeBilling.restore],
  ['entitlement', nativeBilling.getOwnership],
])('%s', (method, nativeMethod) => {
  it('adds the token hash to a verified purchase', async () => {
    nativeMethod.mockResolvedValue({ status: 'purchased', token: 'abc' });
    const purchase = { token: 'abc', tokenHash: 'SHA-256(abc)' };
    expect(await billing[method]()).toEqual({ status: 'purchased', purchase });
  });

  it('passes a pending result through', async () => {
    nativeMethod.mockResolvedValue({ status: 'pending' });
    expect(await billing[method]()).toEqual({ status: 'pending' });
  });

  it('converts a rejection to an error result', async () => {
    nativeMethod.mockRejectedValue(storeError);
    expect(await billing[method]()).toEqual({ status: 'error' });
  });
});

it('resolves when the acknowledgement fails', async () => {
  nativeBilling.finishPurchase.mockRejectedValue(storeError);
  await expect(billing.finishPurchase({ token: 'abc' })).resolves.toBeUndefined();
});

it('reports updates only for the unlock product', async () => {
  const firstPurchase = new Promise((resolve) => billing.subscribe(resolve));
  const [, emitUpdate] = nativeBilling.addListener.mock.lastCall;
  emitUpdate({ productId: 'other', token: 'other-token' });
  emitUpdate({ productId: 'app.ovenbell.unlock', token: 'unlock-token' });
  expect(await firstPurchase).toMatchObject({ token: 'unlock-token' });
});
