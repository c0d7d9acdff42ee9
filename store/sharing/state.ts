import * as z from 'zod/mini';

import { helperProgressSchema, participantSchema, replicaSchema } from '@/lib/sharing';
import { floorToMinute } from '@/lib/time';
import { SHARE_FAILURE_REASONS } from '@/services/plan-share/plan-share';

import { servicesAtom, type AppStore } from '../app-store';
import { createStoredAtom, type StoredAtom } from '../storage/stored-atom';

const hostedShareSchema = z.object({
  revision: z.number(),
  /** Of the content that `revision` stands for. */
  contentChecksum: z.string(),
  /** The `StepRevisions` as of `revision`. */
  stepRevisions: z.record(z.string(), z.number()),
  /** The `getCopyChecksum` of the last copy that was sent. */
  copyChecksum: z.nullable(z.string()),
  live: z.nullable(
    z.object({
      inviteId: z.string(),
      url: z.string(),
      participants: z.array(participantSchema),
      /** The `getHelperScheduleChecksum` of the last published plan. */
      publishedScheduleChecksum: z.nullable(z.string()),
    })
  ),
});

const joinedShareSchema = z.object({
  replica: replicaSchema,
  /** `null` for a copy, and after the share has ended. */
  inviteId: z.nullable(z.string()),
  endReason: z.nullable(z.enum(['stopped', 'removed'])),
});

const closingShareSchema = z.object({
  inviteId: z.string(),
  /** What a helper sends before leaving. `null` on the host, which deletes the share. */
  finalProgress: z.nullable(helperProgressSchema),
});

const syncStatusSchema = z.object({
  syncedAt: z.nullable(z.number()),
  failureReason: z.nullable(z.enum([...SHARE_FAILURE_REASONS, 'damaged', 'tooLarge', 'newerVersion'])),
});

export type HostedShare = z.infer<typeof hostedShareSchema>;
export type LiveShare = NonNullable<HostedShare['live']>;
export type JoinedShare = z.infer<typeof joinedShareSchema>;
export type ClosingShare = z.infer<typeof closingShareSchema>;
export type SyncStatus = z.infer<typeof syncStatusSchema>;
export type SyncFailureReason = NonNullable<SyncStatus['failureReason']>;

export type SyncResult =
  { status: 'succeeded' } | { status: 'failed'; reason: SyncFailureReason; retryAfterMs?: number };

export const SYNC_SUCCEEDED: SyncResult = { status: 'succeeded' };

/** The result of a sync that sends nothing, because the state that it would send is not in storage yet. */
export const SYNC_DEFERRED: SyncResult = { status: 'failed', reason: 'unavailable' };

// These three are keyed by dinner id.
export const hostedSharesAtom = createStoredAtom('hosted-shares', z.record(z.string(), hostedShareSchema), {});
export const joinedSharesAtom = createStoredAtom('joined-shares', z.record(z.string(), joinedShareSchema), {});
export const syncStatusesAtom = createStoredAtom('sync-statuses', z.record(z.string(), syncStatusSchema), {});

/** Shares that have ended on this phone but not yet in the cloud. */
export const closingSharesAtom = createStoredAtom('closing-shares', z.array(closingShareSchema), []);

/** A `value` of `undefined` removes the entry. */
export function setEntry<Value>(
  store: AppStore,
  entriesAtom: StoredAtom<Record<string, Value>>,
  dinnerId: string,
  value: Value | undefined
): void {
  const { [dinnerId]: previousValue, ...otherEntries } = store.get(entriesAtom);
  if (value === previousValue) return;
  store.set(entriesAtom, value === undefined ? otherEntries : { ...otherEntries, [dinnerId]: value });
}

export function queueClosing(store: AppStore, closingShare: ClosingShare): void {
  store.set(closingSharesAtom, (closingShares) => [...closingShares, closingShare]);
}

/** The time is rounded down to the minute, so that polling writes to storage at most once a minute. */
export function recordSyncResult(store: AppStore, dinnerId: string, result: SyncResult): void {
  const previous = store.get(syncStatusesAtom)[dinnerId];
  const status: SyncStatus =
    result.status === 'succeeded'
      ? { syncedAt: floorToMinute(store.get(servicesAtom).clock.now()), failureReason: null }
      : { syncedAt: previous?.syncedAt ?? null, failureReason: result.reason };
  if (status.syncedAt === previous?.syncedAt && status.failureReason === previous.failureReason) return;
  setEntry(store, syncStatusesAtom, dinnerId, status);
}
