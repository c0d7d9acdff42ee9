import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ChoiceChips } from '@/components/chip';
import { FormSheet } from '@/components/editing/form-sheet';
import { RefusalNote } from '@/components/editing/refusal-note';
import { FieldLayout, FORM_DEFAULTS, useAppForm } from '@/components/form';
import { LOCATION_ICONS } from '@/components/icon';
import { RowGroup } from '@/components/row-group';
import { HStack } from '@/components/stack';
import { Text } from '@/components/text';
import { SwitchRow } from '@/components/toggle-rows';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import type { SheetController } from '@/hooks/use-sheet';
import { hasTemperature, isBelowMeatMinimum, type EditResult, type StepValues } from '@/lib/editing';
import { parseNumber } from '@/lib/input';
import {
  STEP_DURATION_RANGE_MIN,
  STEP_TEMP_RANGE_F,
  THAW_RANGE_DAYS,
  type Helper,
  type StepLocation,
} from '@/lib/model';

import { LowOvenBanner } from './low-oven-banner';
import {
  describeRange,
  FIELD_VALIDATORS,
  getChanges,
  toFormValues,
  toStepValues,
  type InitialStepValues,
} from './step-form';
import { LOCATION_LABELS, PHASE_LABELS } from './step-labels';

const NUMBER_FIELD_MIN_WIDTH = 130;
const FREE_LOCATIONS: StepLocation[] = ['counter', 'stovetop', 'oven', 'fridge'];
const ALL_LOCATIONS: StepLocation[] = [...FREE_LOCATIONS, 'airFryer', 'microwave'];
const PHASE_OPTIONS = (['servingDay', 'dayBefore'] as const).map((value) => ({ value, label: PHASE_LABELS[value] }));

type StepSheetProps = {
  controller: SheetController;
  title: string;
  submitLabel: string;
  initialValues: InitialStepValues;
  /** Absent means every field. */
  editableFields?: (keyof StepValues)[];
  helpers?: Helper[];
  /** Warns about an oven below the federal minimum. */
  hasRawMeat?: boolean;
  /** Receives unclamped numbers. The sheet closes unless the edit is refused. */
  onSubmit: (values: StepValues, changes: Partial<StepValues>) => EditResult<unknown>;
  /** Precedes the fields. */
  intro?: ReactNode;
  /** Follows the fields, such as a button that removes the step. */
  children?: ReactNode;
};

