import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isCheckWarning, type Alarm } from '@/lib/alarms';

import { Banner } from '../banner';
import { HStack, VStack } from '../stack';
import { Text } from '../text';

function AlarmLine({ line }: { line: string }): ReactElement {
  if (isCheckWarning(line)) return <Banner tone="danger" icon="thermometer" title={line} />;
  return (
    <HStack align="flex-start">
      <Text aria-hidden variant="bodyLarge" weight="black" color="heroAccent">
        •
      </Text>
      <Text variant="bodyLarge" weight="bold" style={styles.line}>
        {line}
      </Text>
    </HStack>
  );
}

/** One step in large type, or a list when the alarm has several lines. */
export function AlarmBody({ alarm }: { alarm: Alarm }): ReactElement {
  const lines = alarm.body.split('\n');
  if (lines.length === 1) return <Text variant={alarm.critical ? 'heading' : 'subheading'}>{alarm.body}</Text>;
  return (
    <VStack gap="sm">
      {lines.map((line, index) => (
        <AlarmLine key={index} line={line} />
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({ line: { flex: 1 } });
