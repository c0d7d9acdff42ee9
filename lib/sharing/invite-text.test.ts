import { createSharedPlan, getPlanPayload } from '@/test/fixtures/sharing';

import { formatCopyMessage, formatInviteMessage, parseInviteText } from './invite-text';
import { MAX_INVITE_TEXT_LENGTH } from './limits';

const INVITE_URL = 'https://www.icloud.com/share/0aB3-dE5_fG7';
const COPY_MESSAGE = formatCopyMessage('Thanksgiving', getPlanPayload());
const PARSED_COPY = { status: 'copy', plan: createSharedPlan() };

it('finds a live invite inside a message', () => {
  const text = `${formatInviteMessage('Thanksgiving', `${INVITE_URL}#Thanksgiving`)}\nSee you!`;
  expect(parseInviteText(text)).toEqual({ status: 'live', url: INVITE_URL });
});

it('finds a copy inside a message', () => {
  expect(parseInviteText(`  ${COPY_MESSAGE}\n\nSent from my phone`)).toEqual(PARSED_COPY);
});

it('reads a copy that a mail program wrapped and quoted', () => {
  expect(parseInviteText(COPY_MESSAGE.replace(/\S{72}/g, '$&\r\n> '))).toEqual(PARSED_COPY);
});

it('reports a copy that was cut short as damaged', () => {
  expect(parseInviteText(COPY_MESSAGE.slice(0, 2000))).toEqual({ status: 'failed', reason: 'damaged' });
});

it('reports a copy with one changed character as damaged', () => {
  const text = COPY_MESSAGE.slice(0, 2000) + (COPY_MESSAGE[2000] === 'a' ? 'b' : 'a') + COPY_MESSAGE.slice(2001);
  expect(parseInviteText(text)).toEqual({ status: 'failed', reason: 'damaged' });
});

it.each(['', 'Dinner is at four', 'https://example.com/share/abc', 'https://icloud.com.example.com/share/abc'])(
  'finds no invite in %j',
  (text) => expect(parseInviteText(text)).toEqual({ status: 'failed', reason: 'notAnInvite' })
);

it('refuses text past the length limit', () => {
  expect(parseInviteText('x'.repeat(MAX_INVITE_TEXT_LENGTH + 1))).toEqual({ status: 'failed', reason: 'tooLarge' });
});
