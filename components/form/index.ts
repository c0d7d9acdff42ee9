import { createFormHook, revalidateLogic } from '@tanstack/react-form';

import { focusFirstInvalidField } from './field-focus';
import { NumberField, TextField } from './fields';
import { fieldContext, formContext } from './form-context';

export { FieldLayout } from './field-layout';
export { SearchField } from './search-field';
export { TextInput } from './text-input';

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField, NumberField },
  formComponents: {},
});

/** Runs `onDynamic` validators on submit and then on each change, and focuses the first invalid field. */
export const FORM_DEFAULTS = { validationLogic: revalidateLogic(), onSubmitInvalid: focusFirstInvalidField };
