import { fetchJournal, requestArchiveLink, type JournalEntity } from '../../api/officeApi';
import type { Period } from '../../domain/dates/period';
import type { Session } from '../session/session';

type ExportSession = Pick<Session, 'api' | 'platform' | 'serverUrl' | 'sync'>;

const JOURNAL_FILE_NAMES = { invoice: 'Rechnungsjournal', payment: 'Zahlungsjournal' };

/** Syncs first, so that the journal includes this device's latest records. */
export async function shareJournal(
  { api, platform, sync }: ExportSession,
  entity: JournalEntity,
  period: Period,
  title: string,
): Promise<void> {
  await sync.syncRecords();
  const bytes = await fetchJournal(api, entity, period);
  const fileName = `${JOURNAL_FILE_NAMES[entity]}_${period.firstDate}_${period.lastDate}.csv`;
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
