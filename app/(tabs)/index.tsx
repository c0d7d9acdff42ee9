import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export default function DinnersRoute(): ReactElement {
  return (
    <Screen title="Dinners" icon="dinner">
      {null}
    </Screen>
  );
}
