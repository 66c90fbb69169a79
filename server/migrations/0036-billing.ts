export const BILLING_SQL = `
create table "workWaiver" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "workEntryIds" json not null,
  "userId" text not null,
  "voidsId" uuid,
  "createdAt" timestamptz not null
);
create index on "workWaiver" ("districtId", stamp) include (audience, "jsonLength");
create index on "workWaiver" ("propertyId");

create table "reminder" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "invoiceId" uuid not null,
  "stage" text not null,
  "date" date not null,
  "dueOn" date,
  "amount" text not null,
  "feeInvoiceId" uuid,
  "userId" text not null,
  "voidsId" uuid,
  "createdAt" timestamptz not null
);
create index on "reminder" ("districtId", stamp) include (audience, "jsonLength");
create index on "reminder" ("propertyId");

alter table "email" alter column "propertyId" drop not null;
alter table "invoice" add column "isFromBillingRun" boolean not null default false,
  add column "billedUnitId" uuid;
alter table "priceItem" add column "grossPrice" text,
  add column "billingUnit" text,
  add column "isMaterial" boolean not null default false;
`;
