import { DEFAULT_OVEN, type Appliance, type Dinner } from '@/lib/model';
import { addCustomDish, AIR_FRYER, createMenu, SECOND_OVEN, type StepFields } from '@/test/fixtures/menus';
import { editStep, planDinner } from '@/test/fixtures/plan-steps';
import { getThanksgivingTime } from '@/test/times';
import { getUpcomingClashes } from '.';

/** One custom dish for each list of steps, with the ids dish-0, dish-1 and so on. */
function createDishes(...dishes: StepFields[][]) {
  return dishes.reduce((dinner, steps, index) => addCustomDish(dinner, `dish-${index}`, steps), createMenu([]));
}

function listKinds(dinner: Dinner, appliances?: Appliance[]) {
  return planDinner(dinner, appliances).clashes.map(({ kind }) => kind);
}

const pan = [{ durationMin: 30, tempF: 350 }];
const pot: StepFields[] = [{ durationMin: 30, location: 'stovetop' }];
const job = [{ durationMin: 10, passive: false }];

describe('temperature', () => {
  test('the catalog turkey and rolls clash from the start of the ramp', () => {
    expect(planDinner(createMenu([['whole-turkey', { weightLb: 16 }], 'dinner-rolls'])).clashes).toMatchObject([
      { kind: 'temperature', windowStart: getThanksgivingTime(14, 50), windowEnd: getThanksgivingTime(15, 5) },
    ]);
  });

  test.each([
    [375, []],
    [376, ['temperature']],
  ])('350°F beside %i°F gives %j', (tempF, kinds) => {
    expect(listKinds(createDishes(pan, [{ durationMin: 30, tempF }]))).toEqual(kinds);
  });

  test.each([
    [10, []],
    [9, ['temperature']],
  ])('a gap of %i minutes for a 50°F change gives %j', (gapMin, kinds) => {
    expect(listKinds(createDishes(pan, [{ durationMin: 30, tempF: 400 }, { durationMin: 30 + gapMin }]))).toEqual(
      kinds
    );
  });

  test('a change within one recipe is no clash', () => {
    expect(listKinds(createDishes([{ durationMin: 15, tempF: 425 }, ...pan]))).toEqual([]);
  });

  test('dishes in different ovens do not clash', () => {
    const dinner = addCustomDish(createDishes(pan), 'hot', [{ durationMin: 30, tempF: 450 }], {
      applianceId: SECOND_OVEN.id,
    });
    expect(listKinds(dinner, [DEFAULT_OVEN, SECOND_OVEN])).toEqual([]);
  });

  test('comes before a lesser clash that starts earlier', () => {
    expect(listKinds(createDishes([...job, ...pan], [...job, { durationMin: 30, tempF: 400 }]))).toEqual([
      'temperature',
      'hands',
    ]);
  });
});

describe('capacity', () => {
  test('an oven takes four pans and not five', () => {
    expect(listKinds(createDishes(pan, pan, pan, pan))).toEqual([]);
    expect(listKinds(createDishes(pan, pan, pan, pan, pan))).toEqual(['rack']);
  });

  test('an oven with more rack slots takes more pans', () => {
    expect(listKinds(createDishes(pan, pan, pan, pan, pan), [{ ...DEFAULT_OVEN, rackSlots: 5 }])).toEqual([]);
  });

  test('a whole turkey leaves no room for a sheet pan', () => {
    expect(
      listKinds(addCustomDish(createMenu(['whole-turkey']), 'sheet', [{ durationMin: 60, tempF: 325, rackSlots: 2 }]))
    ).toEqual(['rack']);
  });

  test('an air fryer takes one dish', () => {
    const basket: StepFields[] = [{ durationMin: 10, tempF: 375, location: 'airFryer' }];
    expect(listKinds(createDishes(basket, basket), [DEFAULT_OVEN, AIR_FRYER])).toEqual(['rack']);
  });

  test('a pot that is kept warm takes the fifth burner', () => {
    const hold = { kind: 'heated', maxWaitMin: 60, instruction: 'Keep warm' } as const;
    const warmPot: StepFields[] = [{ durationMin: 10, location: 'stovetop', hold, waitMin: 40 }];
    expect(listKinds(createDishes(pot, pot, pot, pot, warmPot))).toEqual(['burner']);
  });
});

describe('hands', () => {
  test('two hands-on steps clash', () => {
    expect(listKinds(createDishes(job, job))).toEqual(['hands']);
  });

  test('a step of 5 minutes may interrupt another', () => {
    expect(listKinds(createDishes(job, [{ durationMin: 5, passive: false }]))).toEqual([]);
  });

  test('back-to-back steps do not clash', () => {
    expect(listKinds(createDishes(job, [...job, { durationMin: 10 }]))).toEqual([]);
  });

  test('a step assigned to a helper frees the host', () => {
    expect(listKinds(editStep(createDishes(job, job), 'dish-1.0', { assigneeId: 'helper' }))).toEqual([]);
  });

  test('the serve-up takes the hands of the host', () => {
    expect(listKinds(addCustomDish(createMenu([]), 'late', job, { finishDelayMin: 10 }))).toEqual(['hands']);
  });

  test('carving that runs into the serve-up is part of it', () => {
    const menu = createMenu(['whole-turkey']);
    expect(listKinds({ ...menu, dishes: menu.dishes.map((dish) => ({ ...dish, finishDelayMin: 10 })) })).toEqual([]);
  });
});

test('a clash that has ended is no longer upcoming', () => {
  const { clashes } = planDinner(createDishes(job, job));
  expect(getUpcomingClashes(clashes, getThanksgivingTime(15, 44))).toHaveLength(1);
  expect(getUpcomingClashes(clashes, getThanksgivingTime(15, 45))).toEqual([]);
});
