export const BANKING_SQL = `
CREATE TABLE "mandateRevocation" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "mandateId" TEXT,
  "date" TEXT,
  "userId" TEXT
);
CREATE INDEX "mandateRevocation_propertyId" ON "mandateRevocation" ("propertyId");

CREATE TABLE "debitBatch" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "firmName" TEXT,
  "iban" TEXT,
  "bic" TEXT,
  "creditorId" TEXT,
  "userId" TEXT,
  "createdAt" TEXT
);

CREATE TABLE "debitCollection" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "batchId" TEXT,
  "invoiceId" TEXT,
  "invoiceNumber" TEXT,
  "mandateId" TEXT,
  "mandateReference" TEXT,
  "amount" TEXT,
  "date" TEXT,
  "sequenceType" TEXT,
  "voidsId" TEXT,
  "createdAt" TEXT
);
CREATE INDEX "debitCollection_propertyId" ON "debitCollection" ("propertyId");
CREATE INDEX "debitCollection_batchId" ON "debitCollection" ("batchId");

CREATE TABLE "bankBooking" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "date" TEXT,
  "amount" TEXT,
  "name" TEXT,
  "iban" TEXT,
  "text" TEXT,
  "paymentIds" TEXT,
  "collectionIds" TEXT,
  "voidsId" TEXT,
  "userId" TEXT,
  "createdAt" TEXT
);
CREATE INDEX "bankBooking_date" ON "bankBooking" ("date");

CREATE TABLE "debtor" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "name" TEXT,
  "accountNo" INTEGER
);
CREATE INDEX "debtor_propertyId" ON "debtor" ("propertyId");

ALTER TABLE "invoice" ADD COLUMN "mandateId" TEXT;
ALTER TABLE "payment" ADD COLUMN "bankBookingId" TEXT;
ALTER TABLE "district" ADD COLUMN "datevSettings" TEXT;
`;
