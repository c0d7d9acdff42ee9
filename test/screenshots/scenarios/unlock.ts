import type { Page } from '@playwright/test';

import type { Scenario } from '../scenario';

const url = '/unlock?feature=unlimitedDishes';

function pressBuy(page: Page) {
  return page.getByRole('button', { name: /^Unlock for/ }).click();
}

function pressRestore(page: Page) {
  return page.getByRole('button', { name: 'Restore purchase' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'unlock-offer', url },
  { name: 'unlock-general', url: '/unlock', setup: { settings: { season: 'winter' } } },
  { name: 'unlock-holiday-menus', url: '/unlock?feature=holidayMenus', setup: { settings: { season: 'spring' } } },
  {
    name: 'unlock-purchasing',
    url,
    async prepare(page) {
      await page.evaluate(() => void (ovenbell.services.billing.purchase = () => new Promise(() => {})));
      await pressBuy(page);
    },
  },
  { name: 'unlock-unavailable', url, setup: { billing: { isAvailable: false } } },
  { name: 'unlock-cancelled', url, setup: { billing: { purchaseResult: 'cancelled' } }, prepare: pressBuy },
  { name: 'unlock-pending', url, setup: { billing: { purchaseResult: 'pending' } }, prepare: pressBuy },
  { name: 'unlock-error', url, setup: { billing: { purchaseResult: 'error' } }, prepare: pressBuy },
  { name: 'unlock-nothing-to-restore', url, prepare: pressRestore },
  { name: 'unlock-success', url, prepare: pressBuy },
];
