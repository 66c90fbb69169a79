export const SYNC_TABLES_SQL = `
create table "districtClock" (
  "districtId" uuid primary key,
  stamp bigint not null
);

create table "syncEpoch" (
  epoch uuid primary key,
  "minimumVersion" integer not null
);
insert into "syncEpoch" values (gen_random_uuid(), 1);

create table tombstone (
  entity text not null,
  "recordId" text collate "C" not null,
  "districtId" uuid not null,
  audience text not null,
  stamp bigint not null,
  version integer not null,
  "updatedAt" timestamptz not null,
  "propertyId" uuid,
  "values" json not null,
  "deletedWithId" text not null,
  primary key ("recordId", entity)
);
create index on tombstone ("districtId", stamp) include (audience);
create index on tombstone ("propertyId");

create table eviction (
  entity text not null,
  "recordId" text collate "C" not null,
  "districtId" uuid not null,
  audience text not null,
  stamp bigint not null,
  primary key ("recordId", entity, stamp)
);
create index on eviction ("districtId", stamp) include (audience);

create table history (
  entity text not null,
  "recordId" text collate "C" not null,
  version integer not null,
  "districtId" uuid not null,
  action text not null,
  "earlierValues" json not null,
  "authorKind" text not null,
  "userId" text,
  "deviceId" uuid,
  "changedAt" timestamptz not null,
  recovery json,
  primary key ("recordId", entity, version)
);
create index on history ("districtId");

create table "operationResult" (
  "userId" text not null,
  id text collate "C" not null,
  result json not null,
  primary key (id, "userId")
);

create table "recordFile" (
  entity text not null,
  "recordId" text collate "C" not null,
  "fileKey" text not null,
  primary key ("recordId", entity, "fileKey")
);
`;
