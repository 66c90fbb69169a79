export const ENFORCEMENT_SQL = `
CREATE TABLE "enforcementStep" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "matterType" TEXT,
  "sourceId" TEXT,
  "periodEnd" TEXT,
  "stage" TEXT,
  "isDanger" INTEGER,
  "date" TEXT,
  "channel" TEXT,
  "deadline" TEXT,
  "documentId" TEXT,
  "userId" TEXT,
  "voidsId" TEXT,
  "createdAt" TEXT
);
CREATE INDEX "enforcementStep_propertyId" ON "enforcementStep" ("propertyId");

CREATE TABLE "catalogueEntry" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "text" TEXT,
  "area" TEXT,
  "severity" TEXT
);

CREATE TABLE "quarterlyCheck" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "userId" TEXT,
  "date" TEXT,
  "findingCounts" TEXT,
  "createdAt" TEXT
);

ALTER TABLE "district" ADD COLUMN "authorityName" TEXT;
ALTER TABLE "district" ADD COLUMN "authorityDepartment" TEXT;
ALTER TABLE "district" ADD COLUMN "authorityStreet" TEXT;
ALTER TABLE "district" ADD COLUMN "authorityPostcode" TEXT;
ALTER TABLE "district" ADD COLUMN "authorityCity" TEXT;
ALTER TABLE "district" ADD COLUMN "authorityEmail" TEXT;
`;
