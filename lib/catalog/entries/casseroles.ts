import { COOK_STEP_KEY, type RecipeEntry, type Reheating } from '../catalog-entry';
import {
  buildOvenStep,
  buildPrepStep,
  buildSimmerStep,
  buildStoveStep,
  describeTargetTemp,
  holdCovered,
  holdRefrigerated,
} from '../step-builders';

const CASSEROLE_RANGE_F = { min: 325, max: 400 };
const CASSEROLE_REHEATING: Reheating = {
  location: 'oven',
  durationMin: 30,
  instruction: 'Cover with foil and heat through, uncovering for the last few minutes.',
};
const EGG_CASSEROLE_REHEATING: Reheating = { ...CASSEROLE_REHEATING, needsCheck: true };

export const CASSEROLES: readonly RecipeEntry[] = [
  {
    key: 'green-bean-casserole',
    name: 'Green bean casserole',
    shortName: 'green bean casserole',
    icon: 'bean',
    category: 'side',
    baseGuests: 12,
    tempRangeF: CASSEROLE_RANGE_F,
    ingredients: [
      [4, 'can', 'cut green beans (14.5 oz)'],
      [2, 'can', 'cream of mushroom soup (10.5 oz)'],
      [1, 'cup', 'whole milk'],
      [2, 'tsp', 'soy sauce'],
      [6, 'oz', 'crispy fried onions'],
      [0.5, 'tsp', 'black pepper'],
    ],
    steps: [
      buildPrepStep('prepare', 'Mix the green bean casserole', 10, {
        instruction:
          'Drain the beans. Stir them with the soup, milk, soy sauce, pepper and half the fried onions in a baking dish.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the green bean casserole', 25, {
        instruction: 'Bake uncovered until it bubbles and the center reads 165°F.',
        tempF: 350,
      }),
      buildOvenStep('brown', 'Top the green beans with onions', 5, {
        instruction: 'Stir, scatter the rest of the fried onions on top and bake until they are golden.',
        tip: 'The onions go on last because they burn quickly.',
        tempF: 350,
        hold: holdCovered(20, 'Cover loosely with foil'),
      }),
    ],
    microwave: {
      durationMin: 16,
      instruction:
        'Microwave covered, stirring twice, until the center reads 165°F. Top with the rest of the fried onions.',
    },
    reheating: {
      location: 'stovetop',
      durationMin: 15,
      instruction: 'Spoon into a wide pot with a splash of milk and warm over medium-low heat, stirring now and then.',
    },
  },
  {
    key: 'sweet-potato-casserole',
    name: 'Sweet potato casserole',
    shortName: 'sweet potato casserole',
    icon: 'casserole',
    category: 'side',
    baseGuests: 12,
    keywords: ['yams', 'pecan'],
    tempRangeF: CASSEROLE_RANGE_F,
    ingredients: [
      [4, 'lb', 'sweet potatoes'],
      [0.5, 'cup', 'butter'],
      [0.5, 'cup', 'whole milk'],
      [2, '', 'eggs'],
      [0.75, 'cup', 'brown sugar'],
      [1, 'tsp', 'ground cinnamon'],
      [1, 'cup', 'pecans'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Peel the sweet potatoes', 10, {
        instruction: 'Peel the sweet potatoes and cut them into even chunks.',
        hold: holdRefrigerated(12, 'Refrigerate in cold water'),
      }),
      buildSimmerStep('boil', 'Boil the sweet potatoes', 25, {
        instruction: 'Cover with water, bring to a boil and simmer until very soft.',
        hold: holdCovered(30, 'Drain and cover the pot'),
      }),
      buildPrepStep('assemble', 'Assemble the sweet potato casserole', 10, {
        instruction:
          'Drain the sweet potatoes. Mash with the butter, milk, cinnamon, salt and half the sugar, then beat in the eggs. Spread in a dish and top with the chopped pecans and the rest of the sugar.',
        tip: 'Add the eggs last, once the milk has cooled the mash, so they do not scramble.',
        hold: holdRefrigerated(10),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the sweet potato casserole', 30, {
        instruction: 'Bake uncovered until the top is browned and the center reads 165°F.',
        takeOutInstruction: describeTargetTemp(165),
        tempF: 350,
        hold: holdCovered(30),
      }),
    ],
    microwave: {
      durationMin: 15,
      instruction: 'Microwave uncovered, turning the dish twice, until the center reads 165°F.',
    },
    reheating: EGG_CASSEROLE_REHEATING,
  },
  {
    key: 'macaroni-and-cheese',
    name: 'Macaroni and cheese',
    shortName: 'mac and cheese',
    icon: 'cheese',
    category: 'side',
    baseGuests: 10,
    keywords: ['mac and cheese', 'pasta'],
    tempRangeF: CASSEROLE_RANGE_F,
    ingredients: [
      [1, 'lb', 'elbow macaroni'],
      [6, 'tbsp', 'butter'],
      [6, 'tbsp', 'all-purpose flour'],
      [5, 'cup', 'whole milk'],
      [1, 'lb', 'cheddar cheese'],
      [1, 'tbsp', 'Dijon mustard'],
      [1, 'cup', 'breadcrumbs'],
      [2, 'tsp', 'salt'],
    ],
    steps: [
      buildSimmerStep('boil', 'Boil the macaroni', 20, {
        instruction:
          'Bring salted water to a boil and cook the macaroni two minutes less than the box says. Drain and rinse.',
        hold: holdRefrigerated(8),
      }),
      buildStoveStep('sauce', 'Make the cheese sauce', 15, {
        instruction:
          'Cook the flour in the butter for a minute, whisk in the milk and simmer until thick. Off the heat, add the grated cheese, mustard and macaroni. Pour into a dish and top with breadcrumbs.',
        tip: 'Cheese turns grainy if it boils.',
        hold: holdRefrigerated(10),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the mac and cheese', 30, {
        instruction: 'Bake uncovered until golden, bubbling and 165°F in the center.',
        takeOutInstruction: describeTargetTemp(165),
        tempF: 350,
        hold: holdCovered(20),
      }),
    ],
    microwave: {
      durationMin: 12,
      instruction: 'Microwave covered, turning the dish twice, until the center reads 165°F.',
    },
    reheating: {
      location: 'stovetop',
      durationMin: 15,
      instruction: 'Spoon into a pot with a good splash of milk and warm over low heat, stirring now and then.',
    },
  },
  {
    key: 'corn-pudding',
    name: 'Corn pudding',
    shortName: 'corn pudding',
    icon: 'corn',
    category: 'side',
    baseGuests: 10,
    keywords: ['corn casserole', 'spoon bread'],
    tempRangeF: { min: 325, max: 375 },
    ingredients: [
      [1, 'lb', 'frozen corn'],
      [2, 'can', 'cream-style corn (15 oz)'],
      [4, '', 'eggs'],
      [0.5, 'cup', 'whole milk'],
      [4, 'tbsp', 'butter'],
      [0.25, 'cup', 'cornstarch'],
      [2, 'tbsp', 'sugar'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Mix the corn pudding', 10, {
        instruction:
          'Whisk the eggs, milk, melted butter, cornstarch, sugar and salt. Stir in both kinds of corn and pour into a buttered dish.',
        hold: holdRefrigerated(10),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the corn pudding', 50, {
        instruction: 'Stir once, then bake uncovered until golden, just set and 165°F in the center.',
        takeOutInstruction: describeTargetTemp(165),
        tempF: 350,
        hold: holdCovered(20),
      }),
    ],
    microwave: {
      durationMin: 20,
      instruction: 'Microwave at 70% power, stirring after 5 minutes, until set and 165°F in the center.',
    },
    reheating: EGG_CASSEROLE_REHEATING,
  },
  {
    key: 'cauliflower-gratin',
    name: 'Cauliflower gratin',
    shortName: 'cauliflower gratin',
    icon: 'cheese',
    category: 'side',
    baseGuests: 8,
    keywords: ['cauliflower cheese'],
    tempRangeF: { min: 325, max: 425 },
    ingredients: [
      [2, 'head', 'cauliflower'],
      [4, 'tbsp', 'butter'],
      [0.25, 'cup', 'all-purpose flour'],
      [3, 'cup', 'whole milk'],
      [8, 'oz', 'cheddar cheese'],
      [0.5, 'cup', 'breadcrumbs'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Cut up the cauliflower', 10, {
        instruction: 'Trim off the leaves and cut the heads into large florets.',
        hold: holdRefrigerated(12),
      }),
      buildSimmerStep('boil', 'Parboil the cauliflower', 15, {
        instruction: 'Bring salted water to a boil, cook the florets for five minutes and drain very well.',
        hold: holdRefrigerated(8),
      }),
      buildStoveStep('sauce', 'Make the sauce for the cauliflower', 10, {
        instruction:
          'Cook the flour in the butter for a minute, whisk in the milk and simmer until thick. Add the grated cheese, pour over the florets in a dish and top with breadcrumbs.',
        hold: holdRefrigerated(10),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the cauliflower gratin', 30, {
        instruction: 'Bake uncovered until browned, bubbling and 165°F in the center.',
        takeOutInstruction: describeTargetTemp(165),
        tempF: 375,
        hold: holdCovered(20),
      }),
    ],
    microwave: { durationMin: 12, instruction: 'Microwave uncovered until bubbling and 165°F in the center.' },
    reheating: CASSEROLE_REHEATING,
  },
];
