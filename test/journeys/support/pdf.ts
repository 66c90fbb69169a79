import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

export interface PdfContent {
  /** All text, with each run of white space as one space. */
  text: string;
  pageTexts: string[];
  /** PDF.js's drawing operators by name, such as `paintImageXObject`. */
  operators: string[];
  /** `length` counts commands and coordinates. A signature is a long `stroke`. */
  paths: { paint: string; length: number }[];
}

// PDF.js needs this method of Node 21 to read a font, and would drop every operator after one.
ArrayBuffer.prototype.transferToFixedLength ??= function (this: ArrayBuffer, byteLength) {
  return this.slice(0, byteLength);
};

export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  const { OPS } = await getResolvedPDFJS();
  const namesByCode = new Map(Object.entries(OPS).map(([name, code]) => [code, name]));
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { stopAtErrors: true });
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  const content: PdfContent = { text: pageTexts.join(' '), pageTexts, operators: [], paths: [] };

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { fnArray, argsArray } = await (await pdf.getPage(pageNumber)).getOperatorList();
    fnArray.forEach((code, index) => {
      content.operators.push(namesByCode.get(code)!);
      if (code !== OPS.constructPath) return;
      const [paintCode, [pathData]] = argsArray[index];
      content.paths.push({ paint: namesByCode.get(paintCode)!, length: pathData?.length ?? 0 });
    });
  }
  return content;
}

/** Waits for the PDF viewer in `scope`, such as the print dialog, to show pages, and reads them. */
export async function readShownPdf(scope: Page | Locator): Promise<PdfContent> {
  const viewer = scope.locator('[data-pdf-uri]:visible:has(canvas)');
  const bytes = await viewer.evaluate(async (element: HTMLElement) => {
    const response = await fetch(element.dataset.pdfUri!);
    return new Uint8Array(await response.arrayBuffer());
  });
  return readPdf(bytes);
}

/** Returns the file behind a link in the share sheet or the mail app. */
export async function downloadFile(link: Locator): Promise<Buffer> {
  const download = link.page().waitForEvent('download');
  await link.click();
  return readFile(await (await download).path());
}
