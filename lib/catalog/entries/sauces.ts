import { COOK_STEP_KEY, type RecipeEntry } from '../catalog-entry';
import {
  buildChillStep,
  buildPrepStep,
  buildSimmerStep,
  buildStoveStep,
  holdHeated,
  holdRefrigerated,
} from '../step-builders';

const HOLD_COLD = holdRefrigerated(12, 'Keep in the fridge');

export const SAUCES: readonly RecipeEntry[] = [
  {
    key: 'gravy',
    name: 'Gravy',
    shortName: 'gravy',
    icon: 'gravy',
    category: 'sauce',
    baseGuests: 10,
    keywords: ['pan gravy', 'drippings'],
    ingredients: [
      [6, 'tbsp', 'butter'],
      [6, 'tbsp', 'all-purpose flour'],
      [4, 'cup', 'chicken broth'],
      [0, '', 'salt'],
      [0, '', 'black pepper'],
    ],
    steps: [
      buildStoveStep(COOK_STEP_KEY, 'Make the gravy', 15, {
        instruction:
          'Stir the flour into the melted butter until it smells nutty. Slowly whisk in the broth and any pan drippings, with their fat spooned off. Simmer until it coats a spoon, then season.',
        tip: 'Lumpy? Pour it through a sieve. Too thick? Add a splash of broth.',
        dependsOnRoast: true,
        hold: holdHeated(60),
      }),
    ],
    reheating: {
      location: 'stovetop',
      durationMin: 10,
      instruction:
        'Bring to a rolling boil, whisking now and then. Stir in any juices from the roast once it has passed its check.',
    },
  },
  {
    key: 'cranberry-sauce',
    name: 'Cranberry sauce',
    shortName: 'cranberry sauce',
    icon: 'berries',
    category: 'sauce',
    baseGuests: 12,
    ingredients: [
      [24, 'oz', 'cranberries'],
      [1.5, 'cup', 'sugar'],
      [1, 'cup', 'orange juice'],
    ],
    steps: [
      buildPrepStep('prepare', 'Rinse the cranberries', 5, {
        instruction:
          'Rinse the berries, pick out any soft ones and put the rest in a saucepan with the sugar and juice.',
        hold: holdRefrigerated(8),
      }),
      buildSimmerStep(COOK_STEP_KEY, 'Simmer the cranberry sauce', 15, {
        instruction: 'Bring to a boil, then simmer until most of the berries have burst, stirring now and then.',
        tip: 'It looks runny now, and sets as it chills.',
      }),
      buildChillStep('chill', 'Chill the cranberry sauce', 120, {
        instruction: 'Pour into a shallow bowl and refrigerate.',
        hold: HOLD_COLD,
      }),
    ],
    microwave: {
      durationMin: 12,
      instruction: 'Microwave in a large covered bowl, stirring twice, until most of the berries have burst.',
    },
    keepsOvernight: true,
  },
  {
    key: 'horseradish-cream',
    name: 'Horseradish cream',
    shortName: 'horseradish cream',
    icon: 'gravy',
    category: 'sauce',
    baseGuests: 8,
    ingredients: [
      [1, 'cup', 'sour cream'],
      [0.25, 'cup', 'prepared horseradish'],
      [1, 'tbsp', 'Dijon mustard'],
      [0, '', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Mix the horseradish cream', 5, {
        instruction: 'Stir everything together. Taste, and add more horseradish if you like it hot.',
      }),
      buildChillStep('chill', 'Chill the horseradish cream', 120, {
        instruction: 'Cover and refrigerate so the flavors blend.',
        hold: HOLD_COLD,
      }),
    ],
    keepsOvernight: true,
  },
  {
    key: 'applesauce',
    name: 'Applesauce',
    shortName: 'applesauce',
    icon: 'apple',
    category: 'sauce',
    baseGuests: 8,
    ingredients: [
      [6, '', 'apples'],
      [0.5, 'cup', 'apple cider'],
      [2, 'tbsp', 'sugar'],
      [0.5, 'tsp', 'ground cinnamon'],
    ],
    steps: [
      buildPrepStep('prepare', 'Peel the apples for the sauce', 10, {
        instruction: 'Peel, core and chop the apples, and toss them in a saucepan with everything else.',
        hold: holdRefrigerated(4),
      }),
      buildSimmerStep(COOK_STEP_KEY, 'Simmer the applesauce', 20, {
        instruction: 'Cover and simmer until the apples collapse, then crush them with a fork.',
      }),
      buildChillStep('chill', 'Chill the applesauce', 60, {
        instruction: 'Spoon into a shallow bowl and refrigerate.',
        hold: HOLD_COLD,
      }),
    ],
    microwave: { durationMin: 10, instruction: 'Microwave in a covered bowl until soft, then crush with a fork.' },
    keepsOvernight: true,
  },
  {
    key: 'mint-sauce',
    name: 'Mint sauce',
    shortName: 'mint sauce',
    icon: 'greens',
    category: 'sauce',
    baseGuests: 8,
    keywords: ['for lamb'],
    ingredients: [
      [1, 'bunch', 'fresh mint'],
      [2, 'tbsp', 'sugar'],
      [0.25, 'cup', 'cider vinegar'],
    ],
    steps: [
      buildPrepStep('prepare', 'Make the mint sauce', 10, {
        instruction:
          'Chop the mint leaves finely with the sugar. Barely cover with boiling water, then stir in the vinegar.',
      }),
      buildChillStep('chill', 'Chill the mint sauce', 60, {
        instruction: 'Cover and refrigerate while it steeps.',
        hold: HOLD_COLD,
      }),
    ],
    keepsOvernight: true,
  },
];
