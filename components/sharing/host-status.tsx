import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useHostedShare, type HostedShareView } from '@/hooks/use-hosted-share';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useLiveInvite } from '@/hooks/use-live-invite';
import { useNow } from '@/hooks/use-now';
import type { Dinner } from '@/lib/model';

import { CopyUpdateBanner } from './copy-update-banner';
import { getFailureCopy } from './failure-copy';
import { OutdatedHelpersBanner } from './outdated-helpers-banner';
import { StatusLine } from './status-line';
import { SyncFailureBanner } from './sync-failure-banner';
import { describeLastSync } from './sync-time';

function LiveStatus({ dinner, share }: { dinner: Dinner; share: HostedShareView }): ReactElement {
  const router = useRouter();
  const { stopSharing } = useLiveInvite(dinner);
  const { syncedAt = null, failureReason } = share.syncStatus ?? {};
  const lastSync = describeLastSync(syncedAt, useNow('minute'), useHourCycle());
  const openTogether = (): void => router.navigate(`/dinner/${dinner.id}/together`);
  const togetherAction = { label: 'Cook together', onPress: openTogether };

  if (failureReason === 'ended') {
    return (
      <Banner
        tone="warning"
        {...getFailureCopy('ended', 'host')}
        actions={[togetherAction, { label: 'Dismiss', onPress: stopSharing }]}
      />
    );
  }
  if (failureReason) {
    return (
      <SyncFailureBanner dinner={dinner} reason={failureReason} syncedAt={syncedAt} secondaryAction={togetherAction} />
    );
  }
  if (share.outdatedHelpers.length > 0) return <OutdatedHelpersBanner helpers={share.outdatedHelpers} />;
  return <StatusLine icon="cloud" title="Shared live" detail={lastSync} onPress={openTogether} />;
}

export function HostStatus({ dinner }: { dinner: Dinner }): ReactElement {
  const share = useHostedShare(dinner);
  return (
    <>
      {(share.live || share.syncStatus) && <LiveStatus dinner={dinner} share={share} />}
      {share.copyStatus === 'outdated' && <CopyUpdateBanner dinnerId={dinner.id} />}
    </>
  );
}
