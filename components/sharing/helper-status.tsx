import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useJoinedShare } from '@/hooks/use-joined-share';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import type { Dinner } from '@/lib/model';

import { AwaitedCheckBanner } from './awaited-check-banner';
import { MembershipSheet } from './membership-sheet';
import { StatusLine } from './status-line';
import { SyncFailureBanner } from './sync-failure-banner';
import { describeLastSync, formatSyncTime } from './sync-time';

const END_TITLES = { stopped: 'The host stopped sharing', removed: 'The host took you off this dinner' };

export function HelperStatus({ dinner }: { dinner: Dinner }): ReactElement | null {
  const { share, syncStatus, leaveDinner } = useJoinedShare(dinner.id);
  const now = useNow('minute');
  const hourCycle = useHourCycle();
  const sheet = useSheet();
  if (!share) return null;
  if (share.endReason) {
    return (
      <Banner
        tone="warning"
        icon="bellOff"
        title={END_TITLES[share.endReason]}
        message="Your alarms are off, and this plan no longer updates. To help again, ask for a new invite."
        actions={[{ label: 'Remove this dinner', icon: 'trash', variant: 'outline', onPress: leaveDinner }]}
      />
    );
  }

  const isLive = share.inviteId !== null;
  const { syncedAt = null, failureReason } = syncStatus ?? {};
  const lastSync = describeLastSync(syncedAt, now, hourCycle);
  const openSheet = (): void => sheet.open();
  const line = isLive
    ? ({ icon: 'cloud', title: 'Live plan', detail: lastSync } as const)
    : ({
        icon: 'copy',
        title: 'Copy',
        detail: `Sent ${formatSyncTime(share.replica.sentAt, now, hourCycle)}`,
      } as const);
  return (
    <>
      {failureReason ? (
        <SyncFailureBanner
          dinner={dinner}
          reason={failureReason}
          syncedAt={syncedAt}
          secondaryAction={{ label: 'Options', onPress: openSheet }}
        />
      ) : (
        <StatusLine {...line} onPress={openSheet} />
      )}
      {(!isLive || failureReason) && <AwaitedCheckBanner dinner={dinner} />}
      <MembershipSheet controller={sheet} dinner={dinner} isLive={isLive} lastSync={lastSync} />
    </>
  );
}
