import type { DishChanges } from '../../catalog';
import type { Appliance, ClashKind, Dinner, Plan } from '../../model';
import type { DishLayout } from '../layout';
import { storeLayouts } from '../stored-waits';
import type { Exemptions } from './conflicts';
import { getStartPoint, type GetBlock } from './dish-constraints';
import { findSchedule } from './find-schedule';
import { createProblem, hasPinnedStep } from './problem';
import { applyRemedy } from './remedies';
import { getLiveOptions, keepPastOvenActions } from './resolve-all-clashes';
import { createOrdering, type Constraint } from './temporal-network';

const SEARCH_LIMITS = { maxNodeCount: 100, improvementNodeCount: 30 };

export type Move = Pick<Exemptions, 'isToleratedPair'> & {
  /** Only these dishes move. */
  dishIds: string[];
  /** The kinds of clash that the moved dishes must not have afterwards. */
  avoidedKinds: ClashKind[];
  isEarlierOnly?: boolean;
  /** The steps `stepIds` must not start before the step `firstStepId` does. */
  order?: { firstStepId: string; stepIds: string[] };
  /** Applied to each of `dishIds` before it is timed. */
  changes?: DishChanges;
};

function listMoveConstraints({ isEarlierOnly, order }: Move, layouts: DishLayout[], getBlock: GetBlock): Constraint[] {
  const timedSteps = layouts.flatMap(({ steps }) => steps);
  const firstStep = timedSteps.find(({ step }) => step.id === order?.firstStepId);
  const constraints: Constraint[] = [];
  for (const timedStep of timedSteps) {
    const start = getStartPoint(timedStep, getBlock);
    if (isEarlierOnly) constraints.push(createOrdering(start, { block: getBlock(null), time: timedStep.start }));
    if (firstStep && order?.stepIds.includes(timedStep.step.id)) {
      constraints.push(createOrdering(getStartPoint(firstStep, getBlock), start));
    }
  }
  return constraints;
}

/** Retimes a few dishes around all the others, under the limits of `resolveAllClashes`. `null` if they do not fit. */
export function moveDishes(
  dinner: Dinner,
  appliances: Appliance[],
  plan: Plan,
  move: Move,
  now?: number
): Dinner | null {
  const { dishIds, avoidedKinds, changes } = move;
  const liveOptions = getLiveOptions(plan, now);
  const problem = createProblem(dinner, appliances, {
    ...liveOptions,
    isFixed: (timedStep, layout) => !dishIds.includes(layout.dish.id) || liveOptions.isFixed(timedStep, layout),
  });
  const movedDishes = problem.dinner.dishes.filter((dish) => dishIds.includes(dish.id));
  if (changes && movedDishes.some((dish) => hasPinnedStep(dish, problem.dinner))) return null;

  const dishes = problem.dinner.dishes.map((dish) =>
    changes && movedDishes.includes(dish) ? applyRemedy(dish, changes) : dish
  );
  const { layouts } = findSchedule(problem, dishes, {
    ...SEARCH_LIMITS,
    isExempt: (_dishId, kind) => !avoidedKinds.includes(kind),
    isToleratedPair: move.isToleratedPair,
    listExtraConstraints: (allLayouts, getBlock) => listMoveConstraints(move, allLayouts, getBlock),
  });
  return layouts && keepPastOvenActions(storeLayouts(dinner, layouts), appliances, plan, now);
}
