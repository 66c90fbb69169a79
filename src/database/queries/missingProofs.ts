import { indexByProperty } from '../../domain/collections/indexByProperty';
import { listMissingProofFindings, type Finding } from '../../domain/enforcement/findings';
import type { Database } from '../schema';
import { createRecordReader } from './recordReader';
import { listPropertyRecords } from './records';
import { listWorkEntries } from './workEntries';

/** The overdue Formblätter of those of `propertyIds` whose work another firm does. */
export async function listMissingProofs(
  db: Database,
  today: string,
  ...propertyIds: string[]
): Promise<Finding[]> {
  const properties = await db
    .selectFrom('property')
    .select(['id', 'outsideFirm'])
    .where('id', 'in', propertyIds)
    .where('outsideFirm', 'is not', null)
    .$narrowType<{ outsideFirm: string }>()
    .execute();
  if (properties.length === 0) return [];

  const ids = properties.map(({ id }) => id);
  const getDecrees = indexByProperty(await listPropertyRecords(db, 'decree', ...ids));
  const getInstallations = indexByProperty(
    await createRecordReader(db)('installation', { propertyId: ids, kind: ['fireplace'] }),
  );
  const getEntries = indexByProperty(await listWorkEntries(db, ...ids));
  return properties.flatMap(({ id, outsideFirm }) => {
    const records = {
      decrees: getDecrees(id),
      installations: getInstallations(id),
      entries: getEntries(id),
    };
    return listMissingProofFindings(records, outsideFirm, today);
  });
}
