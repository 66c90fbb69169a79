const SHARED_COLUMNS = `
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "propertyId" uuid not null,
  "appointmentId" uuid not null,
  "addresseeRole" text not null,
  "unitId" uuid,
  "start" timestamptz not null,
  "end" timestamptz not null,
  "createdAt" timestamptz not null,
  "kind" text not null`;

export const NOTICES_SQL = `
create table notice (${SHARED_COLUMNS},
  "contactId" uuid,
  "channel" text not null,
  "token" text,
  "serverUrl" text
);
create index on notice ("districtId", stamp) include (audience, "jsonLength");
create index on notice ("propertyId");
create index on notice ("token");
create index on notice ("start") where "channel" = 'email';

create table "noticeReply" (${SHARED_COLUMNS},
  "noticeId" uuid not null,
  "text" text
);
create index on "noticeReply" ("districtId", stamp) include (audience, "jsonLength");
create index on "noticeReply" ("propertyId");

alter table email add column "noticeId" uuid;
`;
