import type { LateStart } from '../fixes';
import { capitalizeText, formatDishes } from '../fixes/wording';
import type { Dinner } from '../model';
import { countCalendarDays, formatRelativeDay, formatTime, type HourCycle } from '../time';
import type { LateStartChoice } from './late-start-choices';

const METHOD_NOTES: Partial<Record<LateStartChoice['kind'], string>> = {
  coldWater: 'Ovenbell reminds you to change the water every 30 minutes.',
  fromFrozen: 'It takes half as long again.',
};

/** "today at 4:00 PM" or "on Thursday at 4:00 PM". */
function formatMoment(time: number, now: number, hourCycle: HourCycle): string {
  const day = formatRelativeDay(time, now);
  const isAdverb = Math.abs(countCalendarDays(now, time)) <= 1;
  return `${isAdverb ? day.toLowerCase() : `on ${day}`} at ${formatTime(time, hourCycle)}`;
}

export function describeLateStart(
  { firstStep, missedThawDishIds }: LateStart,
  dinner: Dinner,
  now: number,
  hourCycle: HourCycle
): { title: string; message: string } {
  if (dinner.serveAt <= now) {
    return {
      title: 'The serving time has passed',
      message: `Dinner was set for ${formatMoment(dinner.serveAt, now, hourCycle).replace(/^on /, '')}.`,
    };
  }
  const moment = formatMoment(firstStep.plannedStart, now, hourCycle);
  const frozenDishes = dinner.dishes.filter(({ id }) => missedThawDishIds.includes(id));
  return {
    title: 'This plan starts in the past',
    message:
      firstStep.phase === 'thaw'
        ? `${capitalizeText(formatDishes(frozenDishes))} needed to start thawing in the fridge ${moment}.`
        : `“${firstStep.title}” was due ${moment}.`,
  };
}

/** "Start tomorrow at 3:14 AM and still serve tomorrow at 4:00 PM." */
export function describeLateStartChoice(choice: LateStartChoice, now: number, hourCycle: HourCycle): string {
  const { kind, dinner, startAt, fitsServingTime, movesDayBeforeWork } = choice;
  const serving = `${fitsServingTime ? 'still serve' : 'serve'} ${formatMoment(dinner.serveAt, now, hourCycle)}`;
  return [
    `Start ${formatMoment(startAt, now, hourCycle)} and ${serving}.`,
    METHOD_NOTES[kind],
    movesDayBeforeWork && 'The day-before jobs move to the day.',
  ]
    .filter(Boolean)
    .join(' ');
}
