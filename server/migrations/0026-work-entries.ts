export const WORK_ENTRIES_SQL = `
create table "workEntry" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "installationId" uuid,
  "unitId" uuid,
  "task" text not null,
  "date" date not null,
  "quantity" integer not null,
  "userId" text,
  "firmName" text,
  "source" text not null,
  "visitId" uuid,
  "measurementId" uuid,
  "voidsId" uuid,
  "createdAt" timestamptz
);
create index on "workEntry" ("districtId", stamp) include (audience, "jsonLength");
create index on "workEntry" ("propertyId");

alter table "visit" add column "evidenceIds" json not null default '[]',
  add column "plannedStart" timestamptz,
  add column "plannedTasks" json not null default '[]',
  add column "followUpId" uuid;
alter table "detectorLog" add column "replacedDevice" json;
alter table "installation" add column "undatedTasks" json not null default '[]';
`;
