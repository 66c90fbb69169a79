import { html } from '../../domain/text/html';
import type { PageMargins } from '../../ports/documents';

/** DIN 5008: 25 mm at the left. They leave 165 × 267 mm of an A4 page. */
export const PAGE_MARGINS: PageMargins = { top: 15, right: 20, bottom: 15, left: 25 };

// WebKit scales a printed page until its content fits, so the body's fixed width keeps a
// millimetre a millimetre.
// The letterhead's height puts the address field 45 mm below the paper's edge (DIN 5008, form B).
// The footer's sticky offset exceeds any print job, so it stops at its letter's foot at any height.
export const PAGE_STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    width: 165mm;
    color: #1c1917;
    font:
      9.5pt/1.4 'Helvetica Neue',
      Helvetica,
      Roboto,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    font-variant-ligatures: none;
    overflow-wrap: break-word;
  }
  .letter {
    min-height: 262mm;
  }
  main {
    display: flow-root;
  }
  h1,
  h2,
  h3 {
    break-after: avoid;
  }
  h1 {
    margin-bottom: 3mm;
    font-size: 15pt;
    line-height: 1.2;
    letter-spacing: -0.01em;
    color: #4e3629;
  }
  h2 {
    margin: 4.5mm 0 1.2mm;
    font-size: 10.5pt;
    color: #4e3629;
  }
  h3 {
    font-size: 9.5pt;
  }
  p {
    margin-bottom: 2.4mm;
    orphans: 2;
    widows: 2;
  }
  svg,
  img {
    display: block;
  }

  .letterhead {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 22mm;
    margin-bottom: 8mm;
    padding-bottom: 3mm;
    overflow: hidden;
    border-bottom: 0.5mm solid #ea7600;
  }
  .letterhead strong {
    display: block;
    font-size: 15pt;
    line-height: 1.15;
    letter-spacing: -0.01em;
    color: #4e3629;
  }
  .letterhead .long {
    font-size: 11pt;
  }
  .letterhead img {
    max-width: 55mm;
    max-height: 18mm;
    margin-left: 8mm;
  }
  .head {
    display: flex;
    justify-content: space-between;
    min-height: 45mm;
    margin-bottom: 5mm;
  }
  .window {
    width: 80mm;
    font-size: 10.5pt;
    line-height: 1.25;
  }
  .sender {
    display: flex;
    align-items: flex-end;
    height: 17.7mm;
    padding-bottom: 2.5mm;
    font-size: 7pt;
    color: #696158;
  }
  .references {
    width: 70mm;
    padding-top: 5mm;
    font-size: 8.5pt;
  }
  .references .fact {
    padding: 0.3mm 0;
    border: 0;
  }
  .references dt {
    width: 29mm;
  }
  footer {
    position: sticky;
    top: 1000000mm;
    display: flex;
    justify-content: space-between;
    margin-top: 5mm;
    padding-top: 2mm;
    border-top: 0.2mm solid #c9c2b8;
    font-size: 7pt;
    color: #696158;
    break-before: avoid;
    break-inside: avoid;
  }
  footer > div {
    max-width: 30%;
  }
  .watermark {
    position: absolute;
    top: 115mm;
    left: 0;
    width: 165mm;
    font-size: 72pt;
    font-weight: bold;
    text-align: center;
    text-transform: uppercase;
    color: rgba(190, 18, 60, 0.13);
    transform: rotate(-24deg);
  }
</style>`;
