import { unpackPath } from '../../domain/drawing/packedPath';
import { SIGNATURE_VIEW_BOX } from '../../domain/entities/signature';
import { html, type Content, type Html } from '../../domain/text/html';

type Tone = 'neutral' | 'good' | 'warning' | 'bad';

export type Fact = readonly [label: string, value: Content];

interface Column {
  heading: string;
  /** In millimetres. Columns without one share the rest. */
  width?: number;
  align?: 'right';
}

/** Between two sheets, so that a duplex printer cannot put one on the back of the other. */
export const BLANK_PAGE = html`<div
  class="blank-page"
  style="break-before: page; page-break-before: always; break-after: page; page-break-after: always"
>
  &nbsp;
</div>`;

/** Keeps the line breaks of `text`. */
export function renderParagraph(text: string | null, className = ''): Content {
  return text && html`<p class="text ${className}">${text}</p>`;
}

/** Puts the postcode and city of a one-line address on a line of their own. */
export function splitAddress(address: string | null): string | null {
  return address && address.replace(/, (?=[^,]*$)/, '\n');
}

export function renderLines(lines: readonly Content[]): Content {
  return lines.filter(Boolean).map((line) => html`<div>${line}</div>`);
}

/** Labels with their values. A fact with an empty value is left out. */
export function renderFacts(facts: readonly Fact[]): Html {
  const rows = facts
    .filter(([, value]) => value || value === 0)
    .map(
      ([label, value]) =>
        html`<div class="fact">
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return html`<dl>${rows}</dl>`;
}

export function renderSection(heading: string, content: Content): Html {
  return html`<h2>${heading}</h2>
    ${content}`;
}

export function renderColumns(left: Content, right: Content): Html {
  return html`<div class="columns">
    <div>${left}</div>
    <div>${right}</div>
  </div>`;
}

/** No page break falls inside a row. */
export function renderTable(
  columns: readonly Column[],
  rows: readonly (readonly Content[])[],
): Html {
  const headings = columns.map(
    ({ heading, width, align }) =>
      html`<th class="${align}" style="width: ${width ? `${width}mm` : 'auto'}">${heading}</th>`,
  );
  const renderCell = (cell: Content, index: number): Html =>
    html`<td class="${columns[index]?.align}"><div class="cell">${cell}</div></td>`;
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map(renderCell)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

export function renderStatus(text: string, tone: Tone): Html {
  return html`<strong class="${tone}">${text}</strong>`;
}

export function renderCallout(tone: Tone, heading: string, text: string, aside?: Content): Html {
  return html`<div class="callout ${tone}">
    <div>
      <h3>${heading}</h3>
      <div class="text">${text}</div>
    </div>
    ${aside}
  </div>`;
}

/** Without `svgPath` the line stays blank, for a pen. */
export function renderSignature(svgPath: string | null, captionLines: readonly Content[]): Html {
  const { width, height } = SIGNATURE_VIEW_BOX;
  const strokes =
    svgPath &&
    html`<path
      d="${unpackPath(svgPath)}"
      fill="none"
      stroke="#1b2a6b"
      stroke-width="4"
      stroke-linecap="round"
      stroke-linejoin="round"
    />`;
  return html`<figure class="signature">
    <svg viewBox="0 0 ${width} ${height}">${strokes}</svg>
    <figcaption>${renderLines(captionLines)}</figcaption>
  </figure>`;
}
