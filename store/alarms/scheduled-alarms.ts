import type { ScheduledAlarm } from '@/lib/alarms';

import { servicesAtom, type AppStore } from '../app-store';
import { getDinnerAlarmsAtom } from './planned-alarms';

/** An unreadable list counts as empty, which can cause a second sound but never a missing one. */
export function listScheduledOrNone(store: AppStore): Promise<ScheduledAlarm[]> {
  return store
    .get(servicesAtom)
    .alarmScheduler.listScheduled()
    .catch(() => []);
}

/** The steps whose future alarm is not among `scheduled`, because of a permission, a failure or the pending limit. */
export function findUnscheduledStepIds(store: AppStore, dinnerId: string, scheduled: ScheduledAlarm[]): Set<string> {
  const now = store.get(servicesAtom).clock.now();
  const stepIdsByAlarmId = new Map(scheduled.map(({ id, stepIds }) => [id, stepIds]));
  const futureAlarms = store.get(getDinnerAlarmsAtom(dinnerId)).filter(({ fireAt }) => fireAt > now);
  return new Set(
    futureAlarms.flatMap(({ id, stepIds }) => stepIds.filter((stepId) => !stepIdsByAlarmId.get(id)?.includes(stepId)))
  );
}
