import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { ConfirmSheet, Sheet } from '@/components/sheets';
import { Text } from '@/components/text';
import { useJoinedShare } from '@/hooks/use-joined-share';
import { useManualSync } from '@/hooks/use-manual-sync';
import { useSheet, type SheetController } from '@/hooks/use-sheet';
import type { Dinner } from '@/lib/model';

const LIVE_TEXT = {
  summary: 'The host’s changes reach this phone while Ovenbell is open, and they see the steps you finish.',
  leaving: 'Your alarms turn off, and your steps go back to the host’s phone. If you’re offline, tell them yourself.',
};
const COPY_TEXT = {
  summary: 'This is a copy. It won’t change until the host sends an update, and they can’t see the steps you finish.',
  leaving: 'Your alarms turn off and the copy is deleted. The host won’t be told, so let them know.',
};

type MembershipSheetProps = { controller: SheetController; dinner: Dinner; isLive: boolean; lastSync: string };

export function MembershipSheet({ controller, dinner, isLive, lastSync }: MembershipSheetProps): ReactElement {
  const router = useRouter();
  const leaveSheet = useSheet();
  const { leaveDinner } = useJoinedShare(dinner.id);
  const { isSyncing, syncNow } = useManualSync(dinner.id);
  const helperName = dinner.helpers.find(({ id }) => id === dinner.membership?.helperId)?.displayName;
  const { summary, leaving } = isLive ? LIVE_TEXT : COPY_TEXT;

  return (
    <>
      <Sheet controller={controller} title={`Helping as ${helperName}`}>
        <Text color="textSecondary">{summary}</Text>
        <RowGroup>
          {isLive && (
            <ListRow
              icon="retry"
              title="Sync now"
              subtitle={isSyncing ? 'Syncing…' : lastSync}
              showsChevron={false}
              onPress={syncNow}
            />
          )}
          <ListRow
            icon="import"
            title={isLive ? 'Open a copy' : 'Open an update'}
            subtitle="A link or file from the host"
            onPress={() => controller.close(() => router.navigate('/join'))}
          />
          <ListRow
            icon="leave"
            tone="danger"
            title="Leave this dinner"
            showsChevron={false}
            onPress={() => controller.close(() => leaveSheet.open())}
          />
        </RowGroup>
      </Sheet>
      <ConfirmSheet
        controller={leaveSheet}
        title={`Leave ${dinner.name}?`}
        message={leaving}
        confirmLabel="Leave"
        isDestructive
        onConfirm={leaveDinner}
      />
    </>
  );
}
