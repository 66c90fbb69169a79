import { fetchJournal, requestArchiveLink, type JournalEntity } from '../../api/officeApi';
import type { Period } from '../../domain/dates/period';
import type { ArchiveRequest } from '../../domain/office/archiveLink';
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
export async function openArchive(
  { api, platform, serverUrl }: ExportSession,
  request: ArchiveRequest,
): Promise<void> {
  const { path } = await requestArchiveLink(api, request);
  await platform.links.openUrl(serverUrl + path);
}

export async function openDistrictArchive(session: ExportSession): Promise<void> {
  await session.sync.syncNow();
  await openArchive(session, { kind: 'district' });
}
