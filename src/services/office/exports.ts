import { fetchJournal, requestArchiveLink, type JournalEntity } from '../../api/officeApi';
import type { Period } from '../../domain/dates/period';
import { shareBytes } from '../files/fileExchange';
import type { Session } from '../session/session';

type ExportSession = Pick<Session, 'api' | 'platform' | 'serverUrl' | 'sync'>;

const JOURNAL_FILE_NAMES = { invoice: 'Rechnungsjournal', payment: 'Zahlungsjournal' };

export async function shareJournal(
  { api, platform }: ExportSession,
  entity: JournalEntity,
  period: Period,
  title: string,
): Promise<void> {
  const bytes = await fetchJournal(api, entity, period);
  const fileName = `${JOURNAL_FILE_NAMES[entity]}_${period.firstDate}_${period.lastDate}.csv`;
  await shareBytes(platform, bytes, { fileName, mediaType: 'text/csv', title });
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
