import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { MINUTE_MS } from '../../src/domain/dates/durations';
import type { ArchiveRequest } from '../../src/domain/office/archiveLink';
import type { ArchiveContext } from './archiveJob';
import { buildArchivePath, redeemArchiveLink } from './archiveLinks';
import { createDistrictArchive } from './districtArchive';
import { createHandOverPackage } from './handOver/handOverPackage';
import { createPersonExport } from './person/personExport';

/** Each download holds one of the pool's ten connections. */
export const MAX_CONCURRENT_DOWNLOADS = 2;
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

const FILE_NAMES = { district: 'Kehrtag', handOver: 'Bezirksuebergabe', person: 'Datenauskunft' };

// The browser shows these to the master.
const INVALID_LINK_TEXT = `Dieser Link ist abgelaufen oder wurde schon benutzt. Starten Sie den Download in Kehrtag erneut.

This link has expired or was already used. Start the download in Kehrtag again.`;

const SERVER_BUSY_TEXT = `Es werden gerade andere Archive geladen. Starten Sie den Download in Kehrtag in einigen Minuten erneut.

Other archives are being downloaded. Start the download in Kehrtag again in a few minutes.`;

export function registerArchiveDownload(app: FastifyInstance, context: ArchiveContext): void {
  let downloadCount = 0;

  app.get<{ Params: { secret: string } }>(
    buildArchivePath(':secret'),
    // A HEAD request would use up the link.
    { compress: false, exposeHeadRoute: false },
    async (request, reply) => {
      const link = await redeemArchiveLink(context, request.params.secret);
      if (!link) return sendText(reply, 410, INVALID_LINK_TEXT);
      if (downloadCount >= MAX_CONCURRENT_DOWNLOADS) return sendText(reply, 429, SERVER_BUSY_TEXT);

      reply.raw.setTimeout(IDLE_TIMEOUT_MS, () => reply.raw.destroy());
      const archive = createArchive(context, link.districtId, link.request);
      downloadCount += 1;
      archive.once('close', () => (downloadCount -= 1));
      const fileName = `${FILE_NAMES[link.request.kind]}_${toLocalDate(context.getNow())}.zip`;
      return reply
        .type('application/zip')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(archive);
    },
  );
}

function createArchive(
  context: ArchiveContext,
  districtId: string,
  { kind, documentIds = [], contactIds = [] }: ArchiveRequest,
): Readable {
  switch (kind) {
    case 'district':
      return createDistrictArchive(context, districtId);
    case 'handOver':
      return createHandOverPackage(context, districtId, documentIds);
    case 'person':
      return createPersonExport(context, districtId, contactIds);
  }
}

function sendText(reply: FastifyReply, status: number, text: string): FastifyReply {
  return reply.status(status).type('text/plain; charset=utf-8').send(text);
}
