import fc from 'fast-check';

import {
  createCatalogDish,
  editCatalogStep,
  findCatalogStep,
  listDishVariants,
  listStepKeys,
} from '@/test/fixtures/catalog';
import { createMenu } from '@/test/fixtures/menus';

import { CATALOG, configureDish, createCustomDish, describeDish, getDishCapabilities, resetStep } from '.';

const AIR_FRYER = { applianceKind: 'airFryer', applianceId: 'air-fryer' };
const MAIN_OVEN = { applianceKind: 'oven', applianceId: 'main-oven' };
const turkey = createCatalogDish('whole-turkey', { weightLb: 16 });
const carrots = createCatalogDish('honey-roasted-carrots');

function insertOwnStep(dish, index, fields = {}) {
  const step = {
    id: 'own',
    dishId: dish.id,
    title: 'Own step',
    durationMin: 5,
    phase: 'servingDay',
    location: 'counter',
    passive: false,
    pausePoint: false,
    isThermometerCheck: false,
    ...fields,
  };
  return { ...dish, steps: dish.steps.toSpliced(index, 0, step) };
}

describe('options', () => {
  it('a reverse sear checks the meat, rests it and then sears it', () => {
    const dish = createCatalogDish('prime-rib', { method: 'reverseSear' });
    expect(listStepKeys(dish)).toEqual(['prepare', 'cook', 'check', 'rest', 'sear', 'carve']);
  });

  it('a reverse sear rests while the oven rises at 5 minutes per 25°F', () => {
    const [, roast, , rest, sear] = createCatalogDish('prime-rib', { method: 'reverseSear' }).steps;
    expect(rest.durationMin).toBeGreaterThanOrEqual(((sear.tempF - roast.tempF) / 25) * 5);
  });

  it('an air fryer has its own time and temperature', () => {
    const step = findCatalogStep(configureDish(carrots, AIR_FRYER), 'cook');
    expect(step).toMatchObject({ location: 'airFryer', durationMin: 16, tempF: 380, title: 'Air-fry the carrots' });
  });

  it('a stovetop dish returns from the microwave to the stovetop', () => {
    const peas = createCatalogDish('buttered-peas', { applianceKind: 'microwave', applianceId: 'microwave' });
    expect(configureDish(peas, MAIN_OVEN)).toMatchObject({
      applianceKind: 'stovetop',
      steps: [{ location: 'stovetop' }],
    });
  });

  it('make-ahead leaves only the reheating for the serving day', () => {
    const { steps } = configureDish(carrots, { makeAhead: true });
    expect(steps.filter((step) => step.phase === 'servingDay').map((step) => step.catalogStepKey)).toEqual(['reheat']);
  });

  it('reheat replaces make-ahead', () => {
    const dish = configureDish(configureDish(carrots, { makeAhead: true }), { reheat: true });
    expect(dish).toMatchObject({ makeAhead: false, reheat: true });
  });

  it('gravy that is cooked early does not wait for the roast', () => {
    expect(createCatalogDish('gravy', { reheat: true }).steps.some((step) => step.dependsOnRoast)).toBe(false);
  });

  it('an alternate temperature moves only the reheating of a dish that reheats in the oven', () => {
    const dish = createCatalogDish('dinner-rolls', { reheat: true, alternateTempF: 325 });
    expect([findCatalogStep(dish, 'cook').tempF, findCatalogStep(dish, 'reheat').tempF]).toEqual([375, 325]);
  });

  it.each([[{ method: 'slowRoast' }], [{ alternateTempF: 300 }], [{ makeAhead: true }], [AIR_FRYER]])(
    'turkey ignores %j',
    (changes) => {
      expect(configureDish(turkey, changes)).toEqual(turkey);
    }
  );

  it('a weight is clamped', () => {
    expect(configureDish(turkey, { weightLb: 99 }).weightLb).toBe(30);
  });

  it('the steps depend on the options, not on the order of changes', () => {
    const variantPairs = fc
      .constantFrom(...CATALOG.map((entry) => listDishVariants(entry.key)))
      .chain((variants) => fc.tuple(fc.constantFrom(...variants), fc.constantFrom(...variants)));
    const property = fc.property(variantPairs, ([first, second]) => {
      const { frozen, thawMethod, method, applianceKind, applianceId, makeAhead, reheat, alternateTempF } = second;
      const options = { frozen, thawMethod, method, applianceKind, applianceId, makeAhead, reheat, alternateTempF };
      expect(configureDish(first, options).steps).toEqual(second.steps);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('edits', () => {
  const editedTurkey = editCatalogStep(turkey, 'cook', {
    durationMin: 240,
    isDurationEdited: true,
    tempF: 350,
    isTempEdited: true,
  });

  it('an edited time and temperature survive a change of weight', () => {
    const step = findCatalogStep(configureDish(editedTurkey, { weightLb: 20 }), 'cook');
    expect(step).toMatchObject({ durationMin: 240, tempF: 350 });
  });

  it('the check follows an edited temperature', () => {
    expect(findCatalogStep(configureDish(editedTurkey, {}), 'check').tempF).toBe(350);
  });

  it('a time edited for a thawed roast does not apply to a frozen one', () => {
    const dish = configureDish(editedTurkey, { frozen: true, thawMethod: 'none' });
    expect(findCatalogStep(dish, 'cook').durationMin).toBe(309);
  });

  it('resetStep restores the catalog step', () => {
    const dish = configureDish(editCatalogStep(editedTurkey, 'cook', { title: 'Bird in' }), {});
    expect(resetStep(dish, findCatalogStep(dish, 'cook').id)).toEqual(turkey);
  });

  it('a dish with an edited time offers no other temperature', () => {
    const dish = editCatalogStep(carrots, 'cook', { durationMin: 40, isDurationEdited: true });
    expect(getDishCapabilities(dish).alternateTempsF).toEqual([]);
  });

  it('a title, flags and an assignee survive', () => {
    const changes = { title: 'Bird prep', passive: true, pausePoint: false, assigneeId: 'helper' };
    const dish = configureDish(editCatalogStep(turkey, 'prepare', changes), { frozen: true });
    expect(findCatalogStep(dish, 'prepare')).toMatchObject(changes);
  });

  it('an own step keeps its position', () => {
    expect(listStepKeys(configureDish(insertOwnStep(carrots, 1), AIR_FRYER))).toEqual(['prepare', 'own', 'cook']);
  });

  it('an own step moves to the day before with the steps around it', () => {
    expect(configureDish(insertOwnStep(carrots, 1), { makeAhead: true }).steps[1]).toMatchObject({
      id: 'own',
      phase: 'dayBefore',
    });
  });

  it('an own last step stays after the reheating', () => {
    expect(listStepKeys(configureDish(insertOwnStep(carrots, 2), { makeAhead: true })).slice(-2)).toEqual([
      'reheat',
      'own',
    ]);
  });

  it('reordered steps keep their order', () => {
    const dish = createCatalogDish('macaroni-and-cheese');
    const [boil, sauce, cook] = dish.steps;
    const reordered = configureDish({ ...dish, steps: [sauce, boil, cook] }, { alternateTempF: 325 });
    expect(listStepKeys(reordered)).toEqual(['sauce', 'boil', 'cook']);
  });

  it('day-before work that was moved to the serving day stays there', () => {
    const dish = editCatalogStep(createCatalogDish('cornbread-dressing'), 'crumble', { phase: 'servingDay' });
    expect(findCatalogStep(configureDish(dish, { reheat: true }), 'crumble').phase).toBe('servingDay');
  });

  it('make-ahead takes moved work back to the day before', () => {
    const dish = editCatalogStep(createCatalogDish('cornbread-dressing'), 'crumble', { phase: 'servingDay' });
    expect(findCatalogStep(configureDish(dish, { makeAhead: true }), 'crumble').phase).toBe('dayBefore');
  });

  it('a removed step stays removed', () => {
    expect(listStepKeys(configureDish({ ...turkey, removedStepKeys: ['carve'] }, { weightLb: 20 }))).not.toContain(
      'carve'
    );
  });

  it('a removed thermometer check comes back', () => {
    const dish = {
      ...turkey,
      removedStepKeys: ['check'],
      steps: turkey.steps.filter((step) => !step.isThermometerCheck),
    };
    expect(configureDish(dish, {}).steps).toEqual(turkey.steps);
  });

  it('new steps go to the helper who has the whole dish', () => {
    const dish = { ...carrots, steps: carrots.steps.map((step) => ({ ...step, assigneeId: 'helper' })) };
    expect(findCatalogStep(configureDish(dish, { reheat: true }), 'reheat').assigneeId).toBe('helper');
  });
});

describe('waits', () => {
  it('a wait that still applies is kept', () => {
    const dish = configureDish(editCatalogStep(turkey, 'rest', { waitMin: 20 }), { weightLb: 20 });
    expect(findCatalogStep(dish, 'rest').waitMin).toBe(20);
  });

  it('a wait is cleared when its step is no longer a pause point', () => {
    const dish = editCatalogStep(turkey, 'prepare', { waitMin: 60 });
    expect(
      findCatalogStep(configureDish(dish, { frozen: true, thawMethod: 'coldWater' }), 'prepare').waitMin
    ).toBeUndefined();
  });

  it('a wait is cleared when it exceeds the new limit', () => {
    const dish = editCatalogStep(createCatalogDish('prime-rib'), 'rest', { waitMin: 40 });
    expect(findCatalogStep(configureDish(dish, { method: 'reverseSear' }), 'rest').waitMin).toBeUndefined();
  });
});

describe('a custom dish', () => {
  const emptyDish = createCustomDish(
    { name: 'Kugel' },
    { dinner: createMenu([]), ovenId: 'main-oven', createId: () => 'kugel' }
  );
  const dish = insertOwnStep(emptyDish, 0, { location: 'oven', tempF: 375 });

  it('offers no remedy, because the catalog cannot know what suits it', () => {
    expect(getDishCapabilities(dish)).toMatchObject({
      applianceKinds: ['oven'],
      canReheat: false,
      alternateTempsF: [],
    });
  });

  it('takes its steps along to another appliance', () => {
    expect(configureDish(dish, AIR_FRYER).steps).toMatchObject([{ location: 'airFryer', tempF: 375 }]);
  });
});

describe('describeDish', () => {
  it.each([
    ['whole-turkey', { weightLb: 16, frozen: true }, '16 lb · frozen · 3 hr 26 min at 325°F'],
    ['prime-rib', { method: 'reverseSear' }, '8 lb · reverse sear · 4 hr 30 min at 250°F'],
    ['cornbread-dressing', {}, '45 min at 350°F'],
    ['mashed-potatoes', {}, 'Stovetop · 45 min'],
    ['honey-roasted-carrots', AIR_FRYER, 'Air fryer · 16 min at 380°F'],
    ['pumpkin-pie', {}, 'Made the day before'],
    ['coleslaw', {}, 'No cooking'],
  ])('summarizes %s', (catalogKey, changes, expectedText) => {
    expect(describeDish(createCatalogDish(catalogKey, changes))).toBe(expectedText);
  });
});

it('keeps the ids and edits of a dish whose steps were given other ids', () => {
  const edited = editCatalogStep(turkey, 'cook', { durationMin: 230, isDurationEdited: true });
  const copy = { ...edited, steps: edited.steps.map((step, index) => ({ ...step, id: `copy-${index}` })) };
  expect(findCatalogStep(configureDish(copy, { weightLb: 18 }), 'cook')).toMatchObject({
    id: 'copy-1',
    durationMin: 230,
  });
});
