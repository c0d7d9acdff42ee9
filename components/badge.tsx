import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, RAISED_BORDER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { type IconName, InlineIcon } from './icon';
import { Text } from './text';
import { type Tone, TONE_COLORS } from './tones';

export type BadgeProps = { label: string; icon?: IconName; tone?: Tone };

/** A status pill that cannot be pressed. */
export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[fill] },
        tone === 'heat' && { ...RAISED_BORDER, borderColor: colors.heatBorder },
      ]}
    >
      {icon && <InlineIcon name={icon} size={14} color={content} />}
      <Text variant="caption" weight="bold" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
