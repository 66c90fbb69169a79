export const DECREES_SQL = `
create table "decree" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "unitId" uuid,
  "objectNo" text not null,
  "issuedOn" date not null,
  "origin" text not null,
  "sourceId" uuid,
  "replacesDecreeId" uuid,
  "decreeRows" json not null,
  "heardName" text,
  "heardOn" date,
  "reasons" text,
  "legalRemedyText" text,
  "userId" text,
  "voidsId" uuid,
  "createdAt" timestamptz not null
);
create index on "decree" ("districtId", stamp) include (audience, "jsonLength");
create index on "decree" ("propertyId");

create table "outsideProof" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "firmName" text not null,
  "date" date not null,
  "receivedOn" date not null,
  "workEntryIds" json not null,
  "defectIds" json not null,
  "photoUri" text,
  "notes" text,
  "userId" text,
  "voidsId" uuid,
  "createdAt" timestamptz not null
);
create index on "outsideProof" ("districtId", stamp) include (audience, "jsonLength");
create index on "outsideProof" ("propertyId");

alter table "district" add column "legalRemedyText" text;
alter table "property" add column "outsideFirm" text;
alter table "installation"
  add column "sweepDueFrom" date,
  add column "inspectionDueFrom" date,
  add column "measurementDueFrom" date,
  add column "decreeSchedules" json;
`;
