import type { Page } from '@playwright/test';

import type { AppSetup } from '@/dev/app-setup';
import { DEFAULT_OVEN } from '@/lib/model';
import { buildPlan } from '@/lib/scheduling';
import {
  adoptPlan,
  createConfirmation,
  createProgress,
  EMPTY_CONFIRMATION,
  formatCopyLink,
  silenceDinner,
  toHelperDinner,
  updateStepRevisions,
  type Participant,
} from '@/lib/sharing';
import type { ShareFailureReason } from '@/services/plan-share/plan-share';

import { createDinnerWithHelpers, createSharedPlan, getPlanPayload } from '../../fixtures/sharing';
import { DEFAULT_NOW, getThanksgivingTime } from '../../times';
import { createClicks, type Scenario } from '../scenario';

const dinner = createDinnerWithHelpers();
const plan = buildPlan(dinner, [DEFAULT_OVEN]);
const inviteId = '0aB3dE5fG7hJ9kL1';
const inviteUrl = `https://www.icloud.com/share/${inviteId}`;
const plans = { [inviteId]: { revision: 1, payload: getPlanPayload() } };
const togetherUrl = `/dinner/${dinner.id}/together`;
const joinUrl = `/join?invite=${encodeURIComponent(inviteUrl)}`;
const copyUrl = formatCopyLink(getPlanPayload()).replace('ovenbell:/', '');
const hostSetup: AppSetup = { dinners: [dinner], isUnlocked: true };
const joined = adoptPlan(createProgress('phone', 'maya'), createSharedPlan(), DEFAULT_NOW);
const helperUrl = `/dinner/${joined.dinner.id}/timeline`;

function encodeEntry(dinnerId: string, value: unknown): string {
  return JSON.stringify({ version: 1, data: { [dinnerId]: value } });
}

function createPlanShareSetup(reason?: ShareFailureReason): AppSetup {
  return { planShare: { plans, failure: reason && { status: 'failed', reason } } };
}

function createParticipant(helperId: string, isOutdated = false): Participant {
  const copy = toHelperDinner(createSharedPlan(), helperId);
  const confirmation = isOutdated ? EMPTY_CONFIRMATION : createConfirmation(copy, plan, 1);
  return {
    recordId: `${helperId}-phone`,
    helperId,
    sequence: 1,
    acknowledgedSequence: 0,
    confirmation,
    hasLeft: false,
  };
}

function createHostSetup(participants: Participant[] | null, reason?: ShareFailureReason): AppSetup {
  const live = participants && { inviteId, url: inviteUrl, participants, publishedScheduleChecksum: null };
  const stepRevisions = updateStepRevisions({}, dinner, plan, 1);
  const share = { revision: 1, contentChecksum: '', stepRevisions, copyChecksum: live ? null : 'old', live };
  return {
    ...hostSetup,
    ...createPlanShareSetup(reason),
    dinners: [{ ...dinner, sharedZoneId: live?.inviteId }],
    records: { 'hosted-shares': encodeEntry(dinner.id, share) },
  };
}

function createHelperSetup(share: object, reason?: ShareFailureReason): AppSetup {
  const dinnerId = joined.dinner.id;
  const records = {
    'joined-shares': encodeEntry(dinnerId, { replica: joined.replica, inviteId: null, endReason: null, ...share }),
    'sync-statuses': encodeEntry(dinnerId, { syncedAt: DEFAULT_NOW - 36e5, failureReason: null }),
  };
  return { ...createPlanShareSetup(reason), dinners: [joined.dinner], records };
}

async function joinAsMaya(page: Page) {
  await page.getByRole('radio', { name: /^Maya/ }).click();
  await createClicks('Join dinner')(page);
}

const twoJoined = [createParticipant('maya'), createParticipant('sam')];
const CREATE_FAILURES = ['noAccount', 'storageFull', 'offline'] as const;
const JOIN_FAILURES = ['noAccount', 'invalidInvite', 'offline', 'unsupported'] as const;

