import { getAllowedRemedies } from '@/lib/entitlement';
import { describeChanges, describeClash, findHelp } from '@/lib/fixes';
import { DEFAULT_OVEN } from '@/lib/model';
import { buildShoppingList } from '@/lib/shopping';
import { createMenu, SECOND_OVEN } from '@/test/fixtures/menus';
import { planDinner } from '@/test/fixtures/plan-steps';
import { findViolations } from '@/test/fixtures/plan-validator';
import { resolveAllClashes } from '..';

const TWO_OVENS = [DEFAULT_OVEN, SECOND_OVEN];
const dinner = createMenu(['whole-turkey', 'gravy'], 32);
const resolved = resolveAllClashes(dinner, TWO_OVENS).dinner;

test('two small turkeys share one oven', () => {
  expect(planDinner(createMenu(['whole-turkey'], 20)).clashes).toEqual([]);
});

test('two large turkeys do not fit in one oven', () => {
  const plan = planDinner(dinner);
  expect(describeClash(plan.clashes[0], dinner, plan, 12).message).toBe(
    'The turkey (2 × 20 lb) will not fit in the main oven.'
  );
});

test('with one oven, the help is another oven', () => {
  expect(findHelp(resolveAllClashes(dinner, [DEFAULT_OVEN]), [DEFAULT_OVEN])).toEqual([{ kind: 'extraOven' }]);
});

test('with two ovens, each takes one turkey', () => {
  const roasts = resolved.dishes.filter((dish) => dish.category === 'roast');
  expect(roasts.map(({ roastCount, weightLb, applianceId }) => [roastCount, weightLb, applianceId])).toEqual([
    [1, 20, DEFAULT_OVEN.id],
    [1, 20, SECOND_OVEN.id],
  ]);
});

test('the split plan passes the independent validator', () => {
  expect(findViolations(resolved, planDinner(resolved, TWO_OVENS), TWO_OVENS)).toEqual([]);
});

test('the split changes no shopping total', () => {
  const sumQuantities = (subject) =>
    buildShoppingList(subject).reduce(
      (totals, { name, qty }) => ({ ...totals, [name]: (totals[name] ?? 0) + qty }),
      {}
    );
  expect(sumQuantities(resolved)).toEqual(sumQuantities(dinner));
});

test('the preview explains the split', () => {
  expect(describeChanges(dinner, resolved, TWO_OVENS, 12)[0].summary).toBe(
    'Roast the other turkey in the second oven, because they do not fit in one.'
  );
});

test('the free remedies split no roast', () => {
  const options = { allowedRemedies: getAllowedRemedies(false) };
  expect(resolveAllClashes(dinner, TWO_OVENS, options).dinner.dishes).toHaveLength(2);
});
