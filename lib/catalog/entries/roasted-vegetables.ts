import { COOK_STEP_KEY, type RecipeEntry, type Reheating } from '../catalog-entry';
import { buildOvenStep, buildPrepStep, holdCovered, holdRefrigerated } from '../step-builders';

const ROASTING_RANGE_F = { min: 325, max: 450 };
const SKILLET_REHEATING: Reheating = {
  location: 'stovetop',
  durationMin: 10,
  instruction: 'Heat in a wide skillet with a little butter over medium heat, tossing now and then.',
};

export const ROASTED_VEGETABLES: readonly RecipeEntry[] = [
  {
    key: 'honey-roasted-carrots',
    name: 'Honey-roasted carrots',
    shortName: 'carrots',
    icon: 'carrot',
    category: 'side',
    baseGuests: 8,
    keywords: ['glazed carrots'],
    tempRangeF: { min: 325, max: 425 },
    ingredients: [
      [2, 'lb', 'carrots'],
      [2, 'tbsp', 'olive oil'],
      [2, 'tbsp', 'honey'],
      [4, 'sprig', 'fresh thyme'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Prepare the carrots', 10, {
        instruction:
          'Peel the carrots and cut them into finger-size sticks. Toss with the oil, honey, thyme and salt in a baking dish.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Roast the carrots', 25, {
        instruction: 'Roast until tender and sticky at the edges, stirring once.',
        tempF: 400,
        hold: holdCovered(15),
      }),
    ],
    airFryer: {
      durationMin: 16,
      tempF: 380,
      instruction: 'Air-fry until tender and browned, shaking the basket halfway.',
    },
    microwave: {
      durationMin: 10,
      instruction: 'Microwave covered with a splash of water, stirring once, until tender.',
    },
    reheating: SKILLET_REHEATING,
  },
  {
    key: 'roasted-brussels-sprouts',
    name: 'Roasted Brussels sprouts',
    shortName: 'sprouts',
    icon: 'sprouts',
    category: 'side',
    baseGuests: 8,
    tempRangeF: ROASTING_RANGE_F,
    ingredients: [
      [2, 'lb', 'Brussels sprouts'],
      [3, 'tbsp', 'olive oil'],
      [1, 'tbsp', 'balsamic vinegar'],
      [1, 'tsp', 'salt'],
      [0.5, 'tsp', 'black pepper'],
    ],
    steps: [
      buildPrepStep('prepare', 'Trim the sprouts', 10, {
        instruction: 'Trim and halve the sprouts. Toss with the oil, salt and pepper in a shallow baking dish.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Roast the sprouts', 22, {
        instruction: 'Roast until tender and well browned.',
        takeOutInstruction: 'Sprinkle them with the vinegar.',
        tip: 'Turn them cut side down for the best color.',
        tempF: 400,
        hold: holdCovered(10, 'Cover loosely with foil'),
      }),
    ],
    airFryer: {
      durationMin: 15,
      tempF: 375,
      instruction: 'Air-fry until crisp, shaking the basket twice.',
    },
    reheating: SKILLET_REHEATING,
  },
  {
    key: 'roasted-asparagus',
    name: 'Roasted asparagus',
    shortName: 'asparagus',
    icon: 'greens',
    category: 'side',
    baseGuests: 8,
    servesImmediately: true,
    tempRangeF: ROASTING_RANGE_F,
    ingredients: [
      [2, 'lb', 'asparagus'],
      [2, 'tbsp', 'olive oil'],
      [1, '', 'lemons'],
      [0.75, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Trim the asparagus', 5, {
        instruction: 'Snap off the woody ends. Roll the spears in the oil and salt in a shallow baking dish.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Roast the asparagus', 12, {
        instruction: 'Roast until bright green and just tender.',
        takeOutInstruction: 'Squeeze the lemon over it.',
        tip: 'Pencil-thin spears need a few minutes less.',
        tempF: 425,
        hold: holdCovered(5, 'Leave uncovered in the dish'),
      }),
    ],
    airFryer: {
      durationMin: 8,
      tempF: 400,
      instruction: 'Air-fry until just tender, shaking once.',
    },
    microwave: {
      durationMin: 5,
      instruction: 'Microwave covered with a splash of water until just tender, then squeeze the lemon over it.',
    },
    reheating: { ...SKILLET_REHEATING, durationMin: 5 },
  },
  {
    key: 'roasted-butternut-squash',
    name: 'Maple butternut squash',
    shortName: 'squash',
    icon: 'squash',
    category: 'side',
    baseGuests: 8,
    keywords: ['roasted squash', 'pumpkin'],
    tempRangeF: ROASTING_RANGE_F,
    ingredients: [
      [3, 'lb', 'butternut squash'],
      [2, 'tbsp', 'olive oil'],
      [2, 'tbsp', 'maple syrup'],
      [0.5, 'tsp', 'ground cinnamon'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Cube the squash', 15, {
        instruction:
          'Peel and seed the squash and cut it into one-inch cubes. Toss with everything else on a sheet pan.',
        tip: 'Cut a slice off the bottom first, so it stands steady under the knife.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Roast the squash', 30, {
        instruction: 'Roast in one layer until soft and browned, turning once.',
        tempF: 400,
        rackSlots: 2,
        hold: holdCovered(20),
      }),
    ],
    airFryer: { durationMin: 20, tempF: 390, instruction: 'Air-fry until soft and browned, shaking the basket twice.' },
    microwave: { durationMin: 12, instruction: 'Microwave in a covered bowl, stirring once, until soft.' },
    reheating: SKILLET_REHEATING,
  },
  {
    key: 'roasted-parsnips',
    name: 'Roasted parsnips',
    shortName: 'parsnips',
    icon: 'carrot',
    category: 'side',
    baseGuests: 8,
    keywords: ['root vegetables'],
    tempRangeF: { min: 325, max: 425 },
    ingredients: [
      [2, 'lb', 'parsnips'],
      [3, 'tbsp', 'olive oil'],
      [1, 'tbsp', 'maple syrup'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Prepare the parsnips', 10, {
        instruction:
          'Peel and quarter the parsnips, cutting out any woody core. Toss with the oil, syrup and salt in a baking dish.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Roast the parsnips', 30, {
        instruction: 'Roast until soft inside and golden at the tips, turning once.',
        tempF: 400,
        hold: holdCovered(15),
      }),
    ],
    airFryer: { durationMin: 18, tempF: 380, instruction: 'Air-fry until golden, shaking the basket halfway.' },
    reheating: SKILLET_REHEATING,
  },
  {
    key: 'parmesan-broccoli',
    name: 'Parmesan broccoli',
    shortName: 'broccoli',
    icon: 'sprouts',
    category: 'side',
    baseGuests: 8,
    keywords: ['roasted broccoli'],
    tempRangeF: ROASTING_RANGE_F,
    ingredients: [
      [2, 'lb', 'broccoli'],
      [3, 'tbsp', 'olive oil'],
      [3, 'clove', 'garlic'],
      [2, 'oz', 'Parmesan cheese'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Cut up the broccoli', 10, {
        instruction: 'Cut into florets and dry them well. Toss with the oil, sliced garlic and salt on a sheet pan.',
        hold: holdRefrigerated(12),
      }),
      buildOvenStep(COOK_STEP_KEY, 'Roast the broccoli', 20, {
        instruction: 'Roast until the tips brown.',
        takeOutInstruction: 'Grate the cheese over it.',
        tempF: 400,
        rackSlots: 2,
        hold: holdCovered(10, 'Cover loosely with foil'),
      }),
    ],
    airFryer: {
      durationMin: 10,
      tempF: 375,
      instruction: 'Air-fry until the tips brown, shaking once.',
    },
    microwave: {
      durationMin: 6,
      instruction: 'Microwave in a covered bowl with a splash of water until tender, then grate the cheese over it.',
    },
    reheating: { ...SKILLET_REHEATING, durationMin: 5 },
  },
];
