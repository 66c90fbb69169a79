import { fetchDatevArchive } from '../../api/bankingApi';
import type { Period } from '../../domain/dates/period';
import { shareBytes } from '../files/fileExchange';
import type { BankingSession } from './directDebits';

export async function shareDatevArchive(
  { api, platform }: BankingSession,
  period: Period,
  title: string,
): Promise<void> {
  const fileName = `DATEV_${period.firstDate}_${period.lastDate}.zip`;
  const bytes = await fetchDatevArchive(api, period);
  await shareBytes(platform, bytes, { fileName, mediaType: 'application/zip', title });
}
