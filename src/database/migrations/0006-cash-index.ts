export const CASH_INDEX_SQL = `
DROP INDEX IF EXISTS "invoice_cash";
DELETE FROM "deferredIndex" WHERE "name" = 'invoice_cash';
CREATE INDEX "invoice_cash" ON "invoice" ("issuedOn", "userId") WHERE "paidCash" = 1;
`;
