import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';

import { joinedSharesAtom, syncStatusesAtom, type JoinedShare, type SyncStatus } from '@/store/sharing/state';

import { useDinnerActions } from './use-dinner-actions';

type JoinedShareView = { share: JoinedShare | undefined; syncStatus: SyncStatus | undefined; leaveDinner(): void };

export function useJoinedShare(dinnerId: string): JoinedShareView {
  const router = useRouter();
  const { deleteDinner } = useDinnerActions();
  return {
    share: useAtomValue(joinedSharesAtom)[dinnerId],
    syncStatus: useAtomValue(syncStatusesAtom)[dinnerId],
    leaveDinner() {
      router.dismissTo('/');
      deleteDinner(dinnerId);
    },
  };
}
