import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { isCheckDue, type CookState } from '@/lib/cooking';
import type { PlanStep } from '@/lib/model';

type FocusedStep = { step: PlanStep | null; focusStep(stepId: string): void };

/**
 * The step that Cook Mode shows large: the one that the cook tapped or that an alarm opened, until the current step
 * changes. A link never displaces a thermometer check that is due.
 */
export function useFocusedStep({ current, running, overdue }: CookState, now: number): FocusedStep {
  const { stepId: linkedStepId } = useLocalSearchParams<{ stepId?: string }>();
  const currentId = current?.id;
  const [selection, setSelection] = useState<{ linkedStepId?: string; stepId?: string; currentId?: string }>({});
  if (selection.linkedStepId !== linkedStepId) {
    setSelection({ linkedStepId, currentId, stepId: current && isCheckDue(current, now) ? undefined : linkedStepId });
  }

  const selectedId = selection.currentId === currentId ? selection.stepId : undefined;
  return {
    step: [...running, ...overdue].find((step) => step.id === selectedId) ?? current,
    focusStep: (stepId) => setSelection({ linkedStepId, stepId, currentId }),
  };
}
