import { getPeriodSpan } from '../calendar/timeSpan';
import { groupItems } from '../collections/groupItems';
import { DECREED_TASKS } from '../decrees/decreeSchedule';
import type { EntityRecord } from '../entities/registry';
import type { MeasurementType } from '../measurement/checkItems';
import type { RecordFilter, RecordReader } from '../sync/recordReader';
import type { RegisterYear } from './registerYear';

/** All other tasks are the firm's free work. */
export const REGISTERED_TASKS = [...DECREED_TASKS, 'survey', 'acceptance'];
export const REGISTERED_MEASUREMENT_TYPES: MeasurementType[] = [
  'routine',
  'newInstallation',
  'flueInspection',
];

type ChildEntity =
  | 'unit'
  | 'contact'
  | 'installation'
  | 'energyLawCheck'
  | 'decree'
  | 'workEntry'
  | 'outsideProof'
  | 'statutoryCheck'
  | 'defect'
  | 'enforcementStep'
  | 'measurement';

type ChildRecords = { [Name in ChildEntity]: EntityRecord<Name>[] };

/** All that one house's register is derived from, with voids. Each list is in the order of its ids. */
export interface HouseRecords extends ChildRecords {
  property: EntityRecord<'property'>;
  userNames: ReadonlyMap<string | null, string>;
}

export function buildMeasurementFilter(
  propertyIds: string[],
  year: RegisterYear,
): RecordFilter<'measurement'> {
  return {
    propertyId: propertyIds,
    type: REGISTERED_MEASUREMENT_TYPES,
    takenAt: getPeriodSpan(year),
  };
}

/** By property id. A house in another master's district is left out. */
export async function readHouseRecords(
  readRecords: RecordReader,
  propertyIds: string[],
  year: RegisterYear,
): Promise<Map<string, HouseRecords>> {
  const ofHouses = { propertyId: propertyIds };
  const filters: { [Name in ChildEntity]: RecordFilter<Name> } = {
    unit: ofHouses,
    contact: ofHouses,
    installation: ofHouses,
    energyLawCheck: ofHouses,
    decree: ofHouses,
    workEntry: { ...ofHouses, task: REGISTERED_TASKS },
    outsideProof: ofHouses,
    statutoryCheck: ofHouses,
    defect: ofHouses,
    enforcementStep: ofHouses,
    measurement: buildMeasurementFilter(propertyIds, year),
  };
  const entities = Object.keys(filters) as ChildEntity[];

  async function readChildren(entity: ChildEntity): Promise<Map<string, unknown[]>> {
    const records: { id: string; propertyId: string }[] = await readRecords(
      entity,
      filters[entity],
    );
    // Each device and the server must derive the same register.
    records.sort((first, second) => (first.id < second.id ? -1 : 1));
    return groupItems(records, ({ propertyId }) => propertyId);
  }

  // Queued together, so that no write runs between them.
  const [properties, users, ...childGroups] = await Promise.all([
    readRecords('property', { id: propertyIds }),
    readRecords('user', {}),
    ...entities.map(readChildren),
  ]);
  const userNames = new Map(users.map(({ id, name }) => [id, name]));
  const ownProperties = properties.filter(({ foreignDecree }) => foreignDecree === null);
  return new Map(
    ownProperties.map((property) => {
      const children = Object.fromEntries(
        entities.map((entity, index) => [entity, childGroups[index]?.get(property.id) ?? []]),
      ) as ChildRecords;
      return [property.id, { ...children, property, userNames }];
    }),
  );
}

export function findFlatLabel({ unit: units }: HouseRecords, unitId: string | null): string | null {
  return units.find(({ id }) => id === unitId)?.label ?? null;
}
