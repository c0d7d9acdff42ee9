import type { Dinner, Plan } from '@/lib/model';
import { buildSnapshot, type Snapshot } from '@/lib/snapshot';

import { servicesAtom, type AppStore } from '../app-store';
import { dinnersAtom } from '../dinners';
import { isUnlockedAtom } from '../entitlement';
import { hourCycleAtom } from '../locale';
import { getPlanAtom } from '../plans';
import { handledCommandIdsAtom } from './commands';

export function buildCurrentSnapshot(store: AppStore): Snapshot {
  function getPlan({ id }: Dinner): Plan {
    const plan = store.get(getPlanAtom(id));
    if (!plan) throw new Error(`Stored dinner ${id} has no plan.`);
    return plan;
  }

  return buildSnapshot(store.get(dinnersAtom), getPlan, {
    now: store.get(servicesAtom).clock.now(),
    hourCycle: store.get(hourCycleAtom),
    isWatchUnlocked: store.get(isUnlockedAtom),
    handledCommandIds: store.get(handledCommandIdsAtom),
  });
}
