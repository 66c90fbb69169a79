export const DELETED_IDS_SQL = `
ALTER TABLE "syncDeletion" ADD COLUMN "payload" TEXT NOT NULL DEFAULT '{}';
`;
