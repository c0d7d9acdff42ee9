import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { getFailureCopy } from '@/components/sharing/failure-copy';
import { OutdatedHelpersBanner } from '@/components/sharing/outdated-helpers-banner';
import { SyncFailureBanner } from '@/components/sharing/sync-failure-banner';
import { describeLastSync } from '@/components/sharing/sync-time';
import { ConfirmSheet } from '@/components/sheets';
import type { HostedShareView } from '@/hooks/use-hosted-share';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useLiveInvite } from '@/hooks/use-live-invite';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import type { Dinner } from '@/lib/model';

import { ShareCard } from './share-card';

export function LiveCard({ dinner, share }: { dinner: Dinner; share: HostedShareView }): ReactElement {
  const { live, syncStatus, outdatedHelpers } = share;
  const { syncedAt = null, failureReason: syncFailureReason } = syncStatus ?? {};
  const { isCreating, failureReason, startSharing, sendInvite, stopSharing } = useLiveInvite(dinner);
  const lastSync = describeLastSync(syncedAt, useNow('minute'), useHourCycle());
  const stopSheet = useSheet();

  if (!live) {
    const reason = failureReason ?? syncFailureReason;
    return (
      <ShareCard
        icon="cloud"
        title="Share it live"
        subtitle="For helpers with an iPhone or iPad"
        message="Your changes reach them, and you see what they finish. The plan stays in your own iCloud."
        actions={[{ label: 'Create an invite', icon: 'link', isLoading: isCreating, onPress: startSharing }]}
      >
        {reason && <Banner tone="warning" {...getFailureCopy(reason, 'host')} />}
      </ShareCard>
    );
  }

  const joinedCount = dinner.helpers.filter((helper) => helper.deviceRecordId !== undefined).length;
  return (
    <ShareCard
      icon={syncFailureReason ? 'cloudOff' : 'cloud'}
      tone={syncFailureReason ? 'warning' : 'success'}
      title={joinedCount === 0 ? 'Your invite is ready' : `${joinedCount} of ${dinner.helpers.length} joined`}
      subtitle={syncFailureReason ? 'Shared live' : `Shared live · ${lastSync}`}
      message="Anyone with the invite can join. A helper’s steps ring for you until they do."
      actions={[
        { label: 'Send invite', icon: 'share', onPress: () => sendInvite(live.url) },
        { label: 'Stop sharing', variant: 'outline', onPress: () => stopSheet.open() },
      ]}
    >
      {syncFailureReason && <SyncFailureBanner dinner={dinner} reason={syncFailureReason} syncedAt={syncedAt} />}
      {!syncFailureReason && outdatedHelpers.length > 0 && <OutdatedHelpersBanner helpers={outdatedHelpers} />}
      <ConfirmSheet
        controller={stopSheet}
        title="Stop sharing?"
        message="Every step rings on this phone again, and the invite stops working. Your helpers’ alarms turn off when they next open Ovenbell."
        confirmLabel="Stop sharing"
        isDestructive
        onConfirm={stopSharing}
      />
    </ShareCard>
  );
}
