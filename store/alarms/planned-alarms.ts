import { atom } from 'jotai';

import { buildDinnerAlarms, createTestAlarm, isDinnerExpired, type Alarm } from '@/lib/alarms';

import { servicesAtom } from '../app-store';
import { dinnersAtom, getDinnerAtom } from '../dinners';
import { memoizeById } from '../memoize-by-id';
import { getPlanAtom } from '../plans';
import { settingsAtom } from '../settings';

const alarmSoundAtom = atom((get) => get(settingsAtom).alarmSound);

/** The time of the latest test alarm, which takes the same path as a step alarm. */
export const testAlarmAtAtom = atom<number | null>(null);

export const getDinnerAlarmsAtom = memoizeById((dinnerId) =>
  atom((get): Alarm[] => {
    const dinner = get(getDinnerAtom(dinnerId));
    const plan = get(getPlanAtom(dinnerId));
    return dinner && plan ? buildDinnerAlarms(dinner, plan, get(alarmSoundAtom)) : [];
  })
);

/** The alarms of all dinners, past ones included. Subscribing to it would build plans during every change. */
export const plannedAlarmsAtom = atom((get): Alarm[] => {
  const now = get(servicesAtom).clock.now();
  const testAlarmAt = get(testAlarmAtAtom);
  const dinnerAlarms = get(dinnersAtom)
    .filter((dinner) => !isDinnerExpired(dinner, now))
    .flatMap((dinner) => get(getDinnerAlarmsAtom(dinner.id)));
  return testAlarmAt === null ? dinnerAlarms : [createTestAlarm(testAlarmAt, get(alarmSoundAtom)), ...dinnerAlarms];
});
