import { randomUUID } from 'node:crypto';

import type { AppSetup } from '@/dev/app-setup';
import { createBillingStandIn } from '@/dev/stand-ins/billing';
import { createAdjustableClock, createFrozenClock } from '@/dev/stand-ins/clock';
import { createNetworkStandIn } from '@/dev/stand-ins/network';
import { createPlanShareStandIn } from '@/dev/stand-ins/plan-share';
import { createSurfacesStandIn } from '@/dev/stand-ins/surfaces';

import { DEFAULT_NOW } from '../times';
import { createFakeAlarmScheduler } from './alarm-scheduler';
import { createFakeKeepAwake, createFakeLifecycle, createFakeLocale, fakeDateTimePicker } from './device';
import { createFakeShareSheet } from './share-sheet';
import { createFakeSoundPlayer } from './sound-player';
import { createFakeStorage } from './storage';
import { createFakeTextFiles } from './text-files';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One simulated phone. Its clock moves only through `clock.advance` and `clock.setTime`. */
export function createFakeServices(setup: AppSetup = {}) {
  const clock = createAdjustableClock(createFrozenClock(setup.now ?? DEFAULT_NOW));
  const lifecycle = createFakeLifecycle();
  return {
    alarmScheduler: createFakeAlarmScheduler(clock, lifecycle, setup.alarmCapability),
    billing: createBillingStandIn({ isOwned: setup.isUnlocked ?? false, ...setup.billing }),
    clock,
    createId: (): string => randomUUID(),
    dateTimePicker: fakeDateTimePicker,
    keepAwake: createFakeKeepAwake(),
    lifecycle,
    locale: createFakeLocale(setup.hourCycle),
    network: createNetworkStandIn(setup.isOnline),
    planShare: createPlanShareStandIn(setup.planShare),
    shareSheet: createFakeShareSheet(),
    soundPlayer: createFakeSoundPlayer(),
    storage: createFakeStorage(),
    surfaces: createSurfacesStandIn(),
    textFiles: createFakeTextFiles(),
  };
}
