import type { ReactElement } from 'react';

import { HelperSheet } from '@/components/editing/helper-sheet';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { useSheet } from '@/hooks/use-sheet';
import { assignDish, getDishAssignment } from '@/lib/editing';
import type { Dinner } from '@/lib/model';

import { OptionRow, type Option } from './option-row';

export function PersonRow({ dinner, draft }: { dinner: Dinner; draft: DishDraft }): ReactElement {
  const helperSheet = useSheet();
  const assignment = getDishAssignment(draft.dish);
  const assignTo = (helperId: string | undefined): void => void draft.applyEdit(assignDish(draft.dish, helperId));

  const personOptions = [{ id: undefined, displayName: 'You' }, ...dinner.helpers].map(
    ({ id, displayName }): Option => ({
      key: id ?? 'host',
      title: displayName,
      icon: 'user',
      isSelected: assignment.kind === 'single' && assignment.helperId === id,
      onSelect: () => assignTo(id),
    })
  );

  return (
    <>
      <OptionRow
        title="Who makes it"
        icon="user"
        feature="helpers"
        value={assignment.kind === 'shared' ? 'Shared, step by step' : undefined}
        options={[
          ...personOptions,
          { key: 'new', title: 'Add a helper', icon: 'addUser', onSelect: () => helperSheet.open() },
        ]}
      />
      {helperSheet.isVisible && (
        <HelperSheet controller={helperSheet} dinner={dinner} onAdded={({ id }) => assignTo(id)} />
      )}
    </>
  );
}
