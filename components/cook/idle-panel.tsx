import type { ReactElement } from 'react';

import { EmptyView } from '@/components/empty-view';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import type { PlanStep } from '@/lib/model';
import { formatRelativeDay, formatTime, HOUR_MS } from '@/lib/time';

import { CountdownRing } from './countdown-ring';
import { StepStage } from './step-stage';

type IdlePanelProps = { next: PlanStep | null; blockingCheck: PlanStep | undefined; now: number };

/** Shown when this cook has no step going. The ring fills during the last hour before the next one. */
export function IdlePanel({ next, blockingCheck, now }: IdlePanelProps): ReactElement {
  const hourCycle = useHourCycle();
  if (!next) {
    return <EmptyView illustration="served" title="Your jobs are done" message="Nothing else on the plan needs you." />;
  }
  if (blockingCheck && next.plannedStart <= now) {
    const message = `${blockingCheck.dishName} has to pass its thermometer check before your next step.`;
    return <EmptyView illustration="timeline" title="Hold on a moment" message={message} />;
  }
  const caption = `${formatRelativeDay(next.plannedStart, now)} at ${formatTime(next.plannedStart, hourCycle)}`;
  return (
    <StepStage label="All caught up" title="Take a break">
      <CountdownRing start={next.plannedStart - HOUR_MS} end={next.plannedStart} caption={caption} />
    </StepStage>
  );
}
