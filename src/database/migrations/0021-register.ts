export const REGISTER_SQL = `
CREATE TABLE "registerClosing" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "year" INTEGER,
  "date" TEXT,
  "userId" TEXT,
  "houseCount" INTEGER,
  "snapshotUri" TEXT,
  "createdAt" TEXT
);
`;
