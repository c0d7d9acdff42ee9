import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import * as z from 'zod/mini';

import { createNumberSchema } from '@/lib/input';
import { GUEST_RANGE, WEIGHT_RANGE_LB } from '@/lib/model';
import { pressButton, typeText } from '@/test/drivers/controls';
import { renderInShell } from '@/test/render-in-shell';

import { Button } from '../button';
import { FORM_DEFAULTS, useAppForm } from '.';

const schema = z.object({
  guests: createNumberSchema({ range: GUEST_RANGE, isInteger: true }),
  weight: createNumberSchema({ range: WEIGHT_RANGE_LB, unit: 'lb' }),
});
const WEIGHT_ERROR = 'Enter a number from 0.5 to 30 lb.';

async function submitWeight(text: string) {
  const onSave = jest.fn();
  function Form() {
    const form = useAppForm({
      ...FORM_DEFAULTS,
      defaultValues: { guests: '8', weight: '' },
      validators: { onDynamic: schema },
      onSubmit: ({ value }) => onSave(schema.parse(value)),
    });
    return (
      <>
        <form.AppField name="guests">{(field) => <field.NumberField label="Guests" />}</form.AppField>
        <form.AppField name="weight">{(field) => <field.NumberField label="Weight" unit="lb" />}</form.AppField>
        <Button label="Save" onPress={() => void form.handleSubmit()} />
      </>
    );
  }
  await renderInShell({ index: Form });
  await typeText('Weight', text);
  await pressButton('Save');
  return onSave;
}

it('submits parsed numbers', async () => {
  expect(await submitWeight(' 16,5 ')).toHaveBeenCalledWith({ guests: 8, weight: 16.5 });
});

it('keeps rejected text and shows its error', async () => {
  expect(await submitWeight('160')).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('160');
  expect(screen.getByText(WEIGHT_ERROR)).toBeVisible();
});

it('focuses the first invalid field', async () => {
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  await submitWeight('160');
  expect(focus.mock.contexts.map((input) => input.props.accessibilityLabel)).toEqual(['Weight']);
});

it('clears the error as soon as the text is valid', async () => {
  await submitWeight('160');
  await typeText('Weight', '16');
  expect(screen.queryByText(WEIGHT_ERROR)).toBeNull();
});
