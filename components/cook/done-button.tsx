import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ActionMenuSheet, ConfirmSheet } from '@/components/sheets';
import { useCookActions } from '@/hooks/use-cook-actions';
import { useSheet } from '@/hooks/use-sheet';
import { getLatenessMin, opensCheckEarly } from '@/lib/cooking';
import type { Dinner, Plan, PlanStep } from '@/lib/model';
import { formatDuration, getElapsedMin } from '@/lib/time';

type DoneButtonProps = { dinner: Dinner; plan: Plan; step: PlanStep; now: number; isDisabled: boolean };

/** Done for the large step. It asks first before cutting a roast short, and whether a late step moves what follows. */
export function DoneButton({ dinner, plan, step, now, isDisabled }: DoneButtonProps): ReactElement {
  const { markDone } = useCookActions(dinner.id);
  const lateSheet = useSheet<PlanStep>();
  const earlySheet = useSheet<PlanStep>();
  const earlyStep = earlySheet.value ?? step;
  const lateStep = lateSheet.value ?? step;
  const lateness = formatDuration(getLatenessMin(lateStep, now));
  const opensCheck = opensCheckEarly(plan, step, now);
  const doneLabel = step.targetTempF === null ? 'Done' : `Done, it’s ${step.targetTempF}°F`;

  function handleDone(): void {
    if (opensCheck) earlySheet.open(step);
    else if (getLatenessMin(step, now) > 0 && !dinner.membership) lateSheet.open(step);
    else markDone(step);
  }

  return (
    <>
      <Button
        label={opensCheck ? 'Check it early' : doneLabel}
        icon={opensCheck ? 'thermometer' : 'check'}
        variant={opensCheck ? 'outline' : 'primary'}
        size="large"
        isDisabled={isDisabled}
        onPress={handleDone}
      />
      <ConfirmSheet
        controller={earlySheet}
        title="Check it now?"
        message={`There’s still ${formatDuration(Math.max(0, getElapsedMin(now, earlyStep.plannedEnd)))} on the timer, and Ovenbell rings when it’s time. Check now only if it looks done already.`}
        confirmLabel="Check now"
        cancelLabel="Keep cooking"
        onConfirm={() => markDone(earlyStep)}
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
