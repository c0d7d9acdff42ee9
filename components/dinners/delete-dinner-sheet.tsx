import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets';
import type { SheetController } from '@/hooks/use-sheet';
import type { Dinner } from '@/lib/model';

type DeleteDinnerSheetProps = { controller: SheetController; dinner: Dinner; onConfirm: () => void };

function describeDeletion({ membership, sharedZoneId }: Dinner): string {
  if (membership) return 'It leaves this phone and your alarms for it are turned off. Your host keeps the dinner.';
  const sharingText = sharedZoneId ? ' Sharing with your helpers ends.' : '';
  return `This deletes its menu and timeline and turns off its alarms.${sharingText} This can’t be undone.`;
}

export function DeleteDinnerSheet({ controller, dinner, onConfirm }: DeleteDinnerSheetProps): ReactElement {
  const verb = dinner.membership ? 'Leave' : 'Delete';
  return (
    <ConfirmSheet
      controller={controller}
      title={`${verb} ${dinner.name}?`}
      message={describeDeletion(dinner)}
      confirmLabel={verb}
      isDestructive
      onConfirm={onConfirm}
    />
  );
}
