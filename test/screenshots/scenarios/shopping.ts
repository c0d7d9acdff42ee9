import { createSampleDinner } from '@/dev/sample-dinners';
import { scaleDinner } from '@/lib/catalog';
import { DEFAULT_OVEN, type Dinner } from '@/lib/model';
import { buildShoppingList, setItemChecked } from '@/lib/shopping';
import { THANKSGIVING_SERVE_AT } from '@/test/times';

import type { Scenario } from '../scenario';

const thanksgiving = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);
const sundayRoast = createSampleDinner('sunday-roast', THANKSGIVING_SERVE_AT);

function checkItems(dinner: Dinner, itemCount: number): Dinner {
  return buildShoppingList(dinner)
    .slice(0, itemCount)
    .reduce((checkedDinner, item) => setItemChecked(checkedDinner, item, true), dinner);
}

function createScenario(name: string, dinner: Dinner, isUnlocked = true): Scenario {
  return { name, url: `/dinner/${dinner.id}/shopping`, setup: { dinners: [dinner], isUnlocked } };
}

const longTextDinner: Dinner = {
  ...sundayRoast,
  name: 'The whole extended family’s annual homecoming Sunday dinner',
  dishes: sundayRoast.dishes.slice(1, 2).map((dish) => ({
    ...dish,
    customName: 'Great-grandmother’s twice-roasted rosemary potatoes',
    ingredients: dish.ingredients.map((item) => ({ ...item, name: `${item.name} from the Saturday farmers’ market` })),
  })),
};

export const scenarios: Scenario[] = [
  createScenario('shopping-list', thanksgiving),
  {
    ...createScenario('shopping-checked', checkItems(sundayRoast, 11)),
    prepare: (page) => page.getByRole('checkbox', { checked: false }).first().click(),
  },
  createScenario('shopping-grown', scaleDinner(checkItems(thanksgiving, 3), 24, { keepsWeights: false })),
  createScenario('shopping-complete', checkItems(sundayRoast, Infinity)),
  createScenario('shopping-long-text', longTextDinner),
  createScenario('shopping-empty', { ...sundayRoast, dishes: [] }),
  createScenario('shopping-locked', sundayRoast, false),
  createScenario(
    'shopping-helper',
    { ...sundayRoast, membership: { helperId: 'helper', appliances: [DEFAULT_OVEN] } },
    false
  ),
];
