import type { TFunction } from 'i18next';
import { createFormat, type Format } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { createRecordLabels, type RecordLabels } from '../../i18n/recordLabels';
import { formatStreetLine } from '../addresses/addressFormat';
import type { TimeSpan } from '../calendar/timeSpan';
import type { DocumentLanguage } from '../entities/district';
import type { NoticeKind } from '../entities/notice';
import type { EntityRecord } from '../entities/registry';
import {
  buildMessageBody,
  truncateSubject,
  type MessageText,
  type Sender,
} from '../mail/messageBody';
import { LINK_PLACEHOLDER } from './noticeLink';

/** What a card or e-mail says. `start` and `end` are the time that it announces or cancels. */
export interface NoticeContent extends TimeSpan {
  kind: NoticeKind | 'reminder';
  appointment: EntityRecord<'appointment'>;
  property: EntityRecord<'property'>;
  unit: EntityRecord<'unit'> | null;
  /** Empty unless the appointment is a fireplace survey. */
  surveyorNames: readonly string[];
  /** For a `change`: the time that was announced before. */
  previousSpan?: TimeSpan;
  /** For a `missedVisit`. */
  missedVisitAt?: string;
}

interface NoticeText {
  heading: string;
  time: string;
  paragraphs: string[];
  /** Says what the link is for. Null if the notice has no link. */
  linkCaption: string | null;
}

export interface NoticeLocale extends Format, Pick<RecordLabels, 'getTaskLabel'> {
  t: TFunction<'notices'>;
  /** Mi 17.03.2027, 09:00–09:30 Uhr */
  formatSpan(span: TimeSpan): string;
}

export function getNoticeLocale(language: DocumentLanguage): NoticeLocale {
  const t = i18n.getFixedT(language, 'notices');
  const format = createFormat(language);
  return {
    ...format,
    t,
    getTaskLabel: createRecordLabels(language).getTaskLabel,
    formatSpan: ({ start, end }) =>
      t('text.time', {
        date: `${format.formatWeekday(start)} ${format.formatDate(start)}`,
        timeRange: format.formatTimeRange(start, end),
      }),
  };
}

/** A cancellation leaves nothing to reply to. */
export function hasLink({ kind }: Pick<NoticeContent, 'kind'>): boolean {
  return kind !== 'cancellation';
}

export function formatNoticeAddress({
  property,
  unit,
}: Pick<NoticeContent, 'property' | 'unit'>): string {
  return [formatStreetLine(property), unit?.label].filter(Boolean).join(', ');
}

export function buildNoticeText(language: DocumentLanguage, content: NoticeContent): NoticeText {
  const locale = getNoticeLocale(language);
  const { t } = locale;
  return {
    heading: t(`text.headings.${content.kind}`),
    time: locale.formatSpan(content),
    paragraphs: listParagraphs(locale, content),
    linkCaption: hasLink(content) ? t(content.unit ? 'text.flatLink' : 'text.houseLink') : null,
  };
}

/** The body holds `LINK_PLACEHOLDER`. */
export function buildNoticeMessage(sender: Sender, content: NoticeContent): MessageText {
  const { t } = getNoticeLocale(sender.language);
  const { heading, time, paragraphs, linkCaption } = buildNoticeText(sender.language, content);
  const address = formatNoticeAddress(content);
  return {
    subject: truncateSubject(t(`text.subjects.${content.kind}`, { time, address })),
    body: buildMessageBody(sender, [
      `${heading}:\n${time}\n${address}`,
      ...paragraphs,
      ...(linkCaption ? [`${linkCaption}\n${LINK_PLACEHOLDER}`] : []),
    ]),
  };
}

function listParagraphs(
  { t, formatDate, formatSpan, getTaskLabel }: NoticeLocale,
  { kind, appointment: { tasks }, surveyorNames, previousSpan, missedVisitAt }: NoticeContent,
): string[] {
  if (kind === 'cancellation') return [t('text.cancellation')];
  const paragraphs: string[] = [];
  if (previousSpan) paragraphs.push(t('text.change', { time: formatSpan(previousSpan) }));
  if (missedVisitAt) paragraphs.push(t('text.missedVisit', { date: formatDate(missedVisitAt) }));
  if (tasks.length > 0) {
    paragraphs.push(t('text.work', { tasks: tasks.map(getTaskLabel).join(', ') }));
  }
  if (surveyorNames.length > 0) {
    paragraphs.push(t('text.surveyor', { names: surveyorNames.join(` ${t('text.or')} `) }));
  }
  return [...paragraphs, t('text.request')];
}
