import type { ReactElement } from 'react';

import { DinnerRoute } from '@/components/dinner-route';
import { ShoppingScreen } from '@/components/shopping/shopping-screen';

export default function ShoppingRoute(): ReactElement {
  return <DinnerRoute screen={ShoppingScreen} />;
}
