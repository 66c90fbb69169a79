export const CERTIFICATE_VERDICT_SQL = `
ALTER TABLE "document" ADD COLUMN "verdict" TEXT;
`;
