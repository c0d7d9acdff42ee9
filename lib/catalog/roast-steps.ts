import { DEFAULT_RACK_SLOTS, RACK_SLOT_RANGE, WEIGHT_RANGE_LB } from '../model';
import { DAY_MIN, formatDuration } from '../time';
import { COOK_STEP_KEY, type CatalogStep, type DishOptions, type RoastEntry, type RoastProfile } from './catalog-entry';
import { applyOvenTemperature } from './oven-temperature';
import { findChartRange, getRoastDurationMin, isRoastedFromFrozen } from './roast-time';
import {
  buildCheckStep,
  buildChillStep,
  buildOvenStep,
  buildPrepStep,
  buildStandStep,
  holdCovered,
  holdRefrigerated,
} from './step-builders';

const FRIDGE_THAW_LB_PER_DAY = 4;
const COLD_WATER_THAW_MIN_PER_LB = 30;
const WATER_CHANGE_INTERVAL_MIN = 30;
const LOW_ROAST_TEMP_F = 250;
const SEAR_TEMP_F = 450;
/** The time that the oven needs to rise from `LOW_ROAST_TEMP_F` to `SEAR_TEMP_F`. */
const REVERSE_SEAR_REST_MIN = 40;
const MAX_REST_MIN = 60;
/** Slices cool and dry out much faster than a whole roast. */
const MAX_CARVED_WAIT_MIN = 10;

function buildThawSteps({ shortName }: RoastEntry, options: DishOptions, weightLb: number): CatalogStep[] {
  if (!options.frozen || options.thawMethod === 'none') return [];
  if (options.thawMethod === 'coldWater') {
    const durationMin = Math.round(weightLb * COLD_WATER_THAW_MIN_PER_LB);
    return [
      buildStandStep('coldWaterThaw', `Thaw the ${shortName} in cold water`, durationMin, {
        instruction:
          'Keep it in leakproof wrapping and sink it in cold tap water. Change the water every 30 minutes, and cook it as soon as it has thawed.',
        tip: 'Never use warm water. Weigh it down with a plate if it floats.',
        repeat: { intervalMin: WATER_CHANGE_INTERVAL_MIN, title: `Change the water for the ${shortName}` },
      }),
    ];
  }
  const durationMin = Math.ceil(weightLb / FRIDGE_THAW_LB_PER_DAY) * DAY_MIN;
  return [
    buildChillStep('thaw', `Move the ${shortName} to the fridge to thaw`, durationMin, {
      instruction: 'Leave it in its wrapping and set it on a rimmed tray on the bottom shelf, where it cannot drip.',
      tip: 'Never thaw on the counter. Once thawed, it keeps for another day in the fridge.',
      phase: 'thaw',
      hold: holdRefrigerated(24, 'Keep it in the fridge'),
    }),
  ];
}

