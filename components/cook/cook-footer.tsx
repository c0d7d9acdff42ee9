import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';

import type { DinnerScreenProps } from '@/components/dinner-route';
import { HStack, VStack } from '@/components/stack';
import { useCookLayout } from '@/hooks/use-cook-layout';
import { useHasJustChanged } from '@/hooks/use-has-just-changed';
import type { PlanStep } from '@/lib/model';
import { ringingAlarmsAtom } from '@/store/alarms/ringer';

import { DoneButton } from './done-button';
import { UndoButton } from './undo-button';

type CookFooterProps = DinnerScreenProps & { step: PlanStep | null; now: number; pushBackButton: ReactNode };

/** Done and Undo pause when `step` changes or an alarm card closes, so the second tap of a double tap does nothing. */
export function CookFooter({ dinner, plan, step, now, pushBackButton }: CookFooterProps): ReactElement {
  const { hasTwoPanes, hasSmallFooter } = useCookLayout();
  const ringingAlarmCount = useAtomValue(ringingAlarmsAtom).length;
  const isDisabled = useHasJustChanged(`${step?.id}/${ringingAlarmCount}`);
  const doneButton = step && (
    <VStack isFlexible={hasTwoPanes || hasSmallFooter}>
      <DoneButton dinner={dinner} plan={plan} step={step} now={now} isDisabled={isDisabled} />
    </VStack>
  );
  const undoButton = <UndoButton dinnerId={dinner.id} isDisabled={isDisabled} isIconOnly={hasSmallFooter} />;

  if (hasSmallFooter) {
    return (
      <HStack isFlexible>
        {doneButton}
        {pushBackButton}
        {undoButton}
      </HStack>
    );
  }
  const Layout = hasTwoPanes ? HStack : VStack;
  return (
    <Layout isFlexible gap={hasTwoPanes ? 'xl' : 'sm'}>
      {doneButton}
      <HStack isWrapping isFlexible={hasTwoPanes}>
        {undoButton}
        {pushBackButton}
      </HStack>
    </Layout>
  );
}
