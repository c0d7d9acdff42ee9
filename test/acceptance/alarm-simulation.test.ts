import fc from 'fast-check';

import { createSampleDinner } from '@/dev/sample-dinners';
import { configureDish } from '@/lib/catalog';
import { completeStep, extendStep, getCookState, pushBackDinner, startCooking } from '@/lib/cooking';
import { MINUTE_MS } from '@/lib/time';
import { applyDinnerEdit, changeDinner, undoLastChange } from '@/store/dinner-actions';
import { deleteDinner, dinnersAtom, getDinnerAtom } from '@/store/dinners';
import { getPlanAtom } from '@/store/plans';
import { setAppTime } from '@/test/drivers/app-state';
import { OVENS } from '@/test/fixtures/menus';

import { CAPABILITY_PRESETS } from '../fakes/alarm-scheduler';
import { flushPromises, restartApp, startApp } from '../start-app';
import { DEFAULT_NOW, getThanksgivingTime as getTime, THANKSGIVING_SERVE_AT } from '../times';

const thanksgiving = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);

/** Advances the clock minute by minute with the app in the background. */
function runClockUntil({ services: { clock, lifecycle } }, endAt: number) {
  lifecycle.suspend();
  while (clock.now() < endAt) clock.advance(MINUTE_MS);
}

async function changeInForeground(app, change) {
  app.services.lifecycle.resume();
  changeDinner(app.store, thanksgiving.id, change);
  await flushPromises();
}

test.each(['ringsWhenMuted', 'needsSound'])(
  'from thaw to leftovers with the capability %s, each alarm fires once, at its plannedStart',
  async (preset) => {
    const app = await startApp({
      now: DEFAULT_NOW,
      dinners: [thanksgiving],
      alarmCapability: CAPABILITY_PRESETS[preset],
    });
    const { steps } = app.store.get(getPlanAtom(thanksgiving.id));
    const servingDaySteps = steps.filter((step) => step.phase === 'servingDay' && step.needsAction);
    const reminderAt = servingDaySteps[0].plannedStart - 15 * MINUTE_MS;

    runClockUntil(app, reminderAt);
    await changeInForeground(app, (dinner, ovens, now) => startCooking(dinner, ovens, { now }));
    for (const check of servingDaySteps.filter((step) => step.isThermometerCheck)) {
      runClockUntil(app, check.plannedStart + MINUTE_MS);
      await changeInForeground(app, (dinner, ovens, now) => completeStep(dinner, ovens, { stepId: check.id, now }));
    }
    runClockUntil(app, getTime(23));

    const { fired } = app.services.alarmScheduler;
    expect(fired.filter(({ kind }) => kind !== 'step').map(({ kind, firedAt }) => [kind, firedAt])).toEqual([
      ['thaw', steps[0].plannedStart],
      ['dayBefore', steps.find((step) => step.phase === 'dayBefore').plannedStart],
      ['startCooking', reminderAt],
      ['leftovers', getTime(16, 55)],
      ['leftovers', getTime(18)],
    ]);
    const rungSteps = fired
      .filter(({ critical }) => critical)
      .flatMap(({ stepIds, firedAt }) => stepIds.map((id) => [id, firedAt]));
    expect(rungSteps.sort()).toEqual(servingDaySteps.map((step) => [step.id, step.plannedStart]).sort());
    expect(new Set(fired.map(({ firedAt }) => firedAt)).size).toBe(fired.length);
    expect(app.services.soundPlayer.played).toEqual([]);
  }
);

const actionArbitrary = fc.record({
  type: fc.oneof(
    { weight: 14, arbitrary: fc.constantFrom('done', 'done', 'undo', 'extend', 'pushBack', 'edit', 'restart') },
    { weight: 1, arbitrary: fc.constant('delete') }
  ),
  dinnerIndex: fc.nat(1),
  choice: fc.nat(100),
  elapsedSeconds: fc.integer({ min: 0, max: 40 * 60 }),
});

