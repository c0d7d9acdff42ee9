import { BlurTargetView } from 'expo-blur';
import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ComponentProps, type ReactElement, type ReactNode, use, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useTheme } from '@/hooks/use-theme';

import { Button, type ButtonProps } from '../button';
import { HStack } from '../stack';
import { SaveFailureBanner } from './save-failure-banner';
import { HEADER_MIN_HEIGHT, type HeaderProps, ScreenHeader } from './screen-header';
import { ScreenPaddingContext } from './screen-padding';
import { ToastBar } from './toast-bar';

const FLOATING_ACTION_CLEARANCE = 64;

type ScreenProps = HeaderProps & {
  children: ReactNode;
  /** Buttons in a row, pinned to the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Floats above the content on a phone, and takes the place of `actions` in the wide layout. */
  floatingAction?: ButtonProps;
  /** The body scrolls and pads itself, through `ScreenList` or `useScreenPadding`. */
  hasCustomBody?: boolean;
  /** Lifts the limit on the content's width, for side-by-side panes. */
  isFullWidth?: boolean;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
};

/** The frame of every screen: header, safe areas, scrolling, keyboard, footer, toasts and failed saves. */
export function Screen({
  children,
  footer,
  floatingAction,
  hasCustomBody,
  isFullWidth,
  scrollRef,
  actions,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const isFocused = useIsFocused();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const blurTarget = useRef<View>(null);
  const [headerHeight, setHeaderHeight] = useState(insets.top + HEADER_MIN_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(0);

  const centeringMargin = isFullWidth ? 0 : (width - MAX_CONTENT_WIDTH) / 2;
  const sidePadding = {
    paddingLeft: Math.max(insets.left + SPACING.gutter, centeringMargin),
    paddingRight: Math.max(insets.right + SPACING.gutter, centeringMargin),
  };
  const bottomInset = footer ? 0 : (tabBarHeight ?? insets.bottom);
  const padding = {
    ...sidePadding,
    paddingTop: headerHeight + SPACING.lg,
    paddingBottom: bottomInset + SPACING.gutter + (floatingAction && !isWide ? FLOATING_ACTION_CLEARANCE : 0),
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.canvas }]}>
      <ScreenHeader
        {...headerProps}
        actions={floatingAction && isWide ? <Button {...floatingAction} size="small" /> : actions}
        sidePadding={sidePadding}
        blurTarget={blurTarget}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        {isFocused && <SaveFailureBanner />}
      </ScreenHeader>
      <View style={styles.fill}>
        <BlurTargetView ref={blurTarget} style={styles.fill}>
          <ScreenPaddingContext value={padding}>
            {hasCustomBody ? (
              children
            ) : (
              <KeyboardAwareScrollView
                ref={scrollRef}
                bottomOffset={footerHeight + SPACING.xl}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.scrollContent, padding]}
              >
                {children}
              </KeyboardAwareScrollView>
            )}
          </ScreenPaddingContext>
        </BlurTargetView>
        <View style={[styles.overlay, sidePadding, { bottom: bottomInset + SPACING.md }]}>
          {isFocused && <ToastBar />}
          {floatingAction && !isWide && <Button {...floatingAction} style={styles.floatingAction} />}
        </View>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <HStack
            isWrapping
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              sidePadding,
              { paddingBottom: insets.bottom + SPACING.md },
              { backgroundColor: colors.canvas, borderTopColor: colors.divider },
            ]}
          >
            {footer}
          </HStack>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.gutter },
  overlay: { position: 'absolute', left: 0, right: 0, gap: SPACING.md, pointerEvents: 'box-none' },
  floatingAction: { alignSelf: 'flex-end' },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
