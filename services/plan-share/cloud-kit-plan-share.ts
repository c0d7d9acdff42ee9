import { addNotificationReceivedListener } from 'expo-notifications';

import type { CreateId } from '@/lib/model';
import { SECOND_MS } from '@/lib/time';
import type { NativeCloudResult, OvenbellCloudModule, ZoneReference } from '@/modules/ovenbell-cloud';

import type { PlanShare, PlanShareResult, ShareFailureReason, ShareRecords } from './plan-share';

const PLAN_RECORD = { type: 'Plan', name: 'plan' };
/** Written only to trigger the helpers' subscription, which other record types do not. */
const NOTICE_RECORD = { type: 'Notice', name: 'notice' };
const PROGRESS_RECORD_TYPE = 'Progress';
const NOTICE_MESSAGE = 'The host changed your steps. Open Ovenbell to update your alarms.';

/** By the name of a `CKError.Code`. Any other code is temporary or a fault of the service. */
const FAILURE_REASONS: Record<string, ShareFailureReason> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  notAuthenticated: 'noAccount',
  quotaExceeded: 'storageFull',
  zoneNotFound: 'ended',
  userDeletedZone: 'ended',
  unknownItem: 'ended',
};

/** The host's `inviteId` is the zone's name. A helper's adds the owner's name after a slash. */
function parseInviteId(inviteId: string): ZoneReference {
  const [zoneName = '', ownerName] = inviteId.split('/');
  return { zoneName, ownerName };
}

async function toShareResult<NativeValue, Value = undefined>(
  request: Promise<NativeCloudResult<NativeValue>>,
  getValue: (value: NativeValue) => Value
): Promise<PlanShareResult<Value>> {
  const result = await request.catch(() => null);
  if (!result) return { status: 'failed', reason: 'unavailable' };
  if ('value' in result) return { status: 'succeeded', value: getValue(result.value) };
  const reason = FAILURE_REASONS[result.errorCode] ?? 'unavailable';
  return { status: 'failed', reason, retryAfterMs: result.retryAfterSeconds * SECOND_MS };
}

const discardValue = (): undefined => undefined;

/** One private CloudKit zone per dinner, shared with everyone who has its URL. */
export function createCloudKitPlanShare(cloud: OvenbellCloudModule, createId: CreateId): PlanShare {
  function fetchRecords(inviteId: string): Promise<PlanShareResult<ShareRecords>> {
    return toShareResult(cloud.fetchRecords(parseInviteId(inviteId)), (records) => {
      const plan = records.find(({ type, name }) => type === PLAN_RECORD.type && name === PLAN_RECORD.name);
      return {
        plan: plan ? { revision: plan.revision, payload: plan.payload } : null,
        progressPayloads: records.filter(({ type }) => type === PROGRESS_RECORD_TYPE).map(({ payload }) => payload),
      };
    });
  }

  return {
    isLiveSupported: true,
    fetchRecords,
    createInvite(dinner) {
      const zoneName = `dinner-${createId()}`;
      return toShareResult(cloud.createShare(zoneName, dinner.name), (url) => ({ inviteId: zoneName, url }));
    },
    publish({ inviteId, revision, payload, notifiesHelpers }) {
      const notices = notifiesHelpers ? [{ ...NOTICE_RECORD, revision, payload: '' }] : [];
      const records = [{ ...PLAN_RECORD, revision, payload }, ...notices];
      return toShareResult(cloud.saveRecords(parseInviteId(inviteId), records), discardValue);
    },
    stopSharing: (inviteId) => toShareResult(cloud.deleteZone(parseInviteId(inviteId)), discardValue),
    async join(url) {
      const result = await toShareResult(cloud.acceptShare(url), ({ zoneName, ownerName }) =>
        ownerName === undefined ? zoneName : `${zoneName}/${ownerName}`
      );
      // CloudKit reports a mistyped URL and a deleted share alike.
      return result.status === 'failed' && result.reason === 'ended' ? { ...result, reason: 'invalidInvite' } : result;
    },
    sendProgress(inviteId, recordId, payload) {
      const record = { type: PROGRESS_RECORD_TYPE, name: `progress-${recordId}`, revision: 0, payload };
      return toShareResult(cloud.saveRecords(parseInviteId(inviteId), [record]), discardValue);
    },
    leave: (inviteId) => toShareResult(cloud.leaveShare(parseInviteId(inviteId)), discardValue),
    subscribe(inviteId, onPlan) {
      // The subscription stays on the server. If saving it fails, polling still works and the next launch retries.
      void toShareResult(cloud.subscribeToRecords(NOTICE_RECORD.type, NOTICE_MESSAGE), discardValue);
      const subscription = addNotificationReceivedListener(async ({ request: { trigger } }) => {
        if (!trigger || !('type' in trigger) || trigger.type !== 'push') return;
        const result = await fetchRecords(inviteId);
        if (result.status === 'succeeded' && result.value.plan) onPlan(result.value.plan);
      });
      return () => subscription.remove();
    },
    subscribeToInvites(onInvite) {
      async function reportTappedInvite(): Promise<void> {
        const url = await cloud.takeTappedInvite();
        if (url) onInvite(url);
      }
      const subscription = cloud.addListener('onInviteTapped', reportTappedInvite);
      void reportTappedInvite();
      return () => subscription.remove();
    },
  };
}
