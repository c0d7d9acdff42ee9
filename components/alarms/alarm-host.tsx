import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useOpenedAlarmNavigation } from '@/hooks/use-opened-alarm-navigation';
import { ringingAlarmsAtom } from '@/store/alarms/ringer';

import { AlarmCard } from './alarm-card';

/** Displays ringing alarms above every screen and sheet, and navigates to the alarm that the cook opens. */
export function AlarmHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const ringingAlarms = useAtomValue(ringingAlarmsAtom);
  useOpenedAlarmNavigation();
  if (ringingAlarms.length === 0) return null;

  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.sm,
    paddingHorizontal: Math.max(insets.left, insets.right) + SPACING.md,
  };
  return (
    <TrueSheetOverlay>
      <View style={[StyleSheet.absoluteFill, styles.overlay, padding]}>
        {ringingAlarms.map(({ alarm }) => (
          <AlarmCard key={alarm.id} alarm={alarm} />
        ))}
      </View>
    </TrueSheetOverlay>
  );
}

const styles = StyleSheet.create({ overlay: { alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' } });
