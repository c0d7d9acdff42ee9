import plur from 'plur';
import type { ReactElement } from 'react';

import { useUnreadableRecords } from '@/hooks/use-unreadable-records';
import { isDinnerKey } from '@/store/dinners';

import { Banner } from '../banner';

function getTitle(dinnerCount: number, otherCount: number): string {
  if (dinnerCount === 0) return 'Some settings couldn’t be opened';
  const dinners = `${dinnerCount} ${plur('dinner', dinnerCount)}`;
  return `${dinners}${otherCount > 0 ? ' and some settings' : ''} couldn’t be opened`;
}

/** Reports stored records that this version cannot read. Renders nothing when there are none. */
export function UnreadableRecordsBanner(): ReactElement | null {
  const { records, dismissRecords } = useUnreadableRecords();
  if (records.length === 0) return null;

  const dinnerCount = records.filter((record) => isDinnerKey(record.key)).length;
  const otherCount = records.length - dinnerCount;
  const sentences = [
    records.some((record) => record.reason === 'newerVersion') && 'Update Ovenbell to open what a newer version saved.',
    records.some((record) => record.reason === 'damaged') && 'Some saved data looks damaged.',
    'Nothing has been erased.',
    otherCount > 0 && 'Check your ovens in Settings before you cook.',
  ];

  return (
    <Banner
      tone="warning"
      title={getTitle(dinnerCount, otherCount)}
      message={sentences.filter(Boolean).join(' ')}
      actions={[{ label: 'OK', variant: 'outline', onPress: dismissRecords }]}
    />
  );
}
