import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Address } from '../../domain/addresses/addressFormat';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import type { FormTemplateName } from '../../domain/forms/formTemplates';
import { buildSearchText, parseSearchQuery } from '../../domain/text/searchText';
import type { Database } from '../schema';
import { filterLocalFiles } from '../sync/fileQueries';
import { buildCancelledCondition, buildUnpaidCondition } from './invoices';
import { matchAllTerms } from './searchConditions';

export const DOCUMENT_FILTERS = [
  'all',
  'invoices',
  'unpaid',
  'forms',
  'reports',
  'drafts',
  'district',
] as const;
export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

export interface DocumentSearch {
  filter: DocumentFilter;
  limit: number;
  propertyId?: string;
  text?: string;
  /** The names by which the user knows the kinds of record that have no title. */
  kindLabels?: Record<'invoice' | 'cancellation' | FormTemplateName, string>;
}

export type DocumentEntry =
  | { entity: 'invoice'; record: EntityRecord<'invoice'>; isCancelled: boolean }
  | { entity: 'formDoc'; record: EntityRecord<'formDoc'> }
  | { entity: 'document'; record: EntityRecord<'document'> };

export type DocumentRow = DocumentEntry & {
  address: Address | null;
  latestEmail: EntityRecord<'email'> | null;
  /** Null for a draft, and for an invoice or form whose PDF this device can render itself. */
  isOnDevice: boolean | null;
};

type DocumentTable = DocumentReference['entity'];
type Criteria = DocumentSearch & { recordId?: string };

const TABLES_BY_FILTER: Record<DocumentFilter, DocumentTable[]> = {
  all: ['invoice', 'formDoc', 'document'],
  invoices: ['invoice'],
  unpaid: ['invoice'],
  forms: ['formDoc'],
  reports: ['document'],
  drafts: ['invoice', 'formDoc'],
  district: ['document'],
};

const QUERIES = { invoice: listInvoices, formDoc: listForms, document: listStoredDocuments };

export function getListedAt({ record }: DocumentEntry): string {
  return record.createdAt ?? record.updatedAt;
}

/** The newest invoices, forms and stored documents. Each table is read along its index up to `limit`. */
export async function searchDocuments(
  db: Database,
  search: DocumentSearch,
): Promise<DocumentRow[]> {
  const entriesByTable = await Promise.all(
    TABLES_BY_FILTER[search.filter].map((table) => QUERIES[table](db, search)),
  );
  const entries = entriesByTable
    .flat()
    .sort((first, second) => Date.parse(getListedAt(second)) - Date.parse(getListedAt(first)));
  return addDetails(db, entries.slice(0, search.limit));
}

export async function findDocumentRow(
  db: Database,
  { entity, recordId }: DocumentReference,
): Promise<DocumentRow | null> {
  const [row] = await addDetails(
    db,
    await QUERIES[entity](db, { filter: 'all', limit: 1, recordId }),
  );
  return row ?? null;
}

async function listInvoices(db: Database, criteria: Criteria): Promise<DocumentEntry[]> {
  const kind = sql<string>`iif("cancelsInvoiceId" is null, 'invoice', 'cancellation')`;
  const rows = await db
    .selectFrom('invoice')
    .selectAll()
    .select((builder) => sql<number>`${buildCancelledCondition(builder)}`.as('isCancelled'))
    .where(buildCondition('invoice', criteria, kind))
    .$if(criteria.filter === 'unpaid', (query) => query.where(buildUnpaidCondition))
    .$if(criteria.filter === 'drafts', (query) =>
      query.where('paidOn', 'is', null).where('status', '=', 'draft'),
    )
    .orderBy(buildListedAt('invoice'), 'desc')
    .limit(criteria.limit)
    .execute();
  return rows.map(({ isCancelled, ...record }) => ({
    entity: 'invoice',
    record,
    isCancelled: Boolean(isCancelled),
  }));
}

async function listForms(db: Database, criteria: Criteria): Promise<DocumentEntry[]> {
  const records = await db
    .selectFrom('formDoc')
    .selectAll()
    .where(buildCondition('formDoc', criteria, sql.ref('template')))
    .$if(criteria.filter === 'drafts', (query) => query.where('status', '=', 'draft'))
    .orderBy(buildListedAt('formDoc'), 'desc')
    .limit(criteria.limit)
    .execute();
  return records.map((record) => ({ entity: 'formDoc', record }));
}

