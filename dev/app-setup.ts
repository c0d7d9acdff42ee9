import type { AlarmCapability } from '@/lib/alarms';
import type { Dinner, Settings } from '@/lib/model';
import type { HourCycle } from '@/lib/time';
import type { Services } from '@/services/services';
import { getDinnerAtom, saveDinner } from '@/store/dinners';
import { entitlementAtom } from '@/store/entitlement';
import { openStore } from '@/store/open-store';
import { settingsAtom } from '@/store/settings';
import { flushWrites } from '@/store/storage/persistence';

import type { BillingStandInOptions } from './stand-ins/billing';
import type { PlanShareStandInOptions } from './stand-ins/plan-share';

/** The state that the app starts in, for the dev entry, tests and screenshots. It must survive JSON. */
export type AppSetup = {
  now?: number;
  dinners?: Dinner[];
  settings?: Partial<Settings>;
  /** Raw stored text by key. */
  records?: Record<string, string>;
  hourCycle?: HourCycle;
  isOnline?: boolean;
  isUnlocked?: boolean;
  alarmCapability?: AlarmCapability;
  billing?: BillingStandInOptions;
  planShare?: PlanShareStandInOptions;
};

/** Writes the data of `setup` to storage. A dinner that is already stored keeps its stored state. */
export async function seedStorage(services: Services, setup: AppSetup): Promise<void> {
  const { dinners = [], settings, records = {} } = setup;
  await Promise.all(Object.entries(records).map(([key, text]) => services.storage.setItem(key, text)));

  const store = await openStore(services);
  if (settings) store.set(settingsAtom, (storedSettings) => ({ ...storedSettings, ...settings }));
  if (setup.isUnlocked) store.set(entitlementAtom, { unlocked: true, purchaseToken: 'seed', verifiedAt: 0 });
  for (const dinner of dinners.filter(({ id }) => !store.get(getDinnerAtom(id)))) {
    const result = saveDinner(store, dinner);
    if (result.status === 'refused') throw new Error(`Seed dinner "${dinner.name}" was refused as ${result.reason}.`);
  }
  await flushWrites(store);
}
