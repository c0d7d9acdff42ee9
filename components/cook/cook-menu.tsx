import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { ActionMenuSheet, ConfirmSheet } from '@/components/sheets';
import { useCookActions } from '@/hooks/use-cook-actions';
import { useSheet } from '@/hooks/use-sheet';
import type { Dinner } from '@/lib/model';

export function CookMenu({ dinner }: { dinner: Dinner }): ReactElement {
  const router = useRouter();
  const { stopAlarms } = useCookActions(dinner.id);
  const menuSheet = useSheet();
  const stopSheet = useSheet();
  const stopAction = {
    label: 'Stop cooking',
    icon: 'stop',
    isDestructive: true,
    onPress: () => stopSheet.open(),
  } as const;
  return (
    <>
      <IconButton icon="more" accessibilityLabel="More" onPress={() => menuSheet.open()} />
      <ActionMenuSheet
        controller={menuSheet}
        title={dinner.name}
        actions={[
          { label: 'Timeline', icon: 'timeline', onPress: () => router.dismissTo(`/dinner/${dinner.id}/timeline`) },
          { label: 'Day before', icon: 'moon', onPress: () => router.navigate(`/dinner/${dinner.id}/day-before`) },
          { label: 'All dinners', icon: 'dinner', onPress: () => router.dismissTo('/') },
          ...(dinner.membership ? [] : [stopAction]),
        ]}
      />
      <ConfirmSheet
        controller={stopSheet}
        title="Stop cooking?"
        message="Step alarms stop ringing, so check that nothing is left on the heat. You can start again from the timeline."
        confirmLabel="Stop cooking"
        cancelLabel="Keep cooking"
        isDestructive
        onConfirm={stopAlarms}
      />
    </>
  );
}
