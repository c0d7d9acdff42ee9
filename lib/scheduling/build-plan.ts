import type { Appliance, Dinner, OvenAction, Plan, PlanStep, PlanStepKind } from '../model';
import { getStovetop } from './appliances';
import { buildCourseSteps } from './course-steps';
import { buildDishSteps } from './dish-steps';
import { findClashes } from './find-clashes';
import { layOutDinner, type DishLayout } from './layout';
import type { OvenLoad } from './oven-actions';
import { buildOvenBands, createOvenStep, findOvenBand, planOvenActions } from './oven-plan';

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

/** Each oven's loads, ordered by start. */
function collectOvenLoads(layouts: DishLayout[]): Map<string, OvenLoad[]> {
  const loadsByOvenId = new Map<string, OvenLoad[]>();
  for (const { dish, steps } of layouts) {
    for (const { step, appliance, start, end } of steps) {
      if (appliance?.kind !== 'oven' || step.tempF === undefined || start === end) continue;
      const loads = loadsByOvenId.get(appliance.id) ?? [];
      loads.push({
        stepId: step.id,
        dishId: dish.id,
        isMeat: dish.category === 'roast',
        tempF: step.tempF,
        start,
        end,
      });
      loadsByOvenId.set(appliance.id, loads);
    }
  }
  for (const loads of loadsByOvenId.values()) loads.sort((a, b) => a.start - b.start);
  return loadsByOvenId;
}

/** `appliances`, the stovetop, and any default appliance that a step fell back to. */
function collectAppliances(layouts: DishLayout[], appliances: Appliance[]): Appliance[] {
  const appliancesById = new Map([...appliances, getStovetop(appliances)].map((item) => [item.id, item]));
  for (const { steps } of layouts) {
    for (const { appliance } of steps) if (appliance) appliancesById.set(appliance.id, appliance);
  }
  return [...appliancesById.values()];
}

/** Derives every step time, dial change and clash of `dinner`. Pure and deterministic for a given time zone. */
export function buildPlan(dinner: Dinner, appliances: Appliance[]): Plan {
  const { progress } = dinner;
  const layouts = layOutDinner(dinner, appliances);
  const stovetop = getStovetop(appliances);
  const steps = [
    ...layouts.flatMap((layout) => buildDishSteps(layout, stovetop, progress)),
    ...dinner.courses.flatMap((course) => buildCourseSteps(course, dinner)),
  ];
  const stepsById = new Map(steps.map((step) => [step.id, step]));
  const allAppliances = collectAppliances(layouts, appliances);
  const loadsByOvenId = collectOvenLoads(layouts);
  const clashes = findClashes(dinner, stepsById, allAppliances, loadsByOvenId);

  const ovens = allAppliances.filter((appliance) => appliance.kind === 'oven');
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
