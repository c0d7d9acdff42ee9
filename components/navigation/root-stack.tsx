import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useStartRequestNavigation } from '@/hooks/use-shortcut-navigation';

import { AlarmHost } from '../alarms/alarm-host';
import { InviteListener } from '../sharing/invite-listener';

/** The app's screens, followed by the overlays and listeners that outlive any one screen. */
export function RootStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  useStartRequestNavigation();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }} />
      <AlarmHost />
      <InviteListener />
    </>
  );
}
