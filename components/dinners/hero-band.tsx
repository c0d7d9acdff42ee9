import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SeasonIllustration } from '@/components/illustrations';
import { SpringPressable } from '@/components/spring-pressable';
import { HStack, VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useTheme } from '@/hooks/use-theme';

/** The longest `title` that fits one line of the largest variant beside the illustration. */
const MAX_LARGE_TITLE_LENGTH = 12;

type HeroBandProps = { label: string; title: string; subtitle: string; onPress: () => void };

/** The seasonal top of the first card on Dinners. */
export function HeroBand({ label, title, subtitle, onPress }: HeroBandProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const isLargeTitle = !isCompact && title.length <= MAX_LARGE_TITLE_LENGTH;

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
        <SeasonIllustration width={isCompact ? 68 : 104} />
      </SpringPressable>
    </HStack>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  texts: { paddingVertical: SPACING.lg },
});
