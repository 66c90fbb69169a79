export const REGISTER_SQL = `
create table "registerClosing" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "year" integer not null,
  "date" date not null,
  "userId" text not null,
  "houseCount" integer not null,
  "snapshotUri" text not null,
  "createdAt" timestamptz not null
);
create index on "registerClosing" ("districtId", stamp) include (audience, "jsonLength");

alter table "archiveLink" add column request jsonb not null default '{"kind": "district"}';

create table "deletedDistrict" (
  id uuid primary key,
  "deletedAt" timestamptz not null,
  "secretHashes" text[] not null
);
`;
