import { createCatalogDish, findCatalogStep, listDishVariants } from '@/test/fixtures/catalog';

import { dishSchema, MAX_TITLE_LENGTH, SERVE_UP_MIN } from '../model';
import { isHeatedStep } from '../scheduling';
import { normalizeUnit } from '../shopping';
import { CATALOG, getDishCapabilities, searchCatalog } from '.';

const MAX_OFF_HEAT_MIN = 120;
const variants = CATALOG.flatMap((entry) => listDishVariants(entry.key));
const roasts = variants.filter((dish) => dish.category === 'roast');

/** Labels each step of `dishes` for which `isViolation` holds. */
function findViolations(dishes, isViolation) {
  const labels = dishes.flatMap((dish) =>
    dish.steps
      .filter((step, index) =>
        isViolation({ dish, step, previous: dish.steps[index - 1], next: dish.steps[index + 1] })
      )
      .map((step) => `${dish.catalogKey}.${step.catalogStepKey}`)
  );
  return [...new Set(labels)];
}

/** The longest time that cooked food spends off the heat until it is heated again, chilled or served. */
function getLongestOffHeatMin(dish) {
  let [longestMin, offHeatMin, isCooked] = [0, 0, false];
  for (const step of dish.steps) {
    if (step.location === 'counter' && isCooked) offHeatMin += step.durationMin;
    if (step.location !== 'counter') [offHeatMin, isCooked] = [0, isHeatedStep(step)];
    if (step.pausePoint && step.hold.kind === 'covered') offHeatMin += step.hold.maxWaitMin;
    const servingMin = step === dish.steps.at(-1) && step.phase === 'servingDay' ? SERVE_UP_MIN : 0;
    longestMin = Math.max(longestMin, offHeatMin + servingMin);
  }
  return longestMin;
}

describe('entries', () => {
  it('include 10 roasts and at least 40 other dishes', () => {
    const roastCount = CATALOG.filter((entry) => entry.roast).length;
    expect(roastCount).toBe(10);
    expect(CATALOG.length - roastCount).toBeGreaterThanOrEqual(40);
  });

  it('have unique keys', () => {
    expect(new Set(CATALOG.map((entry) => entry.key)).size).toBe(CATALOG.length);
  });

  it('use canonical units', () => {
    const units = CATALOG.flatMap((entry) => entry.ingredients.map(([, unit]) => unit));
    expect(units.filter((unit) => normalizeUnit(unit) !== unit)).toEqual([]);
  });

  it('offer a second temperature for every dish that bakes on the serving day, except turkey', () => {
    const inflexibleKeys = CATALOG.map((entry) => createCatalogDish(entry.key))
      .filter((dish) => dish.steps.some((step) => step.location === 'oven' && step.phase === 'servingDay'))
      .filter((dish) => getDishCapabilities(dish).alternateTempsF.length === 0)
      .map((dish) => dish.catalogKey);
    expect(inflexibleKeys).toEqual(['whole-turkey', 'turkey-breast']);
  });
});

describe('every variant of every dish', () => {
  it('satisfies the storage schema', () => {
    expect(variants.filter((dish) => !dishSchema.safeParse(dish).success)).toEqual([]);
  });

  it.each([
    ['has a unique id', ({ dish, step }) => dish.steps.filter(({ id }) => id === step.id).length > 1],
    [
      'has a short title and an instruction',
      ({ step }) => step.title.length > MAX_TITLE_LENGTH / 2 || !step.instruction,
    ],
    ['lasts whole minutes', ({ step }) => !Number.isInteger(step.durationMin) || step.durationMin < 1],
    [
      'has a temperature only in an oven or air fryer',
      ({ step }) => ['oven', 'airFryer'].includes(step.location) !== (step.tempF !== undefined),
    ],
    [
      'has a hold wherever the dish can wait',
      ({ step, next }) => (step.pausePoint || (!next && step.phase === 'servingDay')) && !step.hold,
    ],
    [
      'never pauses inside the oven or before a check',
      ({ step, next }) =>
        step.pausePoint && (next?.isThermometerCheck || (step.location === 'oven' && next?.location === 'oven')),
    ],
    [
      'keeps one temperature while it is in the oven',
      ({ step, next }) => step.location === 'oven' && next?.location === 'oven' && step.tempF !== next.tempF,
    ],
    [
      'uses no appliance other than its own',
      ({ dish, step }) =>
        ['oven', 'airFryer', 'microwave'].includes(step.location) && step.location !== dish.applianceKind,
    ],
    [
      'reheats refrigerated food to 165°F',
      ({ step, previous }) =>
        step.catalogStepKey === 'reheat' && previous.location === 'fridge' && !step.title.includes('165°F'),
    ],
  ])('each step %s', (_description, isViolation) => {
    expect(findViolations(variants, isViolation)).toEqual([]);
  });

  it('ends the day before in the refrigerator, unless the food is shelf-stable', () => {
    const endsOnCounter = ({ step, next }) =>
      step.phase === 'dayBefore' && next?.phase !== 'dayBefore' && step.location !== 'fridge';
    expect(findViolations(variants, endsOnCounter)).toEqual([
      'cornbread-dressing.crumble',
      'dinner-rolls.wrap',
      'cornbread.wrap',
      'buttermilk-biscuits.wrap',
      'apple-pie.cool',
      'gingerbread.cool',
      'apple-crisp.cool',
    ]);
  });

  it('spends at most two hours off the heat, unless the food is shelf-stable', () => {
    const keys = variants
      .filter((dish) => getLongestOffHeatMin(dish) > MAX_OFF_HEAT_MIN)
      .map((dish) => dish.catalogKey);
    expect([...new Set(keys)]).toEqual(['apple-pie']);
  });

  it('checks a reheated stuffing, egg casserole or sausage for 165°F', () => {
    const checkedKeys = CATALOG.map(({ key }) => variants.filter((dish) => dish.catalogKey === key))
      .map((dishes) => dishes.filter((dish) => dish.makeAhead || dish.reheat))
      .filter((dishes) => dishes.length > 0 && dishes.every((dish) => dish.steps.at(-1).targetTempF === 165))
      .map(([dish]) => dish.catalogKey);
    expect(checkedKeys.sort()).toEqual([
      'bread-stuffing',
      'corn-pudding',
      'cornbread-dressing',
      'pigs-in-blankets',
      'sausage-stuffing',
      'sweet-potato-casserole',
    ]);
  });

  it('bakes a dressing as soon as it is mixed', () => {
    expect(findViolations(variants, ({ step }) => step.catalogStepKey === 'mix' && step.pausePoint)).toEqual([]);
  });
});

