import type { ReactElement } from 'react';

import { DinnersScreen } from '@/components/dinners/dinners-screen';

export default function DinnersRoute(): ReactElement {
  return <DinnersScreen />;
}
