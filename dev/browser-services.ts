import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Clock } from '@/services/clock';
import { createId } from '@/services/create-id';
import { deviceKeepAwake } from '@/services/keep-awake';
import { appLifecycle } from '@/services/lifecycle';
import { deviceLocale } from '@/services/locale';
import type { Services } from '@/services/services';

import type { AppSetup } from './app-setup';
import { createBillingStandIn } from './stand-ins/billing';
import { dateTimePickerStandIn } from './stand-ins/date-time-picker';
import { createNetworkStandIn } from './stand-ins/network';

/** Keeps the services whose libraries work in a browser, and replaces the others with stand-ins. */
export function createDevServices(clock: Clock, setup: AppSetup): Services {
  return {
    billing: createBillingStandIn({ isOwned: setup.isUnlocked ?? false, ...setup.billing }),
    clock,
    createId,
    dateTimePicker: dateTimePickerStandIn,
    keepAwake: deviceKeepAwake,
    lifecycle: appLifecycle,
    locale: { ...deviceLocale, getHourCycle: () => setup.hourCycle ?? deviceLocale.getHourCycle() },
    network: createNetworkStandIn(setup.isOnline),
    storage: AsyncStorage,
  };
}
