import { useAtomValue } from 'jotai';

import { getDinnerAlarmsAtom } from '@/store/alarms/planned-alarms';

import { useAlarmStatus } from './use-alarm-status';

/** Whether this phone will notify the cook about the dinner at `time`. */
export function useHasReminder(dinnerId: string, time: number | null): boolean {
  const alarms = useAtomValue(getDinnerAlarmsAtom(dinnerId));
  const isPermitted = useAlarmStatus()?.capability.notifications === 'granted';
  return isPermitted && alarms.some((alarm) => alarm.fireAt === time);
}
