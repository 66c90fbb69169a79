export const LOST_DELETIONS_SQL = `
create table "lostDeletion" (
  "districtId" uuid not null,
  entity text not null,
  "recordId" text collate "C" not null,
  version integer not null,
  "userId" text not null,
  role text not null,
  "deletedIds" text[] not null
);
create index on "lostDeletion" using gin ("deletedIds");
`;
