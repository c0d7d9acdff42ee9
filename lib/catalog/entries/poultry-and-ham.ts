import type { RoastEntry } from '../catalog-entry';

const POULTRY_PROBE_LOCATION = 'in the thigh, the wing and the breast';
const FROZEN_BIRD_INSTRUCTION =
  'About halfway, once they have loosened, pull out the neck and the giblet bag with tongs.';

export const POULTRY_AND_HAM: readonly RoastEntry[] = [
  {
    key: 'whole-turkey',
    name: 'Whole turkey',
    shortName: 'turkey',
    icon: 'turkey',
    category: 'roast',
    baseGuests: 12,
    keywords: ['roast turkey', 'bird', 'poultry'],
    ingredients: [
      [0.5, 'cup', 'butter'],
      [1, '', 'onions'],
      [1, '', 'lemons'],
      [8, 'sprig', 'fresh thyme'],
      [2, 'cup', 'chicken broth'],
      [2, 'tbsp', 'salt'],
      [2, 'tsp', 'black pepper'],
    ],
    roast: {
      poundsPerGuest: 1.25,
      maxWeightLb: 30,
      tempF: 325,
      // 13 min for each of the first 14 lb, then 12 min a pound.
      timePoints: [
        [14, 182],
        [30, 374],
      ],
      chartBands: [
        { weightLb: { min: 8, max: 12 }, durationMin: { min: 165, max: 180 } },
        { weightLb: { min: 12, max: 14 }, durationMin: { min: 180, max: 225 } },
        { weightLb: { min: 14, max: 18 }, durationMin: { min: 225, max: 255 } },
        { weightLb: { min: 18, max: 20 }, durationMin: { min: 255, max: 270 } },
        { weightLb: { min: 20, max: 24 }, durationMin: { min: 270, max: 300 } },
      ],
      rackSlots: 3,
      targetTempF: 165,
      probeLocation: POULTRY_PROBE_LOCATION,
      restMin: 30,
      prepareInstruction:
        'Move an oven rack to the lowest position. Unwrap the turkey, take the neck and giblets out of both cavities and pat it dry. Rub it with soft butter, salt and pepper. Put the quartered onion, halved lemon and thyme inside, and set it breast up on a rack in a roasting pan.',
      frozenRoastInstruction: FROZEN_BIRD_INSTRUCTION,
      roastInstruction:
        'Pour the broth into the pan and roast uncovered on the lowest rack. Bake any dressing in its own dish, since these times are for an unstuffed bird.',
      roastTip: 'No need to baste. If the breast darkens early, lay a sheet of foil over it.',
      checkTip: 'Trust your thermometer over the pop-up timer, and keep the probe off the bone.',
      carveInstruction:
        'Cut off the legs and wings at the joints. Lift each breast off the bone in one piece, then slice it across the grain onto a platter.',
    },
  },
  {
    key: 'turkey-breast',
    name: 'Bone-in turkey breast',
    shortName: 'turkey breast',
    icon: 'turkey',
    category: 'roast',
    baseGuests: 6,
    keywords: ['crown', 'poultry'],
    ingredients: [
      [4, 'tbsp', 'butter'],
      [2, 'clove', 'garlic'],
      [6, '', 'fresh sage leaves'],
      [1, 'cup', 'chicken broth'],
      [1, 'tbsp', 'salt'],
      [1, 'tsp', 'black pepper'],
    ],
    roast: {
      poundsPerGuest: 1.25,
      maxWeightLb: 10,
      tempF: 325,
      timePoints: [
        [0.5, 40],
        [4, 90],
        [6, 135],
        [8, 195],
        [30, 460],
      ],
      chartBands: [
        { weightLb: { min: 4, max: 6 }, durationMin: { min: 90, max: 135 } },
        { weightLb: { min: 6, max: 8 }, durationMin: { min: 135, max: 195 } },
      ],
      rackSlots: 2,
      targetTempF: 165,
      probeLocation: 'in the thickest part of each side',
      restMin: 20,
      prepareInstruction:
        'Pat the breast dry. Mash the butter with the chopped garlic and sage, salt and pepper, and spread it under and over the skin. Set it skin up in a roasting pan.',
      roastInstruction: 'Pour the broth into the pan and roast uncovered.',
      roastTip: 'Breast meat dries out quickly past its target, so check on time.',
      carveInstruction: 'Cut down each side of the breastbone to lift off the meat, then slice it across the grain.',
    },
  },
  {
    key: 'roast-chicken',
    name: 'Whole chicken',
    shortName: 'chicken',
    icon: 'chicken',
    category: 'roast',
    baseGuests: 6,
    keywords: ['roast chicken', 'bird', 'poultry'],
    tempRangeF: { min: 325, max: 425 },
    ingredients: [
      [3, 'tbsp', 'butter'],
      [1, '', 'lemons'],
      [4, 'clove', 'garlic'],
      [6, 'sprig', 'fresh thyme'],
      [1, 'tbsp', 'salt'],
      [1, 'tsp', 'black pepper'],
    ],
    roast: {
      poundsPerGuest: 1,
      maxWeightLb: 8,
      tempF: 350,
      timePoints: [
        [0.5, 35],
        [3, 75],
        [4, 90],
        [5, 120],
        [7, 135],
        [30, 400],
      ],
      chartBands: [
        { weightLb: { min: 3, max: 4 }, durationMin: { min: 75, max: 90 } },
        { weightLb: { min: 5, max: 7 }, durationMin: { min: 120, max: 135 } },
      ],
      rackSlots: 2,
      targetTempF: 165,
      probeLocation: POULTRY_PROBE_LOCATION,
      restMin: 15,
      prepareInstruction:
        'Take out any giblets and pat the chicken dry. Rub it with soft butter, salt and pepper. Put the halved lemon, garlic and thyme inside, and set it breast up in a roasting pan.',
      frozenRoastInstruction: FROZEN_BIRD_INSTRUCTION,
      roastInstruction: 'Roast uncovered, with the legs toward the back of the oven.',
      roastTip: 'Dry skin is what crisps, so skip the basting.',
      carveInstruction:
        'Cut off the legs and split them at the joint. Remove the wings, then lift off each breast and slice it.',
    },
  },
  {
    key: 'spiral-ham',
    name: 'Spiral-cut ham',
    shortName: 'ham',
    icon: 'ham',
    category: 'roast',
    baseGuests: 10,
    keywords: ['glazed ham', 'honey ham', 'pork'],
    tempRangeF: { min: 325, max: 350 },
    ingredients: [
      [0.75, 'cup', 'brown sugar'],
      [0.25, 'cup', 'honey'],
      [3, 'tbsp', 'Dijon mustard'],
      [1, 'cup', 'orange juice'],
    ],
    roast: {
      poundsPerGuest: 0.75,
      maxWeightLb: 14,
      tempF: 325,
      timePoints: [
        [0.5, 25],
        [7, 105],
        [30, 450],
      ],
      chartBands: [
        { weightLb: { min: 7, max: 9 }, durationMin: { min: 10, max: 18 }, isPerPound: true },
        { weightLb: { min: 10, max: 14 }, durationMin: { min: 15, max: 18 }, isPerPound: true },
      ],
      rackSlots: 2,
      targetTempF: 145,
      probeLocation: 'in the thickest part, near the bone but not touching it',
      restMin: 15,
      prepareInstruction:
        'Remove the wrapping and the plastic cap over the bone. Set the ham cut side down in a roasting pan with the orange juice. Stir the sugar, honey and mustard together and brush it over the ham and between the slices.',
      frozenPrepareInstruction:
        'Remove the wrapping and the plastic cap over the bone, under cold water if they stick. Set the frozen ham cut side down in a roasting pan with the orange juice. Stir the sugar, honey and mustard together and brush it on.',
      roastInstruction:
        'Cover tightly with foil and roast on a low rack. For a stickier glaze, uncover it for the last 20 minutes.',
      roastTip: 'The ham is already cooked. The foil keeps the slices from drying out while it heats through.',
      checkInstruction: 'If it was opened before today or repacked at the store, go on to 165°F.',
      checkTip: 'A ham that is not in its original sealed package needs 165°F.',
      restInstruction: 'Spoon the glaze from the pan over the ham and tent it loosely with foil.',
      carveInstruction: 'Run a knife around the center bone, then cut along the natural seams to release the slices.',
    },
  },
];
