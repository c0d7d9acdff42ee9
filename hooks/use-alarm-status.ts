import { useAtomValue, useStore } from 'jotai';

import {
  getAlarmLevel,
  getRecommendedSetting,
  getRequestablePermissions,
  type AlarmCapability,
  type AlarmLevel,
  type AlarmSetting,
} from '@/lib/alarms';
import { alarmCapabilityAtom, hasAlarmFailureAtom, reconcileAlarms } from '@/store/alarms/reconciler';

import { useServices } from './use-services';
import { useToast } from './use-toast';

export type AlarmStatus = {
  capability: AlarmCapability;
  level: AlarmLevel;
  /** What `improveAlarms` does: show the system prompts, open a setting, or nothing. */
  remedy: 'prompt' | AlarmSetting | null;
  improveAlarms(): void;
  /** Shows the notification prompt, or opens its setting once the prompt is no longer available. */
  allowReminders(): void;
};

/** What alarms do on this phone. It is `null` until the system has answered, shortly after launch. */
export function useAlarmStatus(): AlarmStatus | null {
  const store = useStore();
  const { alarmScheduler } = useServices();
  const { showToast } = useToast();
  const capability = useAtomValue(alarmCapabilityAtom);
  if (!capability) return null;

  const requestablePermissions = getRequestablePermissions(capability);
  const setting = getRecommendedSetting(capability);

  async function changePermissions(request: Promise<void>): Promise<void> {
    await request.catch(() => showToast({ message: 'That didn’t open. Look for Ovenbell in your phone’s settings.' }));
    await reconcileAlarms(store);
  }

  async function requestRemedy(): Promise<void> {
    if (requestablePermissions.length === 0 && setting) return alarmScheduler.openSettings(setting);
    for (const permission of requestablePermissions) await alarmScheduler.requestPermission(permission);
  }

  return {
    capability,
    level: getAlarmLevel(capability),
    remedy: requestablePermissions.length > 0 ? 'prompt' : setting,
    improveAlarms: () => void changePermissions(requestRemedy()),
    allowReminders: () =>
      void changePermissions(
        capability.notifications === 'undetermined'
          ? alarmScheduler.requestPermission('notifications')
          : alarmScheduler.openSettings('notifications')
      ),
  };
}

export function useAlarmFailure(): { hasFailure: boolean; retryAlarms(): void } {
  const store = useStore();
  return { hasFailure: useAtomValue(hasAlarmFailureAtom), retryAlarms: () => void reconcileAlarms(store) };
}
