import type { Browser } from '@playwright/test';
import { renderPdf } from '../../../dev/services/printService';
import { createDocumentFixture } from '../../support/documentFixture';

/** A device without a server or screens, whose PDFs `browser` prints. */
export function createPrintingFixture(browser: Browser) {
  return createDocumentFixture({
    printer: {
      renderPdf: (html, margins) => renderPdf(browser, { html, margins }),
      printPdf: async () => {},
    },
  });
}
