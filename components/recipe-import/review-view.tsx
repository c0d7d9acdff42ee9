import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { MeatOptionRow } from '@/components/dish-editor/meat-row';
import { KeepDishSwitch } from '@/components/editing/keep-dish-switch';
import { FORM_DEFAULTS, useAppForm } from '@/components/form';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/sheets';
import { Stepper } from '@/components/stepper';
import { useConfirmImport } from '@/hooks/use-confirm-import';
import { useRecipeReview } from '@/hooks/use-recipe-review';
import { useSavedDishes } from '@/hooks/use-saved-dishes';
import { useSheet } from '@/hooks/use-sheet';
import type { UnsavedEditsGuard } from '@/hooks/use-unsaved-edits-guard';
import { findSavedDish } from '@/lib/editing';
import { createNumberSchema, createTextSchema } from '@/lib/input';
import { GUEST_RANGE, MAX_NAME_LENGTH, WEIGHT_RANGE_LB, type Dinner } from '@/lib/model';
import { isStepIncomplete, setDraftWeight, type RecipeDraft } from '@/lib/recipe-import';

import { ReviewIngredients } from './review-ingredients';
import { ReviewSteps } from './review-steps';
import { ReviewSummary } from './review-summary';

const nameSchema = createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Give the dish a name.' });
const weightSchema = createNumberSchema({ range: WEIGHT_RANGE_LB, unit: 'lb' });

type ReviewViewProps = { dinner: Dinner; initialDraft: RecipeDraft; guard: UnsavedEditsGuard; onStartOver: () => void };

export function ReviewView({ dinner, initialDraft, guard, onStartOver }: ReviewViewProps): ReactElement {
  const review = useRecipeReview(initialDraft);
  const { draft, editDraft, stepSheet } = review;
  const confirmImport = useConfirmImport(dinner, guard);
  const startOverSheet = useSheet();
  const [keepChoice, setKeepChoice] = useState<boolean>();
  const hasSavedNamesake = findSavedDish(useSavedDishes().savedDishes, draft.name) !== undefined;
  const keepsDish = keepChoice ?? !hasSavedNamesake;

  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: { name: initialDraft.name, weight: String(initialDraft.weightLb ?? '') },
    onSubmit({ value }) {
      const incompleteStep = draft.steps.find(isStepIncomplete);
      if (incompleteStep) stepSheet.open(incompleteStep);
      else confirmImport({ ...draft, name: nameSchema.parse(value.name) }, { keepsDish });
    },
  });

  // Text goes into the draft as it is typed, so that the steps below follow it.
  function handleNameChange({ value }: { value: string }): void {
    editDraft((current) => ({ ...current, name: value }));
  }

  function handleWeightChange({ value }: { value: string }): void {
    editDraft((current) => setDraftWeight(current, weightSchema.safeParse(value).data));
  }

  const footer = (
    <>
      <Button label="Start over" isFlexible variant="outline" onPress={() => startOverSheet.open()} />
      <Button label="Confirm" icon="check" isFlexible onPress={() => void form.handleSubmit()} />
    </>
  );

  return (
    <Screen title="Review recipe" backHref={`/dinner/${dinner.id}`} footer={footer}>
      <ReviewSummary review={review} />
      <form.AppField name="name" validators={{ onDynamic: nameSchema }} listeners={{ onChange: handleNameChange }}>
        {(field) => <field.TextField label="Name" placeholder="What do you call it?" returnKeyType="done" />}
      </form.AppField>
      {draft.steps.some((step) => step.weightRule) && (
        <form.AppField
          name="weight"
          validators={{ onDynamic: weightSchema }}
          listeners={{ onChange: handleWeightChange }}
        >
          {(field) => <field.NumberField label="Weight" unit="lb" hint="The recipe gives its time by the pound." />}
        </form.AppField>
      )}
      <RowGroup>
        <ListRow
          icon="users"
          title="Serves"
          subtitle={draft.isYieldGuessed ? 'A guess' : 'As written'}
          action={
            <Stepper
              label="servings"
              value={draft.baseGuests}
              range={GUEST_RANGE}
              onChange={(baseGuests) => editDraft((current) => ({ ...current, baseGuests, isYieldGuessed: false }))}
            />
          }
        />
        <MeatOptionRow
          kind={draft.meatKind}
          onSelect={(meatKind) => editDraft((current) => ({ ...current, meatKind }))}
        />
      </RowGroup>
      <ReviewSteps review={review} />
      <ReviewIngredients review={review} />
      <KeepDishSwitch hasSavedNamesake={hasSavedNamesake} value={keepsDish} onChange={setKeepChoice} />
      <ConfirmSheet
        controller={startOverSheet}
        title="Start over?"
        message="You’ll go back to your link or text. Changes made here will be lost."
        confirmLabel="Discard and go back"
        cancelLabel="Keep reviewing"
        isDestructive
        onConfirm={onStartOver}
      />
    </Screen>
  );
}
