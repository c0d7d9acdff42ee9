import type { ReactElement } from 'react';

import { APPLIANCE_ICONS } from '@/components/icon';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { getDishCapabilities } from '@/lib/catalog';
import { createAppliance, moveDishToAppliance, type AddableApplianceKind } from '@/lib/editing';
import { findApplianceChangeFeature } from '@/lib/entitlement';
import { DEFAULT_STOVETOP, MAX_OVEN_COUNT, type Appliance, type ApplianceKind } from '@/lib/model';

import { OptionRow, type Option } from './option-row';

const ADD_LABELS: Record<AddableApplianceKind, string> = {
  oven: 'Another oven',
  airFryer: 'Air fryer',
  microwave: 'Microwave',
};

/** Offers the kitchen's appliances that suit the dish, and the suitable ones that it could still get. */
export function ApplianceRow({ draft }: { draft: DishDraft }): ReactElement {
  const { createId } = useServices();
  const { appliances } = useSettings();
  const updateSettings = useUpdateSettings();
  const { dish } = draft;

  function addAppliance(kind: AddableApplianceKind): void {
    const appliance = createAppliance(kind, appliances, createId);
    const { status } = updateSettings({ appliances: [...appliances, appliance] });
    if (status === 'saved') draft.applyEdit(moveDishToAppliance(dish, appliance));
  }

  function buildOption(appliance: Appliance, isSelected: boolean): Option {
    const onSelect = (): void => void draft.applyEdit(moveDishToAppliance(dish, appliance));
    return { key: appliance.id, title: appliance.name, icon: APPLIANCE_ICONS[appliance.kind], isSelected, onSelect };
  }

  function listOptions(kind: ApplianceKind): Option[] {
    if (kind === 'stovetop') return [buildOption(DEFAULT_STOVETOP, dish.applianceKind === kind)];
    const ownAppliances = appliances.filter((appliance) => appliance.kind === kind);
    const usedAppliance = ownAppliances.find(({ id }) => id === dish.applianceId) ?? ownAppliances[0];
    const options = ownAppliances.map((appliance) =>
      buildOption(appliance, dish.applianceKind === kind && appliance === usedAppliance)
    );
    if (ownAppliances.length >= (kind === 'oven' ? MAX_OVEN_COUNT : 1)) return options;
    const addOption: Option = {
      key: kind,
      title: ADD_LABELS[kind],
      subtitle: 'Adds it to your kitchen',
      icon: APPLIANCE_ICONS[kind],
      feature: findApplianceChangeFeature(appliances, [...appliances, createAppliance(kind, appliances, () => kind)]),
      onSelect: () => addAppliance(kind),
    };
    return [...options, addOption];
  }

  return (
    <OptionRow
      title="Appliance"
      icon={APPLIANCE_ICONS[dish.applianceKind]}
      options={getDishCapabilities(dish).applianceKinds.flatMap(listOptions)}
    />
  );
}
