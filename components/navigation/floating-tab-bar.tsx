import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { CHROME_MAX_SCALE } from '@/constants/fonts';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { SPRING_CONFIG } from '@/constants/motion';
import { useIsShortLayout } from '@/hooks/use-is-short-layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from '../icon';
import { SpringPressable } from '../spring-pressable';
import { Text } from '../text';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Dinners', icon: 'dinner' },
  { routeName: 'templates', label: 'Templates', icon: 'templates' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
];

type FloatingTabBarProps = BottomTabBarProps & {
  /** Shown above the tabs. */
  accessory?: ReactNode;
};

/** Reports its height, with the accessory's, so that `Screen` keeps content clear of it. */
export function FloatingTabBar({ state, navigation, insets, accessory }: FloatingTabBarProps): ReactElement {
  const { colors } = useTheme();
  const isShort = useIsShortLayout();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const selectedIndex = TABS.findIndex((tab) => tab.routeName === state.routes[state.index]?.name);

  const indicatorIndex = useDerivedValue(() => withSpring(selectedIndex, SPRING_CONFIG));
  const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${indicatorIndex.get() * 100}%` }] }));

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
    >
      <View style={styles.column}>
        {accessory}
        <View style={[styles.bar, isShort && styles.shortBar, { backgroundColor: colors.inverse }]}>
          <View role="tablist" style={styles.tabs}>
            <Animated.View style={[styles.indicator, { backgroundColor: colors.primary }, indicatorStyle]} />
            {TABS.map(({ routeName, label, icon }, index) => {
              const color = index === selectedIndex ? 'onPrimary' : 'onInverse';
              return (
                <SpringPressable
                  key={routeName}
                  role="tab"
                  accessibilityLabel={label}
                  aria-selected={index === selectedIndex}
                  onPress={() => navigation.navigate(routeName)}
                  style={[styles.tab, isShort && styles.shortTab]}
                >
                  <Icon name={icon} color={color} />
                  <Text variant="caption" weight="bold" color={color} maxFontSizeMultiplier={CHROME_MAX_SCALE}>
                    {label}
                  </Text>
                </SpringPressable>
              );
            })}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  column: { width: '100%', maxWidth: 440, gap: SPACING.sm, pointerEvents: 'box-none' },
  bar: { padding: SPACING.sm, borderRadius: RADIUS.pill },
  shortBar: { padding: SPACING.xs },
  tabs: { flexDirection: 'row' },
  indicator: { position: 'absolute', top: 0, bottom: 0, width: `${100 / TABS.length}%`, borderRadius: RADIUS.pill },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  shortTab: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE, gap: SPACING.sm },
});
