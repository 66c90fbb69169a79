// The files of earlier versions count as used today. The next sync measures them.
export const FILE_USAGE_SQL = `
ALTER TABLE "localFile" ADD COLUMN "byteCount" INTEGER;
ALTER TABLE "localFile" ADD COLUMN "usedOn" TEXT;
UPDATE "localFile" SET "usedOn" = date('now');
`;
