import type { ReactElement } from 'react';

import { DayBeforeScreen } from '@/components/day-before/day-before-screen';
import { DinnerRoute } from '@/components/dinner-route';

export default function DayBeforeRoute(): ReactElement {
  return <DinnerRoute screen={DayBeforeScreen} />;
}
