import { createCloudStandIn, createPlanShareStandIn, type CloudStandIn } from '@/dev/stand-ins/plan-share';
import { completeStep, pushBackDinner, startCooking } from '@/lib/cooking';
import { DEFAULT_OVEN } from '@/lib/model';
import { getJoinedDinnerId } from '@/lib/sharing';
import { MINUTE_MS } from '@/lib/time';
import { changeDinner } from '@/store/dinner-actions';
import { createInvite } from '@/store/sharing/hosting';
import { joinDinner, openInvite } from '@/store/sharing/joining';
import { hostedSharesAtom } from '@/store/sharing/state';
import { POLL_INTERVAL_MS } from '@/store/sharing/subscriber';

import { createDinnerWithHelpers, HELPER_IDS } from '../fixtures/sharing';
import { flushPromises, startApp, type RunningApp, type TestSetup } from '../start-app';
import { getThanksgivingTime } from '../times';
import { getStoredDinner, getStoredPlan } from './app-state';

/** Before the first serving-day step. */
export const COOKING_START = getThanksgivingTime(9);
export const HOST_DINNER = startCooking(createDinnerWithHelpers(), [DEFAULT_OVEN], { now: COOKING_START });
export const JOINED_DINNER_ID = getJoinedDinnerId(HOST_DINNER.id);

export function startPhone(cloud: CloudStandIn, setup: TestSetup = {}): Promise<RunningApp> {
  return startApp({ now: COOKING_START, ...setup, services: { planShare: createPlanShareStandIn({}, cloud) } });
}

function getInviteUrl(host: RunningApp): string {
  return host.store.get(hostedSharesAtom)[HOST_DINNER.id].live!.url;
}

/** A host who is cooking, and has created an invite. */
export async function startHost(
  setup: TestSetup = {}
): Promise<{ cloud: CloudStandIn; host: RunningApp; url: string }> {
  const cloud = createCloudStandIn();
  const host = await startPhone(cloud, { dinners: [HOST_DINNER], isUnlocked: true, ...setup });
  await createInvite(host.store, getStoredDinner(host));
  await flushPromises();
  return { cloud, host, url: getInviteUrl(host) };
}

export async function joinAsHelper(app: RunningApp, inviteText: string, helperId: string): Promise<RunningApp> {
  const invite = await openInvite(app.store, inviteText);
  if (invite.status === 'failed') throw new Error(`openInvite failed as ${invite.reason}.`);
  joinDinner(app.store, invite, helperId);
  await flushPromises();
  return app;
}

/** A host who knows that Maya has joined. */
export async function startHostAndHelper(setup: TestSetup = {}) {
  const { cloud, host, url } = await startHost(setup);
  const helper = await joinAsHelper(await startPhone(cloud), url, 'maya');
  await pollPhones(host, helper);
  return { cloud, host, helper, url };
}

/** Advances each phone's clock to its next poll, one phone after the other. */
export async function pollPhones(...apps: RunningApp[]): Promise<void> {
  for (const app of apps) {
    app.services.clock.advance(POLL_INTERVAL_MS);
    await flushPromises();
  }
}

export async function setOnline(app: RunningApp, isOnline: boolean): Promise<void> {
  app.services.planShare.setFailure(isOnline ? null : 'offline');
  app.services.network.setOnline(isOnline);
  await flushPromises();
}

export async function markStepDone(app: RunningApp, stepId: string): Promise<void> {
  changeDinner(
    app.store,
    getStoredDinner(app).id,
    (dinner, appliances, now) => completeStep(dinner, appliances, { stepId, now }),
    { undoLabel: 'Done' }
  );
  await flushPromises();
}

/** Pushes dinner back by 30 minutes. */
export async function pushBackServing(host: RunningApp): Promise<void> {
  changeDinner(
    host.store,
    HOST_DINNER.id,
    (dinner, appliances, now) => pushBackDinner(dinner, appliances, { serveAt: dinner.serveAt + 30 * MINUTE_MS, now }),
    { undoLabel: 'Pushed back' }
  );
  await flushPromises();
}

/** The step alarms that are scheduled on `app`, as sorted `stepId@time` strings. */
export function listRingingSteps(app: RunningApp): string[] {
  const alarms = app.services.alarmScheduler.getPending().filter((alarm) => alarm.critical);
  return alarms.flatMap(({ stepIds, fireAt }) => stepIds.map((stepId) => `${stepId}@${fireAt}`)).sort();
}

/** The open, future steps of `assigneeIds` in the plan of `app`, in the format of `listRingingSteps`. */
export function listUpcomingSteps(app: RunningApp, ...assigneeIds: (string | null)[]): string[] {
  return getStoredPlan(app)
    .steps.filter((step) => assigneeIds.includes(step.assigneeId) && step.needsAction && step.doneAt === null)
    .filter((step) => step.plannedStart > app.services.clock.now())
    .map((step) => `${step.id}@${step.plannedStart}`)
    .sort();
}

/** The open, future steps of the host's plan that ring at their time on none of the phones. */
export function listSilentSteps(host: RunningApp, ...helpers: RunningApp[]): string[] {
  const ringingSteps = [host, ...helpers].flatMap(listRingingSteps);
  return listUpcomingSteps(host, null, ...HELPER_IDS).filter((step) => !ringingSteps.includes(step));
}
