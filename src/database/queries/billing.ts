import { sql, type SqlBool } from 'kysely';
import { getFirstClaimableDate } from '../../domain/billing/billingDeadlines';
import {
  listProposals,
  sortByReviewPriority,
  type BillingProposal,
  type ProposalRecords,
} from '../../domain/billing/proposals';
import { indexByProperty } from '../../domain/collections/indexByProperty';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import type { EntityRecord } from '../../domain/entities/registry';
import { BILLABLE_SOURCES } from '../../domain/invoices/billedWork';
import type { WorkEntry } from '../../domain/work/workEntries';
import type { Database } from '../schema';
import { listContacts } from './contacts';
import { getDistrict } from './district';
import { IS_IN_FORCE, listPriceItems, loadBillingRecords } from './invoices';
import { listPropertyRecords, listRecords } from './records';
import { isRunIssuing } from './runItems';
import { listUnits } from './units';
import { matchEffective, selectVoidedIds } from './voidConditions';

type Property = EntityRecord<'property'>;

export interface ListedWaiver {
  waiver: EntityRecord<'workWaiver'>;
  property: Property;
  entries: WorkEntry[];
}

// Bounds the history that is in memory, and the time for which a tap must wait.
const PROPERTIES_PER_CHUNK = 100;

// The usual cases of `listBilledIds`. The work of any other case is loaded, and found billed there.
// The first three conditions match the index `invoice_freeWork`.
const IS_CERTAINLY_BILLED = sql<SqlBool>`exists (
  select 1 from ${sql.table('invoice')}
  where "invoice"."propertyId" = "workEntry"."propertyId"
    and "invoice"."issuedOn" >= "workEntry"."date"
    and not "invoice"."isStatutoryFee" and ${IS_IN_FORCE}
    and (
      instr("items", "workEntry"."id")
      or not instr("items", '"workEntryIds"')
      or "serviceDate" = "workEntry"."date"
        and ("billedUnitId" is null or "billedUnitId" = "workEntry"."unitId") and (
        not instr("items", '"task"')
        or exists (
          select 1 from json_each("items") as "item"
          where "item"."value" ->> 'task' = "workEntry"."task"
            and json_array_length("item"."value", '$.workEntryIds') = 0))))`;

const IS_VOIDED_OR_WAIVED = sql<SqlBool>`"workEntry"."id" in (
  ${selectVoidedIds('workEntry')}
  union all
  select "entryId"."value" from ${sql.table('workWaiver')}, json_each("workEntryIds") as "entryId"
  where ${matchEffective('workWaiver')})`;

/** The district's unbilled work with its invoices. Nothing while a run is issuing. */
export async function listBillingProposals(
  db: Database,
  userId: string,
  today: string,
): Promise<BillingProposal[]> {
  if (await isRunIssuing(db, 'invoices')) return [];
  const proposals: BillingProposal[] = [];
  const properties = await listCandidateProperties(db, today);
  for (const chunk of splitIntoChunks(properties, PROPERTIES_PER_CHUNK)) {
    for (const records of await loadProposalRecords(db, chunk))
      proposals.push(...listProposals(records, userId, today));
  }
  const firstDate = getFirstClaimableDate(today);
  return sortByReviewPriority(
    proposals.filter(({ entries }) => entries.some(({ date }) => date >= firstDate)),
  );
}

/** The waivers that stand, newest first. */
export async function listWaivers(db: Database, limit: number): Promise<ListedWaiver[]> {
  const waivers = await db
    .selectFrom('workWaiver')
    .selectAll()
    .where(matchEffective('workWaiver'))
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  const properties = await listRecords(
    db,
    'property',
    waivers.map(({ propertyId }) => propertyId),
  );
  const getEntries = indexByProperty(
    await listRecords(
      db,
      'workEntry',
      waivers.flatMap(({ workEntryIds }) => workEntryIds),
    ),
  );
  return waivers.flatMap((waiver) => {
    const property = properties.find(({ id }) => id === waiver.propertyId);
    if (!property) return [];
    const entries = getEntries(property.id).filter(({ id }) => waiver.workEntryIds.includes(id));
    return { waiver, property, entries };
  });
}

/** Every property with unbilled work, and few others. */
function listCandidateProperties(db: Database, today: string): Promise<Property[]> {
  const propertyIds = db
    .selectFrom('workEntry')
    .select('propertyId')
    .where('date', '>=', getFirstClaimableDate(today))
    .where('source', 'in', BILLABLE_SOURCES)
    .where('voidsId', 'is', null)
    .where(sql<SqlBool>`not (${IS_VOIDED_OR_WAIVED}) and not ${IS_CERTAINLY_BILLED}`);
  return db
    .selectFrom('property')
    .selectAll()
    .where('id', 'in', propertyIds)
    .orderBy('sortKey')
    .execute();
}

async function loadProposalRecords(
  db: Database,
  properties: Property[],
): Promise<ProposalRecords[]> {
  const ids = properties.map(({ id }) => id);
  const district = await getDistrict(db);
  const priceList = await listPriceItems(db);
  const records = await loadBillingRecords(db, ...ids);
  const getEntries = indexByProperty(records.entries);
  const getVisits = indexByProperty(records.visits);
  const getInvoices = indexByProperty(records.invoices);
  const getWaivers = indexByProperty(records.waivers);
  const getContacts = indexByProperty(await listContacts(db, ...ids));
  const getUnits = indexByProperty(await listUnits(db, ...ids));
  const getInstallations = indexByProperty(await listPropertyRecords(db, 'installation', ...ids));
  return properties.map((property) => ({
    district,
    priceList,
    property,
    entries: getEntries(property.id),
    visits: getVisits(property.id),
    invoices: getInvoices(property.id),
    waivers: getWaivers(property.id),
    contacts: getContacts(property.id),
    units: getUnits(property.id),
    installations: getInstallations(property.id),
  }));
}
