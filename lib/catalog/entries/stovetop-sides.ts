import { COOK_STEP_KEY, type RecipeEntry } from '../catalog-entry';
import {
  buildPrepStep,
  buildSimmerStep,
  buildStoveStep,
  holdCovered,
  holdHeated,
  holdRefrigerated,
} from '../step-builders';

export const STOVETOP_SIDES: readonly RecipeEntry[] = [
  {
    key: 'buttered-peas',
    name: 'Buttered peas',
    shortName: 'peas',
    icon: 'bean',
    category: 'side',
    baseGuests: 8,
    servesImmediately: true,
    ingredients: [
      [2, 'lb', 'frozen peas'],
      [3, 'tbsp', 'butter'],
      [0.5, 'tsp', 'salt'],
    ],
    steps: [
      buildSimmerStep(COOK_STEP_KEY, 'Cook the peas', 10, {
        instruction:
          'Bring an inch of salted water to a boil. Add the peas and cook until bright and hot, then drain and toss with the butter.',
        hold: holdHeated(10),
      }),
    ],
    microwave: {
      durationMin: 9,
      instruction:
        'Microwave covered with a splash of water, stirring once, until steaming hot. Drain and toss with the butter and salt.',
    },
  },
  {
    key: 'green-beans-almondine',
    name: 'Green beans with almonds',
    shortName: 'green beans',
    icon: 'bean',
    category: 'side',
    baseGuests: 8,
    servesImmediately: true,
    keywords: ['almondine', 'amandine', 'haricots verts'],
    ingredients: [
      [2, 'lb', 'green beans'],
      [3, 'tbsp', 'butter'],
      [0.5, 'cup', 'sliced almonds'],
      [1, '', 'lemons'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Trim the green beans', 10, {
        instruction: 'Rinse the beans and cut off the stem ends.',
        hold: holdRefrigerated(12),
      }),
      buildSimmerStep(COOK_STEP_KEY, 'Boil the green beans', 15, {
        instruction: 'Bring salted water to a boil and cook the beans for five minutes. Drain and rinse in cold water.',
        tip: 'The cold rinse keeps them bright green.',
        hold: holdRefrigerated(10),
      }),
      buildStoveStep('finish', 'Toss the green beans with almonds', 5, {
        instruction:
          'Toast the almonds in the butter in a wide skillet. Add the beans, toss until hot and finish with lemon juice.',
        hold: holdHeated(10),
      }),
    ],
    microwave: {
      durationMin: 8,
      instruction: 'Microwave covered with a splash of water until just tender. Drain and rinse in cold water.',
    },
  },
  {
    key: 'creamed-spinach',
    name: 'Creamed spinach',
    shortName: 'creamed spinach',
    icon: 'greens',
    category: 'side',
    baseGuests: 8,
    ingredients: [
      [2, 'lb', 'frozen spinach'],
      [1, '', 'onions'],
      [3, 'clove', 'garlic'],
      [3, 'tbsp', 'butter'],
      [1.5, 'cup', 'heavy cream'],
      [2, 'oz', 'Parmesan cheese'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Squeeze the spinach dry', 10, {
        instruction:
          'Thaw the spinach in a sieve under cold water and wring it out in a clean towel. Chop the onion and garlic.',
        hold: holdRefrigerated(12),
      }),
      buildStoveStep(COOK_STEP_KEY, 'Cook the creamed spinach', 15, {
        instruction:
          'Soften the onion and garlic in the butter. Add the cream and simmer until it thickens, then stir in the spinach, grated cheese and salt.',
        hold: holdHeated(60),
      }),
    ],
    reheating: {
      location: 'stovetop',
      durationMin: 10,
      instruction: 'Warm over medium-low heat with a splash of milk, stirring now and then.',
    },
  },
  {
    key: 'braised-red-cabbage',
    name: 'Braised red cabbage',
    shortName: 'red cabbage',
    icon: 'pot',
    category: 'side',
    baseGuests: 8,
    ingredients: [
      [1, 'head', 'red cabbage'],
      [2, '', 'apples'],
      [1, '', 'onions'],
      [3, 'tbsp', 'butter'],
      [0.25, 'cup', 'cider vinegar'],
      [3, 'tbsp', 'brown sugar'],
      [1, 'cup', 'apple cider'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Shred the red cabbage', 15, {
        instruction:
          'Core and thinly slice the cabbage, apples and onion. Put them in a heavy pot with everything else.',
        hold: holdRefrigerated(10),
      }),
      buildSimmerStep(COOK_STEP_KEY, 'Braise the red cabbage', 75, {
        instruction: 'Cover and simmer on low until soft and glossy, stirring now and then.',
        tip: 'It tastes even better reheated.',
        hold: holdHeated(120),
      }),
    ],
    reheating: {
      location: 'stovetop',
      durationMin: 15,
      instruction: 'Warm covered over medium-low heat with a splash of water.',
      hold: holdCovered(30, 'Leave covered, off the heat'),
    },
  },
  {
    key: 'collard-greens',
    name: 'Collard greens',
    shortName: 'collards',
    icon: 'greens',
    category: 'side',
    baseGuests: 8,
    keywords: ['southern greens'],
    ingredients: [
      [3, 'lb', 'collard greens'],
      [1, '', 'onions'],
      [4, 'clove', 'garlic'],
      [2, 'tbsp', 'olive oil'],
      [4, 'cup', 'chicken broth'],
      [2, 'tsp', 'paprika'],
      [2, 'tbsp', 'cider vinegar'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Wash and cut the collards', 15, {
        instruction:
          'Swish the leaves in a sink of cold water until no grit is left. Strip out the stems and cut into ribbons. Chop the onion and garlic.',
        hold: holdRefrigerated(12),
      }),
      buildStoveStep('soften', 'Start the collards', 5, {
        instruction:
          'Soften the onion and garlic in the oil in a large pot. Add the paprika, salt and broth, then the greens by the handful.',
      }),
      buildSimmerStep(COOK_STEP_KEY, 'Simmer the collards', 60, {
        instruction: 'Cover and simmer on low until silky, then stir in the vinegar.',
        hold: holdHeated(120),
      }),
    ],
    reheating: {
      location: 'stovetop',
      durationMin: 15,
      instruction: 'Bring back to a simmer, covered.',
      hold: holdCovered(30, 'Leave covered, off the heat'),
    },
  },
  {
    key: 'wild-rice-pilaf',
    name: 'Wild rice pilaf',
    shortName: 'pilaf',
    icon: 'grain',
    category: 'side',
    baseGuests: 8,
    ingredients: [
      [2, 'cup', 'wild rice blend'],
      [1, '', 'onions'],
      [2, 'tbsp', 'butter'],
      [4, 'cup', 'chicken broth'],
      [0.5, 'cup', 'dried cranberries'],
      [0.5, 'cup', 'pecans'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Chop the onion for the pilaf', 5, {
        instruction: 'Chop the onion and pecans, and rinse the rice.',
        hold: holdRefrigerated(10),
      }),
      buildStoveStep('soften', 'Start the pilaf', 5, {
        instruction: 'Soften the onion in the butter, then stir in the rice, broth and salt and bring to a boil.',
      }),
      buildSimmerStep(COOK_STEP_KEY, 'Simmer the pilaf', 45, {
        instruction:
          'Cover and simmer on low until the liquid is gone. Fluff with a fork and fold in the cranberries and pecans.',
        hold: holdCovered(30, 'Leave covered, off the heat'),
      }),
    ],
    reheating: {
      location: 'stovetop',
      durationMin: 10,
      instruction: 'Add a splash of water, cover and steam over medium-low heat.',
    },
  },
  {
    key: 'garlic-mushrooms',
    name: 'Garlic butter mushrooms',
    shortName: 'garlic mushrooms',
    icon: 'mushroom',
    category: 'side',
    baseGuests: 8,
    ingredients: [
      [2, 'lb', 'mushrooms'],
      [4, 'tbsp', 'butter'],
      [4, 'clove', 'garlic'],
      [4, 'sprig', 'fresh thyme'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Slice the mushrooms', 10, {
        instruction: 'Wipe the mushrooms clean and halve them. Chop the garlic and thyme.',
        hold: holdRefrigerated(12),
      }),
      buildStoveStep(COOK_STEP_KEY, 'Brown the mushrooms', 15, {
        instruction:
          'Cook in the butter over high heat until their liquid has gone and they brown. Add the garlic, thyme and salt for the last minute.',
        hold: holdHeated(45),
      }),
    ],
    airFryer: {
      durationMin: 14,
      tempF: 380,
      instruction: 'Toss with the melted butter, garlic, thyme and salt. Air-fry until browned, shaking twice.',
    },
    reheating: {
      location: 'stovetop',
      durationMin: 5,
      instruction: 'Heat in a skillet over medium heat, tossing once or twice.',
      hold: holdCovered(15, 'Leave covered, off the heat'),
    },
  },
];
