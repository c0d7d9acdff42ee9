import type { Alarm } from './alarm';

/** `undetermined` means that the system prompt can still be shown; `denied` that only the settings can grant it. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';

export type AlarmPermission = 'notifications' | 'systemAlarms';
export type AlarmSetting = AlarmPermission | 'sound';

export type AlarmCapability = {
  platform: 'ios' | 'android';
  notifications: PermissionState;
  /** AlarmKit on iOS, exact alarms on Android. */
  systemAlarms: PermissionState | 'unsupported';
  allowsCriticalAlerts: boolean;
  /** iOS: notification sounds are off. Android: the alarm volume is 0, or Do Not Disturb blocks alarms. */
  isSoundOff: boolean;
};

/** What a step alarm does while the app is not open. */
export type AlarmLevel = 'ringsWhenMuted' | 'needsSound' | 'mayBeLate' | 'silenced' | 'inAppOnly';

export type AlarmPath = 'systemAlarm' | 'notification';

export type ScheduledAlarm = Alarm & { path: AlarmPath };

/** The one path that delivers an alarm, or `null` when permissions allow none. */
export function selectAlarmPath(capability: AlarmCapability, critical: boolean): AlarmPath | null {
  const allowsNotifications = capability.notifications === 'granted';
  // An Android system alarm has no user interface other than its notification.
  const allowsSystemAlarms =
    capability.systemAlarms === 'granted' && (capability.platform === 'ios' || allowsNotifications);
  if (critical && allowsSystemAlarms) return 'systemAlarm';
  return allowsNotifications ? 'notification' : null;
}

/** Whether `alarm` is a notification although permissions allow a system alarm, as at AlarmKit's limit. */
export function isOnFallbackPath(alarm: ScheduledAlarm, capability: AlarmCapability): boolean {
  return alarm.path === 'notification' && selectAlarmPath(capability, alarm.critical) === 'systemAlarm';
}

export function getAlarmLevel(capability: AlarmCapability): AlarmLevel {
  const path = selectAlarmPath(capability, true);
  if (path === null) return 'inAppOnly';
  if (capability.platform === 'android') {
    if (path === 'notification') return 'mayBeLate';
    return capability.isSoundOff ? 'silenced' : 'ringsWhenMuted';
  }
  if (path === 'systemAlarm' || capability.allowsCriticalAlerts) return 'ringsWhenMuted';
  return capability.isSoundOff ? 'silenced' : 'needsSound';
}

/** The setting that raises the alarm level most, or `null` when none does. */
export function getRecommendedSetting(capability: AlarmCapability): AlarmSetting | null {
  const level = getAlarmLevel(capability);
  if (level === 'ringsWhenMuted') return null;
  if (capability.platform === 'ios' && capability.systemAlarms !== 'unsupported') return 'systemAlarms';
  if (level === 'inAppOnly') return 'notifications';
  if (level === 'silenced') return 'sound';
  return level === 'mayBeLate' ? 'systemAlarms' : null;
}

/** Leaves a margin below the system limits: 64 pending notifications on iOS, 500 alarms on Android. */
export function getPendingLimit(capability: AlarmCapability): number {
  return capability.platform === 'ios' ? 60 : 400;
}

/** The permissions whose system prompt can still be shown, in the order in which to request them. */
export function getRequestablePermissions(capability: AlarmCapability): AlarmPermission[] {
  const permissions: AlarmPermission[] = ['systemAlarms', 'notifications'];
  return permissions.filter((permission) => capability[permission] === 'undetermined');
}
