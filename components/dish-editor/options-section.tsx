import type { ReactElement } from 'react';

import { getRowLabel } from '@/components/editing/paid-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import { SwitchRow } from '@/components/toggle-rows';
import { LockBadge } from '@/components/unlock/lock-badge';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useNewDishOptions } from '@/hooks/use-new-dish-options';
import { CATALOG, configureDish, getDishCapabilities } from '@/lib/catalog';
import { changeDishType, hasDishStarted, isCustomDish } from '@/lib/editing';
import type { Dinner, Dish } from '@/lib/model';

import { ApplianceRow } from './appliance-row';
import { CourseRow } from './course-row';
import { IconRow } from './icon-row';
import { MeatRow } from './meat-row';
import { OptionRow, type Option } from './option-row';
import { PersonRow } from './person-row';

type OptionsSectionProps = {
  dinner: Dinner;
  draft: DishDraft;
  /** For an edit that also changes the name or the weight. */
  onReplaceDish: (dish: Dish) => void;
};

function DishTypeRow({ dinner, draft: { dish }, onReplaceDish }: OptionsSectionProps): ReactElement {
  const newDishOptions = useNewDishOptions(dinner);
  const options = CATALOG.filter((entry) => entry.category === dish.category).map(({ key, name, icon }): Option => ({
    key,
    title: name,
    dishIcon: icon,
    isSelected: key === dish.catalogKey,
    onSelect: () => onReplaceDish(changeDishType(dish, key, newDishOptions)),
  }));
  return <OptionRow title="Dish type" dishIcon={dish.icon} options={options} />;
}

function MakeAheadRow({ draft: { dish, applyEdit } }: { draft: DishDraft }): ReactElement {
  const { isLocked, runIfUnlocked } = useFeatureGate();
  const feature = dish.makeAhead ? null : 'makeAhead';
  const texts = {
    title: 'Make ahead',
    subtitle: getDishCapabilities(dish).canReheat ? 'The day before, then reheat' : 'The day before',
  };
  return (
    <SwitchRow
      {...texts}
      icon="moon"
      accessibilityLabel={getRowLabel(texts, isLocked(feature))}
      trailing={<LockBadge feature={feature} isCompact />}
      value={dish.makeAhead}
      onChange={(makeAhead) => runIfUnlocked(feature, () => applyEdit(configureDish(dish, { makeAhead })))}
    />
  );
}

export function OptionsSection({ dinner, draft, onReplaceDish }: OptionsSectionProps): ReactElement {
  const { dish } = draft;
  const isCustom = isCustomDish(dish);
  const { applianceKinds, canMakeAhead } = getDishCapabilities(dish);
  const hasApplianceChoice = isCustom
    ? dish.steps.some((step) => step.location === dish.applianceKind) && dish.applianceKind !== 'stovetop'
    : applianceKinds.some((kind) => kind !== 'stovetop');
  const hasStarted = hasDishStarted(dish, draft.startedStepIds);
  return (
    <Section title="Details">
      <RowGroup>
        {isCustom && <MeatRow draft={draft} />}
        {isCustom && <IconRow draft={draft} />}
        {!isCustom && !hasStarted && <DishTypeRow dinner={dinner} draft={draft} onReplaceDish={onReplaceDish} />}
        {hasApplianceChoice && <ApplianceRow draft={draft} />}
        {canMakeAhead && !hasStarted && <MakeAheadRow draft={draft} />}
        <CourseRow dinner={dinner} draft={draft} />
        {dish.steps.length > 0 && <PersonRow dinner={dinner} draft={draft} />}
      </RowGroup>
    </Section>
  );
}
