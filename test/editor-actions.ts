import { fireEvent, screen } from '@testing-library/react-native';

import type { Dinner, Dish } from '@/lib/model';
import { dinnersAtom } from '@/store/dinners';

import { renderApp, type RenderedApp, settleApp } from './render-app';
import type { TestSetup } from './start-app';

export function openMenuEditor(dinner: Dinner, setup: TestSetup = {}): Promise<RenderedApp> {
  return renderApp({ url: `/dinner/${dinner.id}`, dinners: [dinner], ...setup });
}

export function openDishEditor(dinner: Dinner, catalogKey: string, setup: TestSetup = {}): Promise<RenderedApp> {
  const dishId = dinner.dishes.find((dish) => dish.catalogKey === catalogKey)?.id;
  return renderApp({ url: `/dinner/${dinner.id}/dish/${dishId}`, dinners: [dinner], ...setup });
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await settleApp(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!));
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

export function typeText(label: string, text: string): Promise<void> {
  return settleApp(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function buyUnlock(): Promise<void> {
  return pressButtons(/^Unlock for/, 'Continue');
}

/** Confirms `time` in the open date and time picker, which is inline on iOS and one dialog per mode on Android. */
export async function pickTime(time: number): Promise<void> {
  await settleApp(() => fireEvent(screen.getByTestId('date-time-picker'), 'change', time));
  if (screen.queryByRole('button', { name: 'Done' })) await pressButtons('Done');
  else if (screen.queryByTestId('date-time-picker')) await pickTime(time);
}

export function getStoredDinner(app: RenderedApp): Dinner {
  return app.store.get(dinnersAtom)[0]!;
}

export function getStoredDish(app: RenderedApp, catalogKey: string): Dish | undefined {
  return getStoredDinner(app).dishes.find((dish) => dish.catalogKey === catalogKey);
}
