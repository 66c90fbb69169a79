export const PAYMENTS_SQL = `
CREATE TABLE "payment" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "invoiceId" TEXT,
  "invoiceNumber" TEXT,
  "amount" TEXT,
  "date" TEXT,
  "method" TEXT,
  "userId" TEXT,
  "voidsId" TEXT,
  "createdAt" TEXT
);
CREATE INDEX "payment_propertyId" ON "payment" ("propertyId");
CREATE INDEX "payment_cash" ON "payment" ("date", "userId", "invoiceNumber") WHERE "method" = 'cash';

ALTER TABLE "invoice" ADD COLUMN "paidAmount" TEXT DEFAULT '0.00';
ALTER TABLE "invoice" ADD COLUMN "replacesInvoiceId" TEXT;
ALTER TABLE "invoice" ADD COLUMN "draftId" TEXT;
UPDATE "invoice"
SET "paidAmount" = "total", "paidOn" = coalesce("paidOn", "issuedOn", date("updatedAt"))
WHERE "status" != 'draft' AND ("paidCash" OR "paidOn" IS NOT NULL);
INSERT INTO "pendingConversion" VALUES ('payments');
CREATE INDEX "invoice_number" ON "invoice" ("number");
DROP INDEX IF EXISTS "invoice_cash";
DELETE FROM "deferredIndex" WHERE "name" = 'invoice_cash';

-- An evicted or erased invoice raises the counter of its series, so that its number stays taken.
CREATE TRIGGER "invoice_keepSequence" AFTER DELETE ON "invoice"
WHEN old."number" GLOB 'U*-*-*[0-9]'
BEGIN
  INSERT INTO "localValue" ("key", "json")
  SELECT 'invoiceSequence:' || "prefix", CAST(substr(old."number", length("prefix") + 1) AS INTEGER)
  FROM (SELECT rtrim(old."number", '0123456789') AS "prefix")
  WHERE true
  ON CONFLICT ("key") DO UPDATE
  SET "json" = max(CAST("json" AS INTEGER), CAST(excluded."json" AS INTEGER));
END;

ALTER TABLE "district" ADD COLUMN "earlierTaxStatuses" TEXT DEFAULT '[]';
ALTER TABLE "district" ADD COLUMN "acceptsCash" INTEGER DEFAULT 1;
`;
