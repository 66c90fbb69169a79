import { sql, type SqlBool } from 'kysely';
import { getFirstTimelyDate } from '../../domain/billing/billingDeadlines';
import { indexByProperty } from '../../domain/collections/indexByProperty';
import type { EntityRecord } from '../../domain/entities/registry';
import { selectUnbilledChecks } from '../../domain/fees/unbilledFees';
import type { StatutoryCheck } from '../../domain/statutoryChecks/surveyHistory';
import type { Database } from '../schema';
import { listContacts } from './contacts';
import { IS_IN_FORCE, listPriceItems } from './invoices';
import { listPropertyRecords } from './records';
import { listStatutoryChecks } from './statutoryChecks';

type Property = EntityRecord<'property'>;

export interface UnbilledCheck {
  check: StatutoryCheck;
  property: Property;
}

// In a block, one owner's invoice does not show that the others have theirs.
const MAY_BE_UNBILLED = sql<SqlBool>`(
  exists (
    select 1 from ${sql.table('contact')}
    where "contact"."propertyId" = "statutoryCheck"."propertyId"
      and "unitId" is not null and "role" in ('owner', 'manager'))
  or not exists (
    select 1 from ${sql.table('invoice')}
    where "invoice"."propertyId" = "statutoryCheck"."propertyId"
      and instr("billedFees", "statutoryCheck"."id") and ${IS_IN_FORCE}))`;

/** The statutory checks of the last six months that have an unbilled fee, by address. */
export async function listUnbilledChecks(db: Database, today: string): Promise<UnbilledCheck[]> {
  const firstDate = getFirstTimelyDate(today);
  const properties = await listCandidateProperties(db, firstDate);
  const ids = properties.map(({ id }) => id);
  const priceList = await listPriceItems(db);
  const getChecks = indexByProperty(await listStatutoryChecks(db, ...ids));
  const getInvoices = indexByProperty(await listFeeInvoicesInForce(db, ids));
  const getContacts = indexByProperty(await listContacts(db, ...ids));
  const getUnits = indexByProperty(await listPropertyRecords(db, 'unit', ...ids));
  const getInstallations = indexByProperty(await listPropertyRecords(db, 'installation', ...ids));
  const getDefects = indexByProperty(await listPropertyRecords(db, 'defect', ...ids));
  return properties.flatMap((property) => {
    const records = {
      priceList,
      checks: getChecks(property.id),
      invoices: getInvoices(property.id),
      contacts: getContacts(property.id),
      units: getUnits(property.id),
      installations: getInstallations(property.id),
      defects: getDefects(property.id),
    };
    return selectUnbilledChecks(records, today)
      .filter(({ date }) => date >= firstDate)
      .map((check) => ({ check, property }));
  });
}

function listCandidateProperties(db: Database, firstDate: string): Promise<Property[]> {
  const propertyIds = db
    .selectFrom('statutoryCheck')
    .select('propertyId')
    .where('date', '>=', firstDate)
    .where(MAY_BE_UNBILLED);
  return db
    .selectFrom('property')
    .selectAll()
    .where('id', 'in', propertyIds)
    .orderBy('sortKey')
    .execute();
}

function listFeeInvoicesInForce(
  db: Database,
  propertyIds: string[],
): Promise<EntityRecord<'invoice'>[]> {
  return db
    .selectFrom('invoice')
    .selectAll()
    .where('propertyId', 'in', propertyIds)
    .where('isStatutoryFee', '=', true)
    .where(IS_IN_FORCE)
    .execute();
}
