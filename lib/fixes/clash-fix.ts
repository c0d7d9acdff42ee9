import type { Appliance, Clash, Dinner, Dish, Plan, PlanStep } from '../model';
import {
  buildPlan,
  CLASH_KINDS,
  getUpcomingClashes,
  hasFewerClashes,
  listOtherAppliances,
  moveDishes,
  resolveAllClashes,
  type Move,
  type ResolveOptions,
} from '../scheduling';
import { getClashSides, getClashSteps, getStepDishes, type ClashSide } from './clash-steps';
import { findHelp, type Help } from './help';

/** `move` retimes the dishes of a rack, burner or hands clash; the others fix a temperature clash. */
export type FixStrategy = 'restWindow' | 'matchingSlot' | 'otherAppliance' | 'move';

export type ClashFix = {
  kind: 'fix';
  strategy: FixStrategy;
  /** The dinner with the fix applied, and its plan. */
  dinner: Dinner;
  plan: Plan;
  previousPlan: Plan;
  clash: Clash;
  /** The dishes that make way. A roast that only starts earlier for them is not among them. */
  movedDishIds: string[];
};

export type ClashSuggestion = ClashFix | { kind: 'none'; helps: Help[] };

type Attempt = { strategy: FixStrategy; movedDishes: Dish[]; move: Omit<Move, 'avoidedKinds'> };

type DishAtTemp = Pick<PlanStep, 'dishId' | 'tempF'>;

function getPairKey(first: DishAtTemp, second: DishAtTemp): string {
  return [first, second]
    .map(({ dishId, tempF }) => `${dishId}@${tempF}`)
    .sort()
    .join();
}

/** A key for each two steps on opposite sides of one of the temperature `clashes`. */
function listPairKeys(plan: Plan, clashes: Clash[]): string[] {
  return clashes.flatMap((clash) => {
    const steps = getClashSteps(plan, clash);
    return steps.flatMap((first) =>
      steps.filter((second) => second.tempF !== first.tempF).map((second) => getPairKey(first, second))
    );
  });
}

function isTemperatureClash(clash: Clash): boolean {
  return clash.kind === 'temperature';
}

function createAttempt(strategy: FixStrategy, movedDishes: Dish[], move: Partial<Move> = {}): Attempt {
  return { strategy, movedDishes, move: { dishIds: movedDishes.map((dish) => dish.id), ...move } };
}

/** First with the roast as it is, then with the roast starting earlier. */
function listRestWindowAttempts(side: ClashSide, roast: Dish | undefined): Attempt[] {
  const rest = roast?.steps.find((step) => step.isRest);
  if (!roast || !rest) return [];
  const order = { firstStepId: rest.id, stepIds: side.steps.map((step) => step.id) };
  const dishIds = [...side.dishes.map((dish) => dish.id), roast.id];
  return [
    createAttempt('restWindow', side.dishes, { order }),
    createAttempt('restWindow', side.dishes, { order, dishIds }),
  ];
}

function listApplianceAttempts({ dishes }: ClashSide, appliances: Appliance[]): Attempt[] {
  return appliances
    .filter((appliance) => dishes.every((dish) => listOtherAppliances(dish, appliances).includes(appliance)))
    .map(({ id, kind }) =>
      createAttempt('otherAppliance', dishes, { changes: { applianceId: id, applianceKind: kind } })
    );
}

function listTemperatureAttempts(
  sides: ClashSide[],
  appliances: Appliance[],
  { allowedRemedies }: ResolveOptions
): Attempt[] {
  const allowsAppliance = allowedRemedies?.includes('otherAppliance') ?? true;
  // A roast makes way only for another roast.
  const movableSides = sides.filter((side, index) => index === 0 || !side.roast || sides[0]?.roast);
  return [
    ...movableSides.flatMap((side) => listRestWindowAttempts(side, sides.find((other) => other !== side)?.roast)),
    ...movableSides.map((side) => createAttempt('matchingSlot', side.dishes, { isEarlierOnly: true })),
    ...movableSides.map((side) => createAttempt('matchingSlot', side.dishes)),
    ...(allowsAppliance ? sides.flatMap((side) => listApplianceAttempts(side, appliances)) : []),
  ];
}

