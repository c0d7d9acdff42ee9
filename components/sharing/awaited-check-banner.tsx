import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useCookActions } from '@/hooks/use-cook-actions';
import { useNow } from '@/hooks/use-now';
import { usePlan } from '@/hooks/use-plan';
import type { Dinner } from '@/lib/model';
import { findAwaitedCheck } from '@/lib/sharing';

/** A phone that is not in sync cannot learn that another cook's check has passed, so the helper confirms it. */
export function AwaitedCheckBanner({ dinner }: { dinner: Dinner }): ReactElement | null {
  const plan = usePlan(dinner.id);
  const now = useNow('minute');
  const { markDone } = useCookActions(dinner.id);
  const check = plan && findAwaitedCheck(dinner, plan, now);
  if (!check) return null;

  const shortName = dinner.dishes.find(({ id }) => id === check.dishId)?.shortName;
  const label = check.targetTempF === null ? 'It has passed' : `It reached ${check.targetTempF}°F`;
  return (
    <Banner
      tone="info"
      icon="thermometer"
      title={`Ask the host about the ${shortName}`}
      message="One of your steps waits until it passes its thermometer check."
      actions={[{ label, onPress: () => markDone(check, false) }]}
    />
  );
}
