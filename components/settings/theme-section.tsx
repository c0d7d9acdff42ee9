import type { ReactElement } from 'react';

import { ChoiceChips, type ChoiceOption } from '@/components/chip';
import { Section } from '@/components/section-heading';
import { HStack } from '@/components/stack';
import { useSettings } from '@/hooks/use-settings';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { SEASONS, type Settings } from '@/lib/model';

import { SeasonSwatch } from './season-swatch';

const APPEARANCE_OPTIONS: ChoiceOption<Settings['appearance']>[] = [
  { value: 'system', label: 'Automatic', icon: 'appearance' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function ThemeSection(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section title="Theme">
      <HStack role="radiogroup" aria-label="Season" align="stretch" isWrapping>
        {SEASONS.map((season) => (
          <SeasonSwatch
            key={season}
            season={season}
            isSelected={season === settings.season}
            onPress={() => updateSettings({ season })}
          />
        ))}
      </HStack>
      <ChoiceChips
        accessibilityLabel="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </Section>
  );
}
