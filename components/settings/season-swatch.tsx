import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { SeasonIllustration } from '@/components/illustrations';
import { SpringPressable } from '@/components/spring-pressable';
import { HStack } from '@/components/stack';
import { Text } from '@/components/text';
import { getPalette } from '@/constants/colors';
import { RADIUS, RAISED_BORDER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import type { Season } from '@/lib/model';

const SEASON_LABELS: Record<Season, string> = { harvest: 'Harvest', winter: 'Winter', spring: 'Spring' };

type SeasonSwatchProps = { season: Season; isSelected: boolean; onPress: () => void };

/** A radio button in the colors of `season`. */
export function SeasonSwatch({ season, isSelected, onPress }: SeasonSwatchProps): ReactElement {
  const palette = getPalette(useTheme().scheme, season);
  const contentColor = isSelected ? 'onPrimary' : 'text';

  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={SEASON_LABELS[season]}
      onPress={onPress}
      style={[
        styles.swatch,
        { borderColor: palette.outline, backgroundColor: isSelected ? palette.primary : palette.card },
      ]}
    >
      <View style={[styles.picture, { backgroundColor: palette.hero, borderColor: palette.outline }]}>
        <SeasonIllustration season={season} width={72} />
      </View>
      <HStack gap="xs" justify="center" isWrapping style={styles.label}>
        {isSelected && <Icon name="check" size={16} color={contentColor} />}
        <Text variant="bodySmall" weight="bold" color={contentColor}>
          {SEASON_LABELS[season]}
        </Text>
      </HStack>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  swatch: { ...RAISED_BORDER, flexGrow: 1, minWidth: 84, borderRadius: RADIUS.card, overflow: 'hidden' },
  picture: { alignItems: 'center', paddingVertical: SPACING.sm, borderBottomWidth: RAISED_BORDER.borderWidth },
  label: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
