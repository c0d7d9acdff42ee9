import { useState } from 'react';

import type { Dinner, Plan, PlanStep } from '@/lib/model';
import { filterSteps, type Lane, listLanes, listPeople, MATCH_ALL, type Person, type StepFilter } from '@/lib/timeline';

export type StepFilterState = StepFilter & {
  lanes: Lane[];
  people: Person[];
  steps: PlanStep[];
  updateFilter(changes: Partial<StepFilter>): void;
};

/** A helper starts on their own steps. A chosen person or lane that is no longer on offer matches everything. */
export function useStepFilter(dinner: Dinner, plan: Plan): StepFilterState {
  const [choice, setChoice] = useState({ laneId: MATCH_ALL, personId: dinner.membership?.helperId ?? MATCH_ALL });
  const people = listPeople(dinner);
  const personId = people.find(({ id }) => id === choice.personId)?.id ?? MATCH_ALL;
  const lanes = listLanes(filterSteps(plan.steps, { laneId: MATCH_ALL, personId }));
  const laneId = lanes.find(({ id }) => id === choice.laneId)?.id ?? MATCH_ALL;
  return {
    laneId,
    personId,
    lanes,
    people,
    steps: filterSteps(plan.steps, { laneId, personId }),
    updateFilter: (changes) => setChoice({ ...choice, ...changes }),
  };
}
