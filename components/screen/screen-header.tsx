import { BlurView } from 'expo-blur';
import type { Href } from 'expo-router';
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CHROME_MAX_SCALE } from '@/constants/fonts';
import { SPACING } from '@/constants/layout';
import { useGoBack } from '@/hooks/use-go-back';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from '../icon';
import { IconButton } from '../icon-button';
import { HStack } from '../stack';
import { Text } from '../text';

export const HEADER_MIN_HEIGHT = 60;

/** The space between a 44-point icon button's edge and its icon. */
const ICON_BUTTON_INSET = 10;

export type HeaderProps = {
  title: string;
  /** Marks a tab's root screen, which has a large title and no back button. */
  icon?: IconName;
  /** Where back leads when there is no history. Defaults to Dinners. */
  backHref?: Href;
  /** Shows a cross in place of the back arrow. */
  isModal?: boolean;
  /** Follows the title, such as a badge. */
  titleAccessory?: ReactNode;
  /** Icon buttons, small buttons or a badge at the end of the header. */
  actions?: ReactNode;
};

type ScreenHeaderProps = HeaderProps & {
  /** Aligns the title with the content below it. */
  sidePadding: ViewStyle;
  blurTarget: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
};

export function ScreenHeader({
  title,
  icon,
  backHref,
  isModal,
  titleAccessory,
  actions,
  sidePadding,
  blurTarget,
  onLayout,
  children,
}: ScreenHeaderProps): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack(backHref);
  // On Android, BlurView reads `blurTarget.current` once, when it mounts, and the target mounts after the header.
  const [isLaidOut, setIsLaidOut] = useState(false);

  function handleLayout(event: LayoutChangeEvent): void {
    setIsLaidOut(true);
    onLayout(event);
  }

  return (
    <View onLayout={handleLayout} style={[styles.header, { borderBottomColor: colors.outline }]}>
      {isLaidOut && (
        <BlurView
          blurTarget={blurTarget}
          blurMethod="dimezisBlurViewSdk31Plus"
          intensity={40}
          tint={scheme}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.canvasTranslucent }]} />
      <HStack style={[styles.row, sidePadding, { marginTop: insets.top }]}>
        {icon ? (
          <Icon name={icon} size={30} />
        ) : (
          <View style={styles.backButton}>
            <IconButton icon={isModal ? 'close' : 'back'} accessibilityLabel="Back" onPress={goBack} />
          </View>
        )}
        <HStack isFlexible>
          <Text
            variant={icon ? 'title' : 'subheading'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={CHROME_MAX_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {titleAccessory}
        </HStack>
        {actions ? (
          <HStack gap="xs" style={styles.actions}>
            {actions}
          </HStack>
        ) : null}
      </HStack>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, borderBottomWidth: 1 },
  row: { minHeight: HEADER_MIN_HEIGHT - 1, paddingVertical: SPACING.xs },
  backButton: { marginLeft: -SPACING.lg, marginRight: -ICON_BUTTON_INSET },
  title: { flexShrink: 1 },
  actions: { marginRight: -SPACING.xs },
});
