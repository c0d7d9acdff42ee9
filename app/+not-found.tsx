import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/navigation/missing-screen';

export default function NotFoundRoute(): ReactElement {
  return <MissingScreen title="Nothing’s cooking here" message="That link doesn’t lead anywhere in Ovenbell." />;
}
