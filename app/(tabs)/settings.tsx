import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export default function SettingsRoute(): ReactElement {
  return (
    <Screen title="Settings" icon="settings">
      {null}
    </Screen>
  );
}
