import plur from 'plur';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import { SwitchRow } from '@/components/toggle-rows';
import { useSavedDishes } from '@/hooks/use-saved-dishes';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useUpdateSettings } from '@/hooks/use-update-settings';

import { SavedDishesSheet } from './saved-dishes-sheet';

export function CookingSection(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const savedCount = useSavedDishes().savedDishes.length;
  const savedSheet = useSheet();

  return (
    <Section title="Cooking">
      <RowGroup>
        <SwitchRow
          icon="tip"
          title="Tips"
          subtitle="Short hints on the key steps"
          value={settings.showsTips}
          onChange={(showsTips) => updateSettings({ showsTips })}
        />
        {savedCount > 0 && (
          <ListRow
            icon="bookmark"
            title="Saved dishes"
            subtitle={`${savedCount} ${plur('dish', savedCount)} of your own`}
            onPress={() => savedSheet.open()}
          />
        )}
      </RowGroup>
      {savedSheet.isVisible && <SavedDishesSheet controller={savedSheet} />}
    </Section>
  );
}
