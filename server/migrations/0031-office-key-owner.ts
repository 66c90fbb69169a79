/** A key's creator was not stored. Where a district has one master, its keys become theirs. */
export const OFFICE_KEY_OWNER_SQL = `
alter table "officeKey" add column "userId" text;

update "officeKey" set "userId" = masters."userId"
from (
  select "districtId", min(id) as "userId" from "user"
  where role = 'master' group by "districtId" having count(*) = 1
) as masters
where masters."districtId" = "officeKey"."districtId";
`;
