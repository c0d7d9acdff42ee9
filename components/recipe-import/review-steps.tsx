import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { LowOvenBanner } from '@/components/dish-editor/low-oven-banner';
import { StepSheet } from '@/components/dish-editor/step-sheet';
import { AddButton } from '@/components/editing/add-button';
import { PhaseGroups } from '@/components/editing/phase-groups';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import type { RecipeReview } from '@/hooks/use-recipe-review';
import { useServices } from '@/hooks/use-services';
import { acceptEdit, isBelowMeatMinimum, STEP_PHASES } from '@/lib/editing';
import type { StepPhase } from '@/lib/model';
import {
  createBlankStep,
  listThermometerChecks,
  removeDraftStep,
  saveDraftStep,
  type DraftStep,
} from '@/lib/recipe-import';

import { DraftStepRow } from './draft-step-row';
import { SourceQuote } from './source-quote';

function DraftStepSheet({ review, step }: { review: RecipeReview; step: DraftStep }): ReactElement {
  const { draft, stepSheet, editDraft } = review;
  const isNew = draft.steps.every(({ id }) => id !== step.id);
  const removeStep = (): void => editDraft((current) => removeDraftStep(current, step.id), `Removed “${step.title}”`);
  return (
    <StepSheet
      controller={stepSheet}
      title={isNew ? 'Add a step' : 'Check this step'}
      submitLabel={isNew ? 'Add step' : 'Update step'}
      initialValues={step}
      hasRawMeat={draft.meatKind !== null}
      intro={step.sourceText && <SourceQuote text={step.sourceText} hasLabel />}
      onSubmit={(values) => acceptEdit(editDraft((current) => saveDraftStep(current, step.id, values)))}
    >
      {!isNew && (
        <Button
          label="Remove step"
          icon="trash"
          variant="danger"
          size="small"
          onPress={() => stepSheet.close(removeStep)}
        />
      )}
    </StepSheet>
  );
}

export function ReviewSteps({ review }: { review: RecipeReview }): ReactElement {
  const { createId } = useServices();
  const { draft, stepSheet } = review;
  const checks = listThermometerChecks(draft);
  const phases = STEP_PHASES.filter((phase) => draft.steps.some((step) => step.phase === phase));
  const hasCoolOven = draft.meatKind !== null && draft.steps.some(({ tempF }) => isBelowMeatMinimum(tempF));

  function renderStep(step: DraftStep): ReactElement[] {
    const check = checks.find(({ afterStepId }) => afterStepId === step.id);
    const stepRow = <DraftStepRow key={step.id} step={step} onPress={() => stepSheet.open(step)} />;
    if (!check) return [stepRow];
    const title = `Check for ${check.targetTempF}°F`;
    return [
      stepRow,
      <ListRow
        key={`${step.id}.check`}
        icon="thermometer"
        tone="primary"
        title={title}
        subtitle="Added for food safety"
      />,
    ];
  }

  function renderSteps(phase: StepPhase): ReactElement {
    return <RowGroup>{draft.steps.filter((step) => step.phase === phase).flatMap(renderStep)}</RowGroup>;
  }

  return (
    <Section
      title="Steps"
      action={<AddButton label="Add step" onPress={() => stepSheet.open(createBlankStep(createId()))} />}
    >
      {hasCoolOven && <LowOvenBanner />}
      <PhaseGroups phases={phases} renderSteps={renderSteps} />
      {stepSheet.isVisible && stepSheet.value && <DraftStepSheet review={review} step={stepSheet.value} />}
    </Section>
  );
}
