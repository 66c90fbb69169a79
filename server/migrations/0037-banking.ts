export const BANKING_SQL = `
create table "mandateRevocation" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "mandateId" uuid not null,
  "date" date not null,
  "userId" text not null
);
create index on "mandateRevocation" ("districtId", stamp) include (audience, "jsonLength");
create index on "mandateRevocation" ("propertyId");

create table "debitBatch" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "firmName" text not null,
  "iban" text not null,
  "bic" text,
  "creditorId" text not null,
  "userId" text not null,
  "createdAt" timestamptz not null
);
create index on "debitBatch" ("districtId", stamp) include (audience, "jsonLength");

create table "debitCollection" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "batchId" uuid not null,
  "invoiceId" uuid not null,
  "invoiceNumber" text not null,
  "mandateId" uuid not null,
  "mandateReference" text not null,
  "amount" text not null,
  "date" date not null,
  "sequenceType" text not null,
  "voidsId" uuid,
  "createdAt" timestamptz not null
);
create index on "debitCollection" ("districtId", stamp) include (audience, "jsonLength");
create index on "debitCollection" ("propertyId");
create index on "debitCollection" ("batchId");
create index on "debitCollection" ("districtId", date);

create table "bankBooking" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "date" date not null,
  "amount" text not null,
  "name" text not null,
  "iban" text not null,
  "text" text not null,
  "paymentIds" json not null,
  "collectionIds" json not null,
  "voidsId" uuid,
  "userId" text not null,
  "createdAt" timestamptz not null
);
create index on "bankBooking" ("districtId", stamp) include (audience, "jsonLength");
create index on "bankBooking" ("districtId", date);

create table "debtor" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "name" text not null,
  "accountNo" integer not null
);
create index on "debtor" ("districtId", stamp) include (audience, "jsonLength");
create index on "debtor" ("propertyId");

create table "datevExport" (
  "districtId" uuid not null,
  "firstDate" date not null,
  "lastDate" date not null,
  "postingKeys" text[] not null,
  primary key ("districtId", "firstDate", "lastDate")
);

alter table invoice add column "mandateId" uuid;
create index on invoice ("districtId") where "paidOn" is null;
create index on invoice ("districtId", replace(number, '-', ''));
alter table payment add column "bankBookingId" uuid;
create index on payment ("districtId", date);
alter table district add column "datevSettings" json;
`;
