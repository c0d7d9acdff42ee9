import { createSequentialIds } from '@/dev/sequential-ids';

import { createDinner, DEFAULT_OVEN, dishSchema } from '../model';
import { buildPlan, getHold, getWaitPoints } from '../scheduling';
import { createImportedDish } from './create-dish';
import { createRecipeDraft } from './create-draft';
import { saveDraftStep, setDraftWeight, type RecipeDraft } from './draft';
import { parseRecipeText } from './parse-recipe';

const createId = createSequentialIds('id');
const dinner = createDinner({ name: 'Dinner', serveAt: new Date(2027, 10, 25, 16).getTime(), createId });

function createDraft(ingredients: string[], ...steps: string[]) {
  const text = ['Family dish', 'Ingredients', ...ingredients, 'Method', ...steps].join('\n');
  return createRecipeDraft(parseRecipeText(text)!, { guests: 8, createId });
}

function buildDish(draft: RecipeDraft) {
  const result = createImportedDish(draft, { dinner, ovenId: DEFAULT_OVEN.id, createId });
  if (result.status === 'refused') throw new Error(result.message);
  return result.value;
}

function listSteps(draft: RecipeDraft) {
  return buildDish(draft).steps.map((step) => (step.isThermometerCheck ? step.targetTempF : step.location));
}

describe('the steps of a draft', () => {
  it('passes a preheat on to the baking step', () => {
    const { steps } = createDraft([], 'Preheat the oven to 375°F.', 'Mix the batter.', 'Bake 25 minutes.');
    expect(steps).toMatchObject([
      { location: 'counter', tempF: undefined },
      { tempF: 375, durationMin: 25 },
    ]);
  });

  it('keeps the work that shares a sentence with the preheat', () => {
    const { steps } = createDraft([], 'Heat the oven to 375°F and butter a pan.', 'Bake 25 minutes.');
    expect(steps[0]).toMatchObject({ instruction: 'Butter a pan.', location: 'counter' });
  });

  it('gives a later baking step the last setting', () => {
    const { steps } = createDraft(
      [],
      'Bake at 425°F for 15 minutes, then lower to 350°F and bake 30 minutes.',
      'Bake 5 minutes more.'
    );
    expect(steps.map((step) => step.tempF)).toEqual([425, 350, 350]);
  });

  it('splits a paragraph by where the food is', () => {
    const { steps } = createDraft(
      [],
      'Simmer the pears 20 minutes. Fill the crust. Bake at 350 for 40 minutes, then cool 1 hour.'
    );
    expect(steps.map(({ location, durationMin, passive }) => [location, durationMin, passive])).toEqual([
      ['stovetop', 20, true],
      ['counter', 3, false],
      ['oven', 40, true],
      ['counter', 60, true],
    ]);
  });

  it('plans the long end of a range and says when to start checking', () => {
    const [step] = createDraft([], 'Bake at 350°F for 45 to 55 minutes, until the center reads 165°F.').steps;
    expect(step).toMatchObject({
      durationMin: 55,
      tempF: 350,
      instruction: expect.stringContaining('Start checking at 45 min'),
    });
  });

  it.each([
    ['Air fry at 390°F for 12 minutes.', 'airFryer'],
    ['Microwave for 2 minutes.', 'microwave'],
    ['Cover and chill 1 hour.', 'fridge'],
    ['Put the roast on a baking sheet.', 'counter'],
    ['While the pie bakes, whip the cream.', 'counter'],
  ])('places %j in its appliance', (text, location) => {
    expect(createDraft([], text).steps[0]?.location).toBe(location);
  });

  it('continues in the air fryer that was preheated', () => {
    const { steps } = createDraft([], 'Preheat the air fryer.', 'Cook at 390°F for 10 minutes.');
    expect(steps).toMatchObject([{ location: 'airFryer', tempF: 390 }]);
  });

  it('plans no time for an alternative method', () => {
    const { steps } = createDraft([], 'Simmer 30 minutes.', 'If you prefer, bake at 350°F for 1 hour.');
    expect(steps).toMatchObject([{ durationMin: 30, instruction: expect.stringContaining('If you prefer') }]);
  });

  it('plans the first case when all of the cooking is conditional', () => {
    const { steps } = createDraft([], 'If stuffed, roast at 325°F for 4 hours. If not, roast 3 hours.');
    expect(steps).toMatchObject([{ durationMin: 240, tempF: 325 }]);
  });

  it('gives each step a short title', () => {
    const { steps } = createDraft([], 'In a large bowl, whisk the eggs with the milk.', 'Bake at 350 for 40 minutes.');
    expect(steps.map((step) => step.title)).toEqual(['Whisk the eggs', 'Bake the dish']);
  });

  it('marks a guessed time', () => {
    const { steps } = createDraft([], 'Peel the pears.', 'Poach them 20 minutes.');
    expect(steps.map((step) => step.isTimeGuessed)).toEqual([true, false]);
  });

  it('refuses a baking step without a time until the cook gives one', () => {
    const draft = createDraft([], 'Bake at 350°F until golden.');
    const [step] = draft.steps;
    expect(() => buildDish(draft)).toThrow('“Bake the dish” needs a time.');
    expect(buildDish(saveDraftStep(draft, step.id, { ...step, durationMin: 20 })).steps[0]?.durationMin).toBe(20);
  });

  it('refuses a baking step without a temperature', () => {
    expect(() => buildDish(createDraft([], 'Bake 20 minutes.'))).toThrow('needs a temperature');
  });

  it('times a rate with the weight of the meat', () => {
    const draft = createDraft(['1 (12-pound) turkey', '1 lb butter'], 'Roast at 325°F for 15 minutes per pound.');
    expect(draft.steps[0]?.durationMin).toBe(180);
    expect(setDraftWeight(draft, 16).steps[0]?.durationMin).toBe(240);
  });

  it('converts a metric rate with extra time', () => {
    const draft = createDraft(['2 kg leg of lamb'], 'Roast at 180C for 20 minutes per 500g plus 20 minutes.');
    expect(draft.steps[0]?.durationMin).toBe(100);
  });

  it('leaves a rate without a weight open', () => {
    expect(createDraft(['1 ham'], 'Bake at 325°F for 15 minutes a pound.').steps[0]?.durationMin).toBeUndefined();
  });
});

