import type { ReactElement } from 'react';

import { Badge } from '@/components/badge';
import { InlineIcon } from '@/components/icon';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import type { PaidFeature } from '@/lib/entitlement';

type LockBadgeProps = {
  feature: PaidFeature | null;
  /** Shows the padlock without its label, as the compact layout always does. */
  isCompact?: boolean;
};

/** Marks a control while `feature` is locked, and renders nothing otherwise. */
export function LockBadge({ feature, isCompact }: LockBadgeProps): ReactElement | null {
  const { isLocked } = useFeatureGate();
  const isCompactLayout = useIsCompactLayout();
  if (!isLocked(feature)) return null;
  return isCompact || isCompactLayout ? (
    <InlineIcon name="lock" size={16} color="accent" />
  ) : (
    <Badge icon="lock" label="Unlock" />
  );
}
