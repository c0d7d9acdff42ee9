import fc from 'fast-check';

import { CATALOG } from '@/lib/catalog';
import { DEFAULT_OVEN } from '@/lib/model';
import { MINUTE_MS } from '@/lib/time';
import { kitchenArbitrary } from '@/test/fixtures/kitchens';
import { CONVECTION_OVEN, createMenu } from '@/test/fixtures/menus';
import { getPlanStep } from '@/test/fixtures/plan-steps';
import {
  findDishViolations,
  findOverloads,
  findTemperatureConflicts,
  findUnreadyOvenSteps,
} from '@/test/fixtures/plan-validator';
import { buildPlan, layOutDinner, resolveAllClashes } from '.';
import { encodeLayout } from './stored-waits';

const kitchens = fc.sample(kitchenArbitrary, { seed: 2, numRuns: 120 }).map((kitchen) => ({
  ...kitchen,
  plan: buildPlan(kitchen.dinner, kitchen.appliances),
}));

test('the steps of a dish never overlap and keep their limits', () => {
  expect(kitchens.flatMap(({ dinner, plan }) => findDishViolations(dinner, plan))).toEqual([]);
});

test('each dish with serving-day work ends when its serve-up starts', () => {
  for (const { dinner, plan } of kitchens) {
    for (const { steps, courseId } of dinner.dishes.filter((dish) => dish.steps.at(-1)?.phase === 'servingDay')) {
      const { serveAt } = dinner.courses.find(({ id }) => id === courseId)!;
      expect(getPlanStep(plan, steps.at(-1)!.id).plannedEnd).toBe(serveAt - 15 * MINUTE_MS);
    }
  }
});

test('without a temperature clash, no oven step meets an oven that is not ready', () => {
  const plans = kitchens.map(({ plan }) => plan).filter((plan) => findTemperatureConflicts(plan).length === 0);
  expect(plans.length).toBeGreaterThan(5);
  expect(plans.flatMap(findUnreadyOvenSteps)).toEqual([]);
});

test('a plan has a temperature clash exactly when the validator finds one', () => {
  for (const { plan } of kitchens) {
    expect(plan.clashes.some(({ kind }) => kind === 'temperature')).toBe(findTemperatureConflicts(plan).length > 0);
  }
});

test('a plan has a rack, burner or hands clash exactly when the validator finds an overload', () => {
  for (const { plan, appliances } of kitchens) {
    expect(plan.clashes.some(({ kind }) => kind !== 'temperature')).toBe(findOverloads(plan, appliances).length > 0);
  }
});

test('step ids are unique', () => {
  for (const { plan } of kitchens) expect(new Set(plan.steps.map(({ id }) => id)).size).toBe(plan.steps.length);
});

test('encoding the layout of a solved dinner changes no time', () => {
  for (const { dinner, appliances } of kitchens.slice(0, 30)) {
    const solved = resolveAllClashes(dinner, appliances).dinner;
    const encoded = { ...solved, dishes: layOutDinner(solved, appliances).map(encodeLayout) };
    expect(buildPlan(encoded, appliances)).toEqual(buildPlan(solved, appliances));
  }
});

test('a heavier roast never gets a shorter time', () => {
  const keys = CATALOG.filter(({ category }) => category === 'roast').map(({ key }) => key);
  const weights = fc.array(fc.integer({ min: 5, max: 300 }), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(
      fc.constantFrom(...keys),
      weights,
      fc.constantFrom(DEFAULT_OVEN, CONVECTION_OVEN),
      (key, tenthsLb, oven) => {
        const [lighterMin, heavierMin] = [...tenthsLb]
          .sort((a, b) => a - b)
          .map(
            (tenths) =>
              getPlanStep(buildPlan(createMenu([[key, { weightLb: tenths / 10 }]]), [oven]), `${key}.cook`).durationMin
          );
        expect(heavierMin).toBeGreaterThanOrEqual(lighterMin!);
      }
    ),
    { seed: 2, numRuns: 200 }
  );
});
