import { sql, type Migration } from 'kysely';
import { splitIntoChunks } from '../../src/domain/collections/splitIntoChunks';
import { IS_COUNTED } from '../../src/domain/invoices/countedInvoices';
import { buildAttestedPayment, type PaidInvoice } from '../../src/domain/payments/payments';
import type { ServerDatabase } from '../database/database';
import { buildBulkInsert } from '../sync/recordQueries';

const TABLES_SQL = `
create table payment (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "invoiceId" uuid not null,
  "invoiceNumber" text not null,
  "amount" text not null,
  "date" date not null,
  "method" text not null,
  "userId" text,
  "voidsId" uuid,
  "createdAt" timestamptz
);
create index on payment ("districtId", stamp) include (audience, "jsonLength");
create index on payment ("propertyId");

alter table invoice
  add column "paidAmount" text not null default '0.00',
  add column "replacesInvoiceId" uuid,
  add column "draftId" uuid;
create index on invoice ("districtId", number);

alter table district
  add column "earlierTaxStatuses" json not null default '[]',
  add column "acceptsCash" boolean not null default true;
`;

// A change counts once an invoice had been issued. Before that, the master was setting the firm up.
const TAX_STATUSES_SQL = `
update district set "earlierTaxStatuses" = change.statuses
from (
  select "districtId", json_agg(json_build_object(
    'changedOn', ("changedAt" at time zone 'Europe/Berlin')::date,
    'smallBusiness', "earlierValues" -> 'smallBusiness') order by version) as statuses
  from history
  where entity = 'district' and "earlierValues" -> 'smallBusiness' is not null and exists (
    select from invoice
    where invoice."districtId" = history."districtId" and status != 'draft' and "createdAt" < "changedAt")
  group by "districtId"
) as change
where change."districtId" = district.id;
`;

const PAID_INVOICES_SQL = `
update invoice set "paidAmount" = round(total::numeric, 2)::text, "paidOn" = coalesce("paidOn", "issuedOn")
where status != 'draft' and ("paidCash" or "paidOn" is not null);
`;

// Each paid invoice is stamped after its payment, as every parent of a rollup is.
const STAMPS_SQL = `
update payment set stamp = numbered.stamp
from (
  select id, clock.stamp + 2 * row_number() over (partition by "districtId" order by id) - 1 as stamp
  from payment join "districtClock" as clock using ("districtId")
) as numbered
where numbered.id = payment.id;

update invoice set stamp = payment.stamp + 1 from payment where payment."invoiceId" = invoice.id;

update "districtClock" as clock
set stamp = stamp + 2 * (select count(*) from payment where "districtId" = clock."districtId");
`;

// A restored server asks the devices for each version that its history lacks.
const HISTORY_SQL = `
insert into history (entity, "recordId", version, "districtId", action, "earlierValues", "authorKind", "changedAt")
select 'payment', id, version, "districtId", 'create', '{}', 'server', "updatedAt" from payment;
`;

const ROWS_PER_STATEMENT = 2000;

export const paymentsMigration: Migration = {
  async up(db) {
    await sql.raw(TABLES_SQL + TAX_STATUSES_SQL + PAID_INVOICES_SQL).execute(db);
    await insertPayments(db);
    await sql.raw(STAMPS_SQL + HISTORY_SQL).execute(db);
  },
};

/** A cash invoice's cancellation becomes a refund by its issuer, so each day's cash stays as it was. */
async function insertPayments(db: ServerDatabase): Promise<void> {
  const { rows: invoices } = await sql<PaidInvoice & { districtId: string; audience: string[] }>`
    select id, "districtId", audience, "propertyId", number, "userId", total, "paidCash",
      "paidOn"::text, "issuedOn"::text, to_json("createdAt") as "createdAt", to_json("updatedAt") as "updatedAt"
    from invoice
    where status != 'draft' and "paidOn" is not null and ${IS_COUNTED}`.execute(db);
  const rows = invoices.map((invoice) => {
    const payment = buildAttestedPayment(invoice);
    const takerIds = payment.userId ? [payment.userId] : [];
    return {
      ...payment,
      districtId: invoice.districtId,
      audience: [...new Set([...invoice.audience, ...takerIds])],
      stamp: 0,
      version: 1,
      updatedAt: invoice.updatedAt,
      jsonLength: JSON.stringify(payment).length,
    };
  });
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await buildBulkInsert('payment', chunk).execute(db);
  }
}
