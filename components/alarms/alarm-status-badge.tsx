import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useAlarmFailure, useAlarmStatus } from '@/hooks/use-alarm-status';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useSheet } from '@/hooks/use-sheet';

import { Badge } from '../badge';
import { IconTile } from '../icon-tile';
import { SpringPressable } from '../spring-pressable';
import { getAlarmCopy } from './alarm-copy';
import { AlarmReadinessSheet } from './alarm-readiness-sheet';

const FAILURE_COPY = { tone: 'danger', icon: 'alert', badge: 'Check alarms' } as const;

/** The alarm status in a header. It opens the readiness sheet, and shows only its icon where space is short. */
export function AlarmStatusBadge(): ReactElement | null {
  const status = useAlarmStatus();
  const { hasFailure } = useAlarmFailure();
  const isCompact = useIsCompactLayout();
  const sheet = useSheet();
  if (!status) return null;

  const { tone, icon, badge } = hasFailure ? FAILURE_COPY : getAlarmCopy(status);
  return (
    <>
      <SpringPressable
        accessibilityLabel={badge}
        accessibilityHint="Shows how alarms ring on this phone"
        onPress={() => sheet.open()}
        style={styles.target}
      >
        {isCompact ? <IconTile icon={icon} tone={tone} size={32} /> : <Badge label={badge} icon={icon} tone={tone} />}
      </SpringPressable>
      <AlarmReadinessSheet controller={sheet} />
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
