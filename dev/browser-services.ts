import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceSoundPlayer } from '@/services/alarms/device-sound-player';
import type { Clock } from '@/services/clock';
import { createId } from '@/services/create-id';
import { deviceKeepAwake } from '@/services/keep-awake';
import { appLifecycle } from '@/services/lifecycle';
import { deviceLocale } from '@/services/locale';
import type { Services } from '@/services/services';

import type { DevSetup } from './dev-setup';
import { createBillingStandIn } from './stand-ins/billing';
import { createBrowserAlarmScheduler } from './stand-ins/browser-alarm-scheduler';
import { dateTimePickerStandIn } from './stand-ins/date-time-picker';
import { applyFontScale } from './stand-ins/font-scale';
import { createNetworkStandIn } from './stand-ins/network';
import { createPlanShareStandIn } from './stand-ins/plan-share';
import { browserShareSheet } from './stand-ins/share-sheet';
import { createSurfacesStandIn } from './stand-ins/surfaces';
import { browserTextFiles } from './stand-ins/text-files';

/** Keeps the services whose libraries work in a browser, and replaces the others with stand-ins. */
export function createDevServices(clock: Clock, setup: DevSetup): Services {
  if (setup.fontScale) applyFontScale(setup.fontScale);
  return {
    alarmScheduler: createBrowserAlarmScheduler(clock, setup.alarmCapability),
    billing: createBillingStandIn({ isOwned: setup.isUnlocked ?? false, ...setup.billing }),
    clock,
    createId,
    dateTimePicker: dateTimePickerStandIn,
    keepAwake: deviceKeepAwake,
    lifecycle: appLifecycle,
    locale: { ...deviceLocale, getHourCycle: () => setup.hourCycle ?? deviceLocale.getHourCycle() },
    network: createNetworkStandIn(setup.isOnline),
    planShare: createPlanShareStandIn(setup.planShare),
    shareSheet: browserShareSheet,
    soundPlayer: createDeviceSoundPlayer(),
    storage: AsyncStorage,
    surfaces: createSurfacesStandIn(),
    textFiles: browserTextFiles,
  };
}
