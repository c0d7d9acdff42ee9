import fc from 'fast-check';

import { configureDish } from '../catalog';
import { TEMPLATE_IDS } from '../model';
import { buildPlan, hasTemperatureConflict } from '../scheduling';
import { getCookStateAt } from '@/test/fixtures/cooking';
import { createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { completeStep, editDinner, extendStep, pushBackDinner, startCooking, undoChange } from './index';

const MINUTE_MS = 60_000;

const actionArbitrary = fc.record({
  type: fc.constantFrom('done', 'done', 'doneLate', 'extend', 'pushBack', 'edit', 'undo', 'restart'),
  elapsedSeconds: fc.integer({ min: 0, max: 40 * 60 }),
  choice: fc.nat(100),
});
const scenarioArbitrary = fc.record({
  templateId: fc.constantFrom(...TEMPLATE_IDS),
  firstActionMin: fc.integer({ min: 0, max: 330 }),
  actions: fc.array(actionArbitrary, { minLength: 4, maxLength: 12 }),
});

function applyAction(dinner, previous, { type, choice }, now) {
  const { current, running, overdue } = getCookStateAt(dinner, now);
  const openSteps = [...(current ? [current] : []), ...running, ...overdue];
  const stepId = openSteps[choice % openSteps.length]?.id ?? 'unknown';
  const minutes = 5 * (1 + (choice % 3));
  if (type === 'done') return completeStep(dinner, OVENS, { stepId, now });
  if (type === 'doneLate') return completeStep(dinner, OVENS, { stepId, now, movesFollowing: true });
  if (type === 'extend') return extendStep(dinner, OVENS, { stepId, minutes, now });
  if (type === 'pushBack')
    return pushBackDinner(dinner, OVENS, { serveAt: dinner.serveAt + 4 * minutes * MINUTE_MS, now });
  if (type === 'undo') return previous ? undoChange(dinner, OVENS, { previous, now }) : dinner;
  if (type === 'restart') return JSON.parse(JSON.stringify(dinner));
  const changeWeight = (dish) => (dish.weightLb ? configureDish(dish, { weightLb: 4 + (choice % 18) }) : dish);
  return editDinner(dinner, OVENS, {
    now,
    edit: (subject) => ({ ...subject, dishes: subject.dishes.map(changeWeight) }),
  });
}

/** Calls `assertTransition` with the dinner and plan before and after each action of random scenarios. */
function checkTransitions(assertTransition) {
  const property = fc.property(scenarioArbitrary, ({ templateId, firstActionMin, actions }) => {
    let dinner = startCooking(createTemplateDinner(templateId), OVENS, { now: getTime(6) });
    let previous = null;
    let now = getTime(10, 30) + firstActionMin * MINUTE_MS;
    for (const action of actions) {
      now += action.elapsedSeconds * 1000;
      const next = applyAction(dinner, previous, action, now);
      assertTransition({ action, now, dinner, next, plan: buildPlan(dinner, OVENS), nextPlan: buildPlan(next, OVENS) });
      if (action.type === 'undo') previous = null;
      else if (action.type !== 'restart' && next !== dinner) previous = dinner;
      dinner = next;
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 40 });
}

function getRecipeSteps(plan, dishId) {
  return plan.steps.filter((step) => step.kind === 'recipe' && step.dishId === dishId);
}

test('finished steps never move', () => {
  checkTransitions(({ action, now, dinner, next, plan, nextPlan }) => {
    const { statuses } = getCookStateAt(dinner, now);
    // Undoing a passed check withdraws the steps that followed it.
    const { blockingChecks } = getCookStateAt(next, now);
    // Reporting a step as late says that the steps which the clock started after it had not begun.
    const isFinished = (step) => (action.type === 'doneLate' ? step.doneAt !== null : statuses.get(step.id) === 'done');
    const nextStarts = new Map(nextPlan.steps.map((step) => [step.id, step.plannedStart]));
    const moved = plan.steps.filter(
      (step) =>
        step.kind === 'recipe' &&
        isFinished(step) &&
        !blockingChecks.has(step.id) &&
        nextStarts.get(step.id) !== step.plannedStart
    );
    expect(moved.map((step) => step.title)).toEqual([]);
  });
});

test('the steps of a dish keep their order and never overlap', () => {
  checkTransitions(({ next, nextPlan }) => {
    for (const dish of next.dishes) {
      const steps = getRecipeSteps(nextPlan, dish.id);
      expect(steps.map((step) => step.id)).toEqual(dish.steps.map((step) => step.id));
      expect(steps.filter((step, index) => step.plannedStart < steps[index - 1]?.plannedEnd)).toEqual([]);
    }
  });
});

test('no dish waits in a hot oven or between its cooking and its check', () => {
  checkTransitions(({ next, nextPlan }) => {
    const delayedSteps = next.dishes.flatMap((dish) =>
      getRecipeSteps(nextPlan, dish.id).filter((step, index, steps) => {
        const previous = steps[index - 1];
        const mustFollow = step.isThermometerCheck || (step.location === 'oven' && previous?.location === 'oven');
        return mustFollow && step.plannedStart !== previous.plannedEnd;
      })
    );
    expect(delayedSteps.map((step) => step.title)).toEqual([]);
  });
});

test('no check completes by itself', () => {
  checkTransitions(({ now, next, nextPlan }) => {
    const { statuses } = getCookStateAt(next, now + 600 * MINUTE_MS);
    const unpassedChecks = nextPlan.steps.filter((step) => step.isThermometerCheck && step.doneAt === null);
    expect(unpassedChecks.filter((check) => statuses.get(check.id) === 'done')).toEqual([]);
  });
});

test('no change skips an unstarted step by putting it in the past', () => {
  checkTransitions(({ action, now, dinner, next, plan, nextPlan }) => {
    const before = getCookStateAt(dinner, now);
    const after = getCookStateAt(next, now);
    const futureIds = new Set(plan.steps.filter((step) => step.plannedStart > now).map((step) => step.id));
    const skipped = nextPlan.steps.filter(
      (step) =>
        step.kind === 'recipe' &&
        futureIds.has(step.id) &&
        step.plannedStart <= now - MINUTE_MS &&
        !after.blockingChecks.has(step.id) &&
        !(action.type === 'undo' && before.blockingChecks.has(step.id))
    );
    expect(skipped.map((step) => step.title)).toEqual([]);
  });
});

test('a temperature conflict that lies ahead is never hidden', () => {
  checkTransitions(({ now, nextPlan }) => {
    const uses = nextPlan.steps
      .filter((step) => step.kind === 'recipe' && step.location === 'oven' && step.durationMin > 0)
      .filter((step) => step.plannedEnd > now)
      .map((step) => ({ ...step, start: step.plannedStart, end: step.plannedEnd }));
    const reportedIds = new Set(nextPlan.clashes.flatMap((clash) => clash.stepIds));
    const conflicting = uses.filter((use) =>
      uses.some((other) => other.dishId !== use.dishId && hasTemperatureConflict(use, other))
    );
    expect(conflicting.filter((use) => !reportedIds.has(use.id))).toEqual([]);
  });
});
