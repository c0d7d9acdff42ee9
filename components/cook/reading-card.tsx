import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { HStack } from '@/components/stack';
import { Text } from '@/components/text';
import { CHROME_MAX_SCALE } from '@/constants/fonts';
import { SPACING } from '@/constants/layout';
import { useCookLayout } from '@/hooks/use-cook-layout';
import { useIsShortLayout } from '@/hooks/use-is-short-layout';

type ReadingCardProps = { icon: IconName; value: string; caption: string | null };

/** One value to read from across the kitchen: a thermometer target, a dial setting, or "Now". */
export function ReadingCard({ icon, value, caption }: ReadingCardProps): ReactElement {
  const { hasTwoPanes, ringDiameter } = useCookLayout();
  const isShort = useIsShortLayout();
  const fontSize = Math.round(ringDiameter * (hasTwoPanes ? 0.25 : 0.29));
  return (
    <Card style={[styles.card, isShort && styles.shortCard, hasTwoPanes && { minHeight: ringDiameter * 0.75 }]}>
      <HStack justify="center" gap="xs">
        <Icon name={icon} size={fontSize * 0.85} color="accent" />
        <Text variant="display" isTabular maxFontSizeMultiplier={1} style={{ fontSize, lineHeight: fontSize * 1.125 }}>
          {value}
        </Text>
      </HStack>
      {caption ? (
        <Text
          variant={hasTwoPanes && !isShort ? 'subheading' : 'body'}
          weight="bold"
          align="center"
          {...(isShort && { maxFontSizeMultiplier: CHROME_MAX_SCALE })}
        >
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  shortCard: { width: '52%' },
});
