import { getCookStateChangeTimes, isCheckDue, type CookState } from '../cooking';
import { isOwnStep, type Dinner, type Plan, type PlanStep } from '../model';
import { HOUR_MS } from '../time';
import {
  createMessageText,
  describeNextStep,
  formatInstant,
  formatShortInstant,
  toCardText,
  type CardContext,
  type NextDescription,
} from './card-text';
import { getDinnerUrl } from './links';
import type { Card, Frame } from './snapshot';
import type { ReadCookState } from './state-reader';
import { createStepCard } from './step-card';

/** A break counts down during this period before the next step. */
export const BREAK_COUNTDOWN_MS = HOUR_MS;
const MAX_STEP_CARD_COUNT = 7;

/** `state` is the one at the time of the cards. */
type CardSource = { dinner: Dinner; plan: Plan; state: CookState; readState: ReadCookState };

function describeUpcoming(dinner: Dinner, state: CookState, context: CardContext): NextDescription | null {
  return state.next && describeNextStep(dinner, state.next, state.blockingChecks.has(state.next.id), context);
}

function getDinnerFields(dinner: Dinner): Pick<Card, 'kind' | 'label' | 'url'> {
  return { kind: 'cooking', label: toCardText(dinner.name), url: getDinnerUrl(dinner, 'cook') };
}

function createBreakCard(dinner: Dinner, state: CookState, context: CardContext): Card {
  const common = getDinnerFields(dinner);
  const upcoming = describeUpcoming(dinner, state, context);
  if (!state.next || !upcoming) {
    const detail = `Dinner at ${formatInstant(dinner.serveAt, context)}`;
    return { ...common, symbol: 'fork.knife', ...createMessageText('Your jobs are done', detail) };
  }

  const { next, sentence } = upcoming;
  const nextFields = { next, summary: `${next.time}: ${next.title}`, speech: `Nothing to do right now. ${sentence}` };
  if (state.blockingChecks.has(state.next.id)) {
    const detail = 'A thermometer check comes first';
    return { ...common, symbol: 'thermometer.medium', title: 'Hold on a moment', detail, ...nextFields };
  }
  const countdown = { startAt: next.startAt - BREAK_COUNTDOWN_MS, endAt: next.startAt };
  return {
    ...common,
    symbol: 'cup.and.saucer.fill',
    title: 'Take a break',
    detail: `Until ${next.time}`,
    ...(context.time >= countdown.startAt ? { countdown } : { shortValue: formatShortInstant(next.startAt, context) }),
    ...nextFields,
  };
}

function createOverflowCard(dinner: Dinner): Card {
  const text = createMessageText('More steps are going', 'See them all in Cook Mode');
  return { ...getDinnerFields(dinner), symbol: 'bell.fill', ...text };
}

function runsUnattended(step: PlanStep): boolean {
  return step.passive && step.durationMin > 0;
}

/** The current step, then this cook's other running steps: those that need hands first, then the latest to start. */
function listOwnOpenSteps(dinner: Dinner, { current, running }: CookState): PlanStep[] {
  const otherSteps = running
    .filter((step) => isOwnStep(dinner, step))
    .sort((a, b) => Number(runsUnattended(a)) - Number(runsUnattended(b)) || b.plannedStart - a.plannedStart);
  return current ? [current, ...otherSteps] : otherSteps;
}

/**
 * Due checks come first. The cards after them assume that those checks have passed, which lets the watch continue
 * past a check without the phone.
 */
export function createCookingCards(
  { dinner, plan, state, readState }: CardSource,
  context: CardContext
): Frame['cards'] {
  const { time } = context;
  const dueChecks = plan.steps.filter(
    (step) => isCheckDue(step, time) && isOwnStep(dinner, step) && !state.blockingChecks.has(step.id)
  );
  const passedState = dueChecks.length > 0 ? readState(time, dueChecks) : state;
  const upcoming = describeUpcoming(dinner, passedState, context);
  const upcomingBeforeChecks = dueChecks.length > 0 ? describeUpcoming(dinner, state, context) : upcoming;
  const steps = [...dueChecks, ...listOwnOpenSteps(dinner, passedState)];

  const [firstCard, ...otherCards] = steps
    .slice(0, MAX_STEP_CARD_COUNT)
    .map((step) =>
      createStepCard(dinner, plan, step, dueChecks.includes(step) ? upcomingBeforeChecks : upcoming, context)
    );
  const lastCard =
    steps.length > MAX_STEP_CARD_COUNT ? createOverflowCard(dinner) : createBreakCard(dinner, passedState, context);
  return firstCard ? [firstCard, ...otherCards, lastCard] : [lastCard];
}

/** Every instant at which `createCookingCards` can change, midnight apart. */
export function getCookingChangeTimes(dinner: Dinner, plan: Plan): number[] {
  const starts = plan.steps
    .filter((step) => step.needsAction && step.doneAt === null && isOwnStep(dinner, step))
    .map((step) => step.plannedStart);
  const breakCountdownStarts = starts
    .map((start) => start - BREAK_COUNTDOWN_MS)
    .filter((countdownStart, index) => countdownStart > (starts[index - 1] ?? -Infinity));
  const bandTimes = plan.ovenBands.flatMap(({ start, end }) => [start, end]);
  return [...getCookStateChangeTimes(plan), ...breakCountdownStarts, ...bandTimes];
}
