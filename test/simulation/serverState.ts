import type { ServerContext } from '../../server/context';
import { buildColumnSql } from '../../server/sync/recordQueries';
import type { AccountUser } from '../../src/domain/account/account';
import { ENTITY_NAMES, type EntityName } from '../../src/domain/entities/registry';
import type { UntypedValues } from '../../src/domain/entities/validation';
import { listColumnNames } from '../../src/domain/sync/recordValues';

export interface ServerRecord {
  entity: EntityName;
  districtId: string;
  row: UntypedValues & { id: string };
  /** For a property, the users whose loan has not ended. */
  borrowerIds: string[];
}

export interface ServerHistoryEntry {
  recordId: string;
  action: string;
  earlierValues: UntypedValues;
  deviceId: string | null;
  recovery: object | null;
}

export interface ServerState {
  recordsById: Map<string, ServerRecord>;
  /** Oldest first. */
  history: ServerHistoryEntry[];
}

/** A value that a field had, with the change that set it. */
export interface FieldVersion {
  value: unknown;
  entry: ServerHistoryEntry;
}

const BORROWER_IDS_SQL = `array(
  select "userId" from loan where "propertyId" = property.id and ("endsAt" is null or "endsAt" > $1)
)`;

const RECORDS_SQL = ENTITY_NAMES.map((entity) => {
  const members = listColumnNames(entity).map(
    (name) => `${buildColumnSql(entity, name)} as "${name}"`,
  );
  return `select '${entity}' as entity, "districtId",
    ${entity === 'property' ? BORROWER_IDS_SQL : "'{}'::text[]"} as "borrowerIds",
    (select to_json(tuple) from (select ${members.join()}) as tuple) as row from "${entity}"`;
}).join(' union all ');

export async function readServerRecords({
  pool,
  getNow,
}: ServerContext): Promise<ServerState['recordsById']> {
  const { rows } = await pool.query<ServerRecord>({
    name: 'allRecords',
    text: RECORDS_SQL,
    values: [getNow()],
  });
  return new Map(rows.map((record) => [record.row.id, record]));
}

export async function readServerState(context: ServerContext): Promise<ServerState> {
  const { rows: history } = await context.pool.query('select * from history order by version');
  return { recordsById: await readServerRecords(context), history };
}

/** The access rule, stated apart from the server's code and without its `audience` column. */
export function isVisibleTo(
  user: AccountUser,
  { entity, districtId, row }: ServerRecord,
  recordsById: ServerState['recordsById'],
): boolean {
  if (districtId !== user.districtId) return false;
  if (user.role === 'master') return true;
  if (
    [
      'reviewFlag',
      'debitBatch',
      'bankBooking',
      'debtor',
      'quarterlyCheck',
      'registerClosing',
    ].includes(entity)
  )
    return false;
  if (entity === 'appointment') return row.userId === user.id;
  if (entity === 'payment' && row.userId === user.id) return true;
  const propertyId = entity === 'property' ? row.id : row.propertyId;
  if (!propertyId) return entity !== 'email' && row.kind !== 'invoiceSummary';
  const property = recordsById.get(propertyId as string);
  return [property?.row.assignedUserId, ...(property?.borrowerIds ?? [])].includes(user.id);
}

export function listEntries({ history }: ServerState, recordId: string): ServerHistoryEntry[] {
  return history.filter((entry) => entry.recordId === recordId);
}

/** Every value that the field has had, oldest first, reconstructed from the history. */
export function listFieldVersions(
  state: ServerState,
  recordId: string,
  field: string,
): FieldVersion[] {
  const entries = listEntries(state, recordId);
  const versions: FieldVersion[] = [];
  let value = state.recordsById.get(recordId)?.row[field];
  for (const [index, entry] of [...entries.entries()].reverse()) {
    const isSetHere = entry.action !== 'delete' && (index === 0 || field in entry.earlierValues);
    if (isSetHere) versions.unshift({ value, entry });
    if (field in entry.earlierValues) value = entry.earlierValues[field];
  }
  return versions;
}
