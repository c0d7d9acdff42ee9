import { completeStep, startCooking } from '@/lib/cooking';
import type { Dinner } from '@/lib/model';
import { addCalendarDays } from '@/lib/time';
import { addCustomDish, createMenu, createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { getPlanStep, planDinner } from '@/test/fixtures/plan-steps';
import { findViolations } from '@/test/fixtures/plan-validator';
import { DEFAULT_NOW, getThanksgivingTime, THANKSGIVING_SERVE_AT } from '@/test/times';
import { findLateStart, suggestServingTimes, suggestThawRescues } from '.';
const MORNING = getThanksgivingTime(7);
const frozenTurkey = createMenu([['whole-turkey', { weightLb: 16, frozen: true }]]);
const chickenAndPie = createMenu(['roast-chicken', 'pumpkin-pie']);

function getLateStart(dinner: Dinner, now: number) {
  return findLateStart(dinner, planDinner(dinner), now);
}

describe('findLateStart', () => {
  test('finds nothing while the first step is ahead', () => {
    expect(getLateStart(frozenTurkey, DEFAULT_NOW)).toBeNull();
  });

  test('names a missed thaw', () => {
    expect(getLateStart(frozenTurkey, MORNING)).toMatchObject({
      firstStep: { phase: 'thaw' },
      missedThawDishIds: ['whole-turkey'],
    });
  });

  test('accepts a thaw that is Done', () => {
    expect(
      getLateStart(completeStep(frozenTurkey, OVENS, { stepId: 'whole-turkey.thaw', now: MORNING }), MORNING)
    ).toBeNull();
  });

  test('accepts the steps and the preheat before a Done step of the same dish', () => {
    expect(
      getLateStart(completeStep(chickenAndPie, OVENS, { stepId: 'pumpkin-pie.refrigerate', now: MORNING }), MORNING)
    ).toBeNull();
  });

  test('accepts a preheat that is Done before its dish goes in', () => {
    const dinner = addCustomDish(createMenu([]), 'bake', [{ durationMin: 30, tempF: 350 }]);
    const now = getThanksgivingTime(15, 5);
    expect(getLateStart(completeStep(dinner, OVENS, { stepId: 'bake.0.preheat', now }), now)).toBeNull();
  });

  test('does not apply once cooking has begun', () => {
    expect(getLateStart(startCooking(frozenTurkey, OVENS, { now: MORNING }), MORNING)).toBeNull();
  });
});

describe('suggestServingTimes', () => {
  function listServingTimes(dinner: Dinner, now: number) {
    return suggestServingTimes(dinner, OVENS, { now }).map((option) => option.dinner.serveAt);
  }

  const turkey = createMenu([['whole-turkey', { weightLb: 16 }]]);

  test('offers the first quarter hour that leaves time for every step', () => {
    expect(listServingTimes(turkey, getThanksgivingTime(12))).toEqual([getThanksgivingTime(17)]);
  });

  test('offers the next day instead of the middle of the night', () => {
    expect(listServingTimes(turkey, getThanksgivingTime(19))).toEqual([addCalendarDays(THANKSGIVING_SERVE_AT, 1)]);
  });

  test('brings a dinner from long ago to today', () => {
    expect(listServingTimes(turkey, addCalendarDays(MORNING, 40))).toEqual([
      addCalendarDays(THANKSGIVING_SERVE_AT, 40),
    ]);
  });

  test('leaves a refrigerator thaw its four days', () => {
    expect(listServingTimes(frozenTurkey, MORNING)).toEqual([addCalendarDays(THANKSGIVING_SERVE_AT, 4)]);
  });

  test('offers to do the day-before work today, and then tomorrow as planned', () => {
    expect(suggestServingTimes(chickenAndPie, OVENS, { now: MORNING })).toMatchObject([
      { movesDayBeforeWork: true, fitsServingTime: true, unresolvedClashes: [] },
      { movesDayBeforeWork: false, dinner: { serveAt: addCalendarDays(THANKSGIVING_SERVE_AT, 1) } },
    ]);
  });

  test('gives a pie that is baked on the day time to chill', () => {
    const { dinner } = suggestServingTimes(chickenAndPie, OVENS, { now: MORNING })[0]!;
    expect(getPlanStep(planDinner(dinner), 'pumpkin-pie.same-day-chill')).toMatchObject({
      location: 'fridge',
      durationMin: 120,
    });
  });

  test('cooks a make-ahead side fresh instead', () => {
    const menu = createMenu(['roast-chicken', ['mashed-potatoes', { makeAhead: true }]]);
    expect(suggestServingTimes(menu, OVENS, { now: MORNING })[0]!.dinner.dishes[1]).toMatchObject({ makeAhead: false });
  });
});

describe('suggestThawRescues', () => {
  test('offers nothing while the thaw is ahead', () => {
    expect(suggestThawRescues(frozenTurkey, OVENS, { now: DEFAULT_NOW })).toEqual([]);
  });

  test('thaws 16 lb for 8 hours in cold water, or roasts it 50% longer', () => {
    const [coldWater, fromFrozen] = suggestThawRescues(frozenTurkey, OVENS, { now: addCalendarDays(MORNING, -1) });
    expect(getPlanStep(planDinner(coldWater!.dinner), 'whole-turkey.coldWaterThaw').durationMin).toBe(480);
    expect(getPlanStep(planDinner(fromFrozen!.dinner), 'whole-turkey.cook').durationMin).toBe(309);
  });

  test('gives the earliest serving time for a method that does not fit', () => {
    expect(suggestThawRescues(frozenTurkey, OVENS, { now: MORNING })).toMatchObject([
      { thawMethod: 'coldWater', fitsServingTime: false, dinner: { serveAt: getThanksgivingTime(20) } },
      { thawMethod: 'none', fitsServingTime: true },
    ]);
  });

  test('replans all of Thanksgiving on the morning itself, with nothing in the past', () => {
    const rescues = suggestThawRescues(createTemplateDinner('thanksgiving'), OVENS, { now: MORNING });
    expect(rescues).toHaveLength(2);
    for (const { dinner } of rescues) {
      expect(findViolations(dinner, planDinner(dinner), OVENS)).toEqual([]);
      expect(planDinner(dinner).steps[0]!.plannedStart).toBeGreaterThanOrEqual(MORNING);
    }
  });
});
