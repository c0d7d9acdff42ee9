import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import type { ButtonProps } from '@/components/button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useLateStartActions } from '@/hooks/use-late-start-actions';
import { useNow } from '@/hooks/use-now';
import type { LateStart } from '@/lib/fixes';
import { describeLateStart, type LateStartChoice } from '@/lib/timeline';

type LateStartBannerProps = DinnerScreenProps & {
  lateStart: LateStart;
  onShowChoices: (initialKind: LateStartChoice['kind']) => void;
  /** Serving-day work that is under way is confirmed by starting to cook. */
  onStartCooking: () => void;
};

export function LateStartBanner({
  dinner,
  plan,
  lateStart,
  onShowChoices,
  onStartCooking,
}: LateStartBannerProps): ReactElement {
  const now = useNow('minute');
  const hourCycle = useHourCycle();
  const { confirmPhase } = useLateStartActions(dinner, plan);
  const { phase } = lateStart.firstStep;

  const pushBack = { label: 'Push back', onPress: () => onShowChoices('pushBack') };
  const actionsByPhase: Record<typeof phase, ButtonProps[]> = {
    thaw: [
      { label: 'Forgot to thaw', onPress: () => onShowChoices('coldWater') },
      pushBack,
      { label: 'It went in on time', onPress: () => confirmPhase('thaw') },
    ],
    dayBefore: [pushBack, { label: 'Already done', onPress: () => confirmPhase('dayBefore') }],
    servingDay: [pushBack, { label: 'I’m on schedule', onPress: onStartCooking }],
  };
  return (
    <Banner
      tone="warning"
      icon={phase === 'thaw' ? 'snowflake' : 'clock'}
      {...describeLateStart(lateStart, dinner, now, hourCycle)}
      actions={dinner.serveAt <= now ? [pushBack] : actionsByPhase[phase]}
    />
  );
}
