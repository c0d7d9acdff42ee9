import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { Section } from '@/components/section-heading';
import { HStack, VStack } from '@/components/stack';
import { Text } from '@/components/text';
import { useSettings } from '@/hooks/use-settings';
import { isCheckDue } from '@/lib/cooking';
import type { Plan, PlanStep } from '@/lib/model';

import { StepGauge } from './step-gauge';
import { StepHeadline } from './step-headline';

const EXTENSIONS_MIN = [5, 10, 15];

type FocusedStepPanelProps = {
  step: PlanStep;
  plan: Plan;
  now: number;
  ringDiameter: number;
  /** Absent on a helper's copy, because only the host changes the plan. */
  onAddTime?: (minutes: number) => void;
};

function getLabel(step: PlanStep, now: number): string {
  const isOverdue = step.durationMin > 0 && !step.isThermometerCheck && now > step.plannedEnd;
  const state = isOverdue ? 'Overdue' : step.kind === 'wait' ? 'Waiting' : 'Now';
  const subject = step.dishName ?? step.applianceName;
  return subject ? `${state} · ${subject}` : state;
}

/** The gauge shows the target of a check, so the title need not repeat it. */
function getTitle(step: PlanStep): string {
  return step.title.replace(` for ${step.targetTempF}°F`, '');
}

export function FocusedStepPanel({ step, plan, now, ringDiameter, onAddTime }: FocusedStepPanelProps): ReactElement {
  const { showsTips } = useSettings();
  const isExtended = step.isThermometerCheck && !isCheckDue(step, now);
  return (
    <VStack gap="md">
      <StepHeadline label={getLabel(step, now)} title={isExtended ? 'Keep cooking' : getTitle(step)} />
      <StepGauge step={step} plan={plan} now={now} ringDiameter={ringDiameter} />
      {step.isThermometerCheck && onAddTime && (
        <Section title={isExtended ? 'Need even longer?' : 'Not there yet?'}>
          <HStack isWrapping>
            {EXTENSIONS_MIN.map((minutes) => (
              <Button
                key={minutes}
                label={`+${minutes} min`}
                variant="outline"
                size="large"
                isFlexible
                onPress={() => onAddTime(minutes)}
              />
            ))}
          </HStack>
        </Section>
      )}
      {step.isThermometerCheck && !onAddTime && (
        <Note icon="info">Not there yet? Keep cooking, and ask your host to add time.</Note>
      )}
      {step.instruction ? <Text align={step.isThermometerCheck ? 'left' : 'center'}>{step.instruction}</Text> : null}
      {showsTips && step.tip ? <Note>{step.tip}</Note> : null}
    </VStack>
  );
}
