import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import { useBillingRequest } from '@/hooks/use-billing-request';
import { useFeatureGate } from '@/hooks/use-feature-gate';

import { BillingNotice, describeBillingRequest } from './billing-notice';

/** The purchase section of Settings. */
export function UnlockSection(): ReactElement {
  const router = useRouter();
  const { isUnlocked } = useFeatureGate();
  const { request, sendRequest } = useBillingRequest();
  const isRestoring = request?.status === 'running';
  // An earlier "No purchase found" is out of date once the app is unlocked.
  const notice = isUnlocked && request?.status !== 'purchased' ? null : describeBillingRequest(request);

  return (
    <Section title="Purchase">
      {isUnlocked ? (
        <RowGroup>
          <ListRow icon="checkCircle" tone="success" title="Ovenbell is unlocked" subtitle="Every feature is yours" />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon="unlock"
            tone="primary"
            title="Unlock Ovenbell"
            subtitle="Every dish, oven and menu. Pay once."
            onPress={() => router.navigate('/unlock')}
          />
          <ListRow
            icon="retry"
            title="Restore purchase"
            showsChevron={false}
            isDisabled={isRestoring}
            trailing={isRestoring && <ActivityIndicator size={20} />}
            onPress={() => sendRequest('restore')}
          />
        </RowGroup>
      )}
      {notice && <BillingNotice notice={notice} />}
    </Section>
  );
}
