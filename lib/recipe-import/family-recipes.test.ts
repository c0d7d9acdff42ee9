import { createSequentialIds } from '@/dev/sequential-ids';

import { listThermometerChecks } from './create-dish';
import { createRecipeDraft } from './create-draft';
import { parseRecipeText } from './parse-recipe';

function createDraft(ingredient: string, steps: string[]) {
  const text = ['Family dish', 'Ingredients', ingredient, 'Method', ...steps].join('\n');
  return createRecipeDraft(parseRecipeText(text)!, { guests: 8, createId: createSequentialIds('id') });
}

/** The source text of each step that a thermometer check follows. */
function listCheckedSteps(ingredient: string, steps: string[]) {
  const draft = createDraft(ingredient, steps);
  return listThermometerChecks(draft).map(
    ({ afterStepId }) => draft.steps.find(({ id }) => id === afterStepId)?.sourceText
  );
}

describe('the thermometer check precedes', () => {
  it.each([
    ['a pan sauce', 'Fry the chicken 12 minutes and set aside.', 'Add the cream and simmer 5 minutes.'],
    [
      'a side dish in the oven',
      'Roast the chicken at 400 for 1 hour.',
      'Return the potatoes to the oven for 15 minutes.',
    ],
    ['a side dish on a burner', 'Simmer the chicken 20 minutes.', 'Boil the noodles 8 minutes.'],
    ['a sauce in another pot', 'Slow cook the chicken 6 hours.', 'Pour the liquid into a saucepan and boil 5 minutes.'],
    ['a giblet sauce', 'Roast the chicken at 400 for 1 hour.', 'Add the neck meat to the stock and boil 5 minutes.'],
    ['a gravy that names the meat', 'Roast the chicken at 400 for 1 hour.', 'Simmer the chicken gravy 30 minutes.'],
  ])('%s', (_laterWork, meatStep, laterStep) => {
    expect(listCheckedSteps('1 chicken', [meatStep, laterStep])).toEqual([meatStep]);
  });
});

describe('the thermometer check follows', () => {
  it.each([
    [
      'the baking after a sear and a rest',
      ['Sear the beef 4 minutes.', 'Rest 15 minutes.'],
      'Bake at 425 for 40 minutes.',
    ],
    ['the simmer of browned meat', ['Brown the beef 6 minutes.'], 'Add the tomatoes and simmer 15 minutes.'],
    [
      'the return of the meat to its pot',
      ['Brown the beef 6 minutes and set aside.', 'Cook the vegetables 5 minutes.'],
      'Return everything to the pot and simmer 20 minutes.',
    ],
    ['a long stew that does not name the meat', ['Brown the beef 6 minutes and set aside.'], 'Simmer 2 hours.'],
    [
      'pan work that has no cooking verb',
      ['Roast the squash at 400 for 30 minutes.'],
      'Stir the beef around the pan until no longer pink, 8 minutes.',
    ],
  ])('%s', (_lastCooking, earlierSteps, lastStep) => {
    expect(listCheckedSteps('2 lb beef', [...earlierSteps, lastStep])).toEqual([lastStep]);
  });
});

describe('the steps of a terse method', () => {
  it.each([
    [
      'Roast at 450 for 20 minutes, then at 325 for 1 hour.',
      [
        ['oven', 20, 450],
        ['oven', 60, 325],
      ],
    ],
    [
      'Start at 425 for 30 minutes and then 2 hours at 325.',
      [
        ['oven', 30, 425],
        ['oven', 120, 325],
      ],
    ],
    [
      'Reheat covered at 350 for 45 minutes. Boil the juices 10 minutes.',
      [
        ['oven', 45, 350],
        ['stovetop', 10, undefined],
      ],
    ],
    ['Brown sausage 8 min.', [['stovetop', 8, undefined]]],
    ['Reduce for 8 minutes.', [['stovetop', 8, undefined]]],
    ['Bake at 350 for 15 minutes. The tops will begin to brown.', [['oven', 15, 350]]],
  ])('gives the location, time and setting of %j', (text, expected) => {
    const { steps } = createDraft('1 onion', [text]);
    expect(steps.map(({ location, durationMin, tempF }) => [location, durationMin, tempF])).toEqual(expected);
  });

  it('plans work after an overnight wait for the serving day', () => {
    const { steps } = createDraft('1 onion', ['Refrigerate overnight.', 'Next day, skim the fat.']);
    expect(steps.map(({ phase }) => phase)).toEqual(['dayBefore', 'servingDay']);
  });

  it.each([
    ['In a saucepan simmer the honey for 5 minutes.', 'Simmer the honey'],
    ['Rub the squash all over with butter.', 'Rub the squash'],
  ])('titles %j as %j', (text, title) => {
    expect(createDraft('1 onion', [text]).steps[0]?.title).toBe(title);
  });
});
