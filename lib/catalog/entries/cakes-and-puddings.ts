import { COOK_STEP_KEY, type RecipeEntry } from '../catalog-entry';
import {
  buildChillStep,
  buildOvenStep,
  buildPrepStep,
  buildRefrigerateStep,
  buildStandStep,
  describeTargetTemp,
  holdAmbient,
  holdRefrigerated,
  moveToDayBefore,
  TOOTHPICK_TEST,
} from '../step-builders';

export const CAKES_AND_PUDDINGS: readonly RecipeEntry[] = [
  {
    key: 'carrot-cake',
    name: 'Carrot cake',
    shortName: 'carrot cake',
    icon: 'cake',
    category: 'dessert',
    baseGuests: 12,
    ingredients: [
      [2, 'cup', 'all-purpose flour'],
      [2, 'tsp', 'baking soda'],
      [2, 'tsp', 'ground cinnamon'],
      [1.5, 'cup', 'brown sugar'],
      [1, 'cup', 'vegetable oil'],
      [4, '', 'eggs'],
      [1, 'lb', 'carrots'],
      [8, 'oz', 'cream cheese'],
      [0.5, 'cup', 'butter'],
      [3, 'cup', 'powdered sugar'],
    ],
    steps: moveToDayBefore([
      buildPrepStep('prepare', 'Mix the carrot cake', 20, {
        instruction:
          'Whisk the brown sugar, oil and eggs. Fold in the flour, baking soda, cinnamon and grated carrots, and spread in a greased 9-by-13-inch pan.',
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the carrot cake', 40, {
        instruction: 'Bake until it springs back and a toothpick comes out clean.',
        takeOutInstruction: TOOTHPICK_TEST,
        tempF: 350,
      }),
      buildStandStep('cool', 'Cool the carrot cake', 75, {
        instruction: 'Cool it in the pan. Set out the cream cheese and butter to soften.',
        hold: holdAmbient(30, 'Leave on the counter'),
      }),
      buildPrepStep('frost', 'Frost the carrot cake', 15, {
        instruction: 'Beat the cream cheese, butter and powdered sugar until fluffy, and spread it over the cake.',
        tip: 'The cake must feel cool, or the frosting melts.',
      }),
      buildRefrigerateStep('carrot cake', { instruction: 'Cover and refrigerate until dessert.' }),
    ]),
  },
  {
    key: 'cheesecake',
    name: 'Cheesecake',
    shortName: 'cheesecake',
    icon: 'cake',
    category: 'dessert',
    baseGuests: 12,
    ingredients: [
      [1.5, 'cup', 'graham cracker crumbs'],
      [6, 'tbsp', 'butter'],
      [2, 'lb', 'cream cheese'],
      [1, 'cup', 'sugar'],
      [1, 'cup', 'sour cream'],
      [4, '', 'eggs'],
      [2, 'tsp', 'vanilla extract'],
    ],
    steps: moveToDayBefore([
      buildPrepStep('prepare', 'Mix the cheesecake', 25, {
        instruction:
          'Press the crumbs and melted butter into a springform pan. Beat the softened cream cheese and sugar, mix in the sour cream, vanilla and eggs, and pour it in.',
        tip: 'Mix the eggs in slowly. Extra air is what cracks the top.',
        hold: holdRefrigerated(2, 'Refrigerate'),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the cheesecake', 70, {
        instruction: 'Bake until the edge is set and the center barely wobbles and reads 160°F.',
        takeOutInstruction: describeTargetTemp(160),
        tempF: 325,
      }),
      buildStandStep('cool', 'Cool the cheesecake', 75, {
        instruction: 'Run a knife around the edge and cool it in the pan.',
      }),
      buildRefrigerateStep('cheesecake'),
    ]),
  },
  {
    key: 'gingerbread',
    name: 'Gingerbread cake',
    shortName: 'gingerbread',
    icon: 'cake',
    category: 'dessert',
    baseGuests: 9,
    ingredients: [
      [2.25, 'cup', 'all-purpose flour'],
      [1, 'tsp', 'baking soda'],
      [2, 'tsp', 'ground ginger'],
      [1, 'tsp', 'ground cinnamon'],
      [0.5, 'cup', 'butter'],
      [0.5, 'cup', 'brown sugar'],
      [0.75, 'cup', 'molasses'],
      [1, '', 'eggs'],
      [1, 'cup', 'buttermilk'],
    ],
    steps: moveToDayBefore([
      buildPrepStep('prepare', 'Mix the gingerbread', 15, {
        instruction:
          'Whisk the melted butter, sugar, molasses, egg and buttermilk. Stir in the dry ingredients and pour into a greased square pan.',
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the gingerbread', 35, {
        instruction: 'Bake until a toothpick comes out clean.',
        takeOutInstruction: TOOTHPICK_TEST,
        tempF: 350,
      }),
      buildStandStep('cool', 'Cool the gingerbread', 60, {
        instruction: 'Cool in the pan, then cover and leave on the counter. It gets stickier overnight.',
      }),
    ]),
  },
  {
    key: 'apple-crisp',
    name: 'Apple crisp',
    shortName: 'apple crisp',
    icon: 'apple',
    category: 'dessert',
    baseGuests: 8,
    keywords: ['crumble', 'cobbler'],
    tempRangeF: { min: 325, max: 400 },
    ingredients: [
      [6, '', 'apples'],
      [1, 'cup', 'rolled oats'],
      [0.75, 'cup', 'all-purpose flour'],
      [1, 'cup', 'brown sugar'],
      [0.5, 'cup', 'butter'],
      [1.5, 'tsp', 'ground cinnamon'],
    ],
    steps: [
      buildPrepStep('prepare', 'Assemble the apple crisp', 20, {
        instruction:
          'Peel and slice the apples into a dish with the cinnamon and a spoonful of the sugar. Rub everything else into crumbs and scatter on top.',
        hold: holdRefrigerated(6),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the apple crisp', 45, {
        instruction: 'Bake until the top is golden and the juices bubble.',
        tempF: 350,
      }),
      buildStandStep('cool', 'Cool the apple crisp', 15, {
        instruction: 'Leave it on the counter. It is good warm or at room temperature.',
        hold: holdAmbient(480, 'Leave on the counter, loosely covered'),
      }),
    ],
    airFryer: {
      durationMin: 25,
      tempF: 325,
      instruction: 'Air-fry in a dish that fits, under foil for the first half, until the juices bubble.',
    },
    keepsOvernight: true,
  },
  {
    key: 'berry-trifle',
    name: 'Berry trifle',
    shortName: 'trifle',
    icon: 'berries',
    category: 'dessert',
    baseGuests: 10,
    keywords: ['no bake', 'pudding'],
    ingredients: [
      [1, 'loaf', 'pound cake'],
      [2, 'lb', 'mixed berries'],
      [3, 'cup', 'vanilla pudding'],
      [2, 'cup', 'heavy cream'],
      [0.25, 'cup', 'powdered sugar'],
    ],
    steps: [
      buildPrepStep('prepare', 'Layer the trifle', 25, {
        instruction:
          'Whip the cream with the sugar to soft peaks. Layer cubes of cake, berries and pudding in a glass bowl, and top with the cream.',
      }),
      buildChillStep('chill', 'Chill the trifle', 240, {
        instruction: 'Cover and refrigerate until dessert.',
        hold: holdRefrigerated(12, 'Keep in the fridge'),
      }),
    ],
    keepsOvernight: true,
  },
];
