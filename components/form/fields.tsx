import { useStore } from '@tanstack/react-form';
import { type ReactElement, useEffect, useRef } from 'react';
import { type KeyboardTypeOptions, type TextInput as NativeTextInput, Platform } from 'react-native';

import { registerFieldInput } from './field-focus';
import { useFieldContext } from './form-context';
import { TextInput, type TextInputProps } from './text-input';

type TextFieldProps = Omit<TextInputProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

/** A schema reports an issue object, and a validator function reports a string. */
type FieldError = string | { message: string } | undefined;

export function TextField({ onBlur, ...inputProps }: TextFieldProps): ReactElement {
  const field = useFieldContext<string>();
  const value = useStore(field.store, (state) => state.value);
  const error = useStore(field.store, (state): FieldError => state.meta.errors[0]);
  const inputRef = useRef<NativeTextInput>(null);
  const { form, name } = field;

  useEffect(() => (inputRef.current ? registerFieldInput(form, name, inputRef.current) : undefined), [form, name]);

  return (
    <TextInput
      {...inputProps}
      ref={inputRef}
      value={value}
      error={typeof error === 'string' ? error : error?.message}
      onChangeText={field.handleChange}
      onBlur={(event) => {
        field.handleBlur();
        onBlur?.(event);
      }}
    />
  );
}

const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The numeric keypads of iOS have no minus key.
  signed: Platform.select<KeyboardTypeOptions>({ ios: 'numbers-and-punctuation', default: 'numeric' }),
} as const;

type NumberFieldProps = TextFieldProps & { keypad?: keyof typeof KEYBOARD_TYPES };

/** Keeps the number as text. Parse it on submit with `createNumberSchema` or `parseNumber`. */
export function NumberField({ keypad = 'decimal', ...fieldProps }: NumberFieldProps): ReactElement {
  return (
    <TextField
      keyboardType={KEYBOARD_TYPES[keypad]}
      returnKeyType="done"
      maxLength={10}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
