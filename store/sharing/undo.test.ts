import { getFirstStep } from '@/test/fixtures/sharing';
import {
  HOST_DINNER,
  joinAsHelper,
  JOINED_DINNER_ID,
  markDone,
  pollPhones,
  readDinner,
  readDoneAt,
  startHost,
  startHostAndHelper,
  startPhone,
} from '@/test/shared-dinner';

import { undoLastChange } from '../dinner-actions';

const HOST_STEP_ID = getFirstStep(HOST_DINNER, undefined).id;
const MAYA_STEP_ID = getFirstStep(HOST_DINNER, 'maya').id;

describe('the host’s Undo after a helper has joined', () => {
  async function undoAfterJoin() {
    const { cloud, host, url } = await startHost();
    await markDone(host, HOST_STEP_ID);
    await joinAsHelper(await startPhone(cloud), url, 'maya');
    await pollPhones(host);
    undoLastChange(host.store, HOST_DINNER.id);
    return host;
  }

  it('reverts the host’s change', async () => {
    expect(readDoneAt(await undoAfterJoin(), HOST_STEP_ID)).toBeUndefined();
  });

  it('leaves the helper joined', async () => {
    expect(readDinner(await undoAfterJoin()).helpers[0].deviceRecordId).toBeDefined();
  });
});

it('reverts the host’s Done, not the helper’s that arrived after it', async () => {
  const { host, helper } = await startHostAndHelper();
  await markDone(host, HOST_STEP_ID);
  await markDone(helper, MAYA_STEP_ID);
  await pollPhones(host);
  undoLastChange(host.store, HOST_DINNER.id);
  expect([readDoneAt(host, HOST_STEP_ID), readDoneAt(host, MAYA_STEP_ID)]).toEqual([undefined, expect.any(Number)]);
});

it('reverts the helper’s Done, not the host’s that arrived after it', async () => {
  const { host, helper } = await startHostAndHelper();
  await markDone(helper, MAYA_STEP_ID);
  await markDone(host, HOST_STEP_ID);
  undoLastChange(helper.store, JOINED_DINNER_ID);
  expect([readDoneAt(helper, HOST_STEP_ID), readDoneAt(helper, MAYA_STEP_ID)]).toEqual([expect.any(Number), undefined]);
});
