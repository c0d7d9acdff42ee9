import { getLiveActivityContent } from '@/lib/snapshot';
import { createCookingThanksgiving } from '@/test/fixtures/cooking';
import { createSnapshot } from '@/test/fixtures/surfaces';
import { getThanksgivingTime as getTime } from '@/test/times';

import { createLiveActivityUpdater, RESTART_AGE_MS } from './live-activity';

const roasting = getLiveActivityContent(createSnapshot([createCookingThanksgiving()], getTime(12)))!;
const kneading = getLiveActivityContent(createSnapshot([createCookingThanksgiving()], getTime(13)))!;

type FakeActivity = { id: number; title: string; staleAt?: number };

/** Follows expo-widgets: `start` throws synchronously, and `getInstances` omits ended activities. */
function createFakeSystem() {
  const system = { activities: [] as FakeActivity[], startCount: 0, canStart: true };
  const toState = ({ card }: typeof roasting, staleDate?: Date) => ({
    title: card.title,
    staleAt: staleDate?.getTime(),
  });
  const factory = {
    start(props: typeof roasting, _url: string, staleDate: Date) {
      if (!system.canStart) throw new Error('start failed, because canStart is false.');
      system.activities.push({ id: ++system.startCount, ...toState(props, staleDate) });
    },
    getInstances: () =>
      system.activities.map((activity) => ({
        update: async (props: typeof roasting, staleDate: Date) =>
          void Object.assign(activity, toState(props, staleDate)),
        end: async () => void (system.activities = system.activities.filter((other) => other !== activity)),
      })),
  };
  return { system, createUpdater: () => createLiveActivityUpdater(factory as never) };
}

async function startActivity() {
  const { system, createUpdater } = createFakeSystem();
  const updateActivity = createUpdater();
  await updateActivity(roasting, getTime(12));
  return { system, createUpdater, updateActivity };
}

it('starts an activity that goes stale at the next step', async () => {
  const { system } = await startActivity();
  expect(system.activities).toEqual([{ id: 1, title: 'Roast the turkey', staleAt: getTime(13) }]);
});

it('updates a recent activity in place', async () => {
  const { system, updateActivity } = await startActivity();
  await updateActivity(kneading, getTime(12) + RESTART_AGE_MS - 1);
  expect(system.activities).toEqual([{ id: 1, title: kneading.card.title, staleAt: kneading.staleAt }]);
});

it('replaces an older activity before the 8-hour limit', async () => {
  const { system, updateActivity } = await startActivity();
  await updateActivity(kneading, getTime(12) + RESTART_AGE_MS);
  expect(system.activities).toMatchObject([{ id: 2 }]);
});

it('replaces the activity of an earlier launch', async () => {
  const { system, createUpdater } = await startActivity();
  await createUpdater()(roasting, getTime(12));
  expect(system.activities).toMatchObject([{ id: 2 }]);
});

it('starts again after the system has ended the activity', async () => {
  const { system, updateActivity } = await startActivity();
  system.activities = [];
  await updateActivity(roasting, getTime(12, 1));
  expect(system.activities).toMatchObject([{ id: 2 }]);
});

it('updates an older activity when the app is in the background and cannot start one', async () => {
  const { system, updateActivity } = await startActivity();
  system.canStart = false;
  await updateActivity(kneading, getTime(14));
  expect(system.activities).toMatchObject([{ id: 1, title: kneading.card.title }]);
});

it('ends the activity when nothing is cooking', async () => {
  const { system, updateActivity } = await startActivity();
  await updateActivity(null, getTime(16));
  expect(system.activities).toEqual([]);
});
