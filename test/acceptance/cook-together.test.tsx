import { fireEvent, screen } from '@testing-library/react-native';

import { createCloudStandIn } from '@/dev/stand-ins/plan-share';
import { HOUR_MS } from '@/lib/time';
import { getStoredPlan } from '@/test/drivers/app-state';
import { pressButton, pressRadio } from '@/test/drivers/controls';
import {
  HOST_DINNER,
  JOINED_DINNER_ID,
  listRingingSteps,
  listUpcomingSteps,
  pollPhones,
  startPhone,
} from '@/test/drivers/sharing';

import { settleApp, showApp } from '../render-app';

it('acceptance check 11: a helper who joins an invite gets alarms for the assigned steps only', async () => {
  const cloud = createCloudStandIn();
  const host = await startPhone(cloud, { dinners: [HOST_DINNER], isUnlocked: true });
  await showApp(host, `/dinner/${HOST_DINNER.id}/together`);
  await pressButton('Create an invite');
  await pressButton('Send invite');
  screen.unmount();

  const helper = await showApp(await startPhone(cloud), '/join');
  fireEvent.changeText(screen.getByLabelText('Invite or copy'), host.services.shareSheet.texts[0].text);
  await pressButton('Continue');
  await pressRadio(/^Maya/);
  await pressButton('Join dinner');
  await pressButton('Set up my alarms');
  await pressButton('See my steps');
  await settleApp(() => pollPhones(host));

  expect(helper.getPathname()).toBe(`/dinner/${JOINED_DINNER_ID}/timeline`);
  expect(listRingingSteps(helper)).toEqual(listUpcomingSteps(host, 'maya'));
  expect(listRingingSteps(host)).toEqual(listUpcomingSteps(host, null, 'sam', 'lee'));

  await helper.setTime(HOST_DINNER.serveAt + 3 * HOUR_MS);
  const assignedStepIds = getStoredPlan(host)
    .steps.filter((step) => step.assigneeId === 'maya')
    .map(({ id }) => id);
  const firedStepIds = helper.services.alarmScheduler.fired.flatMap((alarm) => alarm.stepIds);
  expect(assignedStepIds).not.toEqual([]);
  expect(firedStepIds.sort()).toEqual(assignedStepIds.sort());
});
