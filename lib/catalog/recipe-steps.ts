import type { Range } from '../model';
import { HOUR_MIN } from '../time';
import {
  COOK_STEP_KEY,
  REHEAT_STEP_KEY,
  type CatalogStep,
  type DishOptions,
  type RecipeEntry,
  type Reheating,
} from './catalog-entry';
import { applyOvenTemperature } from './oven-temperature';
import {
  buildCheckStep,
  buildPrepStep,
  buildRefrigerateStep,
  buildSimmerStep,
  buildStandStep,
  describeTargetTemp,
  holdAmbient,
  holdRefrigerated,
  moveToDayBefore,
} from './step-builders';

const REHEAT_TARGET_TEMP_F = 165;
const COVERED_REHEAT_RANGE_F: Range = { min: 325, max: 425 };
const MAX_STORAGE_HOURS = 10;
const APPLIANCE_VERBS = { airFryer: 'Air-fry', microwave: 'Microwave' };
/** An air fryer or a microwave reheats in this fraction of the oven's time. */
const APPLIANCE_REHEAT_TIME_FACTOR = 0.5;
const APPLIANCE_REHEATING = {
  airFryer: { tempF: 350, instruction: 'Reheat in the air fryer, turning or stirring halfway.' },
  microwave: { instruction: 'Microwave covered, stirring or turning every 2 minutes.' },
};

function findCookStep(entry: RecipeEntry): CatalogStep | undefined {
  return entry.steps.find((step) => step.key === COOK_STEP_KEY);
}

function getReheating(entry: RecipeEntry, options: DishOptions): Reheating | undefined {
  return options.makeAhead || options.reheat ? entry.reheating : undefined;
}

export type AdjustableStep = { key: string; tempF: number | undefined; rangeF: Range | undefined };

/** The step that `alternateTempF` changes: the oven reheating if there is one, otherwise serving-day cooking. */
export function findAdjustableStep(entry: RecipeEntry, options: DishOptions): AdjustableStep | undefined {
  const tempF = findCookStep(entry)?.tempF;
  const reheating = getReheating(entry, options);
  if (reheating?.location === 'oven') {
    return { key: REHEAT_STEP_KEY, tempF, rangeF: reheating.tempRangeF ?? COVERED_REHEAT_RANGE_F };
  }
  return options.makeAhead ? undefined : { key: COOK_STEP_KEY, tempF, rangeF: entry.tempRangeF };
}

/** Replaces the cook step and any further baking with the entry's variant. A check follows it there. */
function applyAppliance(entry: RecipeEntry, { applianceKind: kind }: DishOptions): readonly CatalogStep[] {
  if (kind !== 'airFryer' && kind !== 'microwave') return entry.steps;
  const variant = entry[kind];
  if (!variant) return entry.steps;
  const placement = { location: kind, tempF: variant.tempF, rackSlots: undefined };
  const title = `${APPLIANCE_VERBS[kind]} the ${findCookStep(entry)?.foodName ?? entry.shortName}`;
  const lastOvenStep = entry.steps.filter((step) => step.location === 'oven').at(-1);
  const inheritedPause = lastOvenStep?.isThermometerCheck === false && {
    hold: lastOvenStep.hold,
    pausePoint: lastOvenStep.pausePoint,
  };
  const cookFields = { ...variant, ...placement, ...inheritedPause, title, tip: undefined, passive: true };
  return entry.steps.flatMap((step): CatalogStep[] => {
    if (step.key === COOK_STEP_KEY) return [{ ...step, ...cookFields }];
    if (step.isThermometerCheck) return [{ ...step, ...placement }];
    return step.location === 'oven' ? [] : [step];
  });
}

