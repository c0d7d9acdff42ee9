import { createCookingThanksgiving, markDone } from '@/test/fixtures/cooking';
import { createLongDinner } from '@/test/fixtures/export';
import { assignHelpers } from '@/test/fixtures/helpers';
import { createMenu, createSolvedThanksgiving, createTemplateDinner, SECOND_OVEN } from '@/test/fixtures/menus';
import { getThanksgivingTime } from '@/test/times';

import { DEFAULT_OVEN } from '../model';
import { buildPlan } from '../scheduling';
import { buildExportModel } from './export-model';

const thanksgiving = createSolvedThanksgiving();

function buildModel(dinner = thanksgiving, appliances = [DEFAULT_OVEN]) {
  return buildExportModel(dinner, buildPlan(dinner, appliances));
}

function listRows(model = buildModel()) {
  return model.days.flatMap((day) => day.rows);
}

function findRow(title: string, model = buildModel()) {
  return listRows(model).find((row) => row.title.startsWith(title));
}

it('has one row for each plan step, in the order of the plan', () => {
  const stepRows = listRows().filter((row) => row.kind === 'step');
  expect(stepRows.map(({ id }) => id)).toEqual(buildPlan(thanksgiving, [DEFAULT_OVEN]).steps.map(({ id }) => id));
});

it('heads each day with its date and its distance from the dinner', () => {
  expect(buildModel().days).toMatchObject([
    { date: 'Sunday, November 21', caption: '4 days before' },
    { date: 'Wednesday, November 24', caption: 'The day before' },
    { date: 'Thursday, November 25', caption: 'On the day' },
  ]);
});

it('ends with the serving', () => {
  expect(listRows().at(-1)).toMatchObject({ kind: 'serving', time: '4:00 PM' });
});

it('applies the oven offset to the dial setting', () => {
  const model = buildModel(thanksgiving, [{ ...DEFAULT_OVEN, offsetF: 25 }]);
  expect(findRow('Roast the turkey', model)?.dialSetting).toBe('Dial 300°F');
});

it('gives the setting of a shared oven instead of the step’s own', () => {
  const plan = buildPlan(thanksgiving, [DEFAULT_OVEN]);
  const steps = plan.steps.map((step) => ({ ...step, dialTempF: 350, sharedDialTempF: 325 }));
  expect(findRow('Bake the dressing', buildExportModel(thanksgiving, { ...plan, steps }))?.dialSetting).toBe(
    'Dial 325°F'
  );
});

it('gives a thermometer check its target and probe location', () => {
  expect(findRow('Check the turkey')?.target).toBe('Done at 165°F in the thigh, the wing and the breast');
});

it('says that gravy waits for the roast', () => {
  expect(findRow('Make the gravy')?.detail).toContain('once the roast is done');
});

it('names the dish only where the title does not', () => {
  expect(findRow('Let the dough rise')?.detail).toMatch(/^Dinner rolls · 1\shr$/);
  expect(findRow('Shape the rolls')?.detail).toMatch(/^10\smin$/);
});

it('names the oven when the plan uses two', () => {
  const dishes = thanksgiving.dishes.map((dish) =>
    dish.shortName === 'rolls' ? { ...dish, applianceId: SECOND_OVEN.id } : dish
  );
  const model = buildModel({ ...thanksgiving, dishes }, [DEFAULT_OVEN, SECOND_OVEN]);
  expect(findRow('Bake the rolls', model)?.detail).toContain('Second oven');
  expect(findRow('Roast the turkey', model)?.detail).toContain('Main oven');
});

it('names the helper of a step', () => {
  expect(findRow('Shape the rolls', buildModel(assignHelpers(thanksgiving, ['Sam'])))?.helperName).toBe('Sam');
});

it('marks a finished step', () => {
  const dinner = markDone(createCookingThanksgiving(), 'Prepare the turkey', getThanksgivingTime(11, 30));
  expect(findRow('Prepare the turkey', buildModel(dinner))?.isDone).toBe(true);
});

it('tells the reader about open clashes', () => {
  expect(buildModel(createTemplateDinner('thanksgiving')).note).toMatch(/^This plan still has \d+ clashes to fix\./);
});

it('mentions no clashes on a helper’s copy', () => {
  const membership = { helperId: 'helper', appliances: [DEFAULT_OVEN] };
  expect(buildModel({ ...createTemplateDinner('thanksgiving'), membership }).note).not.toContain('clash');
});

it('counts the dishes that a long menu leaves out', () => {
  expect(buildModel(createLongDinner()).menu).toMatch(/ · 18 more$/);
});

it('has no days for an empty menu', () => {
  expect(buildModel(createMenu([])).days).toEqual([]);
});
