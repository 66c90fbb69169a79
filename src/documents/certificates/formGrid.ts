import { html, type Content, type Html } from '../../domain/text/html';
import { renderLines } from '../frame/blocks';
import { getLocale } from '../frame/locale';
import type { Letter } from '../frame/page';

/** The patterns of KÜO Anlage 2 are German, whatever the district's document language. */
export const GERMAN = getLocale('de');

// The height of `.sender-row` puts the next row's address into the window of a DIN 5008 envelope.
const FORM_STYLES = html`<style>
  .official {
    font-size: 7.5pt;
    line-height: 1.2;
  }
  .official h1 {
    margin: 0;
    font-size: 13pt;
  }
  .box {
    margin-bottom: 1.6mm;
    border: 0.3mm solid #524646;
  }
  .row {
    display: flex;
    break-inside: avoid;
  }
  .row + .row {
    border-top: 0.15mm solid #a39b91;
  }
  .row > div {
    flex-basis: 0;
    min-width: 0;
  }
  .row > div + div {
    border-left: 0.15mm solid #a39b91;
  }
  .padded {
    padding: 0.45mm 1.5mm;
  }
  .shaded {
    background: #f3f1ec;
  }
  .pair {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
  }
  .pair > :last-child {
    flex: none;
    padding-left: 2mm;
  }
  .entry {
    font-size: 8pt;
    font-weight: bold;
    white-space: pre-line;
  }
  div.entry {
    min-height: 3.4mm;
  }
  .option {
    display: flex;
  }
  .tick {
    display: inline-block;
    flex: none;
    width: 3.8mm;
    font-size: 9pt;
    line-height: 3.2mm;
  }
  .sender-row {
    min-height: 41mm;
  }
  .sender-row img {
    max-width: 50mm;
    max-height: 11mm;
    margin-top: 1mm;
  }
  .address {
    min-height: 21mm;
    padding-top: 1.5mm;
    font-size: 9.5pt;
    white-space: pre-line;
  }
  .official .signature {
    width: auto;
    margin: 0;
  }
  .official .signature svg {
    width: 36mm;
    height: 12mm;
  }
  .official figcaption {
    padding-top: 0.4mm;
    font-size: inherit;
  }
</style>`;

export function buildOfficialForm(title: string, boxes: Content): Letter {
  const body = [FORM_STYLES, html`<div class="official">${boxes}</div>`];
  return { title, recipient: null, references: [], body, isOfficialForm: true };
}

export function renderBox(...rows: Content[]): Html {
  return html`<div class="box">${rows}</div>`;
}

export function renderRow(...cells: Content[]): Html {
  return html`<div class="row">${cells}</div>`;
}

export function renderHeadingRow(...cells: Content[]): Html {
  return html`<div class="row shaded">${cells}</div>`;
}

/** The cells of a row share its width by `weight`. */
export function renderCell(content: Content, weight = 1): Html {
  return renderColumn([html`<div class="padded">${content}</div>`], weight);
}

/** A cell that holds rows of its own. */
export function renderColumn(rows: Content[], weight = 1): Html {
  return html`<div style="flex-grow: ${weight}">${rows}</div>`;
}

export function renderEntry(value: Content): Html {
  return html`<span class="entry">${value}</span>`;
}

/** An entry within a sentence, or the pattern's dotted line. */
export function renderBlank(value: string | null): Content {
  return value ? renderEntry(value) : '………………';
}

/** A cell with its value below the label. */
export function renderField(label: string, value: Content, weight = 1): Html {
  return renderCell(
    html`<div>${label}</div>
      <div class="entry">${value}</div>`,
    weight,
  );
}

/** A cell with its value at the right of the label. */
export function renderInlineField(label: Content, value: Content, weight = 1): Html {
  return renderCell(
    html`<div class="pair"><span>${label}</span> <span>${value}</span></div>`,
    weight,
  );
}

export function renderAddress(label: string, lines: readonly Content[]): Html {
  return html`<div>${label}</div>
    <div class="address">${renderLines(lines)}</div>`;
}

export function renderTick(isTicked: boolean): Html {
  return html`<span class="tick">${isTicked ? '☒' : '☐'}</span>`;
}

export function renderOption(isTicked: boolean, label: Content): Html {
  return html`<div class="option">${renderTick(isTicked)} <span>${label}</span></div>`;
}

/** Null leaves both boxes empty. */
export function renderYesNo(answer: boolean | null, [yes, no] = ['ja', 'nein']): Html {
  return html`${renderTick(answer === true)} ${yes} &nbsp; ${renderTick(answer === false)} ${no}`;
}
