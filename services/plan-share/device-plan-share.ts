import nativeCloud from '@/modules/ovenbell-cloud';

import { createId } from '../create-id';
import { createCloudKitPlanShare } from './cloud-kit-plan-share';
import type { PlanShare } from './plan-share';
import { unsupportedPlanShare } from './unsupported-plan-share';

export const devicePlanShare: PlanShare = nativeCloud
  ? createCloudKitPlanShare(nativeCloud, createId)
  : unsupportedPlanShare;
