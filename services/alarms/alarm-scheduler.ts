import type { Alarm, AlarmCapability, AlarmDetails, AlarmPermission, AlarmSetting, ScheduledAlarm } from '@/lib/alarms';

export type ScheduleResult = 'scheduled' | 'denied';

/** The cook opened an alarm or chose its Done action. */
export type AlarmResponse = { action: 'open' | 'done'; alarm: Alarm };

export type AlarmScheduler = {
  /** Replaces any alarm with the same `id`. `fireAt` must be in the future. */
  schedule(
    id: string,
    fireAt: number,
    title: string,
    critical: boolean,
    details: AlarmDetails
  ): Promise<ScheduleResult>;
  /** Also stops the alarm if it is ringing. */
  cancel(id: string): Promise<void>;
  cancelAll(dinnerId: string): Promise<void>;
  /** Pending alarms, and system alarms that have fired and are not yet dismissed. */
  listScheduled(): Promise<ScheduledAlarm[]>;
  getCapability(): Promise<AlarmCapability>;
  /** Shows the system prompt for a permission that is `undetermined`. */
  requestPermission(permission: AlarmPermission): Promise<void>;
  openSettings(setting: AlarmSetting): Promise<void>;
  /** `listener` also receives the response that launched the app. */
  subscribeToResponses(listener: (response: AlarmResponse) => void): () => void;
  /** While subscribed, a notification that arrives in the foreground goes to `listener` instead of sounding. */
  interceptNotifications(listener: (alarm: Alarm) => void): () => void;
};
