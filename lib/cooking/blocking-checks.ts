import type { Plan, PlanStep } from '../model';
import { canShareOven } from '../scheduling';

function needsOvenAfter(step: PlanStep, check: PlanStep): boolean {
  if (check.location !== 'oven' || step.applianceId !== check.applianceId || step.phase !== check.phase) return false;
  if (step.kind === 'turnOff') return true;
  return step.tempF !== null && check.tempF !== null && !canShareOven(step.tempF, check.tempF);
}

function waitsForCheck(step: PlanStep, check: PlanStep): boolean {
  if (step.kind === 'serveUp') return step.courseId === check.courseId;
  return step.dependsOnStepId === check.id || needsOvenAfter(step, check);
}

/**
 * Maps each step that must not start yet to the first unpassed thermometer check that it waits for: the later steps of
 * the check's dish, the dishes that need its drippings or its oven, and the serve-up of its course.
 */
export function getBlockingChecks(plan: Plan): Map<string, PlanStep> {
  const blockingChecks = new Map<string, PlanStep>();
  for (const check of plan.steps) {
    if (!check.isThermometerCheck || check.doneAt !== null) continue;
    const blockedDishIds = new Set([check.dishId]);
    for (const step of plan.steps) {
      if (step === check || step.plannedStart < check.plannedEnd) continue;
      if (!blockedDishIds.has(step.dishId) && !waitsForCheck(step, check)) continue;
      if (step.dishId !== null) blockedDishIds.add(step.dishId);
      if (!blockingChecks.has(step.id)) blockingChecks.set(step.id, check);
    }
  }
  return blockingChecks;
}
