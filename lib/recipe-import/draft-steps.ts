import { clampToRange, MAX_INSTRUCTION_LENGTH, STEP_TEMP_RANGE_F, type CreateId, type StepLocation } from '../model';
import { capitalizeText } from '../text';
import { formatDuration, HOUR_MIN } from '../time';
import { groupClauses, MIN_UNATTENDED_MIN, type ClauseGroup, type GroupActivity } from './clause-groups';
import type { DraftStep } from './draft';
import { addRanges, type MinuteRange } from './duration';
import { createStepTitle } from './step-title';
import { truncateText } from './text';

const LOCATIONS: Record<GroupActivity, StepLocation> = {
  oven: 'oven',
  airFryer: 'airFryer',
  microwave: 'microwave',
  stovetop: 'stovetop',
  fridge: 'fridge',
  wait: 'counter',
  work: 'counter',
};

/** A time in an oven or air fryer is never guessed, because a wrong one ruins the dish. */
const GUESSED_MINUTES: Partial<Record<GroupActivity, number>> = { microwave: 2, stovetop: 10, fridge: 60, wait: 15 };
const GUESSED_RISE_MIN = 60;
const GUESSED_MIN_PER_ACTION = 3;
const MAX_GUESSED_WORK_MIN = 15;

const UNATTENDED_COOKING = /\b(?:simmer|boil|steam|braise|poach|smoke|slow|crock|pressure|cover|on (?:low|high))/i;
const CONSTANT_ATTENTION = /\b(?:constantly|continuously|frequently|often)\b/i;

function guessDurationMin({ activity, clauses }: ClauseGroup, text: string): number | undefined {
  if (activity === 'wait' && /\b(?:rise|proof|prove)\b/i.test(text)) return GUESSED_RISE_MIN;
  if (activity !== 'work') return GUESSED_MINUTES[activity];
  const actionCount = clauses.filter((clause) => clause.activity !== 'remark').length;
  return Math.min(MAX_GUESSED_WORK_MIN, GUESSED_MIN_PER_ACTION * Math.max(1, actionCount));
}

/** Cooking is planned for the long end of a range. A long idle range, such as "2 to 24 hours", is a minimum. */
function selectDurationMin({ min, max }: MinuteRange, activity: GroupActivity): number {
  const isOpenWait = (activity === 'fridge' || activity === 'wait') && max > 2 * HOUR_MIN && max >= 2 * min;
  return Math.ceil(isOpenWait ? min : max);
}

function isPassive(activity: GroupActivity, durationMin: number, text: string): boolean {
  if (activity === 'work') return false;
  if (activity !== 'stovetop' && activity !== 'microwave') return true;
  return durationMin >= MIN_UNATTENDED_MIN && UNATTENDED_COOKING.test(text) && !CONSTANT_ATTENTION.test(text);
}

function joinClauses({ clauses }: ClauseGroup): string {
  const text = clauses.map((clause) => clause.text).join(' ');
  return capitalizeText(text.replace(/^(?:and |then,? )+/i, '').replace(/[,;]$/, '.'));
}

function addCheckingAdvice(text: string, range: MinuteRange | null): string {
  if (!range || range.max - range.min < 1 || range.min < 1) return text;
  return `${text}${/[.!)]$/.test(text) ? '' : '.'} Start checking at ${formatDuration(range.min)}.`;
}

function createDraftStep(group: ClauseGroup, foodName: string, id: string): DraftStep {
  const { activity, clauses, temperature } = group;
  const sourceText = joinClauses(group);
  const range = addRanges(clauses.flatMap((clause) => clause.duration ?? []));
  const minPerLb = clauses.find((clause) => clause.minPerLb)?.minPerLb;
  // Beside a rate, a time is either added to it or is the total for the recipe's own weight.
  const usesRate = minPerLb && (!range || /\bplus\b|\+/i.test(sourceText));
  const statedMin = range ? selectDurationMin(range, activity) : undefined;
  const durationMin = usesRate ? undefined : (statedMin ?? guessDurationMin(group, sourceText));
  const passive = isPassive(activity, durationMin ?? Infinity, sourceText);
  const isCooking = passive && activity !== 'fridge' && activity !== 'wait';
  const dialTemperature = activity === 'oven' || activity === 'airFryer' ? temperature : null;
  return {
    id,
    sourceText,
    title: createStepTitle(group, foodName),
    instruction: truncateText(addCheckingAdvice(sourceText, isCooking ? range : null), MAX_INSTRUCTION_LENGTH),
    durationMin,
    weightRule: usesRate ? { minPerLb, extraMin: statedMin ?? 0 } : undefined,
    isTimeGuessed: durationMin !== undefined && statedMin === undefined,
    tempF: dialTemperature ? clampToRange(dialTemperature.tempF, STEP_TEMP_RANGE_F) : undefined,
    isTempGuessed: dialTemperature?.isGuessed ?? false,
    phase: 'servingDay',
    location: LOCATIONS[activity],
    passive,
    pausePoint: false,
    isRest: activity === 'wait' && /\b(?:rest|tent|stand|carving|slicing)\b/i.test(sourceText),
  };
}

/** One step for each place that the food goes, all on the serving day. `foodName` completes titles such as "Bake". */
export function createDraftSteps(stepTexts: string[], foodName: string, createId: CreateId): DraftStep[] {
  return groupClauses(stepTexts).map((group) => createDraftStep(group, foodName, createId()));
}
