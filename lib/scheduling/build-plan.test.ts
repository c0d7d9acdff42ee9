import { configureDish } from '@/lib/catalog';
import { DEFAULT_OVEN, moveServingTime } from '@/lib/model';
import { HOUR_MS } from '@/lib/time';
import { addCustomDish, CONVECTION_OVEN, createMenu } from '@/test/fixtures/menus';
import { editStep, formatStepSpan, getPlanStep, planDinner } from '@/test/fixtures/plan-steps';
import { getThanksgivingTime } from '@/test/times';

const turkey = createMenu([['whole-turkey', { weightLb: 16, frozen: true }]]);

test('taking out an egg casserole repeats its safe temperature', () => {
  const plan = planDinner(createMenu(['corn-pudding']));
  expect(getPlanStep(plan, 'corn-pudding.cook.take-out').instruction).toContain('165°F');
});

describe('times', () => {
  test('chains a roast backward from the serve-up', () => {
    const plan = planDinner(turkey);
    expect(
      ['prepare', 'cook', 'check', 'rest', 'carve'].map((key) => formatStepSpan(plan, `whole-turkey.${key}`))
    ).toEqual(['11:14-11:34', '11:34-15:00', '15:00-15:05', '15:05-15:35', '15:35-15:45']);
  });

  test('ends with plate warming outside the oven and a 15-minute serve-up', () => {
    const courseSteps = planDinner(turkey).steps.filter(({ kind }) => kind === 'warmPlates' || kind === 'serveUp');
    expect(courseSteps).toMatchObject([
      { kind: 'warmPlates', applianceId: null, plannedEnd: getThanksgivingTime(15, 45) },
      { kind: 'serveUp', durationMin: 15, plannedEnd: getThanksgivingTime(16) },
    ]);
  });

  test('warms no plates for a cold meal', () => {
    expect(planDinner(createMenu(['coleslaw'])).steps.map(({ kind }) => kind)).not.toContain('warmPlates');
  });

  test('plans nothing for an empty menu', () => {
    expect(planDinner(createMenu([])).steps).toEqual([]);
  });

  test('keeps the meat in the oven for its thermometer check', () => {
    expect(getPlanStep(planDinner(turkey), 'whole-turkey.check')).toMatchObject({
      applianceId: DEFAULT_OVEN.id,
      targetTempF: 165,
    });
  });

  test('starts a 16 lb thaw 96 hours before the preparation', () => {
    const plan = planDinner(turkey);
    const { plannedStart } = getPlanStep(plan, 'whole-turkey.prepare');
    expect(getPlanStep(plan, 'whole-turkey.thaw')).toMatchObject({
      plannedStart: plannedStart - 96 * HOUR_MS,
      plannedEnd: plannedStart,
    });
  });

  test('repeats the water change every 30 minutes of a cold-water thaw', () => {
    const dinner = createMenu([['whole-turkey', { weightLb: 16, frozen: true, thawMethod: 'coldWater' }]]);
    expect(planDinner(dinner).steps.filter(({ kind }) => kind === 'repeat')).toHaveLength(15);
  });

  test('ends day-before work at 9 pm, with its own preheat', () => {
    const steps = planDinner(createMenu(['pumpkin-pie', 'whole-turkey'])).steps.filter(
      ({ phase }) => phase === 'dayBefore'
    );
    expect(steps.map(({ kind }) => kind)).toContain('preheat');
    expect(steps.at(-1)).toMatchObject({ location: 'fridge', plannedEnd: new Date(2027, 10, 24, 21).getTime() });
  });

  test('ends each dish at the serve-up of its own course', () => {
    const menu = createMenu([]);
    const course = { id: 'dessert', dinnerId: menu.id, name: 'Dessert', serveAt: getThanksgivingTime(17, 30) };
    const dinner = addCustomDish({ ...menu, courses: [...menu.courses, course] }, 'crisp', [{ durationMin: 45 }], {
      courseId: course.id,
    });
    expect(formatStepSpan(planDinner(dinner), 'crisp.0')).toBe('16:30-17:15');
  });

  test('keeps an edited time after a change of weight and oven type', () => {
    const edited = editStep(turkey, 'whole-turkey.cook', { durationMin: 240, isDurationEdited: true });
    const heavier = { ...edited, dishes: edited.dishes.map((dish) => configureDish(dish, { weightLb: 22 })) };
    expect(getPlanStep(planDinner(heavier, [CONVECTION_OVEN]), 'whole-turkey.cook').durationMin).toBe(240);
  });

  test('counts elapsed time across the start of daylight saving time in New York', () => {
    const noon = Date.parse('2027-03-14T12:00:00-04:00');
    const menu = addCustomDish(createMenu([]), 'roast', [{ durationMin: 16 * 60, tempF: 250 }]);
    const plan = planDinner(moveServingTime(menu, noon + HOUR_MS / 4));
    expect(formatStepSpan(plan, 'roast.0')).toBe('19:00-12:00');
    expect(getPlanStep(plan, 'roast.0').plannedStart).toBe(Date.parse('2027-03-13T19:00:00-05:00'));
  });
});

