import type { PlanShare, ShareFailure } from './plan-share';

const refuseRequest = async (): Promise<ShareFailure> => ({ status: 'failed', reason: 'unsupported' });
const ignoreSubscription = (): (() => void) => () => undefined;

/** Android has no user-owned cloud storage that two phones can write to reliably, so it shares copies only. */
export const unsupportedPlanShare: PlanShare = {
  isLiveSupported: false,
  createInvite: refuseRequest,
  publish: refuseRequest,
  stopSharing: refuseRequest,
  join: refuseRequest,
  sendProgress: refuseRequest,
  leave: refuseRequest,
  fetchRecords: refuseRequest,
  subscribe: ignoreSubscription,
  subscribeToInvites: ignoreSubscription,
};
