import { createSampleDinner } from '@/dev/sample-dinners';
import { startCooking } from '@/lib/cooking';
import { moveDishToAppliance } from '@/lib/editing';
import { DEFAULT_OVEN, SEASONS, type Appliance, type Dinner } from '@/lib/model';
import { resolveAllClashes } from '@/lib/scheduling';
import { createDishForDinner, createEmptyDinner } from '@/test/fixtures/editing';
import { createHelperCopy } from '@/test/fixtures/helpers';

import { createWeeklyDinners } from '../../fixtures/dinner-list';
import { getThanksgivingTime, THANKSGIVING_SERVE_AT } from '../../times';
import { createClicks, type Scenario } from '../scenario';

const thanksgiving = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);
const solved = resolveAllClashes(thanksgiving, [DEFAULT_OVEN]).dinner;
const sundayRoast = createSampleDinner('sunday-roast', new Date(2027, 11, 5, 17, 30).getTime());
const christmas = createSampleDinner('christmas', new Date(2027, 11, 25, 15).getTime());
const easter = createSampleDinner('easter', new Date(2027, 2, 28, 14).getTime());
const otherDinners = [sundayRoast, christmas, easter];
const longName = 'Thanksgiving at Great-Aunt Wilhelmina’s with all the cousins';

const secondOven: Appliance = { ...DEFAULT_OVEN, id: 'second', name: 'Garage oven', ovenType: 'gas', offsetF: -15 };
const appliances: Appliance[] = [
  { ...DEFAULT_OVEN, ovenType: 'convection', offsetF: 25 },
  secondOven,
  { id: 'air-fryer', name: 'Air fryer', kind: 'airFryer', offsetF: 0 },
];
const savedDishes = ['roast-potatoes', 'pecan-pie'].map((key) => createDishForDinner(key));
const kitchenSetup = {
  isUnlocked: true,
  settings: { appliances },
  dinners: [
    {
      ...thanksgiving,
      dishes: thanksgiving.dishes.map((dish) =>
        dish.catalogKey === 'dinner-rolls' ? moveDishToAppliance(dish, secondOven) : dish
      ),
    },
  ],
  records: { 'saved-dishes': JSON.stringify({ version: 1, data: savedDishes }) },
};

function showDinners(name: string, dinners: Dinner[], setup?: Scenario['setup']): Scenario {
  return { name: `dinners-${name}`, url: '/', setup: { dinners, isUnlocked: true, ...setup } };
}

function showSettings(name: string, setup?: Scenario['setup'], prepare?: Scenario['prepare']): Scenario {
  return { name: `settings-${name}`, url: '/settings', setup, prepare };
}

export const scenarios: Scenario[] = [
  showDinners('empty', []),
  ...SEASONS.map((season) => showDinners(season, [solved, ...otherDinners], { settings: { season } })),
  showDinners('clashes', [thanksgiving], { isUnlocked: false }),
  showDinners('late-start', [thanksgiving], { now: getThanksgivingTime(-60) }),
  showDinners('cooking', [startCooking(solved, [DEFAULT_OVEN], { now: getThanksgivingTime(9) }), ...otherDinners], {
    now: getThanksgivingTime(13),
  }),
  showDinners('empty-menu', [createEmptyDinner()]),
  showDinners('helper', [createHelperCopy(solved, ['mashed-potatoes']), createHelperCopy(christmas, [])]),
  showDinners('only-past', [easter]),
  showDinners('long-text', [
    { ...thanksgiving, name: longName },
    { ...christmas, name: longName },
  ]),
  showDinners('many', createWeeklyDinners(200)),
  showDinners('unreadable', [sundayRoast], { records: { 'dinner:x': '{', 'dinner:y': '{"version":99,"data":{}}' } }),
  { ...showDinners('options', [solved], { isUnlocked: false }), prepare: createClicks(/^Options for/) },
  {
    ...showDinners('delete', [solved]),
    async prepare(page) {
      await createClicks(/^Options for/, 'Delete dinner')(page);
      await page.getByRole('button', { name: 'Cancel' }).last().waitFor();
    },
  },
  { ...showDinners('new', [solved]), prepare: createClicks('New dinner') },
  { ...showDinners('new-blank', []), prepare: createClicks('New dinner') },

  { name: 'templates-free', url: '/templates' },
  { name: 'templates-unlocked', url: '/templates', setup: { isUnlocked: true, settings: { season: 'winter' } } },
  { name: 'template-preview-free', url: '/template/sunday-roast' },
  { name: 'template-preview-locked', url: '/template/christmas' },
  { name: 'template-preview-late', url: '/template/thanksgiving', setup: { now: getThanksgivingTime(-36) } },
  { name: 'template-preview-missing', url: '/template/unknown' },

  showSettings('free'),
  showSettings('unlocked', { ...kitchenSetup, settings: { appliances, season: 'spring' } }),
  showSettings('oven', kitchenSetup, createClicks(/^Garage oven/)),
  showSettings('oven-invalid', {}, async (page) => {
    await createClicks(/^Main oven/)(page);
    await page.getByRole('textbox', { name: 'Offset' }).last().fill('75');
    await createClicks(/^Save$/)(page);
  }),
  showSettings('oven-delete', kitchenSetup, createClicks(/^Garage oven/, 'Delete Garage oven')),
  showSettings('microwave', kitchenSetup, createClicks('Add a microwave')),
  showSettings('saved-dishes', kitchenSetup, createClicks(/^Saved dishes/)),
];
