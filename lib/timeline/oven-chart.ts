import type { Clash, Dinner, OvenBand, Plan, PlanStep, StepPhase } from '../model';
import { capitalizeText } from '../text';
import { MINUTE_MS } from '../time';
import { type Lane, listLanes } from './lanes';

/** The part of a long first load that stays in view before the next event. */
const LEAD_IN_MS = 20 * MINUTE_MS;
/** A shorter period is not worth leaving out. */
const MIN_SKIPPED_MS = 60 * MINUTE_MS;

export type Interval = { start: number; end: number };

/** A dish's uninterrupted time in the oven at one temperature. */
export type OvenLoad = Interval & { tempF: number; dialTempF: number };

export type OvenChartRow = {
  dishId: string;
  name: string;
  loads: OvenLoad[];
  rest: Interval | null;
  hasClash: boolean;
};

/** The use of one oven in one phase. `start` and `end` bound the period worth drawing, which can clip a long roast. */
export type OvenChart = Interval & {
  phase: StepPhase;
  rows: OvenChartRow[];
  /** `readyAt` is when the oven reaches the band's temperature. */
  bands: (OvenBand & { readyAt: number })[];
  clashes: Clash[];
};

export type OvenUsage = { oven: Lane; charts: OvenChart[] };

function mergeLoads(steps: PlanStep[]): OvenLoad[] {
  const loads: OvenLoad[] = [];
  for (const { plannedStart: start, plannedEnd: end, tempF, dialTempF } of steps) {
    if (tempF === null || dialTempF === null) continue;
    const lastLoad = loads.at(-1);
    if (lastLoad?.end === start && lastLoad.tempF === tempF) lastLoad.end = end;
    else loads.push({ start, end, tempF, dialTempF });
  }
  return loads;
}

function findRest(restSteps: PlanStep[], dishId: string, loads: OvenLoad[]): Interval | null {
  const start = loads.at(-1)?.end ?? Infinity;
  const steps = restSteps.filter((step) => step.dishId === dishId && step.plannedStart >= start);
  return steps[0]?.plannedStart === start ? { start, end: steps.at(-1)?.plannedEnd ?? start } : null;
}

function buildRows(dinner: Dinner, plan: Plan, ovenSteps: PlanStep[], clashes: Clash[]): OvenChartRow[] {
  const clashStepIds = new Set(clashes.flatMap((clash) => clash.stepIds));
  const restSteps = plan.steps.filter((step) => step.isRest);
  const stepsByDishId = new Map<string, PlanStep[]>();
  for (const step of ovenSteps) {
    if (step.kind === 'recipe' && step.dishId)
      stepsByDishId.set(step.dishId, [...(stepsByDishId.get(step.dishId) ?? []), step]);
  }
  const dishesById = new Map(dinner.dishes.map((dish) => [dish.id, dish]));
  return [...stepsByDishId]
    .map(([dishId, steps]) => {
      const dish = dishesById.get(dishId);
      const foodName = dish?.steps.find(({ id }) => id === steps[0]?.id)?.foodName;
      const loads = mergeLoads(steps);
      return {
        dishId,
        name: capitalizeText(foodName ?? dish?.shortName ?? ''),
        loads,
        rest: findRest(restSteps, dishId, loads),
        hasClash: steps.some(({ id }) => clashStepIds.has(id)),
      };
    })
    .filter((row) => row.loads.length > 0);
}

/** Skips the period in which the first dish has the oven to itself. */
function getChartStart(rows: OvenChartRow[], ovenStart: number, clashes: Clash[]): number {
  const [firstLoad, secondLoad] = rows.map((row) => row.loads[0]);
  if (!firstLoad || !secondLoad) return ovenStart;
  const firstEvent = Math.min(firstLoad.end, secondLoad.start, ...clashes.map((clash) => clash.windowStart));
  const start = firstEvent - LEAD_IN_MS;
  return start - ovenStart >= MIN_SKIPPED_MS ? start : ovenStart;
}

function buildOvenChart(dinner: Dinner, plan: Plan, ovenId: string, phase: StepPhase): OvenChart | null {
  const ovenSteps = plan.steps.filter((step) => step.applianceId === ovenId && step.phase === phase);
  const stepIds = new Set(ovenSteps.map(({ id }) => id));
  const clashes = plan.clashes.filter(
    (clash) => clash.kind === 'temperature' && clash.stepIds.some((stepId) => stepIds.has(stepId))
  );
  const rows = buildRows(dinner, plan, ovenSteps, clashes);
  const ovenStart = ovenSteps[0]?.plannedStart;
  if (rows.length === 0 || ovenStart === undefined) return null;

  const end = Math.max(...rows.map((row) => row.rest?.end ?? row.loads.at(-1)?.end ?? ovenStart));
  const bands = plan.ovenBands
    .filter((band) => band.applianceId === ovenId && band.start < end && band.end > ovenStart)
    .map((band) => {
      const action = plan.ovenActions.find(({ applianceId, start }) => applianceId === ovenId && start === band.start);
      return { ...band, readyAt: Math.min(band.end, band.start + (action?.durationMin ?? 0) * MINUTE_MS) };
    });
  return { phase, rows, bands, clashes, start: getChartStart(rows, ovenStart, clashes), end };
}

/** The charts of each oven that `plan` uses, the day before first. */
export function buildOvenCharts(dinner: Dinner, plan: Plan): OvenUsage[] {
  return listLanes(plan.steps)
    .filter((lane) => lane.location === 'oven')
    .map((oven) => ({
      oven,
      charts: (['dayBefore', 'servingDay'] as const).flatMap(
        (phase) => buildOvenChart(dinner, plan, oven.id, phase) ?? []
      ),
    }))
    .filter(({ charts }) => charts.length > 0);
}
