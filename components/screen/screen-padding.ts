import { createContext, use } from 'react';

type ScreenPadding = { paddingTop: number; paddingBottom: number; paddingLeft: number; paddingRight: number };

export const ScreenPaddingContext = createContext<ScreenPadding | null>(null);

/** The padding that keeps a custom body clear of the header, safe areas, tab bar and floating action. */
export function useScreenPadding(): ScreenPadding {
  const padding = use(ScreenPaddingContext);
  if (!padding) throw new Error('useScreenPadding must be called in a descendant of Screen.');
  return padding;
}
