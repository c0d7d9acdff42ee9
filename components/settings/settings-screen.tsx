import type { ReactElement } from 'react';

import { AlarmSoundSection } from '@/components/alarms/alarm-sound-section';
import { Screen } from '@/components/screen';
import { UnlockSection } from '@/components/unlock/unlock-section';

import { AboutSection } from './about-section';
import { CookingSection } from './cooking-section';
import { KitchenSection } from './kitchen-section';
import { ThemeSection } from './theme-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" icon="settings">
      <KitchenSection />
      <ThemeSection />
      <AlarmSoundSection />
      <CookingSection />
      <UnlockSection />
      <AboutSection />
    </Screen>
  );
}
