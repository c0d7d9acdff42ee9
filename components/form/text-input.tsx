import type { ReactElement, Ref } from 'react';
import {
  type TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { TEXT_VARIANTS } from '@/constants/fonts';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { FieldLayout, type FieldLayoutProps } from './field-layout';

type InputProps = Omit<
  NativeTextInputProps,
  'style' | 'children' | 'selectionColor' | 'cursorColor' | 'placeholderTextColor'
>;

export type TextInputProps = InputProps &
  Omit<FieldLayoutProps, 'children'> & {
    /** Shown inside the field, after the text. */
    unit?: string;
    ref?: Ref<NativeTextInput>;
  };

/** A labelled input that is not bound to a form. */
export function TextInput({ label, hint, error, style, unit, ref, ...inputProps }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <FieldLayout label={label} hint={hint} error={error} style={style}>
      <PaperTextInput
        ref={ref}
        mode="outlined"
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        error={Boolean(error)}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        right={unit && <PaperTextInput.Affix text={unit} />}
        style={{ backgroundColor: colors.card }}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline ? styles.multilineContent : styles.content}
        {...inputProps}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  outline: { borderBottomWidth: 2, borderRadius: RADIUS.card },
  content: { height: 'auto', minHeight: 50 },
  multilineContent: { minHeight: 104, maxHeight: 240, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
