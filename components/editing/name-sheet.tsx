import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement, type ReactNode } from 'react';
import * as z from 'zod/mini';

import { FORM_DEFAULTS, useAppForm } from '@/components/form';
import type { SheetController } from '@/hooks/use-sheet';
import type { EditResult } from '@/lib/editing';
import { createTextSchema } from '@/lib/input';
import { MAX_NAME_LENGTH } from '@/lib/model';

import { FormSheet } from './form-sheet';
import { RefusalNote } from './refusal-note';

const schema = z.object({ name: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter a name.' }) });

type NameSheetProps = {
  controller: SheetController;
  title: string;
  label: string;
  initialName: string;
  placeholder?: string;
  submitLabel: string;
  /** `children` hold unsaved edits of their own. */
  isDirty?: boolean;
  /** The sheet closes unless the edit is refused. */
  onSubmit: (name: string) => EditResult<unknown>;
  children?: ReactNode;
};

/** A form that asks for one name. Mount it only while `controller.isVisible`, so that each opening starts afresh. */
export function NameSheet({
  label,
  initialName,
  placeholder,
  isDirty,
  onSubmit,
  children,
  ...sheetProps
}: NameSheetProps): ReactElement {
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const [defaultValues] = useState({ name: initialName });
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues,
    validators: { onDynamic: schema },
    listeners: { onChange: () => setRefusalMessage(undefined) },
    onSubmit({ value }) {
      const result = onSubmit(schema.parse(value).name);
      if (result.status === 'refused') setRefusalMessage(result.message);
      else sheetProps.controller.close();
    },
  });
  const isNameDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const submitForm = (): void => void form.handleSubmit();

  return (
    <FormSheet {...sheetProps} isDirty={isNameDirty || Boolean(isDirty)} onSubmit={submitForm}>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={label}
            placeholder={placeholder}
            autoFocus={!children || initialName === ''}
            returnKeyType="done"
            onSubmitEditing={children ? undefined : submitForm}
          />
        )}
      </form.AppField>
      <RefusalNote message={refusalMessage} />
      {children}
    </FormSheet>
  );
}
