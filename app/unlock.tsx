import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnlockScreen } from '@/components/unlock/unlock-screen';
import { parsePaidFeature } from '@/lib/entitlement';

export default function UnlockRoute(): ReactElement {
  const { feature } = useLocalSearchParams();
  return <UnlockScreen feature={parsePaidFeature(feature)} />;
}
