import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/list-row';
import { LockBadge } from '@/components/unlock/lock-badge';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import type { PaidFeature } from '@/lib/entitlement';

/** The accessibility label of a row, which also says whether it is locked. */
export function getRowLabel({ title, subtitle }: Pick<ListRowProps, 'title' | 'subtitle'>, isLocked: boolean): string {
  return [title, subtitle, isLocked && 'locked'].filter(Boolean).join(', ');
}

/** A row that is marked while `feature` is locked. Its `onPress` is responsible for the gate. */
export function PaidRow({ feature, ...rowProps }: ListRowProps & { feature: PaidFeature | null }): ReactElement {
  const isLocked = useFeatureGate().isLocked(feature);
  const lockedProps = isLocked && {
    trailing: <LockBadge feature={feature} />,
    showsChevron: false,
  };
  return <ListRow accessibilityLabel={getRowLabel(rowProps, isLocked)} {...rowProps} {...lockedProps} />;
}
