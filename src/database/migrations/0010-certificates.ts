export const CERTIFICATES_SQL = `
CREATE TABLE "analyzer" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "label" TEXT,
  "kind" TEXT,
  "makerCode" TEXT,
  "serialNo" TEXT,
  "testBody" TEXT,
  "checkedOn" TEXT,
  "userId" TEXT
);

ALTER TABLE "district" ADD COLUMN "officialTitle" TEXT;
ALTER TABLE "district" ADD COLUMN "chamber" TEXT;
ALTER TABLE "district" ADD COLUMN "dustUncertainty_pct" REAL DEFAULT 0;
ALTER TABLE "district" ADD COLUMN "coUncertainty_pct" REAL DEFAULT 0;
ALTER TABLE "property" ADD COLUMN "foreignDecree" TEXT;
ALTER TABLE "document" ADD COLUMN "awaitedSignerId" TEXT;
ALTER TABLE "measurement" ADD COLUMN "appliance" TEXT;

ALTER TABLE "installation" ADD COLUMN "ratingPlateOn" TEXT;
ALTER TABLE "installation" ADD COLUMN "lowTemperature" INTEGER DEFAULT 0;
ALTER TABLE "installation" ADD COLUMN "technicalData" TEXT DEFAULT '{}';
ALTER TABLE "installation" ADD COLUMN "operatingGround" TEXT;
ALTER TABLE "installation" ADD COLUMN "retrofitDueOn" TEXT;
UPDATE "installation" SET "retrofitDueOn" = CASE
    WHEN "commissionedOn" <= '1974-12-31' THEN '2014-12-31'
    WHEN "commissionedOn" <= '1984-12-31' THEN '2017-12-31'
    WHEN "commissionedOn" <= '1994-12-31' THEN '2020-12-31'
    ELSE '2024-12-31' END
  WHERE "fuel" IN ('wood', 'woodChips', 'pellets', 'coal')
    AND coalesce("applianceType", 'singleRoom') = 'singleRoom'
    AND "commissionedOn" BETWEEN '1950-01-01' AND '2010-03-21';
UPDATE "installation" SET "retrofitDueOn" = CASE
    WHEN "commissionedOn" <= '1994-12-31' THEN '2015-01-01'
    WHEN "commissionedOn" <= '2004-12-31' THEN '2019-01-01'
    ELSE '2025-01-01' END
  WHERE "fuel" IN ('wood', 'woodChips', 'pellets', 'coal') AND "applianceType" = 'boiler'
    AND (coalesce("nominalKw", 0) = 0 OR "nominalKw" >= 4) AND "commissionedOn" <= '2010-03-21';
CREATE INDEX "installation_retrofitDueOn" ON "installation" (
  "retrofitDueOn", "kind", "decommissionedOn", "propertyId", "id"
) WHERE "retrofitDueOn" IS NOT NULL;
`;
