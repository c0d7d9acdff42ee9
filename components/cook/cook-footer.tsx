import type { ReactElement, ReactNode } from 'react';

import type { DinnerScreenProps } from '@/components/dinner-route';
import { HStack, VStack } from '@/components/stack';
import { useCookLayout } from '@/hooks/use-cook-layout';
import { useHasJustChanged } from '@/hooks/use-has-just-changed';
import type { PlanStep } from '@/lib/model';

import { DoneButton } from './done-button';
import { UndoButton } from './undo-button';

type CookFooterProps = DinnerScreenProps & { step: PlanStep | null; now: number; pushBackButton: ReactNode };

/** Done and Undo pause when `step` changes, so the second tap of a double tap never reaches the following step. */
export function CookFooter({ dinner, plan, step, now, pushBackButton }: CookFooterProps): ReactElement {
  const { hasTwoPanes, hasSmallFooter } = useCookLayout();
  const isDisabled = useHasJustChanged(step?.id);
  const isRow = hasTwoPanes || hasSmallFooter;
  const Layout = isRow ? HStack : VStack;
  return (
    <Layout isFlexible gap={hasTwoPanes && !hasSmallFooter ? 'xl' : 'sm'}>
      {step && (
        <VStack isFlexible={isRow}>
          <DoneButton dinner={dinner} plan={plan} step={step} now={now} isDisabled={isDisabled} />
        </VStack>
      )}
      <HStack isWrapping isFlexible={isRow && !(hasSmallFooter && step)}>
        <UndoButton dinnerId={dinner.id} isDisabled={isDisabled} isIconOnly={hasSmallFooter} />
        {pushBackButton}
      </HStack>
    </Layout>
  );
}
