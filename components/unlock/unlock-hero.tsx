import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/card';
import { VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import type { Pitch } from './feature-copy';
import { TableIllustration } from './table-illustration';

/** Below this window height, divided by the text scale, the picture would push the headline out of view. */
const MIN_HEIGHT_FOR_PICTURE = 480;

export function UnlockHero({ pitch }: { pitch: Pitch }): ReactElement {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Card isFlush>
      {height / fontScale >= MIN_HEIGHT_FOR_PICTURE && (
        <View style={[styles.picture, { backgroundColor: colors.hero, borderBottomColor: colors.outline }]}>
          <TableIllustration icon={pitch.icon} />
        </View>
      )}
      <VStack gap="xs" style={styles.text}>
        <Overline align="center">{pitch.title}</Overline>
        <Text variant="heading" role="heading" align="center">
          {pitch.headline}
        </Text>
        <Text color="textSecondary" align="center">
          {pitch.detail}
        </Text>
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { paddingTop: SPACING.sm, borderBottomWidth: 1 },
  text: { padding: SPACING.lg },
});
