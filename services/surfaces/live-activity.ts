import type { LiveActivityFactory } from 'expo-widgets';

import { NEXT_URL, type LiveActivityContent } from '@/lib/snapshot';
import { HOUR_MS } from '@/lib/time';
import type { CookingActivityProps } from '@/widgets/cooking-activity';
import { WIDGET_COLORS } from '@/widgets/widget-colors';

/** iOS ends a Live Activity after 8 hours. Replacing it at this age leaves 7 hours or more after each use of the app. */
export const RESTART_AGE_MS = HOUR_MS;

type ActivityFactory = Pick<LiveActivityFactory<CookingActivityProps>, 'start' | 'getInstances'>;
type UpdateLiveActivity = (content: LiveActivityContent | null, now: number) => Promise<void>;

/** Returns a function that keeps exactly one activity displaying `content`, or none for `null`. */
export function createLiveActivityUpdater(factory: ActivityFactory): UpdateLiveActivity {
  // An activity of an earlier launch has an unknown age, so it is replaced.
  let startedAt = -Infinity;

  function tryStart(props: CookingActivityProps, now: number): boolean {
    try {
      factory.start(props, NEXT_URL, new Date(props.staleAt));
      startedAt = now;
      return true;
    } catch {
      // `start` throws in the background, and when the cook has turned Live Activities off.
      return false;
    }
  }

  return async (content, now) => {
    const activities = factory.getInstances();
    if (content) {
      const props = { ...content, colors: WIDGET_COLORS.dark };
      const needsStart = activities.length === 0 || now - startedAt >= RESTART_AGE_MS;
      const hasStarted = needsStart && tryStart(props, now);
      if (!hasStarted) {
        await Promise.all(activities.map((activity) => activity.update(props, new Date(props.staleAt))));
        return;
      }
    }
    await Promise.all(activities.map((activity) => activity.end('immediate')));
  };
}
