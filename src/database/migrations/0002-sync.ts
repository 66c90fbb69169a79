export const SYNC_TABLES_SQL = `
CREATE TABLE "syncOp" (
  "sequence" INTEGER PRIMARY KEY AUTOINCREMENT,
  "id" TEXT NOT NULL UNIQUE,
  "entity" TEXT NOT NULL,
  "recordId" TEXT NOT NULL,
  "op" TEXT NOT NULL,
  "baseVersion" INTEGER NOT NULL,
  "payload" TEXT NOT NULL,
  "createdAt" TEXT NOT NULL,
  "attempts" INTEGER NOT NULL DEFAULT 0
);
`;
