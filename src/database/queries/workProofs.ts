import { listProvenJobs, type ProvenJob } from '../../domain/certificates/workProof';
import { isEntryOfVisit } from '../../domain/work/workEntries';
import type { Database } from '../schema';
import { findRecord, getRecord, listPropertyRecords } from './records';
import { listWorkEntries } from './workEntries';

/** Empty for a visit that was undone. */
export async function listVisitJobs(db: Database, visitId: string): Promise<ProvenJob[]> {
  const visit = await findRecord(db, 'visit', visitId);
  if (!visit) return [];
  const { propertyId } = visit;
  const entries = await listWorkEntries(db, propertyId);
  return listProvenJobs(
    entries.filter((entry) => isEntryOfVisit(entry, visit)),
    {
      decree: (await getRecord(db, 'property', propertyId)).foreignDecree,
      installations: await listPropertyRecords(db, 'installation', propertyId),
      defects: await listPropertyRecords(db, 'defect', propertyId),
    },
  );
}
