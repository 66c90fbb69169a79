export const LATE_WORK_SQL = `
ALTER TABLE "reviewFlag" ADD COLUMN "enteredValues" TEXT;

CREATE TABLE "begunVisit" (
  "propertyId" TEXT PRIMARY KEY,
  "date" TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE "deferredRemoval" (
  "entity" TEXT NOT NULL,
  "recordId" TEXT NOT NULL,
  "propertyId" TEXT NOT NULL,
  PRIMARY KEY ("entity", "recordId")
) WITHOUT ROWID;

CREATE TABLE "orphanedDraft" (
  "id" TEXT PRIMARY KEY,
  "entity" TEXT NOT NULL,
  "address" TEXT,
  "json" TEXT NOT NULL
);
`;
