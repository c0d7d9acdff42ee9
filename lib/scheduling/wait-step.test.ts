import { createMenu } from '@/test/fixtures/menus';
import { editStep, getPlanStep, planDinner } from '@/test/fixtures/plan-steps';

/** The wait of `waitMin` after the step `stepId`, which starts with the catalog key of its dish. */
function getWait(stepId: string, waitMin: number) {
  const dinner = editStep(createMenu([stepId.split('.')[0]]), stepId, { waitMin });
  return getPlanStep(planDinner(dinner), `${stepId}.wait`);
}

test.each([
  ['honey-roasted-carrots.prepare', 10, 'counter'],
  ['honey-roasted-carrots.prepare', 11, 'fridge'],
  ['whole-turkey.prepare', 3, 'fridge'],
  ['pigs-in-blankets.prepare', 3, 'fridge'],
])('after %s, a wait of %i minutes is in the location %s', (stepId, waitMin, expected) => {
  expect(getWait(stepId, waitMin).location).toBe(expected);
});

test.each([
  ['honey-roasted-carrots.prepare', 10, false],
  ['honey-roasted-carrots.prepare', 11, true],
  ['scalloped-potatoes.stand', 2, false],
  ['cranberry-sauce.chill', 90, false],
  ['whole-turkey.rest', 30, false],
  ['whole-turkey.rest', 31, true],
  ['mashed-potatoes.cook', 2, true],
  ['gravy.cook', 2, true],
])('after %s, whether a wait of %i minutes needs an action is %s', (stepId, waitMin, expected) => {
  expect(getWait(stepId, waitMin).needsAction).toBe(expected);
});

test('a wait on the stovetop names the safe holding temperature', () => {
  expect(getWait('gravy.cook', 30).instruction).toContain('140°F');
});
