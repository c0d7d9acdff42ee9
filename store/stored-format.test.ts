import records from '@/test/fixtures/storage-v1.json';
import { startApp } from '@/test/start-app';

import { dinnersAtom } from './dinners';
import { isUnlockedAtom } from './entitlement';
import { getPlanAtom } from './plans';
import { settingsAtom } from './settings';

// The fixture is the storage of a version 1 install. Never regenerate it: when a test here fails, add a migration.

it('opens every dinner', async () => {
  const { store } = await startApp({ records });
  expect(store.get(dinnersAtom).map(({ name, status, dishes }) => [name, status, dishes.length])).toEqual([
    ['Sunday roast', 'cooking', 4],
    ['Thanksgiving', 'draft', 9],
  ]);
});

it('plans a dinner with its cooking progress', async () => {
  const { store } = await startApp({ records });
  const plan = store.get(getPlanAtom('sunday-roast-1'));
  expect(plan?.steps.filter((step) => step.doneAt !== null)).toHaveLength(1);
});

it('opens the settings', async () => {
  const { store } = await startApp({ records });
  expect(store.get(settingsAtom)).toMatchObject({
    season: 'winter',
    appliances: [{ offsetF: 25 }, { name: 'Garage oven', ovenType: 'convection' }],
  });
});

it('opens the purchase without asking the store', async () => {
  const { store } = await startApp({ records, billing: { isAvailable: false } });
  expect(store.get(isUnlockedAtom)).toBe(true);
});
