import { createLiveActivity, createWidget } from 'expo-widgets';

import { getLiveActivityContent, getWidgetEntries, type Snapshot } from '@/lib/snapshot';
import { CookingActivity } from '@/widgets/cooking-activity';
import { NextStepWidget } from '@/widgets/next-step-widget';
import { WIDGET_COLORS } from '@/widgets/widget-colors';

import { createLiveActivityUpdater } from './live-activity';

// The name must equal the one in the expo-widgets entry of app.config.ts.
const widget = createWidget('NextStepWidget', NextStepWidget);
const updateLiveActivity = createLiveActivityUpdater(createLiveActivity('CookingActivity', CookingActivity));

export async function publishToWidgetKit(snapshot: Snapshot): Promise<void> {
  const now = Date.now();
  widget.updateTimeline(
    getWidgetEntries(snapshot).map(({ startAt, card }) => ({
      date: new Date(startAt === 0 ? now : startAt),
      props: { card, colors: WIDGET_COLORS },
    }))
  );
  await updateLiveActivity(getLiveActivityContent(snapshot), now);
}
