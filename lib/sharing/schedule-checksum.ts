import { getDialSetting, type Dinner, type Plan, type PlanStep } from '../model';
import { getChecksum } from './checksum';

/** Leaves out `doneAt`, because a Done alone moves no alarm. */
function listScheduleFields(step: PlanStep): unknown[] {
  const instruction = step.assigneeId === null ? null : step.instruction;
  return [step.id, step.assigneeId, step.recheckAt ?? step.plannedStart, getDialSetting(step), step.title, instruction];
}

/** Differs between two plans when a step of one of `helperIds` would ring at another time or say something else. */
export function getHelperScheduleChecksum(plan: Plan, helperIds: string[]): string {
  const steps = plan.steps.filter(({ assigneeId }) => assigneeId !== null && helperIds.includes(assigneeId));
  return getChecksum(JSON.stringify(steps.map(listScheduleFields)));
}

/** Differs between two states of a dinner when a copy of the first would be out of date. */
export function getCopyChecksum(dinner: Dinner, plan: Plan): string {
  const helperNames = dinner.helpers.map((helper) => helper.displayName);
  return getChecksum(JSON.stringify([dinner.name, dinner.guests, helperNames, plan.steps.map(listScheduleFields)]));
}
