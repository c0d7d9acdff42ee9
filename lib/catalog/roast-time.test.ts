import fc from 'fast-check';

import { createCatalogDish, findCatalogStep, listDishVariants, listStepKeys } from '@/test/fixtures/catalog';

import { DAY_MIN } from '../time';
import { CATALOG, configureDish, getChartRange } from '.';

function getRoastMin(dish) {
  return findCatalogStep(dish, 'cook').durationMin;
}

describe('roasting time', () => {
  it.each([
    [8, 104],
    [14, 182],
    [14.5, 188],
    [16, 206],
    [24, 302],
  ])('of a %d lb turkey is %d minutes', (weightLb, expectedMin) => {
    expect(getRoastMin(createCatalogDish('whole-turkey', { weightLb }))).toBe(expectedMin);
  });

  it('is never shorter for a heavier roast', () => {
    const roasts = CATALOG.filter((entry) => entry.roast).flatMap((entry) => listDishVariants(entry.key));
    const weights = fc.double({ min: 0.5, max: 30, noNaN: true });
    const gains = fc.constantFrom(0.01, 0.25, 1, 5);
    const property = fc.property(
      fc.constantFrom(...roasts),
      weights,
      gains,
      fc.boolean(),
      (dish, weightLb, gainLb, usesChartTime) => {
        const lighter = configureDish(dish, { weightLb, usesChartTime });
        const heavier = configureDish(dish, { weightLb: weightLb + gainLb, usesChartTime });
        return lighter.steps.every((step, index) => step.durationMin <= heavier.steps[index].durationMin);
      }
    );
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  it('lies within the federal range for every meat except whole turkey', () => {
    const weights = Array.from({ length: 60 }, (_, index) => (index + 1) / 2);
    const outliers = CATALOG.filter((entry) => entry.roast && entry.key !== 'whole-turkey')
      .flatMap((entry) => weights.map((weightLb) => createCatalogDish(entry.key, { weightLb })))
      .filter((dish) => {
        const range = getChartRange(dish);
        return range && (getRoastMin(dish) < range.min || getRoastMin(dish) > range.max);
      });
    expect(outliers.map((dish) => [dish.catalogKey, dish.weightLb])).toEqual([]);
  });

  it('is longer at a lower alternate temperature', () => {
    expect(getRoastMin(createCatalogDish('pork-loin', { weightLb: 5, alternateTempF: 325 }))).toBe(114);
  });

  it('is 90 minutes a pound for a slow-roasted Boston butt', () => {
    const dish = createCatalogDish('boston-butt', { weightLb: 6, method: 'slowRoast' });
    expect(findCatalogStep(dish, 'cook')).toMatchObject({ durationMin: 540, tempF: 250 });
  });
});

describe('the federal chart', () => {
  it('exceeds the formula for a 16 lb turkey', () => {
    const dish = createCatalogDish('whole-turkey', { weightLb: 16 });
    expect(getChartRange(dish)).toEqual({ min: 225, max: 255, exceedsFormula: true });
  });

  it('combines both bands at a boundary weight', () => {
    expect(getChartRange(createCatalogDish('whole-turkey', { weightLb: 14 }))).toMatchObject({ min: 180, max: 255 });
  });

  it('has no range outside its weights', () => {
    expect(getChartRange(createCatalogDish('whole-turkey', { weightLb: 26 }))).toBeNull();
  });

  it('is quoted by the check', () => {
    const check = findCatalogStep(createCatalogDish('whole-turkey', { weightLb: 16 }), 'check');
    expect(check.instruction).toContain('3 hr 45 min to 4 hr 15 min for 16 lb');
  });

  it('sets the time when usesChartTime is on', () => {
    expect(getRoastMin(createCatalogDish('whole-turkey', { weightLb: 16, usesChartTime: true }))).toBe(255);
  });
});

describe('a frozen roast', () => {
  const createFrozenTurkey = (changes) => createCatalogDish('whole-turkey', { weightLb: 16, frozen: true, ...changes });

  it.each([
    [16, 4],
    [16.5, 5],
    [0.5, 1],
  ])('of %d lb thaws for %d days in the refrigerator', (weightLb, expectedDays) => {
    expect(createFrozenTurkey({ weightLb }).steps[0]).toMatchObject({
      phase: 'thaw',
      durationMin: expectedDays * DAY_MIN,
    });
  });

  it('thaws in cold water for 30 minutes a pound, with water changes', () => {
    const [thawStep] = createFrozenTurkey({ thawMethod: 'coldWater' }).steps;
    expect(thawStep).toMatchObject({ phase: 'servingDay', durationMin: 480, repeat: { intervalMin: 30 } });
  });

  it('cannot wait between a cold-water thaw and the oven', () => {
    const rawSteps = createFrozenTurkey({ thawMethod: 'coldWater' }).steps.slice(0, 2);
    expect(rawSteps.map((step) => step.pausePoint)).toEqual([false, false]);
  });

  it('has a federal range that is 50% longer without a thaw', () => {
    expect(getChartRange(createFrozenTurkey({ thawMethod: 'none' }))).toMatchObject({ min: 338, max: 383 });
  });

  it('roasts 50% longer without a thaw', () => {
    const dish = createFrozenTurkey({ thawMethod: 'none' });
    expect([listStepKeys(dish)[0], getRoastMin(dish)]).toEqual(['prepare', 309]);
  });
});
