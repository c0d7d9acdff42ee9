import { createDinner, CUSTOM_CATALOG_KEY, DEFAULT_OVEN, DEFAULT_STOVETOP } from '../model';
import { parsePaidFeature } from './features';
import { findApplianceChangeFeature, findDinnerChangeFeature, getAddDishFeature, getTemplateFeature } from './policy';
import { getAllowedRemedies } from './remedies';

const OVEN_DISH = {
  catalogKey: 'dinner-rolls',
  method: 'standard',
  makeAhead: false,
  applianceKind: 'oven',
  applianceId: DEFAULT_OVEN.id,
};
const MEMBERSHIP = { helperId: 'helper', appliances: [DEFAULT_OVEN] };
const SECOND_OVEN = { ...DEFAULT_OVEN, id: 'second-oven' };

function createDinnerWithDishes(dishCount) {
  const dinner = createDinner({ name: 'Dinner', serveAt: 0, createId: () => 'id' });
  return { ...dinner, dishes: Array(dishCount).fill(OVEN_DISH) };
}

const freeDinner = createDinnerWithDishes(4);

function changeFirstDish(changes) {
  return { dishes: freeDinner.dishes.with(0, { ...OVEN_DISH, ...changes }) };
}

const PAID_CHANGES = [
  ['a fifth dish', 'unlimitedDishes', { dishes: createDinnerWithDishes(5).dishes }],
  ['a holiday template', 'holidayMenus', { templateId: 'easter' }],
  ['another guest count', 'guestScaling', { guests: 8 }],
  ['a second course', 'courses', { courses: [...freeDinner.courses, ...freeDinner.courses] }],
  ['a helper', 'helpers', { helpers: [{ id: 'helper' }] }],
  ['a shared plan', 'cookTogether', { sharedZoneId: 'zone' }],
  ['a custom dish', 'customDishes', changeFirstDish({ catalogKey: CUSTOM_CATALOG_KEY })],
  ['a dish in a second oven', 'extraOvens', changeFirstDish({ applianceId: SECOND_OVEN.id })],
  ['an air fryer dish', 'smallAppliances', changeFirstDish({ applianceKind: 'airFryer' })],
  ['a microwave dish', 'smallAppliances', changeFirstDish({ applianceKind: 'microwave' })],
  ['a reverse sear', 'roastMethods', changeFirstDish({ method: 'reverseSear' })],
  ['a slow roast', 'roastMethods', changeFirstDish({ method: 'slowRoast' })],
  ['a make-ahead dish', 'makeAhead', changeFirstDish({ makeAhead: true })],
];

describe('findDinnerChangeFeature', () => {
  it('allows a new dinner of four dishes', () => {
    expect(findDinnerChangeFeature(null, freeDinner)).toBeNull();
  });

  it.each([{ reheat: true }, { alternateTempF: 350 }, { frozen: true }])('allows the dish option %j', (option) => {
    expect(findDinnerChangeFeature(freeDinner, { ...freeDinner, ...changeFirstDish(option) })).toBeNull();
  });

  describe.each(PAID_CHANGES)('with %s', (_description, expectedFeature, changes) => {
    const paidDinner = { ...freeDinner, ...changes };

    it(`needs ${expectedFeature} as an edit`, () => {
      expect(findDinnerChangeFeature(freeDinner, paidDinner)).toBe(expectedFeature);
    });

    it(`needs ${expectedFeature} as a duplicate`, () => {
      expect(findDinnerChangeFeature(null, paidDinner)).toBe(expectedFeature);
    });

    it('allows other edits once the dinner has it', () => {
      expect(findDinnerChangeFeature(paidDinner, { ...paidDinner, name: 'Renamed' })).toBeNull();
    });

    it('allows a helper’s copy', () => {
      expect(findDinnerChangeFeature(null, { ...paidDinner, membership: MEMBERSHIP })).toBeNull();
    });

    it(`needs ${expectedFeature} to turn a helper’s copy into an own dinner`, () => {
      expect(findDinnerChangeFeature({ ...paidDinner, membership: MEMBERSHIP }, paidDinner)).toBe(expectedFeature);
    });
  });

  it('allows removing a dish from a dinner over the limit', () => {
    expect(findDinnerChangeFeature(createDinnerWithDishes(9), createDinnerWithDishes(8))).toBeNull();
  });
});

describe('findApplianceChangeFeature', () => {
  it('allows editing the one oven and listing the stovetop', () => {
    const appliances = [{ ...DEFAULT_OVEN, ovenType: 'convection', offsetF: 25 }, DEFAULT_STOVETOP];
    expect(findApplianceChangeFeature([DEFAULT_OVEN], appliances)).toBeNull();
  });

  it.each([
    ['oven', 'extraOvens'],
    ['airFryer', 'smallAppliances'],
    ['microwave', 'smallAppliances'],
  ])('adding kind %s needs %s', (kind, expectedFeature) => {
    expect(findApplianceChangeFeature([DEFAULT_OVEN], [DEFAULT_OVEN, { ...SECOND_OVEN, kind }])).toBe(expectedFeature);
  });
});

it.each([
  ['sunday-roast', null],
  ['thanksgiving', 'holidayMenus'],
  ['christmas', 'holidayMenus'],
  ['easter', 'holidayMenus'],
])('getTemplateFeature(%s) is %s', (templateId, expectedFeature) => {
  expect(getTemplateFeature(templateId)).toBe(expectedFeature);
});

it.each([
  [3, null],
  [4, 'unlimitedDishes'],
])('getAddDishFeature with %i dishes is %s', (dishCount, expectedFeature) => {
  expect(getAddDishFeature(createDinnerWithDishes(dishCount))).toBe(expectedFeature);
});

describe('getAllowedRemedies', () => {
  it('allows waits, an alternate temperature and reheating while locked', () => {
    expect(getAllowedRemedies(false)).toEqual(['wait', 'alternateTemp', 'reheat']);
  });

  it('adds make-ahead and other appliances once unlocked', () => {
    expect(getAllowedRemedies(true)).toEqual([...getAllowedRemedies(false), 'makeAhead', 'otherAppliance']);
  });
});

it.each([undefined, '', 'constructor', ['courses']])('parsePaidFeature(%j) is null', (value) => {
  expect(parsePaidFeature(value)).toBeNull();
});
