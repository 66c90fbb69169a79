import type { EntityRecord } from '../../domain/entities/registry';
import { buildFeeTable, type FeeTable } from '../../domain/fees/feeTable';
import type { Database } from '../schema';
import { getDocumentLanguage } from './district';

/** The master's own rates, oldest first. */
export function listFeeRates(db: Database): Promise<EntityRecord<'feeRate'>[]> {
  return db.selectFrom('feeRate').selectAll().orderBy('validFrom').execute();
}

/** The rates for work done on `date`, with texts in the language of the documents. */
export async function loadFeeTable(db: Database, date: string): Promise<FeeTable> {
  return buildFeeTable(await listFeeRates(db), date, await getDocumentLanguage(db));
}
