import { TrueSheet, type TrueSheetProps } from '@lodev09/react-native-true-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CHROME_MAX_SCALE } from '@/constants/fonts';
import { RADIUS, SPACING } from '@/constants/layout';
import type { SheetController } from '@/hooks/use-sheet';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from '../icon-button';
import { HStack, VStack } from '../stack';
import { Text } from '../text';

const TALL_DETENT = 0.92;

type BottomSheetProps = {
  controller: SheetController;
  title: string;
  children: ReactNode;
  /** Pinned below the title, such as a search field. */
  header?: ReactNode;
  /** Buttons in a row, pinned to the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen's height, so that the sheet keeps its size when the content changes. */
  isTall?: boolean;
  /** The ref of a list in `children`, which then scrolls and pads itself. Implies `isTall`. */
  listRef?: TrueSheetProps['scrollableRef'];
  /** While set, a swipe, Android back and the close button call it and leave the sheet open. For unsaved edits. */
  onDismissAttempt?: () => void;
};

/** The app's one bottom sheet. Its content is mounted only while `controller.isVisible` is true. */
export function Sheet(props: BottomSheetProps): ReactElement | null {
  return props.controller.isVisible ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  controller,
  title,
  children,
  header,
  footer,
  listRef,
  isTall = Boolean(listRef),
  onDismissAttempt,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - SPACING.sm;
  const isAnimated = !useReducedMotion();
  const sheetRef = useRef<TrueSheet>(null);
  const scrollRef = useRef<ScrollView>(null);
  const { status, finishClose } = controller;

  // `onDidDismiss` does not fire when the dismissal cancels a pending presentation, so the promise is awaited too.
  useEffect(() => {
    if (status !== 'closing') return;
    let isCurrent = true;
    void sheetRef.current?.dismiss(isAnimated).finally(() => isCurrent && finishClose());
    return () => {
      isCurrent = false;
    };
  }, [status, isAnimated, finishClose]);

  return (
    <TrueSheet
      ref={sheetRef}
      initialDetentIndex={0}
      initialDetentAnimated={isAnimated}
      detents={[isTall ? TALL_DETENT : 'auto']}
      maxContentHeight={maxHeight}
      scrollableRef={listRef ?? scrollRef}
      dismissible={!onDismissAttempt}
      onDismissAttempt={onDismissAttempt}
      onDidDismiss={finishClose}
      cornerRadius={RADIUS.sheet}
      backgroundColor={colors.canvas}
      backgroundStyle={{ backgroundColor: colors.canvas }}
      grabberOptions={{ width: 64, height: 4, topMargin: SPACING.md, color: colors.outline, adaptive: false }}
      accessibilityOptions={{ paneTitle: title }}
      style={isTall && styles.fill}
      header={
        <VStack gap="sm" style={styles.header}>
          <HStack style={styles.titleRow}>
            <Text
              variant="heading"
              role="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={CHROME_MAX_SCALE}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              iconSize={20}
              color="textSecondary"
              accessibilityLabel="Close"
              onPress={onDismissAttempt ?? (() => controller.close())}
            />
          </HStack>
          {header}
        </VStack>
      }
      footerOptions={{ position: 'absolute' }}
      footerStyle={{ backgroundColor: colors.canvas }}
      footer={
        footer ? (
          <HStack isWrapping style={[styles.footer, isTall && { borderTopWidth: 1, borderTopColor: colors.divider }]}>
            {footer}
          </HStack>
        ) : undefined
      }
    >
      {listRef ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.gutter },
  titleRow: { marginRight: -SPACING.md },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
