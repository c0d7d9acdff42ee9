import type { DishChanges } from '../../catalog';
import type { Remedy } from '../../entitlement';
import type { ClashKind, Dish } from '../../model';
import { CLASH_KINDS } from '../find-clashes';
import { clearWaits, type DishLayout } from '../layout';
import { findSchedule, type ScheduleResult } from './find-schedule';
import { hasPinnedStep, type Problem } from './problem';
import { applyRemedy, listRemedies } from './remedies';

const BASE_NODE_COUNT = 60;
const NODE_COUNT_PER_DISH = 10;
const IMPROVEMENT_NODE_COUNT = 60;
/** Once the searches have done this much work, no further remedy is tried. */
const MAX_WORK_UNIT_COUNT = 400_000;
const MAX_SWAP_COUNT = 3;
/** A menu loses one dish per failed search for each this many dishes, so that a huge menu shrinks quickly. */
const DISHES_PER_REMOVAL = 12;

/** The clashes that a dish which does not fit may keep, least harmful first. */
const FALLBACK_KINDS: ClashKind[][] = [['hands'], ['hands', 'burner', 'rack']];

/** How one dish takes part in a search: with which remedy, and which kinds of clash it may still have. */
type Choice = { dish: Dish; exemptKinds: ClashKind[] };
type Choices = ReadonlyMap<string, Choice>;

export type MenuSolution = { layouts: DishLayout[]; unplacedDishIds: string[] };

type Context = {
  problem: Problem;
  baseDishes: Map<string, Dish>;
  remediesByDishId: Map<string, DishChanges[]>;
  workUnitCount: number;
};

function runSearch(context: Context, choices: Choices, improvementNodeCount = 0): ScheduleResult {
  const result = findSchedule(
    context.problem,
    [...choices.values()].map(({ dish }) => dish),
    {
      maxNodeCount: BASE_NODE_COUNT + NODE_COUNT_PER_DISH * choices.size,
      improvementNodeCount,
      isExempt: (dishId, kind) => dishId !== null && !!choices.get(dishId)?.exemptKinds.includes(kind),
    }
  );
  context.workUnitCount += result.workUnitCount;
  return result;
}

function replaceChoice(choices: Choices, dish: Dish, exemptKinds: ClashKind[] = []): Choices {
  return new Map(choices).set(dish.id, { dish, exemptKinds });
}

function listUnplacedDishes(choices: Choices): Dish[] {
  return [...choices.values()].filter(({ exemptKinds }) => exemptKinds.length > 0).map(({ dish }) => dish);
}

/** The placed dishes among `dishIds`. Those that a remedy suits come first and a roast last. */
function rankForRemoval({ baseDishes, remediesByDishId }: Context, choices: Choices, dishIds: string[]): Dish[] {
  function getRank(dish: Dish): number {
    if (dish.category === 'roast') return 2;
    return remediesByDishId.get(dish.id)?.length ? 0 : 1;
  }
  return dishIds
    .filter((dishId) => choices.get(dishId)?.exemptKinds.length === 0)
    .flatMap((dishId) => baseDishes.get(dishId) ?? [])
    .sort((a, b) => getRank(a) - getRank(b));
}

/** Sets the most obstructive dishes aside until the others fit. `null` if even that leaves a contradiction. */
function removeUntilSolvable(context: Context, allChoices: Choices, firstBlockingIds: string[]): Choices | null {
  let choices = allChoices;
  let blockingDishIds = firstBlockingIds;
  for (;;) {
    const removalCount = Math.ceil((choices.size - listUnplacedDishes(choices).length) / DISHES_PER_REMOVAL);
    const removedDishes = rankForRemoval(context, choices, blockingDishIds).slice(0, removalCount);
    if (removedDishes.length === 0) return null;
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
    if (context.workUnitCount > MAX_WORK_UNIT_COUNT) break;
    const nextChoices = replaceChoice(choices, changes ? applyRemedy(dish, changes) : dish, exemptKinds);
    if (runSearch(context, nextChoices).layouts) return nextChoices;
  }
  return null;
}

/** Makes room for `dish` by setting a dish that blocks it aside, and then puts that one back. */
function swapDish(context: Context, choices: Choices, dish: Dish): Choices | null {
  if (context.workUnitCount > MAX_WORK_UNIT_COUNT) return null;
  const { blockingDishIds } = runSearch(context, replaceChoice(choices, dish));
  for (const blocker of rankForRemoval(context, choices, blockingDishIds).slice(0, MAX_SWAP_COUNT)) {
    const withoutBlocker = insertDish(context, replaceChoice(choices, blocker, CLASH_KINDS), dish);
    const withBoth = withoutBlocker && insertDish(context, withoutBlocker, blocker);
    if (withBoth) return withBoth;
  }
  return null;
}

function reinsertDishes(context: Context, solvableChoices: Choices): Choices {
  let choices = solvableChoices;
  for (const dish of listUnplacedDishes(choices)) choices = insertDish(context, choices, dish) ?? choices;
  for (const dish of listUnplacedDishes(choices)) choices = swapDish(context, choices, dish) ?? choices;
  // The fallbacks have a budget of their own, since they decide how good a partial plan is.
  context.workUnitCount = MAX_WORK_UNIT_COUNT / 2;
  for (const dish of listUnplacedDishes(choices)) {
    const inserted = FALLBACK_KINDS.reduce<Choices | null>(
      (found, exemptKinds) => found ?? insertDish(context, choices, dish, exemptKinds),
      null
    );
    choices = inserted ?? choices;
  }
  return choices;
}

/** Chooses remedies and times for a whole menu. `null` if some dish cannot be ready in time whatever the others do. */
export function solveMenu(problem: Problem, allowedRemedies?: readonly Remedy[]): MenuSolution | null {
  const { dinner, appliances } = problem;
  const context: Context = { problem, baseDishes: new Map(), remediesByDishId: new Map(), workUnitCount: 0 };
  for (const dish of dinner.dishes)
    context.baseDishes.set(dish.id, hasPinnedStep(dish, dinner) ? dish : clearWaits(dish));
  const allChoices = new Map([...context.baseDishes].map(([dishId, dish]) => [dishId, { dish, exemptKinds: [] }]));
  const waitsOnly = runSearch(context, allChoices, IMPROVEMENT_NODE_COUNT);
  if (waitsOnly.layouts) return { layouts: waitsOnly.layouts, unplacedDishIds: [] };

  for (const dish of context.baseDishes.values()) {
    if (!hasPinnedStep(dish, dinner))
      context.remediesByDishId.set(dish.id, listRemedies(dish, appliances, allowedRemedies));
  }
  const solvableChoices = removeUntilSolvable(context, allChoices, waitsOnly.blockingDishIds);
  if (!solvableChoices) return null;
  const choices = reinsertDishes(context, solvableChoices);
  const { layouts } = runSearch(context, choices, IMPROVEMENT_NODE_COUNT);
  return layouts && { layouts, unplacedDishIds: listUnplacedDishes(choices).map((dish) => dish.id) };
}
