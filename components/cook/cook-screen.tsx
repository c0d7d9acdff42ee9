import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { DinnerScreenProps } from '@/components/dinner-route';
import { EmptyView } from '@/components/empty-view';
import { Screen } from '@/components/screen';
import { useCookState } from '@/hooks/use-cook-state';
import { useHasJustChanged } from '@/hooks/use-has-just-changed';

import { LiveCookScreen } from './live-cook-screen';
import { ServedScreen } from './served-screen';
import { UndoButton } from './undo-button';

function NotCookingScreen({ dinner }: Pick<DinnerScreenProps, 'dinner'>): ReactElement {
  const router = useRouter();
  const timelineHref = `/dinner/${dinner.id}/timeline` as const;
  return (
    <Screen title={dinner.name} backHref={timelineHref}>
      <EmptyView
        illustration="alarm"
        title="Step alarms are off"
        message="Start cooking from the timeline, and Ovenbell rings for every step."
        actions={[{ label: 'See timeline', icon: 'timeline', onPress: () => router.dismissTo(timelineHref) }]}
      >
        <UndoButton dinnerId={dinner.id} />
      </EmptyView>
    </Screen>
  );
}

export function CookScreen({ dinner, plan }: DinnerScreenProps): ReactElement {
  const { now, ...state } = useCookState(dinner, plan);
  const hasJustBeenServed = useHasJustChanged(state.isServed);
  // A copy that was sent as a file never learns that the host has started, so a helper can always cook.
  if (dinner.status === 'draft' && !dinner.membership) return <NotCookingScreen dinner={dinner} />;
  if (dinner.status === 'done' || state.isServed) {
    return <ServedScreen dinner={dinner} plan={plan} now={now} isFooterDisabled={hasJustBeenServed} />;
  }
  return <LiveCookScreen dinner={dinner} plan={plan} state={state} now={now} />;
}
