import type { Dinner } from '@/lib/model';

import type { Unsubscribe } from '../listeners';

export const SHARE_FAILURE_REASONS = [
  'offline',
  'unavailable',
  'noAccount',
  'storageFull',
  'invalidInvite',
  'ended',
  'unsupported',
] as const;

export type ShareFailureReason = (typeof SHARE_FAILURE_REASONS)[number];
export type ShareFailure = { status: 'failed'; reason: ShareFailureReason; retryAfterMs?: number };
export type PlanShareResult<Value = undefined> = { status: 'succeeded'; value: Value } | ShareFailure;

/** `inviteId` is opaque, and differs between the host's phone and a helper's. */
export type Invite = { inviteId: string; url: string };

/** `revision` repeats the one inside `payload`, which spares decoding a plan that is already known. */
export type PlanRecord = { revision: number; payload: string };

/** The host's plan, if one has been published, and one progress payload for each phone that has joined. */
export type ShareRecords = { plan: PlanRecord | null; progressPayloads: string[] };

export type PlanPublication = PlanRecord & {
  inviteId: string;
  /** Also shows a notification on the helpers' phones, which cannot update their alarms until the app is opened. */
  notifiesHelpers: boolean;
};

/**
 * Stores the records of a live share in the host's cloud storage. It neither reads nor validates a payload.
 * A write replaces the record, and no method rejects.
 */
export type PlanShare = {
  /** When `false`, every request fails as `unsupported`. */
  isLiveSupported: boolean;
  createInvite(dinner: Dinner): Promise<PlanShareResult<Invite>>;
  publish(plan: PlanPublication): Promise<PlanShareResult>;
  /** Deletes the records, and invalidates the invite. */
  stopSharing(inviteId: string): Promise<PlanShareResult>;
  /** Accepts the invite at `url`, and resolves to this phone's `inviteId`. */
  join(url: string): Promise<PlanShareResult<string>>;
  sendProgress(inviteId: string, recordId: string, payload: string): Promise<PlanShareResult>;
  leave(inviteId: string): Promise<PlanShareResult>;
  fetchRecords(inviteId: string): Promise<PlanShareResult<ShareRecords>>;
  /** Pushed plans may be late, repeated or missing, so the caller also polls `fetchRecords`. */
  subscribe(inviteId: string, onPlan: (plan: PlanRecord) => void): Unsubscribe;
  /** Reports each invite that the user taps outside the app, including the one that launched it. */
  subscribeToInvites(onInvite: (url: string) => void): Unsubscribe;
};
