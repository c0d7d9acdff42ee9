import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { DeleteDinnerSheet } from '@/components/dinners/delete-dinner-sheet';
import { ActionMenuSheet, type MenuAction } from '@/components/sheets';
import { useDinnerActions } from '@/hooks/use-dinner-actions';
import { getDuplicateFeature, useDuplicateDinner } from '@/hooks/use-duplicate-dinner';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useSheet, type SheetController } from '@/hooks/use-sheet';
import type { PaidFeature } from '@/lib/entitlement';
import type { Dinner } from '@/lib/model';

type DinnerActionsProps = { controller: SheetController; dinner: Dinner; onRename: () => void };

/** The overflow menu of the Menu Editor. */
export function DinnerActions({ controller, dinner, onRename }: DinnerActionsProps): ReactElement {
  const router = useRouter();
  const deleteSheet = useSheet();
  const duplicateDinner = useDuplicateDinner();
  const { deleteDinner } = useDinnerActions();
  const { runIfUnlocked } = useFeatureGate();
  const isHost = !dinner.membership;
  const hasDishes = dinner.dishes.length > 0;

  /** The host's unlock covers a helper's copy. */
  function gateAction(paidFeature: PaidFeature, onPress: () => void): Pick<MenuAction, 'feature' | 'onPress'> {
    const feature = isHost ? paidFeature : null;
    return { feature, onPress: () => runIfUnlocked(feature, onPress) };
  }

  function handleDelete(): void {
    router.dismissTo('/');
    deleteDinner(dinner.id);
  }

  const hostActions: MenuAction[] = [
    { label: 'Rename', icon: 'edit', onPress: onRename },
    {
      label: 'Duplicate',
      icon: 'copy',
      feature: getDuplicateFeature(dinner),
      onPress: () => duplicateDinner(dinner),
    },
  ];
  const actions: MenuAction[] = [
    ...(isHost ? hostActions : []),
    {
      label: 'Shopping list',
      icon: 'basket',
      ...gateAction('shoppingList', () => router.navigate(`/dinner/${dinner.id}/shopping`)),
    },
    {
      label: 'Share the timings',
      icon: 'share',
      isDisabled: !hasDishes,
      onPress: () => router.navigate(`/dinner/${dinner.id}/share`),
    },
    {
      label: 'Cook together',
      icon: 'users',
      ...gateAction('cookTogether', () => router.navigate(`/dinner/${dinner.id}/together`)),
    },
    {
      label: isHost ? 'Delete dinner' : 'Leave dinner',
      icon: 'trash',
      isDestructive: true,
      onPress: () => deleteSheet.open(),
    },
  ];

  return (
    <>
      <ActionMenuSheet controller={controller} title={dinner.name} actions={actions} />
      <DeleteDinnerSheet controller={deleteSheet} dinner={dinner} onConfirm={handleDelete} />
    </>
  );
}
