import { useStore } from 'jotai';
import { useState } from 'react';

import type { Dinner } from '@/lib/model';
import { formatInviteMessage } from '@/lib/sharing';
import { createInvite, stopSharing } from '@/store/sharing/hosting';
import type { SyncFailureReason } from '@/store/sharing/state';

import { useServices } from './use-services';
import { useToast } from './use-toast';

type LiveInvite = {
  isCreating: boolean;
  /** Why the last `startSharing` failed. */
  failureReason: SyncFailureReason | null;
  startSharing(): Promise<void>;
  sendInvite(url: string): Promise<void>;
  stopSharing(): void;
};

export function useLiveInvite(dinner: Dinner): LiveInvite {
  const store = useStore();
  const { shareSheet } = useServices();
  const { showToast } = useToast();
  const [isCreating, setIsCreating] = useState(false);
  const [failureReason, setFailureReason] = useState<SyncFailureReason | null>(null);

  return {
    isCreating,
    failureReason,
    async startSharing() {
      setIsCreating(true);
      const result = await createInvite(store, dinner);
      setFailureReason(result.status === 'failed' ? result.reason : null);
      setIsCreating(false);
    },
    async sendInvite(url) {
      const result = await shareSheet.shareText({ title: dinner.name, text: formatInviteMessage(dinner.name, url) });
      if (result.status === 'failed') showToast({ message: 'Couldn’t send the invite. Try again.' });
    },
    stopSharing() {
      stopSharing(store, dinner.id);
      showToast({ message: 'Sharing stopped. Every step rings on this phone again.' });
    },
  };
}
