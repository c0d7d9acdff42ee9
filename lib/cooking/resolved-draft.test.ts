import type { Appliance } from '../model';
import { buildPlan, resolveAllClashes } from '../scheduling';
import { MINUTE_MS } from '../time';
import { createTemplateDinner } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { extendStep, pushBackDinner } from '.';

describe.each(['conventional', 'convection'] as const)('a resolved Thanksgiving draft in a %s oven', (ovenType) => {
  const ovens: Appliance[] = [{ id: 'main-oven', name: 'Oven', kind: 'oven', ovenType, offsetF: 0 }];
  const { dinner } = resolveAllClashes(createTemplateDinner('thanksgiving'), ovens);
  const steps = buildPlan(dinner, ovens).steps.filter((step) => step.kind === 'recipe' && step.phase === 'servingDay');

  function listShiftsMin(changed, subset) {
    const starts = new Map(buildPlan(changed, ovens).steps.map((step) => [step.id, step.plannedStart]));
    return subset.map((step) => (starts.get(step.id) - step.plannedStart) / MINUTE_MS);
  }

  test('+10 at the turkey check moves the gravy and the carving exactly 10 minutes', () => {
    const check = steps.find((step) => step.title.startsWith('Check the turkey'));
    const extended = extendStep(dinner, ovens, { stepId: check.id, minutes: 10, now: check.plannedStart });
    const followers = steps.filter((step) => /^(Make the gravy|Carve)/.test(step.title));
    expect(listShiftsMin(extended, followers)).toEqual([10, 10]);
  });

  test.each([12, 13, 14])('a push back of 30 minutes at %i:30 moves each pending dish exactly 30', (hour) => {
    const now = getTime(hour, 30);
    const pushed = pushBackDinner(dinner, ovens, { serveAt: getTime(16, 30), now });
    const startedDishIds = steps.filter((step) => step.plannedStart <= now).map((step) => step.dishId);
    const pendingSteps = steps.filter((step) => !startedDishIds.includes(step.dishId));
    expect(new Set(listShiftsMin(pushed, pendingSteps))).toEqual(new Set([30]));
  });
});
