import { getDialSetting, type Plan, type PlanStep } from '../model';
import { findOvenBand } from '../scheduling';

/** Whether the countdown of `step` has run out. Checks and instant actions have no countdown. */
export function hasRunOut(step: PlanStep, now: number): boolean {
  return step.durationMin > 0 && !step.isThermometerCheck && now >= step.plannedEnd;
}

export function getStateLabel(step: PlanStep, now: number): 'Overdue' | 'Waiting' | 'Now' {
  if (hasRunOut(step, now)) return 'Overdue';
  return step.kind === 'wait' ? 'Waiting' : 'Now';
}

/**
 * The setting of a shared oven can change during a step, so a dish's dial comes from the oven's band.
 * Once the step has run out, the oven may be set for another dish, so there is none.
 */
export function getDialSettingAt(plan: Plan, step: PlanStep, now: number): number | null {
  if (hasRunOut(step, now)) return null;
  const band = step.dishId === null ? undefined : findOvenBand(plan.ovenBands, step.applianceId, now);
  return band?.dialTempF ?? getDialSetting(step);
}
