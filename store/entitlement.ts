import { atom } from 'jotai';
import * as z from 'zod/mini';

import type { BillingPurchase, BillingResult } from '@/services/billing/billing';

import { type AppStore, servicesAtom } from './app-store';
import { flushWrites } from './storage/persistence';
import { createStoredAtom } from './storage/stored-atom';

const entitlementSchema = z.object({ unlocked: z.literal(true), purchaseToken: z.string(), verifiedAt: z.number() });

/** `purchaseToken` holds the token's hash. The purchase is permanent, so nothing sets this back to `null`. */
export const entitlementAtom = createStoredAtom('entitlement', z.nullable(entitlementSchema), null);

export const isUnlockedAtom = atom((get) => get(entitlementAtom) !== null);

/** The action that opened the Unlock screen. */
export const blockedActionAtom = atom<{ run: () => void } | null>(null);

/** Sends `request` to the store, and unlocks the app if the result is a verified purchase. */
export async function requestEntitlement(
  store: AppStore,
  request: 'purchase' | 'restore' | 'entitlement'
): Promise<BillingResult> {
  const result = await store.get(servicesAtom).billing[request]();
  if (result.status === 'purchased') await deliverPurchase(store, result.purchase);
  return result;
}

/** Picks up purchases that complete outside the Unlock screen, also while the app is closed. */
export function startEntitlementUpdates(store: AppStore): () => void {
  const { billing, lifecycle } = store.get(servicesAtom);
  const refreshEntitlement = (): void => void requestEntitlement(store, 'entitlement');

  const stopPurchaseUpdates = billing.subscribe((purchase) => void deliverPurchase(store, purchase));
  const stopResumeUpdates = lifecycle.subscribeToResume(refreshEntitlement);
  refreshEntitlement();
  return () => {
    stopPurchaseUpdates();
    stopResumeUpdates();
  };
}

/** Clears the blocked action, and runs it if the app has been unlocked since it was blocked. */
export function settleBlockedAction(store: AppStore): void {
  const blockedAction = store.get(blockedActionAtom);
  store.set(blockedActionAtom, null);
  if (store.get(isUnlockedAtom)) blockedAction?.run();
}

/** After a failed write the transaction stays unfinished, and the next launch or resume delivers it again. */
async function deliverPurchase(store: AppStore, purchase: BillingPurchase): Promise<void> {
  const { billing, clock } = store.get(servicesAtom);
  store.set(entitlementAtom, { unlocked: true, purchaseToken: purchase.tokenHash, verifiedAt: clock.now() });
  if (await flushWrites(store)) await billing.finishPurchase(purchase);
}
