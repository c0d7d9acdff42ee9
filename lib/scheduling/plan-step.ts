import type { PlanStep, Progress } from '../model';
import { getElapsedMin } from '../time';

type RequiredKey = 'id' | 'kind' | 'title' | 'plannedStart' | 'plannedEnd';
type PlanStepFields = Pick<PlanStep, RequiredKey> & Partial<PlanStep>;

/** Completes `fields` as a passive counter step on the serving day, with its recorded progress. */
export function createPlanStep(fields: PlanStepFields, progress: Progress): PlanStep {
  const stepProgress = progress.steps[fields.id];
  return {
    id: fields.id,
    kind: fields.kind,
    dishId: fields.dishId ?? null,
    dishName: fields.dishName ?? null,
    courseId: fields.courseId ?? null,
    title: fields.title,
    instruction: fields.instruction ?? null,
    tip: fields.tip ?? null,
    plannedStart: fields.plannedStart,
    plannedEnd: fields.plannedEnd,
    durationMin: getElapsedMin(fields.plannedStart, fields.plannedEnd),
    phase: fields.phase ?? 'servingDay',
    location: fields.location ?? 'counter',
    applianceId: fields.applianceId ?? null,
    applianceName: fields.applianceName ?? null,
    tempF: fields.tempF ?? null,
    dialTempF: fields.dialTempF ?? null,
    sharedDialTempF: null,
    slotCount: fields.slotCount ?? 0,
    passive: fields.passive ?? true,
    needsAction: fields.needsAction ?? true,
    isThermometerCheck: fields.isThermometerCheck ?? false,
    targetTempF: fields.targetTempF ?? null,
    probeLocation: fields.probeLocation ?? null,
    isRest: fields.isRest ?? false,
    dependsOnStepId: fields.dependsOnStepId ?? null,
    hold: fields.hold ?? null,
    assigneeId: fields.assigneeId ?? null,
    recheckAt: stepProgress?.recheckAt ?? null,
    doneAt: stepProgress?.doneAt ?? null,
  };
}

/** The fields that a generated step takes from the recipe step that it follows. */
export function getInheritedFields({ dishId, dishName, courseId, phase, assigneeId }: PlanStep): Partial<PlanStep> {
  return { dishId, dishName, courseId, phase, assigneeId };
}
