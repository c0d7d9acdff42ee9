import type { ReactElement } from 'react';

import { DinnerRoute } from '@/components/dinner-route';
import { ShareScreen } from '@/components/share/share-screen';

export default function ShareRoute(): ReactElement {
  return <DinnerRoute screen={ShareScreen} />;
}
