import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useDinnerAppliances } from '@/hooks/use-dinner-appliances';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { findEarlyRoast, getEarliestServeAt } from '@/lib/cooking';
import type { Dinner, Plan } from '@/lib/model';
import { formatTime } from '@/lib/time';

type EarlyServingBannerProps = { dinner: Dinner; plan: Plan; now: number; onPreview: (serveAt: number) => void };

/** Offers an earlier dinner while a roast that passed its check early is resting. */
export function EarlyServingBanner({ dinner, plan, now, onPreview }: EarlyServingBannerProps): ReactElement | null {
  const appliances = useDinnerAppliances(dinner);
  const hourCycle = useHourCycle();
  const roast = findEarlyRoast(dinner, plan);
  const earliestServeAt = roast ? getEarliestServeAt(dinner, appliances, { now }) : dinner.serveAt;
  if (!roast || earliestServeAt === dinner.serveAt) return null;
  return (
    <Banner
      tone="success"
      title={`The ${roast.shortName} is done early`}
      message={`You can eat at ${formatTime(earliestServeAt, hourCycle)}, or keep it warm and eat as planned.`}
      actions={[{ label: 'Serve earlier', onPress: () => onPreview(earliestServeAt) }]}
    />
  );
}
