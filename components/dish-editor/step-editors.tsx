import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ActionMenuSheet } from '@/components/sheets';
import { HStack } from '@/components/stack';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { useServices } from '@/hooks/use-services';
import type { SheetController } from '@/hooks/use-sheet';
import { resetStep } from '@/lib/catalog';
import {
  addStep,
  findRemovalRefusal,
  getDishAssignment,
  getEditableFields,
  isMeatRaw,
  isStepEdited,
  moveStep,
  removeStep,
  updateStep,
} from '@/lib/editing';
import type { Helper, Step } from '@/lib/model';
import { getPlannedDurationMin, type TimedStep } from '@/lib/scheduling';

import { StepSheet } from './step-sheet';

type StepEditorProps = { controller: SheetController; draft: DishDraft; helpers: Helper[] };

function useStepRemoval(draft: DishDraft, step: Step): { refusalMessage: string | undefined; removeFromDraft(): void } {
  const { createId } = useServices();
  return {
    refusalMessage: findRemovalRefusal(draft.dish, step)?.message,
    removeFromDraft: () => draft.applyEdit(removeStep(draft.dish, step.id, createId), `Removed “${step.title}”`),
  };
}

export function NewStepSheet({ controller, draft, helpers }: StepEditorProps): ReactElement {
  const { createId } = useServices();
  const assignment = getDishAssignment(draft.dish);
  const assigneeId = assignment.kind === 'single' ? assignment.helperId : undefined;
  return (
    <StepSheet
      controller={controller}
      title="Add a step"
      submitLabel="Add step"
      initialValues={{
        title: '',
        phase: 'servingDay',
        location: 'counter',
        passive: false,
        pausePoint: false,
        assigneeId,
      }}
      helpers={helpers}
      hasRawMeat={isMeatRaw(draft.dish, undefined)}
      onSubmit={(values) => draft.tryEdit(addStep(draft.dish, values, createId))}
    />
  );
}

export function EditStepSheet({
  controller,
  draft,
  helpers,
  timedStep: { step, appliance },
}: StepEditorProps & { timedStep: TimedStep }): ReactElement {
  const { createId } = useServices();
  const { refusalMessage, removeFromDraft } = useStepRemoval(draft, step);
  const { dish } = draft;
  const hasStarted = draft.startedStepIds.has(step.id);
  const fields = getEditableFields(step).filter((field) => !hasStarted || (field !== 'phase' && field !== 'location'));
  const canReset = isStepEdited(dish, step);
  const canRemove = !hasStarted && !refusalMessage;

  return (
    <StepSheet
      controller={controller}
      title={fields.includes('title') ? 'Edit step' : step.title}
      submitLabel="Update step"
      initialValues={{ ...step, durationMin: getPlannedDurationMin(step, appliance) }}
      editableFields={fields}
      helpers={helpers}
      hasRawMeat={isMeatRaw(dish, step.id) && dish.method === 'standard'}
      onSubmit={(_values, changes) => draft.tryEdit(updateStep(dish, step.id, changes, createId))}
    >
      {(canReset || canRemove) && (
        <HStack isWrapping>
          {canReset && (
            <Button
              label="Reset to the recipe"
              icon="undo"
              variant="outline"
              size="small"
              isFlexible
              onPress={() => controller.close(() => draft.applyEdit(resetStep(dish, step.id), 'Reset to the recipe'))}
            />
          )}
          {canRemove && (
            <Button
              label="Remove step"
              icon="trash"
              variant="danger"
              size="small"
              isFlexible
              onPress={() => controller.close(removeFromDraft)}
            />
          )}
        </HStack>
      )}
    </StepSheet>
  );
}

export function StepActionsSheet({
  controller,
  draft,
  step,
}: Omit<StepEditorProps, 'helpers'> & { step: Step }): ReactElement {
  const { createId } = useServices();
  const { refusalMessage, removeFromDraft } = useStepRemoval(draft, step);

  function buildMove(direction: -1 | 1): { isDisabled: boolean; onPress(): void } {
    const movedDish = moveStep(draft.dish, step.id, direction, createId);
    return {
      isDisabled: !movedDish || draft.findRefusal(movedDish) !== null,
      onPress: () => movedDish && draft.applyEdit(movedDish),
    };
  }

  return (
    <ActionMenuSheet
      controller={controller}
      title={step.title}
      actions={[
        { label: 'Move up', icon: 'arrowUp', ...buildMove(-1) },
        { label: 'Move down', icon: 'arrowDown', ...buildMove(1) },
        {
          label: 'Remove step',
          subtitle: refusalMessage,
          icon: 'trash',
          isDestructive: true,
          isDisabled: Boolean(refusalMessage),
          onPress: removeFromDraft,
        },
      ]}
    />
  );
}
