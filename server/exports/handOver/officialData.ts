import { sql, type Expression } from 'kysely';
import type { EntityName } from '../../../src/domain/entities/registry';
import {
  REGISTERED_MEASUREMENT_TYPES,
  REGISTERED_TASKS,
} from '../../../src/domain/register/houseRecords';
import { readBatches } from '../../database/snapshot';
import { matchAny, selectRecords } from '../../sync/recordQueries';
import { createJsonLinesStream, type ArchiveJob } from '../archiveJob';

interface OfficialTable {
  entity: EntityName;
  fileName: string;
  /** The firm's own knowledge of its customers. */
  privateFields?: string[];
  condition?: Expression<boolean>;
  /** Its records can change, and only their history has the original entries. */
  hasHistory?: boolean;
}

const INTERNAL_FIELDS = ['districtId', 'audience', 'searchText', 'sortKey'];

const HOUSE_TABLES: OfficialTable[] = [
  {
    entity: 'property',
    fileName: 'Liegenschaften',
    privateFields: ['notes', 'accessNotes', 'preferredWindow', 'assignedUserId'],
    hasHistory: true,
  },
  { entity: 'unit', fileName: 'Wohnungen', privateFields: ['notes'], hasHistory: true },
  {
    entity: 'contact',
    fileName: 'Personen',
    privateFields: ['phone', 'mobile', 'email', 'isInvoiceRecipient'],
    hasHistory: true,
  },
  { entity: 'installation', fileName: 'Anlagen', privateFields: ['notes'], hasHistory: true },
  { entity: 'energyLawCheck', fileName: 'Prüfungen nach GModG', hasHistory: true },
  { entity: 'decree', fileName: 'Bescheide' },
  {
    entity: 'workEntry',
    fileName: 'Arbeiten',
    condition: sql`task = ${matchAny(REGISTERED_TASKS)}`,
  },
  { entity: 'outsideProof', fileName: 'Formblätter' },
  { entity: 'statutoryCheck', fileName: 'Schauen, Abnahmen und Überprüfungen' },
  { entity: 'defect', fileName: 'Mängel', hasHistory: true },
  { entity: 'enforcementStep', fileName: 'Mitteilungen und Meldungen' },
  {
    entity: 'measurement',
    fileName: 'Messungen',
    condition: sql`type = ${matchAny(REGISTERED_MEASUREMENT_TYPES)}`,
  },
];

const DISTRICT_TABLES: OfficialTable[] = [
  { entity: 'user', fileName: 'Mitarbeiter', privateFields: ['email', 'active'] },
  { entity: 'quarterlyCheck', fileName: 'Quartalsprüfungen' },
  { entity: 'registerClosing', fileName: 'Jahresabschlüsse' },
];

/** The records from which the register is derived, for another program. */
export async function appendOfficialData(job: ArchiveJob, propertyIds: string[]): Promise<void> {
  for (const table of DISTRICT_TABLES) await appendRecords(job, table, sql`true`);
  for (const table of HOUSE_TABLES) {
    await appendRecords(job, table, matchHouses(table, propertyIds));
    if (table.hasHistory) await appendHistory(job, table, propertyIds);
  }
}

function matchHouses({ entity }: OfficialTable, propertyIds: string[]): Expression<boolean> {
  return sql`${sql.ref(entity === 'property' ? 'id' : 'propertyId')} = ${matchAny(propertyIds)}`;
}

function listOmittedFields({ privateFields = [] }: OfficialTable): string[] {
  return [...INTERNAL_FIELDS, ...privateFields];
}

function appendRecords(
  { snapshot, districtId, appendEntry }: ArchiveJob,
  table: OfficialTable,
  scope: Expression<boolean>,
): Promise<void> {
  const query = selectRecords(snapshot, table.entity)
    .where('districtId', '=', districtId)
    .where(scope)
    .where(table.condition ?? sql<boolean>`true`);
  const lines = createJsonLinesStream(readBatches(snapshot, query), listOmittedFields(table));
  return appendEntry({ name: `Daten/${table.fileName}.jsonl` }, lines);
}

/** Also that of the houses' deleted records. */
function appendHistory(
  { snapshot, districtId, appendEntry }: ArchiveJob,
  table: OfficialTable,
  propertyIds: string[],
): Promise<void> {
  const recordIds = sql<string>`(
    select id::text collate "C" from ${sql.table(table.entity)}
    where ${matchHouses(table, propertyIds)}
    union all select "recordId" from tombstone where "propertyId" = ${matchAny(propertyIds)})`;
  const query = snapshot
    .selectFrom('history')
    .select(['recordId', 'action', 'earlierValues', 'userId', 'changedAt'])
    .where('districtId', '=', districtId)
    .where('entity', '=', table.entity)
    .where('action', '!=', 'create')
    .where('recordId', 'in', recordIds);
  const lines = createJsonLinesStream(readBatches(snapshot, query), listOmittedFields(table));
  return appendEntry({ name: `Daten/Verlauf/${table.fileName}.jsonl` }, lines);
}
