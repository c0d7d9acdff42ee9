import { getCatalogStep } from '@/test/fixtures/catalog';
import { createDishForDinner, createEmptyDish, createId, expectEdited, STEP_VALUES } from '@/test/fixtures/editing';

import { getMeatKind, isMeatRaw, setMeatKind } from './meat';
import { findIncompleteDishRefusal } from './step-rules';
import { addStep, moveStep, updateStep } from './steps';

const ROAST = { title: 'Roast', location: 'oven', tempF: 375 };

function createMeat(kind, valuesList) {
  return valuesList.reduce(
    (dish, values) => expectEdited(addStep(dish, { ...STEP_VALUES, ...values }, createId)),
    setMeatKind(createEmptyDish(), kind, createId)
  );
}

const listSteps = (dish) => dish.steps.map((step) => step.targetTempF ?? step.title);

test.each([
  ['poultry', 165],
  ['groundMeat', 160],
  ['wholeCut', 145],
])('%s is checked in the oven for %i °F', (kind, targetTempF) => {
  const dish = createMeat(kind, [ROAST]);
  expect(dish.steps[1]).toMatchObject({ isThermometerCheck: true, targetTempF, location: 'oven', tempF: 375 });
  expect(getMeatKind(dish)).toBe(kind);
});

test('the check follows the last roasting step and precedes the pan sauce', () => {
  const dish = createMeat('wholeCut', [ROAST, { ...ROAST, title: 'Glaze' }, { title: 'Sauce', location: 'stovetop' }]);
  expect(listSteps(dish)).toEqual(['Roast', 'Glaze', 145, 'Sauce']);
});

test('meat cooked the day before is checked before it is stored, and for 165 °F once reheated', () => {
  const dish = createMeat('wholeCut', [
    { ...ROAST, phase: 'dayBefore' },
    { ...ROAST, title: 'Reheat' },
  ]);
  expect(listSteps(dish)).toEqual(['Roast', 145, 'Cover and refrigerate overnight', 'Reheat', 165]);
});

test('a check that follows frying stays there when another step is edited', () => {
  const dish = createMeat('poultry', [ROAST, { title: 'Fry', location: 'stovetop' }]);
  const fried = moveStep(dish, dish.steps[2].id, -1, createId);
  const edited = expectEdited(updateStep(fried, fried.steps[0].id, { durationMin: 30 }, createId));
  expect(listSteps(edited)).toEqual(['Roast', 'Fry', 165]);
});

test('a meat without a cooking step is incomplete', () => {
  expect(findIncompleteDishRefusal(createMeat('poultry', [{ title: 'Season' }])).message).toContain('cooks the meat');
});

test('a roast is raw until its check', () => {
  const dish = createDishForDinner('prime-rib');
  expect(['cook', 'rest'].map((key) => isMeatRaw(dish, getCatalogStep(dish, key).id))).toEqual([true, false]);
});
