export const PLANNING_SQL = `
create table "workingTime" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "userId" text not null,
  "weekdays" json not null,
  "startTime" text not null,
  "endTime" text not null,
  "breakMinutes" integer not null,
  "leavePeriods" json not null
);
create index on "workingTime" ("districtId", stamp) include (audience, "jsonLength");

alter table "district" add column "federalState" text;
`;
