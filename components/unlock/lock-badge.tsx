import type { ReactElement } from 'react';

import { Badge } from '@/components/badge';
import { InlineIcon } from '@/components/icon';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import type { PaidFeature } from '@/lib/entitlement';

type LockBadgeProps = {
  feature: PaidFeature | null;
  /** Shows the padlock without its label. */
  isCompact?: boolean;
};

/** Marks a control while `feature` is locked, and renders nothing otherwise. */
export function LockBadge({ feature, isCompact }: LockBadgeProps): ReactElement | null {
  const { isLocked } = useFeatureGate();
  if (!isLocked(feature)) return null;
  return isCompact ? <InlineIcon name="lock" size={16} color="accent" /> : <Badge icon="lock" label="Unlock" />;
}
