import { getDialSetting, type Dinner, type Plan, type PlanStep } from '../model';
import { getChecksum } from './checksum';

/** Leaves out `doneAt`, because a Done alone moves no alarm. */
function listScheduleFields(step: PlanStep): unknown[] {
  const instruction = step.assigneeId === null ? null : step.instruction;
  return [step.id, step.assigneeId, step.recheckAt ?? step.plannedStart, getDialSetting(step), step.title, instruction];
}

/** Differs when `step` would ring on another phone, at another time or with other words. */
export function getStepChecksum(step: PlanStep): string {
  return getChecksum(JSON.stringify(listScheduleFields(step)));
}

/** Differs between two plans when the `getStepChecksum` of any helper's step does. */
export function getHelperScheduleChecksum(plan: Plan): string {
  const steps = plan.steps.filter(({ assigneeId }) => assigneeId !== null);
  return getChecksum(JSON.stringify(steps.map(listScheduleFields)));
}

/** Differs between two states of a dinner when a copy of the first would be out of date. */
export function getCopyChecksum(dinner: Dinner, plan: Plan): string {
  const helperNames = dinner.helpers.map((helper) => helper.displayName);
  return getChecksum(JSON.stringify([dinner.name, dinner.guests, helperNames, plan.steps.map(listScheduleFields)]));
}
