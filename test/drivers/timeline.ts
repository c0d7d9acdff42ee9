import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AlarmReadinessSheet } from '@/components/alarms/alarm-readiness-sheet';
import type { Dinner } from '@/lib/model';

import { renderApp, type RenderedApp } from '../render-app';
import type { TestSetup } from '../start-app';
import { pressButton } from './controls';

export const TABLET_SIZE = { width: 1180, height: 820 };

type TimelineSetup = TestSetup & { url?: string; windowSize?: typeof TABLET_SIZE };

/** Opens the Timeline of `dinner`, unlocked and on a phone unless `setup` says otherwise. */
export function renderTimeline(dinner: Dinner, { windowSize, ...setup }: TimelineSetup = {}): Promise<RenderedApp> {
  if (windowSize) Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } });
  return renderApp({ url: `/dinner/${dinner.id}/timeline`, dinners: [dinner], isUnlocked: true, ...setup });
}

/** The accessible names of the rendered steps, each of which starts with its time. */
export function listStepLabels(): string[] {
  return screen.queryAllByLabelText(/^\d+:\d\d [AP]M, /).map((row) => row.props.accessibilityLabel);
}

/** Presses the readiness sheet's button, which shares its name with the one on the screen behind it. */
export function confirmAlarmReadiness(): Promise<void> {
  return pressButton('Start cooking', within(screen.UNSAFE_getByType(AlarmReadinessSheet)));
}
