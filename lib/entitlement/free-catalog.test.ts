import { CATALOG, createDinnerFromTemplate, createDish } from '../catalog';
import { createDinner, DEFAULT_OVEN } from '../model';
import { findDinnerChangeFeature } from './policy';

const options = { serveAt: 0, ovenId: DEFAULT_OVEN.id, createId: () => 'id' };

it('keeps the Sunday roast template within the free limits', () => {
  expect(findDinnerChangeFeature(null, createDinnerFromTemplate('sunday-roast', options))).toBeNull();
});

it('allows every catalog dish with its default options', () => {
  const dinner = createDinner({ name: 'Dinner', ...options });
  const paidEntries = CATALOG.filter(({ key }) => {
    const dishes = [createDish(key, { dinner, ...options })];
    return findDinnerChangeFeature(dinner, { ...dinner, dishes }) !== null;
  });
  expect(paidEntries).toEqual([]);
});
