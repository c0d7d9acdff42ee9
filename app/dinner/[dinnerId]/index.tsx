import type { ReactElement } from 'react';

import { DinnerRoute } from '@/components/dinner-route';
import { MenuEditorScreen } from '@/components/menu-editor/menu-editor-screen';

export default function MenuEditorRoute(): ReactElement {
  return <DinnerRoute screen={MenuEditorScreen} />;
}