describe('the thermometer check', () => {
  it.each([
    ['1 whole chicken', 165],
    ['1 lb ground turkey', 165],
    ['1 lb ground beef', 160],
    ['500 g pork mince', 160],
    ['6 pork sausages', 160],
    ['4 lb pork loin', 145],
    ['1 fully cooked spiral-sliced ham', 145],
    ['1 standing rib roast', 145],
  ])('follows the cooking of %j at %i°F', (ingredient, targetF) => {
    expect(listSteps(createDraft([ingredient], 'Roast at 350°F for 1 hour.'))).toEqual(['oven', targetF]);
  });

  it.each([
    '2 cups chicken broth',
    '1 cup beef or vegetable stock',
    '1/4 cup bacon bits',
    '1 can cream of chicken soup',
    '2 tbsp duck fat',
    '1 cup diced ham',
    '2 ribs celery',
  ])('is not added for %j', (ingredient) => {
    expect(listSteps(createDraft([ingredient], 'Bake at 350°F for 1 hour.'))).toEqual(['oven']);
  });

  it('is added when only the method names the meat', () => {
    expect(listSteps(createDraft([], 'Roast the turkey at 325°F for 3 hours.'))).toEqual(['oven', 165]);
  });

  it('comes before the rest and the gravy', () => {
    const draft = createDraft(
      ['1 turkey'],
      'Roast at 325°F for 3 hours.',
      'Let the turkey rest 30 minutes.',
      'Simmer the turkey drippings 10 minutes for gravy.'
    );
    expect(listSteps(draft)).toEqual(['oven', 165, 'counter', 'stovetop']);
  });

  it('follows the meat when a side dish uses the oven', () => {
    const draft = createDraft(
      ['4 chicken thighs'],
      'Roast the potatoes at 400°F for 40 minutes.',
      'Fry the chicken 8 minutes a side.'
    );
    expect(listSteps(draft)).toEqual(['oven', 'stovetop', 165]);
  });

  it('is repeated for meat that is cooked the day before and reheated', () => {
    const draft = createDraft(
      ['4 lb brisket'],
      'Bake the brisket at 325°F for 4 hours.',
      'Refrigerate overnight.',
      'Reheat at 325°F for 45 minutes.'
    );
    expect(listSteps(draft)).toEqual(['oven', 145, 'fridge', 'oven', 165]);
  });

  it('is added to baked dressing', () => {
    const draft = createDraft(['1 loaf bread'], 'Bake at 350°F for 45 minutes.');
    expect(listSteps({ ...draft, name: 'Sage dressing' })).toEqual(['oven', 165]);
  });
});

