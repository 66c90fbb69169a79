import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { listDebitItems } from '../../database/queries/directDebits';
import { listEmailsWithAttachments } from '../../database/queries/emails';
import { findNumberedProperties } from '../../database/queries/invoiceNumberSearch';
import { filterCancelledIds } from '../../database/queries/invoices';
import { listMandates } from '../../database/queries/mandates';
import { matchAllTerms } from '../../database/queries/searchConditions';
import type { Database } from '../../database/schema';
import { filterLocalFiles } from '../../database/sync/fileQueries';
import { buildValueList } from '../../database/sync/recordRows';
import type { DocumentEntity, DocumentFilter, SearchLabels } from '../../documents/documentKind';
import { DOCUMENT_KINDS, isSelfContained } from '../../documents/kinds';
import type { Address } from '../../domain/addresses/addressFormat';
import { type DebitItem, type DebitState } from '../../domain/banking/directDebits';
import type { Mandate } from '../../domain/banking/mandates';
import type { DocumentReference } from '../../domain/entities/email';
import { ATTACHABLE_ENTITIES } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import { buildSearchText, parseSearchQuery } from '../../domain/text/searchText';
import type { Language } from '../../i18n/language';

export interface DocumentSearch {
  filter: DocumentFilter;
  limit: number;
  today: string;
  propertyId?: string;
  text?: string;
  /** In which the list names the kinds of record that have no title. Defaults to German. */
  language?: Language;
}

export type DocumentEntry = {
  [Entity in DocumentEntity]: { entity: Entity; record: EntityRecord<Entity> };
}[DocumentEntity];

export type DocumentRow = DocumentEntry & {
  address: Address | null;
  isCancelled: boolean;
  /** Set if the document is a signed mandate. */
  mandate: Mandate | null;
  /** Set if the document is an unpaid invoice that has announced a direct debit. */
  debitState: DebitState | null;
  latestEmail: EntityRecord<'email'> | null;
  /** Null for a draft, and for an invoice or form whose PDF this device can render itself. */
  isOnDevice: boolean | null;
};

type Criteria = Omit<DocumentSearch, 'today'> & {
  recordId?: string;
  candidatePropertyIds?: string[] | null;
};

export function getListedAt({ record }: DocumentEntry): string {
  return record.createdAt ?? record.updatedAt;
}

/** The newest invoices, forms and stored documents. Each table is read along its index up to `limit`. */
export async function searchDocuments(
  db: Database,
  search: DocumentSearch,
): Promise<DocumentRow[]> {
  const candidatePropertyIds = await findNumberedProperties(db, search.text ?? '');
  const entriesByTable = await Promise.all(
    ATTACHABLE_ENTITIES.map((entity) =>
      listEntries(db, entity, { ...search, candidatePropertyIds }),
    ),
  );
  const entries = entriesByTable
    .flat()
    .sort((first, second) => Date.parse(getListedAt(second)) - Date.parse(getListedAt(first)));
  return addDetails(db, entries.slice(0, search.limit), search.today);
}

export async function findDocumentRow(
  db: Database,
  { entity, recordId }: DocumentReference,
  today: string,
): Promise<DocumentRow | null> {
  const [row] = await addDetails(
    db,
    await listEntries(db, entity, { filter: 'all', limit: 1, recordId }),
    today,
  );
  return row ?? null;
}

async function listEntries(
  db: Database,
  entity: DocumentEntity,
  criteria: Criteria,
): Promise<DocumentEntry[]> {
  const filterCondition = DOCUMENT_KINDS[entity].filters[criteria.filter];
  if (!filterCondition) return [];
  const searchConditions = await matchSearchTerms(db, entity, criteria);
  const records = await db
    .selectFrom(entity)
    .selectAll()
    .where(filterCondition)
    .where(buildCondition(entity, criteria, searchConditions))
    .orderBy(buildListedAt(entity), 'desc')
    .limit(criteria.limit)
    .execute();
  return records.map((record) => ({ entity, record }) as DocumentEntry);
}

/** The expression of the index `<table>_listedAt`. */
function buildListedAt(table: DocumentEntity): RawBuilder<string> {
  return sql`coalesce(${sql.ref(`${table}.createdAt`)}, ${sql.ref(`${table}.updatedAt`)})`;
}

