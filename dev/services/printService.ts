import cors from '@fastify/cors';
import Fastify from 'fastify';
import type { Browser } from 'playwright-core';
import type { PageMargins } from '../../src/ports/documents';
import { LOOPBACK_HOST } from './ports';

const BODY_LIMIT_BYTES = 100 * 1024 * 1024;

interface PrintRequest {
  html: string;
  margins: PageMargins;
}

interface PrintServiceOptions {
  port: number;
  appOrigins: string[];
  getBrowser(): Promise<Browser>;
}

export interface PrintService {
  url: string;
  close(): Promise<void>;
}

/** Prints `html` on A4 in a page that has neither scripts nor network access. */
export async function renderPdf(browser: Browser, request: PrintRequest): Promise<Buffer> {
  const { top, right, bottom, left } = request.margins;
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route('**', (route) => route.abort());
    await page.setContent(request.html);
    return await page.pdf({
      format: 'A4',
      printBackground: true,
      margin: { top: `${top}mm`, right: `${right}mm`, bottom: `${bottom}mm`, left: `${left}mm` },
    });
  } finally {
    await page.close();
  }
}

/** Serves the preview's printer on the loopback interface. */
export async function startPrintService(options: PrintServiceOptions): Promise<PrintService> {
  const app = Fastify({ bodyLimit: BODY_LIMIT_BYTES, forceCloseConnections: true });
  await app.register(cors, { origin: options.appOrigins });

  app.post<{ Body: PrintRequest }>(
    '/pdf',
    { schema: { body: { type: 'object', required: ['html', 'margins'] } } },
    async (request, reply) => {
      const pdf = await renderPdf(await options.getBrowser(), request.body);
      return reply.type('application/pdf').send(pdf);
    },
  );

  const url = await app.listen({ host: LOOPBACK_HOST, port: options.port });
  return { url, close: () => app.close() };
}
