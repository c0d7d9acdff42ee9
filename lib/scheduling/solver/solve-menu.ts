import type { DishChanges } from '../../catalog';
import type { Remedy } from '../../entitlement';
import type { ClashKind, Dish } from '../../model';
import { CLASH_KINDS } from '../find-clashes';
import type { DishLayout } from '../layout';
import { clearWaits } from '../stored-waits';
import { findSchedule, type ScheduleResult } from './find-schedule';
import { hasPinnedStep, type Problem } from './problem';
import { applyRemedy, listRemedies } from './remedies';

const BASE_NODE_COUNT = 50;
const NODE_COUNT_PER_DISH = 5;
const IMPROVEMENT_NODE_COUNT = 60;
/** No kitchen fits dishes with more steps than this, so they are not searched together. */
const MAX_SEARCHED_STEP_COUNT = 250;
/** The work after which no further remedy is tried, and the further work for dishes that did not fit. */
const REMEDY_WORK_UNIT_COUNT = 120_000;
const FALLBACK_WORK_UNIT_COUNT = 40_000;
/** How many of the dishes that blocked a search are candidates for a change. */
const MAX_BLOCKER_COUNT = 3;
/** With more unplaced dishes than this, the menu is too large and no single dish is to blame. */
const MAX_RETRIED_UNPLACED_COUNT = 2;
/** A failed search removes one dish, or half of the dishes beyond this many, so that a huge menu shrinks quickly. */
const LARGE_MENU_DISH_COUNT = 12;

/** The clashes that a dish which does not fit may keep, least harmful first. */
const FALLBACK_KINDS: ClashKind[][] = [['hands'], ['hands', 'burner', 'rack'], ['temperature']];

/** How one dish takes part in a search: with which remedy, and which kinds of clash it may still have. */
type Choice = { dish: Dish; exemptKinds: ClashKind[] };
type Choices = ReadonlyMap<string, Choice>;

export type MenuSolution = { layouts: DishLayout[]; unplacedDishIds: string[] };

type Context = {
  problem: Problem;
  baseDishes: Map<string, Dish>;
  remediesByDishId: Map<string, DishChanges[]>;
  /** Whether dishes without a remedy are set aside before those with one. */
  removesInflexibleFirst: boolean;
  remainingWorkUnitCount: number;
};

function isLinkedDish(dish: Dish): boolean {
  return dish.category === 'roast' || dish.steps.some((step) => step.dependsOnRoast);
}

function isSetAside({ exemptKinds }: Choice): boolean {
  return exemptKinds.length === CLASH_KINDS.length;
}

/** With `timesEveryDish` it also lowers hot waiting. Without, it leaves out set-aside dishes that affect no other. */
function runSearch(context: Context, choices: Choices, timesEveryDish = false): ScheduleResult {
  const activeChoices = [...choices.values()].filter((choice) => !isSetAside(choice));
  if (activeChoices.reduce((sum, { dish }) => sum + dish.steps.length, 0) > MAX_SEARCHED_STEP_COUNT) {
    return { layouts: null, blockingDishIds: [...choices.keys()].reverse(), workUnitCount: 0 };
  }
  const dishes = [...choices.values()]
    .filter((choice) => timesEveryDish || !isSetAside(choice) || isLinkedDish(choice.dish))
    .map(({ dish }) => dish);
  const result = findSchedule(context.problem, dishes, {
    maxNodeCount: BASE_NODE_COUNT + NODE_COUNT_PER_DISH * activeChoices.length,
    improvementNodeCount: timesEveryDish ? IMPROVEMENT_NODE_COUNT : 0,
    isExempt: (dishId, kind) => dishId !== null && !!choices.get(dishId)?.exemptKinds.includes(kind),
  });
  context.remainingWorkUnitCount -= result.workUnitCount;
  return result;
}

function replaceChoice(choices: Choices, dish: Dish, exemptKinds: ClashKind[] = []): Choices {
  return new Map(choices).set(dish.id, { dish, exemptKinds });
}

function listUnplacedDishes(choices: Choices): Dish[] {
  return [...choices.values()].filter(({ exemptKinds }) => exemptKinds.length > 0).map(({ dish }) => dish);
}

function hasRemedy({ remediesByDishId }: Context, dish: Dish): boolean {
  return (remediesByDishId.get(dish.id)?.length ?? 0) > 0;
}

/** The placed dishes among `dishIds`, in the order in which to set them aside. A roast is last. */
function rankForRemoval(context: Context, choices: Choices, dishIds: string[]): Dish[] {
  function getRank(dish: Dish): number {
    if (dish.category === 'roast') return 2;
    return hasRemedy(context, dish) === context.removesInflexibleFirst ? 1 : 0;
  }
  return dishIds
    .filter((dishId) => choices.get(dishId)?.exemptKinds.length === 0)
    .flatMap((dishId) => context.baseDishes.get(dishId) ?? [])
    .sort((a, b) => getRank(a) - getRank(b));
}

/** Looks for one new temperature or appliance that makes the whole menu fit, so that every dish is served fresh. */
function findFreshRemedy(context: Context, choices: Choices, blockingDishIds: string[]): Choices | null {
  if (choices.size > LARGE_MENU_DISH_COUNT) return null;
  for (const dish of rankForRemoval(context, choices, blockingDishIds.slice(0, MAX_BLOCKER_COUNT))) {
    for (const changes of context.remediesByDishId.get(dish.id) ?? []) {
      if (changes.reheat || changes.makeAhead) continue;
      const nextChoices = replaceChoice(choices, applyRemedy(dish, changes));
      if (runSearch(context, nextChoices).layouts) return nextChoices;
    }
  }
  return null;
}

