import { useAtom } from 'jotai';

import { SECOND_MS } from '@/lib/time';
import { testAlarmAtAtom } from '@/store/alarms/planned-alarms';

import { useNow } from './use-now';

/** Leaves time to mute and lock the phone. */
const TEST_ALARM_DELAY_MS = 10 * SECOND_MS;

type TestAlarm = {
  /** 0 while no test is pending. */
  remainingSeconds: number;
  startTest(): void;
  cancelTest(): void;
};

/** Renders its caller every second. */
export function useTestAlarm(): TestAlarm {
  const now = useNow('second');
  const [testAlarmAt, setTestAlarmAt] = useAtom(testAlarmAtAtom);
  return {
    remainingSeconds: testAlarmAt === null ? 0 : Math.max(0, (testAlarmAt - now) / SECOND_MS),
    startTest: () => setTestAlarmAt(now + TEST_ALARM_DELAY_MS),
    cancelTest: () => setTestAlarmAt(null),
  };
}
