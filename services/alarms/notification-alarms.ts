import * as Notifications from 'expo-notifications';

import { parseAlarm, type Alarm, type AlarmCapability, type PermissionState } from '@/lib/alarms';

import type { Unsubscribe } from '../listeners';
import type { AlarmResponse } from './alarm-scheduler';

const DONE_ACTION_ID = 'done';
const COMPLETABLE_CATEGORY_ID = 'completable';

type NotificationPermissions = { state: PermissionState; allowsCriticalAlerts: boolean; isSoundOff: boolean };

/** The name under which the expo-notifications plugin bundles the alarm's sound. */
export function getSoundFile(alarm: Alarm): string {
  return `${alarm.sound}.wav`;
}

function readAlarm(request: Notifications.NotificationRequest): Alarm | null {
  return parseAlarm(request.content.data?.payload);
}

export async function getNotificationPermissions(): Promise<NotificationPermissions> {
  // On Android 13 and later, `status` is `denied` before the first prompt, and `granted` ignores the app's master switch.
  const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  const refusedState = canAskAgain && !granted ? 'undetermined' : 'denied';
  return {
    state: status === 'granted' ? 'granted' : refusedState,
    allowsCriticalAlerts: ios?.allowsCriticalAlerts === true,
    isSoundOff: ios?.allowsSound === false,
  };
}

export async function requestNotificationPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: true },
    android: {},
  });
}

/** Android fixes a channel's sound when the channel is created, so each sound has its own. */
async function createChannel(alarm: Alarm): Promise<string> {
  const importance = Notifications.AndroidImportance.HIGH;
  if (!alarm.critical) {
    await Notifications.setNotificationChannelAsync('reminders-v1', { name: 'Reminders', importance });
    return 'reminders-v1';
  }
  const channelId = `backup-alarms-${alarm.sound}-v1`;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: `Backup step alarms (${alarm.sound})`,
    importance,
    sound: getSoundFile(alarm),
    enableVibrate: true,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
  return channelId;
}

async function createDoneCategory(): Promise<string> {
  // An action that does not open the app is lost when the app is not running.
  await Notifications.setNotificationCategoryAsync(COMPLETABLE_CATEGORY_ID, [
    { identifier: DONE_ACTION_ID, buttonTitle: 'Done', options: { opensAppToForeground: true } },
  ]);
  return COMPLETABLE_CATEGORY_ID;
}

/** iOS delivers a time-sensitive notification as an ordinary one when the user has turned those off. */
function getUrgency(
  alarm: Alarm,
  capability: AlarmCapability
): Pick<Notifications.NotificationContentInput, 'sound' | 'interruptionLevel'> {
  if (!alarm.critical) return { sound: 'default', interruptionLevel: 'timeSensitive' };
  // expo-notifications cannot make a custom sound critical.
  if (capability.allowsCriticalAlerts) return { sound: 'defaultCritical', interruptionLevel: 'critical' };
  return { sound: getSoundFile(alarm), interruptionLevel: 'timeSensitive' };
}

export async function scheduleNotification(alarm: Alarm, capability: AlarmCapability): Promise<void> {
  const channelId = capability.platform === 'android' ? await createChannel(alarm) : undefined;
  const category = alarm.completableStepIds.length > 0 ? { categoryIdentifier: await createDoneCategory() } : {};
  await Notifications.scheduleNotificationAsync({
    identifier: alarm.id,
    content: {
      title: alarm.heading,
      body: alarm.body,
      data: { payload: JSON.stringify(alarm) },
      ...category,
      ...getUrgency(alarm, capability),
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: alarm.fireAt, channelId },
  });
}

export function cancelNotification(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id);
}

export async function listNotifications(): Promise<Alarm[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap((request) => readAlarm(request) ?? []);
}

export async function dismissDeliveredNotifications(dinnerId: string): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (readAlarm(request)?.dinnerId === dinnerId) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

export function subscribeToNotificationResponses(listener: (response: AlarmResponse) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const alarm = response && readAlarm(response.notification.request);
    if (!alarm) return;
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the shade after one of its actions. A failure only leaves it there.
    Notifications.dismissNotificationAsync(alarm.id).catch(() => undefined);
    listener({ action: response.actionIdentifier === DONE_ACTION_ID ? 'done' : 'open', alarm });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function interceptNotifications(listener: (alarm: Alarm) => void): Unsubscribe {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const alarm = readAlarm(request);
      if (alarm) listener(alarm);
      const isShown = alarm === null;
      return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}
