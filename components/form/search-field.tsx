import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/fonts';
import { RADIUS, RAISED_BORDER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { HStack } from '../stack';

const MAX_QUERY_LENGTH = 60;

type SearchFieldProps = {
  /** The placeholder and the accessibility label, such as "Search dishes". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <HStack style={[styles.field, { backgroundColor: colors.card, borderColor: colors.outline }]}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" iconSize={20} accessibilityLabel="Clear search" onPress={() => onChangeText('')} />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  field: { ...RAISED_BORDER, borderRadius: RADIUS.pill, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
