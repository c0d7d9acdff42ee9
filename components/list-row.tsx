import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';

import { Badge, type BadgeProps } from './badge';
import { Icon } from './icon';
import { IconTile, type IconTileProps } from './icon-tile';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';
import { VStack } from './stack';
import { Text } from './text';

/** Below this window width, divided by the text scale, the icon tile gives its space to the text. */
const MIN_TILE_LAYOUT_WIDTH = 220;

export type ListRowProps = Pick<IconTileProps, 'icon' | 'dishIcon' | 'tone'> & {
  title: string;
  subtitle?: string;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** At the end of the row, or below the subtitle in the compact layout. */
  badge?: BadgeProps;
  /** A value or icon that is part of the row's press target. */
  trailing?: ReactNode;
  /** A control with its own press target, such as a menu button or a drag handle. */
  action?: ReactNode;
  /** Extra content below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to true on a pressable row without `action`. */
  showsChevron?: boolean;
  isStruck?: boolean;
  isDisabled?: boolean;
  /** Defaults to the title, the subtitle and the badge. */
  accessibilityLabel?: string;
  /** Role, state and further handlers of the press target. */
  pressableProps?: Partial<SpringPressableProps>;
};

export function ListRow({
  title,
  subtitle,
  icon,
  dishIcon,
  tone,
  leading,
  badge,
  trailing,
  action,
  children,
  onPress,
  showsChevron = Boolean(onPress) && !action,
  isStruck,
  isDisabled,
  accessibilityLabel = [title, subtitle, badge?.label].filter(Boolean).join(', '),
  pressableProps,
}: ListRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const { width, fontScale } = useWindowDimensions();
  const showsTile = Boolean(icon ?? dishIcon) && width / fontScale >= MIN_TILE_LAYOUT_WIDTH;
  const titleColor = tone === 'danger' ? 'danger' : 'text';
  const contentStyle = [styles.content, Boolean(action) && styles.contentBeforeAction];
  const content = (
    <>
      {leading ?? (showsTile && <IconTile icon={icon} dishIcon={dishIcon} tone={tone} />)}
      <VStack isFlexible>
        <Text weight="bold" color={isStruck ? 'textSecondary' : titleColor} isStruck={isStruck}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {badge && isCompact && (
          <View style={styles.stackedBadge}>
            <Badge {...badge} />
          </View>
        )}
      </VStack>
      {badge && !isCompact && (
        <View style={styles.trailing}>
          <Badge {...badge} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {showsChevron && <Icon name="chevronRight" size={20} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <SpringPressable
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
          isDisabled={isDisabled}
          style={contentStyle}
          {...pressableProps}
        >
          {content}
        </SpringPressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 9,
  },
  contentBeforeAction: { paddingRight: 0 },
  stackedBadge: { alignItems: 'flex-start', marginTop: SPACING.xs },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
});