async function applyAction(app, dinnerId, { type, choice }) {
  const { store, services } = app;
  const dinner = store.get(getDinnerAtom(dinnerId));
  if (type === 'restart') return restartApp(app);
  if (!dinner) return app;

  const { current, next, running } = getCookState(dinner, store.get(getPlanAtom(dinnerId)), services.clock.now());
  const candidates = [current, next, ...running].filter(Boolean);
  const stepId = candidates[choice % candidates.length]?.id ?? 'unknown';
  const minutes = 5 * (1 + (choice % 3));
  const options = { undoLabel: type };
  const changes = {
    done: (subject, ovens, now) => completeStep(subject, ovens, { stepId, now }),
    extend: (subject, ovens, now) => extendStep(subject, ovens, { stepId, minutes, now }),
    pushBack: (subject, ovens, now) =>
      pushBackDinner(subject, ovens, { serveAt: subject.serveAt + 3 * minutes * MINUTE_MS, now }),
  };
  const changeWeight = (dish) => (dish.weightLb ? configureDish(dish, { weightLb: 4 + (choice % 18) }) : dish);

  if (type === 'delete') deleteDinner(store, dinnerId);
  else if (type === 'undo') undoLastChange(store, dinnerId);
  else if (type === 'edit')
    applyDinnerEdit(store, dinnerId, (subject) => ({ ...subject, dishes: subject.dishes.map(changeWeight) }), options);
  else changeDinner(store, dinnerId, changes[type], options);
  await flushPromises();
  return app;
}

/** What the plans require, derived without lib/alarms: every open future step that needs an action, and each leftovers reminder. */
function listPlannedTimes({ store, services }) {
  const times = store.get(dinnersAtom).flatMap(({ id, serveAt }) => [
    ...store
      .get(getPlanAtom(id))
      .steps.filter((step) => step.needsAction && step.doneAt === null)
      .map((step) => [step.id, step.recheckAt ?? step.plannedStart]),
    [`leftovers of ${id}`, serveAt + 120 * MINUTE_MS],
  ]);
  return times.filter(([, time]) => time > services.clock.now()).sort();
}

function listScheduledTimes({ services }) {
  const times = services.alarmScheduler.getPending().flatMap(({ dinnerId, stepIds, body, fireAt }) => {
    const ids = body.includes('Last call for leftovers') ? [...stepIds, `leftovers of ${dinnerId}`] : stepIds;
    return ids.map((id) => [id, fireAt]);
  });
  return times.sort();
}

test('after any sequence of live changes, deletes and restarts, the scheduled alarms equal the plan', async () => {
  const dinners = [thanksgiving, createSampleDinner('sunday-roast', getTime(15))].map((dinner) =>
    startCooking(dinner, OVENS, { now: getTime(6) })
  );
  const scenarioArbitrary = fc.record({
    preset: fc.constantFrom('ringsWhenMuted', 'needsSound', 'mayBeLate'),
    startMin: fc.nat(300),
    actions: fc.array(actionArbitrary, { minLength: 5, maxLength: 12 }),
  });

  const property = fc.asyncProperty(scenarioArbitrary, async ({ preset, startMin, actions }) => {
    const now = getTime(10, 30) + startMin * MINUTE_MS;
    let app = await startApp({ now, dinners, alarmCapability: CAPABILITY_PRESETS[preset] });
    for (const action of actions) {
      await setAppTime(app, app.services.clock.now() + action.elapsedSeconds * 1000);
      app = await applyAction(app, dinners[action.dinnerIndex].id, action);
      expect(listScheduledTimes(app)).toEqual(listPlannedTimes(app));
    }
    const firedIds = app.services.alarmScheduler.fired.map(({ id }) => id);
    expect(new Set(firedIds).size).toBe(firedIds.length);
    app.stop();
  });
  await fc.assert(property, { seed: 2027, numRuns: 40 });
}, 60_000);
