import { createSampleDinner } from '@/dev/sample-dinners';

import { THANKSGIVING_SERVE_AT } from '../../times';
import type { Scenario } from '../scenario';

const dinner = createSampleDinner('sunday-roast', THANKSGIVING_SERVE_AT);

export const scenarios: Scenario[] = [
  {
    name: 'dev-panel',
    url: '/',
    setup: { hasSampleDinners: true, isDevPanelHidden: false },
    prepare: (page) => page.getByRole('button', { name: 'Dev panel' }).click(),
  },
  {
    name: 'dev-time-picker',
    url: `/dinner/${dinner.id}`,
    setup: { dinners: [dinner] },
    async prepare(page) {
      await page.getByRole('button', { name: /^Serving at/ }).click();
      await page.getByRole('radio', { name: '4:00 PM' }).click();
    },
  },
  {
    name: 'storage-write-failed',
    url: `/dinner/${dinner.id}/shopping`,
    setup: { dinners: [dinner], isUnlocked: true },
    async prepare(page) {
      await page.evaluate('void (ovenbell.services.storage.setItem = () => Promise.reject(new Error("disk full")))');
      await page.getByRole('checkbox').first().click();
    },
  },
];
