import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { ShiftSheet } from '@/components/cook/shift-sheet';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { InlineIcon } from '@/components/icon';
import { DateTimeSheet } from '@/components/sheets';
import { HStack } from '@/components/stack';
import { Stepper } from '@/components/stepper';
import { Overline, Text } from '@/components/text';
import { LockBadge } from '@/components/unlock/lock-badge';
import { SPACING } from '@/constants/layout';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useMenuEdits } from '@/hooks/use-menu-edits';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { isMenuEditable } from '@/lib/editing';
import { GUEST_RANGE, moveServingTime, type Dinner } from '@/lib/model';
import { formatDate, formatTime } from '@/lib/time';

type GuestsCardProps = { dinner: Dinner; onGuestCountChange: (guestCount: number) => void };

function ServingTimeCard({ dinner, plan }: DinnerScreenProps): ReactElement {
  const now = useNow('minute');
  const timeSheet = useSheet();
  const shiftSheet = useSheet();
  const { editMenu } = useMenuEdits(dinner.id);
  const time = formatTime(dinner.serveAt, useHourCycle());
  const date = formatDate(dinner.serveAt);

  // While cooking, a new time needs the Shift Preview, which shows what has to wait.
  const changeTime = (): void => (dinner.status === 'cooking' ? shiftSheet.open() : timeSheet.open());
  const pressProps = isMenuEditable(dinner)
    ? { onPress: changeTime, accessibilityLabel: `Serving at ${time}, ${date}` }
    : {};

  return (
    <>
      <Card {...pressProps} style={styles.card}>
        <HStack justify="space-between">
          <Overline>Serving</Overline>
          {isMenuEditable(dinner) && <InlineIcon name="edit" size={16} color="accent" />}
        </HStack>
        <Text variant="subheading" isTabular>
          {time}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {date}
        </Text>
      </Card>
      {shiftSheet.isVisible && <ShiftSheet controller={shiftSheet} dinner={dinner} plan={plan} />}
      <DateTimeSheet
        controller={timeSheet}
        title="When is dinner?"
        mode="dateTime"
        value={dinner.serveAt}
        minimum={Math.min(now, dinner.serveAt)}
        onConfirm={(serveAt) => editMenu((current) => moveServingTime(current, serveAt))}
      />
    </>
  );
}

function GuestsCard({ dinner, onGuestCountChange }: GuestsCardProps): ReactElement {
  const isLocked = useFeatureGate().isLocked('guestScaling');
  const isEditable = isMenuEditable(dinner);
  return (
    <Card style={styles.card}>
      <HStack justify="space-between">
        <Overline>Guests</Overline>
        {isEditable && <LockBadge feature="guestScaling" isCompact />}
      </HStack>
      {isEditable ? (
        <Stepper
          label={isLocked ? 'guests, locked' : 'guests'}
          value={dinner.guests}
          range={GUEST_RANGE}
          onChange={onGuestCountChange}
        />
      ) : (
        <Text variant="subheading" isTabular>
          {dinner.guests}
        </Text>
      )}
    </Card>
  );
}

export function ServingCards({ dinner, plan, onGuestCountChange }: DinnerScreenProps & GuestsCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <HStack gap="md" align="stretch" style={isCompact && styles.stacked}>
      <ServingTimeCard dinner={dinner} plan={plan} />
      <GuestsCard dinner={dinner} onGuestCountChange={onGuestCountChange} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column' },
  card: { flexGrow: 1, flexShrink: 1, width: '100%', paddingVertical: SPACING.md },
});
