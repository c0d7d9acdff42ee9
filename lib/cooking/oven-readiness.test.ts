import { TEMPLATE_IDS } from '../model';
import { buildPlan, resolveAllClashes } from '../scheduling';
import { MINUTE_MS } from '../time';
import { getStepByTitle, getStepStart, markDone } from '@/test/fixtures/cooking';
import { createMenu, createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { findUnreadyOvenSteps } from '@/test/fixtures/plan-validator';
import { getThanksgivingTime as getTime } from '@/test/times';

import { startCooking } from './cooking-status';

function startSolved(dinner, now) {
  return startCooking(resolveAllClashes(dinner, OVENS).dinner, OVENS, { now });
}

test('after a start past an unpassed check, the next dish waits for the oven to heat', () => {
  const started = startSolved(createTemplateDinner('thanksgiving'), getTime(15, 12));
  const passed = markDone(started, 'Check the turkey', getTime(15, 12), false);
  expect([getStepStart(passed, 'Turn the oven up'), getStepStart(passed, 'Bake the rolls')]).toEqual([
    getTime(15, 12),
    getTime(15, 22),
  ]);
});

test('a batter that is being mixed waits for the oven when the check passes late', () => {
  const dinner = startSolved(createMenu(['pork-loin', 'cornbread']), getTime(9));
  const now = getStepStart(dinner, 'Mix the cornbread') + MINUTE_MS;
  const passed = markDone(dinner, 'Check the pork loin', now);
  expect(getStepStart(passed, 'Bake the skillet cornbread')).toBe(now + 15 * MINUTE_MS);
  expect(findUnreadyOvenSteps(buildPlan(passed, OVENS))).toEqual([]);
});

test.each(TEMPLATE_IDS)('a check that passes on time moves nothing in the %s menu', (templateId) => {
  const dinner = startSolved(createTemplateDinner(templateId), getTime(6));
  const passed = markDone(dinner, 'Check the', getStepByTitle(dinner, 'Check the').plannedStart + MINUTE_MS);
  const listStarts = (subject) => buildPlan(subject, OVENS).steps.map((step) => [step.id, step.plannedStart]);
  expect(listStarts(passed)).toEqual(listStarts(dinner));
});
