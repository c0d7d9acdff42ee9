import { getBlockingChecks } from '../cooking';
import { getDialSetting, getDishName, type Dinner, type Plan, type PlanStep } from '../model';
import type { AlarmEntry } from './alarm-entry';

/** The step's title with the one temperature that matters: the target of a check, otherwise the dial setting. */
export function describeAction(step: PlanStep): string {
  const tempF = step.isThermometerCheck ? step.targetTempF : getDialSetting(step);
  if (tempF === null || step.title.includes(`${tempF}°F`)) return step.title;
  return `${step.title}, ${step.isThermometerCheck ? 'done at' : 'dial'} ${tempF}°F`;
}

const CHECK_WARNING_SUFFIX = 'Only then:';

/** Whether `line` of an alarm's text is the warning that precedes steps which wait for a check. */
export function isCheckWarning(line: string): boolean {
  return line.endsWith(CHECK_WARNING_SUFFIX);
}

function describeCheckFirst(dinner: Dinner, check: PlanStep): string {
  const shortName = dinner.dishes.find((dish) => dish.id === check.dishId)?.shortName ?? 'meat';
  const target = check.targetTempF === null ? '' : ` It must reach ${check.targetTempF}°F.`;
  return `Check the ${shortName} first.${target} ${CHECK_WARNING_SUFFIX}`;
}

/** Whether the title of `step` identifies its dish. A dish that the cook renamed is identified by that name only. */
function namesDish(dinner: Dinner, { dishId, title }: PlanStep): boolean {
  const dish = dinner.dishes.find(({ id }) => id === dishId);
  const names = dish ? [getDishName(dish), dish.customName ?? dish.shortName] : [];
  return names.some((name) => title.toLowerCase().includes(name.toLowerCase()));
}

export function createStepEntry(dinner: Dinner, step: PlanStep): AlarmEntry {
  return {
    fireAt: step.recheckAt ?? step.plannedStart,
    kind: 'step',
    critical: true,
    dishName: step.dishName,
    action: describeAction(step),
    namesDish: namesDish(dinner, step),
    stepIds: [step.id],
    // Done on a passive step would end it as it starts, and only the thermometer may pass a check.
    isCompletable: !step.passive && !step.isThermometerCheck,
  };
}

/** One entry per step. Steps that wait for an unpassed check follow an entry that says to make that check first. */
export function buildStepEntries(dinner: Dinner, plan: Plan, steps: PlanStep[]): AlarmEntry[] {
  const blockingChecks = getBlockingChecks(plan);
  const unblockedEntries: AlarmEntry[] = [];
  const entriesByCheckAndTime = new Map<string, AlarmEntry[]>();

  // A check leads its alarm, so that a truncated title shows it and opening the alarm goes to it.
  const checksFirst = [...steps].sort((a, b) => Number(b.isThermometerCheck) - Number(a.isThermometerCheck));
  for (const step of checksFirst) {
    const check = blockingChecks.get(step.id);
    if (!check) {
      unblockedEntries.push(createStepEntry(dinner, step));
      continue;
    }
    const entry = { ...createStepEntry(dinner, step), isCompletable: false };
    const key = `${check.id}@${entry.fireAt}`;
    const warning = { ...entry, dishName: null, action: describeCheckFirst(dinner, check), stepIds: [] };
    const entries = entriesByCheckAndTime.get(key) ?? [warning];
    entries.push(entry);
    entriesByCheckAndTime.set(key, entries);
  }
  // Blocked steps are last, so that "Only then" applies to every line after it.
  return [...unblockedEntries, ...[...entriesByCheckAndTime.values()].flat()];
}