export const scenarios: Scenario[] = [
  { name: 'together-locked', url: togetherUrl, setup: { dinners: [dinner] } },
  { name: 'together-no-dishes', url: togetherUrl, setup: { ...hostSetup, dinners: [{ ...dinner, dishes: [] }] } },
  { name: 'together-no-helpers', url: togetherUrl, setup: { ...hostSetup, dinners: [{ ...dinner, helpers: [] }] } },
  { name: 'together-ready', url: togetherUrl, setup: hostSetup },
  { name: 'together-android', url: togetherUrl, setup: { ...hostSetup, planShare: { isLiveSupported: false } } },
  { name: 'together-assign', url: togetherUrl, setup: hostSetup, prepare: createClicks('Gravy, Maya') },
  { name: 'together-invite', url: togetherUrl, setup: hostSetup, prepare: createClicks('Create an invite') },
  { name: 'together-joined', url: togetherUrl, setup: createHostSetup(twoJoined) },
  { name: 'together-stop', url: togetherUrl, setup: createHostSetup(twoJoined), prepare: createClicks('Stop sharing') },
  { name: 'together-sync-failure', url: togetherUrl, setup: createHostSetup(twoJoined, 'storageFull') },
  { name: 'together-ended', url: togetherUrl, setup: createHostSetup(twoJoined, 'ended') },
  { name: 'together-update', url: togetherUrl, setup: createHostSetup(null), prepare: createClicks('Send an update') },
  { name: 'together-helper', url: `/dinner/${joined.dinner.id}/together`, setup: createHelperSetup({ inviteId }) },
  ...CREATE_FAILURES.map((reason) => ({
    name: `together-failure-${reason}`,
    url: togetherUrl,
    setup: { ...hostSetup, ...createPlanShareSetup(reason) },
    prepare: createClicks('Create an invite'),
  })),

  { name: 'join-empty', url: '/join' },
  { name: 'join-live', url: joinUrl, setup: createPlanShareSetup() },
  { name: 'join-copy', url: copyUrl },
  { name: 'join-update', url: copyUrl, setup: createHelperSetup({}) },
  { name: 'join-joined', url: copyUrl, prepare: joinAsMaya },
  { name: 'join-damaged', url: copyUrl.slice(0, 900) },
  { name: 'join-own-dinner', url: copyUrl, setup: hostSetup },
  ...JOIN_FAILURES.map((reason) => ({
    name: `join-failure-${reason}`,
    url: joinUrl,
    setup: createPlanShareSetup(reason),
  })),

  { name: 'sync-host-live', url: `/dinner/${dinner.id}/timeline`, setup: createHostSetup(twoJoined) },
  {
    name: 'sync-host-waiting',
    url: `/dinner/${dinner.id}/timeline`,
    setup: createHostSetup([createParticipant('sam', true)]),
  },
  { name: 'sync-host-ended', url: `/dinner/${dinner.id}/timeline`, setup: createHostSetup(twoJoined, 'ended') },
  { name: 'sync-host-copy', url: `/dinner/${dinner.id}/timeline`, setup: createHostSetup(null) },
  { name: 'sync-helper-live', url: helperUrl, setup: createHelperSetup({ inviteId }) },
  {
    name: 'sync-helper-sheet',
    url: helperUrl,
    setup: createHelperSetup({ inviteId }),
    prepare: createClicks(/^Live plan/),
  },
  { name: 'sync-helper-offline', url: helperUrl, setup: createHelperSetup({ inviteId }, 'offline') },
  {
    name: 'sync-helper-ended',
    url: helperUrl,
    setup: { ...createHelperSetup({ endReason: 'removed' }), dinners: [silenceDinner(joined.dinner)] },
  },
  {
    name: 'sync-helper-check',
    url: `/dinner/${joined.dinner.id}/cook`,
    setup: { ...createHelperSetup({}), now: getThanksgivingTime(15, 32) },
  },
];
