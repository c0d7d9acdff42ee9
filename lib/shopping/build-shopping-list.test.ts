import fc from 'fast-check';

import { createMenu } from '@/test/fixtures/menus';

import { CATALOG, configureDish, scaleDinner } from '../catalog';
import { buildShoppingList, clearShoppingChecks, renderShoppingText, setItemChecked } from '.';
import { toBaseQuantity } from './units';

/** A dinner for 8 with one dish for each `[qty, unit, name]`. */
function createIngredientDinner(...ingredients) {
  const dinner = createMenu(ingredients.map(() => 'gravy'));
  const dishes = ingredients.map(([qty, unit, name], index) => {
    const dish = dinner.dishes[index];
    return {
      ...dish,
      name: `Dish ${index + 1}`,
      baseGuests: 8,
      ingredients: [{ id: name, dishId: dish.id, qty, unit, name }],
    };
  });
  return { ...dinner, dishes };
}

function listRows(dinner) {
  return buildShoppingList(dinner).map((item) => `${item.quantityText} ${item.name}`.trim());
}

function checkFirstItem(dinner) {
  return setItemChecked(dinner, buildShoppingList(dinner)[0], true);
}

describe('totals', () => {
  it('scales a mixed number as one amount', () => {
    const dinner = createIngredientDinner([2.5, 'cups', 'broth'], [1.25, 'cups', 'milk']);
    expect(listRows(scaleDinner(dinner, 16))).toEqual(['5 cups broth', '2½ cups milk']);
  });

  it.each([
    ['counted items in any case', [2, '', 'eggs'], [3, '', 'Eggs'], ['5 eggs']],
    ['a singular with its plural', [1, '', ' cherry  tomato'], [2, '', 'cherry tomatoes'], ['3 cherry tomatoes']],
    ['an irregular plural', [1, '', 'bay leaf'], [2, '', 'bay leaves'], ['3 bay leaves']],
    ['volumes', [4, 'tbsp', 'butter'], [0.5, 'cup', 'butter'], ['¾ cup butter']],
    ['weights', [12, 'oz', 'cheddar'], [0.5, 'Pounds', 'cheddar'], ['1¼ lb cheddar']],
    ['metric with US units', [227, 'g', 'flour'], [8, 'oz', 'flour'], ['1 lb flour']],
    ['an unmeasured amount with a measured one', [0, '', 'salt'], [1, 'tsp', 'salt'], ['1 tsp salt']],
  ])('merges %s', (_description, first, second, expectedRows) => {
    expect(listRows(createIngredientDinner(first, second))).toEqual(expectedRows);
  });

  it('keeps a volume and a weight of one ingredient apart', () => {
    const dinner = createIngredientDinner([1, 'cup', 'pecans'], [4, 'oz', 'pecans']);
    expect(listRows(dinner)).toEqual(['4 oz pecans', '1 cup pecans']);
  });

  it('rounds a counted item up', () => {
    expect(listRows(scaleDinner(createIngredientDinner([2, 'can', 'beans']), 9))).toEqual(['3 cans beans']);
  });

  it('names the dishes that use an item', () => {
    const [item] = buildShoppingList(createIngredientDinner([0, '', 'salt'], [1, 'tsp', 'salt']));
    expect(item.dishNames.toSorted()).toEqual(['Dish 1', 'Dish 2']);
  });

  it('treats names of object properties as ordinary text', () => {
    expect(listRows(createIngredientDinner([2, 'constructor', '__proto__']))).toEqual(['2 constructor __proto__']);
  });

  it('starts with the roasts', () => {
    const [item] = buildShoppingList(createMenu(['gravy', 'whole-turkey'], 20));
    expect(item).toMatchObject({ name: 'Whole turkey', qty: 25, unit: 'lb', quantityText: '2 × 12.5 lb' });
  });

  it('says how long a frozen roast needs to thaw', () => {
    const dinner = createMenu(['whole-turkey']);
    const dishes = [configureDish(dinner.dishes[0], { weightLb: 16, frozen: true })];
    expect(buildShoppingList({ ...dinner, dishes })[0].note).toBe('Frozen, needs 4 days to thaw');
  });

  it('has one row for each catalog ingredient', () => {
    const names = buildShoppingList(createMenu(CATALOG.map((entry) => entry.key))).map((item) => item.name);
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });
});

describe('for any menu', () => {
  const sideKeys = CATALOG.filter((entry) => !entry.roast).map((entry) => entry.key);
  const menus = fc.array(fc.constantFrom(...sideKeys), { minLength: 1, maxLength: 12 });
  const guestCounts = fc.integer({ min: 1, max: 40 });
  const getAmount = (dinner, key) => {
    const item = buildShoppingList(dinner).find((candidate) => candidate.key === key);
    return item ? toBaseQuantity(item).amount : 0;
  };

  it('totals are proportional to the guest count', () => {
    const property = fc.property(menus, guestCounts, (keys, guests) => {
      const dinner = createMenu(keys, 1);
      for (const item of buildShoppingList(scaleDinner(dinner, guests))) {
        expect(toBaseQuantity(item).amount).toBeCloseTo(getAmount(dinner, item.key) * guests);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('totals are the sums of the dishes', () => {
    const property = fc.property(menus, guestCounts, (keys, guests) => {
      const dinner = createMenu(keys, guests);
      for (const item of buildShoppingList(dinner)) {
        const amounts = dinner.dishes.map((dish) => getAmount({ ...dinner, dishes: [dish] }, item.key));
        expect(toBaseQuantity(item).amount).toBeCloseTo(amounts.reduce((sum, amount) => sum + amount));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('checks', () => {
  const dinner = checkFirstItem(createIngredientDinner([4, 'tbsp', 'butter']));

  it('hold while the amount stays the same', () => {
    expect(buildShoppingList(dinner)[0].isChecked).toBe(true);
  });

  it('hold when the amount shrinks', () => {
    expect(buildShoppingList(scaleDinner(dinner, 4))[0].isChecked).toBe(true);
  });

  it('lapse when the amount grows, also into another unit', () => {
    const [item] = buildShoppingList(scaleDinner(dinner, 16));
    expect(item).toMatchObject({ isChecked: false, quantityText: '½ cup', checkedQuantityText: '4 tbsp' });
  });

  it('hold when the rounded count stays the same', () => {
    const onionDinner = checkFirstItem(createIngredientDinner([0.5, '', 'onions']));
    expect(buildShoppingList(scaleDinner(onionDinner, 12))[0].isChecked).toBe(true);
  });

  it('can be removed singly', () => {
    expect(setItemChecked(dinner, buildShoppingList(dinner)[0], false).shoppingChecks).toEqual({});
  });

  it('can all be cleared', () => {
    expect(buildShoppingList(clearShoppingChecks(dinner))[0].isChecked).toBe(false);
  });
});

it('renders the list as text, with checked items last', () => {
  const dinner = checkFirstItem(createIngredientDinner([2, 'lb', 'carrots'], [1.5, 'cup', 'milk'], [0, '', 'salt']));
  expect(renderShoppingText(dinner, buildShoppingList(dinner)).split('\n\n')).toEqual([
    'Shopping for Dinner\nThursday, Nov 25 · 8 guests',
    'By the cup\n☐ Milk: 1½ cups',
    'To taste\n☐ Salt',
    'Got it\n☑ Carrots: 2 lb',
  ]);
});
