import { splitIntoChunks } from '../domain/collections/splitIntoChunks';
import type { DocumentLanguage } from '../domain/entities/district';
import { formatNoticeAddress, type Notice } from '../domain/planning/notice';
import { html, type Html } from '../domain/text/html';
import { joinDetails } from '../domain/text/joinDetails';
import { i18n } from '../i18n/i18n';
import { buildMessageBody, type MessageText } from './coverMessage';
import { getLocale } from './frame/locale';
import { renderPage, type Letterhead } from './frame/page';

const CARDS_PER_SHEET = 4;

// The fixed height keeps a sheet's cards on one page. One more page would put cards on a back.
const CARD_STYLES = html`<style>
  .card {
    box-sizing: border-box;
    height: 65mm;
    padding-top: 5mm;
    overflow: hidden;
    border-bottom: 0.2mm dashed #696158;
    break-inside: avoid;
    page-break-inside: avoid;
  }
  .card img {
    float: right;
    max-width: 40mm;
    max-height: 18mm;
  }
  .card .heading {
    color: #a84f00;
    font-size: 13pt;
    font-weight: 700;
  }
  .card .time {
    margin: 1mm 0 3mm;
    font-size: 17pt;
    font-weight: 700;
  }
  .card p {
    margin: 0 0 2mm;
  }
  .blank-page {
    break-before: page;
    page-break-before: always;
    break-after: page;
    page-break-after: always;
  }
</style>`;

interface NoticeText {
  subject: string;
  heading: string;
  time: string;
  paragraphs: string[];
}

export function buildNoticeText(language: DocumentLanguage, notice: Notice): NoticeText {
  const t = i18n.getFixedT(language, 'planning');
  const { formatWeekday, formatDate, formatTimeRange, getTaskLabel } = getLocale(language);
  const { start, end, tasks } = notice.appointment;
  const time = t('notices.time', {
    date: `${formatWeekday(start)} ${formatDate(start)}`,
    timeRange: formatTimeRange(start, end),
  });
  const work =
    tasks.length > 0 ? [t('notices.work', { tasks: tasks.map(getTaskLabel).join(', ') })] : [];
  return {
    subject: t('notices.subject', { time, address: formatNoticeAddress(notice) }),
    heading: t('notices.heading'),
    time,
    paragraphs: [...work, t('notices.request')],
  };
}

export function buildNoticeMessage(letterhead: Letterhead, notice: Notice): MessageText {
  const { subject, heading, time, paragraphs } = buildNoticeText(letterhead.language, notice);
  const announcement = `${heading}:\n${time}\n${formatNoticeAddress(notice)}`;
  return { subject, body: buildMessageBody(letterhead, [announcement, ...paragraphs]) };
}

/** A blank page follows each sheet, or a duplex printer would put a neighbour on a card's back. */
export function renderNoticeCards(
  letterhead: Letterhead,
  title: string,
  notices: readonly Notice[],
): string {
  return renderPage(letterhead.language, title, [
    CARD_STYLES,
    splitIntoChunks(notices, CARDS_PER_SHEET).map((sheet, index) => [
      index > 0 && html`<div class="blank-page">&nbsp;</div>`,
      sheet.map((notice) => renderCard(letterhead, notice)),
    ]),
  ]);
}

function renderCard({ issuer, language, logoDataUri }: Letterhead, notice: Notice): Html {
  const { heading, time, paragraphs } = buildNoticeText(language, notice);
  return html`<div class="card">
    ${logoDataUri && html`<img src="${logoDataUri}" alt="" />`}
    <p class="muted">${joinDetails([formatNoticeAddress(notice), notice.contactName])}</p>
    <div class="heading">${heading}</div>
    <div class="time">${time}</div>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    <p class="small">${joinDetails([issuer.firmName, issuer.phone, issuer.email])}</p>
  </div>`;
}
