import { fetchInvoiceJournal, requestArchiveLink } from '../../api/officeApi';
import type { Period } from '../../domain/dates/period';
import type { Session } from '../session/session';

type ExportSession = Pick<Session, 'api' | 'platform' | 'serverUrl' | 'sync'>;

/** Syncs first, so that the journal includes this device's latest invoices. */
export async function shareInvoiceJournal(
  { api, platform, sync }: ExportSession,
  period: Period,
  title: string,
): Promise<void> {
  await sync.syncRecords();
  const bytes = await fetchInvoiceJournal(api, period);
  const fileName = `Rechnungsjournal_${period.firstDate}_${period.lastDate}.csv`;
  const uri = await platform.fileSystem.writeCacheFile(fileName, bytes);
  await platform.sharing.shareFile({ uri, mediaType: 'text/csv', title });
}

/** The system's browser downloads the archive, which can be larger than the app's memory. */
export async function openDistrictArchive({
  api,
  platform,
  serverUrl,
  sync,
}: ExportSession): Promise<void> {
  await sync.syncNow();
  const { path } = await requestArchiveLink(api);
  await platform.links.openUrl(serverUrl + path);
}
