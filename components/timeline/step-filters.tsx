import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/chip';
import { EmptyView } from '@/components/empty-view';
import type { StepFilterState } from '@/hooks/use-step-filter';
import { MATCH_ALL } from '@/lib/timeline';

type FilterProps = { filter: StepFilterState };

export function LaneChips({ filter: { lanes, laneId, updateFilter } }: FilterProps): ReactElement | null {
  if (lanes.length < 2) return null;
  const hasOneOven = lanes.filter(({ location }) => location === 'oven').length === 1;
  const options = lanes.map(({ id, name, location }) => ({
    value: id,
    label: hasOneOven && location === 'oven' ? 'Oven' : name,
  }));
  return (
    <ChoiceChips
      accessibilityLabel="Appliance"
      size="small"
      options={[{ value: MATCH_ALL, label: 'All' }, ...options]}
      value={laneId}
      onChange={(value) => updateFilter({ laneId: value })}
    />
  );
}

export function PersonChips({ filter: { people, personId, updateFilter } }: FilterProps): ReactElement | null {
  if (people.length === 0) return null;
  const options = people.map(({ id, name }) => ({ value: id, label: name, icon: 'user' as const }));
  return (
    <ChoiceChips
      accessibilityLabel="Person"
      size="small"
      options={[{ value: MATCH_ALL, label: 'Everyone', icon: 'users' }, ...options]}
      value={personId}
      onChange={(value) => updateFilter({ personId: value })}
    />
  );
}

export function NoStepsView({ filter }: FilterProps): ReactElement {
  return (
    <EmptyView
      illustration="together"
      title="No steps yet"
      message="Nothing in this plan has been given to this cook."
      actions={[
        {
          label: 'Show all steps',
          variant: 'outline',
          onPress: () => filter.updateFilter({ laneId: MATCH_ALL, personId: MATCH_ALL }),
        },
      ]}
    />
  );
}