describe('waits', () => {
  const WELLINGTON = [
    'Season the beef.',
    'Sear the beef 5 minutes.',
    'Chill 30 minutes.',
    'Bake at 400°F for 35 minutes.',
  ];

  it('allows none between the first heat and the check', () => {
    expect(getWaitPoints(buildDish(createDraft(['3 lb beef'], ...WELLINGTON)))).toEqual([
      true,
      false,
      false,
      false,
      true,
    ]);
  });

  it('keeps raw food in the refrigerator', () => {
    expect(getHold(buildDish(createDraft(['3 lb beef'], ...WELLINGTON)), 0).kind).toBe('refrigerated');
  });

  it('keeps a chilled dish in the refrigerator', () => {
    const dish = buildDish(createDraft([], 'Simmer the custard 10 minutes.', 'Chill 2 hours.', 'Top with berries.'));
    expect(getHold(dish, 2).kind).toBe('refrigerated');
  });

  it('moves a long wait of raw meat into the refrigerator', () => {
    const draft = createDraft(['1 chicken'], 'Salt the chicken and let it sit 4 hours.', 'Roast at 400°F for 1 hour.');
    expect(draft.steps[0]?.location).toBe('fridge');
  });

  it('plans an overnight step, and the work before it, for the evening before', () => {
    const draft = createDraft([], 'Mix the dough.', 'Refrigerate overnight.', 'Bake at 375°F for 20 minutes.');
    const plan = buildPlan({ ...dinner, dishes: [buildDish(draft)] }, [DEFAULT_OVEN]);
    const starts = plan.steps.filter(({ kind }) => kind === 'recipe').map(({ plannedStart }) => new Date(plannedStart));
    expect(starts.map((start) => [start.getDate(), start.getHours()])).toEqual([
      [24, 20],
      [24, 20],
      [25, 15],
    ]);
  });

  it('splits a wait of several days into steps of at most a day', () => {
    const dish = buildDish(createDraft(['1 turkey'], 'Brine for 3 days.', 'Roast at 325°F for 3 hours.'));
    expect(dish.steps.filter(({ phase }) => phase === 'dayBefore').map((step) => step.durationMin)).toEqual([
      1440, 1440, 720,
    ]);
  });

  it('refrigerates a dish that the cook moves to the day before', () => {
    const draft = createDraft([], 'Simmer the soup 30 minutes.');
    const [step] = draft.steps;
    const movedDraft = saveDraftStep(draft, step.id, { ...step, durationMin: 30, phase: 'dayBefore' });
    expect(listSteps(movedDraft)).toEqual(['stovetop', 'fridge']);
  });

  it('leaves long cooking on the serving day', () => {
    const draft = createDraft(['4 lb pork shoulder'], 'Cook in the slow cooker for 9 hours.');
    expect(draft.steps).toMatchObject([{ phase: 'servingDay', durationMin: 540, passive: true }]);
  });
});

describe('the dish', () => {
  it('is valid to store', () => {
    expect(dishSchema.safeParse(buildDish(createDraft(['1 duck'], 'Roast at 350°F for 2 hours.'))).success).toBe(true);
  });

  it('keeps the food in a title that is too long', () => {
    const title = 'Aunt Wilhelmina’s extraordinarily crisp apple-cider-brined heritage turkey with sage';
    const recipe = { ...parseRecipeText('Roast at 325°F for 3 hours.')!, title };
    const dish = buildDish(createRecipeDraft(recipe, { guests: 8, createId }));
    expect([dish.name, dish.shortName]).toEqual(['Extraordinarily crisp apple-cider-brined heritage turkey', 'turkey']);
  });

  it('takes the yield as its base guest count', () => {
    expect(buildDish(createDraft(['Serves 4', '2 eggs'], 'Boil the eggs 10 minutes.')).baseGuests).toBe(4);
  });

  it('takes the guests of the dinner, marked as a guess, without a yield', () => {
    expect(createDraft(['2 eggs'], 'Boil the eggs 10 minutes.')).toMatchObject({ baseGuests: 8, isYieldGuessed: true });
  });
});