/** Mount it only while `controller.isVisible`, so that each opening starts afresh. */
export function StepSheet({
  initialValues,
  editableFields,
  helpers = [],
  hasRawMeat,
  onSubmit,
  intro,
  children,
  ...sheetProps
}: StepSheetProps): ReactElement {
  const locations = useFeatureGate().isLocked('smallAppliances') ? FREE_LOCATIONS : ALL_LOCATIONS;
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const [defaultValues] = useState(() => toFormValues(initialValues));
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues,
    onSubmit({ value }) {
      const stepValues = toStepValues(value);
      const result = onSubmit(stepValues, getChanges(toStepValues(defaultValues), stepValues));
      if (result.status === 'refused') setRefusalMessage(result.message);
      else sheetProps.controller.close();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const canEdit = (field: keyof StepValues): boolean => editableFields?.includes(field) ?? true;
  const numberFieldStyle = { flexGrow: 1, flexBasis: NUMBER_FIELD_MIN_WIDTH * useWindowDimensions().fontScale };
  const isThaw = values.phase === 'thaw';
  const showsTemperature = canEdit('tempF') && hasTemperature(values.location);

  function changeLocation(location: StepLocation): void {
    form.setFieldValue('location', location);
    // A new step is hands-on or not as its location suggests, until the cook chooses.
    if (initialValues.title === '' && !form.getFieldMeta('passive')?.isDirty) {
      form.setFieldValue('passive', hasTemperature(location) || location === 'fridge', { dontUpdateMeta: true });
    }
  }

  return (
    <FormSheet {...sheetProps} isTall={canEdit('title')} isDirty={isDirty} onSubmit={() => void form.handleSubmit()}>
      <RefusalNote message={refusalMessage} />
      {intro}
      {canEdit('title') ? (
        <form.AppField name="title" validators={FIELD_VALIDATORS.title}>
          {(field) => (
            <field.TextField label="What to do" placeholder="Such as “Roast the squash”" returnKeyType="done" />
          )}
        </form.AppField>
      ) : (
        <Text color="textSecondary">{values.instruction}</Text>
      )}
      {canEdit('location') && (
        <FieldLayout label="Where">
          <ChoiceChips
            accessibilityLabel="Where"
            size="small"
            options={locations.map((value) => ({ value, label: LOCATION_LABELS[value], icon: LOCATION_ICONS[value] }))}
            value={values.location}
            onChange={changeLocation}
          />
        </FieldLayout>
      )}
      <HStack gap="md" align="flex-start" isWrapping>
        <form.AppField name="duration" validators={FIELD_VALIDATORS.number}>
          {(field) => (
            <field.NumberField
              label="Time"
              placeholder={isThaw ? 'Days' : 'Minutes'}
              unit={isThaw ? 'days' : 'min'}
              keypad={isThaw ? 'decimal' : 'integer'}
              hint={
                isThaw
                  ? describeRange(values.duration, THAW_RANGE_DAYS, ' days')
                  : describeRange(values.duration, STEP_DURATION_RANGE_MIN, ' min')
              }
              style={numberFieldStyle}
            />
          )}
        </form.AppField>
        {showsTemperature && (
          <form.AppField name="temperature" validators={FIELD_VALIDATORS.number}>
            {(field) => (
              <field.NumberField
                label="Temperature"
                unit="°F"
                keypad="integer"
                hint={describeRange(values.temperature, STEP_TEMP_RANGE_F, '°F')}
                style={numberFieldStyle}
              />
            )}
          </form.AppField>
        )}
      </HStack>
      {showsTemperature && hasRawMeat && isBelowMeatMinimum(parseNumber(values.temperature) ?? undefined) && (
        <LowOvenBanner />
      )}
      {canEdit('passive') && (
        <RowGroup>
          <SwitchRow
            icon="hand"
            title="Hands-on"
            subtitle="Keeps someone busy throughout"
            value={!values.passive}
            onChange={(isHandsOn) => form.setFieldValue('passive', !isHandsOn)}
          />
          <SwitchRow
            icon="pause"
            title="Pause point"
            subtitle="The dish can wait after this step"
            value={values.pausePoint}
            onChange={(pausePoint) => form.setFieldValue('pausePoint', pausePoint)}
          />
        </RowGroup>
      )}
      {canEdit('phase') && (
        <FieldLayout label="When">
          <ChoiceChips
            accessibilityLabel="When"
            size="small"
            options={PHASE_OPTIONS}
            value={values.phase}
            onChange={(phase) => form.setFieldValue('phase', phase)}
          />
        </FieldLayout>
      )}
      {helpers.length > 0 && (
        <FieldLayout label="Who">
          <ChoiceChips
            accessibilityLabel="Who"
            size="small"
            options={[
              { value: '', label: 'You' },
              ...helpers.map(({ id, displayName }) => ({ value: id, label: displayName })),
            ]}
            value={values.assigneeId}
            onChange={(assigneeId) => form.setFieldValue('assigneeId', assigneeId)}
          />
        </FieldLayout>
      )}
      {canEdit('instruction') && (
        <form.AppField name="instruction" validators={FIELD_VALIDATORS.instruction}>
          {(field) => <field.TextField label="Instructions" placeholder="Optional. Shown in Cook Mode." multiline />}
        </form.AppField>
      )}
      {children}
    </FormSheet>
  );
}
