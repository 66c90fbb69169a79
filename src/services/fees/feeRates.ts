import { getDocumentLanguage } from '../../database/queries/district';
import { findRecord } from '../../database/queries/records';
import { deriveRecordId } from '../../domain/entities/recordId';
import type { EntityInput } from '../../domain/entities/registry';
import { buildFeeTable } from '../../domain/fees/feeTable';
import type { Session } from '../session/session';

type FeeSession = Pick<Session, 'store' | 'user'>;

/** A row has one rate for each first day, so a second one replaces it, also from another device. */
export async function saveFeeRate(
  { store, user }: FeeSession,
  { rowNo, validFrom, rate, text }: EntityInput<'feeRate'>,
): Promise<void> {
  const id = deriveRecordId(user.districtId, `feeRate/${rowNo}/${validFrom}`);
  await store.write(async (writer) => {
    // The statutory text is not copied, so that it goes on following the documents' language.
    const { rows } = buildFeeTable([], validFrom, await getDocumentLanguage(writer.db));
    const isStatutoryText = rows.some((row) => row.rowNo === rowNo && row.text === text);
    const values = { rowNo, validFrom, rate, text: isStatutoryText ? null : text };
    if (await findRecord(writer.db, 'feeRate', id))
      await writer.updateRecord('feeRate', id, values);
    else await writer.createRecord('feeRate', { ...values, id });
  });
}

export function deleteFeeRate({ store }: FeeSession, id: string): Promise<void> {
  return store.write((writer) => writer.deleteRecord('feeRate', id));
}
