import { createDinnerWithHelpers } from '@/test/fixtures/sharing';

import { startCooking } from '../cooking';
import { DEFAULT_OVEN, type Dinner } from '../model';
import { buildPlan } from '../scheduling';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { StepChange } from './messages';
import { applyStepChanges } from './step-changes';

const APPLIANCES = [DEFAULT_OVEN];
const draft = createDinnerWithHelpers();
const check = buildPlan(draft, APPLIANCES).steps.find(
  (step) => step.isThermometerCheck && step.dishId === draft.dishes[0].id
)!;
const dinner = startCooking(draft, APPLIANCES, { now: check.plannedStart - HOUR_MS });
const doneAt = check.plannedEnd + 10 * MINUTE_MS;
const lateCheck: StepChange = { sequence: 2, stepId: check.id, kind: 'done', doneAt };

function getCheck(changed: Dinner) {
  return buildPlan(changed, APPLIANCES).steps.find(({ id }) => id === check.id);
}

it('delays the roast by the time at which its check passed, not by when that arrives', () => {
  const changed = applyStepChanges(dinner, APPLIANCES, [lateCheck], doneAt + 3 * MINUTE_MS);
  expect(getCheck(changed)).toMatchObject({ doneAt, plannedEnd: doneAt });
});

it('marks a Done that arrives much later, and moves nothing', () => {
  const changed = applyStepChanges(dinner, APPLIANCES, [lateCheck], doneAt + 30 * MINUTE_MS);
  expect(getCheck(changed)).toMatchObject({ doneAt, plannedEnd: check.plannedEnd });
});

it('delays nothing into the future when the sender’s clock runs ahead', () => {
  const changed = applyStepChanges(dinner, APPLIANCES, [lateCheck], check.plannedEnd);
  expect(getCheck(changed)).toMatchObject({ doneAt, plannedEnd: check.plannedEnd });
});

it('keeps the host’s own Done when the helper undoes theirs', () => {
  const hostDone = applyStepChanges(dinner, APPLIANCES, [{ ...lateCheck, doneAt: doneAt - 1 }], doneAt);
  expect(applyStepChanges(hostDone, APPLIANCES, [lateCheck, { ...lateCheck, kind: 'reopen' }], doneAt)).toBe(hostDone);
});
