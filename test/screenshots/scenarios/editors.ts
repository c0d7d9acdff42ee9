import type { Page } from '@playwright/test';

import { configureDish } from '@/lib/catalog';
import { startCooking } from '@/lib/cooking';
import { addCourse, addHelper, assignDish, moveDishToCourse, renameDish, replaceDish } from '@/lib/editing';
import { DEFAULT_OVEN, type Dinner, type Dish } from '@/lib/model';
import { HOUR_MS } from '@/lib/time';
import { createEmptyDinner, createId, expectEdited } from '@/test/fixtures/editing';
import { createTemplateDinner } from '@/test/fixtures/menus';

import { getThanksgivingTime } from '../../times';
import { createClicks, type Scenario } from '../scenario';

const thanksgiving = createTemplateDinner('thanksgiving');
const christmas = createTemplateDinner('christmas');
const sundayRoast = createTemplateDinner('sunday-roast');
const cooking = startCooking(thanksgiving, [DEFAULT_OVEN], { now: getThanksgivingTime(11) });
const cookingSetup = { now: getThanksgivingTime(12) };
const freeSetup = { isUnlocked: false };

function findDish(dinner: Dinner, catalogKey: string): Dish {
  return dinner.dishes.find((dish) => dish.catalogKey === catalogKey)!;
}

function createFullDinner(): Dinner {
  let dinner = { ...christmas, name: 'Christmas Eve at Great-Aunt Wilhelmina’s with all the cousins' };
  dinner = expectEdited(addCourse(dinner, { name: 'Dessert', serveAt: dinner.serveAt + HOUR_MS }, createId));
  dinner = expectEdited(addCourse(dinner, { name: 'Appetizers', serveAt: dinner.serveAt - HOUR_MS }, createId));
  dinner = expectEdited(addHelper(dinner, 'Sam', createId));
  dinner = { ...dinner, helpers: dinner.helpers.map((helper) => ({ ...helper, deviceRecordId: 'phone' })) };
  dinner = moveDishToCourse(dinner, findDish(dinner, 'pecan-pie').id, dinner.courses[1]!.id);
  const potatoes = renameDish(findDish(dinner, 'roast-potatoes'), 'Grandpa’s extra-crunchy goose-fat roast potatoes');
  return replaceDish(dinner, assignDish(configureDish(potatoes, { alternateTempF: 425 }), dinner.helpers[0]!.id));
}

const fullDinner = createFullDinner();
const helperCopy = { ...fullDinner, membership: { helperId: fullDinner.helpers[0]!.id, appliances: [DEFAULT_OVEN] } };

function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

function showMenu(name: string, dinner: Dinner, prepare?: Scenario['prepare'], setup?: Scenario['setup']): Scenario {
  return {
    name: `menu-${name}`,
    url: `/dinner/${dinner.id}`,
    setup: { dinners: [dinner], isUnlocked: true, ...setup },
    prepare,
  };
}

function showDish(
  name: string,
  dinner: Dinner,
  catalogKey: string,
  prepare?: Scenario['prepare'],
  setup?: Scenario['setup']
): Scenario {
  const dishId = findDish(dinner, catalogKey)?.id ?? catalogKey;
  return {
    ...showMenu(name, dinner, prepare, setup),
    name: `dish-${name}`,
    url: `/dinner/${dinner.id}/dish/${dishId}`,
  };
}

async function searchDishes(page: Page, query: string): Promise<void> {
  await createClicks('Add dish')!(page);
  await page.getByRole('searchbox').last().fill(query);
}

export const scenarios: Scenario[] = [
  showMenu('thanksgiving', thanksgiving),
  showMenu('empty', createEmptyDinner(), undefined, freeSetup),
  showMenu('free', sundayRoast, undefined, freeSetup),
  showMenu('courses', fullDinner),
  showMenu('cooking', cooking, undefined, cookingSetup),
  showMenu('late-start', thanksgiving, undefined, { now: getThanksgivingTime(-60) }),
  showMenu('served', { ...sundayRoast, status: 'done' }),
  showMenu('helper-copy', helperCopy),
  showMenu('two-roasts', { ...thanksgiving, guests: 21 }, createClicks('Increase guests')),
  showMenu('sheet-add', createEmptyDinner(), async (page) => {
    await createClicks('Add dish')!(page);
    await page
      .getByRole('checkbox', { name: /^Whole turkey/ })
      .last()
      .click();
  }),
  showMenu('sheet-add-locked', sundayRoast, createClicks('Add dish'), freeSetup),
  showMenu('sheet-search', thanksgiving, (page) => searchDishes(page, 'potatos')),
  showMenu('sheet-no-match', thanksgiving, (page) => searchDishes(page, 'xyzzy')),
  showMenu('sheet-options', sundayRoast, createClicks('Dinner options'), freeSetup),
  showMenu('sheet-dish', fullDinner, createClicks('Move or remove Gravy')),
  showMenu('sheet-course', fullDinner, createClicks(/^Edit Dessert/)),
  showMenu('sheet-helper', fullDinner, createClicks(/^Sam, /)),
  showMenu('sheet-time', thanksgiving, createClicks(/^Serving at/)),
  showDish('turkey', thanksgiving, 'whole-turkey'),
  showDish('free', sundayRoast, 'roast-potatoes', undefined, freeSetup),
  showDish('fixed', fullDinner, 'roast-potatoes'),
  showDish('cooking', cooking, 'whole-turkey', undefined, cookingSetup),
  showDish('sheet-remove', cooking, 'whole-turkey', createClicks('Remove from menu'), cookingSetup),
  showDish('helper-copy', helperCopy, 'roast-potatoes'),
  showDish('new', sundayRoast, 'new'),
  showDish('missing', sundayRoast, 'removed'),
  showDish(
    'reverse-sear',
    replaceDish(christmas, configureDish(findDish(christmas, 'prime-rib'), { method: 'reverseSear' })),
    'prime-rib'
  ),
  showDish('bad-weight', thanksgiving, 'whole-turkey', async (page) => {
    await fillField(page, 'Weight', '45');
    await createClicks('Save dish')!(page);
  }),
  showDish('sheet-step', thanksgiving, 'whole-turkey', async (page) => {
    await createClicks(/^Roast the turkey/)!(page);
    await fillField(page, 'Temperature', '100');
  }),
  showDish('sheet-new-step', fullDinner, 'new', createClicks('Add step')),
  showDish('sheet-thaw', thanksgiving, 'whole-turkey', createClicks(/to thaw/)),
  showDish('sheet-appliance', sundayRoast, 'roast-potatoes', createClicks(/^Appliance/), freeSetup),
  showDish('sheet-meat', sundayRoast, 'new', createClicks(/^Meat/)),
  showDish('sheet-picture', sundayRoast, 'new', createClicks(/^Picture/)),
  showDish('sheet-ingredients', sundayRoast, 'gravy', createClicks('Add ingredients')),
];
