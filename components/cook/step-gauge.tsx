import type { ReactElement } from 'react';

import { LOCATION_ICONS } from '@/components/icon';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { getDialSettingAt, isCheckDue } from '@/lib/cooking';
import type { Plan, PlanStep } from '@/lib/model';
import { formatTime } from '@/lib/time';

import { CountdownRing } from './countdown-ring';
import { ReadingCard } from './reading-card';

type StepGaugeProps = { step: PlanStep; plan: Plan; now: number };

function getEndLabel(step: PlanStep, plan: Plan): string {
  if (step.isThermometerCheck) return 'check again at';
  const nextStep = plan.steps.find((other) => other.dishId === step.dishId && other.plannedStart === step.plannedEnd);
  if (nextStep?.isThermometerCheck) return 'check at';
  return nextStep?.kind === 'takeOut' ? 'out at' : 'until';
}

/** The large figure of a step: its thermometer target, its dial setting, or its countdown. */
export function StepGauge({ step, plan, now }: StepGaugeProps): ReactElement {
  const hourCycle = useHourCycle();
  if (isCheckDue(step, now) && step.targetTempF !== null) {
    return <ReadingCard icon="thermometer" value={`${step.targetTempF}°F`} caption={step.probeLocation} />;
  }
  if (step.dishId === null && step.dialTempF !== null) {
    const caption = `on the dial · ready at ${formatTime(step.plannedEnd, hourCycle)}`;
    return <ReadingCard icon="flame" value={`${step.dialTempF}°F`} caption={caption} />;
  }
  if (step.durationMin === 0 && !step.isThermometerCheck) {
    const isTurnOff = step.kind === 'turnOff';
    const icon = isTurnOff ? 'power' : LOCATION_ICONS[step.location];
    return <ReadingCard icon={icon} value={isTurnOff ? 'Off' : 'Now'} caption={step.applianceName} />;
  }

  const end = step.recheckAt ?? step.plannedEnd;
  const dialTempF = getDialSettingAt(plan, step, now);
  const caption = `${now >= end ? 'was due at' : getEndLabel(step, plan)} ${formatTime(end, hourCycle)}`;
  return <CountdownRing start={step.plannedStart} end={end} caption={caption} dialTempF={dialTempF} />;
}
