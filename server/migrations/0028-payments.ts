import { sql, type Migration } from 'kysely';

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

export const paymentsMigration: Migration = {
  async up(db) {
    await sql.raw(TABLES_SQL).execute(db);
  },
};
