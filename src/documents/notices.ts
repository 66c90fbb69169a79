import { splitIntoChunks } from '../domain/collections/splitIntoChunks';
import { buildRecipient, listAddressLines } from '../domain/documents/parties';
import type { NoticeDraft } from '../domain/notices/noticeDrafts';
import { buildNoticeText, formatNoticeAddress } from '../domain/notices/noticeText';
import { html, type Html } from '../domain/text/html';
import { joinDetails } from '../domain/text/joinDetails';
import { BLANK_PAGE } from './frame/blocks';
import { renderPage, type Letterhead } from './frame/page';
import { renderQrCode } from './frame/qrCode';

interface NoticeCard {
  draft: NoticeDraft;
  link: string | null;
}

const CARDS_PER_SHEET = 4;

// The fixed height keeps a sheet's cards on one page. One more page would put cards on a back.
const CARD_STYLES = html`<style>
  .card {
    display: flex;
    height: 65mm;
    padding-top: 5mm;
    overflow: hidden;
    border-bottom: 0.2mm dashed #696158;
    break-inside: avoid;
    page-break-inside: avoid;
  }
  .card .message {
    flex: 1;
    min-width: 0;
  }
  .card .side {
    width: 36mm;
    margin-left: 3mm;
    font-size: 8pt;
    line-height: 1.2;
    text-align: center;
  }
  .card img {
    max-width: 36mm;
    max-height: 14mm;
  }
  .card .qr {
    display: block;
    width: 32mm;
    height: 32mm;
    margin: 0 auto;
  }
  .card .heading {
    color: #a84f00;
    font-size: 13pt;
    font-weight: 700;
  }
  .card .time {
    margin-bottom: 1.5mm;
    font-size: 17pt;
    font-weight: 700;
  }
  .card p {
    margin: 0 0 2mm;
  }
</style>`;

/** A blank page follows each sheet, or a duplex printer would put a neighbour on a card's back. */
export function renderNoticeCards(
  letterhead: Letterhead,
  title: string,
  cards: readonly NoticeCard[],
): string {
  return renderPage(letterhead.language, title, [
    CARD_STYLES,
    splitIntoChunks(cards, CARDS_PER_SHEET).map((sheet, index) => [
      index > 0 && BLANK_PAGE,
      sheet.map((card) => renderCard(letterhead, card)),
    ]),
  ]);
}

function renderCard(
  { issuer, language, logoDataUri }: Letterhead,
  { draft, link }: NoticeCard,
): Html {
  const { heading, time, paragraphs, linkCaption } = buildNoticeText(language, draft);
  return html`<div class="card">
    <div class="message">
      <p class="muted">${joinDetails([formatNoticeAddress(draft), formatAddressee(draft)])}</p>
      <div class="heading">${heading}</div>
      <div class="time">${time}</div>
      <p>${paragraphs.join(' ')}</p>
      <div class="small">${joinDetails([issuer.firmName, issuer.phone, issuer.email])}</div>
      <div class="small muted">${link}</div>
    </div>
    <div class="side">
      ${logoDataUri && html`<img src="${logoDataUri}" alt="" />`}
      ${link && [html`<div>${linkCaption}</div>`, renderQrCode(link)]}
    </div>
  </div>`;
}

/** The card of someone who lives elsewhere has to be posted, so it gives their address. */
function formatAddressee({ contact, property }: NoticeDraft): string | undefined {
  if (!contact?.street) return contact?.name;
  return listAddressLines(buildRecipient(contact, property)).join(', ');
}
