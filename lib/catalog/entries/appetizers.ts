import { COOK_STEP_KEY, type RecipeEntry } from '../catalog-entry';
import {
  buildCheckStep,
  buildChillStep,
  buildOvenStep,
  buildPrepStep,
  buildSimmerStep,
  buildStoveStep,
  holdCovered,
  holdHeated,
  holdRefrigerated,
} from '../step-builders';

const APPETIZER_RANGE_F = { min: 325, max: 425 };

export const APPETIZERS: readonly RecipeEntry[] = [
  {
    key: 'deviled-eggs',
    name: 'Deviled eggs',
    shortName: 'deviled eggs',
    icon: 'egg',
    category: 'appetizer',
    baseGuests: 12,
    ingredients: [
      [12, '', 'eggs'],
      [0.5, 'cup', 'mayonnaise'],
      [1, 'tbsp', 'Dijon mustard'],
      [2, 'tsp', 'cider vinegar'],
      [0.5, 'tsp', 'paprika'],
      [0, '', 'salt'],
    ],
    steps: [
      buildSimmerStep(COOK_STEP_KEY, 'Boil the eggs', 20, {
        instruction: 'Bring a pot of water to a boil, lower in the eggs and simmer for 12 minutes.',
      }),
      buildChillStep('cool', 'Cool the eggs in ice water', 15, {
        instruction: 'Move the eggs to a bowl of ice water and put it in the fridge.',
        hold: holdRefrigerated(12, 'Keep in the fridge'),
      }),
      buildPrepStep('fill', 'Fill the deviled eggs', 20, {
        instruction:
          'Peel and halve the eggs. Mash the yolks with the mayonnaise, mustard, vinegar and salt, spoon into the whites and dust with paprika.',
        tip: 'Peel them under running water, starting at the wide end.',
      }),
      buildChillStep('chill', 'Chill the deviled eggs', 30, {
        instruction: 'Cover and refrigerate. Once served, they can stay out for two hours at most.',
        hold: holdRefrigerated(12, 'Keep in the fridge'),
      }),
    ],
    keepsOvernight: true,
  },
  {
    key: 'baked-brie',
    name: 'Baked brie',
    shortName: 'brie',
    icon: 'cheese',
    category: 'appetizer',
    baseGuests: 8,
    servesImmediately: true,
    tempRangeF: APPETIZER_RANGE_F,
    ingredients: [
      [1, 'lb', 'Brie cheese'],
      [3, 'tbsp', 'honey'],
      [0.5, 'cup', 'pecans'],
      [8, 'oz', 'crackers'],
    ],
    steps: [
      buildPrepStep('prepare', 'Top the brie', 5, {
        instruction: 'Set the wheel in a small dish, score the top and add the honey and chopped pecans.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the brie', 15, {
        instruction: 'Bake until it feels soft right to the middle. Serve with the crackers.',
        tempF: 350,
        hold: holdCovered(15),
      }),
    ],
    airFryer: {
      durationMin: 8,
      tempF: 350,
      instruction: 'Air-fry in its dish until soft right to the middle. Serve with the crackers.',
    },
    microwave: {
      durationMin: 3,
      instruction: 'Microwave at half power, checking every minute, until soft. Serve with the crackers.',
    },
  },
  {
    key: 'stuffed-mushrooms',
    name: 'Stuffed mushrooms',
    shortName: 'stuffed mushrooms',
    icon: 'mushroom',
    category: 'appetizer',
    baseGuests: 10,
    tempRangeF: APPETIZER_RANGE_F,
    ingredients: [
      [1.5, 'lb', 'mushrooms'],
      [8, 'oz', 'cream cheese'],
      [2, 'oz', 'Parmesan cheese'],
      [0.5, 'cup', 'breadcrumbs'],
      [3, 'clove', 'garlic'],
      [2, 'tbsp', 'olive oil'],
    ],
    steps: [
      buildPrepStep('prepare', 'Stuff the mushrooms', 25, {
        instruction:
          'Twist out the stems and chop them finely with the garlic. Mix with both cheeses and pack into the caps. Set in a dish and top with the breadcrumbs and oil.',
        hold: holdRefrigerated(10),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the stuffed mushrooms', 20, {
        instruction: 'Bake until the caps are tender and the tops golden.',
        tempF: 375,
        hold: holdCovered(10, 'Cover loosely with foil'),
      }),
    ],
    airFryer: { durationMin: 10, tempF: 360, instruction: 'Air-fry in one layer until the tops are golden.' },
    reheating: {
      location: 'stovetop',
      durationMin: 10,
      instruction: 'Stand them in a buttered skillet, cover and heat over medium-low.',
    },
  },
  {
    key: 'pigs-in-blankets',
    name: 'Pigs in blankets',
    shortName: 'pigs in blankets',
    icon: 'sausage',
    category: 'appetizer',
    baseGuests: 10,
    keywords: ['sausages', 'bacon'],
    tempRangeF: APPETIZER_RANGE_F,
    ingredients: [
      [1.5, 'lb', 'small pork sausages'],
      [12, 'oz', 'bacon'],
      [2, 'tbsp', 'maple syrup'],
    ],
    steps: [
      buildPrepStep('prepare', 'Wrap the sausages', 10, {
        instruction:
          'Wrap each sausage in half a slice of bacon, set them seam down in a shallow dish and brush with the syrup. Wash your hands afterward.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the pigs in blankets', 25, {
        instruction: 'Bake until the bacon is crisp, turning once.',
        tempF: 375,
      }),
      buildCheckStep('Check the sausages for 160°F', {
        instruction: 'The thickest one must read 160°F in the center. If it reads lower, keep cooking and add time.',
        tempF: 375,
        targetTempF: 160,
        probeLocation: 'in the center of the thickest one',
        hold: holdCovered(15),
      }),
    ],
    airFryer: {
      durationMin: 12,
      tempF: 375,
      instruction: 'Air-fry in one layer until the bacon is crisp, turning once.',
    },
    reheating: {
      location: 'stovetop',
      durationMin: 10,
      needsCheck: true,
      instruction: 'Heat in a covered skillet over medium, turning now and then.',
    },
  },
  {
    key: 'spinach-artichoke-dip',
    name: 'Spinach and artichoke dip',
    shortName: 'dip',
    icon: 'greens',
    category: 'appetizer',
    baseGuests: 10,
    tempRangeF: APPETIZER_RANGE_F,
    ingredients: [
      [10, 'oz', 'frozen spinach'],
      [1, 'can', 'artichoke hearts (14 oz)'],
      [8, 'oz', 'cream cheese'],
      [0.5, 'cup', 'sour cream'],
      [3, 'oz', 'Parmesan cheese'],
      [2, 'clove', 'garlic'],
      [8, 'oz', 'crackers'],
    ],
    steps: [
      buildPrepStep('prepare', 'Mix the dip', 10, {
        instruction:
          'Thaw the spinach under cold water and squeeze it dry. Chop it with the artichokes and garlic, mix with the cheeses and sour cream, and spread in a dish.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the dip', 25, {
        instruction: 'Bake until bubbling and golden. Serve with the crackers.',
        tempF: 375,
        hold: holdCovered(20),
      }),
    ],
    airFryer: {
      durationMin: 15,
      tempF: 340,
      instruction: 'Air-fry in its dish until bubbling. Serve with the crackers.',
    },
    microwave: {
      durationMin: 7,
      instruction: 'Microwave covered, stirring twice, until bubbling. Serve with the crackers.',
    },
    reheating: {
      location: 'stovetop',
      durationMin: 10,
      instruction: 'Spoon into a saucepan and warm over low heat, stirring now and then.',
      hold: holdHeated(120),
    },
  },
  {
    key: 'shrimp-cocktail',
    name: 'Shrimp cocktail',
    shortName: 'shrimp',
    icon: 'plate',
    category: 'appetizer',
    baseGuests: 8,
    keywords: ['prawns', 'seafood'],
    ingredients: [
      [2, 'lb', 'cooked peeled shrimp'],
      [1, 'cup', 'ketchup'],
      [2, 'tbsp', 'prepared horseradish'],
      [2, '', 'lemons'],
    ],
    steps: [
      buildPrepStep('prepare', 'Arrange the shrimp cocktail', 10, {
        instruction:
          'Stir the ketchup and horseradish with the juice of half the lemons. Pat the shrimp dry and arrange them around the sauce, with the other lemons in wedges.',
      }),
      buildChillStep('chill', 'Chill the shrimp', 60, {
        instruction: 'Cover and refrigerate. Serve the platter on a bed of ice.',
        hold: holdRefrigerated(12, 'Keep in the fridge'),
      }),
    ],
    keepsOvernight: true,
  },
  {
    key: 'butternut-squash-soup',
    name: 'Butternut squash soup',
    shortName: 'soup',
    icon: 'pot',
    category: 'appetizer',
    baseGuests: 8,
    keywords: ['starter', 'bisque'],
    ingredients: [
      [3, 'lb', 'butternut squash'],
      [1, '', 'onions'],
      [1, '', 'apples'],
      [2, 'tbsp', 'butter'],
      [5, 'cup', 'chicken broth'],
      [0.5, 'cup', 'heavy cream'],
      [1.5, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Chop the vegetables for the soup', 15, {
        instruction: 'Peel and chop the squash, onion and apple.',
        hold: holdRefrigerated(10),
      }),
      buildSimmerStep(COOK_STEP_KEY, 'Simmer the soup', 35, {
        instruction: 'Put them in a pot with the butter, broth and salt. Bring to a boil and simmer until very soft.',
        hold: holdHeated(30),
      }),
      buildStoveStep('blend', 'Blend the soup', 10, {
        instruction: 'Blend until smooth, stir in the cream and bring back to a simmer.',
        tip: 'Fill a blender only halfway with hot soup, and vent the lid under a towel.',
        hold: holdHeated(120),
      }),
    ],
    reheating: {
      location: 'stovetop',
      durationMin: 15,
      instruction: 'Bring back to a boil over medium heat, stirring now and then.',
    },
  },
];
