import type { Dish } from '../../model';
import { MINUTE_MS } from '../../time';
import { buildCourseSteps } from '../course-steps';
import { layOutDinner, type DishLayout } from '../layout';
import { collectOvenLoads, collectResources } from '../resources';
import { buildConflictModel, findNextConflict, type Exemptions } from './conflicts';
import { createBlocks, getEndPoint, listDishConstraints, listHotWaits, type GetBlock } from './dish-constraints';
import { getEarliestStart, getOvenReadyAt, type Problem } from './problem';
import { searchSchedule, getHotWaitMs, type SearchLimits, type SearchSpace } from './search';
import {
  addConstraint,
  createFixedBlock,
  createOrdering,
  explainViolation,
  revertAddition,
  type Constraint,
} from './temporal-network';

const SHORTER_FINISH_DELAYS_MIN = [0, 5, 10];
/** Building the network costs about this much for each step, as measured against scanning one activity. */
const SETUP_WORK_UNITS_PER_STEP = 20;

type ScheduleOptions = SearchLimits &
  Exemptions & {
    listExtraConstraints?: (layouts: DishLayout[], getBlock: GetBlock) => Constraint[];
  };

export type ScheduleResult = {
  /** The clash-free times; `null` if none were found within the limits. */
  layouts: DishLayout[] | null;
  /** The dishes that stood in the way, most often first. */
  blockingDishIds: string[];
  /** The setup, plus the search nodes times the activities that each one scans. */
  workUnitCount: number;
};

function setLowerBounds(problem: Problem, layouts: DishLayout[], getBlock: GetBlock, { isExempt }: Exemptions): void {
  for (const { dish, steps } of layouts) {
    const needsReadyOven = !isExempt?.(dish.id, 'temperature');
    for (const timedStep of steps) {
      const block = getBlock(timedStep.step.id);
      if (block.dishId === null) continue;
      const ovenReadyAt = needsReadyOven ? getOvenReadyAt(problem, timedStep) : -Infinity;
      const earliestStart = Math.max(getEarliestStart(problem, timedStep), ovenReadyAt);
      block.minShiftMs = Math.max(block.minShiftMs, earliestStart - timedStep.start);
    }
  }
}

/** Returns the dishes whose constraints contradict each other; `null` if all of `constraints` hold together. */
function addConstraints(constraints: Constraint[]): string[] | null {
  for (const constraint of constraints) {
    const { violation } = addConstraint(constraint);
    if (violation) return [...new Set(explainViolation(violation).flatMap((link) => link.target.dishId ?? []))];
  }
  return null;
}

/** The search ends a dish as late as it may. This keeps each finish delay only as far as the schedule needs it. */
function shortenFinishDelays(layouts: DishLayout[], space: SearchSpace, getBlock: GetBlock): void {
  for (const { dish, steps, serveUpStart } of layouts) {
    const lastStep = steps.at(-1);
    if (!dish.servesImmediately || !lastStep) continue;
    const hotWaitMs = getHotWaitMs(space.hotWaits);
    for (const delayMin of SHORTER_FINISH_DELAYS_MIN) {
      const deadline = { block: getBlock(null), time: serveUpStart + delayMin * MINUTE_MS };
      const addition = addConstraint(createOrdering(getEndPoint(lastStep, getBlock), deadline));
      const isNoWorse = !addition.violation && getHotWaitMs(space.hotWaits) <= hotWaitMs;
      if (isNoWorse && !findNextConflict(space.conflictModel)) break;
      revertAddition(addition);
    }
  }
}

/** Times `dishes`, which replace those of `problem.dinner`, by waits alone. */
export function findSchedule(problem: Problem, dishes: Dish[], options: ScheduleOptions): ScheduleResult {
  const { appliances } = problem;
  const dinner = { ...problem.dinner, dishes };
  const layouts = layOutDinner(dinner, appliances);
  const blocksByStepId = createBlocks(layouts);
  const fixedBlock = createFixedBlock();
  const getBlock: GetBlock = (stepId) => (stepId === null ? fixedBlock : (blocksByStepId.get(stepId) ?? fixedBlock));

  const setupWorkUnitCount = blocksByStepId.size * SETUP_WORK_UNITS_PER_STEP;
  setLowerBounds(problem, layouts, getBlock, options);
  const contradictoryDishIds = addConstraints([
    ...layouts.flatMap((layout) => listDishConstraints(layout, getBlock)),
    ...(options.listExtraConstraints?.(layouts, getBlock) ?? []),
  ]);
  if (contradictoryDishIds) {
    return { layouts: null, blockingDishIds: contradictoryDishIds, workUnitCount: setupWorkUnitCount };
  }

  // A course is served even when `dishes` leaves out all of its dishes.
  const courseSteps = dinner.courses.flatMap((course) => buildCourseSteps(course, problem.dinner));
  const resources = collectResources(dinner, appliances, layouts, courseSteps);
  const space: SearchSpace = {
    blocks: [...new Set(blocksByStepId.values())],
    conflictModel: buildConflictModel([...collectOvenLoads(layouts).values()], resources, getBlock, options),
    hotWaits: layouts.flatMap((layout) => listHotWaits(layout, getBlock)),
  };
  const { shiftsMs, failureCounts, nodeCount } = searchSchedule(space, options);
  const workUnitCount = setupWorkUnitCount + nodeCount * space.conflictModel.activities.length;
  if (!shiftsMs) {
    const blockingDishIds = [...failureCounts].sort((a, b) => b[1] - a[1]).map(([dishId]) => dishId);
    return { layouts: null, blockingDishIds, workUnitCount };
  }

  space.blocks.forEach((block, index) => (block.shiftMs = shiftsMs[index] ?? 0));
  shortenFinishDelays(layouts, space, getBlock);
  for (const timedStep of layouts.flatMap(({ steps }) => steps)) {
    const { shiftMs } = getBlock(timedStep.step.id);
    timedStep.start += shiftMs;
    timedStep.end += shiftMs;
  }
  return { layouts, blockingDishIds: [], workUnitCount };
}
