import plur from 'plur';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { AddButton } from '@/components/editing/add-button';
import { PhaseGroups } from '@/components/editing/phase-groups';
import { SortableRows, type ScrollRef } from '@/components/editing/sortable-rows';
import { Section } from '@/components/section-heading';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { useServices } from '@/hooks/use-services';
import { useSheet } from '@/hooks/use-sheet';
import { useToast } from '@/hooks/use-toast';
import {
  findStepLimitRefusal,
  isBelowMeatMinimum,
  isMeatRaw,
  isMenuEditable,
  reorderSteps,
  restoreRemovedSteps,
  STEP_PHASES,
} from '@/lib/editing';
import type { Dinner, Step, StepPhase } from '@/lib/model';
import type { TimedStep } from '@/lib/scheduling';

import { LowOvenBanner } from './low-oven-banner';
import { EditStepSheet, NewStepSheet, StepActionsSheet } from './step-editors';
import { StepRow } from './step-row';

type StepsSectionProps = { dinner: Dinner; draft: DishDraft; timedSteps: TimedStep[]; scrollRef: ScrollRef };

export function StepsSection({ dinner, draft, timedSteps, scrollRef }: StepsSectionProps): ReactElement {
  const { createId } = useServices();
  const { showToast } = useToast();
  const newStepSheet = useSheet();
  const editSheet = useSheet<TimedStep>();
  const actionsSheet = useSheet<Step>();
  const { dish } = draft;
  const { helpers } = dinner;
  const isEditable = isMenuEditable(dinner);
  const phases = STEP_PHASES.filter((phase) => dish.steps.some((step) => step.phase === phase));
  const hasCoolOven =
    dish.method === 'standard' && dish.steps.some((step) => isMeatRaw(dish, step.id) && isBelowMeatMinimum(step.tempF));
  const removedCount = dish.removedStepKeys?.length ?? 0;

  function openNewStep(): void {
    const refusal = findStepLimitRefusal(dish);
    if (refusal) showToast(refusal);
    else newStepSheet.open();
  }

  function handleReorder(droppedPhase: StepPhase, droppedIds: string[]): boolean {
    const stepIds = phases.flatMap((phase) =>
      phase === droppedPhase ? droppedIds : dish.steps.filter((step) => step.phase === phase).map((step) => step.id)
    );
    const result = draft.applyEdit(reorderSteps(dish, stepIds, createId));
    return result.status === 'edited' && result.value.steps.every((step, index) => step.id === stepIds[index]);
  }

  function renderSteps(phase: StepPhase): ReactElement {
    const items = timedSteps
      .filter(({ step }) => step.phase === phase)
      .map((timedStep) => ({ id: timedStep.step.id, timedStep }));
    return (
      <Card isFlush>
        <SortableRows
          items={items}
          scrollRef={scrollRef}
          onReorder={(stepIds) => handleReorder(phase, stepIds)}
          renderRow={({ id, timedStep }) => (
            <StepRow
              timedStep={timedStep}
              helpers={helpers}
              hasStarted={isEditable && draft.startedStepIds.has(id)}
              onEdit={isEditable ? () => editSheet.open(timedStep) : undefined}
              onShowActions={isEditable ? () => actionsSheet.open(timedStep.step) : undefined}
            />
          )}
        />
      </Card>
    );
  }

  return (
    <Section title="Steps" action={isEditable && <AddButton label="Add step" onPress={openNewStep} />}>
      {hasCoolOven && <LowOvenBanner />}
      <PhaseGroups phases={phases} renderSteps={renderSteps} />
      {isEditable && removedCount > 0 && (
        <Button
          label={`Restore ${removedCount} removed ${plur('step', removedCount)}`}
          icon="undo"
          variant="plain"
          size="small"
          onPress={() => draft.applyEdit(restoreRemovedSteps(dish))}
        />
      )}
      {newStepSheet.isVisible && <NewStepSheet controller={newStepSheet} draft={draft} helpers={helpers} />}
      {editSheet.isVisible && editSheet.value && (
        <EditStepSheet controller={editSheet} draft={draft} helpers={helpers} timedStep={editSheet.value} />
      )}
      {actionsSheet.isVisible && actionsSheet.value && (
        <StepActionsSheet controller={actionsSheet} draft={draft} step={actionsSheet.value} />
      )}
    </Section>
  );
}
