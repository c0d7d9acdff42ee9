import type { ReactElement } from 'react';

import { DinnerRoute } from '@/components/dinner-route';
import { TimelineScreen } from '@/components/timeline/timeline-screen';

export default function TimelineRoute(): ReactElement {
  return <DinnerRoute screen={TimelineScreen} />;
}
