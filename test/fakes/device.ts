import { createElement } from 'react';

import type { HourCycle } from '@/lib/time';
import type { DateTimePicker } from '@/services/date-time-picker';
import type { KeepAwake } from '@/services/keep-awake';
import type { Lifecycle } from '@/services/lifecycle';
import { createListeners } from '@/services/listeners';
import type { Locale } from '@/services/locale';

export function createFakeLifecycle(): Lifecycle & { suspend(): void; resume(): void } {
  const listeners = createListeners();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribeToResume: listeners.subscribe,
    suspend() {
      isActive = false;
    },
    resume() {
      isActive = true;
      listeners.emit();
    },
  };
}

export function createFakeLocale(hourCycle: HourCycle = 12): Locale & { hourCycle: HourCycle; timeZone: string } {
  const locale = {
    hourCycle,
    timeZone: 'America/New_York',
    getHourCycle: (): HourCycle => locale.hourCycle,
    getTimeZone: (): string => locale.timeZone,
  };
  return locale;
}

export function createFakeKeepAwake(): KeepAwake & { lockCount: number } {
  const keepAwake = {
    lockCount: 0,
    acquire() {
      keepAwake.lockCount += 1;
      return () => void (keepAwake.lockCount -= 1);
    },
  };
  return keepAwake;
}

/** A test picks a time with `fireEvent(screen.getByTestId('date-time-picker'), 'change', time)`. */
export const fakeDateTimePicker: DateTimePicker = {
  presentation: process.env.EXPO_OS === 'android' ? 'dialog' : 'inline',
  Picker: (props) => createElement('DateTimePicker', { ...props, testID: 'date-time-picker' }),
};
