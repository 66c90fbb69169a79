import { formatCityLine } from '../domain/addresses/addressFormat';

import { getLocale } from './frame/locale';
import type { Letterhead } from './frame/page';

const SUBJECT_LENGTH = 200;

type Sender = Pick<Letterhead, 'issuer' | 'language'>;

export interface MessageText {
  subject: string;
  body: string;
}

/** Puts `paragraphs` between the greeting and the firm's closing lines, as plain text. */
export function buildMessageBody(
  { issuer, language }: Sender,
  paragraphs: readonly string[],
  { isToAuthority = false } = {},
): string {
  const { t } = getLocale(language);
  const closingLines = [
    t('frame.closing'),
    issuer.firmName,
    issuer.street,
    formatCityLine(issuer),
    issuer.phone,
  ];
  const closing = closingLines.filter(Boolean).join('\n');
  const greeting = t(isToAuthority ? 'frame.authorityGreeting' : 'frame.greeting');
  return [greeting, ...paragraphs, closing].join('\n\n');
}

/** The e-mail that carries the documents with these `titles`. */
export function buildCoverMessage(
  sender: Sender,
  address: string,
  titles: readonly string[],
  options: { isToAuthority: boolean },
): MessageText {
  const { t } = getLocale(sender.language);
  const subject =
    titles.length === 1 ? `${titles[0]} – ${address}` : t('email.subject', { address });
  const paragraphs = [
    t('email.intro', { address, count: titles.length }),
    titles.map((title) => `- ${title}`).join('\n'),
  ];
  return {
    subject: [...subject].slice(0, SUBJECT_LENGTH).join(''),
    body: buildMessageBody(sender, paragraphs, options),
  };
}
