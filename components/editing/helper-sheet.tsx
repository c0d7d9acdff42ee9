import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { VStack } from '@/components/stack';
import { useMenuEdits } from '@/hooks/use-menu-edits';
import { useServices } from '@/hooks/use-services';
import type { SheetController } from '@/hooks/use-sheet';
import { addHelper, removeHelper, renameHelper, type EditResult } from '@/lib/editing';
import type { Dinner, Helper } from '@/lib/model';

import { NameSheet } from './name-sheet';

type HelperSheetProps = {
  controller: SheetController;
  dinner: Dinner;
  /** Absent for a new helper. */
  helper?: Helper;
  onAdded?: (helper: Helper) => void;
};

/** Mount it only while `controller.isVisible`. */
export function HelperSheet({ controller, dinner, helper, onAdded }: HelperSheetProps): ReactElement {
  const { createId } = useServices();
  const { editMenu, tryMenuEdit } = useMenuEdits(dinner.id);

  function saveHelper(name: string): EditResult<Dinner> {
    if (helper) return tryMenuEdit((current) => renameHelper(current, helper.id, name));
    const result = tryMenuEdit((current) => addHelper(current, name, createId));
    const addedHelper = result.status === 'edited' && result.value.helpers.at(-1);
    if (addedHelper) onAdded?.(addedHelper);
    return result;
  }

  function handleRemove({ id, displayName }: Helper): void {
    controller.close(() =>
      editMenu((current) => removeHelper(current, id), `Removed ${displayName}. Their steps are yours again.`)
    );
  }

  return (
    <NameSheet
      controller={controller}
      title={helper ? 'Edit helper' : 'Add a helper'}
      label="Helper’s name"
      initialName={helper?.displayName ?? ''}
      submitLabel={helper ? 'Save helper' : 'Add helper'}
      onSubmit={saveHelper}
    >
      {helper && (
        <VStack gap="lg">
          <Note>Open a dish to hand over all of it, or single steps.</Note>
          <Button
            label="Remove helper"
            icon="trash"
            variant="danger"
            size="small"
            onPress={() => handleRemove(helper)}
          />
        </VStack>
      )}
    </NameSheet>
  );
}
