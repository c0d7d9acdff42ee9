import type { ReactElement } from 'react';

import { getStateLabel, hasRunOut, isCheckDue } from '@/lib/cooking';
import type { Plan, PlanStep } from '@/lib/model';

import { StepGauge } from './step-gauge';
import { StepStage } from './step-stage';

type FocusedStepPanelProps = { step: PlanStep; plan: Plan; now: number };

/** The gauge shows the target of a check, so the title need not repeat it. */
function getTitle(step: PlanStep, now: number): string {
  if (step.isThermometerCheck && !isCheckDue(step, now)) return 'Keep cooking';
  return step.title.replace(` for ${step.targetTempF}°F`, '');
}

export function FocusedStepPanel({ step, plan, now }: FocusedStepPanelProps): ReactElement {
  const state = getStateLabel(step, now);
  const subject = step.dishName ?? step.applianceName;
  return (
    <StepStage
      label={subject ? `${state} · ${subject}` : state}
      labelColor={hasRunOut(step, now) ? 'danger' : 'accent'}
      title={getTitle(step, now)}
    >
      <StepGauge step={step} plan={plan} now={now} />
    </StepStage>
  );
}
