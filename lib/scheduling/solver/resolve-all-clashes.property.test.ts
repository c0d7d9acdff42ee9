import fc from 'fast-check';

import { startCooking } from '@/lib/cooking';
import { findDinnerChangeFeature, getAllowedRemedies } from '@/lib/entitlement';
import { DEFAULT_OVEN, type Dinner, type Plan } from '@/lib/model';
import { MINUTE_MS } from '@/lib/time';
import { kitchenArbitrary } from '@/test/fixtures/kitchens';
import { createMenuArbitrary } from '@/test/fixtures/menus';
import { findDishViolations, findViolations } from '@/test/fixtures/plan-validator';
import { buildPlan, getUpcomingClashes, resolveAllClashes } from '..';

const kitchens = fc.sample(kitchenArbitrary, { seed: 5, numRuns: 80 });
const results = kitchens.map(({ dinner, appliances }) => {
  const resolution = resolveAllClashes(dinner, appliances);
  return { ...resolution, input: dinner, appliances, plan: buildPlan(resolution.dinner, appliances) };
});

test('a result without clashes passes the independent validator', () => {
  const solved = results.filter(({ unresolvedClashes }) => unresolvedClashes.length === 0);
  expect(solved.length).toBeGreaterThan(results.length / 2);
  expect(solved.flatMap(({ dinner, plan, appliances }) => findViolations(dinner, plan, appliances))).toEqual([]);
});

test('a partial result keeps every holding limit', () => {
  expect(results.flatMap(({ dinner, plan }) => findDishViolations(dinner, plan))).toEqual([]);
});

test('a result reports the clashes of its plan, and never more than the input had', () => {
  for (const { input, appliances, plan, unresolvedClashes } of results) {
    expect(unresolvedClashes).toEqual(plan.clashes);
    expect(unresolvedClashes.length).toBeLessThanOrEqual(buildPlan(input, appliances).clashes.length);
  }
});

test('a partial result names the dishes that do not fit, also with a second course', () => {
  const partialResults = fc
    .sample(kitchenArbitrary, { seed: 11, numRuns: 300 })
    .filter(({ dinner }) => dinner.courses.length > 1)
    .map(({ dinner, appliances }) => resolveAllClashes(dinner, appliances))
    .filter(({ unresolvedClashes }) => unresolvedClashes.length > 0);
  expect(partialResults.length).toBeGreaterThan(5);
  expect(partialResults.filter(({ unplacedDishIds }) => unplacedDishIds.length === 0)).toEqual([]);
});

test('the same input gives the same result', () => {
  for (const { input, appliances, dinner } of results.slice(0, 20))
    expect(resolveAllClashes(input, appliances).dinner).toEqual(dinner);
});

describe('realistic menus on the free tier', () => {
  const menus = fc.sample(createMenuArbitrary(), { seed: 5, numRuns: 100 });
  const resolutions = menus.map((menu) =>
    resolveAllClashes(menu, [DEFAULT_OVEN], { allowedRemedies: getAllowedRemedies(false) })
  );

  test('at least 95% end with no clash', () => {
    expect(resolutions.filter(({ unresolvedClashes }) => unresolvedClashes.length === 0).length).toBeGreaterThanOrEqual(
      95
    );
  });

  test('no result needs the unlock', () => {
    expect(resolutions.flatMap(({ dinner }, index) => findDinnerChangeFeature(menus[index]!, dinner) ?? [])).toEqual(
      []
    );
  });
});

describe.each(['draft', 'cooking'])('a %s dinner on the day', (status) => {
  const liveResults = kitchens.map(({ dinner: draft, appliances }, index) => {
    const now = draft.serveAt - (30 + index * 5) * MINUTE_MS;
    const input = status === 'cooking' ? startCooking(draft, appliances, { now }) : draft;
    const { dinner, unresolvedClashes } = resolveAllClashes(input, appliances, { now });
    return {
      now,
      input,
      dinner,
      unresolvedClashes,
      before: buildPlan(input, appliances),
      after: buildPlan(dinner, appliances),
    };
  });

  function listStartsBefore(plan: Plan, now: number) {
    const steps = plan.steps.filter(
      ({ kind, plannedStart }) => (kind === 'recipe' || kind === 'preheat') && plannedStart < now
    );
    return steps.map(({ id, kind, plannedStart }) => `${kind === 'recipe' ? id : kind}@${plannedStart}`).sort();
  }

  function listMethods(dinner: Dinner, dishIds: (string | null)[]) {
    const dishes = dinner.dishes.filter(({ id }) => dishIds.includes(id));
    return dishes.map(({ applianceId, reheat, makeAhead, alternateTempF }) => ({
      applianceId,
      reheat,
      makeAhead,
      alternateTempF,
    }));
  }

  test('keeps the past as it was, and adds nothing to it', () => {
    for (const { before, after, now } of liveResults)
      expect(listStartsBefore(after, now)).toEqual(listStartsBefore(before, now));
  });

  test('applies no remedy to a dish that has started', () => {
    for (const { input, dinner, before, now } of liveResults) {
      const startedIds = before.steps.filter(({ plannedStart }) => plannedStart <= now).map(({ dishId }) => dishId);
      expect(listMethods(dinner, startedIds)).toEqual(listMethods(input, startedIds));
    }
  });

  test('keeps every holding limit', () => {
    expect(liveResults.flatMap(({ dinner, after }) => findDishViolations(dinner, after))).toEqual([]);
  });

  test('reports only the clashes that are still to come', () => {
    for (const { unresolvedClashes, after, now } of liveResults)
      expect(unresolvedClashes).toEqual(getUpcomingClashes(after.clashes, now));
  });
});
