import plur from 'plur';

import type { Dinner, PlanStep } from '../model';
import {
  countCalendarDays,
  formatDuration,
  formatMonthDay,
  formatRelativeDay,
  formatTime,
  getElapsedMin,
  type HourCycle,
} from '../time';
import type { DinnerState } from './dinner-state';

type StateDescription = { label: string; headline: string; title: string; detail: string };

type DescribeOptions = { now: number; hourCycle: HourCycle };

/** "12 guests · 9 dishes". */
export function describeMenuSize(guestCount: number, dishCount: number): string {
  const dishText = dishCount === 0 ? 'no dishes yet' : `${dishCount} ${plur('dish', dishCount)}`;
  return `${guestCount} ${plur('guest', guestCount)} · ${dishText}`;
}

/** ", 2028" when `time` is not in the year of `now`, otherwise empty. */
export function formatYearSuffix(time: number, now: number): string {
  const year = new Date(time).getFullYear();
  return year === new Date(now).getFullYear() ? '' : `, ${year}`;
}

/** "Sunday at 11:14 AM". */
function formatStepStart({ plannedStart }: PlanStep, { now, hourCycle }: DescribeOptions): string {
  return `${formatRelativeDay(plannedStart, now)} at ${formatTime(plannedStart, hourCycle)}`;
}

/** The texts of the Next up card. */
export function describeDinnerState(dinner: Dinner, state: DinnerState, options: DescribeOptions): StateDescription {
  const isHelper = dinner.membership !== undefined;
  switch (state.kind) {
    case 'emptyMenu':
      return {
        label: 'The menu',
        headline: isHelper ? 'Still to come' : 'Add a dish',
        title: 'What’s for dinner?',
        detail: isHelper ? 'Your host is still choosing.' : 'Pick the dishes and we’ll time every step.',
      };
    case 'lateStart':
      return {
        label: 'Behind by',
        headline: formatDuration(getElapsedMin(state.step.plannedStart, options.now)),
        title: state.step.title,
        detail: 'Already done? Check it off on the timeline, or see how to catch up.',
      };
    case 'active':
      return {
        label: dinner.status === 'cooking' ? 'Cooking' : 'It’s time',
        headline: 'Right now',
        title: state.step.title,
        detail: `Since ${formatTime(state.step.plannedStart, options.hourCycle)}.`,
      };
    case 'blocked':
      return {
        label: 'Waiting for',
        headline: 'The meat check',
        title: state.step.title,
        detail: 'Start once the meat has passed its thermometer check.',
      };
    case 'upcoming':
      return {
        label: `${isHelper ? 'Your ' : ''}${state.isFirst ? 'first' : 'next'} step in`,
        headline: formatDuration(getElapsedMin(options.now, state.step.plannedStart)),
        title: state.step.title,
        detail: `${formatStepStart(state.step, options)}.`,
      };
    case 'unassigned':
      return {
        label: 'Your steps',
        headline: 'None for now',
        title: 'Put your feet up',
        detail: 'You can still follow along on the timeline.',
      };
    case 'finished':
      return {
        label: 'Your steps',
        headline: 'All done',
        title: 'Enjoy your dinner',
        detail: 'There’s nothing left for you to cook.',
      };
  }
}

function formatStartDelay(start: number, now: number): string {
  const dayCount = countCalendarDays(now, start);
  return dayCount > 1 ? `${dayCount} days` : formatDuration(getElapsedMin(now, start));
}

function summarizeState(state: DinnerState, now: number): string {
  if (state.kind === 'upcoming') {
    return `${state.isFirst ? 'starts' : 'next step'} in ${formatStartDelay(state.step.plannedStart, now)}`;
  }
  return {
    emptyMenu: 'no dishes yet',
    lateStart: 'behind schedule',
    active: 'a step is due now',
    blocked: 'waiting for the meat check',
    unassigned: 'no steps for you',
    finished: 'all done',
  }[state.kind];
}

/** "Dec 5, 5:30 PM · starts in 16 days". */
export function describeLaterDinner({ serveAt }: Dinner, state: DinnerState, options: DescribeOptions): string {
  return `${formatMonthDay(serveAt)}, ${formatTime(serveAt, options.hourCycle)} · ${summarizeState(state, options.now)}`;
}

/** "Nov 26, 2026 · 12 guests · 9 dishes". */
export function describePastDinner({ serveAt, guests, dishes }: Dinner, now: number): string {
  return `${formatMonthDay(serveAt)}${formatYearSuffix(serveAt, now)} · ${describeMenuSize(guests, dishes.length)}`;
}
