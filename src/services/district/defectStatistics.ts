import { listDefectGroups } from '../../database/queries/defectStatistics';
import { getRecord } from '../../database/queries/records';
import { buildDefectStatistics } from '../../documents/defectStatistics';
import { getLocale } from '../../documents/frame/locale';
import type { Period } from '../../domain/dates/period';
import type { EntityRecord } from '../../domain/entities/registry';
import { writeDocuments, type DocumentSession } from '../documents/documentTransaction';
import { storeLetter } from '../documents/storeReport';

/** Stores a district document, which every member's device downloads. */
export function storeDefectStatistics(
  session: DocumentSession,
  period: Period,
): Promise<EntityRecord<'document'>> {
  return writeDocuments(session, async (transaction) => {
    const { writer, letterhead, user, today } = transaction;
    const { name: districtName } = await getRecord(writer.db, 'district', user.districtId);
    const groups = await listDefectGroups(writer.db, period, today);
    const statistics = { districtName, period, today, groups };
    const letter = buildDefectStatistics(getLocale(letterhead.language), statistics);
    return storeLetter(transaction, letter, { kind: 'defectStats' });
  });
}
