export const CERTIFICATE_VERDICT_SQL = `
alter table "document" add column "verdict" text;
`;
