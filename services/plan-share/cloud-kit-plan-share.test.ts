import type { OvenbellCloudModule } from '@/modules/ovenbell-cloud';
import { createDinnerWithHelpers } from '@/test/fixtures/sharing';
import { flushPromises } from '@/test/start-app';

import { createCloudKitPlanShare } from './cloud-kit-plan-share';

jest.mock('expo-notifications', () => ({ addNotificationReceivedListener: jest.fn() }));

function createPlanShare(cloud: Partial<OvenbellCloudModule>) {
  return createCloudKitPlanShare(cloud as OvenbellCloudModule, () => 'random');
}

const failWith =
  (errorCode: string, retryAfterSeconds = 0) =>
  async () => ({ errorCode, retryAfterSeconds });

it('names the zone by a random id, not by the dinner', async () => {
  const planShare = createPlanShare({ createShare: async () => ({ value: 'url' }) });
  expect(await planShare.createInvite(createDinnerWithHelpers())).toEqual({
    status: 'succeeded',
    value: { inviteId: 'dinner-random', url: 'url' },
  });
});

it('addresses a joined share by its zone and owner', async () => {
  const zone = { zoneName: 'dinner-random', ownerName: '_owner' };
  const fetchRecords = jest.fn(async () => ({ value: [] }));
  const planShare = createPlanShare({ acceptShare: async () => ({ value: zone }), fetchRecords });
  const joined = await planShare.join('url');
  await planShare.fetchRecords(joined.status === 'succeeded' ? joined.value : '');
  expect(fetchRecords).toHaveBeenCalledWith(zone);
});

it('separates the plan from the progress records', async () => {
  const value = [
    { type: 'Progress', name: 'progress-a', revision: 0, payload: 'a' },
    { type: 'Notice', name: 'notice', revision: 2, payload: '' },
    { type: 'Plan', name: 'plan', revision: 3, payload: 'plan' },
  ];
  expect(await createPlanShare({ fetchRecords: async () => ({ value }) }).fetchRecords('zone')).toEqual({
    status: 'succeeded',
    value: { plan: { revision: 3, payload: 'plan' }, progressPayloads: ['a'] },
  });
});

it.each([
  [false, ['Plan']],
  [true, ['Plan', 'Notice']],
])('with notifiesHelpers %s, writes %j', async (notifiesHelpers, types) => {
  const saveRecords = jest.fn(async () => ({ value: true as const }));
  await createPlanShare({ saveRecords }).publish({ inviteId: 'zone', revision: 1, payload: 'plan', notifiesHelpers });
  expect(saveRecords).toHaveBeenCalledWith(
    { zoneName: 'zone' },
    types.map((type) => expect.objectContaining({ type }))
  );
});

it.each([
  ['networkUnavailable', 'offline'],
  ['notAuthenticated', 'noAccount'],
  ['quotaExceeded', 'storageFull'],
  ['zoneNotFound', 'ended'],
  ['other', 'unavailable'],
])('reports %s as %s', async (errorCode, reason) => {
  const result = await createPlanShare({ fetchRecords: failWith(errorCode, 3) }).fetchRecords('zone');
  expect(result).toEqual({ status: 'failed', reason, retryAfterMs: 3000 });
});

it('reports an unknown share as an invalid invite', async () => {
  expect(await createPlanShare({ acceptShare: failWith('unknownItem') }).join('url')).toMatchObject({
    reason: 'invalidInvite',
  });
});

it('resolves to a failure when the module rejects', async () => {
  const planShare = createPlanShare({ deleteZone: () => Promise.reject(new Error('Conversion failed.')) });
  expect(await planShare.stopSharing('zone')).toEqual({ status: 'failed', reason: 'unavailable' });
});

it('reports the invite that launched the app', async () => {
  const onInvite = jest.fn();
  createPlanShare({ addListener: jest.fn(), takeTappedInvite: async () => 'url' }).subscribeToInvites(onInvite);
  await flushPromises();
  expect(onInvite).toHaveBeenCalledWith('url');
});
