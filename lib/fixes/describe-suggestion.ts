import type { Dinner, Dish } from '../model';
import type { Resolution } from '../scheduling';
import { capitalizeText } from '../text';
import { formatDuration, formatTime, type HourCycle } from '../time';
import type { ClashFix, ClashSuggestion } from './clash-fix';
import { getClashSides } from './clash-steps';
import {
  describeRoastMove,
  describeStepMove,
  findCookingShift,
  listMovedSteps,
  type PlanChange,
} from './describe-changes';
import type { Help } from './help';
import { formatAppliance, formatDishes, formatStepTime, getPronoun, isPlural } from './wording';

function getDishes(dinner: Dinner, dishIds: string[]): Dish[] {
  return dinner.dishes.filter((dish) => dishIds.includes(dish.id));
}

function describeRestWindow({ dinner, previousPlan, plan, clash, movedDishIds }: ClashFix, change: PlanChange): string {
  const dishes = getDishes(dinner, movedDishIds);
  const roast = getClashSides(dinner, previousPlan, clash).find(
    (side) => side.roast && !dishes.includes(side.roast)
  )?.roast;
  const step = plan.steps.find(
    ({ id, dishId }) => clash.stepIds.includes(id) && dishes.some((dish) => dish.id === dishId)
  );
  if (!roast || !step) return '';
  const pronoun = getPronoun(dishes);
  const verb = dishes.length === 1 ? /^(Bake|Roast) /.exec(step.title)?.[1] : undefined;
  const action = verb ? `${verb} ${pronoun}` : `Put ${pronoun} in`;
  const time = `${dishes.length > 1 ? 'starting ' : ''}${formatStepTime(step, change.hourCycle)}`;
  const sentence = `${action} ${time} while ${isPlural(dishes) ? 'it' : formatDishes([roast])} rests.`;
  const leadMin = findCookingShift(roast, change)?.leadMin ?? 0;
  return leadMin > 0
    ? `${sentence} ${capitalizeText(formatDishes([roast]))} goes in ${formatDuration(leadMin)} earlier.`
    : sentence;
}

function describeOtherAppliance(dishes: Dish[], change: PlanChange): string {
  const applianceName = dishes[0] && findCookingShift(dishes[0], change)?.step.applianceName;
  return `Cook ${formatDishes(dishes)} in ${formatAppliance(applianceName ?? 'other oven')} instead.`;
}

function describeFix(fix: ClashFix, hourCycle: HourCycle): string {
  const { dinner, previousPlan, plan, clash, strategy } = fix;
  const change = { dinner, previousPlan, plan, hourCycle };
  const dishes = getDishes(dinner, fix.movedDishIds);
  if (strategy === 'restWindow') return describeRestWindow(fix, change);
  if (strategy === 'otherAppliance') return describeOtherAppliance(dishes, change);
  const sentences = dishes.flatMap((dish) => {
    const steps = listMovedSteps(dish, change).map(({ step }) => step);
    const step = steps.find(({ id }) => clash.stepIds.includes(id));
    return step ? describeStepMove(step, clash, change) : (describeRoastMove(dish, change) ?? []);
  });
  return sentences.join(' ');
}

/** One help as an instruction, such as "Ask a helper to take the gravy." */
export function describeHelp(help: Help, dinner: Dinner, hourCycle: HourCycle): string {
  switch (help.kind) {
    case 'fixEverything':
      return 'Fix everything finds a plan for the whole menu.';
    case 'laterServing':
      return `Serve at ${formatTime(help.serveAt, hourCycle)} instead.`;
    case 'helper':
      return `Ask a helper to take ${formatDishes(getDishes(dinner, help.dishIds))}.`;
    case 'paidRemedy':
      return help.remedy === 'makeAhead' ? 'Make a side the day before.' : 'Move a dish to another appliance.';
    case 'extraOven':
      return 'Add another oven, if you can use one.';
    case 'dropDishes':
      return `Leave ${formatDishes(getDishes(dinner, help.dishIds))} off the menu.`;
  }
}

/** Follows the message of `describeClash`: "Bake them at 3:15 while it rests." Without a fix, it names the first help. */
export function describeSuggestion(suggestion: ClashSuggestion, dinner: Dinner, hourCycle: HourCycle): string {
  if (suggestion.kind === 'fix') return describeFix(suggestion, hourCycle);
  const [help] = suggestion.helps;
  return help
    ? `No single move fixes this. ${describeHelp(help, dinner, hourCycle)}`
    : 'These steps can no longer move.';
}

/** "The sprouts do not fit." */
export function describeUnplacedDishes({ dinner, unplacedDishIds }: Resolution): string {
  const dishes = getDishes(dinner, unplacedDishIds);
  if (dishes.length === 0) return 'Some steps cannot move.';
  return `${capitalizeText(formatDishes(dishes))} ${isPlural(dishes) ? 'do' : 'does'} not fit.`;
}
