// Changing a column's type also rebuilds the index that includes it.
export const AUDIENCES_SQL = `
alter table eviction rename column audience to "userId";

create table loan (
  "propertyId" uuid not null,
  "userId" text not null,
  "endsAt" timestamptz,
  primary key ("propertyId", "userId")
);
create index on loan ("userId", "endsAt");

do $$
declare
  name text;
begin
  for name in
    select table_name from information_schema.columns
    where table_schema = current_schema() and column_name = 'audience' and data_type = 'text'
  loop
    execute format('alter table %I alter audience type text[] using array[audience]', name);
  end loop;
end $$;
`;
