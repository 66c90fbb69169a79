export const STATUTORY_CHECKS_SQL = `
create table "statutoryCheck" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "kind" text not null,
  "date" date not null,
  "userId" text not null,
  "inspectorName" text not null,
  "inspectorPosition" text not null,
  "result" text not null,
  "installationResults" json not null,
  "unitIds" json not null,
  "defectIds" json not null,
  "energyLawResults" json not null,
  "notes" text,
  "openInstallationIds" json not null,
  "continuesId" uuid,
  "earlyReason" text,
  "usedForm" json,
  "cause" text,
  "minutes" integer,
  "voidsId" uuid,
  "createdAt" timestamptz not null
);
create index on "statutoryCheck" ("districtId", stamp) include (audience, "jsonLength");
create index on "statutoryCheck" ("propertyId");

create table "feeRate" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "rowNo" text not null,
  "validFrom" date not null,
  "rate" text not null,
  "text" text
);
create index on "feeRate" ("districtId", stamp) include (audience, "jsonLength");

create table "acceptanceForm" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "title" text not null,
  "text" text not null,
  "isFinalStage" boolean not null
);
create index on "acceptanceForm" ("districtId", stamp) include (audience, "jsonLength");

alter table "installation" add column "isExterior" boolean not null default false;
alter table "user" add column "isDeputy" boolean not null default false;
alter table "invoice"
  add column "isStatutoryFee" boolean not null default false,
  add column "billedFees" json not null default '[]';
`;
