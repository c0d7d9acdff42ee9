import { getDialSettingAt, getStateLabel, hasRunOut, isCheckDue, opensCheckEarly } from '../cooking';
import type { Dinner, Plan, PlanStep, StepLocation } from '../model';
import { HOUR_MS } from '../time';
import { formatInstant, getStepTitle, toCardText, type CardContext, type NextDescription } from './card-text';
import { canCompleteRemotely } from './command';
import { getDinnerUrl } from './links';
import type { Card, CardSymbol, CheckPrompt } from './snapshot';

/** A longer countdown, such as a thaw's, would not fit a timer's "9:59:59". */
const MAX_COUNTDOWN_MS = 10 * HOUR_MS;

const LOCATION_SYMBOLS: Record<StepLocation, CardSymbol> = {
  counter: 'hand.raised.fill',
  fridge: 'refrigerator.fill',
  stovetop: 'frying.pan.fill',
  oven: 'flame.fill',
  airFryer: 'fanblades.fill',
  microwave: 'microwave.fill',
};

type StepReading = Pick<Card, 'detail' | 'value' | 'shortValue' | 'countdown' | 'dial'>;

function getSymbol(step: PlanStep): CardSymbol {
  if (step.isThermometerCheck) return 'thermometer.medium';
  if (step.kind === 'turnOff') return 'power';
  return step.passive && step.location === 'counter' ? 'hourglass' : LOCATION_SYMBOLS[step.location];
}

function getEndLabel(plan: Plan, step: PlanStep, time: number): string {
  if (step.isThermometerCheck) return 'Check again at';
  if (opensCheckEarly(plan, step, time)) return 'Check at';
  return step.dishId === null && step.dialTempF !== null ? 'Ready at' : 'Until';
}

/** Every `detail` has a clock time, so that a surface which refreshes late still reads correctly. */
function getReading(plan: Plan, step: PlanStep, context: CardContext): StepReading {
  const { time } = context;
  if (hasRunOut(step, time)) return { detail: `Was due at ${formatInstant(step.plannedEnd, context)}` };
  if (isCheckDue(step, time) || step.durationMin === 0) {
    const detail = `Due at ${formatInstant(step.recheckAt ?? step.plannedStart, context)}`;
    if (step.targetTempF === null) return { detail, shortValue: 'Now' };
    return { detail, value: `${step.targetTempF}°F`, shortValue: `${step.targetTempF}°` };
  }

  const endAt = step.recheckAt ?? step.plannedEnd;
  const dialTempF = getDialSettingAt(plan, step, time);
  return {
    detail: `${getEndLabel(plan, step, time)} ${formatInstant(endAt, context)}`,
    ...(endAt - step.plannedStart < MAX_COUNTDOWN_MS && { countdown: { startAt: step.plannedStart, endAt } }),
    ...(dialTempF !== null && { dial: `Dial ${dialTempF}°F` }),
  };
}

function createCheckPrompt({ targetTempF, probeLocation }: PlanStep): CheckPrompt {
  const location = toCardText(probeLocation ?? 'in the thickest part');
  if (targetTempF === null) return { target: 'Is it done?', instruction: location, confirmLabel: 'It’s done' };
  return { target: `${targetTempF}°F`, instruction: location, confirmLabel: `It’s ${targetTempF}°F` };
}

/** The card of a step that has started and is not blocked. */
export function createStepCard(
  dinner: Dinner,
  plan: Plan,
  step: PlanStep,
  upcoming: NextDescription | null,
  context: CardContext
): Card {
  const state = getStateLabel(step, context.time);
  const subject = toCardText(step.dishName ?? step.applianceName ?? dinner.name);
  const isExtended = step.isThermometerCheck && !isCheckDue(step, context.time);
  const title = isExtended ? toCardText(`Keep cooking: ${subject}`) : getStepTitle(dinner, step);
  const reading = getReading(plan, step, context);
  const check = step.isThermometerCheck && { check: createCheckPrompt(step) };
  const sentences = [`${state}: ${title}.`, reading.dial && `${reading.dial}.`, `${reading.detail}.`];
  return {
    kind: 'cooking',
    symbol: getSymbol(step),
    label: `${state} · ${subject}`,
    title,
    ...reading,
    ...(upcoming && { next: upcoming.next }),
    summary: title,
    speech: [...sentences, upcoming?.sentence].filter(Boolean).join(' '),
    url: getDinnerUrl(dinner, 'cook'),
    ...(canCompleteRemotely(plan, step, context.time) && { done: { dinnerId: dinner.id, stepId: step.id, ...check } }),
  };
}
