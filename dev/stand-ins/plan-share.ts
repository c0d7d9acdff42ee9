import { nanoid } from 'nanoid/non-secure';

import { createListeners, type Listeners } from '@/services/listeners';
import type {
  PlanRecord,
  PlanShare,
  PlanShareResult,
  ShareFailure,
  ShareFailureReason,
} from '@/services/plan-share/plan-share';

const URL_PREFIX = 'https://www.icloud.com/share/';

type Zone = { plan: PlanRecord | null; progressPayloads: Map<string, string>; noticeCount: number };

/** The cloud that several phones share. */
export type CloudStandIn = {
  zones: Map<string, Zone>;
  planListeners: Listeners<[inviteId: string, plan: PlanRecord]>;
  /** Carries each write and each push. A test replaces it to drop, repeat or delay them. */
  transmit(deliver: () => void): void;
};

export type PlanShareStandInOptions = {
  isLiveSupported?: boolean;
  /** Every request of this phone fails with it. */
  failure?: ShareFailure | null;
  /** Plans that are already published, by invite id. */
  plans?: Record<string, PlanRecord>;
};

type PlanShareStandIn = PlanShare & {
  setFailure(reason: ShareFailureReason | null, retryAfterMs?: number): void;
  /** Acts as a tap on an invite outside the app. */
  tapInvite(url: string): void;
};

function getStandInInviteUrl(inviteId: string): string {
  return URL_PREFIX + inviteId;
}

export function createCloudStandIn(): CloudStandIn {
  return { zones: new Map(), planListeners: createListeners(), transmit: (deliver) => deliver() };
}

function createZone(plan: PlanRecord | null): Zone {
  return { plan, progressPayloads: new Map(), noticeCount: 0 };
}

/** One phone's connection to `cloud`. */
export function createPlanShareStandIn(
  options: PlanShareStandInOptions = {},
  cloud: CloudStandIn = createCloudStandIn()
): PlanShareStandIn {
  const { isLiveSupported = true, plans = {} } = options;
  const inviteListeners = createListeners<[url: string]>();
  let failure: ShareFailure | null = isLiveSupported
    ? (options.failure ?? null)
    : { status: 'failed', reason: 'unsupported' };
  for (const [inviteId, plan] of Object.entries(plans)) cloud.zones.set(inviteId, createZone(plan));

  async function accessZone<Value>(
    inviteId: string,
    access: (zone: Zone) => Value,
    missingReason: ShareFailureReason = 'ended'
  ): Promise<PlanShareResult<Value>> {
    if (failure) return failure;
    const zone = cloud.zones.get(inviteId);
    return zone ? { status: 'succeeded', value: access(zone) } : { status: 'failed', reason: missingReason };
  }

  function writeToZone(inviteId: string, write: (zone: Zone) => void): Promise<PlanShareResult> {
    return accessZone(inviteId, (zone) => void cloud.transmit(() => write(zone)));
  }

  return {
    isLiveSupported,
    async createInvite() {
      if (failure) return failure;
      const inviteId = nanoid();
      cloud.zones.set(inviteId, createZone(null));
      return { status: 'succeeded', value: { inviteId, url: getStandInInviteUrl(inviteId) } };
    },
    publish: ({ inviteId, notifiesHelpers, ...plan }) =>
      writeToZone(inviteId, (zone) => {
        zone.plan = plan;
        if (notifiesHelpers) zone.noticeCount += 1;
        cloud.transmit(() => cloud.planListeners.emit(inviteId, plan));
      }),
    stopSharing: (inviteId) => accessZone(inviteId, () => void cloud.zones.delete(inviteId)),
    join(url) {
      const inviteId = url.slice(URL_PREFIX.length);
      return accessZone(inviteId, () => inviteId, 'invalidInvite');
    },
    sendProgress: (inviteId, recordId, payload) =>
      writeToZone(inviteId, (zone) => zone.progressPayloads.set(recordId, payload)),
    leave: (inviteId) => accessZone(inviteId, () => undefined),
    fetchRecords: (inviteId) =>
      accessZone(inviteId, ({ plan, progressPayloads }) => ({
        plan,
        progressPayloads: [...progressPayloads.values()],
      })),
    subscribe: (inviteId, onPlan) =>
      cloud.planListeners.subscribe((publishedId, plan) => {
        if (publishedId === inviteId && !failure) onPlan(plan);
      }),
    subscribeToInvites: inviteListeners.subscribe,
    setFailure(reason, retryAfterMs) {
      failure = reason && { status: 'failed', reason, retryAfterMs };
    },
    tapInvite: inviteListeners.emit,
  };
}
