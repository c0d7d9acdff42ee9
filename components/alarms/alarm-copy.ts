import type { AlarmStatus } from '@/hooks/use-alarm-status';
import type { AlarmLevel } from '@/lib/alarms';

import type { IconName } from '../icon';

export type Outcome = 'Rings' | 'May be late' | 'May be silent' | 'Silent';

type AlarmCopy = {
  tone: 'success' | 'warning' | 'danger' | 'info';
  icon: IconName;
  badge: string;
  title: string;
  message: string;
  whenLocked: Outcome;
  whenMuted: Outcome;
};

const LEVEL_COPY: Record<AlarmLevel, AlarmCopy> = {
  ringsWhenMuted: {
    tone: 'success',
    icon: 'bellRing',
    badge: 'Alarms on',
    title: 'Rings even when muted',
    message: 'Lock your phone and put it down. Each step will ring on time.',
    whenLocked: 'Rings',
    whenMuted: 'Rings',
  },
  needsSound: {
    tone: 'warning',
    icon: 'sound',
    badge: 'Needs sound',
    title: 'Rings only with sound on',
    message: 'Unmute your phone and turn off Focus, or keep Ovenbell open while you cook.',
    whenLocked: 'Rings',
    whenMuted: 'Silent',
  },
  mayBeLate: {
    tone: 'warning',
    icon: 'clock',
    badge: 'May be late',
    title: 'Alarms may be late',
    message: 'Your phone can delay them by up to an hour. Allow alarms so each one is on time.',
    whenLocked: 'May be late',
    whenMuted: 'May be silent',
  },
  silenced: {
    tone: 'danger',
    icon: 'bellOff',
    badge: 'Sound off',
    title: 'Alarms won’t make a sound',
    message: 'Sounds are turned off for Ovenbell’s notifications, so a step only shows on screen.',
    whenLocked: 'Silent',
    whenMuted: 'Silent',
  },
  inAppOnly: {
    tone: 'danger',
    icon: 'bellOff',
    badge: 'In-app only',
    title: 'Rings only while Ovenbell is open',
    message: 'Notifications are off. Turn them on, or keep the app on screen with the volume up.',
    whenLocked: 'Silent',
    whenMuted: 'Silent',
  },
};

const PROMPT_COPY: Partial<AlarmCopy> = {
  tone: 'info',
  icon: 'bell',
  title: 'Let Ovenbell ring for each step',
  message: 'Allow alarms so you can lock your phone and still hear when a step is due.',
};

const ALARMKIT_MESSAGE = 'Allow alarms to ring through silent mode and Focus. Until then, unmute your phone.';
const ANDROID_SILENCED_MESSAGE = 'Turn up the alarm volume, and let alarms through Do Not Disturb.';

export const REMEDY_LABELS: Record<NonNullable<AlarmStatus['remedy']>, string> = {
  prompt: 'Allow alarms',
  systemAlarms: 'Allow alarms in Settings',
  notifications: 'Turn on notifications',
  sound: 'Open sound settings',
};

export function getAlarmCopy({ capability, level, remedy }: AlarmStatus): AlarmCopy {
  const copy = LEVEL_COPY[level];
  if (level === 'inAppOnly' && remedy === 'prompt') return { ...copy, ...PROMPT_COPY };
  if (level === 'needsSound' && remedy !== null) return { ...copy, message: ALARMKIT_MESSAGE };
  if (level === 'silenced' && capability.platform === 'android') return { ...copy, message: ANDROID_SILENCED_MESSAGE };
  return copy;
}
