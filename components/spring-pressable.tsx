import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESSED_SCALE, SPRING_CONFIG } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

export type SpringPressableProps = Omit<PressableProps, 'children' | 'style' | 'onPress' | 'disabled'> & {
  accessibilityLabel: string;
  children: ReactNode;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control. A press dims it, plays a light haptic and, unless motion is reduced, shrinks it. */
export function SpringPressable({
  onPress,
  isDisabled = false,
  role = 'button',
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);

  const pressStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: isMotionReduced ? 1 : 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, pressStyle]}
    />
  );
}
