import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createBillingStandIn } from '@/dev/stand-ins/billing';
import { PAID_FEATURES } from '@/lib/entitlement';
import { pressButton } from '@/test/drivers/controls';
import { renderApp, settleApp } from '@/test/render-app';

import { FEATURE_COPY, GENERAL_PITCH } from './feature-copy';

const url = '/unlock';
const BUY_LABEL = 'Unlock for $9.99';
const SUCCESS_HEADLINE = 'Everything’s unlocked';

function createStalledBilling(method) {
  return { ...createBillingStandIn(), [method]: () => new Promise(() => {}) };
}

describe('the offer', () => {
  it('leads with the feature that opened it', async () => {
    await renderApp({ url: '/unlock?feature=shoppingList' });
    expect(screen.getByText(FEATURE_COPY.shoppingList.headline)).toBeOnTheScreen();
  });

  it('leads with the general pitch for an unknown feature', async () => {
    await renderApp({ url: '/unlock?feature=constructor' });
    expect(screen.getByText(GENERAL_PITCH.headline)).toBeOnTheScreen();
  });

  it('lists every paid feature of this platform', async () => {
    await renderApp({ url });
    const missingFeatures = PAID_FEATURES.filter((feature) => !screen.queryByText(FEATURE_COPY[feature].summary));
    expect(missingFeatures).toEqual(Platform.OS === 'ios' ? [] : ['watchApp']);
  });

  it('disables buying until the price has loaded', async () => {
    await renderApp({ url, services: { billing: createStalledBilling('getProduct') } });
    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled();
  });

  it('explains an unavailable store', async () => {
    await renderApp({ url, billing: { isAvailable: false } });
    expect(screen.getByText(/^Can’t reach/)).toBeOnTheScreen();
  });

  it('shows the price when a retry reaches the store', async () => {
    const app = await renderApp({ url, billing: { isAvailable: false } });
    app.services.billing.configure({ isAvailable: true });
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('buying', () => {
  it('confirms a successful purchase', async () => {
    await renderApp({ url });
    await pressButton(BUY_LABEL);
    expect(screen.getByText(SUCCESS_HEADLINE)).toBeOnTheScreen();
  });

  it('disables Buy and Restore while the store is working', async () => {
    await renderApp({ url, services: { billing: createStalledBilling('purchase') } });
    await pressButton(BUY_LABEL);
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  it.each([
    ['cancelled', /You weren’t charged/],
    ['pending', /waiting for approval/],
    ['error', /The purchase didn’t finish/],
  ])('explains a result of %s and allows another attempt', async (purchaseResult, expectedMessage) => {
    await renderApp({ url, billing: { purchaseResult } });
    await pressButton(BUY_LABEL);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('confirms a pending purchase when it is approved', async () => {
    const app = await renderApp({ url, billing: { purchaseResult: 'pending' } });
    await pressButton(BUY_LABEL);
    await settleApp(app.services.billing.completePurchase);
    expect(screen.getByText(SUCCESS_HEADLINE)).toBeOnTheScreen();
  });

  it('continues to Dinners when a link opened the screen', async () => {
    const app = await renderApp({ url });
    await pressButton(BUY_LABEL);
    await pressButton('Continue');
    expect(app.getPathname()).toBe('/');
  });
});

describe('restoring', () => {
  it.each([
    ['an earlier purchase', { isOwned: true }, SUCCESS_HEADLINE],
    ['no purchase', { isOwned: false }, /^No purchase found/],
    ['an unreachable store', { isAvailable: false }, /^Couldn’t check with/],
  ])('reports %s', async (_description, billingOptions, expectedMessage) => {
    const app = await renderApp({ url });
    app.services.billing.configure(billingOptions);
    await pressButton('Restore purchase');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
