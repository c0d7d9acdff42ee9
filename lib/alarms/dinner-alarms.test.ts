import { createCookingThanksgiving, getStepByTitle, getStepStart, markDone } from '@/test/fixtures/cooking';
import { addCustomDish, createMenu, createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { extendStep, pushBackDinner, startCooking } from '../cooking';
import { DEFAULT_OVEN, moveServingTime } from '../model';
import { buildPlan } from '../scheduling';
import { getMinuteOfDay, MINUTE_MS } from '../time';
import { buildDinnerAlarms, getDayBeforeReminderAt } from './index';

function getAlarms(dinner, appliances = OVENS) {
  return buildDinnerAlarms(dinner, buildPlan(dinner, appliances), 'bell');
}

function getStepAlarm(dinner, title, appliances = OVENS) {
  const { id } = getStepByTitle(dinner, title);
  return getAlarms(dinner, appliances).find((alarm) => alarm.stepIds.includes(id));
}

function getAlarmsOfKind(dinner, kind) {
  return getAlarms(dinner).filter((alarm) => alarm.kind === kind);
}

function assignGravy(dinner, deviceRecordId?: string) {
  const assignSteps = (dish) => ({ ...dish, steps: dish.steps.map((step) => ({ ...step, assigneeId: 'helper' })) });
  return {
    ...dinner,
    helpers: [{ id: 'helper', dinnerId: dinner.id, displayName: 'Helper', deviceRecordId }],
    dishes: dinner.dishes.map((dish) => (dish.shortName === 'gravy' ? assignSteps(dish) : dish)),
  };
}

describe('while cooking', () => {
  const dinner = createCookingThanksgiving();

  test('every step has one critical alarm at its plannedStart', () => {
    const alarmTimes = getAlarmsOfKind(dinner, 'step').flatMap(({ stepIds, fireAt, critical }) =>
      stepIds.map((id) => [id, fireAt, critical])
    );
    const stepTimes = buildPlan(dinner, OVENS).steps.map(({ id, plannedStart }) => [id, plannedStart, true]);
    expect(alarmTimes.sort()).toEqual(stepTimes.sort());
  });

  test('steps in the same minute share an alarm whose title names them all', () => {
    const menu = addCustomDish(addCustomDish(createMenu([]), 'peas', [{ durationMin: 30 }]), 'kale', [
      { durationMin: 30, title: 'Steam' },
    ]);
    expect(getAlarms({ ...menu, status: 'cooking' })[0]).toMatchObject({
      title: '2 steps · Cook the peas · kale: Steam',
      heading: '2 steps · Dinner',
      body: 'Cook the peas\nkale: Steam',
    });
  });

  test('the text of a hundred simultaneous steps stays short', () => {
    const ids = Array.from({ length: 100 }, (_, index) => `dish${index}`);
    const menu = ids.reduce((subject, id) => addCustomDish(subject, id, [{ durationMin: 30 }]), createMenu([]));
    const [alarm] = getAlarms({ ...menu, status: 'cooking' });
    expect(alarm.title).toMatch(/^100 steps · .{0,200} · Open Ovenbell for the rest$/);
  });

  test('the title names the dish, the action and the dial setting after the offset', () => {
    const alarm = getStepAlarm(dinner, 'Roast the turkey', [{ ...DEFAULT_OVEN, offsetF: 25 }]);
    expect(alarm.title).toBe('Roast the turkey, dial 300°F');
  });

  test('a renamed dish is named before its step', () => {
    const dishes = dinner.dishes.map((dish) => (dish.weightLb ? { ...dish, customName: 'Big bird' } : dish));
    expect(getStepAlarm({ ...dinner, dishes }, 'Roast the turkey').title).toMatch(/^Big bird: Roast the turkey/);
  });

  test('a check leads the steps that share its alarm', () => {
    const alarm = getStepAlarm(dinner, 'Check the dressing');
    expect(alarm.title).toMatch(/^\d steps · Check the dressing/);
  });

  test('a wait in which the food stays as it is has no alarm', () => {
    const pushed = pushBackDinner(dinner, OVENS, { serveAt: getTime(16, 20), now: getTime(12) });
    expect(getStepAlarm(pushed, 'Keep resting under foil')).toBeUndefined();
  });

  test('a dish in a shared oven gets the shared dial setting', () => {
    const step = getStepByTitle(dinner, 'Bake the dressing');
    expect(step.dialTempF).toBe(350);
    expect(getStepAlarm(dinner, 'Bake the dressing').body).toContain('Bake the dressing, dial 325°F');
  });

  test('a check names its target instead of the dial', () => {
    const [line] = getStepAlarm(dinner, 'Check the turkey')
      .body.split('\n')
      .filter((text) => text.includes('Check the turkey'));
    expect(line.match(/\d+°F/g)).toEqual(['165°F']);
  });

  test('a Done step has no alarm', () => {
    expect(getStepAlarm(markDone(dinner, 'Prepare the turkey', getTime(10)), 'Prepare the turkey')).toBeUndefined();
  });

  test('an extended check rings at recheckAt', () => {
    const { id, plannedStart } = getStepByTitle(dinner, 'Check the turkey');
    const extended = extendStep(dinner, OVENS, { stepId: id, minutes: 10, now: plannedStart });
    expect(getStepAlarm(extended, 'Check the turkey').fireAt).toBe(plannedStart + 10 * MINUTE_MS);
  });

  test('a step after an unpassed check says to check the meat first', () => {
    expect(getStepAlarm(dinner, 'Make the gravy').title).toMatch(
      /Check the turkey first\. It must reach 165°F\. Only then: .*Make the gravy/
    );
  });

  test('the warning goes once the check has passed', () => {
    const passed = markDone(dinner, 'Check the turkey', getStepStart(dinner, 'Check the turkey'));
    expect(getStepAlarm(passed, 'Make the gravy').title).not.toContain('Check the turkey');
  });

  test.each([
    ['Prepare the turkey', true],
    ['Roast the turkey', false],
    ['Check the turkey', false],
    ['Carve the turkey', false],
  ])('whether the alarm’s Done action completes "%s" is %s', (title, expected) => {
    expect(getStepAlarm(dinner, title).completableStepIds.includes(getStepByTitle(dinner, title).id)).toBe(expected);
  });

  test('no reminder repeats a step alarm', () => {
    expect(
      getAlarms(dinner)
        .filter((alarm) => !alarm.critical)
        .map((alarm) => alarm.kind)
    ).toEqual(['leftovers', 'leftovers']);
  });
});

describe('before cooking', () => {
  const dinner = createTemplateDinner('thanksgiving');
  const firstJobAt = buildPlan(dinner, OVENS).steps.find((step) => step.phase === 'dayBefore').plannedStart;

  test('only the reminders to start cooking ring like steps', () => {
    expect(getAlarms(dinner).map(({ kind, critical }) => [kind, critical])).toEqual([
      ['thaw', false],
      ['dayBefore', false],
      ['startCooking', true],
      ['startCooking', true],
      ['leftovers', false],
      ['leftovers', false],
    ]);
  });

  test('the thaw reminder is at the start of the thaw', () => {
    expect(getAlarmsOfKind(dinner, 'thaw')[0].fireAt).toBe(
      buildPlan(dinner, OVENS).steps.find((step) => step.phase === 'thaw').plannedStart
    );
  });

  test('the Day before reminder defaults to the first job', () => {
    expect(getAlarmsOfKind(dinner, 'dayBefore')[0].fireAt).toBe(firstJobAt);
  });

  test('the Day before reminder takes the chosen time on the day before', () => {
    const changed = { ...dinner, reminderMinuteOfDay: 9 * 60 + 30 };
    const expectedAt = new Date(2027, 10, 24, 9, 30).getTime();
    expect(getAlarmsOfKind(changed, 'dayBefore')[0].fireAt).toBe(expectedAt);
    expect(getDayBeforeReminderAt(changed, buildPlan(changed, OVENS))).toBe(expectedAt);
  });

  test('a chosen time after the first job adds a reminder at that job', () => {
    const changed = { ...dinner, reminderMinuteOfDay: 20 * 60 };
    expect(getAlarmsOfKind(changed, 'dayBefore').map((alarm) => alarm.fireAt)).toEqual([
      firstJobAt,
      new Date(2027, 10, 24, 20).getTime(),
    ]);
  });

  test('the chosen time holds on the day of a daylight-saving change', () => {
    const moved = { ...moveServingTime(dinner, new Date(2027, 10, 8, 16).getTime()), reminderMinuteOfDay: 600 };
    expect(getMinuteOfDay(getAlarmsOfKind(moved, 'dayBefore')[0].fireAt)).toBe(600);
  });

  test('a job that starts two days ahead gets a reminder on its own day', () => {
    const steps = [{ durationMin: 1440, phase: 'dayBefore' }, { durationMin: 10 }];
    const menu = { ...addCustomDish(createMenu([]), 'brine', steps), reminderMinuteOfDay: 600 };
    expect(getAlarmsOfKind(menu, 'dayBefore').map((alarm) => alarm.fireAt)).toEqual([
      new Date(2027, 10, 23, 21).getTime(),
    ]);
  });

  test('ticking the first job does not move the Day before reminder', () => {
    const [firstJob] = buildPlan(dinner, OVENS).steps.filter(
      (step) => step.phase === 'dayBefore' && step.kind === 'recipe'
    );
    expect(getAlarmsOfKind(markDone(dinner, firstJob.title, firstJobAt), 'dayBefore')[0].fireAt).toBe(firstJobAt);
  });

  test('ticking every job removes the Day before reminder', () => {
    const jobs = dinner.dishes.flatMap((dish) => dish.steps).filter((step) => step.phase === 'dayBefore');
    const ticked = jobs.reduce((subject, job) => markDone(subject, job.title, firstJobAt), dinner);
    expect(getAlarmsOfKind(ticked, 'dayBefore')).toEqual([]);
  });

  test('the host is asked to start cooking 15 minutes before the first step and at that step', () => {
    const firstStepAt = getStepStart(dinner, 'Prepare the turkey');
    expect(getAlarmsOfKind(dinner, 'startCooking').map((alarm) => alarm.fireAt)).toEqual([
      firstStepAt - 15 * MINUTE_MS,
      firstStepAt,
    ]);
  });

  test('a dinner without dishes has no alarm', () => {
    expect(getAlarms(createMenu([]))).toEqual([]);
  });
});

test.each(['draft', 'cooking'])('each water change of a cold-water thaw rings in a %s dinner', (status) => {
  const dinner = { ...createMenu([['whole-turkey', { frozen: true, thawMethod: 'coldWater', weightLb: 10 }]]), status };
  const changeIds = buildPlan(dinner, OVENS)
    .steps.filter((step) => step.kind === 'repeat')
    .map((step) => step.id);
  expect(changeIds).toHaveLength(9);
  expect(getAlarms(dinner).flatMap((alarm) => alarm.stepIds)).toEqual(expect.arrayContaining(changeIds));
});

test.each(['draft', 'cooking', 'done'])('a %s dinner has its leftovers reminder two hours after serveAt', (status) => {
  const dinner = { ...createTemplateDinner('thanksgiving'), status };
  expect(getAlarms(dinner).at(-1)).toMatchObject({ kind: 'leftovers', fireAt: getTime(18) });
});

describe('putting food away', () => {
  const dinner = createTemplateDinner('thanksgiving');

  test('the first reminder comes 10 minutes before the turkey has been out for 2 hours', () => {
    expect(getAlarmsOfKind(dinner, 'leftovers')[0]).toMatchObject({
      fireAt: getTime(16, 55),
      body: expect.stringContaining('Refrigerate the turkey within 10 minutes'),
    });
  });

  test('the last reminder says to throw away what has been out too long', () => {
    expect(getAlarmsOfKind(dinner, 'leftovers').at(-1).body).toContain('Throw away');
  });

  test('an earlier course has a reminder of its own', () => {
    const menu = createMenu(['roast-chicken', 'deviled-eggs']);
    const course = { id: 'starter', dinnerId: menu.id, name: 'Starter', serveAt: getTime(14) };
    const dishes = [menu.dishes[0], { ...menu.dishes[1], courseId: course.id }];
    const alarms = getAlarmsOfKind({ ...menu, courses: [...menu.courses, course], dishes }, 'leftovers');
    expect(alarms.map((alarm) => /^Refrigerate the (.*) within/.exec(alarm.body)?.[1])).toEqual([
      'deviled eggs',
      'chicken',
      undefined,
    ]);
  });
});

describe('with a helper', () => {
  const dinner = startCooking(createTemplateDinner('thanksgiving'), OVENS, { now: getTime(9) });

  test('the host keeps the steps of a helper who has not joined', () => {
    expect(getStepAlarm(assignGravy(dinner), 'Make the gravy')).toBeDefined();
  });

  test('the host loses the steps of a helper who has joined', () => {
    expect(getStepAlarm(assignGravy(dinner, 'device'), 'Make the gravy')).toBeUndefined();
  });

  test.each(['draft', 'cooking'])('the helper’s copy of a %s dinner rings only the helper’s steps', (status) => {
    const copy = { ...assignGravy(dinner, 'device'), status, membership: { helperId: 'helper', appliances: OVENS } };
    const ownStepIds = buildPlan(copy, OVENS)
      .steps.filter((step) => step.assigneeId === 'helper')
      .map((step) => step.id);
    expect(ownStepIds).not.toEqual([]);
    expect(getAlarms(copy).map(({ stepIds, critical }) => [stepIds, critical])).toEqual(
      ownStepIds.map((id) => [[id], true])
    );
  });
});
