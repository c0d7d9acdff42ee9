import { fireEvent, screen } from '@testing-library/react-native';

import { settleApp } from './render-app';

/** Presses the button with accessible name `name` and waits for the app to react. */
export function pressButton(name: string | RegExp): Promise<void> {
  return settleApp(() => fireEvent.press(screen.getByRole('button', { name })));
}
