import { atom } from 'jotai';

import { buildDinnerAlarms, createTestAlarm, isDinnerExpired, type Alarm } from '@/lib/alarms';
import { unassignUnconfirmedSteps } from '@/lib/sharing';

import { servicesAtom, type AppStore } from '../app-store';
import { dinnersAtom, getDinnerAtom } from '../dinners';
import { memoizeById } from '../memoize-by-id';
import { getPlanAtom } from '../plans';
import { settingsAtom } from '../settings';
import { hostedSharesAtom } from '../sharing/state';

const alarmSoundAtom = atom((get) => get(settingsAtom).alarmSound);

/** The time of the latest test alarm, which takes the same path as a step alarm. */
export const testAlarmAtAtom = atom<number | null>(null);

const getHostedShareAtom = memoizeById((dinnerId) => atom((get) => get(hostedSharesAtom)[dinnerId]));

export const getDinnerAlarmsAtom = memoizeById((dinnerId) =>
  atom((get): Alarm[] => {
    const dinner = get(getDinnerAtom(dinnerId));
    const plan = get(getPlanAtom(dinnerId));
    if (!dinner || !plan) return [];

    const { live, stepRevisions = {} } = get(getHostedShareAtom(dinnerId)) ?? {};
    const alarmPlan = live
      ? unassignUnconfirmedSteps(dinner, plan, { participants: live.participants, stepRevisions })
      : plan;
    return buildDinnerAlarms(dinner, alarmPlan, get(alarmSoundAtom));
  })
);

/** The alarms of all dinners that have not expired, past alarms included. It is no atom, because it reads the clock. */
export function listPlannedAlarms(store: AppStore): Alarm[] {
  const now = store.get(servicesAtom).clock.now();
  const testAlarmAt = store.get(testAlarmAtAtom);
  const dinnerAlarms = store
    .get(dinnersAtom)
    .filter((dinner) => !isDinnerExpired(dinner, now))
    .flatMap((dinner) => store.get(getDinnerAlarmsAtom(dinner.id)));
  return testAlarmAt === null
    ? dinnerAlarms
    : [createTestAlarm(testAlarmAt, store.get(alarmSoundAtom)), ...dinnerAlarms];
}
