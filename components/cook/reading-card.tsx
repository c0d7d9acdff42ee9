import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { HStack } from '@/components/stack';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/layout';

type ReadingCardProps = { icon: IconName; value: string; caption: string | null };

/** One value to read from across the kitchen: a thermometer target, a dial setting, or "Now". */
export function ReadingCard({ icon, value, caption }: ReadingCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <HStack justify="center" gap="xs" isWrapping>
        <Icon name={icon} size={56} color="accent" />
        <Text variant="display" isTabular>
          {value}
        </Text>
      </HStack>
      {caption ? (
        <Text weight="bold" align="center">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingVertical: SPACING.xl } });
