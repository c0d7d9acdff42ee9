import { COOK_STEP_KEY, type RecipeEntry, type Reheating } from '../catalog-entry';
import {
  buildChillStep,
  buildOvenStep,
  buildPrepStep,
  buildStandStep,
  holdAmbient,
  holdCovered,
  holdRefrigerated,
  TOOTHPICK_TEST,
} from '../step-builders';

const HOLD_IN_TOWEL = holdCovered(30, 'Wrap in a clean towel');
const BREAD_WARMING: Reheating = {
  location: 'oven',
  durationMin: 10,
  isShelfStable: true,
  instruction: 'Warm in the foil until soft and hot.',
};

export const BREADS: readonly RecipeEntry[] = [
  {
    key: 'dinner-rolls',
    name: 'Dinner rolls',
    shortName: 'rolls',
    icon: 'bread',
    category: 'bread',
    baseGuests: 12,
    servesImmediately: true,
    keywords: ['buns', 'yeast rolls'],
    tempRangeF: { min: 350, max: 400 },
    ingredients: [
      [4, 'cup', 'all-purpose flour'],
      [2.25, 'tsp', 'instant yeast'],
      [3, 'tbsp', 'sugar'],
      [1.5, 'cup', 'whole milk'],
      [6, 'tbsp', 'butter'],
      [1.5, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('knead', 'Knead the dough for the rolls', 15, {
        instruction:
          'Mix the flour, yeast, sugar and salt with the lukewarm milk and two thirds of the butter. Knead until smooth and springy.',
        tip: 'The milk should feel barely warm. Hot milk kills the yeast.',
      }),
      buildStandStep('rise', 'Let the dough rise', 60, {
        instruction: 'Cover the bowl and leave it somewhere warm until the dough has doubled.',
        hold: holdRefrigerated(6, 'Cover and refrigerate the dough'),
      }),
      buildPrepStep('shape', 'Shape the rolls', 10, {
        instruction:
          'Press the dough flat, cut it into egg-size pieces and roll each into a ball. Set them close together in a buttered pan.',
        hold: holdRefrigerated(4),
      }),
      buildStandStep('proof', 'Let the rolls rise again', 50, {
        instruction: 'Cover and leave somewhere warm until puffy and touching, such as near the stove.',
        hold: holdAmbient(20),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the rolls', 20, {
        instruction: 'Uncover and bake until golden brown on top.',
        tempF: 375,
      }),
      buildPrepStep('butter', 'Butter the rolls', 5, {
        instruction: 'Brush the hot tops with the rest of the butter.',
      }),
      buildStandStep('cool', 'Cool the rolls', 20, {
        instruction: 'Leave them in the pan, so the sides stay soft.',
        hold: HOLD_IN_TOWEL,
      }),
    ],
    reheating: BREAD_WARMING,
  },
  {
    key: 'yorkshire-pudding',
    name: 'Yorkshire pudding',
    shortName: 'Yorkshire puddings',
    icon: 'bread',
    category: 'bread',
    baseGuests: 8,
    servesImmediately: true,
    keywords: ['popovers'],
    tempRangeF: { min: 400, max: 450 },
    ingredients: [
      [1.25, 'cup', 'all-purpose flour'],
      [4, '', 'eggs'],
      [1.25, 'cup', 'whole milk'],
      [0.25, 'cup', 'vegetable oil'],
      [0.5, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('whisk', 'Whisk the Yorkshire batter', 10, {
        instruction: 'Whisk the flour, eggs, milk and salt until smooth, and pour into a pitcher.',
      }),
      buildChillStep('restBatter', 'Rest the Yorkshire batter', 30, {
        instruction: 'Cover and refrigerate. Rested batter rises higher.',
        hold: holdRefrigerated(12, 'Keep in the fridge'),
      }),
      buildOvenStep('heatFat', 'Heat the fat for the puddings', 5, {
        instruction: 'Put a teaspoon of drippings or oil in each cup of a muffin pan and heat it until it shimmers.',
        tempF: 425,
        dependsOnRoast: true,
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the Yorkshire puddings', 22, {
        instruction: 'Carefully fill each hot cup halfway with batter. Bake until tall and deep brown.',
        tip: 'Keep the door shut until they have risen and set, or they sink.',
        tempF: 425,
        hold: holdCovered(5, 'Leave uncovered in the pan'),
      }),
    ],
    reheating: {
      location: 'oven',
      durationMin: 5,
      tempRangeF: { min: 325, max: 450 },
      instruction: 'Heat uncovered until crisp again.',
    },
  },
  {
    key: 'cornbread',
    name: 'Skillet cornbread',
    shortName: 'cornbread',
    icon: 'corn',
    category: 'bread',
    baseGuests: 10,
    tempRangeF: { min: 350, max: 450 },
    ingredients: [
      [1.5, 'cup', 'cornmeal'],
      [1, 'cup', 'all-purpose flour'],
      [1, 'tbsp', 'baking powder'],
      [2, 'tbsp', 'sugar'],
      [1.5, 'cup', 'buttermilk'],
      [2, '', 'eggs'],
      [6, 'tbsp', 'butter'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('measure', 'Measure out the cornbread', 5, {
        instruction: 'Whisk the dry ingredients in one bowl, and the buttermilk and eggs in another.',
        hold: holdRefrigerated(10, 'Refrigerate the wet bowl'),
      }),
      buildPrepStep('mix', 'Mix the cornbread', 5, {
        instruction:
          'Melt the butter in an ovenproof skillet. Stir it and both bowls together, then pour the batter back into the skillet.',
        tip: 'A few lumps are fine. Overmixing makes it tough.',
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the skillet cornbread', 22, {
        instruction: 'Bake until golden and a toothpick comes out clean.',
        takeOutInstruction: TOOTHPICK_TEST,
        tempF: 425,
        hold: holdCovered(20, 'Cover with a clean towel'),
      }),
    ],
    reheating: BREAD_WARMING,
  },
  {
    key: 'buttermilk-biscuits',
    name: 'Buttermilk biscuits',
    shortName: 'biscuits',
    icon: 'bread',
    category: 'bread',
    baseGuests: 10,
    servesImmediately: true,
    tempRangeF: { min: 375, max: 450 },
    ingredients: [
      [3, 'cup', 'all-purpose flour'],
      [4, 'tsp', 'baking powder'],
      [0.75, 'cup', 'butter'],
      [1.25, 'cup', 'buttermilk'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Cut out the biscuits', 15, {
        instruction:
          'Grate the cold butter into the dry ingredients and stir in the buttermilk. Pat an inch thick, fold and pat out twice more, then cut and set them close together in a pan.',
        tip: 'Press the cutter straight down. Twisting seals the edges and stops the rise.',
        hold: holdRefrigerated(6),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the biscuits', 15, {
        instruction: 'Bake until tall and golden.',
        tempF: 425,
        hold: holdCovered(20, 'Wrap in a clean towel'),
      }),
    ],
    airFryer: {
      durationMin: 20,
      tempF: 350,
      instruction: 'Air-fry in two batches, about 10 minutes each, until golden.',
    },
    reheating: BREAD_WARMING,
  },
  {
    key: 'garlic-bread',
    name: 'Garlic bread',
    shortName: 'garlic bread',
    icon: 'bread',
    category: 'bread',
    baseGuests: 8,
    servesImmediately: true,
    tempRangeF: { min: 325, max: 450 },
    ingredients: [
      [1, 'loaf', 'French bread'],
      [0.5, 'cup', 'butter'],
      [4, 'clove', 'garlic'],
      [4, 'sprig', 'fresh parsley'],
    ],
    steps: [
      buildPrepStep('prepare', 'Butter the garlic bread', 10, {
        instruction:
          'Slice the loaf almost through. Mash the butter with the chopped garlic and parsley, spread it in the cuts and wrap in foil.',
        hold: holdRefrigerated(12, 'Refrigerate in the foil'),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the garlic bread', 15, {
        instruction: 'Bake in the foil, opening it for the last few minutes.',
        tempF: 375,
        hold: holdCovered(20, 'Close the foil'),
      }),
    ],
    airFryer: {
      durationMin: 6,
      tempF: 350,
      instruction: 'Unwrap, cut to fit the basket and air-fry until the edges are crisp.',
    },
    reheating: {
      location: 'stovetop',
      durationMin: 5,
      instruction: 'Pull the slices apart and toast them in a wide skillet over medium heat, turning once.',
    },
  },
];
