import fc from 'fast-check';

import { getCatalogStep } from '@/test/fixtures/catalog';
import { createDishForDinner, createEmptyDish, createId, expectEdited, STEP_VALUES } from '@/test/fixtures/editing';

import { configureDish, resetStep } from '../catalog';
import { MAX_STEP_COUNT } from '../model';
import { isHeatedStep } from '../scheduling';
import { DAY_MIN } from '../time';
import { setMeatKind } from './meat';
import { shiftId } from './ordering';
import { findStartedStepRefusal, getPhaseIndex } from './step-rules';
import { addStep, moveStep, removeStep, reorderSteps, restoreRemovedSteps, updateStep } from './steps';

const turkey = configureDish(createDishForDinner('whole-turkey'), { weightLb: 16, frozen: true });
const getStepId = (key) => getCatalogStep(turkey, key).id;
const listKeys = (dish) => dish.steps.map((step) => step.catalogStepKey ?? step.title);
const updateTurkey = (key, changes) => expectEdited(updateStep(turkey, getStepId(key), changes, createId));
const addToTurkey = (values) => expectEdited(addStep(turkey, { ...STEP_VALUES, ...values }, createId));

describe('updateStep', () => {
  test.each([
    [{ durationMin: 0 }, { durationMin: 1 }],
    [{ durationMin: 2000 }, { durationMin: 1440 }],
    [{ tempF: 100 }, { tempF: 150 }],
    [{ tempF: 900 }, { tempF: 550 }],
  ])('clamps %j', (changes, expected) => {
    expect(getCatalogStep(updateTurkey('cook', changes), 'cook')).toMatchObject(expected);
  });

  test('lets a thaw exceed 1440 minutes', () => {
    expect(getCatalogStep(updateTurkey('thaw', { durationMin: 5 * DAY_MIN }), 'thaw').durationMin).toBe(5 * DAY_MIN);
  });

  test('keeps an edited time through a change of weight', () => {
    const heavier = configureDish(updateTurkey('cook', { durationMin: 240 }), { weightLb: 20 });
    expect(getCatalogStep(heavier, 'cook').durationMin).toBe(240);
  });

  test('leaves the time following the weight when only the title changed', () => {
    const heavier = configureDish(updateTurkey('cook', { title: 'Roast the bird' }), { weightLb: 20 });
    expect(getCatalogStep(heavier, 'cook')).toMatchObject({ title: 'Roast the bird', durationMin: 254 });
  });

  test('an edit can be reset', () => {
    const reset = resetStep(updateTurkey('cook', { durationMin: 240, tempF: 350 }), getStepId('cook'));
    expect(getCatalogStep(reset, 'cook')).toMatchObject({ durationMin: 206, tempF: 325 });
  });

  test('moves the check to the temperature of its roast', () => {
    expect(getCatalogStep(updateTurkey('cook', { tempF: 350 }), 'check').tempF).toBe(350);
  });

  test('ignores a lower target or another title for a check', () => {
    const check = getCatalogStep(updateTurkey('check', { targetTempF: 120, title: 'Check for 120°F' }), 'check');
    expect(check).toMatchObject({ targetTempF: 165, title: getCatalogStep(turkey, 'check').title });
  });
});

describe('addStep', () => {
  test('puts an oven step before the check', () => {
    const dish = addToTurkey({ title: 'Brown', location: 'oven', tempF: 400 });
    expect(listKeys(dish)).toEqual(['thaw', 'prepare', 'cook', 'Brown', 'check', 'rest', 'carve']);
  });

  test.each(['counter', 'stovetop'])('puts a %s step last', (location) => {
    expect(listKeys(addToTurkey({ title: 'Garnish', location })).at(-1)).toBe('Garnish');
  });

  test('ends day-before work in the refrigerator', () => {
    const salted = addToTurkey({ title: 'Salt', phase: 'dayBefore' });
    const dish = expectEdited(addStep(salted, { ...STEP_VALUES, title: 'Truss', phase: 'dayBefore' }, createId));
    expect(listKeys(dish).slice(0, 5)).toEqual(['thaw', 'Salt', 'Truss', 'Cover and refrigerate overnight', 'prepare']);
  });

  test('refuses a 51st step', () => {
    let dish = createEmptyDish();
    for (let count = 0; count < MAX_STEP_COUNT; count++) dish = expectEdited(addStep(dish, STEP_VALUES, createId));
    expect(addStep(dish, STEP_VALUES, createId)).toEqual({
      status: 'refused',
      message: 'A dish can have up to 50 steps. Remove one to add another.',
    });
  });
});

