import type { Dinner } from '@/lib/model';

import { renderApp, type RenderedApp } from '../render-app';
import type { TestSetup } from '../start-app';

export function openMenuEditor(dinner: Dinner, setup: TestSetup = {}): Promise<RenderedApp> {
  return renderApp({ url: `/dinner/${dinner.id}`, dinners: [dinner], ...setup });
}

export function openDishEditor(dinner: Dinner, catalogKey: string, setup: TestSetup = {}): Promise<RenderedApp> {
  const dishId = dinner.dishes.find((dish) => dish.catalogKey === catalogKey)?.id;
  return renderApp({ url: `/dinner/${dinner.id}/dish/${dishId}`, dinners: [dinner], ...setup });
}
