import type { ReactElement } from 'react';

import { Note } from '@/components/note';
import { VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useSettings } from '@/hooks/use-settings';
import type { Dinner, PlanStep } from '@/lib/model';

import { IngredientsButton } from './ingredients-button';

/** The instruction, tip and ingredients of the large step. */
export function StepMethod({ dinner, step }: { dinner: Dinner; step: PlanStep }): ReactElement | null {
  const { showsTips } = useSettings();
  const isWide = useIsWideLayout();
  const tip = showsTips ? step.tip : null;
  if (!step.instruction && !tip && step.kind !== 'recipe') return null;
  return (
    <VStack gap="sm">
      {step.instruction ? (
        <>
          <Overline role="heading" color="textSecondary">{`How to ${step.title}`}</Overline>
          <Text variant={isWide ? 'bodyLarge' : 'body'}>{step.instruction}</Text>
        </>
      ) : null}
      {tip ? <Note>{tip}</Note> : null}
      <IngredientsButton dinner={dinner} step={step} />
    </VStack>
  );
}
