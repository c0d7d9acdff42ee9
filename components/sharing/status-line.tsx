import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { SpringPressable } from '@/components/spring-pressable';
import { Strong, Text } from '@/components/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useTheme } from '@/hooks/use-theme';

type StatusLineProps = { icon: IconName; title: string; detail: string; onPress: () => void };

/** One quiet line, for a share that needs no attention. */
export function StatusLine({ icon, title, detail, onPress }: StatusLineProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  return (
    <SpringPressable
      accessibilityLabel={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.line, { backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      <Icon name={icon} size={20} color="accent" />
      <Text variant="bodySmall" style={styles.text}>
        <Strong>{title}</Strong>
        {isCompact ? '\n' : ' · '}
        {detail}
      </Text>
      <Icon name="chevronRight" size={18} color="textSecondary" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
