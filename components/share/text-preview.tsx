import plur from 'plur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/layout';

/** Covers every ready-made menu, and bounds the cost of rendering a longer plan. */
const MAX_LINE_COUNT = 120;

export function TextPreview({ text }: { text: string }): ReactElement {
  const lines = text.split('\n');
  const extraCount = lines.length - MAX_LINE_COUNT;
  return (
    <Card style={styles.card}>
      {lines.slice(0, MAX_LINE_COUNT).map((line, index) => (
        <Text key={index} variant="bodySmall" weight={index === 0 || lines[index - 1] === '' ? 'bold' : 'medium'}>
          {line}
        </Text>
      ))}
      {extraCount > 0 && (
        <Text variant="bodySmall" weight="bold" color="accent">
          {`And ${extraCount} more ${plur('line', extraCount)} when you share it.`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
