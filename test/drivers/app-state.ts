import type { Dinner, Dish, Plan } from '@/lib/model';
import { dinnersAtom } from '@/store/dinners';
import { getPlanAtom } from '@/store/plans';

import { flushPromises, type RunningApp } from '../start-app';

/** The only dinner of `app`. */
export function getStoredDinner(app: RunningApp): Dinner {
  return app.store.get(dinnersAtom)[0]!;
}

export function getStoredDish(app: RunningApp, catalogKey: string): Dish | undefined {
  return getStoredDinner(app).dishes.find((dish) => dish.catalogKey === catalogKey);
}

export function getStoredPlan(app: RunningApp): Plan {
  return app.store.get(getPlanAtom(getStoredDinner(app).id))!;
}

export function getDoneAt(app: RunningApp, stepId: string): number | undefined {
  return getStoredDinner(app).progress.steps[stepId]?.doneAt;
}

export function getPendingTimes(app: RunningApp, stepId: string): number[] {
  const alarms = app.services.alarmScheduler.getPending();
  return alarms.filter((alarm) => alarm.stepIds.includes(stepId)).map((alarm) => alarm.fireAt);
}

/** Sets the clock of an app without screens, and waits for its subscribers. */
export async function setAppTime(app: RunningApp, time: number): Promise<void> {
  app.services.clock.setTime(time);
  await flushPromises();
}
