import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export default function TemplatesRoute(): ReactElement {
  return (
    <Screen title="Templates" icon="templates">
      {null}
    </Screen>
  );
}
