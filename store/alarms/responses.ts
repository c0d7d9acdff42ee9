import { atom } from 'jotai';

import type { Alarm } from '@/lib/alarms';
import { completeStep } from '@/lib/cooking';

import { servicesAtom, type AppStore } from '../app-store';
import { changeDinner } from '../dinner-actions';
import { getDinnerAtom } from '../dinners';
import { getDinnerAlarmsAtom } from './planned-alarms';
import { dismissAlarm } from './ringer';

/** The alarm that the cook opened, until the router has shown its screen. */
export const openedAlarmAtom = atom<Alarm | null>(null);

export function openAlarm(store: AppStore, alarm: Alarm): void {
  dismissAlarm(store, alarm.id);
  if (store.get(getDinnerAtom(alarm.dinnerId))) store.set(openedAlarmAtom, alarm);
}

/** A notification can be answered long after it fired, so only the steps that the plan still has at that time count. */
function completeAlarmSteps(store: AppStore, alarm: Alarm): void {
  const plannedAlarm = store.get(getDinnerAlarmsAtom(alarm.dinnerId)).find(({ id }) => id === alarm.id);
  const stepIds = alarm.completableStepIds.filter((id) => plannedAlarm?.completableStepIds.includes(id));
  if (stepIds.length === 0) return;
  changeDinner(
    store,
    alarm.dinnerId,
    (dinner, appliances, now) =>
      stepIds.reduce((changed, stepId) => completeStep(changed, appliances, { stepId, now }), dinner),
    { undoLabel: 'Marked done' }
  );
}

export function startAlarmResponses(store: AppStore): () => void {
  return store.get(servicesAtom).alarmScheduler.subscribeToResponses(({ action, alarm }) => {
    if (action === 'done') completeAlarmSteps(store, alarm);
    openAlarm(store, alarm);
  });
}