/** Sets the most obstructive dishes aside until the others fit. `null` if even that leaves a contradiction. */
function removeUntilSolvable(context: Context, allChoices: Choices, firstBlockingIds: string[]): Choices | null {
  let choices = allChoices;
  let blockingDishIds = firstBlockingIds;
  for (;;) {
    const placedDishes = rankForRemoval(context, choices, [...choices.keys()].reverse());
    const blockers = rankForRemoval(context, choices, blockingDishIds);
    if (blockers.length === 0) return null;
    const removalCount = Math.max(1, Math.floor((placedDishes.length - LARGE_MENU_DISH_COUNT) / 2));
    const removedDishes = [...new Set([...blockers, ...placedDishes])].slice(0, removalCount);
    for (const dish of removedDishes) choices = replaceChoice(choices, dish, CLASH_KINDS);
    const result = runSearch(context, choices);
    if (result.layouts) return choices;
    blockingDishIds = result.blockingDishIds;
  }
}

/** Puts `dish` back as it is, or with the first remedy that fits. */
function insertDish(context: Context, choices: Choices, dish: Dish, exemptKinds: ClashKind[] = []): Choices | null {
  const remedies = exemptKinds.length === 0 ? (context.remediesByDishId.get(dish.id) ?? []) : [];
  for (const changes of [null, ...remedies]) {
    if (context.remainingWorkUnitCount <= 0) break;
    const nextChoices = replaceChoice(choices, changes ? applyRemedy(dish, changes) : dish, exemptKinds);
    if (runSearch(context, nextChoices).layouts) return nextChoices;
  }
  return null;
}

/** Makes room for `dish` by setting a dish that blocks it aside, and then puts that one back. */
function swapDish(context: Context, choices: Choices, dish: Dish): Choices | null {
  if (context.remainingWorkUnitCount <= 0) return null;
  const { blockingDishIds } = runSearch(context, replaceChoice(choices, dish));
  for (const blocker of rankForRemoval(context, choices, blockingDishIds).slice(0, MAX_BLOCKER_COUNT)) {
    const withoutBlocker = insertDish(context, replaceChoice(choices, blocker, CLASH_KINDS), dish);
    const withBoth = withoutBlocker && insertDish(context, withoutBlocker, blocker);
    if (withBoth) return withBoth;
  }
  return null;
}

function reinsertDishes(context: Context, solvableChoices: Choices): Choices {
  let choices = solvableChoices;
  context.remainingWorkUnitCount = REMEDY_WORK_UNIT_COUNT;
  for (const dish of listUnplacedDishes(choices)) choices = insertDish(context, choices, dish) ?? choices;
  for (const dish of listUnplacedDishes(choices)) choices = swapDish(context, choices, dish) ?? choices;
  context.remainingWorkUnitCount = FALLBACK_WORK_UNIT_COUNT;
  for (const dish of listUnplacedDishes(choices)) {
    const inserted = FALLBACK_KINDS.reduce<Choices | null>(
      (found, exemptKinds) => found ?? insertDish(context, choices, dish, exemptKinds),
      null
    );
    choices = inserted ?? choices;
  }
  return choices;
}

/**
 * Dishes with a remedy give way first. If one of them then finds no place, the cause may be a dish that cannot change,
 * and leaving that one out is the better partial plan.
 */
function rebuildMenu(context: Context, allChoices: Choices, blockingDishIds: string[]): Choices | null {
  function removeAndReinsert(removesInflexibleFirst: boolean): Choices | null {
    const passContext = { ...context, removesInflexibleFirst };
    const solvableChoices = removeUntilSolvable(passContext, allChoices, blockingDishIds);
    return solvableChoices && reinsertDishes(passContext, solvableChoices);
  }
  const choices = removeAndReinsert(false);
  const unplaced = choices ? listUnplacedDishes(choices) : [];
  if (unplaced.length > MAX_RETRIED_UNPLACED_COUNT || !unplaced.some((dish) => hasRemedy(context, dish)))
    return choices;
  const retried = removeAndReinsert(true);
  return retried && listUnplacedDishes(retried).length <= unplaced.length ? retried : choices;
}

/** Chooses remedies and times for a whole menu. `null` if some dish cannot be ready in time whatever the others do. */
export function solveMenu(problem: Problem, allowedRemedies?: readonly Remedy[]): MenuSolution | null {
  const { dinner, appliances } = problem;
  const dishes = dinner.dishes.map((dish) => (hasPinnedStep(dish, dinner) ? dish : clearWaits(dish)));
  const context: Context = {
    problem,
    baseDishes: new Map(dishes.map((dish) => [dish.id, dish])),
    remediesByDishId: new Map(),
    removesInflexibleFirst: false,
    remainingWorkUnitCount: 0,
  };
  const allChoices = new Map(dishes.map((dish) => [dish.id, { dish, exemptKinds: [] }]));
  const { layouts: waitsOnlyLayouts, blockingDishIds } = runSearch(context, allChoices, true);
  if (waitsOnlyLayouts) return { layouts: waitsOnlyLayouts, unplacedDishIds: [] };

  for (const dish of dishes.filter((candidate) => !hasPinnedStep(candidate, dinner))) {
    context.remediesByDishId.set(dish.id, listRemedies(dish, appliances, allowedRemedies));
  }
  const choices =
    findFreshRemedy(context, allChoices, blockingDishIds) ?? rebuildMenu(context, allChoices, blockingDishIds);
  if (!choices) return null;
  const { layouts } = runSearch(context, choices, true);
  return layouts && { layouts, unplacedDishIds: listUnplacedDishes(choices).map((dish) => dish.id) };
}
