import plur from 'plur';

import { formatRoastSize } from '../catalog';
import type { Clash, ClashKind, Dinner, Plan } from '../model';
import { capitalizeText, joinWords } from '../text';
import { formatTime, type HourCycle } from '../time';
import { getClashSides, getClashSteps, getStepDishes } from './clash-steps';
import { findHelperName, formatAction, formatAppliance, formatDishes, isPlural, MAX_LISTED_COUNT } from './wording';

type ClashDescription = { title: string; message: string };

const TITLES: Record<ClashKind, string> = {
  temperature: 'Oven clash',
  rack: 'No room',
  burner: 'No free burner',
  hands: 'Hands full',
};

const SUMMARIES: Record<ClashKind, string> = {
  temperature: 'dishes need different oven temperatures',
  rack: 'there are more pans than fit',
  burner: 'there are more pots than burners',
  hands: 'hands-on jobs overlap',
};

function describeTemperatureClash(clash: Clash, dinner: Dinner, plan: Plan): string {
  const [first, second] = getClashSides(dinner, plan, clash);
  if (!first || !second) return '';
  const need = `${capitalizeText(formatDishes(first.dishes))} ${isPlural(first.dishes) ? 'need' : 'needs'} ${first.tempF}°F`;
  const overlaps = first.steps.some((step) =>
    second.steps.some((other) => step.plannedStart < other.plannedEnd && other.plannedStart < step.plannedEnd)
  );
  if (!overlaps)
    return `${need} and ${formatDishes(second.dishes)} ${second.tempF}°F, and the oven cannot change that fast.`;
  return `${need} while ${formatDishes(second.dishes)} ${isPlural(second.dishes) ? 'are' : 'is'} in at ${second.tempF}°F.`;
}

function describeCapacityClash(clash: Clash, dinner: Dinner, plan: Plan): string {
  const steps = getClashSteps(plan, clash);
  if (clash.kind === 'hands') {
    const helperName = findHelperName(dinner, clash.assigneeId);
    return `${helperName ?? 'You'} would have to ${joinWords(steps.map(formatAction), MAX_LISTED_COUNT)} at the same time.`;
  }
  const dishes = getStepDishes(dinner, steps);
  const subject = capitalizeText(formatDishes(dishes));
  if (clash.kind === 'burner') return `${subject} need more burners than the stovetop has.`;
  const appliance = formatAppliance(steps[0]?.applianceName ?? 'oven');
  if (dishes.length > 1) return `${subject} will not fit in ${appliance} together.`;
  const { weightLb, roastCount = 1 } = dishes[0] ?? {};
  const size = weightLb !== undefined && roastCount > 1 ? ` (${formatRoastSize(weightLb, roastCount)})` : '';
  return `${subject}${size} will not fit in ${appliance}.`;
}

/** "Oven clash at 2:50 PM" and "The rolls need 375°F while the turkey is in at 325°F." */
export function describeClash(clash: Clash, dinner: Dinner, plan: Plan, hourCycle: HourCycle): ClashDescription {
  const isDayBefore = getClashSteps(plan, clash).every((step) => step.phase === 'dayBefore');
  const describeMessage = clash.kind === 'temperature' ? describeTemperatureClash : describeCapacityClash;
  return {
    title: `${TITLES[clash.kind]} at ${formatTime(clash.windowStart, hourCycle)}${isDayBefore ? ' the day before' : ''}`,
    message: describeMessage(clash, dinner, plan),
  };
}

/** "3 clashes" and "Dishes need different oven temperatures and hands-on jobs overlap." */
export function summarizeClashes(clashes: Clash[]): ClashDescription {
  if (clashes.length === 0) return { title: 'No clashes', message: 'Every dish has its place.' };
  const summaries = [...new Set(clashes.map((clash) => SUMMARIES[clash.kind]))];
  return {
    title: `${clashes.length} ${plur('clash', clashes.length)}`,
    message: `${capitalizeText(joinWords(summaries, MAX_LISTED_COUNT))}.`,
  };
}
