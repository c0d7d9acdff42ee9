import { createRemark, isTimed, readClauses, type Activity, type Clause } from './clauses';
import type { OvenTemperature } from './temperature';

export type GroupActivity = Exclude<Activity, 'cook' | 'ovenSetup' | 'remark'>;

/** Consecutive clauses that become one step of the dish. */
export type ClauseGroup = {
  activity: GroupActivity;
  clauses: Clause[];
  /** The setting in force, which may come from an earlier step. */
  temperature: OvenTemperature | null;
};

type Appliance = 'oven' | 'airFryer';

/** A pot that cooks for this long can be left alone. */
export const MIN_UNATTENDED_MIN = 10;
const MAX_WORK_MIN = 45;
const MAX_COOLING_MIN = 120;
const IDLE_COMMAND = /\b(?:leave|let|allow|set aside|wait)\b/i;
const BURNER_WORD = /\b(?:frying pan|skillet|pot|saucepan|wok)\b/i;
const PAN_WORK = /^(?!.*\b(?:bowl|mixer|blender|processor)\b).*\b(?:add|stir|pan|flip|turn|cooked)\b/i;
const COOKED_STATE = /\buntil\b.{0,40}\b(?:cooked|browned|no longer pink)\b/i;
/** A broiler has no dial setting, so this stands for it in the plan. */
const BROIL_TEMPERATURE: OvenTemperature = { tempF: 500, isGuessed: true };

function isInAppliance(activity: Activity | undefined): activity is Appliance {
  return activity === 'oven' || activity === 'airFryer';
}

/** "Cook for 20 minutes" names no appliance, so it means the one that was set or used last. */
function resolveCooking({ text, minPerLb, temperature }: Clause, lastAppliance: Appliance | null): GroupActivity {
  if (temperature) return lastAppliance ?? 'oven';
  const namesFood = !/\bcook,? (?:for|until|another|about|(?:un)?covered|\d)/i.test(text);
  const usesBurner = BURNER_WORD.test(text) || /\b(?:stirring|add|oil)\b/i.test(text);
  return lastAppliance && (minPerLb || !(namesFood || usesBurner)) ? lastAppliance : 'stovetop';
}

/** "Cool before chilling for 4 hours" spends its time in the refrigerator. */
function resolveWait(text: string, durationMin: number): GroupActivity {
  return durationMin > MAX_COOLING_MIN && /refrigerat|chill|fridge/i.test(text) ? 'fridge' : 'wait';
}

function resolveActivity(
  clause: Clause,
  previousActivity: GroupActivity,
  lastAppliance: Appliance | null
): GroupActivity {
  const { activity, text } = clause;
  const durationMin = clause.duration?.max ?? 0;
  if (activity === 'cook') return resolveCooking(clause, lastAppliance);
  if (activity === 'remark' || activity === 'ovenSetup') return previousActivity;
  if (activity === 'wait') return resolveWait(text, durationMin);
  if (activity !== 'work' || durationMin === 0) return activity;
  if (IDLE_COMMAND.test(text) || durationMin > MAX_WORK_MIN) return resolveWait(text, durationMin);
  if (PAN_WORK.test(text) && (previousActivity === 'stovetop' || COOKED_STATE.test(text))) return 'stovetop';
  const isExtension = /\b(?:more|another|further|additional|longer)\b/i.test(text);
  return isExtension && isInAppliance(previousActivity) ? previousActivity : 'work';
}

/** Whether `clause`, from the same step of the recipe, belongs to `group`. */
function joinsGroup(group: ClauseGroup, clause: Clause, activity: GroupActivity): boolean {
  const isAtStove =
    group.activity === 'stovetop' && group.clauses.every(({ duration }) => (duration?.max ?? 0) < MIN_UNATTENDED_MIN);
  if (activity === 'work') return group.activity === 'work' || isAtStove;
  if (activity !== group.activity) return false;
  // Each time in an oven is its own step, so that an alarm rings for what happens between them.
  return !(isInAppliance(activity) && isTimed(clause) && group.clauses.some(isTimed));
}

/** Whether the untimed `group` only leads into a timed clause of `activity`, as "Put it in the oven" does. */
function leadsInto(group: ClauseGroup, activity: GroupActivity, earlierGroup: ClauseGroup | undefined): boolean {
  if (group.clauses.some(isTimed)) return false;
  if (group.activity !== 'work') return group.activity === activity && activity !== 'stovetop';
  return isInAppliance(activity) && earlierGroup?.activity === activity && group.clauses.length === 1;
}

function isTimedCooking(clause: Clause): boolean {
  return isTimed(clause) && ['oven', 'airFryer', 'microwave', 'stovetop', 'cook'].includes(clause.activity);
}

/** Optional clauses become remarks, except for the first that cooks if nothing else does ("If stuffed, roast 4 hours"). */
function readMethod(stepTexts: string[]): Clause[][] {
  const steps = stepTexts.map(readClauses);
  const cookingClauses = steps.flat().filter(isTimedCooking);
  const keptClause = cookingClauses.every(({ isOptional }) => isOptional) ? cookingClauses[0] : undefined;
  return steps.map((clauses) =>
    clauses.map((clause) => (clause.isOptional && clause !== keptClause ? createRemark(clause.text) : clause))
  );
}

/** Regroups the steps of a recipe by where the food is. An oven setup only passes its temperature on. */
export function groupClauses(stepTexts: string[]): ClauseGroup[] {
  const groups: ClauseGroup[] = [];
  let dialTemperature: OvenTemperature | null = null;
  let lastAppliance: Appliance | null = null;
  for (const clauses of readMethod(stepTexts)) {
    const firstGroupIndex = groups.length;
    for (const clause of clauses) {
      if (clause.activity !== 'remark') dialTemperature = clause.temperature ?? dialTemperature;
      if (clause.activity === 'ovenSetup') {
        lastAppliance = /air.?fry/i.test(clause.text) ? 'airFryer' : 'oven';
        continue;
      }

      const group = groups.at(-1);
      const activity = resolveActivity(clause, group?.activity ?? 'work', lastAppliance);
      if (isInAppliance(activity)) lastAppliance = activity;
      else if (activity === 'stovetop' || BURNER_WORD.test(clause.text)) lastAppliance = null;
      const isSameStep = groups.length > firstGroupIndex;
      const temperature = /broil/.test(clause.cue ?? '') ? (clause.temperature ?? BROIL_TEMPERATURE) : dialTemperature;
      const isAside = clause.activity === 'remark' && !isTimed(clause);
      const startsCooking = isSameStep && group?.activity === 'work' && activity === 'stovetop';

      if (group && (startsCooking || (isTimed(clause) && leadsInto(group, activity, groups.at(-2))))) {
        group.activity = activity;
        group.temperature = temperature;
        group.clauses.push(clause);
      } else if (group && (isAside || (isSameStep && joinsGroup(group, clause, activity)))) {
        group.clauses.push(clause);
      } else {
        groups.push({ activity, temperature, clauses: [clause] });
      }
    }
  }
  return groups;
}
