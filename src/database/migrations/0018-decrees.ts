export const DECREES_SQL = `
CREATE TABLE "decree" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "unitId" TEXT,
  "objectNo" TEXT,
  "issuedOn" TEXT,
  "origin" TEXT,
  "sourceId" TEXT,
  "replacesDecreeId" TEXT,
  "decreeRows" TEXT,
  "heardName" TEXT,
  "heardOn" TEXT,
  "reasons" TEXT,
  "legalRemedyText" TEXT,
  "userId" TEXT,
  "voidsId" TEXT,
  "createdAt" TEXT
);
CREATE INDEX "decree_propertyId" ON "decree" ("propertyId");

CREATE TABLE "outsideProof" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "firmName" TEXT,
  "date" TEXT,
  "receivedOn" TEXT,
  "workEntryIds" TEXT,
  "defectIds" TEXT,
  "photoUri" TEXT,
  "notes" TEXT,
  "userId" TEXT,
  "voidsId" TEXT,
  "createdAt" TEXT
);
CREATE INDEX "outsideProof_propertyId" ON "outsideProof" ("propertyId");

ALTER TABLE "district" ADD COLUMN "legalRemedyText" TEXT;
ALTER TABLE "property" ADD COLUMN "outsideFirm" TEXT;
CREATE INDEX "property_outsideFirm" ON "property" ("outsideFirm", "id")
WHERE "outsideFirm" IS NOT NULL;

ALTER TABLE "installation" ADD COLUMN "sweepDueFrom" TEXT;
ALTER TABLE "installation" ADD COLUMN "inspectionDueFrom" TEXT;
ALTER TABLE "installation" ADD COLUMN "measurementDueFrom" TEXT;
ALTER TABLE "installation" ADD COLUMN "decreeSchedules" TEXT;
DROP INDEX IF EXISTS "installation_due";
DELETE FROM "deferredIndex" WHERE "name" = 'installation_due';
CREATE INDEX "installation_due" ON "installation" (
  "propertyId", "sweepDueOn", "inspectionDueOn", "measurementDueOn", "surveyDueOn",
  "sweepDueFrom", "inspectionDueFrom", "measurementDueFrom",
  "undatedTasks", "decommissionedOn", "kind"
) WHERE "kind" = 'fireplace';
CREATE INDEX "installation_undecreed" ON "installation" (
  "propertyId", "sweepDueOn", "inspectionDueOn", "measurementDueOn",
  "undatedTasks", "decommissionedOn", "kind", "decreeSchedules"
) WHERE "kind" = 'fireplace' AND "decreeSchedules" IS NULL;
`;
