import type { ReactNode } from 'react';

import { useFeatureGate } from '@/hooks/use-feature-gate';
import type { PaidFeature } from '@/lib/entitlement';
import type { Dinner } from '@/lib/model';

import { UnlockOffer } from './unlock-offer';

type PaidRouteProps = {
  feature: PaidFeature;
  /** A helper's copy is covered by the host's unlock. */
  dinner?: Dinner;
  children: ReactNode;
};

/** Shows the offer in place of `children` while `feature` is locked, so that a deep link cannot skip the gate. */
export function PaidRoute({ feature, dinner, children }: PaidRouteProps): ReactNode {
  const { isLocked } = useFeatureGate();
  return isLocked(feature) && !dinner?.membership ? <UnlockOffer feature={feature} /> : children;
}
