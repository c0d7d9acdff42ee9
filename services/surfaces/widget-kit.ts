import type { Snapshot } from '@/lib/snapshot';

/** Android has no WidgetKit: the native module draws its widget and notification. See `widget-kit.ios.ts`. */
export async function publishToWidgetKit(_snapshot: Snapshot): Promise<void> {}
