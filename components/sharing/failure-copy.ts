import type { IconName } from '@/components/icon';
import type { OpenFailureReason } from '@/store/sharing/joining';

type FailureCopy = { title: string; message: string; icon?: IconName };
type Role = 'host' | 'helper';

const FAILURE_COPY: Record<OpenFailureReason, FailureCopy> = {
  offline: { icon: 'offline', title: 'You’re offline', message: 'Sharing live needs Wi-Fi or mobile data.' },
  unavailable: { icon: 'cloudOff', title: 'iCloud isn’t answering', message: 'This usually clears up in a minute.' },
  noAccount: {
    icon: 'cloudOff',
    title: 'Sign in to iCloud',
    message: 'Sign in at the top of the Settings app, and let Ovenbell use iCloud. Or ask the host for a copy.',
  },
  storageFull: {
    icon: 'cloudOff',
    title: 'The host’s iCloud is full',
    message: 'Ask them to free up some space, or to send you a copy.',
  },
  invalidInvite: {
    title: 'This invite doesn’t work',
    message: 'The link may be incomplete, or the host has stopped sharing. Ask them for a new one.',
  },
  ended: { icon: 'cloudOff', title: 'Sharing has ended', message: 'Ask the host for a new invite.' },
  unsupported: {
    title: 'Ask the host for a copy',
    message: 'Live invites only work on iPhone and iPad. The host can send you a copy from Cook together.',
  },
  damaged: {
    title: 'Part of this plan is missing',
    message: 'Some apps cut long links short. Ask the host to send it again as a file.',
  },
  tooLarge: { title: 'This plan is too large', message: 'Ask the host to remove a few dishes and send it again.' },
  newerVersion: { title: 'Update Ovenbell', message: 'This plan comes from a newer version of the app.' },
  notAnInvite: {
    title: 'That isn’t an Ovenbell invite',
    message: 'Paste the whole message from your host, or open the file they sent.',
  },
  unreadableFile: { title: 'Couldn’t read that file', message: 'Save it to this phone, then open it again.' },
  ownDinner: { title: 'This is your own dinner', message: 'Send the invite to your helpers. You’re already in.' },
  olderCopy: { title: 'You already have a newer plan', message: 'This copy is older, so nothing was changed.' },
  removed: { title: 'You’re no longer on this dinner', message: 'The host took you off it, so your alarms are off.' },
  noHelpers: { title: 'This dinner has no helpers yet', message: 'Ask the host to add you, then try again.' },
};

const HOST_FAILURE_COPY: Partial<Record<OpenFailureReason, Partial<FailureCopy>>> = {
  noAccount: { message: 'Sign in at the top of the Settings app, and let Ovenbell use iCloud. Or send a copy.' },
  storageFull: { title: 'Your iCloud is full', message: 'Free up some space in the Settings app, or send a copy.' },
  ended: { message: 'The shared plan is gone from your iCloud, so every step rings on this phone again.' },
  tooLarge: { message: 'Remove a few dishes or steps to share it.' },
};

export function getFailureCopy(reason: OpenFailureReason, role: Role): FailureCopy {
  return { ...FAILURE_COPY[reason], ...(role === 'host' && HOST_FAILURE_COPY[reason]) };
}
