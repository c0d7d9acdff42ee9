import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Icon } from './icon';
import { IconTile, type IconTileProps } from './icon-tile';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';
import { VStack } from './stack';
import { Text } from './text';

export type ListRowProps = Pick<IconTileProps, 'icon' | 'dishIcon' | 'tone'> & {
  title: string;
  subtitle?: string;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** A value or badge that is part of the row's press target. */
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
  /** Defaults to the title and the subtitle. */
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
  trailing,
  action,
  children,
  onPress,
  showsChevron = Boolean(onPress) && !action,
  isStruck,
  isDisabled,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  pressableProps,
}: ListRowProps): ReactElement {
  const titleColor = tone === 'danger' ? 'danger' : 'text';
  const contentStyle = [styles.content, Boolean(action) && styles.contentBeforeAction];
  const content = (
    <>
      {leading ?? ((icon || dishIcon) && <IconTile icon={icon} dishIcon={dishIcon} tone={tone} />)}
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
      </VStack>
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
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
});
