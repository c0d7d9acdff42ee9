import type { Unsubscribe } from '../listeners';

export type BillingProduct = {
  /** The store's own price text, in the customer's currency and locale. */
  displayPrice: string;
};

/** A purchase that the store has verified. */
export type BillingPurchase = {
  /** StoreKit's original transaction id, or Google Play's purchase token. */
  token: string;
  /** SHA-256 of `token`, in hexadecimal. Only the hash is stored. */
  tokenHash: string;
};

export type ProductResult = { status: 'available'; product: BillingProduct } | { status: 'unavailable' };

export type BillingResult =
  | { status: 'purchased'; purchase: BillingPurchase }
  /** The payment awaits approval (Ask to Buy) or settlement. `subscribe` reports its completion. */
  | { status: 'pending' }
  | { status: 'notPurchased' }
  | { status: 'cancelled' }
  | { status: 'error' };

/** Sells the one non-consumable unlock. No method rejects: failures are results. */
export type Billing = {
  getProduct(): Promise<ProductResult>;
  purchase(): Promise<BillingResult>;
  /** May prompt for the store account, so only a tap on Restore calls it. */
  restore(): Promise<BillingResult>;
  /** Reads the store's record without a prompt. */
  entitlement(): Promise<BillingResult>;
  /** Confirms delivery to the store. Call it only after the entitlement is persisted. Idempotent. */
  finishPurchase(purchase: BillingPurchase): Promise<void>;
  /** Reports a purchase that completes outside `purchase()`. */
  subscribe(onPurchase: (purchase: BillingPurchase) => void): Unsubscribe;
};
