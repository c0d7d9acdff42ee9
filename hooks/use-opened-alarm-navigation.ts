import { router, type Href } from 'expo-router';
import { useAtom } from 'jotai';
import { useEffect } from 'react';

import type { Alarm } from '@/lib/alarms';
import { openedAlarmAtom } from '@/store/alarms/responses';

function getAlarmHref({ kind, critical, dinnerId, stepIds: [stepId] }: Alarm): Href {
  if (critical && kind === 'step') return { pathname: '/dinner/[dinnerId]/cook', params: { dinnerId, stepId } };
  if (kind === 'thaw' || kind === 'dayBefore')
    return { pathname: '/dinner/[dinnerId]/day-before', params: { dinnerId } };
  return { pathname: '/dinner/[dinnerId]/timeline', params: { dinnerId } };
}

/** Shows the screen of each alarm that the cook opens, also the one that launched the app. */
export function useOpenedAlarmNavigation(): void {
  const [openedAlarm, setOpenedAlarm] = useAtom(openedAlarmAtom);

  useEffect(() => {
    if (!openedAlarm) return;
    setOpenedAlarm(null);
    router.navigate(getAlarmHref(openedAlarm));
  }, [openedAlarm, setOpenedAlarm]);
}
