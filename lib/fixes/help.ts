import { pushBackDinner } from '../cooking';
import { getAllowedRemedies, type Remedy } from '../entitlement';
import { DEFAULT_OVEN, MAX_OVEN_COUNT, type Appliance, type Dinner } from '../model';
import { resolveAllClashes, type Resolution, type ResolveOptions } from '../scheduling';
import { MINUTE_MS } from '../time';

const SERVING_DELAYS_MIN = [10, 20, 30, 60];
const TRIAL_HELPER_ID = 'trial-helper';
const TRIAL_OVEN: Appliance = { ...DEFAULT_OVEN, id: 'trial-oven' };

/** Something that the cook can do about clashes that a fix leaves. */
export type Help =
  | { kind: 'fixEverything' }
  | { kind: 'laterServing'; serveAt: number }
  | { kind: 'helper'; dishIds: string[] }
  | { kind: 'paidRemedy'; remedy: Remedy }
  | { kind: 'extraOven' }
  | { kind: 'dropDishes'; dishIds: string[] };

function isSolvable(dinner: Dinner, appliances: Appliance[], options: ResolveOptions): boolean {
  return resolveAllClashes(dinner, appliances, options).unresolvedClashes.length === 0;
}

/** A later dinner helps only when the clock or a started step is what limits the plan. */
function findLaterServing(dinner: Dinner, appliances: Appliance[], options: ResolveOptions): Help[] {
  const { now } = options;
  if (now === undefined || dinner.status !== 'cooking') return [];
  const serveAt = SERVING_DELAYS_MIN.map((delayMin) => dinner.serveAt + delayMin * MINUTE_MS).find((time) =>
    isSolvable(pushBackDinner(dinner, appliances, { serveAt: time, now }), appliances, options)
  );
  return serveAt === undefined ? [] : [{ kind: 'laterServing', serveAt }];
}

/** The unplaced dishes; if every dish in a clash has started, all but the first dish of each hands clash. */
function listHelperDishIds({ dinner, unresolvedClashes, unplacedDishIds }: Resolution): string[] {
  if (unplacedDishIds.length > 0) return unplacedDishIds;
  const dishIds = unresolvedClashes
    .filter((clash) => clash.kind === 'hands')
    .flatMap(({ stepIds }) =>
      dinner.dishes.filter((dish) => dish.steps.some(({ id }) => stepIds.includes(id))).slice(1)
    )
    .map((dish) => dish.id);
  return [...new Set(dishIds)];
}

function findHelperHelp(resolution: Resolution, appliances: Appliance[], options: ResolveOptions): Help[] {
  const { dinner } = resolution;
  const dishIds = listHelperDishIds(resolution);
  const dishes = dinner.dishes.map((dish) =>
    dishIds.includes(dish.id)
      ? { ...dish, steps: dish.steps.map((step) => ({ ...step, assigneeId: TRIAL_HELPER_ID })) }
      : dish
  );
  return dishIds.length > 0 && isSolvable({ ...dinner, dishes }, appliances, options)
    ? [{ kind: 'helper', dishIds }]
    : [];
}

function findPaidRemedies(dinner: Dinner, appliances: Appliance[], options: ResolveOptions): Help[] {
  const { allowedRemedies } = options;
  if (!allowedRemedies) return [];
  const freeRemedies = getAllowedRemedies(false);
  return getAllowedRemedies(true)
    .filter((remedy) => !freeRemedies.includes(remedy) && !allowedRemedies.includes(remedy))
    .filter((remedy) => isSolvable(dinner, appliances, { ...options, allowedRemedies: [...allowedRemedies, remedy] }))
    .map((remedy) => ({ kind: 'paidRemedy', remedy }));
}

function findExtraOven(dinner: Dinner, appliances: Appliance[], options: ResolveOptions): Help[] {
  if (appliances.filter(({ kind }) => kind === 'oven').length >= MAX_OVEN_COUNT) return [];
  const allowedRemedies = options.allowedRemedies && [...options.allowedRemedies, 'otherAppliance' as const];
  return isSolvable(dinner, [...appliances, TRIAL_OVEN], { ...options, allowedRemedies })
    ? [{ kind: 'extraOven' }]
    : [];
}

/** Dropping the only roast is no help to someone who plans a roast dinner. */
function findDishesToDrop({ dinner, unplacedDishIds }: Resolution): Help[] {
  const roastIds = dinner.dishes.filter((dish) => dish.category === 'roast').map(({ id }) => id);
  const dropsEveryRoast = roastIds.length > 0 && roastIds.every((id) => unplacedDishIds.includes(id));
  return unplacedDishIds.length > 0 && !dropsEveryRoast ? [{ kind: 'dropDishes', dishIds: unplacedDishIds }] : [];
}

/**
 * What would remove the clashes that `resolution` leaves, least drastic first. Each help but dropping dishes is
 * confirmed by solving the menu with it, so this costs several times as much as `resolveAllClashes`.
 */
export function findHelp(resolution: Resolution, appliances: Appliance[], options: ResolveOptions = {}): Help[] {
  const { dinner, unresolvedClashes } = resolution;
  if (unresolvedClashes.length === 0) return [];
  return [
    ...findLaterServing(dinner, appliances, options),
    ...findHelperHelp(resolution, appliances, options),
    ...findPaidRemedies(dinner, appliances, options),
    ...findExtraOven(dinner, appliances, options),
    ...findDishesToDrop(resolution),
  ];
}
