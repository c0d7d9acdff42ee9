import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import * as z from 'zod/mini';

import { ChoiceChips } from '@/components/chip';
import { FormSheet } from '@/components/editing/form-sheet';
import { FieldLayout, FORM_DEFAULTS, useAppForm } from '@/components/form';
import { Note } from '@/components/note';
import { HStack } from '@/components/stack';
import { Stepper } from '@/components/stepper';
import { useApplianceActions } from '@/hooks/use-appliance-actions';
import { useSettings } from '@/hooks/use-settings';
import type { SheetController } from '@/hooks/use-sheet';
import {
  createApplianceNameSchema,
  describeDialExample,
  offsetSchema,
  omitAppliance,
  OVEN_TYPE_LABELS,
} from '@/lib/kitchen';
import { RACK_SLOT_RANGE, type Appliance, type OvenType } from '@/lib/model';
import { getCapacity } from '@/lib/scheduling';

import { DeleteApplianceButton } from './delete-appliance-button';

const OVEN_TYPE_OPTIONS = Object.entries(OVEN_TYPE_LABELS).map(([value, label]) => ({
  value: value as OvenType,
  label,
}));

const OVEN_TYPE_HINTS: Record<OvenType, string> = {
  conventional: 'Electric, with no fan. Recipes are written for this.',
  convection: 'A fan moves the air, so we lower the dial and shorten the times.',
  gas: 'Planned at the recipe’s own temperatures and times.',
};

type ApplianceSheetProps = { controller: SheetController; appliance: Appliance };

/** Edits `appliance`, or adds it if it is not in the settings. Mount it only while `controller.isVisible`. */
export function ApplianceSheet({ controller, appliance }: ApplianceSheetProps): ReactElement {
  const { appliances } = useSettings();
  const { saveAppliance } = useApplianceActions();
  // The index at opening, so that the sheet keeps its content while it closes after adding.
  const [index] = useState(() => appliances.findIndex(({ id }) => id === appliance.id));
  const [defaultValues] = useState({
    name: appliance.name,
    ovenType: appliance.ovenType ?? 'conventional',
    offsetF: appliance.offsetF > 0 ? `+${appliance.offsetF}` : String(appliance.offsetF),
    rackSlots: getCapacity(appliance),
  });
  const isOven = appliance.kind === 'oven';
  const schema = z.object({
    name: createApplianceNameSchema(omitAppliance(appliances, appliance)),
    ovenType: z.custom<OvenType>(),
    offsetF: offsetSchema,
    rackSlots: z.number(),
  });
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues,
    validators: { onDynamic: schema },
    onSubmit({ value }) {
      const { name, ...ovenSettings } = schema.parse(value);
      saveAppliance({ ...appliance, name, ...(isOven && ovenSettings) });
      controller.close();
    },
  });
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const { ovenType, offsetF, rackSlots } = useStore(form.store, (state) => state.values);
  const parsedOffset = offsetSchema.safeParse(offsetF);

  return (
    <FormSheet
      controller={controller}
      title={index < 0 ? 'Add to your kitchen' : appliance.name}
      submitLabel={index < 0 ? 'Add' : 'Save'}
      isDirty={isDirty}
      onSubmit={() => void form.handleSubmit()}
    >
      <form.AppField name="name">{(field) => <field.TextField label="Name" returnKeyType="done" />}</form.AppField>
      {isOven ? (
        <>
          <FieldLayout label="Type" hint={OVEN_TYPE_HINTS[ovenType]}>
            <ChoiceChips
              accessibilityLabel="Oven type"
              size="small"
              options={OVEN_TYPE_OPTIONS}
              value={ovenType}
              onChange={(value) => form.setFieldValue('ovenType', value)}
            />
          </FieldLayout>
          <form.AppField name="offsetF">
            {(field) => (
              <field.NumberField
                label="Offset"
                unit="°F"
                keypad="signed"
                hint="How far your oven runs hot or cool. Preheat to 350°F with a thermometer inside: if it reads 375, enter +25; if 340, enter -10."
              />
            )}
          </form.AppField>
          <Note icon="thermometer" color="accent">
            {parsedOffset.success
              ? describeDialExample({ ...appliance, ovenType, offsetF: parsedOffset.data })
              : 'Enter an offset to see the dial setting.'}
          </Note>
          <FieldLayout
            label="Rack slots"
            hint="Most ovens have 4. A casserole takes 1, a sheet pan or roast 2, a whole turkey 3."
          >
            <HStack>
              <Stepper
                label="rack slots"
                value={rackSlots}
                range={RACK_SLOT_RANGE}
                onChange={(value) => form.setFieldValue('rackSlots', value)}
              />
            </HStack>
          </FieldLayout>
        </>
      ) : (
        <Note>Open a dish to move it here. Dishes that suit it come with their own times.</Note>
      )}
      {index > 0 && <DeleteApplianceButton controller={controller} appliance={appliance} />}
    </FormSheet>
  );
}
