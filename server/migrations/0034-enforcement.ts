export const ENFORCEMENT_SQL = `
create table "enforcementStep" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "matterType" text not null,
  "sourceId" uuid not null,
  "periodEnd" date,
  "stage" text not null,
  "isDanger" boolean not null,
  "date" date not null,
  "channel" text not null,
  "deadline" date,
  "documentId" uuid,
  "userId" text not null,
  "voidsId" uuid,
  "createdAt" timestamptz
);
create index on "enforcementStep" ("districtId", stamp) include (audience, "jsonLength");
create index on "enforcementStep" ("propertyId");

create table "catalogueEntry" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "text" text not null,
  "area" text not null,
  "severity" text not null
);
create index on "catalogueEntry" ("districtId", stamp) include (audience, "jsonLength");

create table "quarterlyCheck" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "userId" text not null,
  "date" date not null,
  "findingCounts" json not null,
  "createdAt" timestamptz not null
);
create index on "quarterlyCheck" ("districtId", stamp) include (audience, "jsonLength");

alter table "district"
  add column "authorityName" text,
  add column "authorityDepartment" text,
  add column "authorityStreet" text,
  add column "authorityPostcode" text,
  add column "authorityCity" text,
  add column "authorityEmail" text;
`;
