import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { DiscardEditsSheet, Sheet } from '@/components/sheets';
import { useSheet, type SheetController } from '@/hooks/use-sheet';

type FormSheetProps = {
  controller: SheetController;
  title: string;
  submitLabel: string;
  isDirty: boolean;
  isTall?: boolean;
  onSubmit: () => void;
  children: ReactNode;
};

/** A sheet with one submit button, which asks before it closes on unsaved edits. */
export function FormSheet({
  controller,
  submitLabel,
  isDirty,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const discardSheet = useSheet();
  return (
    <Sheet
      {...sheetProps}
      controller={controller}
      onDismissAttempt={isDirty ? () => discardSheet.open() : undefined}
      footer={<Button label={submitLabel} isFlexible isDisabled={controller.status !== 'open'} onPress={onSubmit} />}
    >
      {children}
      <DiscardEditsSheet guard={{ sheet: discardSheet, discardEdits: () => controller.close() }} />
    </Sheet>
  );
}
