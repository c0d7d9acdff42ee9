import { COOK_STEP_KEY, type RecipeEntry } from '../catalog-entry';
import {
  buildOvenStep,
  buildPrepStep,
  buildSimmerStep,
  buildStandStep,
  buildStoveStep,
  holdCovered,
  holdHeated,
  holdRefrigerated,
} from '../step-builders';

const HOLD_IN_WATER = holdRefrigerated(12, 'Refrigerate in cold water');

export const POTATOES: readonly RecipeEntry[] = [
  {
    key: 'mashed-potatoes',
    name: 'Mashed potatoes',
    shortName: 'mashed potatoes',
    icon: 'potato',
    category: 'side',
    baseGuests: 10,
    ingredients: [
      [5, 'lb', 'russet potatoes'],
      [0.75, 'cup', 'butter'],
      [1.5, 'cup', 'whole milk'],
      [1, 'tbsp', 'salt'],
      [0.5, 'tsp', 'black pepper'],
    ],
    steps: [
      buildPrepStep('prepare', 'Peel the potatoes for mashing', 15, {
        instruction: 'Peel the potatoes, cut them into even two-inch chunks and cover with cold water.',
        hold: HOLD_IN_WATER,
      }),
      buildSimmerStep(COOK_STEP_KEY, 'Boil the potatoes', 35, {
        instruction: 'Bring to a boil in well-salted water, then simmer until a fork slides in easily.',
        foodName: 'potatoes',
        tip: 'Start in cold water, so the outsides do not fall apart before the centers are soft.',
        hold: holdCovered(30, 'Drain and cover the pot'),
      }),
      buildStoveStep('mash', 'Mash the potatoes', 10, {
        instruction:
          'Drain the potatoes well. Over low heat, mash in the butter, then the milk a little at a time. Season with salt and pepper.',
        tip: 'Stop once they are smooth. A blender or food processor turns them to glue.',
        hold: holdHeated(120),
      }),
    ],
    microwave: {
      durationMin: 25,
      instruction:
        'Drain, then microwave in a large covered bowl with a splash of water, stirring twice, until soft. Tip into a pot.',
    },
    reheating: {
      location: 'stovetop',
      durationMin: 20,
      instruction: 'Warm over medium-low heat with a splash of milk, stirring now and then.',
    },
  },
  {
    key: 'roast-potatoes',
    name: 'Roast potatoes',
    shortName: 'roast potatoes',
    icon: 'potato',
    category: 'side',
    baseGuests: 8,
    keywords: ['crispy potatoes', 'roasties'],
    tempRangeF: { min: 350, max: 450 },
    ingredients: [
      [4, 'lb', 'Yukon Gold potatoes'],
      [0.5, 'cup', 'vegetable oil'],
      [2, 'sprig', 'fresh rosemary'],
      [1, 'tbsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Peel the potatoes for roasting', 15, {
        instruction: 'Peel the potatoes, cut them into egg-size pieces and cover with cold water.',
        hold: HOLD_IN_WATER,
      }),
      buildSimmerStep('parboil', 'Parboil the potatoes', 20, {
        instruction: 'Bring to a boil in salted water and simmer until the edges soften but the centers are firm.',
      }),
      buildPrepStep('toss', 'Drain and oil the potatoes', 5, {
        instruction:
          'Drain, then shake them in the pot until the edges look fluffy. Toss with the oil, rosemary and salt on a sheet pan.',
        tip: 'The rougher the edges, the crisper the crust.',
        hold: holdRefrigerated(8, 'Refrigerate uncovered'),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Roast the potatoes', 50, {
        instruction: 'Roast in one layer until deep golden and crisp, turning them halfway.',
        tempF: 400,
        rackSlots: 2,
        hold: holdCovered(10, 'Leave uncovered on the pan'),
      }),
    ],
    airFryer: {
      durationMin: 28,
      tempF: 390,
      instruction: 'Air-fry until deep golden, shaking the basket every 10 minutes.',
    },
    reheating: {
      location: 'oven',
      durationMin: 15,
      tempRangeF: { min: 350, max: 450 },
      instruction: 'Spread in a shallow pan and heat uncovered until sizzling and crisp again.',
    },
  },
  {
    key: 'scalloped-potatoes',
    name: 'Scalloped potatoes',
    shortName: 'scalloped potatoes',
    icon: 'casserole',
    category: 'side',
    baseGuests: 10,
    keywords: ['au gratin', 'dauphinoise'],
    tempRangeF: { min: 325, max: 400 },
    ingredients: [
      [4, 'lb', 'Yukon Gold potatoes'],
      [1, '', 'onions'],
      [2, 'cup', 'heavy cream'],
      [1, 'cup', 'whole milk'],
      [8, 'oz', 'cheddar cheese'],
      [2, 'tbsp', 'butter'],
      [2, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Layer the scalloped potatoes', 25, {
        instruction:
          'Slice the peeled potatoes and onion as thin as a coin. Layer them in a buttered dish with the salt and grated cheese, then pour in the cream and milk.',
        tip: 'Press the slices under the cream so they do not turn gray.',
        hold: holdRefrigerated(8),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the scalloped potatoes', 60, {
        instruction: 'Cover tightly with foil and bake.',
        tempF: 350,
      }),
      buildOvenStep('brown', 'Uncover the scalloped potatoes', 30, {
        instruction: 'Take off the foil and keep baking until the top is golden.',
        takeOutInstruction: 'A knife must slide in without resistance. If it does not, leave them in a little longer.',
        tempF: 350,
      }),
      buildStandStep('stand', 'Let the scalloped potatoes settle', 10, {
        instruction: 'Leave the dish on the counter so the sauce thickens.',
        hold: holdCovered(30),
      }),
    ],
    reheating: { location: 'oven', durationMin: 35, instruction: 'Cover with foil and heat until the edges bubble.' },
  },
  {
    key: 'baked-sweet-potatoes',
    name: 'Baked sweet potatoes',
    shortName: 'sweet potatoes',
    icon: 'potato',
    category: 'side',
    baseGuests: 8,
    keywords: ['yams'],
    tempRangeF: { min: 325, max: 450 },
    ingredients: [
      [4, 'lb', 'sweet potatoes'],
      [4, 'tbsp', 'butter'],
      [1, 'tsp', 'ground cinnamon'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Scrub the sweet potatoes', 5, {
        instruction:
          'Scrub and dry them, prick each a few times and stand them in a foil-lined dish. Mash the butter with the cinnamon and salt for the table.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Bake the sweet potatoes', 50, {
        instruction: 'Bake until they give when squeezed with a mitt.',
        takeOutInstruction: 'Split them and add the cinnamon butter.',
        tempF: 400,
        hold: holdCovered(40),
      }),
    ],
    airFryer: {
      durationMin: 40,
      tempF: 380,
      instruction: 'Air-fry until soft right through, turning halfway.',
    },
    microwave: {
      durationMin: 22,
      instruction: 'Microwave on high until soft, turning halfway. Split them and add the cinnamon butter.',
    },
    reheating: { location: 'oven', durationMin: 20, instruction: 'Cover with foil and heat through.' },
  },
];
