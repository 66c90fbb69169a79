// A device computes the same `retrofitDueOn` in its own migration, so no record is sent again.
export const CERTIFICATES_SQL = `
create table "analyzer" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text[] not null,
  "label" text not null,
  "kind" text not null,
  "makerCode" text not null,
  "serialNo" text not null,
  "testBody" text not null,
  "checkedOn" date not null,
  "userId" text
);
create index on "analyzer" ("districtId", stamp) include (audience, "jsonLength");

alter table "district"
  add column "officialTitle" text,
  add column "chamber" text,
  add column "dustUncertainty_pct" double precision not null default 0,
  add column "coUncertainty_pct" double precision not null default 0;
alter table "property" add column "foreignDecree" json;
alter table "document" add column "awaitedSignerId" text;
alter table "measurement" add column "appliance" json;

alter table "installation"
  add column "ratingPlateOn" date,
  add column "lowTemperature" boolean not null default false,
  add column "technicalData" json not null default '{}',
  add column "operatingGround" text,
  add column "retrofitDueOn" date;
update "installation" set "retrofitDueOn" = case
    when "commissionedOn" <= '1974-12-31' then date '2014-12-31'
    when "commissionedOn" <= '1984-12-31' then date '2017-12-31'
    when "commissionedOn" <= '1994-12-31' then date '2020-12-31'
    else date '2024-12-31' end
  where "fuel" in ('wood', 'woodChips', 'pellets', 'coal')
    and coalesce("applianceType", 'singleRoom') = 'singleRoom'
    and "commissionedOn" between '1950-01-01' and '2010-03-21';
update "installation" set "retrofitDueOn" = case
    when "commissionedOn" <= '1994-12-31' then date '2015-01-01'
    when "commissionedOn" <= '2004-12-31' then date '2019-01-01'
    else date '2025-01-01' end
  where "fuel" in ('wood', 'woodChips', 'pellets', 'coal') and "applianceType" = 'boiler'
    and (coalesce("nominalKw", 0) = 0 or "nominalKw" >= 4) and "commissionedOn" <= '2010-03-21';
`;
