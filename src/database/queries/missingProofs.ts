import { indexByProperty } from '../../domain/collections/indexByProperty';
import { DECREED_TASKS } from '../../domain/decrees/decreeSchedule';
import { listMissingProofFindings, type Finding } from '../../domain/enforcement/findings';
import { listEffectiveRecords } from '../../domain/entities/voids';
import { sortByDate } from '../../domain/register/registerEntry';
import type { Database } from '../schema';
import { createRecordReader } from './recordReader';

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

  const readRecords = createRecordReader(db);
  const ofHouses = { propertyId: properties.map(({ id }) => id) };
  const fireplaces = await readRecords('installation', { ...ofHouses, kind: ['fireplace'] });
  const entries = await readRecords('workEntry', { ...ofHouses, task: [...DECREED_TASKS] });
  const getDecrees = indexByProperty(await readRecords('decree', ofHouses));
  const getInstallations = indexByProperty(fireplaces);
  const getEntries = indexByProperty(sortByDate(listEffectiveRecords(entries), ({ date }) => date));
  return properties.flatMap(({ id, outsideFirm }) => {
    const records = {
      decrees: getDecrees(id),
      installations: getInstallations(id),
      entries: getEntries(id),
    };
    return listMissingProofFindings(records, outsideFirm, today);
  });
}
