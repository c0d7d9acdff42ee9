import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AlarmHost } from '../alarms/alarm-host';

/** The app's screens, followed by the overlays and listeners that outlive any one screen. */
export function RootStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }} />
      <AlarmHost />
    </>
  );
}
