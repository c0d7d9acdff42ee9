import type { Billing, BillingPurchase, BillingResult } from '@/services/billing/billing';
import { createListeners } from '@/services/listeners';

export type BillingStandInOptions = {
  /** The store account already owns the unlock. */
  isOwned?: boolean;
  /** `false` makes every request fail, as when the phone is offline. */
  isAvailable?: boolean;
  purchaseResult?: 'purchased' | 'pending' | 'cancelled' | 'error';
};

type BillingStandIn = Billing & {
  configure(options: BillingStandInOptions): void;
  /** Completes a pending payment, or a purchase made on another device. */
  completePurchase(): void;
  /** Tokens passed to `finishPurchase`. */
  finishedTokens: string[];
};

export const TEST_PURCHASE: BillingPurchase = { token: 'test-purchase', tokenHash: 'test-hash' };

/** An in-memory store that charges nothing. */
export function createBillingStandIn(options: BillingStandInOptions = {}): BillingStandIn {
  const state = {
    isOwned: false,
    isAvailable: true,
    purchaseResult: 'purchased' as const,
    isPending: false,
    ...options,
  };
  const listeners = createListeners<[BillingPurchase]>();
  const finishedTokens: string[] = [];

  async function getOwnership(): Promise<BillingResult> {
    if (!state.isAvailable) return { status: 'error' };
    if (state.isOwned) return { status: 'purchased', purchase: TEST_PURCHASE };
    return { status: state.isPending ? 'pending' : 'notPurchased' };
  }

  return {
    finishedTokens,
    restore: getOwnership,
    entitlement: getOwnership,
    async getProduct() {
      return state.isAvailable
        ? { status: 'available', product: { displayPrice: '$9.99' } }
        : { status: 'unavailable' };
    },
    async purchase() {
      if (!state.isAvailable) return { status: 'error' };
      if (state.purchaseResult === 'cancelled' || state.purchaseResult === 'error') {
        return { status: state.purchaseResult };
      }
      state.isOwned ||= state.purchaseResult === 'purchased';
      state.isPending = !state.isOwned;
      return getOwnership();
    },
    async finishPurchase({ token }) {
      finishedTokens.push(token);
    },
    subscribe: listeners.subscribe,
    configure(changes) {
      Object.assign(state, changes);
    },
    completePurchase() {
      state.isOwned = true;
      listeners.emit(TEST_PURCHASE);
    },
  };
}
