import type { ReactElement, ReactNode } from 'react';

import { PHASE_LABELS } from '@/components/dish-editor/step-labels';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { VStack } from '@/components/stack';
import { Overline } from '@/components/text';
import type { StepPhase } from '@/lib/model';

type PhaseGroupsProps = { phases: StepPhase[]; renderSteps: (phase: StepPhase) => ReactNode };

/** The steps of a dish by day. The days are named only when some work precedes the serving day. */
export function PhaseGroups({ phases, renderSteps }: PhaseGroupsProps): ReactElement {
  if (phases.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="list"
          title="No steps yet"
          subtitle="Add them in order, each with its time. Every step gets an alarm."
        />
      </RowGroup>
    );
  }
  const hasEarlyPhase = phases.some((phase) => phase !== 'servingDay');
  return (
    <>
      {phases.map((phase) => (
        <VStack key={phase} gap="sm">
          {hasEarlyPhase && <Overline role="heading">{PHASE_LABELS[phase]}</Overline>}
          {renderSteps(phase)}
        </VStack>
      ))}
    </>
  );
}
