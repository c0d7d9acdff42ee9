import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { ButtonProps } from '@/components/button';
import { EmptyView } from '@/components/empty-view';
import { Screen } from '@/components/screen';
import { ActionMenuSheet, type MenuAction } from '@/components/sheets';
import { UnreadableRecordsBanner } from '@/components/storage/unreadable-records-banner';
import { useCreateDinner } from '@/hooks/use-create-dinner';
import { useDinners } from '@/hooks/use-dinners';
import { useSheet } from '@/hooks/use-sheet';

import { DinnerList } from './dinner-list';
import { NewDinnerSheet } from './new-dinner-sheet';

export function DinnersScreen(): ReactElement {
  const router = useRouter();
  const dinners = useDinners();
  const { createBlankDinner } = useCreateDinner();
  const sourceSheet = useSheet();
  const blankSheet = useSheet();

  const openTemplates = (): void => router.navigate('/templates');
  const openJoin = (): void => router.navigate('/join');
  const emptyActions: ButtonProps[] = [
    { label: 'From template', icon: 'templates', onPress: openTemplates },
    { label: 'New dinner', icon: 'plus', onPress: () => blankSheet.open() },
    { label: 'Join a dinner', icon: 'users', variant: 'plain', size: 'small', onPress: openJoin },
  ];
  const sourceActions: MenuAction[] = [
    { label: 'From template', subtitle: 'A ready-made menu you can change', icon: 'templates', onPress: openTemplates },
    { label: 'From scratch', subtitle: 'Pick every dish yourself', icon: 'edit', onPress: () => blankSheet.open() },
    { label: 'Join a dinner', subtitle: 'Help with someone else’s plan', icon: 'users', onPress: openJoin },
  ];

  return (
    <>
      {dinners.length > 0 ? (
        <Screen
          title="Dinners"
          icon="dinner"
          hasCustomBody
          floatingAction={{ label: 'New dinner', icon: 'plus', onPress: () => sourceSheet.open() }}
        >
          <DinnerList dinners={dinners} onCreate={() => sourceSheet.open()} />
        </Screen>
      ) : (
        <Screen title="Dinners" icon="dinner">
          <UnreadableRecordsBanner />
          <EmptyView
            illustration="firstDinner"
            title="Plan your first dinner"
            message="Tell us when you’d like to eat. We’ll work out when to start every dish."
            actions={emptyActions}
          />
        </Screen>
      )}
      {sourceSheet.isVisible && <ActionMenuSheet controller={sourceSheet} title="New dinner" actions={sourceActions} />}
      {blankSheet.isVisible && <NewDinnerSheet controller={blankSheet} onCreate={createBlankDinner} />}
    </>
  );
}
