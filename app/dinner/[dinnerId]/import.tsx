import type { ReactElement } from 'react';

import { DinnerRoute } from '@/components/dinner-route';
import { ImportScreen } from '@/components/recipe-import/import-screen';

export default function ImportRoute(): ReactElement {
  return <DinnerRoute screen={ImportScreen} />;
}
