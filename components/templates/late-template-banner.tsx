import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useNow } from '@/hooks/use-now';
import type { TemplatePreview } from '@/lib/dinner-list';
import { findLateStart } from '@/lib/fixes';

/** Renders nothing while the serving time leaves time for the first step. */
export function LateTemplateBanner({ dinner, plan }: TemplatePreview): ReactElement | null {
  const lateStart = findLateStart(dinner, plan, useNow('minute'));
  if (!lateStart) return null;

  return lateStart.missedThawDishIds.length > 0 ? (
    <Banner
      tone="warning"
      icon="snowflake"
      title="Too late to thaw in the fridge"
      message="You can still use this menu. Choose a fresh turkey, or let the timeline plan a quicker thaw."
    />
  ) : (
    <Banner
      tone="warning"
      title="The first step has already passed"
      message="Pick a later time, or use this menu and the timeline will show you how to catch up."
    />
  );
}
