import { createCatalogDish } from '@/test/fixtures/catalog';

import { createDishLabelFinder } from './dish-label';

/** The label of a step of the first dish in `names`. */
function findLabel(title: string, names: [name: string, shortName: string][]) {
  const baseDish = createCatalogDish('buttered-peas');
  const dishes = names.map(([name, shortName]) => ({ ...baseDish, id: name, name, shortName }));
  return createDishLabelFinder(dishes)({ dishId: dishes[0].id, dishName: dishes[0].name, title });
}

it('labels a title that names no dish', () => {
  expect(findLabel('Cover and refrigerate', [['Mac and cheese', 'mac']])).toBe('Mac and cheese');
});

it('omits the label when the title has the short name', () => {
  expect(findLabel('Glaze the ham', [['Spiral-cut ham', 'ham']])).toBeNull();
});

it('omits the label when the title has a keyword of only this dish', () => {
  expect(findLabel('Boil the potatoes', [['Mashed potatoes', 'mashed potatoes']])).toBeNull();
});

it('labels a title whose keyword fits two dishes', () => {
  const label = findLabel('Boil the potatoes', [
    ['Mashed potatoes', 'mashed potatoes'],
    ['Roast potatoes', 'roast potatoes'],
  ]);
  expect(label).toBe('Mashed potatoes');
});

it('labels a title whose short name fits two dishes', () => {
  const label = findLabel('Roast the turkey', [
    ['Small turkey', 'turkey'],
    ['Large turkey', 'turkey'],
  ]);
  expect(label).toBe('Small turkey');
});
