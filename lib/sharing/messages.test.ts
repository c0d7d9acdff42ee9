import fc from 'fast-check';
import { produce } from 'immer';

import { listDishVariants } from '@/test/fixtures/catalog';
import { createMenuArbitrary } from '@/test/fixtures/menus';
import { createDinnerWithHelpers, createSharedPlan, getPlanPayload } from '@/test/fixtures/sharing';

import { CATALOG, configureDish } from '../catalog';
import { startCooking } from '../cooking';
import { assignDish } from '../editing';
import { DEFAULT_OVEN, MAX_DISH_COUNT, MAX_NAME_LENGTH, WEIGHT_RANGE_LB, type Step } from '../model';
import { buildPlan, resolveAllClashes } from '../scheduling';
import { HOUR_MS } from '../time';
import { encodeMessage, MESSAGE_VERSION } from './codec';
import { createProgress } from './helper';
import { MAX_MESSAGE_DEPTH, PLAN_LIMITS } from './limits';
import { decodePlan, decodeProgressRecords, encodePlan, encodeProgress, type SharedPlan } from './messages';
import { toHelperDinner } from './plan-content';

const NO_LIMITS = { maxEncodedLength: Infinity, maxJsonBytes: Infinity };

/** Encodes without validation, as a faulty sender would. */
function decodeUnchecked(message: unknown, version?: number) {
  const encoded = encodeMessage(NO_LIMITS, message, version);
  return decodePlan(encoded.status === 'encoded' ? encoded.payload : '');
}

const getRoastStep = (plan: SharedPlan) => plan.dinner.dishes[0].steps[2];

function repeatStep(plan: SharedPlan, changes: Partial<Step>) {
  for (const dish of plan.dinner.dishes) {
    dish.steps = Array.from({ length: 50 }, (_, index) => ({
      ...dish.steps[0],
      ...changes,
      id: `${dish.id}.${index}`,
    }));
  }
}

describe('a plan', () => {
  it('survives encoding, with any characters in its names', () => {
    const plan = createSharedPlan({ ...createDinnerWithHelpers(), name: 'Noël 🦃 <b>"&' });
    expect(decodePlan(getPlanPayload(plan))).toEqual({ status: 'decoded', message: plan });
  });

  it('is accepted with every catalog dish under every option and at both weight limits', () => {
    const dinner = createDinnerWithHelpers();
    const refusedKeys = CATALOG.filter(({ key }) =>
      listDishVariants(key)
        .flatMap((dish) => Object.values(WEIGHT_RANGE_LB).map((weightLb) => configureDish(dish, { weightLb })))
        .some((variant) => {
          const dishes = [{ ...assignDish(variant, 'maya'), courseId: dinner.courses[0].id }];
          return encodePlan(createSharedPlan({ ...dinner, dishes })).status === 'failed';
        })
    ).map(({ key }) => key);
    expect(refusedKeys).toEqual([]);
  });

  it('gives a helper the host’s times for any solved menu that is cooking', () => {
    const listTimes = ({ steps }: ReturnType<typeof buildPlan>) =>
      steps.map(({ id, plannedStart, dialTempF }) => [id, plannedStart, dialTempF]);
    fc.assert(
      fc.property(createMenuArbitrary(), (menu) => {
        const solved = resolveAllClashes(menu, [DEFAULT_OVEN]).dinner;
        const dinner = startCooking(solved, [DEFAULT_OVEN], { now: solved.serveAt - HOUR_MS });
        const decoded = decodePlan(getPlanPayload(createSharedPlan(dinner)));
        const received =
          decoded.status === 'decoded' &&
          buildPlan(toHelperDinner(decoded.message, 'maya'), decoded.message.appliances);
        expect(received && listTimes(received)).toEqual(listTimes(buildPlan(dinner, [DEFAULT_OVEN])));
      }),
      { seed: 7, numRuns: 15 }
    );
  });

  it('times day-before work by the host’s time zone', () => {
    const plan = createSharedPlan();
    const getPieStart = (dayBeforeEnd: number) =>
      buildPlan(toHelperDinner({ ...plan, dayBeforeEnd }, 'sam'), plan.appliances).steps.find(
        ({ assigneeId }) => assigneeId === 'sam'
      )!.plannedStart;
    expect(getPieStart(plan.dayBeforeEnd + 3 * HOUR_MS) - getPieStart(plan.dayBeforeEnd)).toBe(3 * HOUR_MS);
  });

  it('has recipes only for the dishes that helpers work on', () => {
    const [turkey, potatoes] = createSharedPlan().dinner.dishes;
    const hasRecipe = ({ ingredients, steps }: typeof turkey) =>
      ingredients.length > 0 || steps.some((step) => step.instruction);
    expect([hasRecipe(turkey), hasRecipe(potatoes)]).toEqual([false, true]);
  });

  it('loses the fields that a sender may not set', () => {
    const plan = createSharedPlan();
    const dinner = { ...plan.dinner, sharedZoneId: 'zone', membership: {}, shoppingChecks: { salt: 1 } };
    expect(decodeUnchecked({ ...plan, dinner, isUnlocked: true })).toEqual({ status: 'decoded', message: plan });
  });
});

