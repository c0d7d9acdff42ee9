import type { ReactElement } from 'react';

import { Badge } from '@/components/badge';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import { Sheet } from '@/components/sheets';
import { RadioRow } from '@/components/toggle-rows';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useMenuEdits } from '@/hooks/use-menu-edits';
import { useSheet } from '@/hooks/use-sheet';
import { assignDish, getDishAssignment } from '@/lib/editing';
import { getDishName, type Dinner, type Dish } from '@/lib/model';

const HOST = { id: undefined, displayName: 'You' };

function isAssignedTo(dish: Dish, helperId: string | undefined): boolean {
  const assignment = getDishAssignment(dish);
  return assignment.kind === 'single' && assignment.helperId === helperId;
}

/** Hands over whole dishes. Single steps are handed over in the Dish Editor. */
export function AssignmentsSection({ dinner }: { dinner: Dinner }): ReactElement {
  const { editMenu } = useMenuEdits(dinner.id);
  const isCompact = useIsCompactLayout();
  const sheet = useSheet<string>();
  const people = [HOST, ...dinner.helpers];
  const selectedDish = dinner.dishes.find(({ id }) => id === sheet.value);

  function assignSelectedDish(helperId: string | undefined): void {
    editMenu((current) => ({
      ...current,
      dishes: current.dishes.map((dish) => (dish.id === sheet.value ? assignDish(dish, helperId) : dish)),
    }));
    sheet.close();
  }

  return (
    <Section title="Who makes what">
      <RowGroup>
        {dinner.dishes.map((dish) => {
          const person = people.find(({ id }) => isAssignedTo(dish, id));
          const personName = person?.displayName ?? 'Shared';
          return (
            <ListRow
              key={dish.id}
              dishIcon={dish.icon}
              title={getDishName(dish)}
              accessibilityLabel={`${getDishName(dish)}, ${personName}`}
              subtitle={isCompact ? personName : undefined}
              trailing={!isCompact && <Badge label={personName} tone={person === HOST ? 'neutral' : 'info'} />}
              onPress={() => sheet.open(dish.id)}
            />
          );
        })}
      </RowGroup>
      {selectedDish && (
        <Sheet controller={sheet} title={`Who makes the ${selectedDish.shortName}?`}>
          <RowGroup>
            {people.map(({ id, displayName }) => (
              <RadioRow
                key={id ?? 'host'}
                icon="user"
                title={displayName}
                isSelected={isAssignedTo(selectedDish, id)}
                onPress={() => assignSelectedDish(id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Section>
  );
}
