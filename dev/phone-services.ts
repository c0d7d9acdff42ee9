import type { Clock } from '@/services/clock';
import { createDeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

import { createBillingStandIn } from './stand-ins/billing';
import { createPlanShareStandIn } from './stand-ins/plan-share';

/** Keeps the real services, except for the clock and those that need a store or cloud account. */
export function createDevServices(clock: Clock): Services {
  return {
    ...createDeviceServices(),
    billing: createBillingStandIn(),
    clock,
    planShare: createPlanShareStandIn(),
  };
}
