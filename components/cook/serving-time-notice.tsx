import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { HStack, VStack } from '@/components/stack';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useTheme } from '@/hooks/use-theme';
import { formatTime } from '@/lib/time';

/** Stays on screen from a change of `serveAt`, whatever caused it, until the cook acknowledges it. */
export function ServingTimeNotice({ serveAt }: { serveAt: number }): ReactElement | null {
  const { colors } = useTheme();
  const hourCycle = useHourCycle();
  const [knownServeAt, setKnownServeAt] = useState(serveAt);
  const title = serveAt === knownServeAt ? undefined : `Dinner is now at ${formatTime(serveAt, hourCycle)}`;
  useAnnouncement(title);
  if (!title) return null;

  return (
    <Card style={[styles.card, { backgroundColor: colors.infoSurface, borderColor: colors.info }]}>
      <HStack isWrapping>
        <VStack accessible style={styles.text}>
          <Text weight="black" color="info">
            {title}
          </Text>
          <Text variant="bodySmall">{`It was ${formatTime(knownServeAt, hourCycle)}. Tell your guests.`}</Text>
        </VStack>
        <Button label="OK" variant="outline" size="small" onPress={() => setKnownServeAt(serveAt)} />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
