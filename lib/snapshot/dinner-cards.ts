import type { PutAwayDeadline } from '../cooking';
import { isOwnStep, type Dinner, type Plan, type PlanStep } from '../model';
import { formatTime } from '../time';
import {
  createMessageText,
  describeNextStep,
  formatDayName,
  formatInstant,
  formatShortInstant,
  formatSpokenInstant,
  toCardText,
  type CardContext,
} from './card-text';
import { getDinnerUrl, HOME_URL } from './links';
import type { Card } from './snapshot';

export const EMPTY_CARD: Card = {
  kind: 'empty',
  symbol: 'fork.knife',
  label: 'Ovenbell',
  title: 'No dinner planned',
  detail: 'Tap to plan your next one',
  summary: 'No dinner planned',
  speech: 'You have no dinner planned. Open Ovenbell to plan one.',
  url: HOME_URL,
};

/** Ends a snapshot that does not reach the last dinner. */
export const EXPIRED_CARD: Card = {
  kind: 'expired',
  symbol: 'bell.fill',
  label: 'Ovenbell',
  title: 'See what’s next',
  detail: 'Open Ovenbell to catch up',
  summary: 'Open Ovenbell',
  speech: 'Open Ovenbell to see what’s next.',
  url: HOME_URL,
};

/** This cook's open jobs before the serving day, then their first step on it. */
export function listPlannedJobs(dinner: Dinner, plan: Plan): PlanStep[] {
  const ownSteps = plan.steps.filter((step) => step.doneAt === null && isOwnStep(dinner, step));
  const advanceJobs = ownSteps.filter((step) => step.kind === 'recipe' && step.phase !== 'servingDay');
  const firstStep = ownSteps.find((step) => step.phase === 'servingDay');
  return firstStep ? [...advanceJobs, firstStep] : advanceJobs;
}

/** The card of a dinner that is not in Cook Mode. `jobs` comes from `listPlannedJobs`. */
export function createPlannedCard(dinner: Dinner, jobs: PlanStep[], context: CardContext): Card {
  const name = toCardText(dinner.name);
  const common = { kind: 'planned', symbol: 'fork.knife', label: name } as const;
  const servingSentence = `${name} is ${formatSpokenInstant(dinner.serveAt, context)}.`;
  const startAt = jobs.at(-1)?.plannedStart;
  if (startAt === undefined || dinner.dishes.length === 0) {
    return {
      ...common,
      title: 'Add your dishes',
      detail: `Dinner ${formatInstant(dinner.serveAt, context)}`,
      shortValue: formatShortInstant(dinner.serveAt, context),
      summary: `${name}: add your dishes`,
      speech: `${servingSentence} Add your dishes to get a start time.`,
      url: getDinnerUrl(dinner),
    };
  }

  const servingTime = `Dinner at ${formatTime(dinner.serveAt, context.hourCycle)}`;
  const url = getDinnerUrl(dinner, 'timeline');
  const nextJob = jobs.find((job) => job.plannedStart > context.time);
  if (!nextJob) {
    const title = 'Time to start cooking';
    const speech = `${servingSentence} It’s time to start cooking, and your step alarms are off until you do.`;
    return {
      ...common,
      symbol: 'bell.fill',
      title,
      detail: servingTime,
      shortValue: 'Start',
      summary: title,
      speech,
      url,
    };
  }

  const { next, sentence } = describeNextStep(dinner, nextJob, false, context);
  const startSentence = nextJob === jobs.at(-1) ? '' : ` Cooking starts ${formatSpokenInstant(startAt, context)}.`;
  return {
    ...common,
    title: `Start ${formatDayName(startAt, context)}`,
    detail: servingTime,
    value: formatTime(startAt, context.hourCycle),
    shortValue: formatShortInstant(startAt, context),
    next,
    summary: `Start ${formatInstant(startAt, context)}`,
    speech: `${sentence}${startSentence} ${servingSentence}`,
    url,
  };
}

export function createServedCard(dinner: Dinner, putAway: PutAwayDeadline | null, context: CardContext): Card {
  const detail = putAway
    ? `By ${formatInstant(putAway.deadline, context)}, put away the ${toCardText(putAway.shortName)}`
    : 'Go and sit down';
  return {
    kind: 'served',
    symbol: 'fork.knife',
    label: toCardText(dinner.name),
    ...createMessageText('Dinner is served', detail),
    url: getDinnerUrl(dinner, 'cook'),
  };
}
