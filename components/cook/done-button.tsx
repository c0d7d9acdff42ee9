import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ActionMenuSheet } from '@/components/sheets';
import { useCookActions } from '@/hooks/use-cook-actions';
import { useSheet } from '@/hooks/use-sheet';
import { getLatenessMin, opensCheckEarly } from '@/lib/cooking';
import type { Dinner, Plan, PlanStep } from '@/lib/model';
import { formatDuration } from '@/lib/time';

type DoneButtonProps = { dinner: Dinner; plan: Plan; step: PlanStep; now: number };

/** Done for the large step. A host who is late is first asked whether the steps after it should move. */
export function DoneButton({ dinner, plan, step, now }: DoneButtonProps): ReactElement {
  const { markDone } = useCookActions(dinner.id);
  const lateSheet = useSheet<PlanStep>();
  const lateStep = lateSheet.value ?? step;
  const lateness = formatDuration(getLatenessMin(lateStep, now));
  const opensCheck = opensCheckEarly(plan, step, now);
  const doneLabel = step.targetTempF === null ? 'Done' : `Done, it’s ${step.targetTempF}°F`;

  function handleDone(): void {
    if (getLatenessMin(step, now) > 0 && !dinner.membership) lateSheet.open(step);
    else markDone(step);
  }

  return (
    <>
      <Button
        label={opensCheck ? 'Check it early' : doneLabel}
        icon={opensCheck ? 'thermometer' : 'check'}
        variant={opensCheck ? 'outline' : 'primary'}
        size="large"
        onPress={handleDone}
      />
      <ActionMenuSheet
        controller={lateSheet}
        title={`That’s ${lateness} later than planned`}
        actions={[
          {
            label: 'I just finished',
            subtitle: `Move what follows ${lateness} later`,
            icon: 'pushBack',
            onPress: () => markDone(lateStep, true),
          },
          {
            label: 'I finished on time',
            subtitle: 'Keep the other times as they are',
            icon: 'checkCircle',
            onPress: () => markDone(lateStep, false),
          },
        ]}
      />
    </>
  );
}
