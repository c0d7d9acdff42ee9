import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceAlarmScheduler } from './alarms/device-alarm-scheduler';
import { createDeviceSoundPlayer } from './alarms/device-sound-player';
import { createStoreBilling } from './billing/store-billing';
import { createSystemClock } from './clock';
import { createId } from './create-id';
import { nativeDateTimePicker } from './date-time-picker';
import { deviceKeepAwake } from './keep-awake';
import { appLifecycle } from './lifecycle';
import { deviceLocale } from './locale';
import { deviceNetwork } from './network';
import { devicePlanShare } from './plan-share/device-plan-share';
import type { Services } from './services';
import { deviceShareSheet } from './share-sheet/device-share-sheet';
import { deviceSurfaces } from './surfaces/device-surfaces';
import { deviceTextFiles } from './text-files/device-text-files';

export function createDeviceServices(): Services {
  return {
    alarmScheduler: deviceAlarmScheduler,
    billing: createStoreBilling(),
    clock: createSystemClock(),
    createId,
    dateTimePicker: nativeDateTimePicker,
    keepAwake: deviceKeepAwake,
    lifecycle: appLifecycle,
    locale: deviceLocale,
    network: deviceNetwork,
    planShare: devicePlanShare,
    shareSheet: deviceShareSheet,
    soundPlayer: createDeviceSoundPlayer(),
    storage: AsyncStorage,
    surfaces: deviceSurfaces,
    textFiles: deviceTextFiles,
  };
}
