import { TEST_PURCHASE } from '@/dev/stand-ins/billing';
import { flushPromises, restartApp, startApp } from '@/test/start-app';
import { DEFAULT_NOW } from '@/test/times';

import { entitlementAtom, isUnlockedAtom, requestEntitlement } from './entitlement';

async function startPurchasedApp() {
  const app = await startApp();
  await requestEntitlement(app.store, 'purchase');
  return app;
}

it('caches the token hash and the time of verification', async () => {
  const { store } = await startPurchasedApp();
  expect(store.get(entitlementAtom)).toEqual({
    unlocked: true,
    purchaseToken: TEST_PURCHASE.tokenHash,
    verifiedAt: DEFAULT_NOW,
  });
});

it('finishes the transaction after a purchase', async () => {
  const { services } = await startPurchasedApp();
  expect(services.billing.finishedTokens).toEqual([TEST_PURCHASE.token]);
});

it.each([
  ['is unreachable', { isAvailable: false }],
  ['no longer lists the purchase', { isOwned: false }],
])('stays unlocked after a restart when the store %s', async (_description, billingOptions) => {
  const app = await startPurchasedApp();
  app.services.billing.configure(billingOptions);
  const { store } = await restartApp(app);
  expect(store.get(isUnlockedAtom)).toBe(true);
});

it.each(['pending', 'cancelled', 'error'])('stays locked after a purchase result of %s', async (purchaseResult) => {
  const { store } = await startApp({ billing: { purchaseResult } });
  await requestEntitlement(store, 'purchase');
  expect(store.get(isUnlockedAtom)).toBe(false);
});

it('unlocks at launch for a purchase that completed while the app was closed', async () => {
  const { store } = await startApp({ billing: { isOwned: true } });
  expect(store.get(isUnlockedAtom)).toBe(true);
});

it('unlocks on resume for a purchase that completed in the background', async () => {
  const { store, services } = await startApp();
  services.billing.configure({ isOwned: true });
  services.lifecycle.resume();
  await flushPromises();
  expect(store.get(isUnlockedAtom)).toBe(true);
});

describe('when the entitlement cannot be written', () => {
  async function purchaseWithFailingStorage() {
    const app = await startApp();
    app.services.storage.isFailing = true;
    await requestEntitlement(app.store, 'purchase');
    return app;
  }

  it('still unlocks the running app', async () => {
    const { store } = await purchaseWithFailingStorage();
    expect(store.get(isUnlockedAtom)).toBe(true);
  });

  it('leaves the transaction unfinished', async () => {
    const { services } = await purchaseWithFailingStorage();
    expect(services.billing.finishedTokens).toEqual([]);
  });

  it('finishes the transaction on the next resume with working storage', async () => {
    const { services } = await purchaseWithFailingStorage();
    services.storage.isFailing = false;
    services.lifecycle.resume();
    await flushPromises();
    expect(services.billing.finishedTokens).toEqual([TEST_PURCHASE.token]);
  });
});
