import type { ReactElement } from 'react';

import { DinnerRoute } from '@/components/dinner-route';
import { TogetherScreen } from '@/components/together/together-screen';

export default function TogetherRoute(): ReactElement {
  return <DinnerRoute screen={TogetherScreen} />;
}
