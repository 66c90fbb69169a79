import { html } from '../../domain/text/html';

// WebKit honours `break-inside` on blocks but not on table rows, hence `.cell`.
export const BLOCK_STYLES = html`<style>
  .fact {
    display: flex;
    padding: 0.8mm 0;
    border-bottom: 0.15mm solid #e4dfd7;
    break-inside: avoid;
  }
  dt {
    flex: none;
    width: 36%;
    padding-right: 2mm;
    color: #696158;
  }
  dd {
    flex: 1;
    min-width: 0;
  }
  dd,
  .text {
    white-space: pre-line;
  }
  dl,
  table {
    margin-bottom: 3mm;
  }
  .checklist dt {
    width: 72%;
  }
  .checklist dd {
    text-align: right;
  }
  .columns {
    display: flex;
    justify-content: space-between;
    break-inside: avoid;
  }
  .columns > div {
    width: 79mm;
  }

  .outcome {
    display: flex;
    align-items: flex-end;
  }
  .outcome .callout {
    flex: 1;
    margin: 0 6mm 0 0;
    font-size: 8.5pt;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr,
  .cell,
  .together {
    break-inside: avoid;
  }
  th,
  td {
    padding: 1.3mm 1.8mm;
    text-align: left;
    vertical-align: top;
  }
  th {
    background: #f3f1ec;
    font-size: 8pt;
    color: #4e3629;
  }
  td {
    border-bottom: 0.15mm solid #e4dfd7;
  }
  .dense {
    font-size: 8.5pt;
    line-height: 1.3;
  }
  .dense td {
    padding-top: 0.7mm;
    padding-bottom: 0.7mm;
  }
  .dense .fact {
    padding: 0.5mm 0;
  }
  .dense h2,
  .clauses h2 {
    margin: 2mm 0 0.4mm;
    font-size: 9.5pt;
  }
  .right {
    text-align: right;
  }
  .muted {
    color: #696158;
  }
  .small {
    font-size: 8pt;
  }
  .good {
    color: #047857;
  }
  .warning {
    color: #b45309;
  }
  .bad {
    color: #be123c;
  }

  .totals {
    width: 80mm;
    margin-left: auto;
  }
  .totals .fact {
    padding: 1mm 1.8mm;
    border: 0;
  }
  .totals dt {
    width: 55%;
  }
  .totals dd {
    text-align: right;
  }
  .totals .fact:last-child {
    border-top: 0.4mm solid #1c1917;
    font-size: 11.5pt;
    font-weight: bold;
  }
  .totals .fact:last-child dt {
    color: inherit;
  }
  .callout {
    display: flex;
    align-items: center;
    margin: 3mm 0;
    padding: 2.5mm 4mm;
    border-radius: 1.5mm;
    background: #f3f1ec;
    break-inside: avoid;
  }
  .callout > div:first-child {
    flex: 1;
    min-width: 0;
  }
  .callout .text {
    color: #1c1917;
  }
  .callout.good {
    background: #ecfdf5;
  }
  .callout.warning {
    background: #fffbeb;
  }
  .callout.bad {
    background: #fff1f2;
  }
  .qr {
    width: 28mm;
    height: 28mm;
    margin-left: 5mm;
  }
  .signature {
    width: 62mm;
    margin-top: 2mm;
    break-inside: avoid;
  }
  .signature svg {
    width: 54mm;
    height: 18mm;
    overflow: visible;
  }
  .signature figcaption {
    padding-top: 1mm;
    border-top: 0.2mm solid #1c1917;
    font-size: 8pt;
  }
  .photo {
    max-width: 79mm;
    max-height: 70mm;
    margin-bottom: 3mm;
    border-radius: 1.5mm;
  }
</style>`;
