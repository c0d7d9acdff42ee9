import { getCatalogStep } from '@/test/fixtures/catalog';
import { createId, expectEdited } from '@/test/fixtures/editing';
import { createTemplateDinner } from '@/test/fixtures/menus';

import { DEFAULT_NOW } from '../../test/times';
import { configureDish } from '../catalog';
import { DEFAULT_OVEN } from '../model';
import { buildPlan } from '../scheduling';
import { duplicateDinner } from './dinners';
import { addHelper, assignDish } from './helpers';
import { updateStep } from './steps';

const appliances = [DEFAULT_OVEN];
const thanksgiving = createTemplateDinner('thanksgiving');
const duplicateAt = (dinner, now) => duplicateDinner(dinner, { now, appliances, createId });

function listIds(dinner) {
  const dishParts = dinner.dishes.flatMap((dish) => [dish, ...dish.steps, ...dish.ingredients]);
  return [dinner, ...dinner.courses, ...dinner.helpers, ...dishParts].map(({ id }) => id);
}

test('a duplicate shares no id with its source', () => {
  const source = expectEdited(addHelper(thanksgiving, 'Sam', createId));
  const copyText = JSON.stringify(duplicateAt(source, DEFAULT_NOW));
  expect(listIds(source).filter((id) => copyText.includes(`"${id}"`))).toEqual([]);
});

test('a duplicate has the same plan', () => {
  const listTimes = (dinner) => buildPlan(dinner, appliances).steps.map((step) => [step.title, step.plannedStart]);
  expect(listTimes(duplicateAt(thanksgiving, DEFAULT_NOW)).sort()).toEqual(listTimes(thanksgiving).sort());
});

test('a duplicate is a private draft without progress', () => {
  const source = {
    ...thanksgiving,
    status: 'cooking',
    sharedZoneId: 'zone',
    shoppingChecks: { butter: 1 },
    progress: { steps: { [thanksgiving.dishes[0].steps[0].id]: { doneAt: DEFAULT_NOW } }, ovenActions: [] },
  };
  const { status, sharedZoneId, shoppingChecks, progress } = duplicateAt(source, DEFAULT_NOW);
  expect([status, sharedZoneId, shoppingChecks, progress.steps]).toEqual(['draft', undefined, {}, {}]);
});

test('a helper keeps their steps in a duplicate, but has to join again', () => {
  const helpers = [{ id: 'sam', dinnerId: thanksgiving.id, displayName: 'Sam', deviceRecordId: 'device' }];
  const copy = duplicateAt(
    { ...thanksgiving, helpers, dishes: [assignDish(thanksgiving.dishes[1], 'sam')] },
    DEFAULT_NOW
  );
  expect(copy.helpers).toEqual([{ id: copy.dishes[0].steps[0].assigneeId, dinnerId: copy.id, displayName: 'Sam' }]);
});

test('an edited step in a duplicate survives a change of weight', () => {
  const [turkey] = thanksgiving.dishes;
  const edited = expectEdited(updateStep(turkey, getCatalogStep(turkey, 'cook').id, { durationMin: 240 }, createId));
  const [copy] = duplicateAt({ ...thanksgiving, dishes: [edited] }, DEFAULT_NOW).dishes;
  expect(getCatalogStep(configureDish(copy, { weightLb: 20 }), 'cook').durationMin).toBe(240);
});

test('a past Thanksgiving is duplicated onto the next one', () => {
  expect(new Date(duplicateAt(thanksgiving, new Date(2027, 11, 1).getTime()).serveAt)).toEqual(
    new Date(2028, 10, 23, 16)
  );
});

test.each([
  ['an upcoming dinner', DEFAULT_NOW, new Date(2027, 11, 2, 16)],
  ['a past dinner, across a daylight-saving change,', new Date(2028, 3, 3).getTime(), new Date(2028, 3, 6, 16)],
])('%s keeps its weekday and clock time', (_name, now, expected) => {
  expect(new Date(duplicateAt(createTemplateDinner('sunday-roast'), now).serveAt)).toEqual(expected);
});

test('a duplicate leaves time to thaw', () => {
  const now = new Date(2027, 11, 7).getTime();
  const copy = duplicateAt({ ...thanksgiving, templateId: undefined }, now);
  expect(buildPlan(copy, appliances).steps[0].plannedStart).toBeGreaterThan(now);
});
