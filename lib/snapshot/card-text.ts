import { describeAction } from '../alarms';
import type { Dinner, PlanStep } from '../model';
import { countCalendarDays, formatMonthDay, formatShortTime, formatTime, formatWeekday, type HourCycle } from '../time';
import { getShortTitle } from '../timeline';
import type { Card, NextStep } from './snapshot';

/** The instant that a card describes, and how to format its clock times. */
export type CardContext = { time: number; hourCycle: HourCycle };

/** A later day is named by its weekday up to this many days ahead, and otherwise by its date. */
export const MAX_WEEKDAY_LEAD_DAYS = 6;

/** More than any surface displays. It keeps the Live Activity's data under 4 KB. */
const MAX_TEXT_LENGTH = 72;

/** Swift's JSON decoder rejects a lone surrogate, so this removes those and truncates between code points. */
export function toCardText(text: string): string {
  const line = text.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim();
  if (line.length <= MAX_TEXT_LENGTH) return line;
  const codePoints = [...line];
  return codePoints.length <= MAX_TEXT_LENGTH ? line : `${codePoints.slice(0, MAX_TEXT_LENGTH - 1).join('')}…`;
}

/** "Thu" or "Nov 25"; `null` on the day of `context.time`. */
function formatOtherDay(instant: number, { time }: CardContext): string | null {
  const dayCount = countCalendarDays(time, instant);
  if (dayCount === 0) return null;
  return Math.abs(dayCount) <= MAX_WEEKDAY_LEAD_DAYS ? formatWeekday(instant).slice(0, 3) : formatMonthDay(instant);
}

/** "3:05 PM", "Thu, 3:05 PM" or "Nov 25, 3:05 PM". */
export function formatInstant(instant: number, context: CardContext): string {
  return [formatOtherDay(instant, context), formatTime(instant, context.hourCycle)].filter(Boolean).join(', ');
}

/** "3:05", "Thu" or "Nov 25". */
export function formatShortInstant(instant: number, context: CardContext): string {
  return formatOtherDay(instant, context) ?? formatShortTime(instant, context.hourCycle);
}

/** "today", "tomorrow", "Thursday" or "Nov 25". */
export function formatDayName(instant: number, { time }: CardContext): string {
  const dayCount = countCalendarDays(time, instant);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount > 1 && dayCount <= MAX_WEEKDAY_LEAD_DAYS ? formatWeekday(instant) : formatMonthDay(instant);
}

/** "at 3:05 PM" or "tomorrow at 3:05 PM". */
export function formatSpokenInstant(instant: number, context: CardContext): string {
  const dayName = formatDayName(instant, context);
  return `${dayName === 'today' ? '' : `${dayName} `}at ${formatTime(instant, context.hourCycle)}`;
}

export function getStepTitle(dinner: Dinner, step: PlanStep): string {
  return toCardText(getShortTitle(dinner, step));
}

/** The `next` field of a card, and the sentence that ends the card's `speech`. */
export type NextDescription = { next: NextStep; sentence: string };

export function describeNextStep(
  dinner: Dinner,
  step: PlanStep,
  isBlocked: boolean,
  context: CardContext
): NextDescription {
  const title = describeAction({ ...step, title: getStepTitle(dinner, step) });
  const time = isBlocked ? 'After the check' : formatInstant(step.plannedStart, context);
  const spokenTime = isBlocked ? 'after the check' : formatSpokenInstant(step.plannedStart, context);
  return { next: { startAt: step.plannedStart, time, title }, sentence: `Next, ${spokenTime}: ${title}.` };
}

/** The text of a card that only states something, with no step behind it. */
export function createMessageText(
  title: string,
  detail: string
): Pick<Card, 'title' | 'detail' | 'summary' | 'speech'> {
  return { title, detail, summary: title, speech: `${title}. ${detail}.` };
}
