import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { MIN_MEAT_OVEN_TEMP_F } from '@/lib/editing';

export function LowOvenBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="thermometer"
      title="Too cool for raw meat"
      message={`Federal guidance is ${MIN_MEAT_OVEN_TEMP_F}°F or hotter. In a cooler oven, meat spends longer at temperatures where bacteria grow.`}
    />
  );
}
