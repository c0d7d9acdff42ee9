import { Linking, Platform } from 'react-native';

import { parseAlarm, selectAlarmPath, type Alarm, type AlarmCapability, type ScheduledAlarm } from '@/lib/alarms';
import SystemAlarms from '@/modules/ovenbell-alarms';

import type { AlarmScheduler } from './alarm-scheduler';
import {
  cancelNotification,
  dismissDeliveredNotifications,
  getNotificationPermissions,
  getSoundFile,
  interceptNotifications,
  listNotifications,
  requestNotificationPermission,
  scheduleNotification,
  subscribeToNotificationResponses,
} from './notification-alarms';

async function getCapability(): Promise<AlarmCapability> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const notifications = await getNotificationPermissions();
  return {
    platform,
    notifications: notifications.state,
    systemAlarms: await SystemAlarms.getAuthorization(),
    allowsCriticalAlerts: notifications.allowsCriticalAlerts,
    isSoundOff: platform === 'ios' ? notifications.isSoundOff : await SystemAlarms.isAlarmStreamMuted(),
  };
}

/** Resolves to `false` when the system refuses, as AlarmKit does at its alarm limit. */
async function tryScheduleSystemAlarm(alarm: Alarm): Promise<boolean> {
  const { id, fireAt, title, heading, body, dinnerId, completableStepIds } = alarm;
  const content = { title, heading, body, soundFile: getSoundFile(alarm), payload: JSON.stringify(alarm) };
  try {
    await SystemAlarms.schedule({ id, fireAt, dinnerId, completableStepIds, ...content });
    return true;
  } catch {
    return false;
  }
}

async function listScheduled(): Promise<ScheduledAlarm[]> {
  const systemAlarms = (await SystemAlarms.listPayloads()).flatMap((payload) => parseAlarm(payload) ?? []);
  const notifications = await listNotifications();
  return [
    ...systemAlarms.map((alarm): ScheduledAlarm => ({ ...alarm, path: 'systemAlarm' })),
    ...notifications.map((alarm): ScheduledAlarm => ({ ...alarm, path: 'notification' })),
  ];
}

async function cancelAlarm(id: string): Promise<void> {
  await Promise.all([SystemAlarms.cancel(id), cancelNotification(id)]);
}

/** Critical alarms go to the system's alarm API where possible, and everything else to expo-notifications. */
export const deviceAlarmScheduler: AlarmScheduler = {
  cancel: cancelAlarm,
  getCapability,
  interceptNotifications,
  listScheduled,

  // The other path is cancelled last, so that a failure in between leaves the earlier alarm in place.
  async schedule(id, fireAt, title, critical, details) {
    const alarm = { ...details, id, fireAt, title, critical };
    const capability = await getCapability();
    if (selectAlarmPath(capability, critical) === 'systemAlarm' && (await tryScheduleSystemAlarm(alarm))) {
      await cancelNotification(id);
      return 'scheduled';
    }
    if (capability.notifications !== 'granted') {
      await cancelAlarm(id);
      return 'denied';
    }
    await scheduleNotification(alarm, capability);
    await SystemAlarms.cancel(id);
    return 'scheduled';
  },

  async cancelAll(dinnerId) {
    for (const alarm of await listScheduled()) {
      if (alarm.dinnerId === dinnerId) await cancelAlarm(alarm.id);
    }
    await dismissDeliveredNotifications(dinnerId);
  },

  requestPermission: (permission) =>
    permission === 'notifications' ? requestNotificationPermission() : SystemAlarms.requestAuthorization(),

  // iOS has one settings page for all of an app's permissions.
  openSettings: (setting) => (Platform.OS === 'ios' ? Linking.openSettings() : SystemAlarms.openSettings(setting)),

  subscribeToResponses(listener) {
    async function emitOpenedAlarm(): Promise<void> {
      const alarm = parseAlarm(await SystemAlarms.takeOpenedPayload());
      if (alarm) listener({ action: 'open', alarm });
    }

    const subscription = SystemAlarms.addListener('onAlarmOpened', () => void emitOpenedAlarm());
    const unsubscribeFromNotifications = subscribeToNotificationResponses(listener);
    void emitOpenedAlarm();
    return () => {
      subscription.remove();
      unsubscribeFromNotifications();
    };
  },
};
