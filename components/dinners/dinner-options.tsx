import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionMenuSheet, type MenuAction } from '@/components/sheets';
import { useDinnerActions } from '@/hooks/use-dinner-actions';
import { getDuplicateFeature, useDuplicateDinner } from '@/hooks/use-duplicate-dinner';
import { useSheet, type SheetController } from '@/hooks/use-sheet';
import { useToast } from '@/hooks/use-toast';
import type { Dinner } from '@/lib/model';

import { DeleteDinnerSheet } from './delete-dinner-sheet';

type DinnerOptionsProps = { controller: SheetController; dinner: Dinner };

/** The overflow menu of a dinner in the list. */
export function DinnerOptions({ controller, dinner }: DinnerOptionsProps): ReactElement {
  const router = useRouter();
  const deleteSheet = useSheet();
  const duplicateDinner = useDuplicateDinner();
  const { deleteDinner } = useDinnerActions();
  const { showToast } = useToast();

  function handleDelete(): void {
    deleteDinner(dinner.id);
    showToast({ message: `${dinner.membership ? 'Left' : 'Deleted'} ${dinner.name}` });
  }

  const timelineAction: MenuAction = {
    label: 'See timeline',
    icon: 'timeline',
    onPress: () => router.navigate(`/dinner/${dinner.id}/timeline`),
  };
  const hostActions: MenuAction[] = [
    {
      label: 'Duplicate',
      icon: 'copy',
      feature: getDuplicateFeature(dinner),
      onPress: () => duplicateDinner(dinner),
    },
    { label: 'Delete dinner', icon: 'trash', isDestructive: true, onPress: () => deleteSheet.open() },
  ];
  const helperActions: MenuAction[] = [
    { label: 'Leave dinner', icon: 'leave', isDestructive: true, onPress: () => deleteSheet.open() },
  ];

  return (
    <>
      <ActionMenuSheet
        controller={controller}
        title={dinner.name}
        actions={[timelineAction, ...(dinner.membership ? helperActions : hostActions)]}
      />
      <DeleteDinnerSheet controller={deleteSheet} dinner={dinner} onConfirm={handleDelete} />
    </>
  );
}
