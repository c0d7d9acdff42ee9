import { getCatalogStep } from '@/test/fixtures/catalog';
import { createEmptyDish, createId, expectEdited, STEP_VALUES } from '@/test/fixtures/editing';
import { createTemplateDinner } from '@/test/fixtures/menus';

import { DEFAULT_OVEN } from '../model';
import { createAppliance, moveDishesOffAppliance, moveDishToAppliance } from './appliances';
import { addStep } from './steps';

const dinner = createTemplateDinner('sunday-roast');
const [chicken, potatoes] = dinner.dishes;
const secondOven = createAppliance('oven', [DEFAULT_OVEN], createId);

function deleteAppliance(appliance, dishes) {
  return moveDishesOffAppliance({ ...dinner, dishes }, appliance, [DEFAULT_OVEN]);
}

test('a new oven gets an unused name', () => {
  expect(createAppliance('oven', [DEFAULT_OVEN, secondOven], createId).name).toBe('Third oven');
});

test('only the dishes of a deleted oven move, to the main oven', () => {
  const { movedDishes } = deleteAppliance(secondOven, [chicken, moveDishToAppliance(potatoes, secondOven)]);
  expect(movedDishes).toMatchObject([{ id: potatoes.id, applianceId: DEFAULT_OVEN.id }]);
});

test('a dish that leaves a deleted air fryer gets its oven time back', () => {
  const airFryer = createAppliance('airFryer', [], createId);
  const [moved] = deleteAppliance(airFryer, [moveDishToAppliance(potatoes, airFryer)]).movedDishes;
  expect(getCatalogStep(moved, 'cook')).toEqual(getCatalogStep(potatoes, 'cook'));
});

test('a step written for a deleted microwave moves to the stovetop', () => {
  const dish = expectEdited(addStep(createEmptyDish(), { ...STEP_VALUES, location: 'microwave' }, createId));
  const [moved] = deleteAppliance(createAppliance('microwave', [], createId), [dish]).movedDishes;
  expect(moved.steps[0].location).toBe('stovetop');
});

test('a dinner that does not use the appliance is returned as it is', () => {
  expect(moveDishesOffAppliance(dinner, secondOven, [DEFAULT_OVEN]).dinner).toBe(dinner);
});
