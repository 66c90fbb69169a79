import { i18n } from '../../i18n/i18n';
import { formatCityLine } from '../addresses/addressFormat';
import type { Issuer } from '../documents/parties';
import type { DocumentLanguage } from '../entities/district';

const SUBJECT_LENGTH = 200;

export interface Sender {
  issuer: Issuer;
  language: DocumentLanguage;
}

export interface MessageText {
  subject: string;
  body: string;
}

export function truncateSubject(subject: string): string {
  return [...subject].slice(0, SUBJECT_LENGTH).join('');
}

/** Puts `paragraphs` between the greeting and the firm's closing lines, as plain text. */
export function buildMessageBody(
  { issuer, language }: Sender,
  paragraphs: readonly string[],
  { isToAuthority = false } = {},
): string {
  const t = i18n.getFixedT(language, 'letters');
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
