import type { ReactElement } from 'react';

import { TemplatesScreen } from '@/components/templates/templates-screen';

export default function TemplatesRoute(): ReactElement {
  return <TemplatesScreen />;
}
