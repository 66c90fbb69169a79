import { listPropertyRecords } from '../../database/queries/records';
import { listUnits } from '../../database/queries/units';
import type { Database } from '../../database/schema';
import { getDefectUnitId } from '../../domain/defects/defectInstallation';
import type { EntityRecord } from '../../domain/entities/registry';
import { isBlockOfFlats } from '../../domain/visits/visitHistory';

/** The defects that one notice covers. */
interface DefectGroup {
  /** Null for the defects that lie in no flat of a block. */
  unit: EntityRecord<'unit'> | null;
  defectIds: string[];
}

export async function groupOpenDefectsByFlat(
  db: Database,
  propertyId: string,
): Promise<DefectGroup[]> {
  const units = await listUnits(db, propertyId);
  const installations = await listPropertyRecords(db, 'installation', propertyId);
  const defects = await listPropertyRecords(db, 'defect', propertyId);
  const openDefects = defects.filter(({ closedOn }) => closedOn === null);
  const flats = isBlockOfFlats(units) ? units : [];
  const findFlat = (defect: EntityRecord<'defect'>): DefectGroup['unit'] =>
    flats.find(({ id }) => id === getDefectUnitId(defect, installations)) ?? null;

  return [null, ...flats]
    .map((unit) => ({
      unit,
      defectIds: openDefects
        .filter((defect) => findFlat(defect) === unit)
        .map(({ id }) => id)
        .sort(),
    }))
    .filter(({ defectIds }) => defectIds.length > 0);
}
