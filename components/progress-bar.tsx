import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import { clampToRange } from '@/lib/model';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
};

export function ProgressBar({ progress, accessibilityLabel }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <PaperProgressBar
        accessibilityLabel={accessibilityLabel}
        animatedValue={clampToRange(progress, { min: 0, max: 1 })}
        color={colors.progress}
        style={[styles.track, { backgroundColor: colors.divider }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: RADIUS.pill } });
