import plur from 'plur';
import type { ReactElement } from 'react';

import { HelperSheet } from '@/components/editing/helper-sheet';
import { PaidRow } from '@/components/editing/paid-row';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useSheet } from '@/hooks/use-sheet';
import { countAssignedSteps } from '@/lib/editing';
import type { Dinner, Helper } from '@/lib/model';

function describeWorkload(dinner: Dinner, helper: Helper): string {
  const stepCount = countAssignedSteps(dinner, helper.id);
  return stepCount === 0 ? 'No steps yet. Open a dish to hand it over.' : `${stepCount} ${plur('step', stepCount)}`;
}

export function HelpersSection({ dinner }: { dinner: Dinner }): ReactElement {
  const { runIfUnlocked } = useFeatureGate();
  const helperSheet = useSheet<Helper | undefined>();
  return (
    <Section title="Helpers">
      <RowGroup>
        {dinner.helpers.map((helper) => (
          <ListRow
            key={helper.id}
            icon="user"
            title={helper.displayName}
            subtitle={describeWorkload(dinner, helper)}
            badge={helper.deviceRecordId ? { icon: 'phone', tone: 'success', label: 'Joined' } : undefined}
            onPress={() => helperSheet.open(helper)}
          />
        ))}
        <PaidRow
          feature="helpers"
          icon="addUser"
          title="Add a helper"
          subtitle={dinner.helpers.length === 0 ? 'Hand over a dish or a step' : undefined}
          onPress={() => runIfUnlocked('helpers', () => helperSheet.open(undefined))}
        />
      </RowGroup>
      {helperSheet.isVisible && <HelperSheet controller={helperSheet} dinner={dinner} helper={helperSheet.value} />}
    </Section>
  );
}
