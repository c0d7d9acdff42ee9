import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { EmptyView } from '@/components/empty-view';
import { Screen } from '@/components/screen';
import { useCookActions } from '@/hooks/use-cook-actions';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { getPutAwayDeadline } from '@/lib/cooking';
import { formatTime } from '@/lib/time';

import { UndoButton } from './undo-button';

type ServedScreenProps = DinnerScreenProps & {
  now: number;
  /** Keeps a double tap on the last Done from pressing Undo or Finish. */
  isFooterDisabled: boolean;
};

export function ServedScreen({ dinner, plan, now, isFooterDisabled }: ServedScreenProps): ReactElement {
  const router = useRouter();
  const hourCycle = useHourCycle();
  const { closeDinner } = useCookActions(dinner.id);
  const putAway = getPutAwayDeadline(dinner, plan);

  function handleFinish(): void {
    if (dinner.status === 'cooking' && !dinner.membership) closeDinner();
    router.dismissTo('/');
  }

  return (
    <Screen
      title={dinner.name}
      backHref="/"
      footer={
        <>
          <UndoButton dinnerId={dinner.id} isDisabled={isFooterDisabled} />
          <Button label="Finish" icon="check" isFlexible isDisabled={isFooterDisabled} onPress={handleFinish} />
        </>
      }
    >
      <EmptyView
        illustration="served"
        title="Dinner is served"
        message="Check that the oven and burners are off, then go and sit down."
      />
      {putAway && (
        <Banner
          tone={now < putAway.deadline ? 'info' : 'warning'}
          icon="leftovers"
          title={`${now < putAway.deadline ? 'Put away' : 'Time was up for'} the ${putAway.shortName} ${now < putAway.deadline ? 'by' : 'at'} ${formatTime(putAway.deadline, hourCycle)}`}
          message="Food is safe for 2 hours after it leaves the heat or the fridge. Chill leftovers in shallow containers, eat them within 4 days, and throw away anything left out longer."
        />
      )}
    </Screen>
  );
}
