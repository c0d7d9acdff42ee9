import type { ReactElement } from 'react';

import { CookScreen } from '@/components/cook/cook-screen';
import { DinnerRoute } from '@/components/dinner-route';

export default function CookRoute(): ReactElement {
  return <DinnerRoute screen={CookScreen} />;
}
