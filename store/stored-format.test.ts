import type { Atom } from 'jotai';

import { createFakeServices } from '@/test/fakes/services';
import records from '@/test/fixtures/storage-v1.json';
import { startApp } from '@/test/start-app';

import { getDinnerAtom, isDinnerKey } from './dinners';
import { entitlementAtom, isUnlockedAtom } from './entitlement';
import { openStore } from './open-store';
import { getPlanAtom } from './plans';
import { savedDishesAtom } from './saved-dishes';
import { settingsAtom } from './settings';
import { closingSharesAtom, hostedSharesAtom, joinedSharesAtom, syncStatusesAtom } from './sharing/state';
import { dismissedKeysAtom } from './storage/unreadable-notice';
import { handledCommandIdsAtom } from './surfaces/commands';

// The fixture is the storage of a version 1 install, with every key and every optional field. Never regenerate it:
// when a test here fails, add a migration.

const ATOMS_BY_KEY: Record<string, Atom<unknown>> = {
  'closing-shares': closingSharesAtom,
  'dismissed-unreadable-keys': dismissedKeysAtom,
  entitlement: entitlementAtom,
  'handled-commands': handledCommandIdsAtom,
  'hosted-shares': hostedSharesAtom,
  'joined-shares': joinedSharesAtom,
  'saved-dishes': savedDishesAtom,
  settings: settingsAtom,
  'sync-statuses': syncStatusesAtom,
};

/** The Sunday roast's thermometer check, which has been extended by 10 minutes. */
const [checkId, { actualStart: checkStart, recheckAt }] = Object.entries<{ actualStart: number; recheckAt?: number }>(
  JSON.parse(records['dinner:sunday-roast-1']).data.progress.steps
).find(([, progress]) => progress.recheckAt !== undefined)!;

it.each(Object.keys(records))('opens %s with every field', async (key) => {
  const services = createFakeServices();
  services.storage.records = new Map(Object.entries(records));
  const store = await openStore(services);
  const { data } = JSON.parse(records[key]);
  expect(store.get(isDinnerKey(key) ? getDinnerAtom(data.id) : ATOMS_BY_KEY[key])).toEqual(data);
});

it('plans a dinner with its cooking progress', async () => {
  const { store } = await startApp({ records });
  const plan = store.get(getPlanAtom('sunday-roast-1'));
  expect(plan?.steps.filter((step) => step.doneAt !== null)).toHaveLength(1);
});

it('schedules the recheck of a dinner that is cooking', async () => {
  const { services } = await startApp({ records, now: checkStart, isOnline: false });
  const alarm = services.alarmScheduler.getPending().find(({ stepIds }) => stepIds.includes(checkId));
  expect(alarm?.fireAt).toBe(recheckAt);
});

it('opens the purchase without asking the store', async () => {
  const { store } = await startApp({ records, billing: { isAvailable: false } });
  expect(store.get(isUnlockedAtom)).toBe(true);
});
