import type { ReactElement } from 'react';

import { PaidRow } from '@/components/editing/paid-row';
import { APPLIANCE_ICONS } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { createAppliance, type AddableApplianceKind } from '@/lib/editing';
import { findApplianceChangeFeature } from '@/lib/entitlement';
import { describeAppliance, getAddableKinds } from '@/lib/kitchen';
import type { Appliance } from '@/lib/model';

import { ApplianceSheet } from './appliance-sheet';

const ADD_LABELS: Record<AddableApplianceKind, string> = {
  oven: 'Add an oven',
  airFryer: 'Add an air fryer',
  microwave: 'Add a microwave',
};

export function KitchenSection(): ReactElement {
  const { appliances } = useSettings();
  const { createId } = useServices();
  const { runIfUnlocked } = useFeatureGate();
  const sheet = useSheet<Appliance>();
  const addableKinds = getAddableKinds(appliances);

  function renderAddRow(kind: AddableApplianceKind): ReactElement {
    const feature = findApplianceChangeFeature(appliances, [...appliances, { id: '', name: '', kind, offsetF: 0 }]);
    return (
      <PaidRow
        key={kind}
        title={ADD_LABELS[kind]}
        icon={APPLIANCE_ICONS[kind]}
        feature={feature}
        onPress={() => runIfUnlocked(feature, () => sheet.open(createAppliance(kind, appliances, createId)))}
      />
    );
  }

  return (
    <Section title="Your kitchen">
      <RowGroup>
        {appliances.map((appliance) => (
          <ListRow
            key={appliance.id}
            title={appliance.name}
            subtitle={describeAppliance(appliance)}
            icon={APPLIANCE_ICONS[appliance.kind]}
            tone="heat"
            onPress={() => sheet.open(appliance)}
          />
        ))}
      </RowGroup>
      {addableKinds.length > 0 && <RowGroup>{addableKinds.map(renderAddRow)}</RowGroup>}
      {sheet.isVisible && sheet.value && <ApplianceSheet controller={sheet} appliance={sheet.value} />}
    </Section>
  );
}
