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
ALTER TABLE "visit" ADD COLUMN "plannedStart" TEXT;
ALTER TABLE "visit" ADD COLUMN "plannedTasks" TEXT DEFAULT '[]';
ALTER TABLE "visit" ADD COLUMN "followUpId" TEXT;

ALTER TABLE "detectorLog" ADD COLUMN "replacedDevice" TEXT;

ALTER TABLE "installation" ADD COLUMN "undatedTasks" TEXT DEFAULT '[]';
DROP INDEX IF EXISTS "installation_due";
DELETE FROM "deferredIndex" WHERE "name" = 'installation_due';
CREATE INDEX "installation_due" ON "installation" (
  "propertyId", "sweepDueOn", "inspectionDueOn", "measurementDueOn", "surveyDueOn",
  "undatedTasks", "decommissionedOn", "kind"
) WHERE "kind" = 'fireplace';

INSERT INTO "pendingConversion" VALUES ('legacyWork');
`;
