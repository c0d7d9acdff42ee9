import { render, screen } from '@testing-library/react-native';
import { Provider } from 'jotai';

import { pressButton } from '@/test/drivers/controls';
import { settleApp } from '@/test/render-app';
import { startApp } from '@/test/start-app';

import { UnlockSection } from './unlock-section';

jest.useFakeTimers();

async function restorePurchase(billingOptions) {
  const { store, services } = await startApp();
  render(<UnlockSection />, { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> });
  services.billing.configure(billingOptions);
  await pressButton('Restore purchase');
  return services.billing;
}

it('shows the app as unlocked after restoring a purchase', async () => {
  await restorePurchase({ isOwned: true });
  expect(screen.getByText('Ovenbell is unlocked')).toBeOnTheScreen();
});

it('reports that there is nothing to restore', async () => {
  await restorePurchase({ isOwned: false });
  expect(screen.getByText(/^No purchase found/)).toBeOnTheScreen();
});

it('removes that report once a purchase arrives', async () => {
  const billing = await restorePurchase({ isOwned: false });
  await settleApp(billing.completePurchase);
  expect(screen.queryByText(/^No purchase found/)).toBeNull();
});
