import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SeasonIllustration } from '@/components/illustrations';
import { SpringPressable } from '@/components/spring-pressable';
import { HStack, VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useTheme } from '@/hooks/use-theme';

// At these limits "Thanksgiving" fits one line of the large variant beside the illustration.
const MAX_LARGE_TITLE_LENGTH = 12;
const MIN_LARGE_TITLE_WIDTH = 390;
const MAX_ILLUSTRATED_FONT_SCALE = 1.15;

type HeroBandProps = { label: string; title: string; subtitle: string; onPress: () => void };

/** The seasonal top of the first card on Dinners. */
export function HeroBand({ label, title, subtitle, onPress }: HeroBandProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { width, fontScale } = useWindowDimensions();
  const isLargeTitle = width / fontScale >= MIN_LARGE_TITLE_WIDTH && title.length <= MAX_LARGE_TITLE_LENGTH;

  return (
    <HStack style={{ backgroundColor: colors.hero }}>
      <SpringPressable accessibilityLabel={`${title}, ${label}, ${subtitle}`} onPress={onPress} style={styles.content}>
        <VStack isFlexible style={styles.texts}>
          <Overline color="heroAccent">{label}</Overline>
          <Text variant={isLargeTitle ? 'title' : 'heading'}>{title}</Text>
          <Text variant="bodySmall" weight="bold">
            {subtitle}
          </Text>
        </VStack>
        {fontScale <= MAX_ILLUSTRATED_FONT_SCALE && <SeasonIllustration width={isCompact ? 76 : 104} />}
      </SpringPressable>
    </HStack>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  texts: { paddingVertical: SPACING.lg },
});
