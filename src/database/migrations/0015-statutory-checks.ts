export const STATUTORY_CHECKS_SQL = `
CREATE TABLE "statutoryCheck" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "kind" TEXT,
  "date" TEXT,
  "userId" TEXT,
  "inspectorName" TEXT,
  "inspectorPosition" TEXT,
  "result" TEXT,
  "installationResults" TEXT,
  "unitIds" TEXT,
  "defectIds" TEXT,
  "energyLawResults" TEXT,
  "notes" TEXT,
  "openInstallationIds" TEXT,
  "continuesId" TEXT,
  "earlyReason" TEXT,
  "usedForm" TEXT,
  "cause" TEXT,
  "minutes" INTEGER,
  "voidsId" TEXT,
  "createdAt" TEXT
);
CREATE INDEX "statutoryCheck_propertyId" ON "statutoryCheck" ("propertyId");

CREATE TABLE "feeRate" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "rowNo" TEXT,
  "validFrom" TEXT,
  "rate" TEXT,
  "text" TEXT
);

CREATE TABLE "acceptanceForm" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "title" TEXT,
  "text" TEXT,
  "isFinalStage" INTEGER
);

ALTER TABLE "installation" ADD COLUMN "isExterior" INTEGER DEFAULT 0;
ALTER TABLE "user" ADD COLUMN "isDeputy" INTEGER DEFAULT 0;
ALTER TABLE "invoice" ADD COLUMN "isStatutoryFee" INTEGER DEFAULT 0;
ALTER TABLE "invoice" ADD COLUMN "billedFees" TEXT DEFAULT '[]';
`;