/** One dish, then all of them; a roast only if the others cannot do it. */
function listMoveAttempts(dishes: Dish[]): Attempt[] {
  const sides = dishes.filter((dish) => dish.category !== 'roast');
  const groups = [...sides.map((dish) => [dish]), ...(sides.length > 1 ? [sides] : [])];
  return [...groups, ...(sides.length < dishes.length ? [dishes] : [])].map((group) => createAttempt('move', group));
}

/** Whether two clashes are about the same resource and at least two of the same steps. */
function isSameClash(first: Clash, second: Clash): boolean {
  return first.kind === second.kind && first.stepIds.filter((stepId) => second.stepIds.includes(stepId)).length > 1;
}

/** Whether `plan` is rid of `clash` and has gained no clash that matters as much. */
function removesClash(clash: Clash, previousPlan: Plan, plan: Plan, now: number | undefined): boolean {
  const previous = getUpcomingClashes(previousPlan.clashes, now);
  const next = getUpcomingClashes(plan.clashes, now);
  if (isTemperatureClash(clash))
    return hasFewerClashes(next.filter(isTemperatureClash), previous.filter(isTemperatureClash));
  const addsNoClash = next.every(({ kind, stepIds }) =>
    previous.some((old) => old.kind === kind && stepIds.every((stepId) => old.stepIds.includes(stepId)))
  );
  return addsNoClash && !next.some((other) => isSameClash(other, clash)) && hasFewerClashes(next, previous);
}

/** Each attempt first avoids every kind of clash for the moved dishes, and then only the kind of `clash`. */
function listAvoidanceLevels(clash: Clash, plan: Plan): Omit<Move, 'dishIds'>[] {
  if (!isTemperatureClash(clash))
    return [{ avoidedKinds: CLASH_KINDS }, { avoidedKinds: [clash.kind], isEarlierOnly: true }];
  // Other temperature clashes may stay as they are, since each has a fix of its own.
  const toleratedKeys = new Set(
    listPairKeys(plan, [...plan.clashes, ...plan.ignoredClashes].filter(isTemperatureClash))
  );
  for (const key of listPairKeys(plan, [clash])) toleratedKeys.delete(key);
  const isToleratedPair: Move['isToleratedPair'] = (first, second) => toleratedKeys.has(getPairKey(first, second));
  return [CLASH_KINDS, [clash.kind]].map((avoidedKinds) => ({ avoidedKinds, isToleratedPair }));
}

function findFix(dinner: Dinner, appliances: Appliance[], clash: Clash, options: ResolveOptions): ClashFix | null {
  const previousPlan = buildPlan(dinner, appliances);
  const attempts = isTemperatureClash(clash)
    ? listTemperatureAttempts(getClashSides(dinner, previousPlan, clash), appliances, options)
    : listMoveAttempts(getStepDishes(dinner, getClashSteps(previousPlan, clash)));
  const levels = listAvoidanceLevels(clash, previousPlan);
  for (const { strategy, movedDishes, move } of attempts) {
    for (const level of levels) {
      const fixed = moveDishes(dinner, appliances, previousPlan, { ...move, ...level }, options.now);
      const plan = fixed && buildPlan(fixed, appliances);
      if (!fixed || !plan || !removesClash(clash, previousPlan, plan, options.now)) continue;
      return {
        kind: 'fix',
        strategy,
        dinner: fixed,
        plan,
        previousPlan,
        clash,
        movedDishIds: movedDishes.map(({ id }) => id),
      };
    }
  }
  return null;
}

/**
 * The smallest change that removes `clash`. For a temperature clash it tries the roast's rest, a slot at a matching
 * temperature, and another appliance, in that order, and never creates another temperature clash.
 */
export function suggestClashFix(
  dinner: Dinner,
  appliances: Appliance[],
  clash: Clash,
  options: ResolveOptions = {}
): ClashSuggestion {
  const fix = findFix(dinner, appliances, clash, options);
  if (fix) return fix;
  const resolution = resolveAllClashes(dinner, appliances, options);
  const isSolvable = resolution.unresolvedClashes.length === 0;
  return { kind: 'none', helps: isSolvable ? [{ kind: 'fixEverything' }] : findHelp(resolution, appliances, options) };
}
