import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
};

export function IconButton({ icon, color, iconSize, ...pressableProps }: IconButtonProps): ReactElement {
  return (
    <SpringPressable style={styles.button} {...pressableProps}>
      <Icon name={icon} color={color} size={iconSize} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
