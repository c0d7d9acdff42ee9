import { getDoneAt, getStoredDinner } from '@/test/drivers/app-state';
import {
  HOST_DINNER,
  joinAsHelper,
  JOINED_DINNER_ID,
  markStepDone,
  pollPhones,
  startHost,
  startHostAndHelper,
  startPhone,
} from '@/test/drivers/sharing';
import { getFirstStep } from '@/test/fixtures/sharing';

import { undoLastChange } from '../dinner-actions';

const HOST_STEP_ID = getFirstStep(HOST_DINNER, undefined).id;
const MAYA_STEP_ID = getFirstStep(HOST_DINNER, 'maya').id;

describe('the host’s Undo after a helper has joined', () => {
  async function undoAfterJoin() {
    const { cloud, host, url } = await startHost();
    await markStepDone(host, HOST_STEP_ID);
    await joinAsHelper(await startPhone(cloud), url, 'maya');
    await pollPhones(host);
    undoLastChange(host.store, HOST_DINNER.id);
    return host;
  }

  it('reverts the host’s change', async () => {
    expect(getDoneAt(await undoAfterJoin(), HOST_STEP_ID)).toBeUndefined();
  });

  it('leaves the helper joined', async () => {
    expect(getStoredDinner(await undoAfterJoin()).helpers[0].deviceRecordId).toBeDefined();
  });
});

it('reverts the host’s Done, not the helper’s that arrived after it', async () => {
  const { host, helper } = await startHostAndHelper();
  await markStepDone(host, HOST_STEP_ID);
  await markStepDone(helper, MAYA_STEP_ID);
  await pollPhones(host);
  undoLastChange(host.store, HOST_DINNER.id);
  expect([getDoneAt(host, HOST_STEP_ID), getDoneAt(host, MAYA_STEP_ID)]).toEqual([undefined, expect.any(Number)]);
});

it('reverts the helper’s Done, not the host’s that arrived after it', async () => {
  const { host, helper } = await startHostAndHelper();
  await markStepDone(helper, MAYA_STEP_ID);
  await markStepDone(host, HOST_STEP_ID);
  undoLastChange(helper.store, JOINED_DINNER_ID);
  expect([getDoneAt(helper, HOST_STEP_ID), getDoneAt(helper, MAYA_STEP_ID)]).toEqual([expect.any(Number), undefined]);
});
