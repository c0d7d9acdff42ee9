import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { KeepDishSwitch } from '@/components/editing/keep-dish-switch';
import { RemoveStartedDishSheet } from '@/components/editing/remove-started-dish-sheet';
import { StartTime } from '@/components/editing/start-time';
import { FORM_DEFAULTS, useAppForm } from '@/components/form';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { DiscardEditsSheet } from '@/components/sheets';
import { useDinnerAppliances } from '@/hooks/use-dinner-appliances';
import { useDishDraft } from '@/hooks/use-dish-draft';
import { useDishExit } from '@/hooks/use-dish-exit';
import { useSavedDishes } from '@/hooks/use-saved-dishes';
import { useServices } from '@/hooks/use-services';
import { useSheet } from '@/hooks/use-sheet';
import { configureDish, getDishCapabilities } from '@/lib/catalog';
import { findSavedDish, hasDishStarted, isCustomDish, isMenuEditable, layOutDraft, setDishName } from '@/lib/editing';
import { createNumberSchema, createTextSchema } from '@/lib/input';
import { getDishName, MAX_NAME_LENGTH, WEIGHT_RANGE_LB, type Dish } from '@/lib/model';

import { FixBanner } from './fix-banner';
import { IngredientsSection } from './ingredients-section';
import { OptionsSection } from './options-section';
import { RoastSection } from './roast-section';
import { StepsSection } from './steps-section';

const nameSchema = createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Give the dish a name.' });
const weightSchema = createNumberSchema({ range: WEIGHT_RANGE_LB, unit: 'lb' });

function toFormValues(dish: Dish): { name: string; weight: string } {
  return { name: getDishName(dish), weight: String(dish.weightLb ?? '') };
}

export function DishEditor({ dinner, plan, initialDish }: DinnerScreenProps & { initialDish: Dish }): ReactElement {
  const { createId } = useServices();
  const { savedDishes } = useSavedDishes();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const removeSheet = useSheet();
  const draft = useDishDraft(dinner, plan, initialDish);
  const { dish } = draft;
  const timedSteps = layOutDraft(dinner, dish, useDinnerAppliances(dinner));
  const firstStep = timedSteps.find(({ step }) => step.phase === 'servingDay') ?? timedSteps[0];
  const isEditable = isMenuEditable(dinner);
  const isNew = !draft.storedDish;

  const [keepChoice, setKeepChoice] = useState<boolean>();
  const hasSavedNamesake = findSavedDish(savedDishes, dish.name) !== undefined;
  const keepsDish = isCustomDish(dish) && (keepChoice ?? (isNew && !hasSavedNamesake));

  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: toFormValues(initialDish),
    onSubmit: (): void => saveDish(),
  });
  const isFormDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const hasUnsavedEdits = draft.isChanged || isFormDirty || keepChoice === true;
  const { guard, saveDish, deleteDish } = useDishExit(dinner, draft, { hasUnsavedEdits, keepsDish });

  // Valid text goes into the draft as it is typed, so that the steps below follow it.
  function handleNameChange({ value }: { value: string }): void {
    const { data: name } = nameSchema.safeParse(value);
    if (name !== undefined) draft.applyEdit(setDishName(dish, name, createId));
  }

  function handleWeightChange({ value }: { value: string }): void {
    const { data: weightLb } = weightSchema.safeParse(value);
    if (weightLb !== undefined) draft.applyEdit(configureDish(dish, { weightLb }));
  }

  function replaceDish(nextDish: Dish): void {
    if (draft.applyEdit(nextDish).status === 'refused') return;
    const { name, weight } = toFormValues(nextDish);
    form.setFieldValue('name', name, { dontRunListeners: true });
    form.setFieldValue('weight', weight, { dontRunListeners: true });
  }

  const weightField = (
    <form.AppField name="weight" validators={{ onDynamic: weightSchema }} listeners={{ onChange: handleWeightChange }}>
      {(field) => <field.NumberField label={(dish.roastCount ?? 1) > 1 ? 'Weight of each' : 'Weight'} unit="lb" />}
    </form.AppField>
  );
  const handleRemove = hasDishStarted(dish, draft.startedStepIds) ? () => removeSheet.open() : deleteDish;
  const footer = isEditable && (
    <>
      {firstStep && <StartTime label="This dish starts" time={firstStep.start} serveAt={dinner.serveAt} />}
      <Button label="Save dish" icon="check" isFlexible onPress={() => void form.handleSubmit()} />
    </>
  );

  return (
    <Screen
      title={getDishName(dish) || 'New dish'}
      backHref={`/dinner/${dinner.id}`}
      scrollRef={scrollRef}
      actions={
        isEditable && !isNew && <IconButton icon="trash" accessibilityLabel="Remove from menu" onPress={handleRemove} />
      }
      footer={footer}
    >
      {isEditable && (
        <>
          <FixBanner draft={draft} />
          <form.AppField name="name" validators={{ onDynamic: nameSchema }} listeners={{ onChange: handleNameChange }}>
            {(field) => <field.TextField label="Name" placeholder="What’s it called?" returnKeyType="done" />}
          </form.AppField>
          {getDishCapabilities(dish).hasWeight && (
            <RoastSection
              draft={draft}
              guests={dinner.guests}
              timedSteps={timedSteps}
              weightField={weightField}
              onReplaceDish={replaceDish}
            />
          )}
          <OptionsSection dinner={dinner} draft={draft} onReplaceDish={replaceDish} />
        </>
      )}
      <StepsSection dinner={dinner} draft={draft} timedSteps={timedSteps} scrollRef={scrollRef} />
      <IngredientsSection dinner={dinner} draft={draft} />
      {isEditable && isCustomDish(dish) && (
        <KeepDishSwitch hasSavedNamesake={hasSavedNamesake} value={keepsDish} onChange={setKeepChoice} />
      )}
      <RemoveStartedDishSheet controller={removeSheet} dish={dish} onConfirm={deleteDish} />
      <DiscardEditsSheet guard={guard} />
    </Screen>
  );
}
