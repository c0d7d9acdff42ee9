import type { Hold, StepLocation } from '../model';
import { HOUR_MIN } from '../time';
import type { CatalogStep } from './catalog-entry';

const CHECK_STEP_KEY = 'check';
export const TOOTHPICK_TEST = 'A toothpick must come out clean. If it does not, leave it in for a few more minutes.';
const CHECK_DURATION_MIN = 5;

/** A step with a `hold` is a pause point. */
type StepDetails = Partial<CatalogStep> & { instruction: string };
type StepBuilder = (key: string, title: string, durationMin: number, details: StepDetails) => CatalogStep;

function createStepBuilder(location: StepLocation, passive: boolean): StepBuilder {
  return (key, title, durationMin, details) => ({
    key,
    title,
    durationMin,
    phase: 'servingDay',
    location,
    passive,
    pausePoint: details.hold !== undefined,
    isThermometerCheck: false,
    ...details,
  });
}

/** Hands-on work at the counter. */
export const buildPrepStep = createStepBuilder('counter', false);
/** Unattended time on the counter, such as rising or cooling. */
export const buildStandStep = createStepBuilder('counter', true);
/** Hands-on work on a burner. */
export const buildStoveStep = createStepBuilder('stovetop', false);
/** Unattended time on a burner. */
export const buildSimmerStep = createStepBuilder('stovetop', true);
export const buildOvenStep = createStepBuilder('oven', true);
export const buildChillStep = createStepBuilder('fridge', true);

type CheckDetails = StepDetails & { targetTempF: number; probeLocation: string };

export function buildCheckStep(title: string, details: CheckDetails): CatalogStep {
  const checkDetails = { ...details, passive: false, isThermometerCheck: true };
  return buildOvenStep(CHECK_STEP_KEY, title, CHECK_DURATION_MIN, checkDetails);
}

/** The take-out instruction of a dish that is done at `targetTempF` and has no check of its own. */
export function describeTargetTemp(targetTempF: number): string {
  return `The center must read ${targetTempF}°F. If it reads lower, leave it in for a few more minutes.`;
}

export function buildRefrigerateStep(shortName: string, details?: Partial<StepDetails>): CatalogStep {
  return buildChillStep('refrigerate', `Refrigerate the ${shortName}`, 5, {
    instruction: 'Cover loosely and refrigerate now, even if it is still a little warm.',
    passive: false,
    ...details,
  });
}

export function moveToDayBefore(steps: readonly CatalogStep[]): CatalogStep[] {
  return steps.map((step) => ({ ...step, phase: 'dayBefore' }));
}

export function holdRefrigerated(maxWaitHours: number, instruction = 'Cover and refrigerate'): Hold {
  return { kind: 'refrigerated', maxWaitMin: maxWaitHours * HOUR_MIN, instruction };
}

export function holdAmbient(maxWaitMin: number, instruction = 'Cover and leave on the counter'): Hold {
  return { kind: 'ambient', maxWaitMin, instruction };
}

export function holdCovered(maxWaitMin: number, instruction = 'Cover with foil to keep warm'): Hold {
  return { kind: 'covered', maxWaitMin, instruction };
}

export function holdHeated(maxWaitMin: number, instruction = 'Keep warm on low, lid on'): Hold {
  return { kind: 'heated', maxWaitMin, instruction };
}
