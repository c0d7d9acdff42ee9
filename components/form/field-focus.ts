import type { AnyFieldApi, AnyFormApi } from '@tanstack/react-form';
import type { TextInput } from 'react-native';

/** The mounted inputs of each form by field name, in mount order. The key is the form's store, which is stable. */
const inputsByForm = new WeakMap<AnyFormApi['store'], Map<string, TextInput>>();

/** Registers `input` for `focusFirstInvalidField` and returns the function that unregisters it. */
export function registerFieldInput(form: AnyFieldApi['form'], fieldName: string, input: TextInput): () => void {
  const inputs = inputsByForm.get(form.store) ?? new Map<string, TextInput>();
  inputsByForm.set(form.store, inputs.set(fieldName, input));
  return () => inputs.delete(fieldName);
}

/** A form's `onSubmitInvalid` handler. */
export function focusFirstInvalidField({ formApi }: { formApi: AnyFormApi }): void {
  const inputs = [...(inputsByForm.get(formApi.store) ?? [])];
  const firstInvalidEntry = inputs.find(([fieldName]) => formApi.getFieldMeta(fieldName)?.isValid === false);
  firstInvalidEntry?.[1].focus();
}
