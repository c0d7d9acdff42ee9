import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import type { ButtonProps } from '@/components/button';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useManualSync } from '@/hooks/use-manual-sync';
import { useNow } from '@/hooks/use-now';
import type { Dinner } from '@/lib/model';
import type { SyncFailureReason } from '@/store/sharing/state';

import { getFailureCopy } from './failure-copy';
import { describeLastSync } from './sync-time';

const RECONNECT_MESSAGES = {
  host: 'Your changes are saved, and go to your helpers as soon as you’re connected.',
  helper: 'Your alarms still ring. Steps you finish go to the host as soon as you’re connected.',
};

type SyncFailureBannerProps = {
  dinner: Dinner;
  reason: SyncFailureReason;
  syncedAt: number | null;
  secondaryAction?: ButtonProps;
};

/** A live share whose last sync failed. The app keeps retrying by itself. */
export function SyncFailureBanner({ dinner, reason, syncedAt, secondaryAction }: SyncFailureBannerProps): ReactElement {
  const { isSyncing, syncNow } = useManualSync(dinner.id);
  const lastSync = describeLastSync(syncedAt, useNow('minute'), useHourCycle());
  const role = dinner.membership ? 'helper' : 'host';
  const { icon, title, message } = getFailureCopy(reason, role);
  const isTemporary = reason === 'offline' || reason === 'unavailable';
  const retryAction: ButtonProps = { label: 'Try again', variant: 'outline', isLoading: isSyncing, onPress: syncNow };
  return (
    <Banner
      tone="warning"
      icon={icon}
      title={title}
      message={`${isTemporary ? RECONNECT_MESSAGES[role] : message} ${lastSync}.`}
      actions={secondaryAction ? [retryAction, secondaryAction] : [retryAction]}
    />
  );
}