function buildCondition(
  table: DocumentEntity,
  criteria: Criteria,
  searchConditions: RawBuilder<SqlBool>[],
): Expression<SqlBool> {
  const { recordId, propertyId, candidatePropertyIds } = criteria;
  const conditions = [sql`1`, ...searchConditions];
  if (recordId) conditions.push(sql`${sql.ref(`${table}.id`)} = ${recordId}`);
  if (propertyId) conditions.push(sql`${sql.ref(`${table}.propertyId`)} = ${propertyId}`);
  if (candidatePropertyIds) {
    conditions.push(sql`${sql.ref(`${table}.propertyId`)} in (${sql.join(candidatePropertyIds)})`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** Each term must occur in the record, in one of its labels or in its property. */
async function matchSearchTerms(
  db: Database,
  table: DocumentEntity,
  { text = '', language = 'de' }: Criteria,
): Promise<RawBuilder<SqlBool>[]> {
  const { terms } = parseSearchQuery(text);
  if (terms.length === 0) return [];
  const { loadSearchLabels, numberPattern } = DOCUMENT_KINDS[table];
  const labelSets = (await loadSearchLabels?.(language, db)) ?? [];
  return terms.map((term) => {
    const matchesProperty = sql<SqlBool>`${sql.ref(`${table}.propertyId`)} in (
      select "id" from ${sql.table('property')}
      where ${matchAllTerms('property', { terms: [term], numbers: [] })})`;
    // The 2 of "Lindenstraße 2" must not match the 2 of U12-2-00017.
    if (term.isHouseNumber && numberPattern && !numberPattern.test(text)) return matchesProperty;

    const alternatives = [
      sql`instr(${sql.ref(`${table}.searchText`)}, ${term.text})`,
      ...labelSets.flatMap((labelSet) => matchLabels(labelSet, term.text) ?? []),
      matchesProperty,
    ];
    return sql`(${sql.join(alternatives, sql` or `)})`;
  });
}

/** Null if no label contains `termText`, so that the search reads no further column. */
function matchLabels(
  { expression, labels }: SearchLabels,
  termText: string,
): RawBuilder<SqlBool> | null {
  const values = labels
    .filter(({ text }) => buildSearchText([text]).includes(termText))
    .map(({ value }) => value);
  return values.length > 0 ? sql`${expression} in (${sql.join(values)})` : null;
}

async function addDetails(
  db: Database,
  entries: DocumentEntry[],
  today: string,
): Promise<DocumentRow[]> {
  const propertyIds = [...new Set(entries.flatMap(({ record }) => record.propertyId ?? []))];
  const recordIds = entries.map(({ record }) => record.id);
  const fileKeys = entries.flatMap(({ record }) => record.pdfUri ?? []);
  const [properties, emails, cancelledIds, mandates, debitItems, storedFileKeys] =
    await Promise.all([
      db
        .selectFrom('property')
        .select(['id', 'street', 'houseNo', 'postcode', 'city'])
        .where('id', 'in', buildValueList(propertyIds))
        .execute(),
      listEmailsWithAttachments(db, propertyIds, recordIds),
      filterCancelledIds(db, recordIds),
      listEntryMandates(db, entries),
      listEntryDebitItems(db, entries, today),
      filterLocalFiles(db, fileKeys),
    ]);

  const addressesById = new Map<string | null, Address>(
    properties.map(({ id, ...address }) => [id, address]),
  );
  const latestEmailsById = new Map(
    emails.flatMap((email) => email.attachments.map(({ recordId }) => [recordId, email] as const)),
  );
  const localFileKeys = new Set(storedFileKeys);

  function isOnDevice({ entity, record: { pdfUri } }: DocumentEntry): boolean | null {
    if (pdfUri) return localFileKeys.has(pdfUri);
    return isSelfContained(entity) ? null : false;
  }

  return entries.map((entry) => ({
    ...entry,
    isCancelled: cancelledIds.includes(entry.record.id),
    mandate: mandates.find(({ id }) => id === entry.record.id) ?? null,
    debitState: debitItems.find(({ invoiceId }) => invoiceId === entry.record.id)?.state ?? null,
    isOnDevice: isOnDevice(entry),
    address: addressesById.get(entry.record.propertyId) ?? null,
    latestEmail: latestEmailsById.get(entry.record.id) ?? null,
  }));
}

async function listEntryDebitItems(
  db: Database,
  entries: DocumentEntry[],
  today: string,
): Promise<DebitItem[]> {
  const invoiceIds = entries.flatMap(({ entity, record }) =>
    entity === 'invoice' && record.mandateId && !record.paidOn ? record.id : [],
  );
  return invoiceIds.length > 0 ? listDebitItems(db, today, invoiceIds) : [];
}

async function listEntryMandates(db: Database, entries: DocumentEntry[]): Promise<Mandate[]> {
  const propertyIds = entries.flatMap(({ entity, record }) =>
    entity === 'formDoc' && record.template === 'sepaMandate' ? record.propertyId : [],
  );
  return propertyIds.length > 0 ? listMandates(db, propertyIds) : [];
}
