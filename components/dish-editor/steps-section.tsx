import plur from 'plur';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SortableRows, type ScrollRef } from '@/components/editing/sortable-rows';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import { VStack } from '@/components/stack';
import { Overline } from '@/components/text';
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
import { PHASE_LABELS } from './step-labels';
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
  const hasEarlyPhase = phases.some((phase) => phase !== 'servingDay');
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

  function renderPhase(phase: StepPhase): ReactElement {
    const items = timedSteps
      .filter(({ step }) => step.phase === phase)
      .map((timedStep) => ({ id: timedStep.step.id, timedStep }));
    return (
      <VStack key={phase} gap="sm">
        {hasEarlyPhase && <Overline role="heading">{PHASE_LABELS[phase]}</Overline>}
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
      </VStack>
    );
  }

  return (
    <Section
      title="Steps"
      action={
        isEditable && <Button label="Add step" icon="plus" variant="outline" size="small" onPress={openNewStep} />
      }
    >
      {hasCoolOven && <LowOvenBanner />}
      {phases.map(renderPhase)}
      {dish.steps.length === 0 && (
        <RowGroup>
          <ListRow
            icon="list"
            title="No steps yet"
            subtitle="Add them in order, each with its time. Every step gets an alarm."
          />
        </RowGroup>
      )}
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
