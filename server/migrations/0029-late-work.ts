// A stamp follows the time of its write, and lastSyncedAt lags by up to a minute.
export const LATE_WORK_SQL = `
alter table "reviewFlag" add "enteredValues" json;

alter table device add "pulledStamp" bigint not null default 0;
update device
set "pulledStamp" = extract(epoch from coalesce("lastSyncedAt", "createdAt")) * 1000 + 60000;
`;
