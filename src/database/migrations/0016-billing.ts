export const BILLING_SQL = `
CREATE TABLE "workWaiver" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "workEntryIds" TEXT,
  "userId" TEXT,
  "voidsId" TEXT,
  "createdAt" TEXT
);
CREATE INDEX "workWaiver_propertyId" ON "workWaiver" ("propertyId");

CREATE TABLE "reminder" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "invoiceId" TEXT,
  "stage" TEXT,
  "date" TEXT,
  "dueOn" TEXT,
  "amount" TEXT,
  "feeInvoiceId" TEXT,
  "userId" TEXT,
  "voidsId" TEXT,
  "createdAt" TEXT
);
CREATE INDEX "reminder_propertyId" ON "reminder" ("propertyId");

CREATE TABLE "runItem" (
  "kind" TEXT NOT NULL,
  "position" INTEGER NOT NULL,
  "state" TEXT NOT NULL,
  "emailId" TEXT,
  "errorCode" TEXT,
  "propertyId" TEXT NOT NULL,
  "documentsJson" TEXT NOT NULL,
  "requestJson" TEXT,
  PRIMARY KEY ("kind", "position")
);
CREATE INDEX "runItem_state" ON "runItem" ("kind", "state", "position", "emailId", "errorCode");

CREATE INDEX "invoice_freeWork" ON "invoice" ("propertyId", "issuedOn") WHERE NOT "isStatutoryFee";
CREATE INDEX "payment_cashNumber" ON "payment" ("invoiceNumber") WHERE "method" = 'cash';
ALTER TABLE "invoice" ADD COLUMN "isFromBillingRun" INTEGER DEFAULT 0;
ALTER TABLE "invoice" ADD COLUMN "billedUnitId" TEXT;
ALTER TABLE "priceItem" ADD COLUMN "grossPrice" TEXT;
ALTER TABLE "priceItem" ADD COLUMN "billingUnit" TEXT;
ALTER TABLE "priceItem" ADD COLUMN "isMaterial" INTEGER DEFAULT 0;
`;