describe('every variant of every roast', () => {
  it('is checked for its safe temperature straight after roasting', () => {
    const isUnchecked = ({ dish, step, next }) =>
      step.catalogStepKey === 'cook' &&
      !(next.isThermometerCheck && next.targetTempF === (['turkey', 'chicken'].includes(dish.icon) ? 165 : 145));
    expect(findViolations(roasts, isUnchecked)).toEqual([]);
  });

  it('roasts at 325°F or more by the standard method', () => {
    expect(findViolations(roasts, ({ dish, step }) => dish.method === 'standard' && step.tempF < 325)).toEqual([]);
  });

  it('says to wash up after the raw meat, also with tips off', () => {
    const lacksWashing = ({ step }) => step.catalogStepKey === 'prepare' && !step.instruction.includes('Wash your');
    expect(findViolations(roasts, lacksWashing)).toEqual([]);
  });

  it('gives 165°F for a repacked ham, also with tips off', () => {
    expect(findCatalogStep(createCatalogDish('spiral-ham'), 'check').instruction).toContain('165°F');
  });

  it('says to pull the giblets from a frozen bird while it roasts', () => {
    const turkey = createCatalogDish('whole-turkey', { frozen: true, thawMethod: 'none' });
    expect(findCatalogStep(turkey, 'cook').instruction).toContain('giblet bag');
  });

  it('rests for at most 60 minutes', () => {
    expect(findViolations(roasts, ({ step }) => step.isRest && step.durationMin + step.hold.maxWaitMin > 60)).toEqual(
      []
    );
  });

  it('waits in the refrigerator while raw', () => {
    const waitsWarm = ({ step }) =>
      ['thaw', 'prepare'].includes(step.catalogStepKey) && step.hold.kind !== 'refrigerated';
    expect(findViolations(roasts, waitsWarm)).toEqual([]);
  });

  it('uses a low oven only for unfrozen beef, lamb and pork', () => {
    const lowRoasts = roasts.filter((dish) => dish.method !== 'standard');
    expect(new Set(lowRoasts.map((dish) => dish.icon))).toEqual(new Set(['beef', 'pork', 'lamb']));
    expect(lowRoasts.filter((dish) => dish.thawMethod === 'none')).toEqual([]);
  });
});

describe('searchCatalog', () => {
  it.each([
    ['  MASHED   potatos ', 'mashed-potatoes'],
    ['brussel sprouts', 'roasted-brussels-sprouts'],
    ['pulled pork', 'boston-butt'],
    ['mac and cheese', 'macaroni-and-cheese'],
    ['turkey', 'whole-turkey'],
  ])('ranks the expected dish first for "%s"', (query, expectedKey) => {
    expect(searchCatalog(query)[0].key).toBe(expectedKey);
  });

  it('returns the whole catalog for a blank query', () => {
    expect(searchCatalog('  ')).toEqual(CATALOG);
  });

  it('returns nothing for an unrelated query', () => {
    expect(searchCatalog('xylophone')).toEqual([]);
  });
});