function buildStorageSteps({ shortName }: RecipeEntry, reheating: Reheating): CatalogStep[] {
  if (reheating.isShelfStable) {
    return [
      buildPrepStep('wrap', `Wrap the ${shortName}`, 5, {
        instruction: 'Wrap loosely in foil and leave on the counter.',
        hold: holdAmbient(MAX_STORAGE_HOURS * HOUR_MIN, 'Leave wrapped on the counter'),
      }),
    ];
  }
  return [
    buildStandStep('coolForStorage', `Let the ${shortName} cool`, 20, {
      instruction: 'Leave uncovered in a shallow dish until the steam dies down.',
    }),
    buildRefrigerateStep(shortName, { hold: holdRefrigerated(MAX_STORAGE_HOURS, 'Keep in the fridge') }),
  ];
}

function buildReheatStep(entry: RecipeEntry, reheating: Reheating, { applianceKind: kind }: DishOptions): CatalogStep {
  const cookStep = findCookStep(entry);
  const ovenPlacement =
    kind === 'airFryer' || kind === 'microwave'
      ? {
          location: kind,
          durationMin: Math.ceil(reheating.durationMin * APPLIANCE_REHEAT_TIME_FACTOR),
          ...APPLIANCE_REHEATING[kind],
        }
      : { location: 'oven' as const, tempF: cookStep?.tempF, rackSlots: 1 };
  const title = reheating.isShelfStable
    ? `Warm the ${entry.shortName}`
    : `Reheat the ${entry.shortName} to ${REHEAT_TARGET_TEMP_F}°F`;
  const step = buildSimmerStep(REHEAT_STEP_KEY, title, reheating.durationMin, {
    instruction: reheating.instruction,
    hold: reheating.hold ?? entry.steps.at(-1)?.hold,
    ...(reheating.location === 'oven' && ovenPlacement),
  });
  if (reheating.isShelfStable) return step;
  return {
    ...step,
    instruction: `${step.instruction} The center must reach ${REHEAT_TARGET_TEMP_F}°F.`,
    takeOutInstruction: describeTargetTemp(REHEAT_TARGET_TEMP_F),
  };
}

/** The check happens where `reheatStep` does, and takes over its hold. */
function appendReheatCheck({ shortName }: RecipeEntry, reheatStep: CatalogStep): CatalogStep[] {
  const { location, tempF, rackSlots, hold } = reheatStep;
  const checkStep = buildCheckStep(`Check the reheated ${shortName}`, {
    key: 'reheatCheck',
    instruction: `The center must read ${REHEAT_TARGET_TEMP_F}°F. If it reads lower, keep heating and add time.`,
    targetTempF: REHEAT_TARGET_TEMP_F,
    probeLocation: 'in the center',
    location,
    tempF,
    rackSlots,
    hold,
  });
  return [{ ...reheatStep, pausePoint: false, hold: undefined }, checkStep];
}

export function buildRecipeSteps(entry: RecipeEntry, options: DishOptions): readonly CatalogStep[] {
  const reheating = getReheating(entry, options);
  const adjustsReheating = reheating?.location === 'oven';
  const steps = applyAppliance(entry, options).map((step) =>
    step.phase === 'servingDay' && !adjustsReheating ? applyOvenTemperature(step, options.alternateTempF) : step
  );
  if (!reheating) return options.makeAhead ? moveToDayBefore(steps) : steps;

  // A dish that is cooked early cannot wait for drippings, and it starts to cool as soon as it is done.
  const cookingSteps = steps.map((step, index) => ({
    ...step,
    dependsOnRoast: undefined,
    pausePoint: step.pausePoint && index < steps.length - 1,
  }));
  const earlySteps = [...cookingSteps, ...buildStorageSteps(entry, reheating)];
  const reheatStep = applyOvenTemperature(buildReheatStep(entry, reheating, options), options.alternateTempF);
  const reheatSteps = reheating.needsCheck ? appendReheatCheck(entry, reheatStep) : [reheatStep];
  return [...(options.makeAhead ? moveToDayBefore(earlySteps) : earlySteps), ...reheatSteps];
}
