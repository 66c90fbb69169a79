import type { Language } from '../../i18n/language';
import { html, type Html } from '../text/html';
import { createBookDescriber, type EntryText, type SectionText } from './bookText';
import { getBookTexts } from './fieldText';
import {
  formatVolumeTitle,
  listVolumeFacts,
  type RegisterHeading,
  type Volume,
  type VolumeFormat,
} from './volumes';

/** About 200 pages. */
const ENTRIES_PER_VOLUME = 6000;

// Blocks rather than table rows, because WebKit would break those across pages.
export const REGISTER_STYLES = html`<style>
  .house {
    font-size: 8pt;
    line-height: 1.3;
  }
  .house h2 {
    margin: 5mm 0 0;
    padding: 1mm 1.5mm;
    background: #f3f1ec;
    font-size: 10pt;
  }
  .house h3 {
    margin: 1.6mm 0 0.3mm;
    font-size: 8pt;
    color: #4e3629;
  }
  .entry {
    display: flex;
    padding: 0.4mm 0;
    border-top: 0.15mm solid #e4dfd7;
    break-inside: avoid;
  }
  .entry .date {
    flex: 0 0 17mm;
  }
  .entry .title {
    flex: 0 0 42mm;
    padding-right: 2mm;
  }
  .entry .details {
    flex: 1;
    min-width: 0;
  }
  .superseded .date,
  .superseded .title {
    text-decoration: line-through;
  }
  .entry .change {
    font-weight: bold;
    color: #a84f00;
  }
  .house .empty {
    margin-top: 1.2mm;
    color: #696158;
    break-before: avoid;
  }
</style>`;

export function createHtmlFormat(language: Language): VolumeFormat<Html> {
  const describeBook = createBookDescriber(language);
  const { emptySections } = getBookTexts(language);
  return {
    maxEntryCount: ENTRIES_PER_VOLUME,
    renderBook(book) {
      const sections = describeBook(book);
      const emptyNumbers = sections
        .filter(({ entries }) => entries.length === 0)
        .map(({ number }) => number)
        .join(', ');
      return html`<section class="house">
        <h2>${book.address}</h2>
        ${sections.filter(({ entries }) => entries.length > 0).map(renderSection)}
        ${emptyNumbers && html`<div class="empty">${emptySections} ${emptyNumbers}</div>`}
      </section>`;
    },
  };
}

/** A volume as a page for any browser, without the firm's letterhead. */
export function renderVolumePage(heading: RegisterHeading, volume: Volume<Html>): string {
  const title = formatVolumeTitle(heading, volume);
  const facts = listVolumeFacts(heading, volume).map(
    ([label, value]) => value && html`<div>${label}: ${value}</div>`,
  );
  return html`<!doctype html>
    <html lang="${heading.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${REGISTER_STYLES}
      </head>
      <body style="max-width: 190mm; margin: auto; font: 10pt Helvetica, Arial, sans-serif">
        <h1>${title}</h1>
        ${facts} ${volume.parts}
      </body>
    </html>`.toString();
}

function renderSection({ title, entries }: SectionText): Html {
  return html`<h3>${title}</h3>
    ${entries.map(renderEntry)}`;
}

function renderEntry({ date, title, details, isSuperseded, laterChange }: EntryText): Html {
  const change = laterChange && html`<div class="change">${laterChange}</div>`;
  return html`<div class="entry ${isSuperseded && 'superseded'}">
    <div class="date">${date}</div>
    <div class="title">${title}</div>
    <div class="details">${details}${change}</div>
  </div>`;
}
