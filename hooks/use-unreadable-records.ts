import { useAtom } from 'jotai';

import type { UnreadableRecord } from '@/store/storage/launch-snapshot';
import { unreadableNoticeAtom } from '@/store/storage/unreadable-notice';

export function useUnreadableRecords(): { records: UnreadableRecord[]; dismissRecords(): void } {
  const [records, dismissRecords] = useAtom(unreadableNoticeAtom);
  return { records, dismissRecords };
}
