import type { ReactElement } from 'react';

import { AlarmStatusBanner } from '@/components/alarms/alarm-status-banner';
import { ReminderPermissionPrompt } from '@/components/alarms/reminder-permission-prompt';
import { Badge } from '@/components/badge';
import { Banner } from '@/components/banner';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useNow } from '@/hooks/use-now';
import { useOpenClashes } from '@/hooks/use-open-clashes';
import { findLateStart } from '@/lib/fixes';
import { formatDate, formatTime } from '@/lib/time';
import type { LateStartChoice } from '@/lib/timeline';

import { ClashPanel } from './clash-panel';
import { LateStartBanner } from './late-start-banner';

type PlanStatusProps = DinnerScreenProps & {
  isWide: boolean;
  onFixEverything: () => void;
  onShowClashes: () => void;
  onShowLateStartChoices: (initialKind: LateStartChoice['kind']) => void;
  onStartCooking: () => void;
};

/** The one thing that the plan most needs: a late start, then clashes, then permission for reminders. */
export function PlanStatus({ dinner, plan, isWide, ...handlers }: PlanStatusProps): ReactElement {
  const now = useNow('minute');
  const hourCycle = useHourCycle();
  const { clashes } = useOpenClashes(dinner, plan);

  if (dinner.status === 'done') {
    const message = `${formatDate(dinner.serveAt)} at ${formatTime(dinner.serveAt, hourCycle)}.`;
    return <Banner tone="success" title="This dinner has been served" message={message} />;
  }
  if (dinner.membership) return <AlarmStatusBanner />;
  const lateStart = findLateStart(dinner, plan, now);
  if (lateStart) {
    return (
      <LateStartBanner
        dinner={dinner}
        plan={plan}
        lateStart={lateStart}
        onShowChoices={handlers.onShowLateStartChoices}
        onStartCooking={handlers.onStartCooking}
      />
    );
  }
  return (
    <>
      <ClashPanel
        dinner={dinner}
        plan={plan}
        isWide={isWide}
        onFixEverything={handlers.onFixEverything}
        onShowAll={handlers.onShowClashes}
      />
      {clashes.length === 0 && <ReminderPermissionPrompt dinnerId={dinner.id} />}
    </>
  );
}

/** For the wide header. Renders nothing unless the host's plan is on time and has no open or ignored clash. */
export function NoClashesBadge({ dinner, plan }: DinnerScreenProps): ReactElement | null {
  const now = useNow('minute');
  const { clashes, ignoredClashes } = useOpenClashes(dinner, plan);
  if (dinner.membership || dinner.status === 'done' || findLateStart(dinner, plan, now)) return null;
  return clashes.length + ignoredClashes.length > 0 ? null : (
    <Badge label="No clashes" icon="checkCircle" tone="success" />
  );
}