describe('removeStep', () => {
  test.each(['thaw', 'cook', 'check'])('refuses the %s step of a frozen roast', (key) => {
    expect(removeStep(turkey, getStepId(key), createId).status).toBe('refused');
  });

  test('keeps a catalog step out through a change of weight', () => {
    const dish = expectEdited(removeStep(turkey, getStepId('carve'), createId));
    expect(listKeys(configureDish(dish, { weightLb: 12 }))).not.toContain('carve');
  });

  test('a removed catalog step can be restored', () => {
    const dish = expectEdited(removeStep(turkey, getStepId('rest'), createId));
    expect(listKeys(expectEdited(restoreRemovedSteps(dish)))).toEqual(listKeys(turkey));
  });
});

describe('reordering', () => {
  test.each([
    ['the check before the roast', 'check', -1],
    ['the rest before the check', 'rest', -1],
    ['preparation between the roast and the check', 'prepare', 1],
    ['preparation before the thaw', 'prepare', -1],
  ])('refuses %s', (_name, key, offset) => {
    expect(reorderSteps(turkey, shiftId(turkey.steps, getStepId(key), offset), createId).status).toBe('refused');
  });

  test('moveStep skips the position between a roast and its check', () => {
    let dish = addToTurkey({ title: 'Garnish' });
    const stepId = dish.steps.at(-1).id;
    for (let count = 0; count < 3; count++) dish = moveStep(dish, stepId, -1, createId);
    expect(listKeys(dish)).toEqual(['thaw', 'prepare', 'Garnish', 'cook', 'check', 'rest', 'carve']);
  });

  test('moveStep returns null at the end of the list', () => {
    expect(moveStep(turkey, getStepId('carve'), 1, createId)).toBeNull();
  });
});

describe('findStartedStepRefusal', () => {
  const startedIds = new Set([getStepId('thaw'), getStepId('prepare')]);

  test('names a started step that was removed', () => {
    const nextDish = expectEdited(removeStep(turkey, getStepId('prepare'), createId));
    expect(findStartedStepRefusal(turkey, nextDish, startedIds).message).toContain('Prepare the turkey');
  });

  test('refuses a step inserted before a started one', () => {
    expect(findStartedStepRefusal(turkey, addToTurkey({ phase: 'dayBefore' }), startedIds)).not.toBeNull();
  });

  test('allows a change to later steps', () => {
    expect(findStartedStepRefusal(turkey, addToTurkey({ location: 'oven' }), startedIds)).toBeNull();
  });
});

describe('any sequence of edits', () => {
  const roastValues = { ...STEP_VALUES, location: 'oven', tempF: 375 };
  const duck = setMeatKind(expectEdited(addStep(createEmptyDish(), roastValues, createId)), 'poultry', createId);
  const editArbitrary = fc.record({
    kind: fc.constantFrom('add', 'update', 'remove', 'reorder'),
    index: fc.nat(20),
    offset: fc.integer({ min: -4, max: 4 }),
    values: fc.record({
      phase: fc.constantFrom('dayBefore', 'servingDay'),
      location: fc.constantFrom('counter', 'fridge', 'stovetop', 'oven', 'airFryer'),
    }),
  });

  function applyEdit(dish, { kind, index, offset, values }) {
    const stepId = dish.steps[index % dish.steps.length].id;
    const result = {
      add: () => addStep(dish, { ...STEP_VALUES, ...values }, createId),
      update: () => updateStep(dish, stepId, values, createId),
      remove: () => removeStep(dish, stepId, createId),
      reorder: () => reorderSteps(dish, shiftId(dish.steps, stepId, offset), createId),
    }[kind]();
    return result.status === 'edited' ? result.value : dish;
  }

  function checkProperty(assertDish) {
    const property = fc.property(
      fc.constantFrom(turkey, duck),
      fc.array(editArbitrary, { maxLength: 15 }),
      (dish, edits) => assertDish(edits.reduce(applyEdit, dish))
    );
    fc.assert(property, { seed: 7, numRuns: 300 });
  }

  test('keeps the phases in order', () => {
    checkProperty(({ steps }) => expect(steps.map(getPhaseIndex)).toEqual(steps.map(getPhaseIndex).sort()));
  });

  test('leaves poultry with a check for 165 °F', () => {
    checkProperty(({ steps }) => expect(steps.find((step) => step.isThermometerCheck).targetTempF).toBe(165));
  });

  test('keeps each check right after heat', () => {
    checkProperty(({ steps }) => {
      const predecessors = steps.filter((_, index) => steps[index + 1]?.isThermometerCheck);
      expect(predecessors.every(isHeatedStep)).toBe(steps.some(isHeatedStep) || predecessors.length === 0);
    });
  });
});
