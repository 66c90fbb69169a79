import { formatCityLine } from '../../domain/addresses/addressFormat';
import { formatIban } from '../../domain/banking/bankIdentifiers';
import { listAddressLines, type Issuer, type Recipient } from '../../domain/documents/parties';
import type { DocumentLanguage } from '../../domain/entities/district';
import { html, type Content, type Html } from '../../domain/text/html';
import { renderFacts, renderLines, type Fact } from './blocks';
import { BLOCK_STYLES } from './blockStyles';
import { getLocale } from './locale';
import { PAGE_STYLES } from './pageStyles';

/** A longer firm name takes more than one line of the letterhead's large type beside a logo. */
const MAX_LARGE_NAME_LENGTH = 38;

/** What every document of a firm has in common. */
export interface Letterhead {
  issuer: Issuer;
  language: DocumentLanguage;
  logoDataUri: string | null;
}

export interface Letter {
  title: string;
  /** Null for a document that is not posted. It then has no address window. */
  recipient: Recipient | null;
  /** The information block beside the address. */
  references: readonly Fact[];
  body: Content;
  isDraft?: boolean;
  /** Drawn again from its record, in place of the PDF that was issued. */
  isCopy?: boolean;
  /** `body` is a statutory pattern with its own head, so only `references` are added, below it. */
  isOfficialForm?: boolean;
}

/** The HTML of a document after DIN 5008, to be printed with `PAGE_MARGINS`. */
export function renderLetter(letterhead: Letterhead, letter: Letter): string {
  if (letter.isOfficialForm) return renderOfficialPage(letter);
  const { t } = getLocale(letterhead.language);
  const title = letter.isCopy ? `${letter.title} (${t('frame.copy')})` : letter.title;
  return renderPage(letterhead.language, title, [
    renderPageNumbers(`${title} · ${t('frame.page')} `),
    letter.isDraft && html`<div class="watermark">${t('frame.draft')}</div>`,
    renderLetterContent(letterhead, { ...letter, title }),
  ]);
}

export function renderLetterContent(letterhead: Letterhead, letter: Letter): Content {
  return html`<div class="letter">
    <main>
      ${renderLetterhead(letterhead)} ${renderHead(letterhead.issuer, letter)}
      <h1>${letter.title}</h1>
      ${letter.body}
    </main>
    ${renderFooter(letterhead)}
  </div>`;
}

function renderOfficialPage({ title, body, references }: Letter): string {
  return renderPage('de', title, [
    renderPageNumbers(`${getLocale('de').t('frame.page')} `),
    body,
    references.map(([label, value]) => html`<div class="small">${label}: ${value}</div>`),
  ]);
}

/** A page with the shared styles and nothing but `content`. */
export function renderPage(language: DocumentLanguage, title: string, content: Content): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${PAGE_STYLES} ${BLOCK_STYLES}
      </head>
      <body>
        ${content}
      </body>
    </html>`.toString();
}

/** Only Chromium prints page margin boxes, so a PDF made on iOS has no page numbers. */
function renderPageNumbers(prefix: string): Html {
  const cssText = prefix.replace(
    /\W/gu,
    (character) => `\\${character.codePointAt(0)?.toString(16)} `,
  );
  return html`<style>
    @page {
      @bottom-right {
        content: '${cssText}' counter(page) ' / ' counter(pages);
        font-size: 7pt;
        font-family: Helvetica, Roboto, Arial, sans-serif;
        color: #696158;
      }
    }
  </style>`;
}

function renderLetterhead({ issuer, language, logoDataUri }: Letterhead): Html {
  const { t } = getLocale(language);
  const isLongName = issuer.firmName.length > MAX_LARGE_NAME_LENGTH;
  return html`<header class="letterhead">
    <div>
      <strong class="${isLongName && 'long'}">${issuer.firmName}</strong>
      <div class="muted">${issuer.ownerName || t('frame.trade')}</div>
      <div class="muted small">${issuer.office}</div>
    </div>
    ${logoDataUri && html`<img src="${logoDataUri}" alt="" />`}
  </header>`;
}

function renderHead(issuer: Issuer, { recipient, references }: Letter): Html {
  if (!recipient) return renderFacts(references);
  const senderParts = [issuer.firmName, issuer.street, formatCityLine(issuer)];
  return html`<div class="head">
    <div class="window">
      <div class="sender">${senderParts.filter(Boolean).join(' · ')}</div>
      ${renderLines(listAddressLines(recipient))}
    </div>
    <div class="references">${renderFacts(references)}</div>
  </div>`;
}

function renderFooter({ issuer, language }: Letterhead): Html {
  const { t } = getLocale(language);
  const addLabel = (label: string, value: string): string => value && `${label} ${value}`;
  const columns = [
    [issuer.firmName, issuer.street, formatCityLine(issuer)],
    [addLabel(t('frame.phone'), issuer.phone), issuer.email, issuer.website],
    [issuer.bankName, addLabel('IBAN', formatIban(issuer.iban)), addLabel('BIC', issuer.bic)],
    [addLabel(t('frame.taxNumber'), issuer.taxNumber), addLabel(t('frame.vatId'), issuer.vatId)],
  ];
  return html`<footer>${columns.map((lines) => html`<div>${renderLines(lines)}</div>`)}</footer>`;
}
