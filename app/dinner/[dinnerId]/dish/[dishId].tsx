import type { ReactElement } from 'react';

import { DinnerRoute } from '@/components/dinner-route';
import { DishEditorScreen } from '@/components/dish-editor/dish-editor-screen';

export default function DishEditorRoute(): ReactElement {
  return <DinnerRoute screen={DishEditorScreen} />;
}