function joinSentences(sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

function buildPrepareStep({ shortName, roast }: RoastEntry, options: DishOptions): CatalogStep {
  const frozenInstruction =
    roast.frozenPrepareInstruction ??
    `Peel off all the wrapping, under cold water if it sticks. Set the frozen ${shortName} in a roasting pan, brush it with oil and season it.`;
  const instruction = joinSentences([
    isRoastedFromFrozen(options) ? frozenInstruction : roast.prepareInstruction,
    (options.roastCount ?? 1) > 1 && 'Do the same for each one, and leave space between them.',
    'Wash your hands, the board and the knife afterward.',
  ]);
  const isThawed = options.frozen && !isRoastedFromFrozen(options);
  // Meat thawed in cold water must be cooked at once.
  const canWait = !options.frozen || options.thawMethod !== 'coldWater';
  return buildPrepStep('prepare', `Prepare the ${shortName}`, 20, {
    instruction,
    tip: joinSentences([
      'Skip rinsing, which only spreads germs.',
      isThawed && 'Still a little icy? It is safe to roast, but expect to add time at the check.',
    ]),
    hold: holdRefrigerated(12),
    pausePoint: canWait,
  });
}

function describeCheck({ roast }: RoastEntry, options: DishOptions, weightLb: number): string {
  const range = findChartRange(roast, options, weightLb);
  const durations = range && [...new Set([range.min, range.max])].map(formatDuration).join(' to ');
  const roastLabel = `${weightLb} lb${isRoastedFromFrozen(options) ? ' from frozen' : ''}`;
  const chartSentence = durations !== null && `The federal chart gives ${durations} for ${roastLabel}.`;
  const subject = (options.roastCount ?? 1) > 1 ? 'Each one' : 'It';
  return joinSentences([
    `${subject} must read ${roast.targetTempF}°F ${roast.probeLocation}.`,
    roast.checkInstruction,
    'If it reads lower, keep roasting and add time. Times are a guide only.',
    chartSentence,
  ]);
}

/** Roasts share one large pan, which takes at most a whole oven, until they outweigh the largest single roast. */
function getRackSlots(roast: RoastProfile, weightLb: number, roastCount: number): number {
  const panCount = Math.ceil((weightLb * roastCount) / WEIGHT_RANGE_LB.max);
  if (panCount > 1) return Math.min(RACK_SLOT_RANGE.max, panCount * roast.rackSlots);
  return Math.min(DEFAULT_RACK_SLOTS, roast.rackSlots + roastCount - 1);
}

export function buildRoastSteps(entry: RoastEntry, options: DishOptions): CatalogStep[] {
  const { shortName, roast } = entry;
  const weightLb = options.weightLb ?? roast.poundsPerGuest * entry.baseGuests;
  const isStandard = options.method === 'standard';
  const isReverseSear = options.method === 'reverseSear';
  const tempF = isStandard ? roast.tempF : LOW_ROAST_TEMP_F;
  const rackSlots = getRackSlots(roast, weightLb, options.roastCount ?? 1);
  const restMin = isReverseSear ? REVERSE_SEAR_REST_MIN : roast.restMin;

  const roastTitle = `${isStandard ? 'Roast' : 'Slow-roast'} the ${shortName}`;
  const roastStep = buildOvenStep(COOK_STEP_KEY, roastTitle, getRoastDurationMin(roast, options, weightLb), {
    instruction: joinSentences([roast.roastInstruction, isRoastedFromFrozen(options) && roast.frozenRoastInstruction]),
    tip: isStandard ? roast.roastTip : 'Low heat cooks it evenly from edge to center. It will not brown much.',
    tempF,
    rackSlots,
  });
  const checkStep = buildCheckStep(`Check the ${shortName} for ${roast.targetTempF}°F`, {
    instruction: describeCheck(entry, options, weightLb),
    tip: roast.checkTip ?? 'Keep the probe away from bone and fat, and wait until the number stops climbing.',
    tempF,
    rackSlots,
    targetTempF: roast.targetTempF,
    probeLocation: roast.probeLocation,
  });
  const restStep = buildStandStep('rest', `Rest the ${shortName}`, restMin, {
    instruction:
      roast.restInstruction ?? 'Move it to a clean board and tent it loosely with foil. Save the pan drippings.',
    tip: 'Resting keeps the juices in the meat instead of on the board.',
    isRest: true,
    hold: holdCovered(MAX_REST_MIN - restMin, 'Keep resting under foil'),
  });
  const searStep = buildOvenStep('sear', `Sear the ${shortName}`, 15, {
    instruction: 'Take off the foil and return it to the hot oven in a clean pan, until the crust is deep brown.',
    tip: 'Turn on the fan, since the fat may smoke. It needs no second rest.',
    tempF: SEAR_TEMP_F,
    rackSlots,
    hold: holdCovered(20, 'Tent loosely with foil'),
  });
  const carveStep = buildPrepStep('carve', `Carve the ${shortName}`, 10, {
    instruction: roast.carveInstruction,
    hold: holdCovered(MAX_CARVED_WAIT_MIN, 'Cover the platter with foil'),
  });

  return [
    ...buildThawSteps(entry, options, weightLb),
    buildPrepareStep(entry, options),
    applyOvenTemperature(roastStep, options.alternateTempF),
    applyOvenTemperature(checkStep, options.alternateTempF),
    restStep,
    ...(isReverseSear ? [searStep] : []),
    carveStep,
  ];
}
