import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useNow } from '@/hooks/use-now';
import { findLateStart } from '@/lib/fixes';
import { describeLateStart } from '@/lib/timeline';

/** Warns as soon as an edit puts the first step in the past. The remedies are on the Timeline. */
export function LateStartNotice({ dinner, plan }: DinnerScreenProps): ReactElement | null {
  const router = useRouter();
  const now = useNow('minute');
  const hourCycle = useHourCycle();
  const lateStart = findLateStart(dinner, plan, now);
  if (!lateStart) return null;
  return (
    <Banner
      tone="warning"
      {...describeLateStart(lateStart, dinner, now, hourCycle)}
      actions={[{ label: 'Push back or catch up', onPress: () => router.navigate(`/dinner/${dinner.id}/timeline`) }]}
    />
  );
}