async function listStoredDocuments(db: Database, criteria: Criteria): Promise<DocumentEntry[]> {
  const records = await db
    .selectFrom('document')
    .selectAll()
    .where(buildCondition('document', criteria))
    .$if(criteria.filter === 'reports', (query) => query.where('kind', '=', 'report'))
    .$if(criteria.filter === 'district', (query) => query.where('propertyId', 'is', null))
    .orderBy(buildListedAt('document'), 'desc')
    .limit(criteria.limit)
    .execute();
  return records.map((record) => ({ entity: 'document', record }));
}

/** The expression of the index `<table>_listedAt`. */
function buildListedAt(table: DocumentTable): RawBuilder<string> {
  return sql`coalesce(${sql.ref(`${table}.createdAt`)}, ${sql.ref(`${table}.updatedAt`)})`;
}

function buildCondition(
  table: DocumentTable,
  criteria: Criteria,
  kind: Expression<string> = sql`''`,
): Expression<SqlBool> {
  const { recordId, propertyId } = criteria;
  const conditions = [sql`1`, ...matchSearchTerms(table, criteria, kind)];
  if (recordId) conditions.push(sql`${sql.ref(`${table}.id`)} = ${recordId}`);
  if (propertyId) conditions.push(sql`${sql.ref(`${table}.propertyId`)} = ${propertyId}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** Each term must occur in the record, in the label of its `kind` or in its property. */
function matchSearchTerms(
  table: DocumentTable,
  { text = '', kindLabels }: Criteria,
  kind: Expression<string>,
): RawBuilder<SqlBool>[] {
  const hasInvoiceNumber = /\bu\d/i.test(text);
  return parseSearchQuery(text).terms.map((term) => {
    const matchesProperty = sql<SqlBool>`${sql.ref(`${table}.propertyId`)} in (
      select "id" from ${sql.table('property')}
      where ${matchAllTerms('property', { terms: [term], numbers: [] })})`;
    // The 2 of "Lindenstraße 2" must not match the 2 of U12-2-00017.
    if (term.isHouseNumber && table === 'invoice' && !hasInvoiceNumber) return matchesProperty;

    const matchingKinds = Object.entries(kindLabels ?? {})
      .filter(([, label]) => buildSearchText([label]).includes(term.text))
      .map(([name]) => name);
    return sql`(
      instr(${sql.ref(`${table}.searchText`)}, ${term.text})
      or ${kind} in (${sql.join(matchingKinds)})
      or ${matchesProperty})`;
  });
}

async function addDetails(db: Database, entries: DocumentEntry[]): Promise<DocumentRow[]> {
  const propertyIds = [...new Set(entries.flatMap(({ record }) => record.propertyId ?? []))];
  const properties = await db
    .selectFrom('property')
    .select(['id', 'street', 'houseNo', 'postcode', 'city'])
    .where('id', 'in', propertyIds)
    .execute();
  const emails = await db
    .selectFrom('email')
    .selectAll()
    .where('propertyId', 'in', propertyIds)
    .orderBy('createdAt')
    .execute();

  const addressesById = new Map<string | null, Address>(
    properties.map(({ id, ...address }) => [id, address]),
  );
  const latestEmailsById = new Map(
    emails.flatMap((email) => email.attachments.map(({ recordId }) => [recordId, email] as const)),
  );
  const localFileKeys = new Set(
    await filterLocalFiles(
      db,
      entries.flatMap(({ record }) => record.pdfUri ?? []),
    ),
  );

  function isOnDevice({ entity, record: { pdfUri } }: DocumentEntry): boolean | null {
    if (pdfUri) return localFileKeys.has(pdfUri);
    return entity === 'document' ? false : null;
  }

  return entries.map((entry) => ({
    ...entry,
    isOnDevice: isOnDevice(entry),
    address: addressesById.get(entry.record.propertyId) ?? null,
    latestEmail: latestEmailsById.get(entry.record.id) ?? null,
  }));
}
