import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { AlarmStatus } from '@/hooks/use-alarm-status';

import { Badge } from '../badge';
import type { IconName } from '../icon';
import { RowGroup } from '../row-group';
import { HStack } from '../stack';
import { Text } from '../text';
import type { Tone } from '../tones';
import { getAlarmCopy, type Outcome } from './alarm-copy';

const OUTCOME_STYLES: Record<Outcome, { tone: Tone; icon: IconName }> = {
  Rings: { tone: 'success', icon: 'check' },
  'May be late': { tone: 'warning', icon: 'clock' },
  'May be silent': { tone: 'warning', icon: 'bellOff' },
  Silent: { tone: 'danger', icon: 'bellOff' },
};

function OutcomeRow({ situation, outcome }: { situation: string; outcome: Outcome }): ReactElement {
  return (
    <HStack
      accessible
      accessibilityLabel={`${situation}: ${outcome}`}
      isWrapping
      justify="space-between"
      style={styles.row}
    >
      <Text weight="bold" style={styles.situation}>
        {situation}
      </Text>
      <Badge label={outcome} {...OUTCOME_STYLES[outcome]} />
    </HStack>
  );
}

/** What a step alarm does in each state that the phone can be in. */
export function AlarmOutcomes({ status }: { status: AlarmStatus }): ReactElement {
  const { whenLocked, whenMuted } = getAlarmCopy(status);
  return (
    <RowGroup>
      <OutcomeRow situation="Ovenbell open" outcome="Rings" />
      <OutcomeRow situation="Phone locked" outcome={whenLocked} />
      <OutcomeRow situation="Locked and muted" outcome={whenMuted} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, alignContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  situation: { flexShrink: 1 },
});
