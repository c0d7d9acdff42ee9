import { fireEvent, screen } from '@testing-library/react-native';

import { settleApp } from '../render-app';

type Name = string | RegExp;

/** Presses the only button with accessible name `name` in `container` and waits for the app to react. */
export function pressButton(name: Name, container: Pick<typeof screen, 'getByRole'> = screen): Promise<void> {
  return settleApp(() => fireEvent.press(container.getByRole('button', { name })));
}

export function pressRadio(name: Name): Promise<void> {
  return settleApp(() => fireEvent.press(screen.getByRole('radio', { name })));
}

/** Presses the last match, which is the one in the topmost sheet. */
export function pressTopmostControl(role: string, name: Name): Promise<void> {
  return settleApp(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!));
}

export async function pressTopmostButtons(...names: Name[]): Promise<void> {
  for (const name of names) await pressTopmostControl('button', name);
}

export function typeText(label: string, text: string): Promise<void> {
  return settleApp(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Confirms `time` in the open date and time picker, which is inline on iOS and one dialog per mode on Android. */
export async function pickTime(time: number): Promise<void> {
  await settleApp(() => fireEvent(screen.getByTestId('date-time-picker'), 'change', time));
  if (screen.queryByRole('button', { name: 'Done' })) await pressTopmostButtons('Done');
  else if (screen.queryByTestId('date-time-picker')) await pickTime(time);
}

export function buyUnlock(): Promise<void> {
  return pressTopmostButtons(/^Unlock for/, 'Continue');
}
