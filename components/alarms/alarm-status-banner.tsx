import type { ReactElement } from 'react';

import { useAlarmFailure, useAlarmStatus } from '@/hooks/use-alarm-status';

import { Banner } from '../banner';
import { getAlarmCopy, REMEDY_LABELS } from './alarm-copy';

/** Warns when a step might not be heard, with the button that fixes it. Renders nothing when all is well. */
export function AlarmStatusBanner(): ReactElement | null {
  const status = useAlarmStatus();
  const { hasFailure, retryAlarms } = useAlarmFailure();
  if (hasFailure) {
    return (
      <Banner
        tone="danger"
        title="Some alarms couldn’t be set"
        message="Keep Ovenbell open and they will ring here."
        actions={[{ label: 'Try again', icon: 'retry', onPress: retryAlarms }]}
      />
    );
  }
  if (!status || status.level === 'ringsWhenMuted') return null;

  const { tone, icon, title, message } = getAlarmCopy(status);
  const actions = status.remedy ? [{ label: REMEDY_LABELS[status.remedy], onPress: status.improveAlarms }] : [];
  return <Banner tone={tone} icon={icon} title={title} message={message} actions={actions} />;
}
