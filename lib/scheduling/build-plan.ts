import {
  DEFAULT_OVEN,
  type Appliance,
  type Dinner,
  type OvenAction,
  type Plan,
  type PlanStep,
  type PlanStepKind,
} from '../model';
import { getStovetop } from './appliances';
import { buildCourseSteps } from './course-steps';
import { buildDishSteps } from './dish-steps';
import { findClashes } from './find-clashes';
import { layOutDinner } from './layout';
import type { OvenLoad } from './oven-settings';
import { buildOvenBands, createOvenStep, findOvenBand, planOvenActions } from './oven-plan';
import { collectOvenLoads, collectResources } from './resources';

/** Within one minute a cook empties the oven, sets its dial, and then starts the next jobs. */
const SAME_MINUTE_ORDER: Record<PlanStepKind, number> = {
  takeOut: 0,
  turnOff: 1,
  turnDown: 1,
  turnUp: 1,
  preheat: 1,
  repeat: 2,
  wait: 2,
  recipe: 3,
  warmPlates: 4,
  serveUp: 5,
};

function compareSteps(a: PlanStep, b: PlanStep): number {
  return a.plannedStart - b.plannedStart || SAME_MINUTE_ORDER[a.kind] - SAME_MINUTE_ORDER[b.kind];
}

/** The ovens among `appliances`, and the default oven if a step fell back to it. */
function collectOvens(appliances: Appliance[], loadsByOvenId: Map<string, OvenLoad[]>): Appliance[] {
  const ovens = appliances.filter((appliance) => appliance.kind === 'oven');
  return ovens.length === 0 && loadsByOvenId.size > 0 ? [DEFAULT_OVEN] : ovens;
}

/** Derives every step time, dial change and clash of `dinner`. Pure and deterministic for a given time zone. */
export function buildPlan(dinner: Dinner, appliances: Appliance[]): Plan {
  const { progress } = dinner;
  const layouts = layOutDinner(dinner, appliances);
  const stovetop = getStovetop(appliances);
  const courseSteps = dinner.courses.flatMap((course) => buildCourseSteps(course, dinner));
  const steps = [...layouts.flatMap((layout) => buildDishSteps(layout, stovetop, progress)), ...courseSteps];
  const stepsById = new Map(steps.map((step) => [step.id, step]));
  const loadsByOvenId = collectOvenLoads(layouts);
  const resources = collectResources(dinner, appliances, layouts, courseSteps);
  const clashes = findClashes(dinner, stepsById, resources, loadsByOvenId);

  const ovens = collectOvens(appliances, loadsByOvenId);
  const ovenActions: OvenAction[] = [];
  const ovenBands = ovens.flatMap((oven) => {
    const actions = planOvenActions(oven, loadsByOvenId.get(oven.id) ?? [], progress);
    const ovenLabel = ovens.length > 1 ? oven.name : 'the oven';
    ovenActions.push(...actions);
    for (const action of actions) {
      steps.push(createOvenStep(action, oven, { ovenLabel, cause: stepsById.get(action.stepId), progress }));
    }
    return buildOvenBands(oven, actions);
  });
  for (const step of stepsById.values()) {
    if (step.dialTempF === null) continue;
    const band = findOvenBand(ovenBands, step.applianceId, step.plannedStart);
    if (band && band.dialTempF !== step.dialTempF) step.sharedDialTempF = band.dialTempF;
  }

  const ignoredIds = new Set(dinner.ignoredClashIds);
  return {
    steps: steps.sort(compareSteps),
    ovenActions,
    ovenBands,
    clashes: clashes.filter((clash) => !ignoredIds.has(clash.id)),
    ignoredClashes: clashes.filter((clash) => ignoredIds.has(clash.id)),
  };
}
