import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { LockBadge } from '@/components/unlock/lock-badge';
import { useFeatureGate } from '@/hooks/use-feature-gate';

const SUBTITLE = 'Alarms on each helper’s phone';

export function CookTogetherRow({ dinnerId }: { dinnerId: string }): ReactElement {
  const router = useRouter();
  const { isLocked, runIfUnlocked } = useFeatureGate();
  return (
    <RowGroup>
      <ListRow
        icon="users"
        title="Cook together"
        subtitle={SUBTITLE}
        trailing={isLocked('cookTogether') && <LockBadge feature="cookTogether" isCompact />}
        accessibilityLabel={`Cook together${isLocked('cookTogether') ? ', locked' : ''}. ${SUBTITLE}`}
        onPress={() => runIfUnlocked('cookTogether', () => router.navigate(`/dinner/${dinnerId}/together`))}
      />
    </RowGroup>
  );
}