describe('dependencies', () => {
  test('links gravy to the check of the roast', () => {
    expect(getPlanStep(planDinner(createMenu(['whole-turkey', 'gravy'])), 'gravy.cook').dependsOnStepId).toBe(
      'whole-turkey.check'
    );
  });

  test('takes the roast out earlier for a dependent that outlasts its rest', () => {
    const plan = planDinner(editStep(createMenu(['roast-chicken', 'gravy']), 'gravy.cook', { durationMin: 40 }));
    expect(getPlanStep(plan, 'roast-chicken.check').plannedEnd).toBe(getPlanStep(plan, 'gravy.cook').plannedStart);
  });

  test('plans gravy on its own when the menu has no roast', () => {
    expect(getPlanStep(planDinner(createMenu(['gravy'])), 'gravy.cook').dependsOnStepId).toBeNull();
  });
});

describe('waits', () => {
  const mash = editStep(createMenu(['mashed-potatoes']), 'mashed-potatoes.mash', { waitMin: 20 });

  test('shows the last wait as a step that ends when the serve-up starts', () => {
    const plan = planDinner(mash);
    expect(formatStepSpan(plan, 'mashed-potatoes.mash.wait')).toBe('15:25-15:45');
    expect(getPlanStep(plan, 'mashed-potatoes.mash.wait')).toMatchObject({
      title: 'Keep warm on low, lid on',
      location: 'stovetop',
    });
  });

  test('moves a stored wait with the serving time', () => {
    expect(formatStepSpan(planDinner(moveServingTime(mash, getThanksgivingTime(18))), 'mashed-potatoes.mash')).toBe(
      '17:15-17:25'
    );
  });

  test('ignores a wait after a step that is no pause point', () => {
    const dinner = addCustomDish(createMenu([]), 'sauce', [{ durationMin: 10, waitMin: 10 }, { durationMin: 10 }]);
    expect(formatStepSpan(planDinner(dinner), 'sauce.0')).toBe('15:25-15:35');
  });

  test('never lets meat wait before its check, whatever the pause flag says', () => {
    const dinner = editStep(turkey, 'whole-turkey.cook', { pausePoint: true, waitMin: 15 });
    expect(formatStepSpan(planDinner(dinner), 'whole-turkey.cook')).toBe('11:34-15:00');
  });

  test('never lets a dish wait inside the oven', () => {
    const steps = [
      { durationMin: 10, tempF: 350, pausePoint: true, waitMin: 10 },
      { durationMin: 10, tempF: 350 },
    ];
    expect(formatStepSpan(planDinner(addCustomDish(createMenu([]), 'bake', steps)), 'bake.0')).toBe('15:25-15:35');
  });

  test('refrigerates raw custom food while it waits, for at most 20 minutes', () => {
    const steps = [
      { durationMin: 10, pausePoint: true, waitMin: 10 },
      { durationMin: 10, tempF: 350 },
    ];
    const wait = getPlanStep(planDinner(addCustomDish(createMenu([]), 'bake', steps)), 'bake.0.wait');
    expect(wait).toMatchObject({ location: 'fridge', hold: { maxWaitMin: 20 } });
  });

  test('gives a safe instruction for a hot wait past its limit', () => {
    const dinner = addCustomDish(createMenu([]), 'bake', [{ durationMin: 10, tempF: 350, waitMin: 50 }]);
    expect(getPlanStep(planDinner(dinner), 'bake.0.wait').title).toBe('Keep hot at 140°F or above');
  });

  test('first plans a dish that goes straight to the table to end at the serve-up', () => {
    expect(formatStepSpan(planDinner(createMenu(['dinner-rolls'])), 'dinner-rolls.cool')).toBe('15:25-15:45');
  });
});
