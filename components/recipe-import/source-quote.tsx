import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

type SourceQuoteProps = { text: string; hasLabel?: boolean; numberOfLines?: number };

/** The recipe's own words, beside what was read from them. */
export function SourceQuote({ text, hasLabel, numberOfLines }: SourceQuoteProps): ReactElement {
  const { colors } = useTheme();
  return (
    <VStack gap="xs" style={[styles.quote, { borderLeftColor: colors.dashedLine }]}>
      {hasLabel && <Overline>The recipe says</Overline>}
      <Text variant="bodySmall" color="textSecondary" numberOfLines={numberOfLines}>
        {text}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 3, paddingLeft: SPACING.sm } });
