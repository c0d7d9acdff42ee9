import { COOK_STEP_KEY, type CatalogStep, type RecipeEntry, type Reheating } from '../catalog-entry';
import {
  buildCheckStep,
  buildOvenStep,
  buildPrepStep,
  buildStandStep,
  buildStoveStep,
  holdAmbient,
  holdCovered,
  holdRefrigerated,
  moveToDayBefore,
  TOOTHPICK_TEST,
} from '../step-builders';

const DRESSING_TEMP_F = 350;
const DRESSING_REHEATING: Reheating = {
  location: 'oven',
  durationMin: 30,
  needsCheck: true,
  instruction: 'Sprinkle with a little broth or water, cover with foil and heat through.',
};

/** Mixing is no pause point, because wet and dry parts are safe to combine only just before baking. */
function buildBakingSteps(shortName: string, mixInstruction: string): CatalogStep[] {
  return [
    buildPrepStep('mix', `Mix the ${shortName}`, 5, {
      instruction: `${mixInstruction} Spoon it loosely into a buttered dish.`,
      tip: 'Mix only just before baking. It should be as moist as a wrung-out sponge.',
    }),
    buildOvenStep(COOK_STEP_KEY, `Bake the ${shortName}`, 40, {
      instruction: 'Bake uncovered until the top is golden and the middle is set.',
      tempF: DRESSING_TEMP_F,
    }),
    buildCheckStep(`Check the ${shortName} for 165°F`, {
      instruction: 'It must read 165°F in the center. If it reads lower, keep baking and add time.',
      tempF: DRESSING_TEMP_F,
      targetTempF: 165,
      probeLocation: 'in the center',
      hold: holdCovered(30),
    }),
  ];
}

export const DRESSINGS: readonly RecipeEntry[] = [
  {
    key: 'cornbread-dressing',
    name: 'Cornbread dressing',
    shortName: 'dressing',
    icon: 'corn',
    category: 'side',
    baseGuests: 12,
    keywords: ['stuffing', 'southern'],
    tempRangeF: { min: 325, max: 400 },
    ingredients: [
      [2, 'cup', 'cornmeal'],
      [1, 'cup', 'all-purpose flour'],
      [1, 'tbsp', 'baking powder'],
      [2, 'cup', 'buttermilk'],
      [4, '', 'eggs'],
      [0.75, 'cup', 'butter'],
      [2, '', 'onions'],
      [4, 'stalk', 'celery'],
      [10, '', 'fresh sage leaves'],
      [4, 'cup', 'chicken broth'],
      [2, 'tsp', 'salt'],
    ],
    steps: [
      ...moveToDayBefore([
        buildPrepStep('mixCornbread', 'Mix the cornbread for the dressing', 10, {
          instruction:
            'Whisk the cornmeal, flour, baking powder and salt. Stir in the buttermilk, half the eggs and a third of the butter, melted. Pour into a greased pan.',
        }),
        buildOvenStep('bakeCornbread', 'Bake the cornbread', 25, {
          instruction: 'Bake until golden and a toothpick comes out clean.',
          takeOutInstruction: TOOTHPICK_TEST,
          tempF: 425,
          foodName: 'cornbread',
        }),
        buildStandStep('coolCornbread', 'Cool the cornbread', 20, {
          instruction: 'Leave it in the pan until you can handle it.',
          hold: holdAmbient(240, 'Leave on the counter'),
        }),
        buildPrepStep('crumble', 'Crumble the cornbread', 5, {
          instruction: 'Crumble it into a large bowl and leave it under a clean towel until you mix the dressing.',
          tip: 'Slightly stale crumbs soak up the broth without turning to mush.',
        }),
      ]),
      buildStoveStep('soften', 'Soften the onion and celery', 15, {
        instruction: 'Chop the onions, celery and sage, and cook them gently in the rest of the butter until soft.',
        hold: holdRefrigerated(10, 'Refrigerate the onion and celery'),
      }),
      ...buildBakingSteps(
        'dressing',
        'Beat the remaining eggs into the broth, then fold with the vegetables into the crumbs.'
      ),
    ],
    reheating: DRESSING_REHEATING,
  },
  {
    key: 'bread-stuffing',
    name: 'Sage and onion stuffing',
    shortName: 'stuffing',
    icon: 'bread',
    category: 'side',
    baseGuests: 10,
    keywords: ['bread dressing', 'herb'],
    tempRangeF: { min: 325, max: 400 },
    ingredients: [
      [1, 'lb', 'dried bread cubes'],
      [0.75, 'cup', 'butter'],
      [2, '', 'onions'],
      [4, 'stalk', 'celery'],
      [12, '', 'fresh sage leaves'],
      [3, 'cup', 'chicken broth'],
      [2, '', 'eggs'],
      [1, 'tsp', 'salt'],
      [1, 'tsp', 'black pepper'],
    ],
    steps: [
      buildStoveStep('soften', 'Cook the vegetables for the stuffing', 20, {
        instruction:
          'Chop the onions, celery and sage, and cook them gently in the butter until soft. Season with salt and pepper.',
        hold: holdRefrigerated(10, 'Refrigerate the onion and celery'),
      }),
      ...buildBakingSteps('stuffing', 'Beat the eggs into the broth, then toss with the vegetables and bread cubes.'),
    ],
    reheating: DRESSING_REHEATING,
  },
  {
    key: 'sausage-stuffing',
    name: 'Sausage and apple stuffing',
    shortName: 'sausage stuffing',
    icon: 'sausage',
    category: 'side',
    baseGuests: 10,
    keywords: ['dressing'],
    tempRangeF: { min: 325, max: 400 },
    ingredients: [
      [1, 'lb', 'dried bread cubes'],
      [1, 'lb', 'pork sausage meat'],
      [2, '', 'apples'],
      [1, '', 'onions'],
      [3, 'stalk', 'celery'],
      [4, 'tbsp', 'butter'],
      [3, 'cup', 'chicken broth'],
      [2, '', 'eggs'],
    ],
    steps: [
      buildStoveStep('brownSausage', 'Brown the sausage', 25, {
        instruction:
          'Chop the onion, celery and apples. Cook the sausage in the butter, breaking it up, until it reads 160°F. Add the rest and cook until soft.',
        tip: 'Cook the sausage right through now. Partly cooked meat is not safe to keep.',
        hold: holdRefrigerated(10, 'Refrigerate the sausage mixture'),
      }),
      ...buildBakingSteps(
        'sausage stuffing',
        'Beat the eggs into the broth, then toss with the sausage mixture and bread cubes.'
      ),
    ],
    reheating: DRESSING_REHEATING,
  },
];