describe('a received plan is refused', () => {
  const faults: Record<string, (plan: SharedPlan) => unknown> = {
    'too many dishes': ({ dinner }) => (dinner.dishes = Array(MAX_DISH_COUNT + 1).fill(dinner.dishes[0])),
    'a long name': ({ dinner }) => (dinner.name = 'x'.repeat(MAX_NAME_LENGTH + 1)),
    'no guests': ({ dinner }) => (dinner.guests = 0),
    'no course': ({ dinner }) => (dinner.courses = []),
    'no appliance': (plan) => (plan.appliances = []),
    'an impossible serving time': ({ dinner }) => (dinner.serveAt = 1e300),
    'a main course at another time': ({ dinner }) => (dinner.serveAt += HOUR_MS),
    'a negative duration': (plan) => (getRoastStep(plan).durationMin = -5),
    'a roast of two days': (plan) => (getRoastStep(plan).durationMin = 2880),
    'an oven at 5,000°F': (plan) => (getRoastStep(plan).tempF = 5000),
    'a step id twice': (plan) => (getRoastStep(plan).id = plan.dinner.dishes[1].steps[0].id),
    'an id that is a property of every object': (plan) => (getRoastStep(plan).id = 'constructor'),
    'an id with a slash': ({ dinner }) => (dinner.id = '../settings'),
    'a dish in an unknown course': ({ dinner }) => (dinner.dishes[0].courseId = 'unknown'),
    'a step that started years earlier': (plan) =>
      (plan.dinner.progress.steps[getRoastStep(plan).id] = { actualStart: Date.UTC(2001, 0) }),
    'thousands of repetitions': (plan) =>
      repeatStep(plan, { durationMin: 1440, repeat: { intervalMin: 5, title: 'Stir' } }),
    'hundreds of checks': (plan) => repeatStep(plan, { isThermometerCheck: true }),
  };

  it.each(Object.keys(faults))('with %s', (fault) => {
    const plan = produce(createSharedPlan(), (draft) => void faults[fault](draft));
    expect(decodeUnchecked(plan)).toEqual({ status: 'failed', reason: 'damaged' });
  });

  it('when it is nested too deeply', () => {
    const extra = JSON.parse('['.repeat(MAX_MESSAGE_DEPTH) + ']'.repeat(MAX_MESSAGE_DEPTH));
    expect(decodeUnchecked({ ...createSharedPlan(), extra })).toEqual({ status: 'failed', reason: 'damaged' });
  });

  it('when it inflates past the limit', () => {
    expect(decodeUnchecked('x'.repeat(PLAN_LIMITS.maxJsonBytes))).toEqual({ status: 'failed', reason: 'tooLarge' });
  });

  it('when it comes from a newer version', () => {
    expect(decodeUnchecked({}, MESSAGE_VERSION + 1)).toEqual({ status: 'failed', reason: 'newerVersion' });
  });

  it('when it is arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.base64String()), (text) => decodePlan(text).status === 'failed'),
      { seed: 7 }
    );
  });
});

it('skips an unreadable progress record and keeps the others', () => {
  const progress = createProgress('phone', 'maya');
  const encoded = encodeProgress(progress);
  expect(decodeProgressRecords(['damaged', encoded.status === 'encoded' ? encoded.payload : ''])).toEqual([progress]);
});
