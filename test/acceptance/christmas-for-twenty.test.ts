import { configureDish, createDish, scaleDinner } from '@/lib/catalog';
import { completeStep, getCookState, startCooking } from '@/lib/cooking';
import { DEFAULT_OVEN, DEFAULT_SETTINGS } from '@/lib/model';
import { buildPlan, resolveAllClashes } from '@/lib/scheduling';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { changeDinner } from '@/store/dinner-actions';
import { getDinnerAtom } from '@/store/dinners';
import { getPlanAtom } from '@/store/plans';
import { setAppTime } from '@/test/drivers/app-state';

import { AIR_FRYER, createTemplateDinner, SECOND_OVEN } from '../fixtures/menus';
import { findViolations } from '../fixtures/plan-validator';
import { flushPromises, startApp } from '../start-app';

const SERVE_AT = new Date(2027, 11, 25, 17).getTime();
const APPLIANCES = [DEFAULT_OVEN, SECOND_OVEN, AIR_FRYER];
const DISH_CHANGES = {
  'prime-rib': { method: 'reverseSear' },
  'honey-roasted-carrots': { makeAhead: true },
  'roasted-brussels-sprouts': { applianceId: AIR_FRYER.id, applianceKind: AIR_FRYER.kind },
};

function createChristmas() {
  const dinner = scaleDinner(createTemplateDinner('christmas', SERVE_AT), 20);
  const starter = { id: 'starter', dinnerId: dinner.id, name: 'Starter', serveAt: SERVE_AT - HOUR_MS };
  const dessert = { id: 'dessert', dinnerId: dinner.id, name: 'Dessert', serveAt: SERVE_AT + HOUR_MS };
  const pigs = createDish('pigs-in-blankets', { dinner, ovenId: SECOND_OVEN.id, createId: () => 'pigs' });
  const dishes = dinner.dishes
    .map((dish) => configureDish(dish, DISH_CHANGES[dish.catalogKey] ?? {}))
    .map((dish) => (dish.category === 'dessert' ? { ...dish, courseId: dessert.id } : dish));
  return {
    ...dinner,
    courses: [...dinner.courses, starter, dessert],
    dishes: [...dishes, { ...pigs, courseId: starter.id }],
  };
}

const { dinner } = resolveAllClashes(createChristmas(), APPLIANCES);
const plan = buildPlan(dinner, APPLIANCES);

test('Christmas for 20 in three courses plans without a clash', () => {
  expect([...plan.clashes, ...findViolations(dinner, plan, APPLIANCES)]).toEqual([]);
});

test('it cooks through on time, and every step that needs an action rings once', async () => {
  const startAt = plan.steps[0].plannedStart - HOUR_MS;
  const app = await startApp({
    now: startAt,
    dinners: [dinner],
    settings: { ...DEFAULT_SETTINGS, appliances: APPLIANCES },
  });
  const { store, services } = app;
  changeDinner(store, dinner.id, (subject, appliances, now) => startCooking(subject, appliances, { now }));
  await flushPromises();

  // The cook taps Done a minute into each hands-on step and check.
  for (const { id: stepId, plannedStart } of plan.steps.filter((step) => !step.passive)) {
    await setAppTime(app, plannedStart + MINUTE_MS);
    changeDinner(store, dinner.id, (subject, appliances, now) => completeStep(subject, appliances, { stepId, now }));
    await flushPromises();
  }
  await setAppTime(app, SERVE_AT + 4 * HOUR_MS);

  const rungSteps = services.alarmScheduler.fired.flatMap(({ stepIds, fireAt }) => stepIds.map((id) => [id, fireAt]));
  const expectedSteps = plan.steps.filter((step) => step.needsAction).map((step) => [step.id, step.plannedStart]);
  expect(rungSteps.sort()).toEqual(expectedSteps.sort());
  const state = getCookState(
    store.get(getDinnerAtom(dinner.id)),
    store.get(getPlanAtom(dinner.id)),
    services.clock.now()
  );
  expect(state).toMatchObject({ isServed: true, current: null, next: null });
});
