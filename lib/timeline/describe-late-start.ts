import { formatDishes, type LateStart } from '../fixes';
import type { Dinner } from '../model';
import { capitalizeText } from '../text';
import { countCalendarDays, formatRelativeDay, formatTime, type HourCycle } from '../time';
import type { LateStartChoice } from './late-start-choices';

const START_VERBS: Partial<Record<LateStartChoice['kind'], string>> = {
  coldWater: 'Start thawing',
  fromFrozen: 'Start on it',
};

const METHOD_NOTES: Partial<Record<LateStartChoice['kind'], string>> = {
  coldWater: 'The water needs changing every 30 minutes.',
  fromFrozen: 'It roasts 50% longer.',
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
    const message = `Dinner was due ${formatMoment(dinner.serveAt, now, hourCycle)}.`;
    return { title: 'The serving time has passed', message };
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
    `${START_VERBS[kind] ?? 'Start'} ${formatMoment(startAt, now, hourCycle)} and ${serving}.`,
    METHOD_NOTES[kind],
    movesDayBeforeWork && 'The day-before jobs move to the day.',
  ]
    .filter(Boolean)
    .join(' ');
}
