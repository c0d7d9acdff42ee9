import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

/** Opens the Join screen for each iCloud invite that the user taps outside the app. */
export function InviteListener(): null {
  const { planShare } = useServices();
  useEffect(
    () => planShare.subscribeToInvites((invite) => router.navigate({ pathname: '/join', params: { invite } })),
    [planShare]
  );
  return null;
}
