import { getChecksum } from './checksum';
import type { DecodeFailureReason } from './codec';
import { MAX_INVITE_TEXT_LENGTH } from './limits';
import { decodePlan, type SharedPlan } from './messages';

const INVITE_URL = /https:\/\/(?:www\.)?icloud\.com(?:\.cn)?\/share\/[\w-]{1,200}/i;
/** Mail programs wrap long lines and put ">" before quoted ones. */
const COPY_LINK = /ovenbell:\/\/join\?copy=([^&]*)&?([^]{0,40})/i;
const WRAPPING = /[\s>]/g;

type ParsedInvite =
  | { status: 'live'; url: string }
  | { status: 'copy'; plan: SharedPlan }
  | { status: 'failed'; reason: DecodeFailureReason | 'notAnInvite' };

/** `check` comes last, so a link that was cut short or altered on the way is detected. */
export function formatCopyLink(payload: string, check: string = getChecksum(payload)): string {
  return `ovenbell://join?copy=${payload}&check=${check}`;
}

export function formatInviteMessage(dinnerName: string, url: string): string {
  return `Help me cook ${dinnerName}. Install Ovenbell, then tap this link and your steps will ring on your iPhone:\n\n${url}`;
}

/** The text of a copy, whether it is sent as a message or as a file. */
export function formatCopyMessage(dinnerName: string, payload: string): string {
  return `Here’s a copy of the plan for ${dinnerName}. Tap the link, or open Ovenbell, tap Join a dinner, and paste this message or open this file.\n\n${formatCopyLink(payload)}`;
}

/** Finds the invite or copy anywhere in `text`, which may be a whole message. */
export function parseInviteText(text: string): ParsedInvite {
  if (text.length > MAX_INVITE_TEXT_LENGTH) return { status: 'failed', reason: 'tooLarge' };
  const [copyLink, wrappedPayload = '', suffix = ''] = COPY_LINK.exec(text) ?? [];
  if (copyLink === undefined) {
    const [url] = INVITE_URL.exec(text) ?? [];
    return url ? { status: 'live', url } : { status: 'failed', reason: 'notAnInvite' };
  }

  const payload = wrappedPayload.replace(WRAPPING, '');
  if (!suffix.replace(WRAPPING, '').startsWith(`check=${getChecksum(payload)}`)) {
    return { status: 'failed', reason: 'damaged' };
  }
  const result = decodePlan(payload);
  return result.status === 'decoded' ? { status: 'copy', plan: result.message } : result;
}
