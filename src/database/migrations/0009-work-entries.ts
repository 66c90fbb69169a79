export const WORK_ENTRIES_SQL = `
CREATE TABLE "workEntry" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "installationId" TEXT,
  "unitId" TEXT,
  "task" TEXT,
  "date" TEXT,
  "quantity" INTEGER,
  "userId" TEXT,
  "firmName" TEXT,
  "source" TEXT,
  "visitId" TEXT,
  "measurementId" TEXT,
  "voidsId" TEXT,
  "createdAt" TEXT
);
CREATE INDEX "workEntry_propertyId" ON "workEntry" ("propertyId");

ALTER TABLE "visit" ADD COLUMN "evidenceIds" TEXT DEFAULT '[]';
`;
