import { createEmptyDish, createId, expectEdited, STEP_VALUES } from '@/test/fixtures/editing';
import { createTemplateDinner } from '@/test/fixtures/menus';

import { renameDish } from './dishes';
import { addSavedDish, createDishFromSaved, MAX_SAVED_DISH_COUNT, searchSavedDishes } from './saved-dishes';
import { addStep } from './steps';

const stuffing = expectEdited(
  addStep(renameDish(createEmptyDish(), 'Oyster stuffing'), { ...STEP_VALUES, assigneeId: 'sam' }, createId)
);
const savedDishes = expectEdited(addSavedDish([], stuffing, createId));

test('a saved dish has no helper', () => {
  expect(savedDishes[0].steps[0].assigneeId).toBeUndefined();
});

test('saving under the same name replaces the saved dish', () => {
  const nextDishes = expectEdited(addSavedDish(savedDishes, renameDish(stuffing, 'oyster  STUFFING'), createId));
  expect(nextDishes.map((dish) => dish.name)).toEqual(['oyster STUFFING']);
});

test('saving past the limit is refused', () => {
  const full = Array.from({ length: MAX_SAVED_DISH_COUNT }, (_, index) => renameDish(stuffing, `Dish ${index}`));
  expect(addSavedDish(full, stuffing, createId).status).toBe('refused');
});

test('each use of a saved dish has its own step ids', () => {
  const options = { dinner: createTemplateDinner('sunday-roast'), ovenId: 'oven', createId };
  const [first, second] = [0, 1].map(() => createDishFromSaved(savedDishes[0], options));
  expect(first.steps[0].id).not.toBe(second.steps[0].id);
});

test('search tolerates a typing error', () => {
  expect(searchSavedDishes(savedDishes, ' OYSTR ')).toEqual(savedDishes);
});
