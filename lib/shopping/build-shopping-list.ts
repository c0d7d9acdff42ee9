import { formatRoastSize } from '../catalog';
import { getDishName, type Dinner, type Dish, type Ingredient } from '../model';
import { formatDuration } from '../time';
import { formatQuantity } from './format-quantity';
import { AMOUNT_TOLERANCE, isCountDimension, toBaseQuantity, toKitchenQuantity, type BaseQuantity } from './units';

/** In display order. */
export const SHOPPING_GROUPS = ['roast', 'weight', 'count', 'bundle', 'cups', 'spoons', 'unmeasured'] as const;
export type ShoppingGroup = (typeof SHOPPING_GROUPS)[number];

export type ShoppingItem = {
  /** Stays the same when the amount changes. */
  key: string;
  name: string;
  /** The exact total in `unit`. 0 for an unmeasured ingredient. */
  qty: number;
  unit: string;
  /** The amount to buy, in kitchen fractions, with counted items rounded up. Empty for an unmeasured ingredient. */
  quantityText: string;
  group: ShoppingGroup;
  dishNames: string[];
  /** What to ask for when buying a roast. */
  note: string | null;
  /** The amount to buy in its dimension's base unit, which a check records. */
  purchaseAmount: number;
  isChecked: boolean;
  /** The smaller amount that was checked before the total grew. */
  checkedQuantityText: string | null;
};

type Total = BaseQuantity & { stem: string; name: string; dishNames: Set<string> };

const UNMEASURED_DIMENSION = 'unmeasured';
const GROUPS_BY_UNIT = new Map<string, ShoppingGroup>([
  ['lb', 'weight'],
  ['oz', 'weight'],
  ['', 'count'],
  ['cup', 'cups'],
  ['tbsp', 'spoons'],
  ['tsp', 'spoons'],
]);

/** Gives the singular and the plural of a name the same value, whatever their case. */
function getNameStem(name: string): string {
  return name
    .toLowerCase()
    .replace(/(?:ies|ie|y)$/, 'i')
    .replace(/f$/, 'v')
    .replace(/(?:es|s|e)$/, '');
}

/** The amount of `ingredient` for `guests`, always computed from the base recipe. */
export function getScaledQty(ingredient: Ingredient, dish: Dish, guests: number): number {
  return (ingredient.qty * guests) / dish.baseGuests;
}

function sumIngredients(dinner: Dinner): Total[] {
  const totals = new Map<string, Total>();
  for (const dish of dinner.dishes) {
    for (const ingredient of dish.ingredients) {
      const name = ingredient.name.trim().replace(/\s+/g, ' ');
      const stem = getNameStem(name);
      const qty = getScaledQty(ingredient, dish, dinner.guests);
      const { amount, dimension } =
        qty > 0 ? toBaseQuantity({ qty, unit: ingredient.unit }) : { amount: 0, dimension: UNMEASURED_DIMENSION };
      const key = `${stem}|${dimension}`;
      const total = totals.get(key) ?? { stem, name, dimension, amount: 0, dishNames: new Set() };
      total.amount += amount;
      total.dishNames.add(getDishName(dish));
      // The longer spelling is the plural.
      if (name.length > total.name.length) total.name = name;
      totals.set(key, total);
    }
  }
  return [...totals.values()];
}

/** "Salt to taste" needs no row of its own when another dish measures salt. */
function mergeUnmeasured(totals: Total[]): Total[] {
  const measuredByStem = new Map(totals.filter(({ amount }) => amount > 0).map((total) => [total.stem, total]));
  return totals.filter((total) => {
    const measured = total.amount === 0 ? measuredByStem.get(total.stem) : undefined;
    if (measured) total.dishNames.forEach((dishName) => measured.dishNames.add(dishName));
    return !measured;
  });
}

function formatAmount(amount: number, dimension: string): string {
  return formatQuantity(toKitchenQuantity({ amount, dimension }));
}

type CheckState = Pick<ShoppingItem, 'isChecked' | 'checkedQuantityText'>;

function getCheckState(checkedAmount: number | undefined, amount: number, dimension: string): CheckState {
  if (checkedAmount === undefined) return { isChecked: false, checkedQuantityText: null };
  const isChecked = checkedAmount + AMOUNT_TOLERANCE >= amount;
  return { isChecked, checkedQuantityText: isChecked ? null : formatAmount(checkedAmount, dimension) };
}

function buildIngredientItem({ stem, name, amount, dimension, dishNames }: Total, dinner: Dinner): ShoppingItem {
  const key = `${stem}|${dimension}`;
  const isMeasured = amount > 0;
  const { qty, unit } = isMeasured ? toKitchenQuantity({ amount, dimension }) : { qty: 0, unit: '' };
  const purchaseAmount = isCountDimension(dimension) ? Math.max(1, Math.ceil(amount - AMOUNT_TOLERANCE)) : amount;
  return {
    key,
    name,
    qty,
    unit,
    quantityText: formatAmount(purchaseAmount, dimension),
    group: isMeasured ? (GROUPS_BY_UNIT.get(unit) ?? 'bundle') : 'unmeasured',
    dishNames: [...dishNames],
    note: null,
    purchaseAmount,
    ...getCheckState(dinner.shoppingChecks[key], purchaseAmount, dimension),
  };
}

function describeRoastPurchase(dish: Dish): string {
  if (!dish.frozen) return 'Fresh or fully thawed';
  const thawStep = dish.steps.find((step) => step.phase === 'thaw');
  return thawStep ? `Frozen, needs ${formatDuration(thawStep.durationMin)} to thaw` : 'Frozen';
}

function buildRoastItem(dish: Dish, weightLb: number, dinner: Dinner): ShoppingItem {
  const key = `${dish.id}|roast`;
  const qty = weightLb * (dish.roastCount ?? 1);
  const { amount, dimension } = toBaseQuantity({ qty, unit: 'lb' });
  return {
    key,
    name: dish.name,
    qty,
    unit: 'lb',
    quantityText: formatRoastSize(weightLb, dish.roastCount),
    group: 'roast',
    dishNames: [getDishName(dish)],
    note: describeRoastPurchase(dish),
    purchaseAmount: amount,
    ...getCheckState(dinner.shoppingChecks[key], amount, dimension),
  };
}

function compareItems(first: ShoppingItem, second: ShoppingItem): number {
  const groupOrder = SHOPPING_GROUPS.indexOf(first.group) - SHOPPING_GROUPS.indexOf(second.group);
  return groupOrder || (first.key < second.key ? -1 : 1);
}

/** Everything to buy for `dinner.guests`: the roasts, then summed ingredients by unit group and name. */
export function buildShoppingList(dinner: Dinner): ShoppingItem[] {
  const roastItems = dinner.dishes.flatMap((dish) =>
    dish.weightLb === undefined ? [] : [buildRoastItem(dish, dish.weightLb, dinner)]
  );
  const ingredientItems = mergeUnmeasured(sumIngredients(dinner)).map((total) => buildIngredientItem(total, dinner));
  return [...roastItems, ...ingredientItems.sort(compareItems)];
}
