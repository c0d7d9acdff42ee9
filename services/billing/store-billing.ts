import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import nativeBilling, { type NativeBillingResult } from '@/modules/ovenbell-billing';

import type { Billing, BillingPurchase, BillingResult } from './billing';

/** The same id in App Store Connect and the Play Console. */
const UNLOCK_PRODUCT_ID = 'app.ovenbell.unlock';

/** Billing through StoreKit 2 on iOS and Google Play Billing on Android. */
export function createStoreBilling(): Billing {
  return {
    getProduct: () =>
      nativeBilling.getDisplayPrice(UNLOCK_PRODUCT_ID).then(
        (displayPrice) => ({ status: 'available', product: { displayPrice } }),
        () => ({ status: 'unavailable' })
      ),
    purchase: () => toBillingResult(nativeBilling.purchase(UNLOCK_PRODUCT_ID)),
    restore: () => toBillingResult(nativeBilling.restore(UNLOCK_PRODUCT_ID)),
    entitlement: () => toBillingResult(nativeBilling.getOwnership(UNLOCK_PRODUCT_ID)),
    // The entitlement check on each launch and resume retries a failed acknowledgement.
    finishPurchase: ({ token }) => nativeBilling.finishPurchase(token).catch(() => undefined),
    subscribe(onPurchase) {
      const subscription = nativeBilling.addListener('onPurchase', ({ productId, token }) => {
        if (productId === UNLOCK_PRODUCT_ID) void toBillingPurchase(token).then(onPurchase);
      });
      return () => subscription.remove();
    },
  };
}

async function toBillingResult(request: Promise<NativeBillingResult>): Promise<BillingResult> {
  try {
    const result = await request;
    return result.status === 'purchased'
      ? { status: 'purchased', purchase: await toBillingPurchase(result.token) }
      : result;
  } catch {
    return { status: 'error' };
  }
}

async function toBillingPurchase(token: string): Promise<BillingPurchase> {
  return { token, tokenHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, token) };
}
