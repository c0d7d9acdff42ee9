import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES, type FontWeight, TEXT_VARIANTS, type TextVariant } from '@/constants/fonts';
import { useTheme } from '@/hooks/use-theme';

export type TextProps = NativeTextProps & {
  children: ReactNode;
  variant?: TextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for times and countdowns. */
  isTabular?: boolean;
  isStruck?: boolean;
};

export function Text({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  align = 'left',
  isTabular,
  isStruck,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  return (
    <PaperText
      maxFontSizeMultiplier={maxScale}
      style={[
        { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        isStruck && styles.struck,
        style,
      ]}
      {...textProps}
    />
  );
}

/** A bold span that inherits its size and color from the enclosing `Text`. */
export function Strong({ children }: { children: ReactNode }): ReactElement {
  return <NativeText style={styles.strong}>{children}</NativeText>;
}

/** A small uppercase label above a value or a group. */
export function Overline({ color = 'accent', style, ...textProps }: TextProps): ReactElement {
  return <Text variant="caption" weight="bold" color={color} style={[styles.overline, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  strong: { fontFamily: FONT_FAMILIES.bold },
  overline: { letterSpacing: 0.9, textTransform: 'uppercase' },
});
