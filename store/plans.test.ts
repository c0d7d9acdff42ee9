import { createSampleDinner } from '@/dev/sample-dinners';
import { DEFAULT_OVEN } from '@/lib/model';
import { startApp } from '@/test/start-app';
import { THANKSGIVING_SERVE_AT } from '@/test/times';

import { saveDinner } from './dinners';
import { timeZoneAtom } from './locale';
import { getPlanAtom } from './plans';
import { settingsAtom } from './settings';

const thanksgiving = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);
const sundayRoast = createSampleDinner('sunday-roast', THANKSGIVING_SERVE_AT);
const planAtom = getPlanAtom(thanksgiving.id);

async function startWithPlan() {
  const { store } = await startApp({ dinners: [thanksgiving, sundayRoast] });
  return { store, plan: store.get(planAtom) };
}

it('rebuilds the plan of an edited dinner', async () => {
  const { store } = await startWithPlan();
  saveDinner(store, { ...thanksgiving, dishes: [] });
  expect(store.get(planAtom)?.steps.filter((step) => step.kind === 'recipe')).toEqual([]);
});

it('keeps a plan when another dinner changes', async () => {
  const { store, plan } = await startWithPlan();
  saveDinner(store, { ...sundayRoast, guests: 2 });
  expect(store.get(planAtom)).toBe(plan);
});

it('keeps a plan when a setting other than the appliances changes', async () => {
  const { store, plan } = await startWithPlan();
  store.set(settingsAtom, (settings) => ({ ...settings, season: 'winter' }));
  expect(store.get(planAtom)).toBe(plan);
});

it('rebuilds a plan when the time zone changes', async () => {
  const { store, plan } = await startWithPlan();
  store.set(timeZoneAtom, 'America/Chicago');
  expect(store.get(planAtom)).not.toBe(plan);
});

it("plans a helper's copy on the host's appliances", async () => {
  const membership = { helperId: 'helper', appliances: [{ ...DEFAULT_OVEN, name: 'Host oven' }] };
  const { store } = await startApp({ dinners: [{ ...thanksgiving, membership }] });
  expect(store.get(planAtom)?.steps.find((step) => step.kind === 'preheat')?.applianceName).toBe('Host oven');
});
