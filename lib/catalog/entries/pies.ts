import { COOK_STEP_KEY, type RecipeEntry } from '../catalog-entry';
import {
  buildOvenStep,
  buildPrepStep,
  buildRefrigerateStep,
  buildStandStep,
  describeTargetTemp,
  holdRefrigerated,
  moveToDayBefore,
} from '../step-builders';

export const PIES: readonly RecipeEntry[] = [
  {
    key: 'pumpkin-pie',
    name: 'Pumpkin pie',
    shortName: 'pumpkin pie',
    icon: 'pie',
    category: 'dessert',
    baseGuests: 12,
    ingredients: [
      [2, '', 'pie crusts'],
      [2, 'can', 'pumpkin purée (15 oz)'],
      [2, 'can', 'evaporated milk (12 oz)'],
      [4, '', 'eggs'],
      [1.5, 'cup', 'brown sugar'],
      [4, 'tsp', 'pumpkin pie spice'],
      [1, 'tsp', 'salt'],
    ],
    steps: moveToDayBefore([
      buildPrepStep('prepare', 'Fill the pumpkin pie', 20, {
        instruction:
          'Fit each crust into a pie pan and crimp the edge. Whisk everything else until smooth and pour it in.',
        hold: holdRefrigerated(1, 'Refrigerate'),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the pumpkin pie', 55, {
        instruction: 'Bake on a low rack until the edge is set and the center reads at least 160°F.',
        takeOutInstruction: describeTargetTemp(160),
        tip: 'A slight wobble in the middle is right. It firms up as it cools.',
        tempF: 375,
        rackSlots: 2,
      }),
      buildStandStep('cool', 'Cool the pumpkin pie', 105, {
        instruction: 'Cool on a rack. It must be in the fridge within two hours of leaving the oven.',
      }),
      buildRefrigerateStep('pumpkin pie'),
    ]),
  },
  {
    key: 'pecan-pie',
    name: 'Pecan pie',
    shortName: 'pecan pie',
    icon: 'pie',
    category: 'dessert',
    baseGuests: 8,
    ingredients: [
      [1, '', 'pie crusts'],
      [2, 'cup', 'pecans'],
      [3, '', 'eggs'],
      [1, 'cup', 'corn syrup'],
      [0.75, 'cup', 'brown sugar'],
      [4, 'tbsp', 'butter'],
      [2, 'tsp', 'vanilla extract'],
      [0.5, 'tsp', 'salt'],
    ],
    steps: moveToDayBefore([
      buildPrepStep('prepare', 'Fill the pecan pie', 15, {
        instruction:
          'Fit the crust into a pie pan and add the pecans. Whisk the eggs, syrup, sugar, melted butter, vanilla and salt, and pour it over them.',
        hold: holdRefrigerated(1, 'Refrigerate'),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the pecan pie', 60, {
        instruction: 'Bake until puffed, barely wobbling and at least 160°F in the center.',
        takeOutInstruction: describeTargetTemp(160),
        tip: 'Shield the crust with foil if it darkens early.',
        tempF: 350,
      }),
      buildStandStep('cool', 'Cool the pecan pie', 105, {
        instruction: 'Cool on a rack. It must be in the fridge within two hours of leaving the oven.',
      }),
      buildRefrigerateStep('pecan pie'),
    ]),
  },
  {
    key: 'apple-pie',
    name: 'Apple pie',
    shortName: 'apple pie',
    icon: 'apple',
    category: 'dessert',
    baseGuests: 8,
    ingredients: [
      [2, '', 'pie crusts'],
      [7, '', 'apples'],
      [0.75, 'cup', 'sugar'],
      [3, 'tbsp', 'all-purpose flour'],
      [1.5, 'tsp', 'ground cinnamon'],
      [1, '', 'lemons'],
      [2, 'tbsp', 'butter'],
    ],
    steps: moveToDayBefore([
      buildPrepStep('prepare', 'Fill the apple pie', 40, {
        instruction:
          'Peel and slice the apples and toss with the sugar, flour, cinnamon and lemon juice. Pile into a pan lined with crust and dot with butter. Add the top crust, seal the edge and cut a few vents.',
        hold: holdRefrigerated(3, 'Refrigerate'),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the apple pie', 65, {
        instruction: 'Bake until the crust is deep golden and juice bubbles through the vents.',
        tip: 'Put foil on the rack below to catch drips.',
        tempF: 375,
      }),
      buildStandStep('cool', 'Cool the apple pie', 180, {
        instruction: 'Cool on a rack so the filling sets. It keeps overnight on the counter, loosely covered.',
      }),
    ]),
  },
];
