import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/sheets';
import { useApplianceActions } from '@/hooks/use-appliance-actions';
import { useDinners } from '@/hooks/use-dinners';
import { useSettings } from '@/hooks/use-settings';
import { useSheet, type SheetController } from '@/hooks/use-sheet';
import { describeDishMoves } from '@/lib/kitchen';
import type { Appliance } from '@/lib/model';

type DeleteApplianceButtonProps = {
  /** The enclosing sheet, which closes before the deletion. */
  controller: SheetController;
  appliance: Appliance;
};

export function DeleteApplianceButton({ controller, appliance }: DeleteApplianceButtonProps): ReactElement {
  const dinners = useDinners();
  const { appliances } = useSettings();
  const { deleteAppliance } = useApplianceActions();
  const confirmSheet = useSheet<string>();

  function openConfirmation(): void {
    const moveText = describeDishMoves(dinners, appliance, appliances);
    confirmSheet.open(moveText ? `${moveText} Check your timelines for new clashes.` : 'None of your dinners use it.');
  }

  return (
    <>
      <Button
        label={`Delete ${appliance.name}`}
        icon="trash"
        variant="danger"
        size="small"
        onPress={openConfirmation}
      />
      {confirmSheet.value && (
        <ConfirmSheet
          controller={confirmSheet}
          title={`Delete ${appliance.name}?`}
          message={confirmSheet.value}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => controller.close(() => deleteAppliance(appliance))}
        />
      )}
    </>
  );
}
