import { useState, type ReactElement } from 'react';

import { RefusalNote } from '@/components/editing/refusal-note';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { DateTimeSheet } from '@/components/sheets';
import { VStack } from '@/components/stack';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { formatYearSuffix } from '@/lib/dinner-list';
import { formatDate, formatTime } from '@/lib/time';

type ServingTimeRowProps = { serveAt: number; onChange: (serveAt: number) => void };

/** Shows and picks the serving time of a dinner that is not stored yet. It refuses a time in the past. */
export function ServingTimeRow({ serveAt, onChange }: ServingTimeRowProps): ReactElement {
  const now = useNow('minute');
  const hourCycle = useHourCycle();
  const timeSheet = useSheet();
  const [isRefused, setIsRefused] = useState(false);

  function handleConfirm(pickedTime: number): void {
    setIsRefused(pickedTime <= now);
    if (pickedTime > now) onChange(pickedTime);
  }

  return (
    <VStack>
      <VStack gap="sm">
        <RowGroup>
          <ListRow
            icon="calendar"
            title={`Serving at ${formatTime(serveAt, hourCycle)}`}
            subtitle={formatDate(serveAt) + formatYearSuffix(serveAt, now)}
            onPress={() => timeSheet.open()}
          />
        </RowGroup>
        <RefusalNote message={isRefused ? 'That time has already passed. Pick a later one.' : undefined} />
      </VStack>
      <DateTimeSheet
        controller={timeSheet}
        title="When is dinner?"
        mode="dateTime"
        value={serveAt}
        minimum={now}
        onConfirm={handleConfirm}
      />
    </VStack>
  );
}
