import plur from 'plur';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section-heading';
import { RadioRow } from '@/components/toggle-rows';
import { getDishName, type Dish, type Helper } from '@/lib/model';
import type { OpenedInvite } from '@/store/sharing/joining';

import { DinnerSummary } from './dinner-summary';

const MAX_NAMED_DISH_COUNT = 3;

function describeDishes(dishes: Dish[], helper: Helper): string {
  const names = dishes.filter(({ steps }) => steps.some((step) => step.assigneeId === helper.id)).map(getDishName);
  if (names.length === 0) return 'No steps yet';
  return names.length > MAX_NAMED_DISH_COUNT ? `${names.length} ${plur('dish', names.length)}` : names.join(', ');
}

type HelperPickerProps = { invite: OpenedInvite; onJoin: (helper: Helper) => void; onCancel: () => void };

export function HelperPicker({ invite, onJoin, onCancel }: HelperPickerProps): ReactElement {
  const { currentHelperId, plan } = invite;
  const { helpers, dishes } = plan.dinner;
  const [helperId, setHelperId] = useState(currentHelperId);
  const helper = helpers.find(({ id }) => id === helperId);
  const isUpdate = helper !== undefined && helperId === currentHelperId;

  return (
    <Screen
      title="Join a dinner"
      backHref="/"
      footer={
        <>
          <Button label="Cancel" variant="outline" isFlexible onPress={onCancel} />
          <Button
            label={isUpdate ? 'Update my plan' : 'Join dinner'}
            isFlexible
            isDisabled={!helper}
            onPress={() => helper && onJoin(helper)}
          />
        </>
      }
    >
      <DinnerSummary invite={invite} />
      <Section title="Who are you?">
        <RowGroup>
          {helpers.map((option) => (
            <RadioRow
              key={option.id}
              icon="user"
              title={option.displayName}
              subtitle={describeDishes(dishes, option)}
              isSelected={option.id === helperId}
              onPress={() => setHelperId(option.id)}
            />
          ))}
        </RowGroup>
        {helper?.deviceRecordId && !isUpdate ? (
          <Note icon="phone">{`${helper.displayName} has already joined on another phone. If that’s you, both will ring.`}</Note>
        ) : (
          <Note icon="info">Not on the list? Ask the host to add you.</Note>
        )}
      </Section>
    </Screen>
  );
}
