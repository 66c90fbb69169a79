import {
  buildMessageBody,
  truncateSubject,
  type MessageText,
  type Sender,
} from '../domain/mail/messageBody';
import { getLocale } from './frame/locale';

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
    subject: truncateSubject(subject),
    body: buildMessageBody(sender, paragraphs, options),
  };
}
